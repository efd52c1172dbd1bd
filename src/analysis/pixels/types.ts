import type { RelativeRect } from "../Evidence";
import type { EmbeddedImageData, FileDescription, PixelSize, RgbaImage } from "../MediaMetadata";

export type { PixelSize, RgbaImage };

export interface PixelRect extends PixelSize {
  x: number;
  y: number;
}

/** An image in native memory, in display orientation. */
export interface DecodedImage extends PixelSize {
  /** Copies `region` at its own resolution. */
  readRegion(region: PixelRect): RgbaImage;
  /** Copies `region`, resampled to `outputSize` with antialiasing. */
  readResized(region: PixelRect, outputSize: PixelSize): RgbaImage;
  dispose(): void;
}

export interface Tensor {
  data: Float32Array | Uint8Array;
  dimensions: readonly number[];
}

export type ModelName =
  | "regions"
  | "cornerMarks"
  | "movingMark"
  | "markAlignment"
  | "patternResidual"
  | "patterns"
  | "axisCrops"
  | "freeCrops"
  | "frequency"
  | "appearance";

export type RunModel = (
  modelName: ModelName,
  inputs: Record<string, Tensor>,
) => Promise<Record<string, Tensor>>;

/** Decoders for one file, and the model runtime. */
export interface PixelPlatform {
  decodeImage(description: FileDescription): Promise<DecodedImage>;
  /** `sampleTimesSec` lists every time that will be requested, for a decoder that reads in one pass. */
  decodeVideoFrame(timeSec: number, sampleTimesSec?: number[]): Promise<DecodedImage>;
  decodeEmbeddedImage(imageData: EmbeddedImageData): Promise<DecodedImage>;
  runModel: RunModel;
}

/** A centred log-magnitude spectrum of `size` × `size` values from 0 to 255. */
export interface Spectrum {
  size: number;
  magnitudes: Uint8Array;
}

export type PixelDetectorName = "marks" | "payloads" | "patterns" | "frequency" | "appearance";

export interface SkippedDetector {
  detector: PixelDetectorName;
  cause: "too_small" | "failed";
}

export interface PixelCoverage {
  /**
   * `no_images`: audio, or a PDF without images. `unsupported`: no image has an encoding that the
   * app decodes, so another attempt would give the same result.
   */
  status: "not_run" | "completed" | "no_images" | "too_small" | "unsupported" | "failed";
  analyzedImageCount: number;
  /** Frames or embedded images that could not be decoded. */
  skippedImageCount: number;
  frameTimesSec: number[];
  /** Technical names of the skipped images' encodings, such as `JBIG2`. */
  unsupportedEncodings?: string[];
  /** Detectors that failed on any image, or for which every image is too small. */
  skippedDetectors?: SkippedDetector[];
  /** The picture inside a screenshot or a screen recording. Absent for a plain picture. */
  pictureRegion?: RelativeRect;
}
