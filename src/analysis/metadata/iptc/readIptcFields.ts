import { ByteReader } from "../../bytes/ByteReader";
import { decodeUintBE } from "../../bytes/decodeUintBE";
import { hasSignature } from "../../bytes/hasSignature";
import { decodeLatin1, decodeUtf8 } from "../../bytes/text";
import { MAX_ENTRY_COUNT } from "../../limits";
import type { FieldRole, MetadataField } from "../../MediaMetadata";
import { createTextFields } from "../createTextFields";

const DATASET_MARKER = 0x1c;
const EXTENDED_LENGTH_FLAG = 0x8000;
const CHARACTER_SET_DATASET = "1:90";
const UTF8_ESCAPE_SEQUENCE = "\x1b%G";

/** Keyed by record and dataset number. */
const TEXT_DATASETS = new Map<string, { key: string; role: FieldRole }>([
  ["2:5", { key: "ObjectName", role: "title" }],
  ["2:25", { key: "Keywords", role: "title" }],
  ["2:40", { key: "SpecialInstructions", role: "comment" }],
  ["2:65", { key: "OriginatingProgram", role: "software" }],
  ["2:80", { key: "By-line", role: "creator" }],
  ["2:105", { key: "Headline", role: "title" }],
  ["2:110", { key: "Credit", role: "credit" }],
  ["2:115", { key: "Source", role: "credit" }],
  ["2:116", { key: "CopyrightNotice", role: "credit" }],
  ["2:120", { key: "Caption-Abstract", role: "caption" }],
]);

/** Reads IPTC-IIM datasets up to the padding that follows them. */
export function readIptcFields(bytes: Uint8Array): MetadataField[] {
  const reader = new ByteReader(bytes);
  const fields: MetadataField[] = [];
  let decodeText = decodeLatin1;

  for (let index = 0; index < MAX_ENTRY_COUNT; index++) {
    if (reader.remainingLength === 0 || reader.readUint8() !== DATASET_MARKER) break;
    const datasetId = `${reader.readUint8()}:${reader.readUint8()}`;
    const data = reader.readBytes(readDataLength(reader));
    const dataset = TEXT_DATASETS.get(datasetId);
    if (dataset) {
      const text = decodeText(data);
      fields.push(...createTextFields({ source: "exif", block: "IPTC", ...dataset }, text));
    } else if (datasetId === CHARACTER_SET_DATASET && hasSignature(data, UTF8_ESCAPE_SEQUENCE)) {
      decodeText = decodeUtf8;
    }
  }
  return fields;
}

function readDataLength(reader: ByteReader): number {
  const length = reader.readUint16BE();
  if (length < EXTENDED_LENGTH_FLAG) return length;
  // The low 15 bits give the size of the field that holds the length.
  return decodeUintBE(reader.readBytes(length - EXTENDED_LENGTH_FLAG));
}
