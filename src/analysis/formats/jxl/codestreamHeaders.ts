import { hasSignature } from "../../bytes/byteArrays";
import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import { assertEntryCount } from "../../limits";
import type { PixelSize } from "../../MediaMetadata";
import { applyOrientation } from "../../metadata/exif/orientation";
import { CodestreamReader } from "./CodestreamReader";

export const CODESTREAM_SIGNATURE = "\xff\x0a";
/** Covers the image header, or a frame header with MAX_SECTION_COUNT section lengths. */
const HEADER_LENGTH = 17 * 1024;
const MAX_SECTION_COUNT = 4096;
const MAX_FRAME_COUNT = 4;

const ENUM = { bases: [0, 1, 2, 18], bitCounts: [0, 0, 4, 6] };
const BIT_DEPTH = { bases: [8, 10, 12, 1], bitCounts: [0, 0, 0, 6] };
const CHANNEL_COUNT = { bases: [0, 1, 2, 1], bitCounts: [0, 0, 4, 12] };
const FRAME_FLAGS = { bases: [0, 1, 17, 0], bitCounts: [0, 4, 8, 13] };
const CROP_DIMENSION = { bases: [0, 256, 2304, 18688], bitCounts: [8, 11, 14, 30] };
const SECTION_LENGTH = { bases: [0, 1024, 17408, 4211712], bitCounts: [10, 14, 22, 30] };

/** By colour space: RGB states a white point and primaries, grey a white point, XYB neither. */
const CHROMATICITY_FIELD_COUNTS = [2, 1, 0];
const CUSTOM_CHROMATICITY = 2;
const USE_LF_FRAME_FLAG = 32;
const DEFAULT_GROUP_WIDTH = 256;

interface ImageHeader {
  storedSize: PixelSize;
  extraChannelCount: number;
  isXybEncoded: boolean;
}

interface FrameHeader {
  size: PixelSize;
  groupWidth: number;
  isLast: boolean;
}

/** Returns the displayed size. The codestream's orientation overrides that of EXIF. */
export function parseImageSize(header: Uint8Array): PixelSize {
  if (!hasSignature(header, CODESTREAM_SIGNATURE)) {
    throw new FormatError(`Codestream starts with [${header.subarray(0, 2)}], expected [255,10]`);
  }
  const reader = new CodestreamReader(header, CODESTREAM_SIGNATURE.length);
  const storedSize = reader.readSize();
  const isAllDefault = reader.readFlag();
  const hasExtraFields = !isAllDefault && reader.readFlag();
  return hasExtraFields ? applyOrientation(storedSize, reader.readBits(3) + 1) : storedSize;
}

/**
 * Adds up the lengths that the frames declare. This follows the layouts of a still image with default
 * encoder settings, and throws FormatError for any other, such as an entropy-coded ICC profile.
 */
export async function readDeclaredLength(codestream: ByteSource): Promise<number> {
  const header = await codestream.readRange(0, HEADER_LENGTH);
  const imageReader = new CodestreamReader(header, CODESTREAM_SIGNATURE.length);
  const image = readImageHeader(imageReader);
  imageReader.assertField("default_m", 1, 1);
  let length = imageReader.skipPadding();

  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    if (length >= codestream.size) return length + 1;
    const reader = new CodestreamReader(await codestream.readRange(length, HEADER_LENGTH));
    const frame = readFrameHeader(reader, image);
    length += sumSectionLengths(reader, frame);
    length += reader.skipPadding();
    if (frame.isLast) break;
  }
  return length;
}

function readImageHeader(reader: CodestreamReader): ImageHeader {
  const storedSize = reader.readSize();
  const isAllDefault = reader.readFlag();
  if (isAllDefault) return { storedSize, extraChannelCount: 0, isXybEncoded: true };

  const hasExtraFields = reader.readFlag();
  if (hasExtraFields) {
    reader.readBits(3); // orientation
    reader.assertField("have_intr_size, have_preview and have_animation", 3, 0);
  }
  reader.assertField("float_sample", 1, 0);
  reader.readInteger(BIT_DEPTH);
  reader.readFlag(); // modular_16bit_buffers
  const extraChannelCount = reader.readInteger(CHANNEL_COUNT);
  for (let index = 0; index < extraChannelCount; index++) reader.assertField("d_alpha", 1, 1);
  const isXybEncoded = reader.readFlag();
  skipColorEncoding(reader);
  if (hasExtraFields) reader.assertField("tone_mapping.all_default", 1, 1);
  reader.assertField("extensions", 2, 0);
  return { storedSize, extraChannelCount, isXybEncoded };
}

function skipColorEncoding(reader: CodestreamReader): void {
  const isAllDefault = reader.readFlag();
  if (isAllDefault) return;
  reader.assertField("want_icc", 1, 0);
  const fieldCount = CHROMATICITY_FIELD_COUNTS[reader.readInteger(ENUM)] ?? 2;
  for (let index = 0; index < fieldCount; index++) {
    if (reader.readInteger(ENUM) === CUSTOM_CHROMATICITY) {
      throw new FormatError(`Chromaticity field ${index} has custom values`);
    }
  }
  const hasGamma = reader.readFlag();
  if (hasGamma) reader.readBits(24);
  else reader.readInteger(ENUM); // transfer_function
  reader.readInteger(ENUM); // rendering_intent
}

/** The frame is the image itself, or a reference frame that holds its repeated patches. */
function readFrameHeader(reader: CodestreamReader, image: ImageHeader): FrameHeader {
  const { storedSize, extraChannelCount, isXybEncoded } = image;
  const isAllDefault = reader.readFlag();
  if (isAllDefault) return { size: storedSize, groupWidth: DEFAULT_GROUP_WIDTH, isLast: true };

  reader.assertField("low bit of frame_type", 1, 0);
  const isReference = reader.readFlag();
  const isModular = reader.readFlag();
  const flags = reader.readInteger(FRAME_FLAGS);
  if (flags & USE_LF_FRAME_FLAG) throw new FormatError(`Frame flags ${flags} include kUseLfFrame`);
  const isYCbCr = !isXybEncoded && reader.readFlag();
  if (isYCbCr) reader.readBits(6); // jpeg_upsampling
  for (let index = 0; index <= extraChannelCount; index++) reader.assertField("upsampling", 2, 0);
  const groupWidth = isModular ? 128 << reader.readBits(2) : DEFAULT_GROUP_WIDTH;
  if (!isModular && isXybEncoded) reader.readBits(6); // x_qm_scale and b_qm_scale

  let size = storedSize;
  if (isReference) {
    reader.assertField("have_crop", 1, 1);
    size = {
      width: reader.readInteger(CROP_DIMENSION),
      height: reader.readInteger(CROP_DIMENSION),
    };
    reader.readBits(3); // save_as_reference and save_before_ct
  } else {
    reader.assertField("num_passes selector and have_crop", 3, 0);
    for (let index = 0; index <= extraChannelCount; index++) reader.assertField("blend mode", 2, 0);
    reader.assertField("is_last", 1, 1);
  }
  reader.assertField("name_len", 2, 0);
  skipRestorationFilter(reader, isModular);
  reader.assertField("extensions", 2, 0);
  return { size, groupWidth, isLast: !isReference };
}

function skipRestorationFilter(reader: CodestreamReader, isModular: boolean): void {
  const isAllDefault = reader.readFlag();
  if (isAllDefault) return;
  const hasGaborFilter = reader.readFlag();
  if (hasGaborFilter) reader.assertField("gab_custom", 1, 0);
  const edgeFilterCount = reader.readBits(2);
  if (edgeFilterCount > 0) {
    reader.assertField("epf custom flags", isModular ? 2 : 3, 0);
    if (isModular) reader.readBits(16); // epf_sigma_for_modular
  }
  reader.assertField("extensions", 2, 0);
}

/** Reads the frame's table of contents. */
function sumSectionLengths(reader: CodestreamReader, { size, groupWidth }: FrameHeader): number {
  const countGroups = (width: number): number =>
    Math.ceil(size.width / width) * Math.ceil(size.height / width);
  const groupCount = countGroups(groupWidth);
  // Two global sections, and a low-frequency group for each 8 × 8 groups.
  const sectionCount = groupCount === 1 ? 1 : 2 + countGroups(8 * groupWidth) + groupCount;
  assertEntryCount(sectionCount, "Section", MAX_SECTION_COUNT);
  reader.assertField("permuted_toc", 1, 0);
  reader.skipPadding();
  let length = 0;
  for (let index = 0; index < sectionCount; index++) length += reader.readInteger(SECTION_LENGTH);
  return length;
}
