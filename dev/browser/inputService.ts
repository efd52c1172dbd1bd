import { MAX_FILE_BYTES } from "../../src/analysis/limits";
import type { DeliveredFile } from "../../src/native/inputs/ImportFile";
import { pickDocument } from "../../src/native/inputs/pickDocument";
import { pickPhoto } from "../../src/native/inputs/pickPhoto";
import { readClipboardBitmap } from "../../src/native/inputs/readClipboardBitmap";
import type { InputResult, InputService } from "../../src/services/InputService";
import { readBlob } from "./readBlob";

async function importBlob(file: DeliveredFile): Promise<InputResult> {
  const blob = await readBlob(file.uri);
  URL.revokeObjectURL(file.uri);
  if (blob.size > MAX_FILE_BYTES) return { status: "too_large" };
  const uri = URL.createObjectURL(blob);
  return { status: "selected", file: { ...file, uri, sizeBytes: blob.size } };
}

async function readClipboard(): Promise<InputResult> {
  try {
    return await readClipboardBitmap(importBlob);
  } catch (error) {
    // In a browser, expo-clipboard rejects after a refused paste prompt.
    if ((error as { code?: string }).code === "ERR_NO_PERMISSION") return { status: "cancelled" };
    throw error;
  }
}

export function createBrowserInputService(): InputService {
  return {
    pickPhoto: () => pickPhoto(importBlob),
    pickFile: () => pickDocument(importBlob),
    readClipboard,
    // No other app can share into a web page.
    takePendingInput: async () => null,
  };
}
