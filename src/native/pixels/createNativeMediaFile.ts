import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { FileAccess } from "../../../modules/file-access";
import type { DecodedImage, PixelSize } from "../../analysis/pixels/types";
import type { MediaFile } from "../../imaging/createPixelPlatform";
import { MAX_VIDEO_FRAME_SIDE } from "../../imaging/decodedSize";
import { allocateTemporaryFile, deleteTemporaryFile } from "../files/temporaryFiles";
import { writeVideoFrame } from "../files/writeVideoFrame";
import { nativeSkiaDecoder } from "./nativeSkiaDecoder";

/** The system decoders expose no pixels, so each writes a temporary file that Skia can decode. */
export function createNativeMediaFile(uri: string): MediaFile {
  return {
    // Skia.Data.fromURI has no error path for a file that cannot be opened.
    readBytes: () => new File(uri).bytes(),
    decodeImage: async (reducedSize) =>
      decodeTemporaryFile(await (reducedSize ? writeReducedJpeg(uri, reducedSize) : writePng(uri))),
    decodeVideoFrame: (timeSec) => decodeVideoFrame(uri, timeSec),
  };
}

async function decodeTemporaryFile(temporaryUri: string): Promise<DecodedImage> {
  const bytes = await new File(temporaryUri)
    .bytes()
    .finally(() => deleteTemporaryFile(temporaryUri));
  return nativeSkiaDecoder.decodeBytes(bytes);
}

async function decodeVideoFrame(uri: string, timeSec: number): Promise<DecodedImage> {
  const frame = await decodeTemporaryFile(await writeVideoFrame(uri, timeSec));
  const { width, height } = frame;
  const scale = MAX_VIDEO_FRAME_SIDE / Math.max(width, height);
  if (scale >= 1) return frame;
  try {
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    return await nativeSkiaDecoder.importPixels(
      frame.readResized({ x: 0, y: 0, width, height }, size),
    );
  } finally {
    frame.dispose();
  }
}

async function writePng(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Both objects hold a bitmap, which would otherwise stay in memory until garbage collection.
  const image = await context.renderAsync().finally(() => context.release());
  const png = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
  return png.uri;
}

/** expo-image-manipulator would hold the full-size bitmap: 800 MB for a 200-megapixel photo. */
async function writeReducedJpeg(uri: string, { width, height }: PixelSize): Promise<string> {
  const jpeg = allocateTemporaryFile(".jpg");
  await FileAccess.writePreview(uri, jpeg.uri, Math.max(width, height));
  return jpeg.uri;
}
