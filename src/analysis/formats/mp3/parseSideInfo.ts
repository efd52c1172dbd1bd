import { BitReader } from "../../bytes/BitReader";
import { FRAME_HEADER_SIZE, getSideInfoSize, type MpegFrame } from "./mpegFrames";

const CRC_SIZE = 2;
const MPEG1_LOW_BAND_COUNT = 11;
const MPEG2_LOW_BAND_COUNT = 6;
/** `slen1` by `scalefac_compress`. */
const MPEG1_SCALE_FACTOR_BIT_COUNTS = [0, 0, 0, 0, 3, 1, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4];

/** Describes the first granule of the first channel of a Layer III frame. */
export interface SideInfo {
  /** Index of the first byte after the side information. */
  endOffset: number;
  /** The granule starts this many bytes back in the main data of earlier frames. */
  reservoirLength: number;
  isSilent: boolean;
  globalGain: number;
  /** The smallest attenuation of the three short windows; 0 in a long block. */
  subblockGain: number;
  /** Empty if no spectral value exceeds 1. */
  huffmanTables: number[];
  /** The granule starts with this many scale factors of equal size, for the lowest bands. */
  lowBandCount: number;
  scaleFactorBitCount: number;
  hasCoarseScaleFactors: boolean;
}

export function parseSideInfo(bytes: Uint8Array, frame: MpegFrame): SideInfo {
  const { isMpeg1, isMono } = frame;
  const offset = frame.offset + FRAME_HEADER_SIZE + (frame.hasCrc ? CRC_SIZE : 0);
  const reader = new BitReader(bytes, offset);
  const reservoirLength = reader.readBits(isMpeg1 ? 9 : 8);
  // Private bits and, in MPEG-1, the scale factor selection.
  if (isMpeg1) reader.skipBits(isMono ? 9 : 11);
  else reader.skipBits(isMono ? 1 : 2);

  const isSilent = reader.readBits(12) === 0;
  const hasBigValues = reader.readBits(9) > 0;
  const globalGain = reader.readBits(8);
  const scaleFactorCompression = reader.readBits(isMpeg1 ? 4 : 9);
  const isWindowSwitched = reader.readBits(1) === 1;
  if (isWindowSwitched) reader.skipBits(3); // block type, mixed block flag
  const huffmanTables = [reader.readBits(5), reader.readBits(5)];
  let subblockGain = 0;
  if (isWindowSwitched) {
    subblockGain = Math.min(reader.readBits(3), reader.readBits(3), reader.readBits(3));
  } else {
    huffmanTables.push(reader.readBits(5));
    reader.skipBits(7); // region boundaries
  }
  if (isMpeg1) reader.skipBits(1); // pre-emphasis flag

  return {
    endOffset: offset + getSideInfoSize(frame),
    reservoirLength,
    isSilent,
    globalGain,
    subblockGain,
    huffmanTables: hasBigValues ? huffmanTables : [],
    lowBandCount: isMpeg1 ? MPEG1_LOW_BAND_COUNT : MPEG2_LOW_BAND_COUNT,
    scaleFactorBitCount: isMpeg1
      ? (MPEG1_SCALE_FACTOR_BIT_COUNTS[scaleFactorCompression] ?? 0)
      : getMpeg2ScaleFactorBitCount(scaleFactorCompression),
    hasCoarseScaleFactors: reader.readBits(1) === 1,
  };
}

/** `slen1` as ISO/IEC 13818-3 derives it from the three ranges of `scalefac_compress`. */
function getMpeg2ScaleFactorBitCount(compression: number): number {
  if (compression < 400) return Math.floor(compression / 80);
  if (compression < 500) return Math.floor((compression - 400) / 20);
  return Math.floor((compression - 500) / 3);
}
