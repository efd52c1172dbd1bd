import { latin1fromString } from "@exodus/bytes/single-byte.js";

import { decompressBrotli } from "../../bytes/brotli";
import { hasSignature } from "../../bytes/byteArrays";
import { type ByteRange, type ByteSource, createSegmentedSource } from "../../bytes/ByteSource";
import { readMetadataBlock, readPrefix } from "../../bytes/rangeReads";
import { decodeLatin1 } from "../../bytes/text";
import { ignoreFormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { collectExif } from "../../metadata/exif/collectExif";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectXmp } from "../../metadata/xmp/collectXmp";
import { type BoxHeader, getDataRange, listTopLevelBoxes } from "../isobmff/boxes";
import { CODESTREAM_SIGNATURE, parseImageSize, readDeclaredLength } from "./codestreamHeaders";

export const JXL_SIGNATURES = [CODESTREAM_SIGNATURE, "\0\0\0\x0cJXL \r\n\x87\n"];
const BLOCK_NAMES = new Map([
  ["Exif", "EXIF"],
  ["xml ", "XMP"],
  ["jumb", "C2PA"],
]);
/** A `brob` box starts with the type of the box that it compresses, and a `jxlp` box with its index. */
const PREFIX_SIZE = 4;
const LAST_PART_FLAG = 0x80;
const BOX_HEADER_SIZE = 8;
/** The shortest possible codestream. Its size and orientation lie within this length. */
const MIN_CODESTREAM_LENGTH = 12;

/** Reads a bare JPEG XL codestream, which has no metadata, or one in a container of boxes. */
export async function readJxlMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const signature = await source.readRange(0, CODESTREAM_SIGNATURE.length);
  const codestream = hasSignature(signature, CODESTREAM_SIGNATURE)
    ? source
    : await collectContainer(source, collector);
  const declaredLength = await readDeclaredLength(codestream).catch(ignoreFormatError);
  collector.isIncomplete ||= codestream.size < (declaredLength ?? MIN_CODESTREAM_LENGTH);
  const header = await codestream.readRange(0, MIN_CODESTREAM_LENGTH);
  const size = await collector.readRequiredBlock(() => parseImageSize(header));
  return collector.toMetadata({
    format: "jxl",
    mediaType: "image",
    mimeType: "image/jxl",
    ...size,
  });
}

/** Collects the metadata boxes and returns the codestream. */
async function collectContainer(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<ByteSource> {
  const codestreamParts: ByteRange[] = [];
  let hasLastPart = false;
  for (const box of await listTopLevelBoxes(source, collector)) {
    const { bytes: prefix } = await readPrefix(source, getDataRange(box));
    if (box.type === "jxlc") {
      codestreamParts.push(getDataRange(box));
      hasLastPart = true;
    } else if (box.type === "jxlp") {
      codestreamParts.push(getRangeAfterPrefix(box));
      hasLastPart ||= (prefix[0] ?? 0) >= LAST_PART_FLAG;
    } else {
      const type = box.type === "brob" ? decodeLatin1(prefix.subarray(0, PREFIX_SIZE)) : box.type;
      const blockName = BLOCK_NAMES.get(type);
      if (!blockName) continue;
      await collector.tryReadBlock(blockName, () => collectBox(source, box, type, collector));
    }
  }
  collector.isIncomplete ||= !hasLastPart;
  return createSegmentedSource(source, codestreamParts);
}

async function collectBox(
  source: ByteSource,
  box: BoxHeader,
  type: string,
  collector: MetadataCollector,
): Promise<void> {
  const isCompressed = box.type === "brob";
  const data = isCompressed
    ? await decompressBrotli(
        await readMetadataBlock(source, getRangeAfterPrefix(box)),
        collector.decompressionBudget.createBlockBudget(),
      )
    : await readMetadataBlock(source, getDataRange(box));

  if (type === "Exif") {
    collectExif(data, collector, isCompressed ? undefined : box.dataOffset);
  } else if (type === "xml ") {
    collectXmp(data, collector);
  } else if (hasSignature(data, "c2pa", BOX_HEADER_SIZE)) {
    collector.manifestStore ??= { parts: [buildSuperboxHeader(data.length), data] };
  }
}

/** A `brob` box does not store the header of the box that it compresses. */
function buildSuperboxHeader(dataLength: number): Uint8Array {
  const header = latin1fromString("\0\0\0\0jumb");
  new DataView(header.buffer, header.byteOffset).setUint32(0, BOX_HEADER_SIZE + dataLength);
  return header;
}

function getRangeAfterPrefix({ dataOffset, endOffset }: BoxHeader): ByteRange {
  const offset = dataOffset + PREFIX_SIZE;
  return { offset, length: Math.max(0, endOffset - offset) };
}
