import { File } from "expo-file-system";
import { type CopyResult, FileAccess } from "../../../modules/file-access";
import { decodeLatin1 } from "../../analysis/bytes/text";
import { FileRejectedError } from "../../analysis/errors";
import { DETECTION_HEADER_SIZE, detectFormat } from "../../analysis/formats/detectFormat";
import { MAX_FILE_BYTES } from "../../analysis/limits";
import type { InputFile } from "../../services/InputService";
import { openFileSource } from "../files/openFileSource";
import {
  allocateTemporaryFile,
  deleteTemporaryFile,
  isTemporaryFile,
} from "../files/temporaryFiles";
import type { DeliveredFile } from "./pickers";

/** HEIC and AVIF images list a HEIF brand in their file type box: mif1, or msf1 for a sequence. */
const HEIF_BRAND_PATTERN = /^.{4}ftyp(.{4}){0,12}m[is]f1/s;

async function moveOrCopyFile(sourceUri: string, destination: File): Promise<CopyResult> {
  if (!isTemporaryFile(sourceUri)) {
    return FileAccess.copyFile(sourceUri, destination.uri, MAX_FILE_BYTES);
  }
  const source = new File(sourceUri);
  if (source.size > MAX_FILE_BYTES) return { status: "too_large" };
  await source.move(destination);
  return { status: "copied", name: "" };
}

/** iOS selects the audio and video parser by a file's extension. */
async function detectExtension(uri: string): Promise<string> {
  const { source, close } = openFileSource(uri);
  const header = await source.readRange(0, DETECTION_HEADER_SIZE).finally(close);
  const container = detectFormat(header);
  if (container === "matroska") return "webm";
  if (container !== "isobmff") return container;
  return HEIF_BRAND_PATTERN.test(decodeLatin1(header)) ? "heif" : "mp4";
}

/** The path of the copy consists of a random name and an extension that follows the content. */
export async function copyInputFile(file: DeliveredFile): Promise<InputFile> {
  const copy = allocateTemporaryFile();
  const partialCopyUri = copy.uri;
  try {
    const result = await moveOrCopyFile(file.uri, copy);
    if (result.status === "too_large") {
      throw new FileRejectedError("too_large", `The file exceeds ${MAX_FILE_BYTES} bytes`);
    }
    copy.rename(`${copy.name}.${await detectExtension(copy.uri)}`);
    return { ...file, uri: copy.uri, name: file.name || result.name, sizeBytes: copy.size };
  } finally {
    await deleteTemporaryFile(partialCopyUri);
    await deleteTemporaryFile(file.uri);
  }
}
