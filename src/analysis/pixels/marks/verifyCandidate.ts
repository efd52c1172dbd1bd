import type { DecodedImage, PixelRect, PixelSize, RunModel } from "../types";
import type { MarkCandidate } from "./findCandidates";
import { hasExpectedFill } from "./hasExpectedFill";
import { MARK_LAYOUTS } from "./markLayouts";
import { createVector, getBox, getScaledBounds, mapBox, readFrames } from "./markTensors";

/** Larger marks are reduced to this many pixels, which is the resolution of the templates. */
const MAX_MARK_AREA = 3200;
/** Room to move the box and to sample its surroundings, in reduced pixels. */
const PADDING = 12;

/** Aligns and scores `candidate` in detail. Returns null if its outline or its fill differs. */
export async function verifyCandidate(
  frames: DecodedImage[],
  candidate: MarkCandidate,
  runModel: RunModel,
): Promise<MarkCandidate | null> {
  const { layout, isMirrored } = candidate;
  const scale = Math.min(
    1,
    Math.sqrt(MAX_MARK_AREA / (candidate.box.width * candidate.box.height)),
  );
  const area = padBox(candidate.box, PADDING / scale, frames[0]!);
  const scaledArea = getScaledBounds(area, scale);
  const { x, y, width, height } = mapBox(candidate.box, area, scaledArea);
  const outputs = await runModel("markAlignment", {
    pixels: readFrames(frames, area, scaledArea),
    box: createVector(x, y, width, height),
    layoutIndex: createVector(MARK_LAYOUTS.indexOf(layout)),
    isMirrored: createVector(Number(isMirrored)),
  });
  const box = getBox(outputs.alignedBox!);
  // Below its search height a mark has fewer independent pixels, so chance scores are higher.
  const resolvedFraction = Math.min(1, box.height / scale / layout.searchHeight) ** 2;
  const score = outputs.score!.data[0]! * resolvedFraction;
  if (score < layout.minScore) return null;

  const pixels = { ...scaledArea, data: outputs.meanPixels!.data as Uint8Array };
  if (!hasExpectedFill(pixels, { ...candidate, box }, outputs.outline!)) return null;
  return { ...candidate, box: mapBox(box, scaledArea, area), score };
}

/** Returns the whole pixels of the frame that are within `padding` of `box`. */
function padBox(box: PixelRect, padding: number, frameSize: PixelSize): PixelRect {
  const x = Math.max(0, Math.floor(box.x - padding));
  const y = Math.max(0, Math.floor(box.y - padding));
  const width = Math.min(frameSize.width, Math.ceil(box.x + box.width + padding)) - x;
  const height = Math.min(frameSize.height, Math.ceil(box.y + box.height + padding)) - y;
  return { x, y, width, height };
}
