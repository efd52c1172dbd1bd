import { createEncoder } from "../pixels/createEncoder";
import { createPixels, getPixel } from "../pixels/createPixels";
import { createScenePixels } from "../pixels/createScenePixels";

const SIZE = { width: 1024, height: 1024 };
const ARTIFACT_PERIOD = 4;
const ARTIFACT_AMPLITUDE = 4;

/** Builds a JPEG without metadata that has the checkerboard of a generator's upsampling layers. */
export function buildUpsampledJpeg(): Promise<Uint8Array> {
  const scene = createScenePixels(SIZE);
  const pixels = createPixels(SIZE, (x, y) => {
    const artifact = ARTIFACT_AMPLITUDE * computeWave(x) * computeWave(y);
    const [red, green, blue] = getPixel(scene, x, y);
    return [red + artifact, green + artifact, blue + artifact];
  });
  return createEncoder(pixels).jpeg({ quality: 92 }).toBuffer();
}

function computeWave(position: number): number {
  return Math.cos((2 * Math.PI * position) / ARTIFACT_PERIOD);
}
