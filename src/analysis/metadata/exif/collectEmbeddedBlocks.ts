import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { readIptcFields } from "../iptc/readIptcFields";
import type { MetadataCollector } from "../MetadataCollector";
import { readXmpFields } from "../xmp/readXmpFields";
import { findEntry, type Ifd } from "./TiffReader";

const EMBEDDED_BLOCKS = [
  { tag: 0x02bc, name: "XMP", readFields: readXmpFields },
  { tag: 0x83bb, name: "IPTC", readFields: readIptcFields },
];

/** TIFF files store XMP and IPTC as tags of IFD0. Android apps do the same in a JPEG's EXIF. */
export async function collectEmbeddedBlocks(
  source: ByteSource,
  ifd: Ifd,
  collector: MetadataCollector,
): Promise<void> {
  for (const { tag, name, readFields } of EMBEDDED_BLOCKS) {
    const entry = findEntry(ifd, tag);
    if (!entry) continue;
    await collector.addFields(name, async () => readFields(await readMetadataBlock(source, entry)));
  }
}
