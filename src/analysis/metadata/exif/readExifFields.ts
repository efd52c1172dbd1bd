import { ByteBudget } from "../../bytes/ByteBudget";
import { createMemorySource } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { FormatError } from "../../errors";
import type { MetadataField } from "../../MediaMetadata";
import { createTextFields } from "../createTextFields";
import { MetadataCollector } from "../MetadataCollector";
import { collectEmbeddedBlocks } from "./collectEmbeddedBlocks";
import { findTextTag } from "./findTextTag";
import { listOrientationFields } from "./orientation";
import { findEntry, type Ifd, TiffReader } from "./TiffReader";

export const EXIF_SIGNATURE = "Exif\0";
/** The signature and one padding byte. */
const EXIF_HEADER_SIZE = 6;
const EXIF_IFD_TAG = 0x8769;

/** `bytes` may start with JPEG's EXIF header, which writers copy into other containers. */
export async function readExifFields(bytes: Uint8Array): Promise<MetadataField[]> {
  const tiffBytes = hasSignature(bytes, EXIF_SIGNATURE) ? bytes.subarray(EXIF_HEADER_SIZE) : bytes;
  const reader = await TiffReader.open(createMemorySource(tiffBytes));
  if (reader.firstIfdOffset > tiffBytes.length) {
    throw new FormatError(
      `IFD offset ${reader.firstIfdOffset} exceeds block length ${tiffBytes.length}`,
    );
  }
  const ifd = await reader.readIfd(reader.firstIfdOffset);
  const embeddedBlocks = new MetadataCollector();
  await collectEmbeddedBlocks(reader.source, ifd, embeddedBlocks);
  return (await readPrimaryIfdFields(reader, ifd)).concat(embeddedBlocks.fields);
}

/** Reads IFD0 and its EXIF IFD. No other pointer is followed, so a cycle has no effect. */
export async function readPrimaryIfdFields(reader: TiffReader, ifd: Ifd): Promise<MetadataField[]> {
  const fields = (await readTextFields(reader, ifd)).concat(listOrientationFields(ifd));
  const exifIfdOffset = findEntry(ifd, EXIF_IFD_TAG)?.integerValue;
  if (!exifIfdOffset || exifIfdOffset === reader.firstIfdOffset) return fields;
  return fields.concat(await readTextFields(reader, await reader.readIfd(exifIfdOffset)));
}

async function readTextFields(reader: TiffReader, ifd: Ifd): Promise<MetadataField[]> {
  const fields: MetadataField[] = [];
  // Entries can overlap, so the source size does not bound their sum.
  const budget = new ByteBudget();
  for (const entry of ifd.entries) {
    const textTag = findTextTag(entry);
    if (!textTag) continue;
    budget.consume(entry.length);
    const { key, role, decodeValue } = textTag;
    const text = decodeValue(await reader.source.readRange(entry.offset, entry.length));
    fields.push(...createTextFields({ source: "exif", block: "EXIF", key, role }, text));
  }
  return fields;
}
