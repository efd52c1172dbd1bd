import { buildInfoList, buildRiffChunk } from "./buildRiffChunk";
import { type BytesLike, encodeUint16LE, encodeUint32LE, joinBytes } from "./joinBytes";

export const WAV_SAMPLE_RATE = 8000;

export interface WavOptions {
  formatTag?: number;
  channelCount?: number;
  bitsPerSample?: number;
  /** The default lasts 10 ms. */
  samples?: Uint8Array;
  /** The size that the `data` chunk declares. */
  dataSize?: number;
  info?: Record<string, string>;
  manifestStore?: Uint8Array;
  /** Chunks before `fmt `. */
  leadingChunks?: BytesLike[];
  /** Chunks after `data`. */
  chunks?: BytesLike[];
}

export function buildWav({
  formatTag = 1,
  channelCount = 1,
  bitsPerSample = 16,
  samples = new Uint8Array(160),
  dataSize = samples.length,
  info,
  manifestStore,
  leadingChunks = [],
  chunks = [],
}: WavOptions = {}): Uint8Array {
  const blockSize = (channelCount * bitsPerSample) / 8;
  const format = joinBytes(
    encodeUint16LE(formatTag),
    encodeUint16LE(channelCount),
    encodeUint32LE(WAV_SAMPLE_RATE),
    encodeUint32LE(WAV_SAMPLE_RATE * blockSize),
    encodeUint16LE(blockSize),
    encodeUint16LE(bitsPerSample),
  );
  return buildRiffChunk(
    "RIFF",
    "WAVE",
    ...leadingChunks,
    buildRiffChunk("fmt ", format),
    info ? buildInfoList(info) : [],
    joinBytes("data", encodeUint32LE(dataSize), samples),
    ...chunks,
    manifestStore ? buildRiffChunk("C2PA", manifestStore) : [],
  );
}
