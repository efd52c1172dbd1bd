import { type BytesLike, encodeUint16BE, encodeUint32BE, encodeUtf8, joinBytes } from "./joinBytes";
import { padBytes } from "./padBytes";

const SAMPLE_RATE = 8000;
/** SAMPLE_RATE as a 64-bit and as an 80-bit float. */
const DOUBLE_SAMPLE_RATE = padBytes([0x40, 0xbf, 0x40], 8);
const EXTENDED_SAMPLE_RATE = padBytes([0x40, 0x0b, 0xfa], 10);
/** One second of 16-bit mono audio. */
const SILENCE = new Uint8Array(2 * SAMPLE_RATE);
const ADTS_HEADER_SIZE = 7;

/** Each ADTS frame lasts 128 ms. */
export function buildAac(frameCount = 25, frameData: BytesLike = new Uint8Array(20)): Uint8Array {
  const length = ADTS_HEADER_SIZE + frameData.length;
  const frame = joinBytes(
    [0xff, 0xf1, 0x6c],
    encodeUint32BE(0x40001ffc | (length << 13)),
    frameData,
  );
  return joinBytes(...new Array(frameCount).fill(frame));
}

/** One second that alternates between speech frames and frames without data. */
export function buildAmr({ isWideband = false } = {}): Uint8Array {
  const framePair = joinBytes(padBytes([0x3c], isWideband ? 59 : 32), [0x7c]);
  return joinBytes(isWideband ? "#!AMR-WB\n" : "#!AMR\n", ...new Array(25).fill(framePair));
}

interface AiffOptions {
  /** Makes the file AIFF-C. */
  compressionType?: string;
  samples?: Uint8Array;
  /** Chunks after the samples. */
  chunks?: BytesLike[];
}

export function buildAiff({
  compressionType,
  samples = SILENCE,
  chunks = [],
}: AiffOptions = {}): Uint8Array {
  const format = joinBytes(
    encodeUint16BE(1),
    encodeUint32BE(samples.length / 2),
    encodeUint16BE(16),
  );
  return buildAiffChunk(
    "FORM",
    compressionType ? "AIFC" : "AIFF",
    buildAiffChunk("COMM", format, EXTENDED_SAMPLE_RATE, compressionType ?? ""),
    buildAiffChunk("SSND", new Uint8Array(8), samples),
    ...chunks,
  );
}

export function buildAiffChunk(chunkId: string, ...parts: BytesLike[]): Uint8Array {
  const data = joinBytes(...parts);
  return joinBytes(chunkId, encodeUint32BE(data.length), data, data.length % 2 ? [0] : []);
}

interface CafOptions {
  /** Declares two seconds of Opus in a packet table that ends the file. */
  isCompressed?: boolean;
  /** Declares a data size of -1. */
  isStreamed?: boolean;
  samples?: Uint8Array;
  info?: Record<string, string>;
}

export function buildCaf({
  isCompressed,
  isStreamed,
  samples = SILENCE,
  info = {},
}: CafOptions = {}): Uint8Array {
  // Flags, bytes and samples per packet, channel count, bits per sample.
  const format = isCompressed ? [0, 0, 160, 1, 0] : [0, 2, 1, 1, 16];
  const entries = Object.entries(info).map(([key, text]) => encodeUtf8(`${key}\0${text}\0`));
  const data = joinBytes(encodeUint32BE(0), samples);
  return joinBytes(
    "caff\0\x01\0\0",
    buildCafChunk(
      "desc",
      DOUBLE_SAMPLE_RATE,
      isCompressed ? "opus" : "lpcm",
      format.flatMap(encodeUint32BE),
    ),
    buildCafChunk("info", encodeUint32BE(entries.length), ...entries),
    isStreamed ? joinBytes("data", "\xff".repeat(8), data) : buildCafChunk("data", data),
    isCompressed
      ? buildCafChunk("pakt", [0, 100, 0, 2 * SAMPLE_RATE, 0, 0].flatMap(encodeUint32BE))
      : [],
  );
}

function buildCafChunk(type: string, ...parts: BytesLike[]): Uint8Array {
  const data = joinBytes(...parts);
  return joinBytes(type, encodeUint32BE(0), encodeUint32BE(data.length), data);
}
