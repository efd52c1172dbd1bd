import { hasSignature } from "../../bytes/hasSignature";
import { decodeUtf8 } from "../../bytes/text";
import type { FieldRole, MetadataField } from "../../MediaMetadata";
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
/** Writers that build XMP from a string template leave ampersands unescaped. */
const BARE_AMPERSAND_PATTERN = /&(?!#?\w{1,8};)/g;
/** Phone cameras store megabytes of depth map as a Base64 attribute. */
const BASE64_ATTRIBUTE_PATTERN = /="[A-Za-z0-9+/]{1024}[^"]*"/g;

/** `bytes` may start with JPEG's XMP signature, which writers copy into other containers. */
export function readXmpFields(bytes: Uint8Array): MetadataField[] {
  const packet = hasSignature(bytes, XMP_SIGNATURE) ? bytes.subarray(XMP_SIGNATURE.length) : bytes;
  const xml = removeAncestorList(removePadding(decodeUtf8(packet)))
    .replace(BASE64_ATTRIBUTE_PATTERN, '=""')
    .replace(BARE_AMPERSAND_PATTERN, "&amp;");
  return parseXmpProperties(xml).map(({ path, value }) => ({
    source: "xmp",
    block: "XMP",
    key: path,
    role: ROLES.get(path) ?? "other",
    value,
  }));
}

/** Kilobytes of white space or NULs follow the root element, as room for edits. */
function removePadding(packet: string): string {
  const endTagIndex = packet.indexOf(ROOT_END_TAG);
  return endTagIndex === -1 ? packet : packet.slice(0, endTagIndex + ROOT_END_TAG.length);
}

/** Photoshop accumulates the identifiers of all pasted documents, which can take megabytes. */
function removeAncestorList(xml: string): string {
  const startIndex = xml.indexOf(`<${ANCESTORS_NAME}>`);
  const endIndex = startIndex === -1 ? -1 : xml.indexOf(`</${ANCESTORS_NAME}>`, startIndex);
  if (endIndex === -1) return xml;
  return `${xml.slice(0, startIndex)}<${ANCESTORS_NAME}>${xml.slice(endIndex)}`;
}
