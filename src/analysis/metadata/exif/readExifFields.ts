import type { ByteRange } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { FormatError } from "../../errors";
import type { MetadataField } from "../../MediaMetadata";
import { tryParse } from "../../tryParse";
import { listEmbeddedBlocks } from "./listEmbeddedBlocks";
import { listOrientationFields } from "./orientation";
import { decodeTextFields, findExifIfdOffset, listTextEntries } from "./textEntries";
import { TiffDecoder } from "./TiffDecoder";

export const EXIF_SIGNATURE = "Exif\0";
/** The signature and one padding byte. */
const EXIF_HEADER_SIZE = 6;

/** `bytes` may start with JPEG's EXIF header, which writers copy into other containers. */
export function readExifFields(bytes: Uint8Array): MetadataField[] {
  const tiff = hasSignature(bytes, EXIF_SIGNATURE) ? bytes.subarray(EXIF_HEADER_SIZE) : bytes;
  const decoder = new TiffDecoder(tiff, tiff.length);
  const { firstIfdOffset } = decoder;
  if (firstIfdOffset > tiff.length) {
    throw new FormatError(`IFD offset ${firstIfdOffset} exceeds block length ${tiff.length}`);
  }
  const firstIfd = decoder.decodeIfd(tiff.subarray(firstIfdOffset), firstIfdOffset);
  const ifds = [firstIfd];
  const exifIfdOffset = findExifIfdOffset(firstIfd, firstIfdOffset);
  if (exifIfdOffset) ifds.push(decoder.decodeIfd(tiff.subarray(exifIfdOffset), exifIfdOffset));

  let fields = listOrientationFields(firstIfd);
  for (const { range, textTag } of listTextEntries(ifds)) {
    fields.push(...decodeTextFields(textTag, getRangeBytes(tiff, range)));
  }
  for (const { range, readFields } of listEmbeddedBlocks(firstIfd)) {
    fields = fields.concat(tryParse(() => readFields(getRangeBytes(tiff, range))) ?? []);
  }
  return fields;
}

function getRangeBytes(bytes: Uint8Array, { offset, length }: ByteRange): Uint8Array {
  return bytes.subarray(offset, offset + length);
}
