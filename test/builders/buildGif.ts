import { buildXmp, type XmpProperties } from "./buildXmp";
import { encodeUint16LE, encodeUtf8, joinBytes } from "./joinBytes";

const MAX_SUB_BLOCK_SIZE = 255;
const XMP_TRAILER = [1, ...Array.from({ length: 256 }, (_, index) => 255 - index), 0];
const ONE_PIXEL_FRAME_DATA = Uint8Array.of(0x44, 0x01);

export interface GifOptions {
  width?: number;
  height?: number;
  xmp?: XmpProperties;
  manifestStore?: Uint8Array;
  frameData?: Uint8Array;
  /** Written after the frame. */
  comment?: string;
}

export function buildGif(options: GifOptions = {}): Uint8Array {
  const { width = 64, height = 48, xmp, manifestStore, comment } = options;
  const twoColorTable = [0, 0, 0, 255, 255, 255];
  return joinBytes(
    "GIF89a",
    joinBytes(encodeUint16LE(width), encodeUint16LE(height), [0x80, 0, 0], twoColorTable),
    manifestStore ? joinBytes("\x21\xff\x0bC2PA_GIF\x01\0\0", buildSubBlocks(manifestStore)) : [],
    xmp ? joinBytes("\x21\xff\x0bXMP DataXMP", buildXmp(xmp), XMP_TRAILER) : [],
    joinBytes([0x2c, 0, 0, 0, 0], encodeUint16LE(1), encodeUint16LE(1), [0]),
    joinBytes([2], buildSubBlocks(options.frameData ?? ONE_PIXEL_FRAME_DATA)),
    comment ? joinBytes("\x21\xfe", buildSubBlocks(encodeUtf8(comment))) : [],
    [0x3b],
  );
}

function buildSubBlocks(data: Uint8Array): Uint8Array {
  const subBlocks: Uint8Array[] = [];
  for (let offset = 0; offset < data.length; offset += MAX_SUB_BLOCK_SIZE) {
    const part = data.subarray(offset, offset + MAX_SUB_BLOCK_SIZE);
    subBlocks.push(joinBytes([part.length], part));
  }
  return joinBytes(...subBlocks, [0]);
}
