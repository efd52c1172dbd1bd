import { File } from "expo-file-system";
import { type CopyResult, FileAccess } from "../../../modules/file-access";
import { MAX_FILE_BYTES } from "../../analysis/limits";
import type { InputResult } from "../../services/InputService";
import {
  allocateTemporaryFile,
  deleteTemporaryFile,
  isTemporaryFile,
} from "../files/temporaryFiles";
import { detectExtension } from "./detectExtension";
import type { DeliveredFile } from "./ImportFile";

async function moveOrCopyFile(sourceUri: string, destination: File): Promise<CopyResult> {
  if (!isTemporaryFile(sourceUri)) {
    return FileAccess.copyFile(sourceUri, destination.uri, MAX_FILE_BYTES);
  }
  const source = new File(sourceUri);
  if (source.size > MAX_FILE_BYTES) return { status: "too_large" };
  await source.move(destination);
  return { status: "copied", name: "" };
}

/** The path of the copy consists of a random name and an extension that follows the content. */
export async function copyInputFile(file: DeliveredFile): Promise<InputResult> {
  const copy = allocateTemporaryFile();
  const partialCopyUri = copy.uri;
  try {
    const result = await moveOrCopyFile(file.uri, copy);
    if (result.status === "too_large") return result;

    copy.rename(`${copy.name}.${await detectExtension(copy.uri)}`);
    const name = file.name || result.name;
    return { status: "selected", file: { ...file, uri: copy.uri, name, sizeBytes: copy.size } };
  } finally {
    await deleteTemporaryFile(partialCopyUri);
    await deleteTemporaryFile(file.uri);
  }
}
