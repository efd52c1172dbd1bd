import { ByteBudget } from "../../bytes/ByteBudget";
import type { ByteRange } from "../../bytes/ByteSource";
import type { MetadataField } from "../../MediaMetadata";
import { createTextFields } from "../createTextFields";
import { findTextTag, type TextTag } from "./findTextTag";
import { findEntry, type Ifd } from "./TiffDecoder";

const EXIF_IFD_TAG = 0x8769;

interface TextEntry {
  range: ByteRange;
  textTag: TextTag;
}

/** Text is in IFD0 and its EXIF IFD. No other pointer is followed, so a cycle has no effect. */
export function findExifIfdOffset(firstIfd: Ifd, firstIfdOffset: number): number | undefined {
  const offset = findEntry(firstIfd, EXIF_IFD_TAG)?.integerValue;
  return offset === firstIfdOffset ? undefined : offset;
}

export function listTextEntries(ifds: Ifd[]): TextEntry[] {
  const textEntries: TextEntry[] = [];
  // Entries can overlap, so the source size does not bound their sum.
  const budget = new ByteBudget();
  for (const ifd of ifds) {
    for (const entry of ifd.entries) {
      const textTag = findTextTag(entry);
      if (!textTag) continue;
      budget.consume(entry.length);
      textEntries.push({ range: entry, textTag });
    }
  }
  return textEntries;
}

export function decodeTextFields(textTag: TextTag, value: Uint8Array): MetadataField[] {
  const { key, role, decodeValue } = textTag;
  return createTextFields({ source: "exif", block: "EXIF", key, role }, decodeValue(value));
}
