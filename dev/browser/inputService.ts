import type { InputFile, InputResult, InputService } from "../../src/services/InputService";
import {
  createLazySelection,
  type DeliveredFile,
  pickDocuments,
  pickPhotos,
  readClipboardBitmap,
} from "../../src/services/pickers";
import { readBlob } from "./readBlob";

async function copyBlob(file: DeliveredFile): Promise<InputFile> {
  const blob = await readBlob(file.uri);
  URL.revokeObjectURL(file.uri);
  return { ...file, uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

async function readClipboard(): Promise<InputResult> {
  try {
    return await readClipboardBitmap(copyBlob);
  } catch (error) {
    // In a browser, expo-clipboard rejects after a refused paste prompt.
    if ((error as { code?: string }).code === "ERR_NO_PERMISSION") return { status: "cancelled" };
    throw error;
  }
}

function describeDroppedFile(file: File): DeliveredFile {
  return { uri: URL.createObjectURL(file), name: file.name, source: "files", isReencoded: false };
}

/** Dropping files on the page simulates sharing them from another app. */
export function createBrowserInputService(): InputService {
  const pendingShares: InputResult[] = [];

  window.addEventListener("dragover", (event) => event.preventDefault());
  window.addEventListener("drop", (event) => {
    event.preventDefault();
    const files = Array.from(event.dataTransfer?.files ?? [], describeDroppedFile);
    pendingShares.push(createLazySelection(files, copyBlob));
    // expo-linking reports a window message as an incoming link, which is how a share is announced.
    window.postMessage("share");
  });

  return {
    pickPhotos: (options) => pickPhotos(options, copyBlob),
    pickFiles: (options) => pickDocuments(options, copyBlob),
    readClipboard,
    takePendingInput: async () => pendingShares.shift() ?? null,
  };
}
