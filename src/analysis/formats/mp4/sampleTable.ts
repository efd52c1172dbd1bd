import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/readPrefix";
import { FormatError } from "../../errors";
import type { NalStream } from "../../metadata/sei/readSeiFields";
import {
  type BoxHeader,
  findBox,
  getDataRange,
  listBoxHeaders,
  readBoxHeader,
  requireBox,
} from "../isobmff/boxes";
import { readFullBox } from "./headerBoxes";

/** Version, flags and entry count. */
const DESCRIPTION_HEADER_SIZE = 8;
const VISUAL_ENTRY_WIDTH_OFFSET = 24;
const VISUAL_ENTRY_FIELDS_SIZE = 78;

interface VisualSampleEntry {
  width: number;
  height: number;
  /** Absent for a codec other than H.264 and H.265. */
  nalStream?: NalStream;
}

/** Reads the first sample description among the children of a video track's `stbl`. */
export async function readVisualSampleEntry(
  source: ByteSource,
  tableBoxes: BoxHeader[],
): Promise<VisualSampleEntry> {
  const { dataOffset, endOffset } = requireBox(tableBoxes, "stsd");
  const entry = await readBoxHeader(source, dataOffset + DESCRIPTION_HEADER_SIZE, endOffset);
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

  const offsetBox = findBox(tableBoxes, "co64") ?? requireBox(tableBoxes, "stco");
  const { reader: offsets } = await readFullBox(source, offsetBox);
  offsets.skipBytes(4); // entry count
  return {
    offset: offsetBox.type === "co64" ? offsets.readUint64BE() : offsets.readUint32BE(),
    length: constantSize || sizes.readUint32BE(),
  };
}
