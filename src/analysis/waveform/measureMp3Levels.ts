import type { ByteSource } from "../bytes/ByteSource";
import { collectTrailingTags } from "../formats/mp3/collectTrailingTags";
import { findMpegStream, type MpegStream } from "../formats/mp3/findMpegStream";
import { MetadataCollector } from "../metadata/MetadataCollector";
import { estimateMp3Amplitudes } from "./estimateMp3Amplitudes";

/** One second at 128 kbit/s. */
const MAX_WINDOW_LENGTH = 16 * 1024;
/** On each side of a window: holds the bit reservoir, and the frames that confirm a sync word. */
const MARGIN_LENGTH = 2560;
const SEEK_TABLE_SCALE = 256;
const KEPT_FRAME_FRACTION = 0.8;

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
