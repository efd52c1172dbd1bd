import type { ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/readPrefix";
import type { MediaMetadata } from "../../MediaMetadata";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectHeifImage } from "../heif/collectHeifImage";
import { collectMovie } from "../mp4/collectMovie";
import { type BoxHeader, findBox, getDataRange } from "./boxes";
import { collectExtensionBoxes } from "./collectExtensionBoxes";
import { listTopLevelBoxes } from "./listTopLevelBoxes";

const AVIF_BRANDS = ["avif", "avis"];
const IMAGE_BRANDS = [...AVIF_BRANDS, "mif1", "mif2", "msf1", "heic", "heix", "heim", "heis"];

/** Reads any ISO base media file: HEIC, AVIF, MP4, M4A, 3GP or QuickTime. */
export async function readIsobmffMetadata(source: ByteSource): Promise<MediaMetadata> {
  const boxes = await listTopLevelBoxes(source);
  const brands = await readBrands(source, findBox(boxes, "ftyp"));
  const metaBox = findBox(boxes, "meta");
  const isImage = brands.some((brand) => IMAGE_BRANDS.includes(brand));
  const imageFormat = brands.some((brand) => AVIF_BRANDS.includes(brand)) ? "avif" : "heic";

  const collector = new MetadataCollector();
  const description =
    isImage && metaBox
      ? await collectHeifImage(source, metaBox, imageFormat, collector)
      : await collectMovie(source, boxes, brands[0], collector);
  await collectExtensionBoxes(source, boxes, collector);
  return collector.toMetadata(description);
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
