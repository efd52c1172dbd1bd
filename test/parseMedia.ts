import { type ByteSource, createMemorySource } from "../src/analysis/bytes/ByteSource";
import { createBufferedSource } from "../src/analysis/bytes/createBufferedSource";
import { createCancellationCheck } from "../src/analysis/cancellation";
import { readMediaMetadata } from "../src/analysis/formats/readMediaMetadata";
import type { MetadataField } from "../src/analysis/MediaMetadata";
import { MetadataCollector } from "../src/analysis/metadata/MetadataCollector";

/** Runs the container parsers without the rules. */
export async function parseMedia(file: Uint8Array | ByteSource, signal?: AbortSignal) {
  const checkCancellation = createCancellationCheck(signal);
  const source = createBufferedSource(
    "readRange" in file ? file : createMemorySource(file),
    checkCancellation,
  );
  const metadata = await readMediaMetadata(source, checkCancellation);
  return { ...metadata, values: getValuesByKey(metadata.fields), bytesRead: source.bytesRead };
}

/** Runs the parser of one metadata block. */
export function parseBlock(
  collectBlock: (bytes: Uint8Array, collector: MetadataCollector) => void,
  bytes: Uint8Array,
) {
  const collector = new MetadataCollector();
  collectBlock(bytes, collector);
  const { fields, skipped } = collector;
  return { fields, skipped, values: getValuesByKey(fields) };
}

function getValuesByKey(fields: MetadataField[]) {
  return Object.fromEntries(fields.map(({ key, value }) => [key, value]));
}
