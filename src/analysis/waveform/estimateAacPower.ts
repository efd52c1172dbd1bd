import { BitReader } from "../bytes/BitReader";

const SINGLE_CHANNEL_ELEMENT = 0;
const CHANNEL_PAIR_ELEMENT = 1;
const SHORT_WINDOW_SEQUENCE = 2;
const SHORT_WINDOW_COUNT = 8;
const UNITY_SCALE_FACTOR = 100;
const NOISE_CODEBOOK = 13;
const FIRST_NOISE_ENERGY_BIT_COUNT = 9;
/** The typical quantised value in a band of each codebook. An encoder picks the smallest that fits. */
const CODEBOOK_MAGNITUDES = [0, 0.5, 0.7, 0.8, 1.1, 1.4, 2.2, 2.5, 3.5, 4, 6, 14];
/** The scale factor differences by the length of their canonical Huffman code, up to 12 bits. */
const DELTAS_BY_CODE_LENGTH = [
  [0],
  [],
  [-1],
  [1, -2, 2],
  [-3, 3],
  [-4, 4, -5, 5],
  [6, -6, 7],
  [-7, 8, -8, 9, -9],
  [10, -10, -11, 11],
  [12, -12, 13, -13, 14, -14],
  [16, 15, 17, 18, -15, -17],
  [-16, 19, -18, -19, 20, -20],
];

interface WindowLayout {
  isShort: boolean;
  groupCount: number;
  bandCount: number;
}

/**
 * Estimates the power of the first channel of an AAC frame from the quantiser step and the
 * codebook of each band (ISO/IEC 14496-3, 4.4.2). Returns null for any other syntax.
 */
export function estimateAacPower(frame: Uint8Array): number | null {
  const reader = new BitReader(frame, 0);
  const elementId = reader.readBits(3);
  if (elementId !== SINGLE_CHANNEL_ELEMENT && elementId !== CHANNEL_PAIR_ELEMENT) return null;
  reader.skipBits(4); // instance tag
  const hasCommonWindow = elementId === CHANNEL_PAIR_ELEMENT && reader.readBits(1) === 1;
  const commonLayout = hasCommonWindow ? readWindowLayout(reader) : null;
  const hasStereoMask = commonLayout && reader.readBits(2) === 1;
  if (hasStereoMask) reader.skipBits(commonLayout.groupCount * commonLayout.bandCount);
  const globalGain = reader.readBits(8);
  const layout = hasCommonWindow ? commonLayout : readWindowLayout(reader);
  const codebooks = layout && readCodebooks(reader, layout);
  if (!codebooks) return null;
  const power = sumBandPowers(reader, globalGain, codebooks.slice(0, layout.bandCount));
  // A short window has an eighth of the samples and bands that are eight times as wide.
  return layout.isShort ? power * SHORT_WINDOW_COUNT ** 2 : power;
}

function readWindowLayout(reader: BitReader): WindowLayout | null {
  if (reader.readBits(1) !== 0) return null;
  const isShort = reader.readBits(2) === SHORT_WINDOW_SEQUENCE;
  reader.skipBits(1); // window shape
  const bandCount = reader.readBits(isShort ? 4 : 6);
  if (!isShort) {
    const hasPrediction = reader.readBits(1) === 1;
    return hasPrediction ? null : { isShort, groupCount: 1, bandCount };
  }
  let groupCount = SHORT_WINDOW_COUNT;
  for (let index = 1; index < SHORT_WINDOW_COUNT; index++) groupCount -= reader.readBits(1);
  return { isShort, groupCount, bandCount };
}

/** Lists the codebook of each band of each group. Returns null if a section overruns its group. */
function readCodebooks(reader: BitReader, layout: WindowLayout): number[] | null {
  const lengthBitCount = layout.isShort ? 3 : 5;
  const continuedLength = 2 ** lengthBitCount - 1;
  const codebooks: number[] = [];
  for (let groupIndex = 0; groupIndex < layout.groupCount; groupIndex++) {
    const endIndex = (groupIndex + 1) * layout.bandCount;
    while (codebooks.length < endIndex) {
      const codebook = reader.readBits(4);
      let sectionLength = 0;
      for (let length = continuedLength; length === continuedLength; sectionLength += length) {
        length = reader.readBits(lengthBitCount);
      }
      if (sectionLength === 0 || codebooks.length + sectionLength > endIndex) return null;
      for (; sectionLength > 0; sectionLength--) codebooks.push(codebook);
    }
  }
  return codebooks;
}

function sumBandPowers(reader: BitReader, globalGain: number, codebooks: number[]): number {
  let scaleFactor = globalGain;
  let hasNoiseBand = false;
  let power = 0;
  for (let bandIndex = 0; bandIndex < codebooks.length; bandIndex++) {
    const codebook = codebooks[bandIndex] ?? 0;
    if (codebook === NOISE_CODEBOOK && !hasNoiseBand) {
      reader.skipBits(FIRST_NOISE_ENERGY_BIT_COUNT);
      hasNoiseBand = true;
    } else if (codebook !== 0) {
      const delta = readScaleFactorDelta(reader);
      if (delta === null) break;
      const magnitude = CODEBOOK_MAGNITUDES[codebook];
      if (magnitude === undefined) continue;
      scaleFactor += delta;
      // The widths differ by sample rate, but all grow about like this.
      const bandWidth = Math.min(32, 4 + bandIndex ** 2 / 40);
      power += bandWidth * magnitude ** (8 / 3) * 2 ** ((scaleFactor - UNITY_SCALE_FACTOR) / 2);
    }
  }
  return power;
}

/** Returns null for a longer code, which is rare. */
function readScaleFactorDelta(reader: BitReader): number | null {
  let index = 0;
  for (const deltas of DELTAS_BY_CODE_LENGTH) {
    index = 2 * index + reader.readBits(1);
    const delta = deltas[index];
    if (delta !== undefined) return delta;
    index -= deltas.length;
  }
  return null;
}
