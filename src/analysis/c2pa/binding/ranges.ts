import type { ByteRange } from "../../bytes/ByteSource";
import { assertEntryCount } from "../../limits";
import { requireUint, toRecords, type UnknownRecord } from "../encoding/values";

const MAX_EXCLUSION_COUNT = 100;

export function createRange(offset: number, endOffset: number): ByteRange {
  return { offset, length: endOffset - offset };
}

export function getEndOffset(range: ByteRange): number {
  return range.offset + range.length;
}

export function containsOffset(range: ByteRange, offset: number): boolean {
  return range.offset <= offset && offset < getEndOffset(range);
}

export function isOverlapping(first: ByteRange, second: ByteRange): boolean {
  return (
    Math.max(first.offset, second.offset) < Math.min(getEndOffset(first), getEndOffset(second))
  );
}

export function listExclusions(binding: UnknownRecord): UnknownRecord[] {
  const exclusions = toRecords(binding.exclusions);
  assertEntryCount(exclusions.length, "Exclusion", MAX_EXCLUSION_COUNT);
  return exclusions;
}

/** Reads an exclusion of a data hash or a box hash. */
export function readExclusion({ start, length }: UnknownRecord): ByteRange {
  return { offset: requireUint(start, "start"), length: requireUint(length, "length") };
}

/** Returns the parts of `range` outside `exclusions`, which may overlap and be in any order. */
export function subtractRanges(range: ByteRange, exclusions: ByteRange[]): ByteRange[] {
  const endOffset = getEndOffset(range);
  const parts: ByteRange[] = [];
  let offset = range.offset;
  for (const exclusion of [...exclusions].sort((first, second) => first.offset - second.offset)) {
    parts.push(createRange(offset, Math.min(exclusion.offset, endOffset)));
    offset = Math.max(offset, getEndOffset(exclusion));
  }
  parts.push(createRange(offset, endOffset));
  return parts.filter((part) => part.length > 0);
}
