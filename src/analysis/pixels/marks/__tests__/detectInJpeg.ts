import type { OverlayOptions } from "sharp";

import { createDetectorContext } from "../../../../../test/pixels/createDetectorContext";
import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import type { DetectorContext, RgbaImage } from "../../types";
import { detectVisibleMarks } from "../detectVisibleMarks";

export const IMAGE_SIZE = { width: 1024, height: 1024 };

const SCENE = createScenePixels(IMAGE_SIZE);

/** Draws `overlays` on a background, compresses the result as a chat app does, and detects. */
export async function detectInJpeg(
  overlays: OverlayOptions[],
  { background = SCENE, ...context }: { background?: RgbaImage } & Partial<DetectorContext> = {},
) {
  const jpeg = await createEncoder(background).composite(overlays).jpeg({ quality: 80 }).toBuffer();
  return detectVisibleMarks(await decodeTestImage(jpeg), createDetectorContext(context));
}
