import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { MAX_ENTRY_COUNT } from "../../limits";
import type { NamedBox } from "../../MediaMetadata";
import { type MetadataCollector, recordUnlistedData } from "../../metadata/MetadataCollector";

export const SIGNATURE_SIZE = 6;
/** The introducer and the label. */
export const EXTENSION_HEADER_SIZE = 2;
export const C2PA_EXTENSION_HEADER = "\x21\xff\x0bC2PA_GIF\x01\0\0";
const SCREEN_DESCRIPTOR_SIZE = 7;
const SCREEN_FLAGS_INDEX = 4;
const IMAGE_DESCRIPTOR_SIZE = 10;
const IMAGE_FLAGS_INDEX = 9;
const EXTENSION_INTRODUCER = 0x21;
const IMAGE_INTRODUCER = 0x2c;

const TRAILER = 0x3b;
const READ_STEP_BYTES = 4096;

/** Lists the complete blocks that start before `maxOffset`, under their C2PA box names. */
export async function listGifBlocks(source: ByteSource, maxOffset: number): Promise<NamedBox[]> {
  const blocks: NamedBox[] = [];
  let offset = 0;

  function addBlock(name: string, endOffset: number): void {
    if (endOffset <= source.size) blocks.push({ name, offset, length: endOffset - offset });
    offset = endOffset;
  }

  addBlock("GIF89a", SIGNATURE_SIZE);
  const screen = await source.readRange(offset, SCREEN_DESCRIPTOR_SIZE);
  addBlock("LSD", offset + SCREEN_DESCRIPTOR_SIZE + getColorTableSize(screen[SCREEN_FLAGS_INDEX]));

  while (offset < Math.min(maxOffset, source.size) && blocks.length < MAX_ENTRY_COUNT) {
    const header = await source.readRange(offset, C2PA_EXTENSION_HEADER.length);
    if (header[0] === EXTENSION_INTRODUCER) {
      const endOffset = await skipSubBlocks(source, offset + EXTENSION_HEADER_SIZE);
      addBlock(getExtensionName(header), endOffset);
    } else if (header[0] === IMAGE_INTRODUCER) {
      addBlock("2C", offset + IMAGE_DESCRIPTOR_SIZE + getColorTableSize(header[IMAGE_FLAGS_INDEX]));
      // The LZW code size precedes the sub-blocks.
      addBlock("TBID", await skipSubBlocks(source, offset + 1));
    } else {
      if (header[0] === TRAILER) addBlock("3B", offset + 1);
      break;
    }
  }
  return blocks;
}

/** Records why `blocks` do not reach the trailer, unless the file lacks only that byte. */
export async function recordMissingTrailer(
  source: ByteSource,
  blocks: NamedBox[],
  collector: MetadataCollector,
): Promise<void> {
  const offset = blocks.reduce((sum, block) => sum + block.length, 0);
  const [introducer] = await source.readRange(offset, 1);
  const startsBlock = introducer === EXTENSION_INTRODUCER || introducer === IMAGE_INTRODUCER;
  const lastImageBlock = blocks.filter(({ name }) => name === "2C" || name === "TBID").pop();
  const lacksImageData = lastImageBlock ? lastImageBlock.name === "2C" : offset === source.size;
  const lacksScreen = !blocks.some(({ name }) => name === "LSD");

  if (blocks.length < MAX_ENTRY_COUNT && (startsBlock || lacksImageData || lacksScreen)) {
    collector.isIncomplete = true;
  } else {
    const remainder = { offset, length: source.size - offset };
    await recordUnlistedData("GIF", source, { remainder, entryCount: blocks.length }, collector);
  }
}

function getColorTableSize(flags = 0): number {
  const hasColorTable = (flags & 0x80) !== 0;
  return hasColorTable ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

function getExtensionName(header: Uint8Array): string {
  if (hasSignature(header, C2PA_EXTENSION_HEADER)) return "C2PA";
  return (EXTENSION_INTRODUCER * 256 + (header[1] ?? 0)).toString(16).toUpperCase();
}

// A sequence of sub-blocks prefixes each with its length in one byte, and ends with an empty one.

/** Returns the offset after the sequence, or Infinity if the file ends inside it. */
async function skipSubBlocks(source: ByteSource, startOffset: number): Promise<number> {
  let offset = startOffset;
  while (offset < source.size) {
    const bytes = await source.readRange(offset, READ_STEP_BYTES);
    let index = 0;
    do {
      const length = bytes[index];
      if (!length) return offset + index + 1;
      // Some writers omit the empty sub-block before the trailer.
      if (length === TRAILER && offset + index + 1 === source.size) return offset + index;
      index += 1 + length;
    } while (index < bytes.length);
    offset += index;
  }
  return Infinity;
}

export function joinSubBlocks(bytes: Uint8Array): Uint8Array {
  const reader = new ByteReader(bytes);
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  for (let length = reader.readUint8(); length > 0; length = reader.readUint8()) {
    output.set(reader.readBytes(length), outputLength);
    outputLength += length;
  }
  return output.subarray(0, outputLength);
}
