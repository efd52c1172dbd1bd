import { gzipSync } from "node:zlib";

import type { RgbaImage } from "../../src/analysis/pixels/types";
import { encodeUint32BE, encodeUtf8, joinBytes } from "../builders/joinBytes";
import { createPixels, getPixel } from "./createPixels";

export function convertToBits(bytes: Uint8Array): string {
  return [...bytes].map((byte) => byte.toString(2).padStart(8, "0")).join("");
}

/** Writes `text` in the lowest bits, in the layout that `magic` names. */
export function embedStealthPayload(pixels: RgbaImage, magic: string, text: string): RgbaImage {
  const payload = magic.endsWith("comp") ? gzipSync(text) : encodeUtf8(text);
  const bits = convertToBits(joinBytes(magic, encodeUint32BE(payload.length * 8), payload));
  const channels = magic.includes("rgb") ? [0, 1, 2] : [3];

  return createPixels(pixels, (x, y) => {
    const color = getPixel(pixels, x, y);
    channels.forEach((channel, channelIndex) => {
      const bit = bits[(x * pixels.height + y) * channels.length + channelIndex];
      if (bit) color[channel] = (color[channel] & 0xfe) | Number(bit);
    });
    return color;
  });
}

/** Raises the largest band value of each 8 × 8 block to encode one bit. Sides are multiples of 8. */
export function embedDwtDctPayload(pixels: RgbaImage, bits: string): RgbaImage {
  const columnCount = pixels.width / 8;
  const chromaShifts = new Map<string, number>();
  for (let blockIndex = 0; blockIndex < columnCount * (pixels.height / 8); blockIndex++) {
    const cells = Array.from({ length: 16 }, (_, cellIndex) => {
      const x = (blockIndex % columnCount) * 4 + (cellIndex % 4);
      const y = Math.floor(blockIndex / columnCount) * 4 + (cellIndex >> 2);
      return { key: `${x},${y}`, value: computeBandValue(pixels, x, y) };
    });
    const [{ key, value }] = cells.slice(1).sort((first, second) => second.value - first.value);
    const remainder = bits[blockIndex % bits.length] === "1" ? 27 : 9;
    chromaShifts.set(key, ((remainder - (value % 36) + 36) % 36) / 2);
  }
  return shiftChroma(pixels, (x, y) => chromaShifts.get(`${x >> 1},${y >> 1}`) ?? 0);
}

/** Adds two of the 84 `bits` to each 16 × 16 block of a tile of 7 × 6 blocks. */
export function embedByteDancePayload(pixels: RgbaImage, bits: string): RgbaImage {
  return shiftChroma(pixels, (x, y) => {
    const blockIndex = ((y >> 4) % 6) * 7 + ((x >> 4) % 7);
    const getSign = (offset) => (bits[2 * blockIndex + offset] === "1" ? 1 : -1);
    const computeBasis = (u, v) =>
      Math.cos((Math.PI * u * ((x % 16) + 0.5)) / 16) *
      Math.cos((Math.PI * v * ((y % 16) + 0.5)) / 16);
    return (
      getSign(0) * (computeBasis(1, 2) - computeBasis(2, 1)) +
      getSign(1) * (computeBasis(2, 0) - computeBasis(0, 2))
    );
  });
}

function computeBandValue(pixels: RgbaImage, cellX: number, cellY: number): number {
  let chromaSum = 0;
  for (let index = 0; index < 4; index++) {
    const [red, green, blue] = getPixel(pixels, 2 * cellX + (index % 2), 2 * cellY + (index >> 1));
    chromaSum += 128 + 0.492 * (blue - (0.299 * red + 0.587 * green + 0.114 * blue));
  }
  return chromaSum / 2;
}

/** Adds to U and keeps Y and V. */
function shiftChroma(pixels: RgbaImage, getShift: (x: number, y: number) => number): RgbaImage {
  return createPixels(pixels, (x, y) => {
    const [red, green, blue] = getPixel(pixels, x, y);
    const shift = getShift(x, y);
    return [red, green - 0.395 * shift, blue + 2.032 * shift];
  });
}
