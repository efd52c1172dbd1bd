import type { ByteSource } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { MAX_ENTRY_COUNT } from "../../limits";
import type { NamedBox } from "../../MediaMetadata";
import { skipSubBlocks } from "./subBlocks";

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
      const endOffset = await skipSubBlocks(source, offset + EXTENSION_HEADER_SIZE, source.size);
      addBlock(getExtensionName(header), endOffset);
    } else if (header[0] === IMAGE_INTRODUCER) {
      addBlock("2C", offset + IMAGE_DESCRIPTOR_SIZE + getColorTableSize(header[IMAGE_FLAGS_INDEX]));
      // The LZW code size precedes the sub-blocks.
      addBlock("TBID", await skipSubBlocks(source, offset + 1, source.size));
    } else {
      if (header[0] === TRAILER) addBlock("3B", offset + 1);
      break;
    }
  }
  return blocks;
}

function getColorTableSize(flags = 0): number {
  const hasColorTable = (flags & 0x80) !== 0;
  return hasColorTable ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

function getExtensionName(header: Uint8Array): string {
  if (hasSignature(header, C2PA_EXTENSION_HEADER)) return "C2PA";
  return (EXTENSION_INTRODUCER * 256 + (header[1] ?? 0)).toString(16).toUpperCase();
}
