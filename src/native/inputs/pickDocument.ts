import { getDocumentAsync } from "expo-document-picker";
import type { InputResult } from "../../services/InputService";
import type { ImportFile } from "./ImportFile";

export async function pickDocument(importFile: ImportFile): Promise<InputResult> {
  const { assets } = await getDocumentAsync({
    // The engine detects the format from the content, and providers often report a wrong type.
    type: "*/*",
    // The library copies on the main thread, and before the size can be checked.
    copyToCacheDirectory: false,
    base64: false,
  });
  const asset = assets?.[0];
  if (!asset) return { status: "cancelled" };
  return importFile({ uri: asset.uri, name: asset.name, source: "files", isReencoded: false });
}
