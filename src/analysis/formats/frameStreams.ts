// MP3, AAC and AMR files are bare sequences of frames, each of which gives only its own length.
import type { ByteSource } from "../bytes/ByteSource";

/** The first length holds a few frames; the second allows for padding or other data before them. */
const SEARCH_LENGTHS = [4 * 1024, 256 * 1024];
/** The two sync bytes occur by chance in any data; this many chained frames do not. */
const MIN_FRAME_COUNT = 3;
/** A video container also holds short runs of frames, between its own packets. */
const MIN_FRAME_COUNT_AFTER_RESYNC = 32;
/** A recording of a broadcast can start inside a frame. */
const MAX_PARTIAL_FRAME_LENGTH = 1440;
const MAX_MEASURED_LENGTH = 1024 * 1024;

export interface AudioFrame {
  length: number;
  sampleCount: number;
  sampleRate: number;
}

/** Returns null if no frame header is at `offset`. */
export type ParseFrame = (bytes: Uint8Array, offset: number) => AudioFrame | null;

/**
 * Finds the first frame of whichever of `parsers` accepts `source`. Unless `isKnownAudio`, no more
 * than zeros and part of a frame may precede it, so that an unknown container is not taken for the
 * audio inside it.
 */
export async function findFrameStream(
  source: ByteSource,
  parsers: ParseFrame[],
  isKnownAudio: boolean,
): Promise<{ offset: number; parseFrame: ParseFrame } | null> {
  for (const searchLength of SEARCH_LENGTHS) {
    const bytes = await source.readRange(0, searchLength);
    const dataOffset = bytes.findIndex((byte) => byte !== 0);
    const maxOffset = isKnownAudio ? bytes.length : dataOffset + MAX_PARTIAL_FRAME_LENGTH;

    let offset = bytes.indexOf(0xff);
    for (; offset !== -1 && offset <= maxOffset; offset = bytes.indexOf(0xff, offset + 1)) {
      const isResync = !isKnownAudio && offset > dataOffset;
      const expectedCount = isResync ? MIN_FRAME_COUNT_AFTER_RESYNC : MIN_FRAME_COUNT;
      for (const parseFrame of parsers) {
        if (hasFrameRun(bytes, offset, parseFrame, expectedCount)) return { offset, parseFrame };
      }
    }
  }
  return null;
}

/** Tests whether `expectedCount` consecutive frames of one stream start at `startOffset`. */
export function hasFrameRun(
  bytes: Uint8Array,
  startOffset: number,
  parseFrame: ParseFrame,
  expectedCount = MIN_FRAME_COUNT,
): boolean {
  let offset = startOffset;
  let firstFrame: AudioFrame | undefined;
  for (let frameCount = 0; frameCount < expectedCount; frameCount++) {
    const frame = parseFrame(bytes, offset);
    if (!frame) return false;
    firstFrame ??= frame;
    if (frame.sampleRate !== firstFrame.sampleRate) return false;
    offset += frame.length;
  }
  return true;
}

/**
 * Returns the seconds of the frames that fill `source`, or undefined if it has no whole frame. The
 * frames after the first mebibyte are taken to have the same mean bit rate.
 */
export async function measureFrameStream(
  source: ByteSource,
  parseFrame: ParseFrame,
): Promise<number | undefined> {
  const bytes = await source.readRange(0, MAX_MEASURED_LENGTH);
  let durationSec = 0;
  let offset = 0;
  let frame = parseFrame(bytes, offset);
  while (frame && offset + frame.length <= bytes.length) {
    durationSec += frame.sampleCount / frame.sampleRate;
    offset += frame.length;
    frame = parseFrame(bytes, offset);
  }
  return offset > 0 ? durationSec * (source.size / offset) : undefined;
}
