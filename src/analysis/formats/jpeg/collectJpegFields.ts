import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { concatBytes } from "../../bytes/concatBytes";
import { hasSignature } from "../../bytes/hasSignature";
import { decodeLatin1, decodeUtf8 } from "../../bytes/text";
import { createTextFields } from "../../metadata/createTextFields";
import {
  collectExif,
  collectExifRange,
  EXIF_HEADER_SIZE,
  EXIF_SIGNATURE,
} from "../../metadata/exif/collectExif";
import { collectIptc, PHOTOSHOP_SIGNATURE } from "../../metadata/iptc/collectIptc";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectXmp, collectXmpRange, XMP_SIGNATURE } from "../../metadata/xmp/collectXmp";
import { readPayloadParts } from "./readPayloadParts";
import type { JpegSegment } from "./segments";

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
  function selectSegments(signature: string): JpegSegment[] {
    return segments.filter(({ name, prefix }) => name !== "COM" && hasSignature(prefix, signature));
  }

  async function joinPayloads(parts: JpegSegment[], headerSize: number): Promise<Uint8Array> {
    return concatBytes(await readPayloadParts(source, parts, () => headerSize));
  }

  for (const parts of groupSplitSegments(selectSegments(EXIF_SIGNATURE))) {
    if (parts.length === 1) {
      await collectExifRange(source, parts[0].payload, collector);
    } else {
      await collector.tryReadBlock("EXIF", async () =>
        collectExif(await joinPayloads(parts, EXIF_HEADER_SIZE), collector),
      );
    }
  }

  for (const { payload } of selectSegments(XMP_SIGNATURE)) {
    await collectXmpRange(source, payload, collector);
  }
  const xmpParts = selectSegments(EXTENDED_XMP_SIGNATURE);
  if (xmpParts.length > 0) {
    await collector.tryReadBlock("XMP", async () => {
      xmpParts.sort((a, b) => getPartOffset(a) - getPartOffset(b));
      collectXmp(await joinPayloads(xmpParts, EXTENDED_XMP_HEADER_SIZE), collector);
    });
  }

  const iptcParts = selectSegments(PHOTOSHOP_SIGNATURE);
  if (iptcParts.length > 0) {
    await collector.tryReadBlock("IPTC", async () =>
      collectIptc(await joinPayloads(iptcParts, PHOTOSHOP_SIGNATURE.length), collector),
    );
  }

  for (const parts of groupSplitSegments(segments.filter(({ name }) => name === "COM"))) {
    await collector.tryAddFields("JPEG COM", async () =>
      createTextFields(COMMENT_FIELD, decodeUtf8(await joinPayloads(parts, 0))),
    );
  }
  for (const segment of segments.filter(isAigcLabel)) {
    await collectAigcLabel(source, segment, collector);
  }
}

/** Groups each segment with those that continue its payload. */
function groupSplitSegments(segments: JpegSegment[]): [JpegSegment, ...JpegSegment[]][] {
  const groups: [JpegSegment, ...JpegSegment[]][] = [];
  let continuationOffset = -1;
  for (const segment of segments) {
    if (segment.offset === continuationOffset && !hasTiffHeader(segment)) {
      groups[groups.length - 1]?.push(segment);
    } else {
      groups.push([segment]);
    }
    if (segment.payload.length >= MIN_SPLIT_PAYLOAD_LENGTH) continuationOffset = segment.endOffset;
  }
  return groups;
}

function hasTiffHeader({ prefix }: JpegSegment): boolean {
  return ["II*\0", "MM\0*"].some((signature) => hasSignature(prefix, signature, EXIF_HEADER_SIZE));
}

function getPartOffset({ prefix }: JpegSegment): number {
  return new ByteReader(prefix, PART_OFFSET_INDEX).readUint32BE();
}

function isAigcLabel({ name, prefix }: JpegSegment): boolean {
  return (
    name.startsWith("APP") &&
    prefix.includes(OPENING_BRACE) &&
    !hasSignature(prefix, EXIF_SIGNATURE) &&
    AIGC_LABEL_PATTERN.test(decodeLatin1(prefix))
  );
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
