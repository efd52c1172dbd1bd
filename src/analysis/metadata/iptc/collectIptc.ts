import { decodeUintBE, hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import { decodeLatin1, decodeUtf8 } from "../../bytes/text";
import { assertEntryCount } from "../../limits";
import type { FieldRole } from "../../MediaMetadata";
import { createTextFields } from "../fields";
import type { MetadataCollector } from "../MetadataCollector";

export const PHOTOSHOP_SIGNATURE = "Photoshop 3.0\0";
const RESOURCE_SIGNATURE = "8BIM";
const IPTC_RESOURCE_ID = 0x0404;
const DATASET_MARKER = 0x1c;
const EXTENDED_LENGTH_FLAG = 0x8000;
const CHARACTER_SET_DATASET = "1:90";
const UTF8_ESCAPE_SEQUENCE = "\x1b%G";

/** Keyed by record and dataset number. */
const TEXT_DATASETS = new Map<string, { key: string; role: FieldRole }>([
  ["2:5", { key: "ObjectName", role: "title" }],
  ["2:25", { key: "Keywords", role: "title" }],
  ["2:40", { key: "SpecialInstructions", role: "comment" }],
  ["2:55", { key: "DateCreated", role: "other" }],
  ["2:60", { key: "TimeCreated", role: "other" }],
  ["2:65", { key: "OriginatingProgram", role: "software" }],
  ["2:80", { key: "By-line", role: "creator" }],
  ["2:85", { key: "By-lineTitle", role: "other" }],
  ["2:90", { key: "City", role: "other" }],
  ["2:92", { key: "Sub-location", role: "other" }],
  ["2:95", { key: "Province-State", role: "other" }],
  ["2:101", { key: "Country-PrimaryLocationName", role: "other" }],
  ["2:103", { key: "OriginalTransmissionReference", role: "other" }],
  ["2:105", { key: "Headline", role: "title" }],
  ["2:110", { key: "Credit", role: "credit" }],
  ["2:115", { key: "Source", role: "credit" }],
  ["2:116", { key: "CopyrightNotice", role: "credit" }],
  ["2:120", { key: "Caption-Abstract", role: "caption" }],
  ["2:122", { key: "Writer-Editor", role: "other" }],
]);

/** `bytes` are IPTC-IIM datasets, or Photoshop image resources that contain them. */
export function collectIptc(bytes: Uint8Array, collector: MetadataCollector): void {
  collector.tryParseBlock("IPTC", () => collectDatasets(findDatasets(bytes), collector));
}

function findDatasets(bytes: Uint8Array): Uint8Array {
  const reader = new ByteReader(bytes);
  if (hasSignature(bytes, PHOTOSHOP_SIGNATURE)) reader.skipBytes(PHOTOSHOP_SIGNATURE.length);

  while (hasSignature(bytes, RESOURCE_SIGNATURE, reader.offset)) {
    reader.skipBytes(RESOURCE_SIGNATURE.length);
    const resourceId = reader.readUint16BE();
    // The name with its length byte, and the data, are each padded to an even size.
    const nameLength = reader.readUint8();
    reader.skipBytes(nameLength + ((nameLength + 1) % 2));
    const data = reader.readBytes(reader.readUint32BE());
    if (resourceId === IPTC_RESOURCE_ID) return data;
    reader.skipBytes(Math.min(data.length % 2, reader.remainingLength));
  }
  return reader.readRemainingBytes();
}

/** Padding follows the last dataset. */
function collectDatasets(bytes: Uint8Array, collector: MetadataCollector): void {
  const reader = new ByteReader(bytes);
  let decodeText = decodeLatin1;
  let datasetCount = 0;

  while (reader.remainingLength > 0 && reader.readUint8() === DATASET_MARKER) {
    assertEntryCount(++datasetCount, "IPTC dataset");
    const datasetId = `${reader.readUint8()}:${reader.readUint8()}`;
    const data = reader.readBytes(readDataLength(reader));
    const dataset = TEXT_DATASETS.get(datasetId);
    if (dataset) {
      const field = { source: "exif", block: "IPTC", ...dataset } as const;
      collector.addFields("IPTC", createTextFields(field, decodeText(data)));
    } else if (datasetId === CHARACTER_SET_DATASET && hasSignature(data, UTF8_ESCAPE_SEQUENCE)) {
      decodeText = decodeUtf8;
    }
  }
}

function readDataLength(reader: ByteReader): number {
  const length = reader.readUint16BE();
  if (length < EXTENDED_LENGTH_FLAG) return length;
  // The low 15 bits give the size of the field that holds the length.
  return decodeUintBE(reader.readBytes(length - EXTENDED_LENGTH_FLAG));
}
