import { Directory, File, Paths } from "expo-file-system";
import { FileAccess } from "../../modules/file-access";
import { THUMBNAIL_MAX_SIDE, type ThumbnailService } from "../services/ThumbnailService";
import { allocateTemporaryFile, deleteTemporaryFile } from "./files/temporaryFiles";
import { writeVideoFrame } from "./files/writeVideoFrame";

// expo-image-manipulator decodes at full size, and expo-image's loader caches on disk.
async function createImagePreview(uri: string): Promise<string> {
  const preview = allocateTemporaryFile(".jpg");
  await FileAccess.writePreview(uri, preview.uri, THUMBNAIL_MAX_SIDE);
  return preview.uri;
}

async function createVideoPreview(uri: string, timeSec: number): Promise<string> {
  const frameUri = await writeVideoFrame(uri, timeSec);
  try {
    return await createImagePreview(frameUri);
  } finally {
    await deleteTemporaryFile(frameUri);
  }
}

export function createNativeThumbnailService(): ThumbnailService {
  const directory = new Directory(Paths.document, "thumbnails");

  return {
    createImagePreview,
    createVideoPreview,
    async saveThumbnail(previewUri, thumbnailPath) {
      directory.create({ idempotent: true });
      await new File(previewUri).copy(new File(directory, thumbnailPath), { overwrite: true });
    },
    getThumbnailUri: (thumbnailPath) => Paths.join(directory, thumbnailPath),
    async listThumbnailPaths() {
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async deleteThumbnails(thumbnailPaths) {
      for (const thumbnailPath of thumbnailPaths) {
        const file = new File(directory, thumbnailPath);
        if (file.exists) file.delete();
      }
    },
  };
}
