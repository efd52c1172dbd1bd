import type { Evidence } from "../../Evidence";
import { readModelInput } from "../readModelInput";
import type { DecodedImage, DetectorContext, Tensor } from "../types";
import { findPictureRegion } from "./findPictureRegion";

/** In the order of the model's `vendorScores`. */
const VENDORS = [
  { detectorName: "Google AI", value: "Gemini, Imagen" },
  { detectorName: "OpenAI", value: "GPT Image" },
];

/** A z-score: without the pattern, each correlation is close to standard normal. */
const MIN_SINGLE_IMAGE_SCORE = 6;

/** Correlates `image` with the fixed patterns that Google's and OpenAI's generators leave. */
export async function detectWatermarkPatterns(
  image: DecodedImage,
  context: DetectorContext,
): Promise<Evidence[]> {
  const evidence = await matchPatterns(readModelInput(image), context);
  if (evidence.length > 0) return evidence;

  // A pattern spans the generated picture, which a screenshot surrounds with a border.
  const pictureRegion = findPictureRegion(image);
  return pictureRegion ? matchPatterns(readModelInput(image, pictureRegion), context) : [];
}

async function matchPatterns(
  pixels: Tensor,
  { imageCount, runModel }: DetectorContext,
): Promise<Evidence[]> {
  const { vendorScores } = await runModel("patterns", { pixels });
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
