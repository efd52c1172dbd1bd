import type { RgbaImage } from "../../src/analysis/pixels/types";
import {
  PREVIEW_BACKGROUND_COLOR,
  THUMBNAIL_MAX_SIDE,
  type ThumbnailService,
} from "../../src/services/ThumbnailService";
import { readBlob } from "./readBlob";

/** Returns a JPEG data: URI, and closes `bitmap`. */
function encodeBitmap(bitmap: ImageBitmap, maxSide: number): string {
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d")!;
  context.fillStyle = PREVIEW_BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  // toBlob encodes only in idle time, and the scan animation leaves little of it.
  return canvas.toDataURL("image/jpeg", 0.88);
}

async function encodeDataUri({ data, width, height }: RgbaImage): Promise<string> {
  const imageData = new ImageData(new Uint8ClampedArray(data), width, height);
  return encodeBitmap(await createImageBitmap(imageData), Infinity);
}

async function writeTemporaryFile(dataUri: string): Promise<string> {
  return URL.createObjectURL(await readBlob(dataUri));
}

/** Stores thumbnails in the origin private file system, so that they survive a reload. */
export async function createBrowserThumbnailService(): Promise<ThumbnailService> {
  const rootDirectory = await navigator.storage.getDirectory();
  const directory = await rootDirectory.getDirectoryHandle("thumbnails", { create: true });

  // getThumbnailUri is synchronous, so each stored file gets its blob: URI in advance.
  const urisByPath = new Map<string, string>();
  async function registerThumbnail(thumbnailPath: string): Promise<void> {
    const handle = await directory.getFileHandle(thumbnailPath);
    urisByPath.set(thumbnailPath, URL.createObjectURL(await handle.getFile()));
  }
  for await (const thumbnailPath of directory.keys()) await registerThumbnail(thumbnailPath);

  return {
    encodeDataUri,
    async createImagePreview(uri, maxSide = THUMBNAIL_MAX_SIDE) {
      const bitmap = await createImageBitmap(await readBlob(uri));
      return writeTemporaryFile(encodeBitmap(bitmap, maxSide));
    },
    writePreview: async (pixels) => writeTemporaryFile(await encodeDataUri(pixels)),
    async saveThumbnail(previewUri, thumbnailPath) {
      const preview = await readBlob(previewUri);
      const handle = await directory.getFileHandle(thumbnailPath, { create: true });
      await preview.stream().pipeTo(await handle.createWritable());
      await registerThumbnail(thumbnailPath);
    },
    // As on a phone, a missing thumbnail has a URI that fails to load.
    getThumbnailUri: (thumbnailPath) => urisByPath.get(thumbnailPath) ?? "data:,",
    listThumbnailPaths: async () => [...urisByPath.keys()],
    async deleteThumbnails(thumbnailPaths) {
      for (const thumbnailPath of thumbnailPaths) {
        if (urisByPath.delete(thumbnailPath)) await directory.removeEntry(thumbnailPath);
      }
    },
  };
}
