import { FileAccess } from "../../../modules/file-access";
import type { InputFile, InputResult } from "../../services/InputService";
import {
  createLazySelection,
  type DeliveredFile,
  readClipboardBitmap,
} from "../../services/pickers";
import { allocateTemporaryFile } from "../files/temporaryFiles";
import { copyInputFile } from "./copyInputFile";

async function copyDataUri(file: DeliveredFile): Promise<InputFile> {
  const decodedFile = allocateTemporaryFile();
  decodedFile.write(file.uri.slice(file.uri.indexOf(",") + 1), { encoding: "base64" });
  return copyInputFile({ ...file, uri: decodedFile.uri });
}

/** Prefers the original file, because expo-clipboard re-encodes an image without its metadata. */
export async function readClipboard(): Promise<InputResult> {
  const result = await FileAccess.readClipboardFile();
  if (result.status === "refused") return { status: "cancelled" };
  if (result.status === "no_file") return readClipboardBitmap(copyDataUri);
  const { uri, name } = result;
  return createLazySelection(
    [{ uri, name, source: "clipboard", isReencoded: false }],
    copyInputFile,
  );
}
