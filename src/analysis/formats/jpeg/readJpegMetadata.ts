import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { MediaMetadata, PixelSize } from "../../MediaMetadata";
import { applyOrientation, findOrientation } from "../../metadata/exif/orientation";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectSamsungTrailer } from "../../metadata/samsung/collectSamsungTrailer";
import { collectJpegFields } from "./collectJpegFields";
import { findManifestSegments, listJpegBoxes, readManifestParts } from "./manifestStore";
import { isImageDataIncomplete } from "./scans/isImageDataIncomplete";
import { type JpegSegment, listSegments } from "./segments";

/** The longest gap that a wrong segment length can leave between two segments. */
const MAX_GAP_LENGTH = 64 * 1024;
const END_MARKER = "\xff\xd9";

export async function readJpegMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const segments = await listHeaderSegments(source);
  await collectJpegMetadata(source, segments, collector);

  const lastBytes = await source.readRange(source.size - END_MARKER.length, END_MARKER.length);
  if (!hasScanHeader(segments) || !hasSignature(lastBytes, END_MARKER)) {
    await recordMissingEnd(source, segments, collector);
  }

  const storedSize = await collector.readRequiredBlock(() => getFrameSize(segments));
  const size = storedSize && applyOrientation(storedSize, findOrientation(collector.fields));
  return collector.toMetadata({
    format: "jpeg",
    mediaType: "image",
    mimeType: "image/jpeg",
    width: size?.width,
    height: size?.height,
  });
}

/** Records why the file does not end with EOI, unless it has a trailer or lacks only that marker. */
async function recordMissingEnd(
  source: ByteSource,
  segments: JpegSegment[],
  collector: MetadataCollector,
): Promise<void> {
  const lastSegment = segments[segments.length - 1];
  const headerLength = lastSegment?.endOffset ?? 0;
  if (hasScanHeader(segments)) {
    await collector.tryReadBlock("JPEG", async () => {
      collector.isIncomplete = await isImageDataIncomplete(source, headerLength);
    });
  } else if (lastSegment?.name !== "EOI" && source.size - headerLength < MAX_GAP_LENGTH) {
    collector.isIncomplete = true;
  } else {
    collector.skipPart("JPEG", "malformed");
  }
}

/** Lists the segments through the header of the first scan. */
export function listHeaderSegments(source: ByteSource): Promise<JpegSegment[]> {
  return listSegments(source, 0, "SOS", MAX_GAP_LENGTH);
}

export function hasScanHeader(headerSegments: JpegSegment[]): boolean {
  return headerSegments[headerSegments.length - 1]?.name === "SOS";
}

export async function collectJpegMetadata(
  source: ByteSource,
  headerSegments: JpegSegment[],
  collector: MetadataCollector,
): Promise<void> {
  await collectJpegFields(source, headerSegments, collector);
  const manifestSegments = findManifestSegments(headerSegments);
  if (manifestSegments.length > 0) {
    collector.manifestStore ??= await collector.tryReadBlock("C2PA", async () => ({
      parts: await readManifestParts(source, manifestSegments),
      listBoxes: (endOffset?: number) => listJpegBoxes(source, headerSegments, endOffset),
    }));
  }
  await collectSamsungTrailer(source, collector);
}

function getFrameSize(segments: JpegSegment[]): PixelSize {
  const frameHeader = segments.find(({ name }) => name.startsWith("SOF"));
  if (!frameHeader) throw new FormatError(`None of ${segments.length} segments is a frame header`);
  const reader = new ByteReader(frameHeader.prefix);
  reader.skipBytes(1); // Sample precision
  const height = reader.readUint16BE();
  return { width: reader.readUint16BE(), height };
}
