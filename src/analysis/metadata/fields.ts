import { ByteReader } from "../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../bytes/ByteSource";
import { readMetadataBlock } from "../bytes/rangeReads";
import { decodeLatin1, decodeUtf8 } from "../bytes/text";
import type { FieldRole, MetadataField } from "../MediaMetadata";
import { getTagRole } from "./tagRoles";

const NUL_RUN_PATTERN = /\0+/g;

/** A text with more values stays one field. */
const MAX_VALUE_COUNT = 1000;

const TEXT_SAMPLE_LENGTH = 32;
const TAB = 0x09;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const MAX_UTF8_BYTE = 0xf4;

/** Returns one field whose value is `text` without padding, or none if `text` is blank. */
export function createTextFields(
  { source, block, key, role }: Omit<MetadataField, "value">,
  text: string,
): MetadataField[] {
  const value = (text.includes("\0") ? text.replace(NUL_RUN_PATTERN, " ") : text).trim();
  return value ? [{ source, block, key, role, value }] : [];
}

/** Returns one field for each non-blank value. In every tag format, NUL separates or pads values. */
export function createTagFields(
  block: string,
  key: string,
  text: string,
  role: FieldRole = getTagRole(key),
): MetadataField[] {
  const fields: MetadataField[] = [];
  for (const paddedValue of splitValues(text)) {
    const value = paddedValue.trim();
    if (value) fields.push({ source: "media_tag", block, key, role, value });
  }
  return fields;
}

function splitValues(text: string): string[] {
  const values = text.split("\0", MAX_VALUE_COUNT + 1);
  return values.length > MAX_VALUE_COUNT ? [text.replace(NUL_RUN_PATTERN, "\n")] : values;
}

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

/** Reads a vendor's own chunk or box if it holds text. Of binary data it reads only a sample. */
export async function readUntypedFields(
  source: ByteSource,
  range: ByteRange,
  block: string,
  key: string,
): Promise<MetadataField[]> {
  const sample = await source.readRange(range.offset, Math.min(range.length, TEXT_SAMPLE_LENGTH));
  if (!isText(sample)) return [];
  return createTagFields(block, key, decodeUtf8(await readMetadataBlock(source, range)));
}

/** Tests whether `bytes` start with UTF-8 text, which NULs may pad. */
export function isText(bytes: Uint8Array): boolean {
  let length = Math.min(bytes.length, TEXT_SAMPLE_LENGTH);
  while (bytes[length - 1] === 0) length--;
  return length > 0 && bytes.subarray(0, length).every(isTextByte);
}

function isTextByte(byte: number): boolean {
  return byte >= SPACE ? byte <= MAX_UTF8_BYTE : byte >= TAB && byte <= CARRIAGE_RETURN;
}
