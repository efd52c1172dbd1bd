import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange } from "../../bytes/ByteSource";
import { decodeLatin1 } from "../../bytes/text";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields } from "./createTagFields";

/** Reads the text at each range of `layout`, up to its first NUL. */
export function readFixedWidthFields(
  bytes: Uint8Array,
  block: string,
  layout: Record<string, ByteRange>,
): MetadataField[] {
  return Object.entries(layout).flatMap(([key, { offset, length }]) => {
    const reader = new ByteReader(bytes.subarray(offset, offset + length));
    return createTagFields(block, key, decodeLatin1(reader.readNullTerminatedBytes()));
  });
}
