import { FileAccess } from "../../../modules/file-access";
import type { InputResult } from "../../services/InputService";
import { allocateTemporaryFile } from "../files/temporaryFiles";
import { copyInputFile } from "./copyInputFile";
import type { DeliveredFile } from "./ImportFile";
import { readClipboardBitmap } from "./readClipboardBitmap";

async function importDataUri(file: DeliveredFile): Promise<InputResult> {
  const decodedFile = allocateTemporaryFile();
  decodedFile.write(file.uri.slice(file.uri.indexOf(",") + 1), { encoding: "base64" });
  return copyInputFile({ ...file, uri: decodedFile.uri });
}

/** Prefers the original file, because expo-clipboard re-encodes an image without its metadata. */
export async function readClipboard(): Promise<InputResult> {
  const result = await FileAccess.readClipboardFile();
  if (result.status === "refused") return { status: "cancelled" };
  if (result.status === "no_file") return readClipboardBitmap(importDataUri);
  const { uri, name } = result;
  return copyInputFile({ uri, name, source: "clipboard", isReencoded: false });
}
