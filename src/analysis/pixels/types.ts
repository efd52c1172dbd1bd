import type { CheckCancellation } from "../cancellation";
import type { Evidence } from "../Evidence";
import type { EmbeddedImageData, FileDescription } from "../MediaMetadata";

export interface PixelSize {
  width: number;
  height: number;
}

export interface PixelRect extends PixelSize {
  x: number;
  y: number;
}

/** Row-major 8-bit RGBA, not premultiplied. */
export interface RgbaImage extends PixelSize {
  data: Uint8Array;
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

export type ModelName = "patterns" | "frequency";

export type RunModel = (
  modelName: ModelName,
  inputs: Record<string, Tensor>,
) => Promise<Record<string, Tensor>>;

/** Decoders for one file, and the model runtime. */
export interface PixelPlatform {
  decodeImage(description: FileDescription): Promise<DecodedImage>;
  decodeVideoFrame(timeSec: number): Promise<DecodedImage>;
  decodeEmbeddedImage(imageData: EmbeddedImageData): Promise<DecodedImage>;
  runModel: RunModel;
}

export interface DetectorContext {
  imageOrigin: "image" | "video_frame" | "document";
  /** Images examined in this file. Thresholds rise with it to bound the per-file error rate. */
  imageCount: number;
  runModel: RunModel;
  checkCancellation: CheckCancellation;
}

export type PixelDetector = (image: DecodedImage, context: DetectorContext) => Promise<Evidence[]>;

/** A centred log-magnitude spectrum of `size` × `size` values from 0 to 255. */
export interface Spectrum {
  size: number;
  magnitudes: Uint8Array;
}

export interface PixelCoverage {
  /** `no_images`: audio, or a PDF without images. */
  status: "not_run" | "completed" | "no_images" | "too_small" | "failed";
  analyzedImageCount: number;
  /** Frames or embedded images that could not be decoded. */
  skippedImageCount: number;
  frameTimesSec: number[];
}
