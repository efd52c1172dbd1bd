import { hasSignature } from "../../bytes/byteArrays";
import type { ByteSource } from "../../bytes/ByteSource";
import type { NamedBox } from "../../MediaMetadata";
import { type JpegSegment, listSegments, readPayloadParts } from "./segments";

/** `JP`, the box instance number and the sequence number. */
const PACKET_HEADER_SIZE = 8;
const BOX_HEADER_SIZE = 8;
const EXTENDED_BOX_HEADER_SIZE = 16;
const EXTENDED_BOX_SIZE_MARKER = "\0\0\0\x01";

const START_OF_IMAGE = "\xff\xd8";
/** These boxes include the entropy-coded data that follows them. */
const SCAN_MARKER_PATTERN = /^(SOS|RST)/;
const MAX_IMAGE_COUNT = 16;

/** Selects the APP11 segments of the manifest store. APP11 also holds other JUMBF boxes. */
export function findManifestSegments(segments: JpegSegment[]): JpegSegment[] {
  const packets = segments.filter(
    ({ name, prefix }) => name === "APP11" && hasSignature(prefix, "JP"),
  );
  const firstPacket = packets.find((packet) =>
    hasSignature(packet.prefix, "c2pa", getHeaderSize(packet) + BOX_HEADER_SIZE),
  );
  if (!firstPacket) return [];
  return packets
    .slice(packets.indexOf(firstPacket))
    .filter((packet) => getInstanceNumber(packet) === getInstanceNumber(firstPacket));
}

/** Every segment repeats the box header, which belongs to the result only once. */
export function readManifestParts(
  source: ByteSource,
  manifestSegments: JpegSegment[],
): Promise<Uint8Array[]> {
  return readPayloadParts(source, manifestSegments, (segment) =>
    segment === manifestSegments[0] ? PACKET_HEADER_SIZE : getHeaderSize(segment),
  );
}

function getHeaderSize({ prefix }: JpegSegment): number {
  const isExtended = hasSignature(prefix, EXTENDED_BOX_SIZE_MARKER, PACKET_HEADER_SIZE);
  return PACKET_HEADER_SIZE + (isExtended ? EXTENDED_BOX_HEADER_SIZE : BOX_HEADER_SIZE);
}

function getInstanceNumber({ prefix }: JpegSegment): number {
  return (prefix[2] ?? 0) * 256 + (prefix[3] ?? 0);
}

/** Entropy-coded data states no length, so a `maxOffset` after `headerSegments` searches all of it. */
export async function listJpegBoxes(
  source: ByteSource,
  headerSegments: JpegSegment[],
  maxOffset = source.size,
): Promise<NamedBox[]> {
  const manifestSegments = findManifestSegments(headerSegments);
  const manifestOffsets = new Set(manifestSegments.map(({ offset }) => offset));
  const scanOffset = headerSegments[headerSegments.length - 1]?.offset ?? 0;
  const segments =
    maxOffset <= scanOffset ? headerSegments.slice(0, -1) : await listSegmentsOfAllImages(source);
  const boxes: NamedBox[] = [];

  for (const [index, segment] of segments.entries()) {
    const name = manifestOffsets.has(segment.offset) ? "C2PA" : segment.name;
    const endOffset = SCAN_MARKER_PATTERN.test(name)
      ? (segments[index + 1]?.offset ?? source.size)
      : Math.min(segment.endOffset, source.size);

    const previousBox = boxes[boxes.length - 1];
    if (name === "C2PA" && previousBox?.name === "C2PA") {
      previousBox.length = endOffset - previousBox.offset;
    } else {
      boxes.push({ name, offset: segment.offset, length: endOffset - segment.offset });
    }
  }
  return boxes;
}

/** Another image, such as a gain map, can directly follow EOI. */
async function listSegmentsOfAllImages(source: ByteSource): Promise<JpegSegment[]> {
  let segments: JpegSegment[] = [];
  for (let imageIndex = 0; imageIndex < MAX_IMAGE_COUNT; imageIndex++) {
    const offset = segments[segments.length - 1]?.endOffset ?? 0;
    if (!hasSignature(await source.readRange(offset, START_OF_IMAGE.length), START_OF_IMAGE)) break;
    segments = segments.concat(await listSegments(source, offset, "EOI", source.size));
  }
  return segments;
}
