import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { concatBytes } from "../../bytes/concatBytes";
import { hasSignature } from "../../bytes/hasSignature";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { decodeLatin1, decodeUtf8 } from "../../bytes/text";
import type { MetadataField } from "../../MediaMetadata";
import { createTextFields } from "../../metadata/createTextFields";
import { EXIF_SIGNATURE, readExifFields } from "../../metadata/exif/readExifFields";
import { PHOTOSHOP_SIGNATURE, readPhotoshopFields } from "../../metadata/iptc/readPhotoshopFields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { readXmpFields, XMP_SIGNATURE } from "../../metadata/xmp/readXmpFields";
import { readPayloadParts } from "./readPayloadParts";
import type { JpegSegment } from "./segments";

const EXTENDED_XMP_SIGNATURE = "http://ns.adobe.com/xmp/extension/\0";
/** The signature is followed by a 32-character digest, the full length and the part's offset. */
const PART_OFFSET_INDEX = EXTENDED_XMP_SIGNATURE.length + 32 + 4;
const EXTENDED_XMP_HEADER_SIZE = PART_OFFSET_INDEX + 4;
const OPENING_BRACE = 0x7b;
const AIGC_LABEL_PATTERN = /AIGC[\0\s":=]*\{/;

interface SegmentParser {
  blockName: string;
  parse: (payload: Uint8Array) => MetadataField[];
}

export async function collectJpegFields(
  source: ByteSource,
  segments: JpegSegment[],
  collector: MetadataCollector,
): Promise<void> {
  for (const segment of segments) {
    const parser = findSegmentParser(segment);
    if (!parser) continue;
    await collector.addFields(parser.blockName, async () =>
      parser.parse(await readMetadataBlock(source, segment.payload)),
    );
  }

  const xmpParts = segments.filter(({ prefix }) => hasSignature(prefix, EXTENDED_XMP_SIGNATURE));
  if (xmpParts.length > 0) {
    await collector.addFields("XMP", () => readExtendedXmpFields(source, xmpParts));
  }

  const iptcParts = segments.filter(({ prefix }) => hasSignature(prefix, PHOTOSHOP_SIGNATURE));
  if (iptcParts.length > 0) {
    await collector.addFields("IPTC", async () => {
      const payloads = await readPayloadParts(source, iptcParts, () => PHOTOSHOP_SIGNATURE.length);
      return readPhotoshopFields(concatBytes(payloads));
    });
  }
}

/** Returns the parser of a block that fits in one segment. */
function findSegmentParser({ name, prefix }: JpegSegment): SegmentParser | undefined {
  if (name === "COM") return { blockName: "JPEG COM", parse: parseComment };
  if (!name.startsWith("APP")) return undefined;
  if (hasSignature(prefix, EXIF_SIGNATURE)) return { blockName: "EXIF", parse: readExifFields };
  if (hasSignature(prefix, XMP_SIGNATURE)) return { blockName: "XMP", parse: readXmpFields };
  if (!prefix.includes(OPENING_BRACE) || !AIGC_LABEL_PATTERN.test(decodeLatin1(prefix))) {
    return undefined;
  }
  const blockName = `JPEG ${name}`;
  return { blockName, parse: (payload) => parseAigcLabel(blockName, payload) };
}

function parseComment(payload: Uint8Array): MetadataField[] {
  const text = decodeUtf8(payload);
  return createTextFields({ source: "exif", block: "JPEG", key: "Comment", role: "comment" }, text);
}

function parseAigcLabel(block: string, payload: Uint8Array): MetadataField[] {
  const text = decodeUtf8(payload);
  const json = text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1);
  return createTextFields({ source: "exif", block, key: "AIGC", role: "other" }, json);
}

async function readExtendedXmpFields(
  source: ByteSource,
  parts: JpegSegment[],
): Promise<MetadataField[]> {
  const orderedParts = [...parts].sort((a, b) => getPartOffset(a) - getPartOffset(b));
  const payloads = await readPayloadParts(source, orderedParts, () => EXTENDED_XMP_HEADER_SIZE);
  return readXmpFields(concatBytes(payloads));
}

function getPartOffset({ prefix }: JpegSegment): number {
  return new ByteReader(prefix, PART_OFFSET_INDEX).readUint32BE();
}
