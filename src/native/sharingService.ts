import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { logFailure } from "../services/logFailure";
import type { SharedFile, SharingService } from "../services/Services";
import { allocateTemporaryFile, deleteTemporaryFile } from "./files/temporaryFiles";

/** On Android the recipient may still read a file after the share sheet has closed. */
const DELETION_DELAY_MS = Platform.OS === "android" ? 10 * 60_000 : 0;

export function createNativeSharingService(): SharingService {
  const deletionTimersByUri = new Map<string, ReturnType<typeof setTimeout>>();

  function deleteSharedFile(uri: string): void {
    deletionTimersByUri.delete(uri);
    deleteTemporaryFile(uri).catch(logFailure("Deleting the shared file"));
  }

  async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
    const file = new File(allocateTemporaryFile().parentDirectory, fileName);
    const { uri } = file;
    clearTimeout(deletionTimersByUri.get(uri));
    try {
      file.write(content);
      await shareAsync(uri, { mimeType });
    } finally {
      const deletionTimer = setTimeout(() => deleteSharedFile(uri), DELETION_DELAY_MS);
      deletionTimersByUri.set(uri, deletionTimer);
    }
  }

  return {
    shareImage: (uri, mimeType) => shareAsync(uri, { mimeType }),
    shareFile,
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
