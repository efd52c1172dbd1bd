import { type ByteSource, createMemorySource } from "../src/analysis/bytes/ByteSource";
import { createBufferedSource } from "../src/analysis/bytes/createBufferedSource";
import { createCancellationCheck } from "../src/analysis/cancellation";
import { readMediaMetadata } from "../src/analysis/formats/readMediaMetadata";

/** Returns a file's metadata, its field values by key, and the number of bytes read. */
export async function parseMedia(file: Uint8Array | ByteSource) {
  const checkCancellation = createCancellationCheck();
  const source = createBufferedSource(
    "readRange" in file ? file : createMemorySource(file),
    checkCancellation,
  );
  const metadata = await readMediaMetadata(source, checkCancellation);
  const values = Object.fromEntries(metadata.fields.map(({ key, value }) => [key, value]));
  return { ...metadata, values, bytesRead: source.bytesRead };
}
