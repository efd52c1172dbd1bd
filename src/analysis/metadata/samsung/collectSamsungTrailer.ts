import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";
import { assertEntryCount, Budget } from "../../limits";
import type { MetadataField } from "../../MediaMetadata";
import { createTextFields } from "../fields";
import type { MetadataCollector } from "../MetadataCollector";

const BLOCK = "Samsung trailer";
/** The directory length and `SEFT`. */
const FOOTER_SIZE = 8;
/** Enough to tell text from the images and motion photo clips that most entries hold. */
const SAMPLE_LENGTH = 1024;
const BINARY_DATA_PATTERN = /[\x01-\x08]|\ufffd./;

/** Collects the text entries of the SEF trailer that ends `source`, if there is one. */
export async function collectSamsungTrailer(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<void> {
  const footerOffset = Math.max(0, source.size - FOOTER_SIZE);
  const footer = await source.readRange(footerOffset, FOOTER_SIZE);
  if (!hasSignature(footer, "SEFT", 4)) return;

  const length = new ByteReader(footer).readUint32LE();
  const offset = footerOffset - length;
  const ranges = await collector.tryReadBlock(BLOCK, async () =>
    parseDirectory(await readMetadataBlock(source, { offset, length }), offset),
  );
  // Entries can overlap, so the source size does not bound their sum.
  const budget = new Budget();
  for (const range of ranges ?? []) {
    await collector.tryAddFields(BLOCK, async () => {
      const sampleRange = { offset: range.offset, length: Math.min(range.length, SAMPLE_LENGTH) };
      if (parseEntry(await readMetadataBlock(source, sampleRange)).length === 0) return [];
      budget.createBlockBudget().consume(range.length);
      return parseEntry(await readMetadataBlock(source, range));
    });
  }
}

function parseDirectory(bytes: Uint8Array, directoryOffset: number): ByteRange[] {
  const reader = new ByteReader(bytes);
  const signature = reader.readAscii(4);
  reader.skipBytes(4); // Version
  const entryCount = reader.readUint32LE();
  if (signature !== "SEFH") throw new FormatError(`SEF directory has signature ${signature}`);
  assertEntryCount(entryCount, "SEF entry");
  return Array.from({ length: entryCount }, () => {
    reader.skipBytes(4); // Padding and entry type
    return { offset: directoryOffset - reader.readUint32LE(), length: reader.readUint32LE() };
  });
}

function parseEntry(bytes: Uint8Array): MetadataField[] {
  const reader = new ByteReader(bytes);
  reader.skipBytes(4); // Padding and entry type
  const key = reader.readAscii(reader.readUint32LE());
  const data = decodeUtf8(reader.readRemainingBytes());
  // Any binary header before a JSON object is dropped.
  const text = data.slice(Math.max(0, data.indexOf('{"')));
  if (BINARY_DATA_PATTERN.test(text)) return [];
  return createTextFields({ source: "exif", block: BLOCK, key, role: "other" }, text);
}
