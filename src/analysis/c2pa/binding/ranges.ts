import type { ByteRange } from "../../bytes/ByteSource";
import { requireUint, type UnknownRecord } from "../encoding/values";

export function createRange(offset: number, endOffset: number): ByteRange {
  return { offset, length: endOffset - offset };
}

export function getEndOffset(range: ByteRange): number {
  return range.offset + range.length;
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
