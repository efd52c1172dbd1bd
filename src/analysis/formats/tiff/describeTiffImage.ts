import { hasSignature } from "../../bytes/byteArrays";
import type { FileDescription, PixelSize } from "../../MediaMetadata";
import { applyOrientation } from "../../metadata/exif/orientation";
import { findEntry, type Ifd } from "../../metadata/exif/TiffDecoder";

export const SIGNATURE_LENGTH = 10;
const PANASONIC_SIGNATURE = "IIU\0";
/** Olympus and Panasonic replace the version number of TIFF. */
const VENDOR_SIGNATURES = ["IIRO", "IIRS", "MMOR", PANASONIC_SIGNATURE];
const CANON_SIGNATURE_OFFSET = 8;
const MIME_TYPES = { tiff: "image/tiff", dng: "image/x-adobe-dng", raw: "image/x-dcraw" };
const TAGS = {
  width: 0x0100,
  height: 0x0101,
  photometricInterpretation: 0x0106,
  exifWidth: 0xa002,
  exifHeight: 0xa003,
  dngVersion: 0xc612,
};
const PANASONIC_BORDER_TAGS = { top: 4, left: 5, bottom: 6, right: 7 };
/** A colour filter array, and demosaiced sensor data. */
const RAW_INTERPRETATIONS = [32803, 34892];

/** `imageIfds` are the first directory and its SubIFDs. */
export function describeTiffImage(
  signature: Uint8Array,
  imageIfds: [Ifd, ...Ifd[]],
  exifIfd: Ifd | undefined,
  orientation: number | undefined,
): FileDescription {
  const isDng = findEntry(imageIfds[0], TAGS.dngVersion) !== undefined;
  const format = isDng ? "dng" : isRawFile(signature, imageIfds) ? "raw" : "tiff";

  // In a raw file, the first directory describes a preview and a SubIFD describes the photo.
  const sizes = imageIfds.map(getImageSize);
  // Canon has no SubIFD, and states the size of the photo in the EXIF directory.
  if (format === "raw") sizes.push(getSize(exifIfd, TAGS.exifWidth, TAGS.exifHeight));
  if (hasSignature(signature, PANASONIC_SIGNATURE)) sizes.push(getPanasonicSize(imageIfds[0]));
  const { width, height } = applyOrientation(selectLargest(sizes), orientation);
  return { format, mediaType: "image", mimeType: MIME_TYPES[format], width, height };
}

export function hasVendorSignature(header: Uint8Array): boolean {
  return VENDOR_SIGNATURES.some((signature) => hasSignature(header, signature));
}

export function getImageSize(ifd: Ifd): PixelSize {
  return getSize(ifd, TAGS.width, TAGS.height);
}

function isRawFile(signature: Uint8Array, imageIfds: Ifd[]): boolean {
  return (
    hasVendorSignature(signature) ||
    hasSignature(signature, "CR", CANON_SIGNATURE_OFFSET) ||
    imageIfds.some((ifd) =>
      RAW_INTERPRETATIONS.includes(getInteger(ifd, TAGS.photometricInterpretation)),
    )
  );
}

function getPanasonicSize(ifd: Ifd): PixelSize {
  const { top, left, bottom, right } = PANASONIC_BORDER_TAGS;
  return {
    width: getInteger(ifd, right) - getInteger(ifd, left),
    height: getInteger(ifd, bottom) - getInteger(ifd, top),
  };
}

function selectLargest(sizes: PixelSize[]): PixelSize {
  return sizes.reduce((a, b) => (b.width * b.height > a.width * a.height ? b : a));
}

function getSize(ifd: Ifd | undefined, widthTag: number, heightTag: number): PixelSize {
  return { width: getInteger(ifd, widthTag), height: getInteger(ifd, heightTag) };
}

function getInteger(ifd: Ifd | undefined, tag: number): number {
  return (ifd && findEntry(ifd, tag)?.integerValue) ?? 0;
}
