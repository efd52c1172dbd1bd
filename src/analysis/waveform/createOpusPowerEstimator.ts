// An Opus frame starts with its gain (SILK) or its band energies (CELT). The layout and the tables
// are those of RFC 6716, sections 3, 4.2 and 4.3.
import { RangeDecoder } from "./RangeDecoder";

const FIRST_HYBRID_CONFIGURATION = 12;
const FIRST_CELT_CONFIGURATION = 16;
const STEREO_FLAG = 0x04;
const MIN_TWO_BYTE_LENGTH = 252;

const STEREO_WEIGHT_FREQUENCIES = [
  7, 2, 1, 1, 1, 10, 24, 8, 1, 1, 3, 23, 92, 23, 3, 1, 1, 8, 24, 10, 1, 1, 1, 2, 7,
];
const MID_ONLY_FREQUENCIES = [192, 64];
/** By the number of SILK frames. */
const REDUNDANCY_FLAG_FREQUENCIES = new Map([
  [2, [53, 53, 150]],
  [3, [41, 20, 29, 41, 15, 28, 82]],
]);
const INACTIVE_FRAME_TYPE_FREQUENCIES = [26, 230];
const ACTIVE_FRAME_TYPE_FREQUENCIES = [0, 0, 24, 74, 148, 10];
/** For inactive, unvoiced and voiced frames. */
const GAIN_FREQUENCIES = [
  [32, 112, 68, 29, 12, 1, 1, 1],
  [2, 17, 45, 60, 62, 47, 19, 4],
  [1, 3, 26, 71, 94, 50, 9, 2],
];
/**
 * A gain is that of the prediction residual. These values turn it into a level on the scale of
 * CELT, for the same three frame types. They are fitted to decoded speech.
 */
const GAIN_STEP_DB = 0.9;
const GAIN_OFFSETS_DB = [8, 14, 26];

/** The last of each four CELT configurations, which is what encoders use outside calls. */
const CELT_20_MS_INDEX = 3;
/** The bands up to 4 kHz, which hold most of the power. Energies are in base 2 logarithms. */
const MEAN_BAND_ENERGIES = [
  6.44, 6.25, 5.75, 5.31, 5.06, 4.81, 4.5, 4.38, 4.88, 4.69, 4.56, 4.44, 4.88,
];
const SILENT_BAND_ENERGY = -9;
const INTER_FRAME_MODEL = {
  zeroFrequencies: [42, 96, 108, 111, 117, 123, 120, 119, 127, 134, 139, 147, 152],
  decays: [121, 66, 43, 40, 44, 32, 36, 33, 33, 34, 21, 23, 20],
  previousFrameWeight: 0.5,
  previousBandWeight: 0.8,
};
const INTRA_FRAME_MODEL = {
  zeroFrequencies: [22, 63, 74, 84, 92, 103, 96, 96, 101, 107, 113, 118, 125],
  decays: [178, 114, 82, 83, 82, 62, 72, 67, 73, 72, 55, 52, 52],
  previousFrameWeight: 0,
  previousBandWeight: 0.85,
};

/**
 * Returns a function that estimates the mean power of successive packets. It returns
 * null for what only calls use: CELT frames under 20 ms, and stereo SILK with redundancy.
 */
export function createOpusPowerEstimator(): (packet: Uint8Array) => number | null {
  const bandEnergies = MEAN_BAND_ENERGIES.map(() => 0);

  return function estimateOpusPower(packet) {
    const frames = splitFrames(packet);
    let powerSum = 0;
    // An encoder sends no more than one byte for silence.
    for (const frame of frames.filter(({ length }) => length > 1)) {
      const power = readFramePower(frame, packet[0] ?? 0, bandEnergies);
      if (power === null) return null;
      powerSum += power;
    }
    return powerSum / Math.max(1, frames.length);
  };
}

function readFramePower(frame: Uint8Array, header: number, bandEnergies: number[]): number | null {
  const decoder = new RangeDecoder(frame);
  const configuration = header >> 3;
  const durationIndex = configuration % 4;
  const isStereo = (header & STEREO_FLAG) !== 0;
  if (configuration >= FIRST_CELT_CONFIGURATION) {
    return durationIndex === CELT_20_MS_INDEX
      ? readCeltPower(decoder, bandEnergies, isStereo)
      : null;
  }
  const isHybrid = configuration >= FIRST_HYBRID_CONFIGURATION;
  return readSilkPower(decoder, isHybrid ? 1 : Math.max(1, durationIndex), isStereo);
}

function splitFrames(packet: Uint8Array): Uint8Array[] {
  const countCode = (packet[0] ?? 0) & 3;
  let offset = 1;
  const readByte = (): number => packet[offset++] ?? 0;
  const countByte = countCode === 3 ? readByte() : Math.min(countCode + 1, 2);
  const frameCount = countByte & 0x3f;
  let endOffset = packet.length;
  for (let hasPadding = (countByte & 0x40) !== 0; hasPadding;) {
    const paddingLength = readByte();
    hasPadding = paddingLength === 255;
    endOffset -= Math.min(paddingLength, 254);
  }

  const hasLengths = countCode === 2 || (countByte & 0x80) !== 0;
  const lengths = Array.from({ length: frameCount - 1 }, () => {
    if (!hasLengths) return Math.floor((endOffset - offset) / frameCount);
    const length = readByte();
    return length < MIN_TWO_BYTE_LENGTH ? length : length + 4 * readByte();
  });
  const frames: Uint8Array[] = [];
  for (const length of lengths) {
    frames.push(packet.subarray(offset, offset + length));
    offset += length;
  }
  return [...frames, packet.subarray(offset, Math.max(offset, endOffset))];
}

/** Reads the first gain. With redundancy, that is a gain of the previous packet. */
function readSilkPower(
  decoder: RangeDecoder,
  frameCount: number,
  isStereo: boolean,
): number | null {
  const readChannelFlags = (): { isActive: boolean; hasRedundancy: boolean } => {
    const [isActive = false] = Array.from({ length: frameCount }, () => decoder.readFlag(2));
    return { isActive, hasRedundancy: decoder.readFlag(2) };
  };
  const mid = readChannelFlags();
  const side = isStereo ? readChannelFlags() : null;
  const flagFrequencies = REDUNDANCY_FLAG_FREQUENCIES.get(frameCount);
  if (mid.hasRedundancy && flagFrequencies) decoder.readSymbol(flagFrequencies);
  if (side) {
    if (mid.hasRedundancy || side.hasRedundancy) return null;
    decoder.readSymbol(STEREO_WEIGHT_FREQUENCIES);
    for (const symbolCount of [3, 5, 3, 5]) decoder.readUniform(symbolCount);
    if (!side.isActive) decoder.readSymbol(MID_ONLY_FREQUENCIES);
  }
  const isActive = mid.isActive || mid.hasRedundancy;
  const frameType = decoder.readSymbol(
    isActive ? ACTIVE_FRAME_TYPE_FREQUENCIES : INACTIVE_FRAME_TYPE_FREQUENCIES,
  );
  const signalType = frameType >> 1;
  const gain = 8 * decoder.readSymbol(GAIN_FREQUENCIES[signalType] ?? []) + decoder.readUniform(8);
  return 10 ** ((gain * GAIN_STEP_DB + (GAIN_OFFSETS_DB[signalType] ?? 0)) / 10);
}

/** Reads the coarse energies of the first channel, which are predicted from `bandEnergies`. */
function readCeltPower(decoder: RangeDecoder, bandEnergies: number[], isStereo: boolean): number {
  const isSilent = decoder.readFlag(32768);
  if (isSilent) {
    bandEnergies.fill(SILENT_BAND_ENERGY);
    return 0;
  }
  const hasPostFilter = decoder.readFlag(2);
  if (hasPostFilter) {
    decoder.readUniform(6); // octave
    decoder.readSymbol([2, 1, 1]); // tap set
  }
  decoder.readFlag(8); // transient
  const model = decoder.readFlag(8) ? INTRA_FRAME_MODEL : INTER_FRAME_MODEL;

  let prediction = 0;
  let power = 0;
  bandEnergies.forEach((previousEnergy, bandIndex) => {
    const zeroFrequency = (model.zeroFrequencies[bandIndex] ?? 0) << 7;
    const decay = (model.decays[bandIndex] ?? 0) << 6;
    const residual = decoder.readLaplace(zeroFrequency, decay);
    if (isStereo) decoder.readLaplace(zeroFrequency, decay);
    const energy = model.previousFrameWeight * previousEnergy + prediction + residual;
    bandEnergies[bandIndex] = Math.max(energy, SILENT_BAND_ENERGY);
    prediction += model.previousBandWeight * residual;
    power += 4 ** (energy + (MEAN_BAND_ENERGIES[bandIndex] ?? 0));
  });
  return power;
}
