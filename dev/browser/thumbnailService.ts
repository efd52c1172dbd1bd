import { THUMBNAIL_MAX_SIDE, type ThumbnailService } from "../../src/services/ThumbnailService";
import { captureVideoFrame } from "./captureVideoFrame";
import { readBlob } from "./readBlob";

async function encodePreview(bitmap: ImageBitmap): Promise<string> {
  const scale = Math.min(1, THUMBNAIL_MAX_SIDE / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d")!;
  // JPEG has no alpha channel.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  // toBlob encodes only in idle time, and the scan animation leaves little of it.
  return URL.createObjectURL(await readBlob(canvas.toDataURL("image/jpeg")));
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
    createImagePreview: async (uri) => encodePreview(await createImageBitmap(await readBlob(uri))),
    createVideoPreview: async (uri, timeSec) =>
      encodePreview(await captureVideoFrame(uri, timeSec)),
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
