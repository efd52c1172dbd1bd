import { hasFrameRun } from "../frameStreams";

export const FRAME_HEADER_SIZE = 4;

const MPEG1 = 3;
const LAYER2 = 2;
const LAYER3 = 1;
const MONO = 3;
/** By the version bits: MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const SAMPLE_RATES = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]];
const MPEG1_LAYER2_KBPS = [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG1_LAYER3_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

export interface MpegFrame {
  /** Index of the header in the parsed bytes. */
  offset: number;
  length: number;
  isMpeg1: boolean;
  isLayer3: boolean;
  isMono: boolean;
  hasCrc: boolean;
  sampleRate: number;
  sampleCount: number;
  bytesPerSecond: number;
}

/** Returns null unless a Layer II or Layer III frame header is at `offset`. */
export function parseFrame(bytes: Uint8Array, offset: number): MpegFrame | null {
  const formatByte = bytes[offset + 1] ?? 0;
  const rateByte = bytes[offset + 2] ?? 0;
  const modeByte = bytes[offset + 3] ?? 0;
  if (bytes[offset] !== 0xff || formatByte < 0xe0) return null;

  const version = (formatByte >> 3) & 3;
  const layer = (formatByte >> 1) & 3;
  const isMpeg1 = version === MPEG1;
  const isLayer3 = layer === LAYER3;
  const mpeg1Kbps = isLayer3 ? MPEG1_LAYER3_KBPS : MPEG1_LAYER2_KBPS;
  const kbps = (isMpeg1 ? mpeg1Kbps : MPEG2_KBPS)[rateByte >> 4];
  const sampleRate = SAMPLE_RATES[version]?.[(rateByte >> 2) & 3];
  if (!kbps || !sampleRate || !(isLayer3 || layer === LAYER2)) return null;

  const sampleCount = isLayer3 && !isMpeg1 ? 576 : 1152;
  const bytesPerSecond = (kbps * 1000) / 8;
  const paddingLength = (rateByte >> 1) & 1;
  return {
    offset,
    length: Math.floor((sampleCount * bytesPerSecond) / sampleRate) + paddingLength,
    isMpeg1,
    isLayer3,
    isMono: modeByte >> 6 === MONO,
    hasCrc: (formatByte & 1) === 0,
    sampleRate,
    sampleCount,
    bytesPerSecond,
  };
}

/** Returns the frame after `frame`, or null if the stream does not continue there. */
export function parseNextFrame(bytes: Uint8Array, frame: MpegFrame): MpegFrame | null {
  const nextFrame = parseFrame(bytes, frame.offset + frame.length);
  const isSameStream =
    nextFrame?.sampleRate === frame.sampleRate && nextFrame.isLayer3 === frame.isLayer3;
  return isSameStream ? nextFrame : null;
}

/** Finds the first frame of `bytes` that further frames of the same stream follow. */
export function findFirstFrame(bytes: Uint8Array): MpegFrame | null {
  for (let index = bytes.indexOf(0xff); index !== -1; index = bytes.indexOf(0xff, index + 1)) {
    if (hasFrameRun(bytes, index, parseFrame)) return parseFrame(bytes, index);
  }
  return null;
}

/** Size of the Layer III side information, which follows the header and the optional CRC. */
export function getSideInfoSize({ isMpeg1, isMono }: MpegFrame): number {
  if (isMpeg1) return isMono ? 17 : 32;
  return isMono ? 9 : 17;
}
