import type { CheckCancellation } from "../cancellation";
import type { Evidence, Finding } from "../Evidence";
import type { DecodedImage, PixelRect, RgbaImage, RunModel, Spectrum, Tensor } from "./types";

/** A finding is strong only if at most this share of non-AI files is expected to reach its score. */
export const MAX_STRONG_RATE = 1e-4;

export interface PictureRegions {
  /** The pictures inside a screenshot or a border, most likely first. Excludes the whole frame. */
  regions: PixelRect[];
  /** Whether the frame almost certainly is a screenshot or a border around the first region. */
  isFramed: boolean;
}

/** What the detectors examine together: a picture, one picture of a PDF, or a video's frames. */
export interface Scene extends PictureRegions {
  origin: "image" | "video" | "document";
  /** All frames have the same size. Only a video has more than one. */
  frames: [DecodedImage, ...DecodedImage[]];
}

export interface DetectorContext {
  runModel: RunModel;
  checkCancellation: CheckCancellation;
}

export type PixelFinding = Extract<
  Finding,
  | "watermark_pattern"
  | "watermark_payload"
  | "visible_mark"
  | "spectrum_peaks"
  | "texture_statistics"
  | "decoder_fingerprint"
  | "learned_appearance"
>;

/** How well one view (the whole frame or a region, upright or mirrored) matches one finding. */
export interface DetectorScore extends Pick<
  Evidence,
  "field" | "value" | "detectorName" | "involvement"
> {
  finding: PixelFinding;
  /**
   * The estimated share of non-AI pictures that match at least as well. It covers the detector's
   * own search within this view; `poolScores` accounts for the other views, frames and scenes.
   */
  falsePositiveRate: number;
  /** One of `Scene.regions`. Absent for the whole frame. */
  pictureRegion?: PixelRect;
  isMirrored?: boolean;
  /** Absent if the score comes from all frames together. */
  frameIndex?: number;
  /** The detector scored no other view or frame of the scene. */
  isOnlyView?: boolean;
  /** A visible mark's rectangle in the whole frame. */
  markRegion?: PixelRect;
}

export interface DetectorResult {
  /** `not_applicable`: this kind of scene cannot hold the trace, so nothing was left out. */
  status: "completed" | "too_small" | "not_applicable";
  scores: DetectorScore[];
  artifacts: { spectrum?: Spectrum };
}

export type PixelDetector = (scene: Scene, context: DetectorContext) => Promise<DetectorResult>;

/** A clip may open or close with a title or a fade. */
export function getMiddleFrame(frames: Scene["frames"]): DecodedImage {
  return frames[frames.length >> 1]!;
}

/** Returns the `pixels` input of a graph, which does all further preprocessing. */
export function convertToTensor({ width, height, data }: RgbaImage): Tensor {
  return { data, dimensions: [height, width, 4] };
}
