import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { applyOrientation } from "../../metadata/exif/orientation";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { readSamsungFields, SAMSUNG_BLOCK_NAME } from "../../metadata/samsung/readSamsungFields";
import type { PixelSize } from "../../pixels/types";
import { collectJpegFields } from "./collectJpegFields";
import { listJpegBoxes } from "./listJpegBoxes";
import { findManifestSegments, readManifestParts } from "./manifestSegments";
import { type JpegSegment, listSegments } from "./segments";

/** The most that a wrong segment length can leave unaccounted for. */
const MAX_STRAY_BYTES = 64 * 1024;

export async function readJpegMetadata(source: ByteSource): Promise<MediaMetadata> {
  const segments = await listSegments(source, 0, "SOS", MAX_STRAY_BYTES);
  const storedSize = getFrameSize(segments);
  const collector = new MetadataCollector();
  await collectJpegFields(source, segments, collector);

  const manifestSegments = findManifestSegments(segments);
  if (manifestSegments.length > 0) {
    collector.manifestStore = await collector.tryReadBlock("C2PA", async () => ({
      parts: await readManifestParts(source, manifestSegments),
      listBoxes: (endOffset?: number) => listJpegBoxes(source, segments, endOffset),
    }));
  }
  await collector.addFields(SAMSUNG_BLOCK_NAME, () => readSamsungFields(source));

  const { width, height } = applyOrientation(storedSize, collector.fields);
  return collector.toMetadata({
    format: "jpeg",
    mediaType: "image",
    mimeType: "image/jpeg",
    width,
    height,
  });
}

function getFrameSize(segments: JpegSegment[]): PixelSize {
  const frameHeader = segments.find(({ name }) => name.startsWith("SOF"));
  if (!frameHeader) throw new FormatError(`None of ${segments.length} segments is a frame header`);
  const reader = new ByteReader(frameHeader.prefix);
  reader.skipBytes(1); // Sample precision
  const height = reader.readUint16BE();
  return { width: reader.readUint16BE(), height };
}
