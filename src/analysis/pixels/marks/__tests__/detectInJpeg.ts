import type { OverlayOptions } from "sharp";

import { createDetectorContext } from "../../../../../test/pixels/createDetectorContext";
import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import type { Scene } from "../../Detector";
import type { RgbaImage } from "../../types";
import { detectVisibleMarks } from "../detectVisibleMarks";

export const IMAGE_SIZE = { width: 1024, height: 1024 };

const BACKGROUND = createScenePixels(IMAGE_SIZE);

/** Draws `overlays` on `background` and compresses the result as a chat app does. */
export function encodeJpeg(overlays: OverlayOptions[], background = BACKGROUND) {
  return createEncoder(background).composite(overlays).jpeg({ quality: 80 }).toBuffer();
}

/** Returns the scores, best first. */
export async function detectInFrames(jpegs: Uint8Array[], scene: Partial<Scene> = {}) {
  const frames = (await Promise.all(jpegs.map(decodeTestImage))) as Scene["frames"];
  const { scores } = await detectVisibleMarks(
    { origin: frames.length > 1 ? "video" : "image", frames, regions: [], ...scene },
    createDetectorContext(),
  );
  return scores.sort((first, second) => first.falsePositiveRate - second.falsePositiveRate);
}

export async function detectInJpeg(
  overlays: OverlayOptions[],
  { background, ...scene }: { background?: RgbaImage } & Partial<Scene> = {},
) {
  return detectInFrames([await encodeJpeg(overlays, background)], scene);
}
