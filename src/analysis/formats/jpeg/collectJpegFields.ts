import { concatBytes, decodeUintBE, hasSignature } from "../../bytes/byteArrays";
import type { ByteSource } from "../../bytes/ByteSource";
import { decodeLatin1, decodeUtf8 } from "../../bytes/text";
import { collectExif, EXIF_HEADER_SIZE, EXIF_SIGNATURE } from "../../metadata/exif/collectExif";
import { TIFF_SIGNATURES } from "../../metadata/exif/TiffDecoder";
import { createTextFields } from "../../metadata/fields";
import { collectIptc, PHOTOSHOP_SIGNATURE } from "../../metadata/iptc/collectIptc";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectXmp, collectXmpRange, XMP_SIGNATURE } from "../../metadata/xmp/collectXmp";
import { type JpegSegment, readPayloadParts } from "./segments";

const EXTENDED_XMP_SIGNATURE = "http://ns.adobe.com/xmp/extension/\0";
/** The signature is followed by a 32-character digest, the full length and the part's offset. */
const PART_OFFSET_INDEX = EXTENDED_XMP_SIGNATURE.length + 32 + 4;
const EXTENDED_XMP_HEADER_SIZE = PART_OFFSET_INDEX + 4;
/** Writers split a long comment or EXIF block into payloads close to the maximum, 65,533 bytes. */
const MIN_SPLIT_PAYLOAD_LENGTH = 65_000;
const OPENING_BRACE = 0x7b;
const AIGC_LABEL_PATTERN = /AIGC[\0\s"':=]*\{/;
const COMMENT_FIELD = { source: "exif", block: "JPEG", key: "Comment", role: "comment" } as const;

export async function collectJpegFields(
  source: ByteSource,
  segments: JpegSegment[],
  collector: MetadataCollector,
): Promise<void> {
  const xmpParts: JpegSegment[] = [];
  const iptcParts: JpegSegment[] = [];
  for (const parts of groupSplitSegments(segments)) {
    const segment = parts[0];
    const { name, prefix, payload } = segment;
    if (name === "COM") {
      const bytes = await readBlock("JPEG COM", source, parts, 0, collector);
      if (bytes)
        collector.addFields("JPEG COM", createTextFields(COMMENT_FIELD, decodeUtf8(bytes)));
    } else if (hasSignature(prefix, EXIF_SIGNATURE)) {
      const bytes = await readBlock("EXIF", source, parts, EXIF_HEADER_SIZE, collector);
      const fileOffset = parts.length === 1 ? payload.offset + EXIF_HEADER_SIZE : undefined;
      if (bytes) collectExif(bytes, collector, fileOffset);
    } else if (hasSignature(prefix, XMP_SIGNATURE)) {
      await collectXmpRange(source, payload, collector);
    } else if (hasSignature(prefix, EXTENDED_XMP_SIGNATURE)) {
      xmpParts.push(segment);
    } else if (hasSignature(prefix, PHOTOSHOP_SIGNATURE)) {
      iptcParts.push(segment);
    } else if (prefix.includes(OPENING_BRACE) && AIGC_LABEL_PATTERN.test(decodeLatin1(prefix))) {
      await collectAigcLabel(source, segment, collector);
    }
  }

  if (xmpParts.length > 0) {
    xmpParts.sort((a, b) => getPartOffset(a) - getPartOffset(b));
    const bytes = await readBlock("XMP", source, xmpParts, EXTENDED_XMP_HEADER_SIZE, collector);
    if (bytes) collectXmp(bytes, collector);
  }
  if (iptcParts.length > 0) {
    const bytes = await readBlock("IPTC", source, iptcParts, PHOTOSHOP_SIGNATURE.length, collector);
    if (bytes) collectIptc(bytes, collector);
  }
}

/** Joins the payloads of `parts`, each without its header. */
function readBlock(
  blockName: string,
  source: ByteSource,
  parts: JpegSegment[],
  headerSize: number,
  collector: MetadataCollector,
): Promise<Uint8Array | undefined> {
  const payload = parts.length === 1 ? parts[0]?.payload : undefined;
  if (payload) {
    const range = { offset: payload.offset + headerSize, length: payload.length - headerSize };
    return collector.tryReadRange(blockName, source, range);
  }
  return collector.tryReadBlock(blockName, async () =>
    concatBytes(await readPayloadParts(source, parts, () => headerSize)),
  );
}

/** Lists the comment and application segments, each with those that continue its payload. */
function groupSplitSegments(segments: JpegSegment[]): [JpegSegment, ...JpegSegment[]][] {
  const groups: [JpegSegment, ...JpegSegment[]][] = [];
  let fullSegment: JpegSegment | undefined;
  for (const segment of segments) {
    if (fullSegment && isContinuation(fullSegment, segment)) {
      groups[groups.length - 1]?.push(segment);
    } else if (segment.name === "COM" || segment.name.startsWith("APP")) {
      groups.push([segment]);
    }
    fullSegment = segment.payload.length >= MIN_SPLIT_PAYLOAD_LENGTH ? segment : undefined;
  }
  return groups;
}

function isContinuation(fullSegment: JpegSegment, { name, prefix }: JpegSegment): boolean {
  if (fullSegment.name === "COM") return name === "COM";
  return (
    hasSignature(fullSegment.prefix, EXIF_SIGNATURE) &&
    hasSignature(prefix, EXIF_SIGNATURE) &&
    !TIFF_SIGNATURES.some((signature) => hasSignature(prefix, signature, EXIF_HEADER_SIZE))
  );
}

function getPartOffset({ prefix }: JpegSegment): number {
  return decodeUintBE(prefix.subarray(PART_OFFSET_INDEX, EXTENDED_XMP_HEADER_SIZE));
}

async function collectAigcLabel(
  source: ByteSource,
  { name, payload }: JpegSegment,
  collector: MetadataCollector,
): Promise<void> {
  const field = { source: "exif", block: `JPEG ${name}`, key: "AIGC", role: "other" } as const;
  const bytes = await collector.tryReadRange(field.block, source, payload);
  if (!bytes) return;
  const text = decodeUtf8(bytes);
  const json = text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1);
  collector.addFields(field.block, createTextFields(field, json));
}
