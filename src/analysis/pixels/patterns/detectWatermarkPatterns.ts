import { convertToTensor } from "../convertToTensor";
import {
  MAX_STRONG_RATE,
  type DetectorContext,
  type DetectorResult,
  type DetectorScore,
  type Scene,
} from "../Detector";
import { getBounds } from "../geometry";
import type { DecodedImage, PixelRect, RgbaImage } from "../types";

/** In the order of the model's `vendorScores`. */
const VENDORS = [
  { detectorName: "Google AI", value: "Gemini, Imagen" },
  { detectorName: "OpenAI", value: "GPT Image" },
];

/** A z-score: without the pattern, each correlation is close to standard normal. */
const MIN_SINGLE_IMAGE_SCORE = 6;

/** The graph resamples its input to 512 × 512. A larger image is reduced first, to bound memory. */
const MAX_UNSCALED_PIXEL_COUNT = 2048 * 2048;
const REDUCED_PIXEL_COUNT = 1024 * 768;

/** Correlates `image` with the fixed patterns that Google's and OpenAI's generators leave. */
export async function detectWatermarkPatterns(
  { frames, regions }: Scene,
  { runModel }: DetectorContext,
): Promise<DetectorResult> {
  const scores: DetectorScore[] = [];
  for (const [frameIndex, frame] of frames.entries()) {
    for (const pictureRegion of [undefined, ...regions]) {
      const pixels = convertToTensor(readPixels(frame, pictureRegion ?? getBounds(frame)));
      const { vendorScores } = await runModel("patterns", { pixels });
      VENDORS.forEach((vendor, index) => {
        const zScore = Math.max(0, vendorScores!.data[index]!);
        const falsePositiveRate =
          MAX_STRONG_RATE * Math.exp((MIN_SINGLE_IMAGE_SCORE ** 2 - zScore ** 2) / 2);
        const field = "Pixels › Phase template";
        scores.push({
          ...vendor,
          finding: "watermark_pattern",
          field,
          falsePositiveRate,
          pictureRegion,
          frameIndex,
        });
      });
    }
  }
  return { status: "completed", scores, artifacts: {} };
}

function readPixels(image: DecodedImage, region: PixelRect): RgbaImage {
  const { width, height } = region;
  if (width * height <= MAX_UNSCALED_PIXEL_COUNT) return image.readRegion(region);
  const scale = Math.sqrt(REDUCED_PIXEL_COUNT / (width * height));
  return image.readResized(region, {
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
  });
}
