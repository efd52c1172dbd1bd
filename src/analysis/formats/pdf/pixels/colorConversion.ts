import type { ColorModel, DirectColorSpace } from "./readColorSpace";

type ConvertColors = (components: Uint8Array, pixels: Uint32Array, ranges: number[]) => void;

/** Phones are little-endian, so a pixel's first byte, red, is its least significant. */
const OPAQUE = 0xff << 24;
const GRAY_TO_RGB = 0x010101;

const CONVERTERS: Record<ColorModel, ConvertColors> = {
  gray: convertGray,
  ink: (components, pixels) =>
    convertGray(
      components.map((tint) => 255 - tint),
      pixels,
    ),
  rgb: convertRgb,
  cmyk: convertCmyk,
  lab: convertLab,
};

/** Fills `pixels` with RGBA from `components`, each scaled from its range to 0 to 255. */
export function convertColors(
  components: Uint8Array,
  pixels: Uint32Array,
  { model, ranges }: DirectColorSpace,
): void {
  CONVERTERS[model](components, pixels, ranges);
}

function convertGray(components: Uint8Array, pixels: Uint32Array): void {
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = OPAQUE | ((components[index] ?? 0) * GRAY_TO_RGB);
  }
}

function convertRgb(components: Uint8Array, pixels: Uint32Array): void {
  const pixelCount = pixels.length;
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 3) {
    const red = components[offset] ?? 0;
    const green = components[offset + 1] ?? 0;
    const blue = components[offset + 2] ?? 0;
    pixels[index] = OPAQUE | (blue << 16) | (green << 8) | red;
  }
}

function convertCmyk(components: Uint8Array, pixels: Uint32Array): void {
  const pixelCount = pixels.length;
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const whiteFraction = 1 - (components[offset + 3] ?? 0) / 255;
    // The shifts truncate, so adding 0.5 rounds.
    const red = (255 - (components[offset] ?? 0)) * whiteFraction + 0.5;
    const green = (255 - (components[offset + 1] ?? 0)) * whiteFraction + 0.5;
    const blue = (255 - (components[offset + 2] ?? 0)) * whiteFraction + 0.5;
    pixels[index] = OPAQUE | (blue << 16) | (green << 8) | red;
  }
}

/** Goes through CIE XYZ to sRGB, and takes the space's white point as that of sRGB. */
function convertLab(components: Uint8Array, pixels: Uint32Array, ranges: number[]): void {
  const [, maxLightness = 0, minA = 0, maxA = 0, minB = 0, maxB = 0] = ranges;
  const pixelCount = pixels.length;
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 3) {
    const lightness = ((components[offset] ?? 0) / 255) * maxLightness;
    const a = minA + ((components[offset + 1] ?? 0) / 255) * (maxA - minA);
    const b = minB + ((components[offset + 2] ?? 0) / 255) * (maxB - minB);
    const compandedY = (lightness + 16) / 116;
    const x = 0.9505 * expandLabComponent(compandedY + a / 500);
    const y = expandLabComponent(compandedY);
    const z = 1.089 * expandLabComponent(compandedY - b / 200);
    const red = encodeSrgb(3.2406 * x - 1.5372 * y - 0.4986 * z);
    const green = encodeSrgb(-0.9689 * x + 1.8758 * y + 0.0415 * z);
    const blue = encodeSrgb(0.0557 * x - 0.204 * y + 1.057 * z);
    pixels[index] = OPAQUE | (blue << 16) | (green << 8) | red;
  }
}

function expandLabComponent(value: number): number {
  return value > 6 / 29 ? value * value * value : (108 / 841) * (value - 4 / 29);
}

function encodeSrgb(intensity: number): number {
  if (intensity >= 1) return 255;
  const value = intensity > 0.0031308 ? 1.055 * intensity ** (1 / 2.4) - 0.055 : 12.92 * intensity;
  return value > 0 ? Math.round(255 * value) : 0;
}
