import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import { decodeLatin1, decodeUtf16, decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields, isText } from "../fields";
import type { MetadataCollector } from "../MetadataCollector";
import { collectXmp } from "../xmp/collectXmp";

const LANGUAGE_CODE_LENGTH = 3;
const MANIFEST_MIME_TYPES = ["application/c2pa", "application/x-c2pa-manifest-store"];

const LATIN1 = 0;
const UTF16_WITH_BOM = 1;
const UTF16_BIG_ENDIAN = 2;
const UTF8 = 3;

type FrameParser = (reader: ByteReader, block: string, frameId: string) => MetadataField[];

/** Returns null for a frame without text, such as cover art. Three-letter ids are ID3v2.2. */
export function getFrameParser(frameId: string): FrameParser | null {
  switch (frameId) {
    case "TXXX":
    case "TXX":
      return parseUserTextFrame;
    case "WXXX":
    case "WXX":
      return parseUserUrlFrame;
    case "COMM":
    case "COM":
    case "USLT":
    case "ULT":
      return parseCommentFrame;
    default:
      if (frameId.startsWith("T")) return parseTextFrame;
      return frameId.startsWith("W") ? parseUrlFrame : null;
  }
}

/** Returns the object of a `GEOB` frame if it is a C2PA manifest store. */
export function extractManifestStore(reader: ByteReader): Uint8Array | null {
  const encoding = reader.readUint8();
  if (!MANIFEST_MIME_TYPES.includes(decodeLatin1(reader.readNullTerminatedBytes()))) return null;
  readTerminatedText(reader, encoding); // file name
  readTerminatedText(reader, encoding); // description
  return reader.readRemainingBytes();
}

function parseTextFrame(reader: ByteReader, block: string, frameId: string): MetadataField[] {
  const encoding = reader.readUint8();
  return createTagFields(block, frameId, decodeId3Text(reader.readRemainingBytes(), encoding));
}

function parseUserTextFrame(reader: ByteReader, block: string, frameId: string): MetadataField[] {
  const encoding = reader.readUint8();
  const key = readTerminatedText(reader, encoding) || frameId;
  return createTagFields(block, key, decodeId3Text(reader.readRemainingBytes(), encoding));
}

function parseUrlFrame(reader: ByteReader, block: string, frameId: string): MetadataField[] {
  return createTagFields(block, frameId, decodeLatin1(reader.readRemainingBytes()), "url");
}

function parseUserUrlFrame(reader: ByteReader, block: string, frameId: string): MetadataField[] {
  const description = readTerminatedText(reader, reader.readUint8());
  return parseUrlFrame(reader, block, description || frameId);
}

function parseCommentFrame(reader: ByteReader, block: string, frameId: string): MetadataField[] {
  const encoding = reader.readUint8();
  reader.skipBytes(LANGUAGE_CODE_LENGTH);
  const description = readTerminatedText(reader, encoding);
  // Some writers omit the description, which leaves the text in its position.
  const text = decodeId3Text(reader.readRemainingBytes(), encoding) || description;
  return createTagFields(block, frameId, text);
}

export function collectPrivateFrame(
  reader: ByteReader,
  block: string,
  collector: MetadataCollector,
): void {
  const owner = decodeLatin1(reader.readNullTerminatedBytes());
  const data = reader.readRemainingBytes();
  if (owner === "XMP") {
    collectXmp(data, collector);
  } else if (isText(data)) {
    collector.addFields(block, createTagFields(block, owner, decodeUtf8(data), "other"));
  }
}

/** Byte order marks stay in the result as U+FEFF, which `String.prototype.trim` removes. */
function decodeId3Text(bytes: Uint8Array, encoding: number): string {
  switch (encoding) {
    case LATIN1:
      return decodeLatin1(bytes);
    case UTF16_WITH_BOM:
      return decodeUtf16(bytes, !hasSignature(bytes, "\xfe\xff"));
    case UTF16_BIG_ENDIAN:
      return decodeUtf16(bytes, false);
    case UTF8:
      return decodeUtf8(bytes);
    default:
      throw new FormatError(`ID3v2 text encoding ${encoding} is undefined`);
  }
}

/** Reads text up to its terminator, which is one NUL code unit of `encoding`. */
function readTerminatedText(reader: ByteReader, encoding: number): string {
  if (encoding !== UTF16_WITH_BOM && encoding !== UTF16_BIG_ENDIAN) {
    return decodeId3Text(reader.readNullTerminatedBytes(), encoding).trim();
  }
  const startOffset = reader.offset;
  let endOffset = startOffset;
  while (reader.remainingLength >= 2 && reader.readUint16BE() !== 0) endOffset = reader.offset;
  return decodeId3Text(reader.bytes.subarray(startOffset, endOffset), encoding).trim();
}
