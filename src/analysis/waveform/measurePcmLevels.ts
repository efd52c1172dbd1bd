import type { ByteRange, ByteSource } from "../bytes/ByteSource";
import type { AiffStream } from "../formats/aiff/readAiffMetadata";
import type { CafStream } from "../formats/caf/readCafMetadata";
import type { WavStream } from "../formats/wav/readWavMetadata";

const WINDOWS_PER_BAR = 16;
const MAX_WINDOW_LENGTH = 4 * 1024;
const MAX_MEASURED_BLOCKS_PER_WINDOW = 64;
const MAX_MEASURED_CHANNEL_COUNT = 2;

const WAV_INTEGER_TAG = 1;
const WAV_FLOAT_TAG = 3;
const AIFF_INTEGER_TYPES = ["NONE", "twos", "sowt", "in24", "in32"];
const AIFF_FLOAT_TYPE = /^fl(32|64)$/i;
const CAF_FLOAT_FLAG = 1;
const CAF_LITTLE_ENDIAN_FLAG = 2;

/** Returns the sample at `offset`, on a scale that depends on the format. */
type ReadSample = (view: DataView, offset: number) => number;

export interface PcmStream {
  sampleType: "signed" | "unsigned" | "float";
  isLittleEndian: boolean;
  channelCount: number;
  /** Bytes of one sample of every channel. */
  blockSize: number;
  samples: ByteRange;
}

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

/** Returns null if the samples are compressed. */
export function describeWavSamples(stream: WavStream): PcmStream | null {
  const { formatTag, blockSize, channelCount } = stream;
  if (formatTag === WAV_FLOAT_TAG) return { ...stream, sampleType: "float", isLittleEndian: true };
  if (formatTag !== WAV_INTEGER_TAG) return null;
  const sampleType = blockSize === channelCount ? "unsigned" : "signed";
  return { ...stream, sampleType, isLittleEndian: true };
}

/** Returns null if the samples are compressed. */
export function describeAiffSamples(stream: AiffStream): PcmStream | null {
  const { compressionType, channelCount, bitsPerSample, samples } = stream;
  const [, floatBitCount] = AIFF_FLOAT_TYPE.exec(compressionType) ?? [];
  if (!floatBitCount && !AIFF_INTEGER_TYPES.includes(compressionType)) return null;
  return {
    sampleType: floatBitCount ? "float" : "signed",
    isLittleEndian: compressionType === "sowt",
    channelCount,
    blockSize: channelCount * Math.ceil(Number(floatBitCount ?? bitsPerSample) / 8),
    samples,
  };
}

/** Returns null if the samples are compressed. */
export function describeCafSamples(stream: CafStream): PcmStream | null {
  const { formatId, formatFlags, bytesPerPacket, channelCount, samples } = stream;
  if (formatId !== "lpcm") return null;
  return {
    sampleType: formatFlags & CAF_FLOAT_FLAG ? "float" : "signed",
    isLittleEndian: (formatFlags & CAF_LITTLE_ENDIAN_FLAG) !== 0,
    channelCount,
    blockSize: bytesPerPacket,
    samples,
  };
}
