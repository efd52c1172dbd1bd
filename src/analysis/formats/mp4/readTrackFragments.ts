import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { assertEntryCount } from "../../limits";
import {
  type Box,
  type BoxHeader,
  findBox,
  getDataRange,
  parseBoxes,
  readVersionAndFlags,
  requireBox,
} from "../isobmff/boxes";
import { readTime } from "./headerBoxes";

const TFHD_FLAGS = { baseOffset: 0x1, descriptionIndex: 0x2, duration: 0x8, size: 0x10 };
const TRUN_FLAGS = { dataOffset: 0x1, firstSampleFlags: 0x4, duration: 0x100, size: 0x200 };

export interface TrackFragment {
  trackId: number;
  /** In units of the track's timescale. Undefined if the fragment does not state its start. */
  endTime: number | undefined;
  duration: number;
  sampleCount: number;
  firstSample: ByteRange | undefined;
}

interface SampleRun {
  sampleCount: number;
  duration: number;
  firstSample: ByteRange | undefined;
}

interface FragmentHeader {
  trackId: number;
  baseOffset: number;
  sampleDuration: number;
  sampleSize: number;
}

/** Reads a `moof` box. `defaultDurations` holds the sample duration of `trex` by track id. */
export async function readTrackFragments(
  source: ByteSource,
  fragmentBox: BoxHeader,
  defaultDurations = new Map<number, number>(),
): Promise<TrackFragment[]> {
  const children = parseBoxes(await readMetadataBlock(source, getDataRange(fragmentBox)));
  return children
    .filter((child) => child.type === "traf")
    .map((child) => {
      const boxes = parseBoxes(child.data);
      const header = parseHeader(requireBox(boxes, "tfhd"), fragmentBox.offset, defaultDurations);
      const runs = boxes.filter((box) => box.type === "trun").map((box) => parseRun(box, header));
      const duration = runs.reduce((sum, run) => sum + run.duration, 0);
      const decodeTimeBox = findBox(boxes, "tfdt");
      return {
        trackId: header.trackId,
        endTime: decodeTimeBox && parseStartTime(decodeTimeBox) + duration,
        duration,
        sampleCount: runs.reduce((sum, run) => sum + run.sampleCount, 0),
        firstSample: runs[0]?.firstSample,
      };
    });
}

function parseHeader(
  box: Box,
  fragmentOffset: number,
  defaultDurations: Map<number, number>,
): FragmentHeader {
  const reader = new ByteReader(box.data);
  const { flags } = readVersionAndFlags(reader);
  const trackId = reader.readUint32BE();
  const baseOffset = flags & TFHD_FLAGS.baseOffset ? reader.readUint64BE() : fragmentOffset;
  if (flags & TFHD_FLAGS.descriptionIndex) reader.skipBytes(4);
  const sampleDuration =
    flags & TFHD_FLAGS.duration ? reader.readUint32BE() : (defaultDurations.get(trackId) ?? 0);
  const sampleSize = flags & TFHD_FLAGS.size ? reader.readUint32BE() : 0;
  return { trackId, baseOffset, sampleDuration, sampleSize };
}

function parseStartTime(decodeTimeBox: Box): number {
  const reader = new ByteReader(decodeTimeBox.data);
  return readTime({ reader, ...readVersionAndFlags(reader) });
}

function parseRun(box: Box, header: FragmentHeader): SampleRun {
  const reader = new ByteReader(box.data);
  const { flags } = readVersionAndFlags(reader);
  const sampleCount = reader.readUint32BE();
  const offset = header.baseOffset + (flags & TRUN_FLAGS.dataOffset ? reader.readInt32BE() : 0);
  if (flags & TRUN_FLAGS.firstSampleFlags) reader.skipBytes(4);
  if (sampleCount === 0 || offset < 0)
    return { sampleCount: 0, duration: 0, firstSample: undefined };

  // Each sample's record starts with its optional duration, then its optional size.
  const hasDurations = (flags & TRUN_FLAGS.duration) !== 0;
  const sizeReader = new ByteReader(box.data, reader.offset + (hasDurations ? 4 : 0));
  const length = flags & TRUN_FLAGS.size ? sizeReader.readUint32BE() : header.sampleSize;
  const duration = hasDurations
    ? sumDurations(reader, sampleCount)
    : sampleCount * header.sampleDuration;
  return { sampleCount, duration, firstSample: { offset, length } };
}

function sumDurations(records: ByteReader, sampleCount: number): number {
  assertEntryCount(sampleCount, "Fragment sample");
  const recordSize = Math.floor(records.remainingLength / sampleCount);
  let duration = 0;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    duration += records.readUint32BE();
    records.skipBytes(recordSize - 4);
  }
  return duration;
}
