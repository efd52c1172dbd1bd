import { ByteReader } from "../../bytes/ByteReader";
import { hasSignature } from "../../bytes/hasSignature";
import type { MetadataField } from "../../MediaMetadata";
import { readIptcFields } from "./readIptcFields";

export const PHOTOSHOP_SIGNATURE = "Photoshop 3.0\0";
const RESOURCE_SIGNATURE = "8BIM";
const IPTC_RESOURCE_ID = 0x0404;

/** Reads the IPTC data in Photoshop image resources. Some writers omit the resource wrapper. */
export function readPhotoshopFields(bytes: Uint8Array): MetadataField[] {
  const reader = new ByteReader(bytes);
  if (hasSignature(bytes, PHOTOSHOP_SIGNATURE)) reader.skipBytes(PHOTOSHOP_SIGNATURE.length);

  while (hasSignature(bytes, RESOURCE_SIGNATURE, reader.offset)) {
    reader.skipBytes(RESOURCE_SIGNATURE.length);
    const resourceId = reader.readUint16BE();
    // The name with its length byte, and the data, are each padded to an even size.
    const nameLength = reader.readUint8();
    reader.skipBytes(nameLength + ((nameLength + 1) % 2));
    const data = reader.readBytes(reader.readUint32BE());
    if (resourceId === IPTC_RESOURCE_ID) return readIptcFields(data);
    reader.skipBytes(Math.min(data.length % 2, reader.remainingLength));
  }
  return readIptcFields(reader.readRemainingBytes());
}
