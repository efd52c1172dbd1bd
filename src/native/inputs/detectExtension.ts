import { decodeLatin1 } from "../../analysis/bytes/text";
import { DETECTION_HEADER_SIZE, detectFormat } from "../../analysis/formats/detectFormat";
import { openFileSource } from "../files/openFileSource";

/** HEIC and AVIF images both list the HEIF brand in their file type box. */
const HEIF_BRAND_PATTERN = /^.{4}ftyp(.{4}){0,12}mif1/s;

function selectExtension(header: Uint8Array): string {
  const container = detectFormat(header);
  if (container === "matroska") return "webm";
  if (container !== "isobmff") return container;
  return HEIF_BRAND_PATTERN.test(decodeLatin1(header)) ? "heif" : "mp4";
}

/** iOS selects the audio and video parser by a file's extension. */
export async function detectExtension(uri: string): Promise<string> {
  const { source, close } = openFileSource(uri);
  return selectExtension(await source.readRange(0, DETECTION_HEADER_SIZE).finally(close));
}
