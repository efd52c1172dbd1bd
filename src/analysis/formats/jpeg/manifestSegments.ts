import type { ByteSource } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { readPayloadParts } from "./readPayloadParts";
import type { JpegSegment } from "./segments";

/** `JP`, the box instance number and the sequence number. */
const PACKET_HEADER_SIZE = 8;
const BOX_HEADER_SIZE = 8;
const EXTENDED_BOX_HEADER_SIZE = 16;
const EXTENDED_BOX_SIZE_MARKER = "\0\0\0\x01";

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
