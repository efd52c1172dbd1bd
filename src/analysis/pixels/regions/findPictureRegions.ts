import manifest from "../../../../assets/models/regions.json";
import type { RelativeRect } from "../../Evidence";
import type { PictureRegions } from "../Detector";
import { computeOverlap, convertToRelativeRect, getPixelCount, isTooSmall } from "../geometry";
import { throwPixelError, tryPixelStep } from "../PixelError";
import type { DecodedImage, PixelRect, RunModel, Tensor } from "../types";

/** Each region costs every detector another run. */
const MAX_REGION_COUNT = 3;
const MIN_REGION_PROBABILITY = 0.01;
/** Relative to the probability that the whole image is the picture. Keeps plain pictures fast. */
const MIN_RELATIVE_PROBABILITY = 0.06;
/** The screens crop a framed picture, so a frame or a window in a photo must not pass. */
const MIN_FRAMED_PROBABILITY = 0.7;
/** Rectangles that overlap this much are alternative outlines of one picture. */
const MIN_SAME_PICTURE_OVERLAP = 0.8;

interface Candidate {
  rect: PixelRect;
  probability: number;
}

/** Finds the pictures in a screenshot, a meme, a collage or a letterboxed frame. */
export async function findPictureRegions(
  image: DecodedImage,
  runModel: RunModel,
): Promise<PictureRegions> {
  const candidates = await listCandidates(image, runModel);
  const wholeImage = candidates.find(({ rect }) => getPixelCount(rect) === getPixelCount(image));
  const minProbability = Math.max(
    MIN_REGION_PROBABILITY,
    MIN_RELATIVE_PROBABILITY * (wholeImage?.probability ?? 0),
  );
  const pictures = candidates.filter(
    (candidate) => candidate !== wholeImage && !isTooSmall(candidate.rect),
  );
  const regions = pictures
    .filter(({ probability }) => probability >= minProbability)
    .slice(0, MAX_REGION_COUNT)
    .map(({ rect }) => rect);
  const [firstRegion] = regions;
  if (!firstRegion) return { regions, isFramed: false };

  const pictureProbability = pictures
    .filter(({ rect }) => computeOverlap(rect, firstRegion) >= MIN_SAME_PICTURE_OVERLAP)
    .reduce((sum, { probability }) => sum + probability, 0);
  return { regions, isFramed: pictureProbability >= MIN_FRAMED_PROBABILITY };
}

/** Returns the picture inside a screenshot. Returns null for a plain picture or a model failure. */
export async function findMainPictureRegion(
  image: DecodedImage,
  runModel: RunModel,
): Promise<RelativeRect | null> {
  const result = await tryPixelStep(() =>
    findPictureRegions(image, (...call) => runModel(...call).catch(throwPixelError)),
  );
  return result?.isFramed ? convertToRelativeRect(result.regions[0]!, image) : null;
}

async function listCandidates(image: DecodedImage, runModel: RunModel): Promise<Candidate[]> {
  const { width, height } = image;
  const { rectangles, probabilities } = await runModel("regions", {
    rows: readScanlines(image, height, (y) => ({ x: 0, y, width, height: 1 })),
    columns: readScanlines(image, width, (x) => ({ x, y: 0, width: 1, height })),
  });
  return Array.from(probabilities!.data, (probability, index) => {
    const [left = 0, right = 0, top = 0, bottom = 0] = rectangles!.data.subarray(4 * index);
    return { rect: { x: left, y: top, width: right - left, height: bottom - top }, probability };
  });
}

/** Reads evenly spaced lines out of `lineCount`, at full resolution whatever the image's size. */
function readScanlines(
  image: DecodedImage,
  lineCount: number,
  getLine: (position: number) => PixelRect,
): Tensor {
  const { scanlineCount } = manifest;
  const length = getPixelCount(getLine(0));
  const data = new Uint8Array(scanlineCount * length * 4);
  for (let index = 0; index < scanlineCount; index++) {
    const position = Math.floor(((index + 0.5) * lineCount) / scanlineCount);
    data.set(image.readRegion(getLine(position)).data, index * length * 4);
  }
  return { data, dimensions: [scanlineCount, length, 4] };
}
