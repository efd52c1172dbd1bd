import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { decodeUtf8 } from "../../bytes/text";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields } from "../fields";

const SAMPLE_LENGTH = 32;
const TAB = 0x09;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const MAX_UTF8_BYTE = 0xf4;

/** Reads a vendor's own chunk or box if it holds text. Of binary data it reads only a sample. */
export async function readUntypedFields(
  source: ByteSource,
  range: ByteRange,
  block: string,
  key: string,
): Promise<MetadataField[]> {
  const sample = await source.readRange(range.offset, Math.min(range.length, SAMPLE_LENGTH));
  if (!isText(sample)) return [];
  return createTagFields(block, key, decodeUtf8(await readMetadataBlock(source, range)));
}

/** Tests whether `bytes` start with UTF-8 text, which NULs may pad. */
export function isText(bytes: Uint8Array): boolean {
  let length = Math.min(bytes.length, SAMPLE_LENGTH);
  while (bytes[length - 1] === 0) length--;
  return length > 0 && bytes.subarray(0, length).every(isTextByte);
}

function isTextByte(byte: number): boolean {
  return byte >= SPACE ? byte <= MAX_UTF8_BYTE : byte >= TAB && byte <= CARRIAGE_RETURN;
}
