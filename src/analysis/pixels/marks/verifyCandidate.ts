import type { DecodedImage, PixelRect } from "../types";
import { alignOutline } from "./alignOutline";
import { computeDirections } from "./gradients";
import { hasExpectedFill } from "./hasExpectedFill";
import { ImageWindow } from "./ImageWindow";
import type { MarkLayout } from "./layouts/MarkLayout";
import { getOutline } from "./outline";
import type { ScoredBox } from "./scanPositions";
import { scoreOutline } from "./scoreOutline";

/** Larger marks are reduced to this many pixels, which is the resolution of the templates. */
const MAX_MARK_AREA = 3200;
/** Room for alignOutline to move the box, in reduced pixels. */
const PADDING = 7;

/** Aligns and scores `candidateBox` in detail. Returns undefined if the fill differs. */
export function verifyCandidate(
  image: DecodedImage,
  layout: MarkLayout,
  candidateBox: PixelRect,
): ScoredBox | undefined {
  const scale = Math.min(1, Math.sqrt(MAX_MARK_AREA / (candidateBox.width * candidateBox.height)));
  const imageWindow = new ImageWindow(image, candidateBox, PADDING / scale, scale);
  const directions = computeDirections(imageWindow.pixels);
  const initialBox = imageWindow.mapFromImage(candidateBox);
  const outline = getOutline(layout.template, initialBox.height);
  const box = alignOutline(directions, outline, initialBox);

  if (layout.fill && !hasExpectedFill(imageWindow.pixels, box, outline, layout.fill)) {
    return undefined;
  }
  return { box: imageWindow.mapToImage(box), score: scoreOutline(directions, outline, box) };
}
