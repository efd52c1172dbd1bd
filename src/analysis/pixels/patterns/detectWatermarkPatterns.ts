import type { Evidence } from "../../Evidence";
import { convertToTensor } from "../convertToTensor";
import type { DecodedImage, DetectorContext, PixelRect, RgbaImage } from "../types";
import { findPictureRegion } from "./findPictureRegion";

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
  image: DecodedImage,
  context: DetectorContext,
): Promise<Evidence[]> {
  const imageRegion = { x: 0, y: 0, width: image.width, height: image.height };
  const evidence = await matchPatterns(readPixels(image, imageRegion), context);
  if (evidence.length > 0) return evidence;

  // A pattern spans the generated picture, which a screenshot surrounds with a border.
  const pictureRegion = findPictureRegion(image);
  return pictureRegion ? matchPatterns(readPixels(image, pictureRegion), context) : [];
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

async function matchPatterns(
  pixels: RgbaImage,
  { imageCount, runModel }: DetectorContext,
): Promise<Evidence[]> {
  const { vendorScores } = await runModel("patterns", { pixels: convertToTensor(pixels) });
  // Divides the tail probability of a normal distribution by imageCount.
  const minScore = Math.sqrt(MIN_SINGLE_IMAGE_SCORE ** 2 + 2 * Math.log(imageCount));
  return VENDORS.filter((_, index) => vendorScores!.data[index]! >= minScore).map((vendor) => ({
    source: "invisible_watermark",
    kind: "indication",
    strength: "strong",
    finding: "watermark_pattern",
    field: "Pixels › Phase template",
    ...vendor,
  }));
}
