import { BitReader } from "../bytes/BitReader";
import type { ByteRange } from "../bytes/ByteSource";
import { findFirstFrame, parseNextFrame } from "../formats/mp3/mpegFrames";
import { parseSideInfo, type SideInfo } from "../formats/mp3/parseSideInfo";

const UNITY_GLOBAL_GAIN = 210;
/** The largest spectral value that each Huffman table can code. */
const TABLE_MAXIMA = [
  1, 1, 2, 2, 1, 3, 3, 5, 5, 5, 7, 7, 7, 15, 1, 15, 16, 18, 22, 30, 78, 270, 1038, 8206, 30, 46, 78,
  142, 270, 526, 2062, 8206,
];

/**
 * Estimates the amplitude of each Layer III frame that overlaps `range` of `bytes`, without
 * decoding it. The frames before `range` supply the bit reservoir.
 */
export function estimateMp3Amplitudes(bytes: Uint8Array, range: ByteRange): number[] {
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
