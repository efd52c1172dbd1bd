import { decodeUintBE } from "../../bytes/byteArrays";
import type { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { findInTail } from "../../bytes/rangeReads";

/** Holds several frames of 24-bit stereo audio. */
const TAIL_LENGTH = 128 * 1024;
const FIXED_BLOCK_SIZE_SYNC = 0xf8;
const VARIABLE_BLOCK_SIZE_SYNC = 0xf9;
const CODED_NUMBER_OFFSET = 4;
const CRC8_POLYNOMIAL = 0x07;
/** By code. The codes 6 and 7 mean that a field of one or two bytes holds the size. */
const BLOCK_SIZES = [
  0, 192, 576, 1152, 2304, 4608, 0, 0, 256, 512, 1024, 2048, 4096, 8192, 16384, 32768,
];
const BLOCK_SIZE_FIELD_LENGTHS: Record<number, number> = { 6: 1, 7: 2 };
const SAMPLE_RATE_FIELD_LENGTHS: Record<number, number> = { 12: 1, 13: 2, 14: 2 };

interface StreamInfo {
  /** Samples per frame. */
  maxBlockSize: number;
  sampleRate: number;
  /** 0 if the encoder could not seek back to store it. */
  sampleCount: number;
}

/** Sample indexes; `endIndex` is exclusive. */
interface SampleRange {
  startIndex: number;
  endIndex: number;
}

/** Parses the data of a STREAMINFO block at the cursor of `reader`. */
export function parseStreamInfo(reader: ByteReader): StreamInfo {
  reader.skipBytes(2); // minimum block size
  const maxBlockSize = reader.readUint16BE();
  reader.skipBytes(6); // minimum and maximum frame size
  // 20 bits of sample rate, 8 bits of channel count and bit depth, 36 bits of sample count.
  const highBits = reader.readUint32BE();
  return {
    maxBlockSize,
    sampleRate: highBits >>> 12,
    sampleCount: (highBits & 0xf) * 2 ** 32 + reader.readUint32BE(),
  };
}

/**
 * Tests whether `frames` end before the declared sample count. Frames state no length, so this
 * searches backwards for their headers. Two consecutive ones exclude a false match.
 */
export async function lacksLastFrame(frames: ByteSource, streamInfo: StreamInfo): Promise<boolean> {
  const laterStartIndexes = new Set<number>();
  let hasLastFrame = false;
  const offset = await findInTail(frames, TAIL_LENGTH, "\xff", (bytes) => {
    const samples = parseFrameHeader(bytes, streamInfo.maxBlockSize);
    if (!samples) return false;
    hasLastFrame = samples.endIndex >= streamInfo.sampleCount;
    const isConfirmed = samples.startIndex === 0 || laterStartIndexes.has(samples.endIndex);
    laterStartIndexes.add(samples.startIndex);
    return isConfirmed || samples.endIndex === streamInfo.sampleCount;
  });
  return offset === null ? frames.size === 0 : !hasLastFrame;
}

/** Returns null unless `bytes` start with a frame header whose checksum is valid. */
function parseFrameHeader(bytes: Uint8Array, fixedBlockSize: number): SampleRange | null {
  const [, sync, codes = 0, , firstNumberByte = 0] = bytes;
  if (sync !== FIXED_BLOCK_SIZE_SYNC && sync !== VARIABLE_BLOCK_SIZE_SYNC) return null;

  // The index of the frame, or of its first sample, is coded like a UTF-8 character.
  const leadingOneCount = Math.clz32(~firstNumberByte << 24);
  const sizeOffset = CODED_NUMBER_OFFSET + Math.max(1, leadingOneCount);
  const codedNumber = bytes
    .subarray(CODED_NUMBER_OFFSET + 1, sizeOffset)
    .reduce(
      (value, byte) => value * 64 + (byte & 0x3f),
      firstNumberByte & (0x7f >> leadingOneCount),
    );

  const sizeEndOffset = sizeOffset + (BLOCK_SIZE_FIELD_LENGTHS[codes >> 4] ?? 0);
  const checksumOffset = sizeEndOffset + (SAMPLE_RATE_FIELD_LENGTHS[codes & 0xf] ?? 0);
  if (computeCrc8(bytes.subarray(0, checksumOffset)) !== bytes[checksumOffset]) return null;

  const blockSize =
    BLOCK_SIZES[codes >> 4] || decodeUintBE(bytes.subarray(sizeOffset, sizeEndOffset)) + 1;
  const startIndex = sync === FIXED_BLOCK_SIZE_SYNC ? codedNumber * fixedBlockSize : codedNumber;
  return { startIndex, endIndex: startIndex + blockSize };
}

export function computeCrc8(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = ((crc << 1) ^ (crc & 0x80 ? CRC8_POLYNOMIAL : 0)) & 0xff;
    }
  }
  return crc;
}
