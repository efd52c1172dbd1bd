import { redactCoordinates } from "../analysis/details/redactCoordinates";
import type { Evidence } from "../analysis/Evidence";
import { FINDINGS } from "../analysis/verdict/findings";
import type { Check } from "./Check";
import { getCopyKind, isScreenshot } from "./copyKinds";
import { getPictureRegion } from "./pictureRegions";

// What a card or a PDF may hold of a file.

/** One identifier or a digital source type's URI, neither of which has room for personal data. */
const IDENTIFIER_PATTERN = /^(?:https?:\/\/[\w./]+\/digitalsourcetype\/)?\w{1,40}$/;
/** Height over width. Cameras and generators stop at 16:9, and phone screens start at 18:9. */
const MIN_PHONE_SCREEN_RATIO = 1.9;

/** Returns the part of the value that matched, or null if the stored check did not record it. */
export function getExportedValue({ finding, matchedText, value }: Evidence): string | null {
  if (FINDINGS[finding].isMeasured) return value;
  if (matchedText) return redactCoordinates(matchedText);
  return IDENTIFIER_PATTERN.test(value) ? value : null;
}

/** Reduces each evidence value inside `text` to its exported part, and removes coordinates. */
export function redactFileText(text: string, evidence: Evidence[]): string {
  let redactedText = redactCoordinates(text);
  for (const item of evidence.filter(({ value }) => value !== "")) {
    const exportedValue = getExportedValue(item) ?? "[…]";
    redactedText = redactedText.split(redactCoordinates(item.value)).join(exportedValue);
  }
  return redactedText;
}

/** True if the preview is a whole screen, which can show people's names, and has no known picture. */
export function isUncroppedScreenshot(check: Check): boolean {
  if (check.mediaType !== "image" && check.mediaType !== "video") return false;
  const { width = 1, height = 1, verdict } = check;
  const hasUnknownOrigin = getCopyKind(check) !== null && verdict !== "ai_generated";
  const isScreen =
    isScreenshot(check) || (hasUnknownOrigin && height / width >= MIN_PHONE_SCREEN_RATIO);
  return isScreen && getPictureRegion(check) === null;
}
