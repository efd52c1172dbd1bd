import type { DetectorScore } from "../Detector";

export type DecodedPayload = Pick<DetectorScore, "field" | "value" | "detectorName">;

export interface KnownPayload {
  detectorName: string;
  /** The payload as a hexadecimal number. Its most significant bit is embedded first. */
  hex: string;
  bitCount: number;
}

/**
 * Compares a payload with one score for each bit. A score above the mean is a 1: image content
 * shifts all scores alike, and a flat image then matches only the payload's zeros.
 */
export function countMatchingBits(bitScores: Float64Array, payload: KnownPayload): number {
  const expectedBits = BigInt(`0x${payload.hex}`).toString(2).padStart(payload.bitCount, "0");
  const meanScore = bitScores.reduce((sum, score) => sum + score, 0) / bitScores.length;
  return bitScores.filter((score, index) => expectedBits[index] === (score > meanScore ? "1" : "0"))
    .length;
}
