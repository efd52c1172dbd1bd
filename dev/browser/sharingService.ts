import type { ImageMimeType, SharedFile, SharingService } from "../../src/services/Services";

const IMAGE_FILE_NAMES: Record<ImageMimeType, string> = {
  "image/png": "traceglass-card.png",
  "image/jpeg": "traceglass-picture.jpg",
};

function downloadUri(uri: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.click();
}

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const uri = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  downloadUri(uri, fileName);
  URL.revokeObjectURL(uri);
}

/** A desktop browser has no share sheet, so it downloads what a phone would share. */
export function createBrowserSharingService(): SharingService {
  return {
    shareImage: async (uri, mimeType) => downloadUri(uri, IMAGE_FILE_NAMES[mimeType]),
    shareFile: downloadFile,
    shareText: (content) =>
      downloadFile({ fileName: "traceglass-message.txt", mimeType: "text/plain", content }),
  };
}
