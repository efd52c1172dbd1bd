import { File } from "expo-file-system";
import { type CopyResult, FileAccess } from "../../../modules/file-access";
import type { ByteSource } from "../../analysis/bytes/ByteSource";
import { decodeLatin1 } from "../../analysis/bytes/text";
import { createCancellationCheck } from "../../analysis/cancellation";
import { FileRejectedError } from "../../analysis/errors";
import { DETECTION_HEADER_SIZE, detectFormat } from "../../analysis/formats/detectFormat";
import { readMediaMetadata } from "../../analysis/formats/readMediaMetadata";
import { MAX_FILE_BYTES } from "../../analysis/limits";
import type { InputFile, InputResult } from "../../services/InputService";
import { openFileSource } from "../files/openFileSource";
import {
  allocateTemporaryFile,
  deleteTemporaryFile,
  isTemporaryFile,
} from "../files/temporaryFiles";
import type { DeliveredFile } from "../../services/pickers";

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

async function selectExtension(source: ByteSource): Promise<string> {
  const header = await source.readRange(0, DETECTION_HEADER_SIZE);
  const container = detectFormat(header);
  if (container === "matroska") return "webm";
  if (container === "isobmff")
    return HEIF_BRAND_PATTERN.test(decodeLatin1(header)) ? "heif" : "mp4";
  // MP3 and AAC have no magic bytes, and an ID3 tag can precede any format.
  return (
    container ?? (await readMediaMetadata(source, createCancellationCheck())).description.format
  );
}

/** iOS selects the audio and video parser by a file's extension. */
function detectExtension(uri: string): Promise<string> {
  const { source, close } = openFileSource(uri);
  // The check reports why such a file cannot be read.
  return selectExtension(source)
    .catch(() => "bin")
    .finally(close);
}

/** The path of the copy consists of a random name and an extension that follows the content. */
export async function copyInputFile(file: DeliveredFile): Promise<InputFile> {
  const copy = allocateTemporaryFile();
  const partialCopyUri = copy.uri;
  try {
    const result = await moveOrCopyFile(file.uri, copy);
    if (result.status === "too_large") {
      throw new FileRejectedError(
        "too_large",
        `The input from ${file.source} exceeds ${MAX_FILE_BYTES} bytes`,
      );
    }
    copy.rename(`${copy.name}.${await detectExtension(copy.uri)}`);
    return { ...file, uri: copy.uri, name: file.name || result.name, sizeBytes: copy.size };
  } finally {
    await deleteTemporaryFile(partialCopyUri);
    await deleteTemporaryFile(file.uri);
  }
}

/** Copies every file now. `importFile` reports a failed copy, so it does not affect the others. */
export async function createCopiedSelection(files: DeliveredFile[]): Promise<InputResult> {
  const pendingFiles = files.map(async (file) => {
    const pendingCopy = copyInputFile(file);
    const { uri } = await pendingCopy.catch(() => file);
    return { uri, name: file.name, importFile: () => pendingCopy };
  });
  return { status: "selected", files: await Promise.all(pendingFiles) };
}
