import { hasSignature } from "../../bytes/byteArrays";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { decodeUtf16, decodeUtf8 } from "../../bytes/text";
import type { FieldRole } from "../../MediaMetadata";
import type { MetadataCollector } from "../MetadataCollector";
import { parseXmpProperties } from "./parseXmpProperties";

export const XMP_SIGNATURE = "http://ns.adobe.com/xap/1.0/\0";

/** Keyed by the whole path, so that a property of an ingredient does not describe the file. */
const ROLES = new Map<string, FieldRole>([
  ["xmp:CreatorTool", "software"],
  ["pdf:Producer", "software"],
  ["tiff:Software", "software"],
  ["xmpMM:History/stEvt:softwareAgent", "software"],
  ["tiff:Make", "cameraMake"],
  ["tiff:Model", "cameraModel"],
  ["dc:creator", "creator"],
  ["tiff:Artist", "creator"],
  ["xmpDM:artist", "creator"],
  ["dc:publisher", "credit"],
  ["dc:rights", "credit"],
  ["dc:source", "credit"],
  ["photoshop:Credit", "credit"],
  ["photoshop:Source", "credit"],
  ["dc:subject", "title"],
  ["dc:title", "title"],
  ["pdf:Keywords", "title"],
  ["photoshop:Headline", "title"],
  ["dc:description", "caption"],
  ["tiff:ImageDescription", "caption"],
  ["exif:UserComment", "comment"],
  ["xmpDM:logComment", "comment"],
  ["Iptc4xmpExt:DigitalSourceType", "sourceType"],
  ["Iptc4xmpExt:DigitalSourceFileType", "sourceType"],
]);

const ANCESTORS_NAME = "photoshop:DocumentAncestors";
const ROOT_END_TAG = "</x:xmpmeta>";
const PACKET_TRAILER = "<?xpacket end";
/** Writers that build XMP from a string template leave ampersands unescaped. */
const BARE_AMPERSAND_PATTERN = /&(?!#?\w{1,8};)/g;
/** Phone cameras store megabytes of depth map as a Base64 attribute. */
const BASE64_ATTRIBUTE_PATTERN = /="[A-Za-z0-9+/]{1024}[^":]*"/g;

export async function collectXmpRange(
  source: ByteSource,
  range: ByteRange,
  collector: MetadataCollector,
): Promise<void> {
  const bytes = await collector.tryReadRange("XMP", source, range);
  if (bytes) collectXmp(bytes, collector);
}

/** `bytes` may start with JPEG's XMP signature, which writers copy into other containers. */
export function collectXmp(bytes: Uint8Array, collector: MetadataCollector): void {
  const packet = hasSignature(bytes, XMP_SIGNATURE) ? bytes.subarray(XMP_SIGNATURE.length) : bytes;
  const xml = removeAncestorList(removePadding(decodePacket(packet)))
    .replace(BASE64_ATTRIBUTE_PATTERN, '=""')
    .replace(BARE_AMPERSAND_PATTERN, "&amp;");
  const properties = parseXmpProperties(xml, (cause) => collector.skipPart("XMP", cause));
  collector.addFields(
    "XMP",
    properties.map(({ path, value }) => ({
      source: "xmp",
      block: "XMP",
      key: path,
      role: ROLES.get(path) ?? "other",
      value,
    })),
  );
}

/** As in any XML, the first character gives the encoding. */
function decodePacket(packet: Uint8Array): string {
  if (hasSignature(packet, "<\0") || hasSignature(packet, "\xff\xfe"))
    return decodeUtf16(packet, true);
  const isBigEndian = hasSignature(packet, "\0<\0") || hasSignature(packet, "\xfe\xff");
  return isBigEndian ? decodeUtf16(packet, false) : decodeUtf8(packet);
}

/** Kilobytes of white space or NULs follow the root element, as padding for in-place edits. */
function removePadding(packet: string): string {
  const endTagIndex = packet.indexOf(ROOT_END_TAG);
  if (endTagIndex !== -1) return packet.slice(0, endTagIndex + ROOT_END_TAG.length);
  return packet.split(PACKET_TRAILER, 1)[0] ?? packet;
}

/** Photoshop accumulates the identifiers of all pasted documents, which can take megabytes. */
function removeAncestorList(xml: string): string {
  const startIndex = xml.indexOf(`<${ANCESTORS_NAME}>`);
  const endIndex = startIndex === -1 ? -1 : xml.indexOf(`</${ANCESTORS_NAME}>`, startIndex);
  if (endIndex === -1) return xml;
  return `${xml.slice(0, startIndex)}<${ANCESTORS_NAME}>${xml.slice(endIndex)}`;
}
