import type { Evidence } from "../Evidence";
import { MAX_STORED_VALUE_LENGTH } from "../limits";

const MAX_FIELD_NAME_LENGTH = 200;
const MAX_MATCHED_TEXT_LENGTH = 400;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Bounds the parts of `item` that come from the file. */
export function truncateEvidence(item: Evidence): Evidence {
  return {
    ...item,
    field: truncateText(item.field, MAX_FIELD_NAME_LENGTH),
    value: truncateText(item.value, MAX_STORED_VALUE_LENGTH),
    ...(item.value.length > MAX_STORED_VALUE_LENGTH && { isTruncated: true }),
    ...(item.matchedText && {
      matchedText: truncateText(item.matchedText, MAX_MATCHED_TEXT_LENGTH),
    }),
  };
}

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, "")}…`;
}
