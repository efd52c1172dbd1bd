import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";

import { FileAccess } from "../../../modules/file-access";
import type { DecodedImage, PixelSize } from "../../analysis/pixels/types";
import { createModelRunner } from "../../imaging/createModelRunner";
import { createPixelPlatform, type MediaFile } from "../../imaging/createPixelPlatform";
import { MAX_VIDEO_FRAME_SIDE } from "../../imaging/decodedSize";
import { getModelUri } from "../../imaging/getModelUri";
import type { PixelService } from "../../services/Services";
import { allocateTemporaryFile, deleteTemporaryFile } from "../files/temporaryFiles";
import { nativeSkiaDecoder } from "./nativeSkiaDecoder";

export function createNativePixelService(): PixelService {
  // Importing ONNX Runtime loads its native library, so the import waits for the first model run.
  const runModel = createModelRunner(() => import("onnxruntime-react-native"), getModelUri);
  return {
    createPixelPlatform: (uri) =>
      createPixelPlatform(createNativeMediaFile(uri), nativeSkiaDecoder, runModel),
  };
}

/** The system decoders expose no pixels, so each writes a temporary file that Skia can decode. */
function createNativeMediaFile(uri: string): MediaFile {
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

/** Writes the exact frame to a temporary PNG, and returns its URI. See patches/README.md. */
async function writeVideoFrame(videoUri: string, timeSec: number): Promise<string> {
  // Both platforms declare `time` as an integer number of milliseconds.
  const frame = await getThumbnailAsync(videoUri, { time: Math.round(timeSec * 1000), quality: 1 });
  return frame.uri;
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
