import { decodeUintBE } from "../../bytes/byteArrays";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import type { NalStream } from "../../metadata/sei/collectSeiUserData";
import {
  type BoxHeader,
  findBox,
  getDataRange,
  listBoxHeaders,
  listChildren,
  readBoxHeader,
  requireBox,
} from "../isobmff/boxes";
import { readFullBox } from "./headerBoxes";
import type { Track } from "./readMovie";

/** Version, flags and entry count. */
const TABLE_HEADER_SIZE = 8;
const VISUAL_ENTRY_WIDTH_OFFSET = 24;
const VISUAL_ENTRY_FIELDS_SIZE = 78;

interface VisualSampleEntry {
  width: number;
  height: number;
  /** Absent for a codec other than H.264 and H.265. */
  nalStream?: NalStream;
}

export async function listSampleTableBoxes(source: ByteSource, track: Track): Promise<BoxHeader[]> {
  const informationBoxes = await listChildren(source, requireBox(track.mediaBoxes, "minf"));
  return await listChildren(source, requireBox(informationBoxes, "stbl"));
}

/** Reads the first sample description among the children of a video track's `stbl`. */
export async function readVisualSampleEntry(
  source: ByteSource,
  tableBoxes: BoxHeader[],
): Promise<VisualSampleEntry> {
  const { dataOffset, endOffset } = requireBox(tableBoxes, "stsd");
  const entry = await readBoxHeader(source, dataOffset + TABLE_HEADER_SIZE, endOffset);
  if (!entry) throw new FormatError(`stsd data at offset ${dataOffset} has no entry`);
  const reader = await readPrefix(source, getDataRange(entry));
  reader.skipBytes(VISUAL_ENTRY_WIDTH_OFFSET);
  const width = reader.readUint16BE();
  const height = reader.readUint16BE();

  const boxes = await listBoxHeaders(
    source,
    entry.dataOffset + VISUAL_ENTRY_FIELDS_SIZE,
    entry.endOffset,
  );
  const configurationBox = findBox(boxes, "avcC") ?? findBox(boxes, "hvcC");
  if (!configurationBox) return { width, height };
  const { bytes } = await readPrefix(source, getDataRange(configurationBox));
  const codecName = configurationBox.type === "avcC" ? "H.264" : "H.265";
  return { width, height, nalStream: { codecName, configuration: bytes } };
}

/** Reads only the first entry of each table. Returns null if all samples are in fragments. */
export async function locateFirstSample(
  source: ByteSource,
  tableBoxes: BoxHeader[],
): Promise<ByteRange | null> {
  const sizeBox = findBox(tableBoxes, "stsz");
  if (!sizeBox) return null;
  const { reader: sizes } = await readFullBox(source, sizeBox);
  const constantSize = sizes.readUint32BE();
  const sampleCount = sizes.readUint32BE();
  if (sampleCount === 0) return null;
  return {
    offset: await readChunkOffset(source, requireChunkOffsetBox(tableBoxes), 0),
    length: constantSize || sizes.readUint32BE(),
  };
}

export async function readSampleCount(
  source: ByteSource,
  tableBoxes: BoxHeader[],
): Promise<number> {
  const sizeBox = findBox(tableBoxes, "stsz") ?? findBox(tableBoxes, "stz2");
  if (!sizeBox) return 0;
  const { reader } = await readFullBox(source, sizeBox);
  reader.skipBytes(4); // constant size
  return reader.readUint32BE();
}

/** Returns 0 if all samples are in fragments. */
export async function readLastChunkOffset(
  source: ByteSource,
  tableBoxes: BoxHeader[],
): Promise<number> {
  const offsetBox = requireChunkOffsetBox(tableBoxes);
  const chunkCount = (await readFullBox(source, offsetBox)).reader.readUint32BE();
  return chunkCount === 0 ? 0 : await readChunkOffset(source, offsetBox, chunkCount - 1);
}

export function requireChunkOffsetBox(tableBoxes: BoxHeader[]): BoxHeader {
  return findBox(tableBoxes, "co64") ?? requireBox(tableBoxes, "stco");
}

async function readChunkOffset(
  source: ByteSource,
  offsetBox: BoxHeader,
  chunkIndex: number,
): Promise<number> {
  const entrySize = offsetBox.type === "co64" ? 8 : 4;
  const offset = offsetBox.dataOffset + TABLE_HEADER_SIZE + chunkIndex * entrySize;
  if (offset + entrySize > offsetBox.endOffset) {
    throw new FormatError(`Box ${offsetBox.type} has no entry ${chunkIndex}`);
  }
  return decodeUintBE(await source.readRange(offset, entrySize));
}
