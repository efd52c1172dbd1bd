import { BitReader } from "../bytes/BitReader";
import type { ByteRange, ByteSource } from "../bytes/ByteSource";
import { findFirstFrame, parseNextFrame } from "../formats/mp3/mpegFrames";
import { parseSideInfo, type SideInfo } from "../formats/mp3/parseSideInfo";
import { findMpegStream, type MpegStream } from "../formats/mp3/readMp3Metadata";
import { collectTrailingTags } from "../formats/mp3/streamTags";
import { MetadataCollector } from "../metadata/MetadataCollector";

/** One second at 128 kbit/s. */
const MAX_WINDOW_LENGTH = 16 * 1024;
/** On each side of a window: holds the bit reservoir, and the frames that confirm a sync word. */
const MARGIN_LENGTH = 2560;
const SEEK_TABLE_SCALE = 256;
const KEPT_FRAME_FRACTION = 0.8;

const UNITY_GLOBAL_GAIN = 210;
/** The largest spectral value that each Huffman table can code. */
const TABLE_MAXIMA = [
  1, 1, 2, 2, 1, 3, 3, 5, 5, 5, 7, 7, 7, 15, 1, 15, 16, 18, 22, 30, 78, 270, 1038, 8206, 30, 46, 78,
  142, 270, 526, 2062, 8206,
];

/** Estimates the level in the middle of each bar. Returns null unless the stream is Layer III. */
export async function measureMp3Levels(
  source: ByteSource,
  barCount: number,
): Promise<number[] | null> {
  const endOffset = await collectTrailingTags(source, new MetadataCollector());
  const stream = await findMpegStream(source, endOffset);
  if (!stream?.isLayer3) return null;

  const levels: number[] = [];
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const barOffset = getOffsetAtTime(stream, barIndex / barCount);
    const barLength = Math.max(1, getOffsetAtTime(stream, (barIndex + 1) / barCount) - barOffset);
    const length = Math.min(barLength, MAX_WINDOW_LENGTH);
    levels.push(await measureWindow(source, barOffset + ((barLength - length) >> 1), length));
  }
  return levels;
}

/** `timeFraction` runs from 0 to 1. Without a seek table the bit rate is taken as constant. */
function getOffsetAtTime({ frames, seekTable }: MpegStream, timeFraction: number): number {
  let byteFraction = timeFraction;
  if (seekTable) {
    const position = timeFraction * seekTable.length;
    const index = Math.floor(position);
    const start = seekTable[index] ?? SEEK_TABLE_SCALE;
    const end = seekTable[index + 1] ?? SEEK_TABLE_SCALE;
    byteFraction = (start + (end - start) * (position - index)) / SEEK_TABLE_SCALE;
  }
  return frames.offset + Math.floor(byteFraction * frames.length);
}

async function measureWindow(source: ByteSource, offset: number, length: number): Promise<number> {
  const leadingLength = Math.min(offset, MARGIN_LENGTH);
  const bytes = await source.readRange(offset - leadingLength, length + 2 * MARGIN_LENGTH);
  const amplitudes = estimateMp3Amplitudes(bytes, { offset: leadingLength, length });
  // The estimate is an upper bound, so the highest frames are the least reliable.
  const keptCount = Math.round(amplitudes.length * KEPT_FRAME_FRACTION);
  const keptAmplitudes = amplitudes.sort((first, second) => first - second).slice(0, keptCount);
  return keptAmplitudes.reduce((mean, amplitude) => mean + amplitude / keptCount, 0);
}

/**
 * Estimates the amplitude of each Layer III frame that overlaps `range` of `bytes`, without
 * decoding it. The frames before `range` supply the bit reservoir.
 */
function estimateMp3Amplitudes(bytes: Uint8Array, range: ByteRange): number[] {
  const amplitudes: number[] = [];
  const mainData = new Uint8Array(bytes.length);
  let mainDataLength = 0;
  let frame = findFirstFrame(bytes);
  while (frame?.isLayer3 && frame.offset < range.offset + range.length) {
    const sideInfo = parseSideInfo(bytes, frame);
    const granuleOffset = mainDataLength - sideInfo.reservoirLength;
    const frameData = bytes.subarray(sideInfo.endOffset, frame.offset + frame.length);
    mainData.set(frameData, mainDataLength);
    mainDataLength += frameData.length;
    if (frame.offset + frame.length > range.offset && granuleOffset >= 0) {
      amplitudes.push(estimateAmplitude(sideInfo, new BitReader(mainData, granuleOffset)));
    }
    frame = parseNextFrame(bytes, frame);
  }
  return amplitudes;
}

/**
 * Multiplies the quantiser step of the low bands by the largest quantised value. An encoder picks
 * the cheapest Huffman table that can code its values, so the table bounds that value closely.
 */
function estimateAmplitude(sideInfo: SideInfo, scaleFactors: BitReader): number {
  if (sideInfo.isSilent) return 0;
  let scaleFactor = Infinity;
  for (let bandIndex = 0; bandIndex < sideInfo.lowBandCount; bandIndex++) {
    scaleFactor = Math.min(scaleFactor, scaleFactors.readBits(sideInfo.scaleFactorBitCount));
  }
  const stepExponent =
    (sideInfo.globalGain - UNITY_GLOBAL_GAIN) / 4 -
    2 * sideInfo.subblockGain -
    (sideInfo.hasCoarseScaleFactors ? scaleFactor : scaleFactor / 2);
  const maxValue = Math.max(1, ...sideInfo.huffmanTables.map((table) => TABLE_MAXIMA[table] ?? 1));
  return maxValue * 2 ** stepExponent;
}
