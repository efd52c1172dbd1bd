import { toHex } from "@exodus/bytes/hex.js";

import type { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import type { MediaMetadata, PixelSize } from "../../MediaMetadata";
import { collectExifRange } from "../../metadata/exif/collectExif";
import { applyOrientation, findOrientation } from "../../metadata/exif/orientation";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { type Chunk, LIST_HEADER_SIZE, listChunks } from "../riff/chunks";
import { collectChunkMetadata, collectManifestChunk } from "../riff/collectChunkMetadata";
import { examineFormEnd } from "../riff/examineFormEnd";

const IMAGE_CHUNK_NAMES = ["VP8X", "VP8 ", "VP8L", "ALPH", "ICCP", "ANIM", "ANMF"];

const VP8_START_CODE = "9d012a";
const VP8L_SIGNATURE = 0x2f;
const DIMENSION_BIT_COUNT = 14;
const DIMENSION_MASK = 2 ** DIMENSION_BIT_COUNT - 1;

export async function readWebpMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  // Some writers append metadata without updating the RIFF size or the VP8X feature flags.
  const chunks = await listChunks(source, LIST_HEADER_SIZE, source.size);
  await examineFormEnd(source, chunks, collector);
  if (!chunks[0]) throw new FormatError(`No WebP chunk starts at offset ${LIST_HEADER_SIZE}`);
  const size = await readWebpSize(source, chunks[0]);

  for (const chunk of chunks) {
    if (chunk.name === "EXIF") {
      await collectExifRange(source, chunk.data, collector);
    } else if (!IMAGE_CHUNK_NAMES.includes(chunk.name)) {
      await collectChunkMetadata(source, chunk, collector);
    }
  }
  await collectManifestChunk(source, "WEBP", chunks, collector);

  const orientation = findOrientation(collector.fields);
  return collector.toMetadata({
    format: "webp",
    mediaType: "image",
    mimeType: "image/webp",
    ...applyOrientation(size, orientation),
    orientation,
  });
}

/** Reads the size from the first chunk: the canvas of an extended file, or the only bitstream. */
async function readWebpSize(source: ByteSource, firstChunk: Chunk): Promise<PixelSize> {
  const reader = await readPrefix(source, firstChunk.data);
  switch (firstChunk.name) {
    case "VP8X":
      reader.skipBytes(4); // feature flags
      return { width: readUint24LE(reader) + 1, height: readUint24LE(reader) + 1 };
    case "VP8 ":
      return readLossySize(reader);
    case "VP8L":
      return readLosslessSize(reader);
    default:
      throw new FormatError(`First WebP chunk ${firstChunk.name} is not an image header`);
  }
}

function readLossySize(reader: ByteReader): PixelSize {
  reader.skipBytes(3); // frame tag
  const startCode = toHex(reader.readBytes(3));
  if (startCode !== VP8_START_CODE) {
    throw new FormatError(`VP8 start code is ${startCode}, expected ${VP8_START_CODE}`);
  }
  return {
    width: reader.readUint16LE() & DIMENSION_MASK,
    height: reader.readUint16LE() & DIMENSION_MASK,
  };
}

function readLosslessSize(reader: ByteReader): PixelSize {
  const signature = reader.readUint8();
  if (signature !== VP8L_SIGNATURE) {
    throw new FormatError(`VP8L signature is ${signature}, expected ${VP8L_SIGNATURE}`);
  }
  const bits = reader.readUint32LE();
  return {
    width: (bits & DIMENSION_MASK) + 1,
    height: ((bits >>> DIMENSION_BIT_COUNT) & DIMENSION_MASK) + 1,
  };
}

function readUint24LE(reader: ByteReader): number {
  return reader.readUint16LE() | (reader.readUint8() << 16);
}
