import { numberToBytesBE } from "@noble/curves/utils.js";

import type { HashSegment } from "../../bytes/Hasher";
import { listBoxHeaders, type BoxHeader } from "../../formats/isobmff/boxes";
import type { UnknownRecord } from "../encoding/values";
import type { Asset } from "./Asset";
import { listBmffExclusions } from "./listBmffExclusions";
import { createRange, subtractRanges } from "./ranges";

const OFFSET_FIELD_LENGTH = 8;

export interface HashedBox extends BoxHeader {
  /** The box's file offset and then its bytes outside the exclusions; empty if all are excluded. */
  segments: HashSegment[];
}

/** Lists the top-level boxes with what each contributes to the BMFF hash `binding`. */
export async function listHashedBoxes(binding: UnknownRecord, asset: Asset): Promise<HashedBox[]> {
  const boxes = await listBoxHeaders(asset.source, 0, asset.source.size);
  const exclusionsByBox = await listBmffExclusions(binding, boxes, asset);
  return boxes.map((box) => {
    const boxRange = createRange(box.offset, box.endOffset);
    const ranges = subtractRanges(boxRange, exclusionsByBox.get(box) ?? []);
    const offsetField = numberToBytesBE(box.offset, OFFSET_FIELD_LENGTH);
    return { ...box, segments: ranges.length > 0 ? [offsetField, ...ranges] : [] };
  });
}

export function joinSegments(boxes: HashedBox[]): HashSegment[] {
  return boxes.flatMap((box) => box.segments);
}
