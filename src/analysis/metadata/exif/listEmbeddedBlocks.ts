import type { ByteRange } from "../../bytes/ByteSource";
import type { MetadataField } from "../../MediaMetadata";
import { readIptcFields } from "../iptc/readIptcFields";
import { readXmpFields } from "../xmp/readXmpFields";
import { findEntry, type Ifd } from "./TiffDecoder";

const BLOCK_TAGS = [
  { tag: 0x02bc, name: "XMP", readFields: readXmpFields },
  { tag: 0x83bb, name: "IPTC", readFields: readIptcFields },
];

interface EmbeddedBlock {
  name: string;
  range: ByteRange;
  readFields: (bytes: Uint8Array) => MetadataField[];
}

/** TIFF files store XMP and IPTC as tags of IFD0. Android apps do the same in a JPEG's EXIF. */
export function listEmbeddedBlocks(ifd: Ifd): EmbeddedBlock[] {
  const blocks: EmbeddedBlock[] = [];
  for (const { tag, name, readFields } of BLOCK_TAGS) {
    const range = findEntry(ifd, tag);
    if (range) blocks.push({ name, range, readFields });
  }
  return blocks;
}
