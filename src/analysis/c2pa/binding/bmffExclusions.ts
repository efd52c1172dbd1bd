import { equalBytes } from "@noble/curves/utils.js";

import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import { parseItemLocations } from "../../formats/heif/items";
import {
  type BoxHeader,
  getDataRange,
  listChildren,
  VERSION_AND_FLAGS_SIZE,
} from "../../formats/isobmff/boxes";
import { MAX_NESTING_DEPTH } from "../../limits";
import { requireBytes, requireUint, toRecords, type UnknownRecord } from "../encoding/values";
import type { Asset } from "./Asset";
import { createRange, getEndOffset, listExclusions } from "./ranges";

/** A box type with an optional position, from 1, among its siblings of that type: `trak[2]`. */
const XPATH_STEP_PATTERN = /^(.{4})(?:\[(\d+)\])?$/;

/** Top-level boxes that hold the media or determine how it is presented. */
const MEDIA_ROOT_TYPES = ["mdat", "meta", "moof", "moov"];
const METADATA_PATH = /\/(?:free|skip|udta|uuid|xml )|^\/moov.*\/meta/;
/** Writers of version 2 exclude these, because embedding the store moves the media. */
const OFFSET_TABLE_TYPES = ["iloc", "stco", "co64"];
const ENTRY_COUNT_SIZE = 4;

/** A box that an exclusion names. */
export interface ExcludedBox {
  xpath: string;
  /** The top-level box that contains `box`, or `box` itself. */
  root: BoxHeader;
  box: BoxHeader;
  /** The parts of `box` that are not hashed. */
  ranges: ByteRange[];
}

/** Resolves the `exclusions` of a BMFF hash to the excluded boxes under each top-level box. */
export async function listBmffExclusions(
  binding: UnknownRecord,
  rootBoxes: BoxHeader[],
  { source, checkCancellation }: Asset,
): Promise<Map<BoxHeader, ExcludedBox[]>> {
  const boxesByRoot = new Map<BoxHeader, ExcludedBox[]>();
  for (const exclusion of listExclusions(binding)) {
    const xpath = typeof exclusion.xpath === "string" ? exclusion.xpath : "";
    const [, rootStep = "", ...steps] = xpath.split("/", MAX_NESTING_DEPTH);
    for (const root of selectBoxes(rootBoxes, rootStep)) {
      await checkCancellation();
      const excludedBoxes = boxesByRoot.get(root) ?? [];
      for (const box of await listDescendants(source, root, steps)) {
        if (await matchConditions(source, box, exclusion)) {
          excludedBoxes.push({ xpath, root, box, ranges: listExcludedRanges(box, exclusion) });
        }
      }
      boxesByRoot.set(root, excludedBoxes);
    }
  }
  return boxesByRoot;
}

function selectBoxes(siblings: BoxHeader[], step: string): BoxHeader[] {
  const [, type, position] = XPATH_STEP_PATTERN.exec(step) ?? [];
  const boxes = siblings.filter((box) => box.type === type);
  return position ? boxes.slice(Number(position) - 1, Number(position)) : boxes;
}

async function listDescendants(
  source: ByteSource,
  box: BoxHeader,
  [step, ...nextSteps]: string[],
): Promise<BoxHeader[]> {
  if (step === undefined) return [box];
  const children = await listChildren(source, box);
  const descendants: BoxHeader[][] = [];
  for (const child of selectBoxes(children, step)) {
    descendants.push(await listDescendants(source, child, nextSteps));
  }
  return descendants.flat();
}

/** Writers omit an unused condition or set it to null. */
async function matchConditions(
  source: ByteSource,
  box: BoxHeader,
  { length, version, flags, exact, data }: UnknownRecord,
): Promise<boolean> {
  if (typeof length === "number" && length !== box.endOffset - box.offset) return false;
  for (const { offset, value } of toRecords(data)) {
    const expectedBytes = requireBytes(value, "value");
    const startOffset = box.offset + requireUint(offset, "offset");
    if (startOffset + expectedBytes.length > box.endOffset) return false;
    const bytes = await source.readRange(startOffset, expectedBytes.length);
    if (!equalBytes(bytes, expectedBytes)) return false;
  }
  if (typeof version !== "number" && !flags) return true;

  const header = await source.readRange(box.dataOffset, VERSION_AND_FLAGS_SIZE);
  if (typeof version === "number" && version !== header[0]) return false;
  return !flags || matchFlags(header.subarray(1), requireBytes(flags, "flags"), exact !== false);
}

function matchFlags(flags: Uint8Array, expectedFlags: Uint8Array, isExact: boolean): boolean {
  if (isExact) return equalBytes(flags, expectedFlags);
  return expectedFlags.every((bits, index) => ((flags[index] ?? 0) & bits) === bits);
}

function listExcludedRanges(box: BoxHeader, { subset }: UnknownRecord): ByteRange[] {
  if (!subset) return [createRange(box.offset, box.endOffset)];
  return toRecords(subset).map((range) => {
    const startOffset = box.offset + requireUint(range.offset, "offset");
    // A length of 0 extends to the end of the box.
    const length = requireUint(range.length, "length") || Infinity;
    return createRange(
      Math.min(startOffset, box.endOffset),
      Math.min(startOffset + length, box.endOffset),
    );
  });
}

/** Rejects with FormatError if the exclusions of a BMFF hash allow the media to be replaced. */
export async function assertMediaIsHashed(
  excludedBoxes: ExcludedBox[],
  rootBoxes: BoxHeader[],
  source: ByteSource,
): Promise<void> {
  const mediaBoxes = rootBoxes.filter(({ type }) => type === "mdat");
  for (const { root, box, xpath } of excludedBoxes) {
    if (!MEDIA_ROOT_TYPES.includes(root.type) || METADATA_PATH.test(xpath)) continue;
    if (!OFFSET_TABLE_TYPES.includes(box.type)) {
      throw new FormatError(`Box ${xpath} at offset ${box.offset} is not hashed`);
    }
    const ranges = parseOffsetTable(box.type, await readMetadataBlock(source, getDataRange(box)));
    const range = ranges.find((range) => !mediaBoxes.some((media) => isInBox(range, media)));
    if (range) throw new FormatError(`Box ${xpath} points outside mdat, to offset ${range.offset}`);
  }
}

/** Lists the file ranges that a table addresses. Of a chunk it knows only the first byte. */
function parseOffsetTable(type: string, data: Uint8Array): ByteRange[] {
  if (type === "iloc") {
    const locations = [...parseItemLocations({ type, data }).values()];
    return locations.flatMap(({ isInItemData, extents }) => (isInItemData ? [] : extents));
  }
  const reader = new ByteReader(data);
  reader.skipBytes(VERSION_AND_FLAGS_SIZE + ENTRY_COUNT_SIZE);
  const ranges: ByteRange[] = [];
  for (let previousOffset = 0; reader.remainingLength > 0;) {
    const offset = type === "co64" ? reader.readUint64BE() : reader.readUint32BE();
    if (offset <= previousOffset) {
      throw new FormatError(`Chunk offset ${offset} does not follow ${previousOffset}`);
    }
    ranges.push({ offset, length: 1 });
    previousOffset = offset;
  }
  return ranges;
}

/** An `iloc` extent of length 0 runs to the end of the file. */
function isInBox(range: ByteRange, box: BoxHeader): boolean {
  return range.length > 0 && range.offset >= box.dataOffset && getEndOffset(range) <= box.endOffset;
}
