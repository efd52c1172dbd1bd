import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { FormatError } from "../../errors";
import { parseItemLocations } from "../../formats/heif/parseItemLocations";
import { type BoxHeader, getDataRange, VERSION_AND_FLAGS_SIZE } from "../../formats/isobmff/boxes";
import type { ExcludedBox } from "./listBmffExclusions";
import { getEndOffset } from "./ranges";

/** Top-level boxes that hold the media or determine how it is presented. */
const MEDIA_ROOT_TYPES = ["mdat", "meta", "moof", "moov"];
const METADATA_PATH = /\/(?:free|skip|udta|uuid|xml )|^\/moov.*\/meta/;
/** Writers of version 2 exclude these, because embedding the store moves the media. */
const OFFSET_TABLE_TYPES = ["iloc", "stco", "co64"];
const ENTRY_COUNT_SIZE = 4;

/** Rejects with FormatError if the exclusions of a BMFF hash leave room for other media. */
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
