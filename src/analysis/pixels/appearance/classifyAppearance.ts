import manifest from "../../../../assets/models/appearance.json";
import {
  convertToTensor,
  getMiddleFrame,
  type DetectorContext,
  type DetectorResult,
  type DetectorScore,
  type Scene,
} from "../Detector";
import { getBounds, getPixelCount } from "../geometry";
import type { PixelSize } from "../types";

/** Scores how much the picture, without any screenshot around it, looks like a generated one. */
export async function classifyAppearance(
  { frames, regions, isFramed }: Scene,
  { runModel }: DetectorContext,
): Promise<DetectorResult> {
  const frame = getMiddleFrame(frames);
  const pictureRegion = isFramed ? regions[0] : undefined;
  const region = pictureRegion ?? getBounds(frame);
  if (Math.min(region.width, region.height) < manifest.minImageSide) {
    return { status: "too_small", scores: [], artifacts: {} };
  }

  const pixels = convertToTensor(frame.readResized(region, getInputSize(region)));
  const outputs = await runModel("appearance", { pixels });
  const score: DetectorScore = {
    finding: "learned_appearance",
    field: "Pixels › Classifier",
    value: `${region.width} × ${region.height} px`,
    detectorName: null,
    falsePositiveRate: outputs.falsePositiveRate!.data[0]!,
    pictureRegion,
    frameIndex: frames.indexOf(frame),
    isOnlyView: true,
  };
  return { status: "completed", scores: [score], artifacts: {} };
}

function getInputSize(size: PixelSize): PixelSize {
  const scale = Math.min(1, manifest.pictureSide / Math.sqrt(getPixelCount(size)));
  return { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
}
