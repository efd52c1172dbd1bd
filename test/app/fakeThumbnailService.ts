import { defineService, readTemporaryFile } from "./operations";
import { listThumbnails, phone, writeTemporaryFile } from "./phone";

export function createFakeThumbnailService() {
  const { thumbnails } = phone.storage;
  return {
    getThumbnailUri: (path) => `file:///thumbnails/${path}`,
    ...defineService("thumbnails", {
      createImagePreview: (uri) => writeTemporaryFile(readTemporaryFile(uri)),
      writePreview: (pixels) => writeTemporaryFile(pixels),
      encodeDataUri: ({ width, height }) => `data:image/jpeg,${width}x${height}`,
      saveThumbnail: (previewUri, path) => (thumbnails[path] = readTemporaryFile(previewUri)),
      listThumbnailPaths: listThumbnails,
      deleteThumbnails: (paths) => paths.forEach((path) => delete thumbnails[path]),
    }),
  };
}
