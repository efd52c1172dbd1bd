import type { PixelDetector, Scene } from "../../src/analysis/pixels/Detector";
import { poolScores } from "../../src/analysis/pixels/poolScores";
import type { RgbaImage } from "../../src/analysis/pixels/types";
import { createDetectorContext } from "./createDetectorContext";
import { decodeTestImage } from "./decodeTestImage";

/** Runs one detector on the frames in `sources`. Returns its result and the pooled evidence. */
export async function runDetector(
  detector: PixelDetector,
  sources: (Uint8Array | RgbaImage)[],
  { origin = "image", regions = [], isFramed = false }: Partial<Scene> = {},
) {
  const frames = await Promise.all(sources.map(decodeTestImage));
  const result = await detector({ origin, frames, regions, isFramed }, createDetectorContext());
  const scene = {
    frameSize: frames[0],
    frameCount: frames.length,
    frameTimesSec: origin === "video" ? [...frames.keys()] : [],
    regions,
    detectorRuns: [{ result }],
  };
  return { ...result, evidence: poolScores([scene]) };
}
