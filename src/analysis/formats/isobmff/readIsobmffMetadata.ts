import type { ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/rangeReads";
import type { FileDescription, MediaMetadata, MediaType } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectHeifImage } from "../heif/collectHeifImage";
import { collectMovie, type MovieContent } from "../mp4/collectMovie";
import { type BoxHeader, findBox, getDataRange, listTopLevelBoxes } from "./boxes";
import { collectExtensionBoxes } from "./collectExtensionBoxes";

const AVIF_BRANDS = ["avif", "avis"];
const IMAGE_BRAND_PATTERN = /^(avi[fs]|mif[12]|msf1|he[iv][cxms])$/;
const QUICKTIME_BRAND = "qt  ";
const AUDIO_BRANDS = ["M4A ", "M4B "];

/** Reads any ISO base media file: HEIC, AVIF, their sequences, MP4, M4A, 3GP or QuickTime. */
export async function readIsobmffMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const boxes = await listTopLevelBoxes(source, collector);
  const brands = await readBrands(source, findBox(boxes, "ftyp"));
  const hasImageBrand = brands.some((brand) => IMAGE_BRAND_PATTERN.test(brand));
  const imageBox = hasImageBrand ? findBox(boxes, "meta") : undefined;
  // A recorder writes the movie box last.
  collector.isIncomplete ||= brands.length > 0 && !imageBox && !findBox(boxes, "moov");

  const content = await collector.readRequiredBlock(async (): Promise<MovieContent> => {
    const size = imageBox && (await collectHeifImage(source, imageBox, collector));
    return size ? { mediaType: "image", ...size } : await collectMovie(source, boxes, collector);
  });
  await collectExtensionBoxes(source, boxes, collector);
  return collector.toMetadata({ ...content, ...describeType(brands, content?.mediaType) });
}

/** `contentType` is undefined if the file ends before its tracks or items. */
function describeType(brands: string[], contentType: MediaType | undefined): FileDescription {
  const [majorBrand = QUICKTIME_BRAND] = brands;
  if (contentType === "image" || IMAGE_BRAND_PATTERN.test(majorBrand)) {
    const format = brands.some((brand) => AVIF_BRANDS.includes(brand)) ? "avif" : "heic";
    return { format, mediaType: "image", mimeType: `image/${format}` };
  }
  const mediaType = contentType ?? (AUDIO_BRANDS.includes(majorBrand) ? "audio" : "video");
  if (majorBrand.startsWith("3g")) {
    return { format: "3gp", mediaType, mimeType: `${mediaType}/3gpp` };
  }
  if (majorBrand === QUICKTIME_BRAND) {
    return { format: "mov", mediaType, mimeType: "video/quicktime" };
  }
  return { format: mediaType === "video" ? "mp4" : "m4a", mediaType, mimeType: `${mediaType}/mp4` };
}

/** Returns the major brand, then the compatible brands. Early QuickTime files have none. */
async function readBrands(
  source: ByteSource,
  fileTypeBox: BoxHeader | undefined,
): Promise<string[]> {
  if (!fileTypeBox) return [];
  const reader = await readPrefix(source, getDataRange(fileTypeBox));
  const brands = [reader.readAscii(4)];
  reader.offset += 4; // minor version
  while (reader.remainingLength >= 4) brands.push(reader.readAscii(4));
  return brands;
}
