import { Paths } from "expo-file-system";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";
import { FileAccess } from "../../../modules/file-access";
import type { HashAlgorithm } from "../../analysis/bytes/Hasher";
import type { FileService } from "../../services/FileService";
import { createOpenedFile, type FileHash } from "../../services/createOpenedFile";
import { openFileSource } from "./openFileSource";
import { deleteTemporaryFile, listTemporaryFileUris } from "./temporaryFiles";

function createFileHash(uri: string, algorithm: HashAlgorithm): FileHash {
  const hash = new FileAccess.IncrementalHash(algorithm);
  return {
    update: (bytes) => hash.update(bytes),
    updateFromRange: ({ offset, length }) => hash.updateFromFile(uri, offset, length),
    digest: () => hash.digest(),
  };
}

export function createNativeFileService(): FileService {
  // Listed before this process writes a file, so an input that arrives at launch is never included.
  const orphanedUris = listTemporaryFileUris();

  return {
    openFile: async (uri, signal) =>
      createOpenedFile(
        { ...openFileSource(uri), createHash: (algorithm) => createFileHash(uri, algorithm) },
        signal,
      ),

    deleteTemporaryFile,

    async deleteOrphanedFiles() {
      for (const uri of await orphanedUris) await deleteTemporaryFile(uri);
      // Clearing deletes every copy that the share extension made, including a pending share's.
      if (getSharedPayloads().length === 0) clearSharedPayloads();
    },

    async excludeStorageFromBackups() {
      // SQLite, MMKV and the thumbnails are in Documents. Android's manifest disables backups.
      if (Platform.OS === "ios") await FileAccess.excludeFromBackups(Paths.document.uri);
    },
  };
}
