import type { ByteSource } from "../bytes/ByteSource";
import type { PcmStream } from "./pcmStreams";

const WINDOWS_PER_BAR = 16;
const MAX_WINDOW_LENGTH = 4 * 1024;
const MAX_MEASURED_BLOCKS_PER_WINDOW = 64;
const MAX_MEASURED_CHANNEL_COUNT = 2;

/** Returns the sample at `offset`, on a scale that depends on the format. */
type ReadSample = (view: DataView, offset: number) => number;

/** Measures the RMS level of each bar in a few windows. Returns null for an unusual sample size. */
export async function measurePcmLevels(
  source: ByteSource,
  stream: PcmStream,
  barCount: number,
): Promise<number[] | null> {
  const readSample = getSampleReader(stream);
  const { samples, blockSize } = stream;
  const blockCount = Math.floor(samples.length / blockSize);
  if (!readSample || blockCount === 0) return null;

  const blocksPerWindow = blockCount / (barCount * WINDOWS_PER_BAR);
  const windowLength =
    Math.ceil(Math.min(blocksPerWindow, MAX_WINDOW_LENGTH / blockSize)) * blockSize;
  const levels: number[] = [];
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    let powerSum = 0;
    for (let windowIndex = 0; windowIndex < WINDOWS_PER_BAR; windowIndex++) {
      const blockIndex = Math.floor((barIndex * WINDOWS_PER_BAR + windowIndex) * blocksPerWindow);
      const bytes = await source.readRange(samples.offset + blockIndex * blockSize, windowLength);
      powerSum += measurePower(bytes, stream, readSample);
    }
    levels.push(Math.sqrt(powerSum / WINDOWS_PER_BAR));
  }
  return levels;
}

function getSampleReader(stream: PcmStream): ReadSample | null {
  const { sampleType, isLittleEndian, blockSize, channelCount } = stream;
  const sampleSize = blockSize / channelCount;
  if (sampleType === "float") {
    if (sampleSize === 4) return (view, offset) => view.getFloat32(offset, isLittleEndian);
    if (sampleSize === 8) return (view, offset) => view.getFloat64(offset, isLittleEndian);
    return null;
  }
  if (![1, 2, 3, 4].includes(sampleSize)) return null;
  if (sampleType === "unsigned") return (view, offset) => view.getUint8(offset) - 0x80;
  if (sampleSize === 1) return (view, offset) => view.getInt8(offset);
  // The two most significant bytes are precise enough for a drawing.
  const skippedLength = isLittleEndian ? sampleSize - 2 : 0;
  return (view, offset) => view.getInt16(offset + skippedLength, isLittleEndian);
}

function measurePower(bytes: Uint8Array, stream: PcmStream, readSample: ReadSample): number {
  const { blockSize, channelCount } = stream;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sampleSize = blockSize / channelCount;
  const measuredLength = Math.min(channelCount, MAX_MEASURED_CHANNEL_COUNT) * sampleSize;
  const stride = Math.ceil(bytes.length / blockSize / MAX_MEASURED_BLOCKS_PER_WINDOW) * blockSize;
  let squareSum = 0;
  let sampleCount = 0;
  for (let blockOffset = 0; blockOffset + blockSize <= bytes.length; blockOffset += stride) {
    for (let sampleOffset = 0; sampleOffset < measuredLength; sampleOffset += sampleSize) {
      const sample = readSample(view, blockOffset + sampleOffset);
      squareSum += sample * sample;
      sampleCount++;
    }
  }
  return squareSum / sampleCount;
}
