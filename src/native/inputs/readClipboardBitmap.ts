import { getImageAsync, hasImageAsync } from "expo-clipboard";
import type { InputResult } from "../../services/InputService";
import type { ImportFile } from "./ImportFile";

/** Passes the clipboard's bitmap to `importFile` as the data URI of a PNG. */
export async function readClipboardBitmap(importFile: ImportFile): Promise<InputResult> {
  // getImageAsync resolves null both for an empty clipboard and for a refused paste prompt.
  if (!(await hasImageAsync())) return { status: "clipboard_empty" };
  const image = await getImageAsync({ format: "png" });
  if (!image) return { status: "cancelled" };
  return importFile({ uri: image.data, name: "", source: "clipboard", isReencoded: true });
}
