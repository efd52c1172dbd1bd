import type { SharingService } from "../../src/services/Services";

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** A desktop browser has no share sheet, so it downloads what a phone would share. */
export function createBrowserSharingService(): SharingService {
  return {
    shareImage: async (uri) => downloadFile(uri, "traceglass-card.png"),
    shareText: async (text) =>
      downloadFile(
        `data:text/plain;charset=utf-8,${encodeURIComponent(text.toWellFormed())}`,
        "traceglass-report.txt",
      ),
  };
}
