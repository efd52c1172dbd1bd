import { createMemorySource } from "../src/analysis/bytes/ByteSource";
import { createBufferedSource } from "../src/analysis/bytes/createBufferedSource";
import { createCancellationCheck } from "../src/analysis/cancellation";
import { readMediaMetadata } from "../src/analysis/formats/readMediaMetadata";
import type { MetadataField } from "../src/analysis/MediaMetadata";

/** Runs the container parsers without the rules. */
export async function parseBytes(bytes: Uint8Array, signal?: AbortSignal) {
  const checkCancellation = createCancellationCheck(signal);
  const source = createBufferedSource(createMemorySource(bytes), checkCancellation);
  const metadata = await readMediaMetadata(source, checkCancellation);
  return { ...metadata, values: getValuesByKey(metadata.fields), bytesRead: source.bytesRead };
}

export function getValuesByKey(fields: MetadataField[]) {
  return Object.fromEntries(fields.map(({ key, value }) => [key, value]));
}
