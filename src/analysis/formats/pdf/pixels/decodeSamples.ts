import type { CheckCancellation } from "../../../cancellation";
import { FormatError } from "../../../errors";
import type { PixelSize, RgbaImage } from "../../../MediaMetadata";
import { convertColors } from "./colorConversion";
import { type ColorSpace, getComponentCount } from "./readColorSpace";

/** How the bytes of an image stream encode its pixels. */
export interface SampleFormat extends PixelSize {
  colorSpace: ColorSpace;
  bitsPerComponent: number;
  /** The image's Decode array: the values of the lowest and the highest sample of each component. */
  decodeRanges: number[] | undefined;
}

/** Converts one row of samples, one byte each. It may overwrite `samples`. */
type ConvertRow = (samples: Uint8Array, pixels: Uint32Array) => void;

const SAMPLE_VALUE_COUNT = 256;
const CANCELLATION_INTERVAL_PIXELS = 32 * 1024;

/** Each row starts at a byte. */
export function getRowLength({ width, colorSpace, bitsPerComponent }: SampleFormat): number {
  return Math.ceil((width * getComponentCount(colorSpace) * bitsPerComponent) / 8);
}

/** `palette` is that of an indexed colour space. Throws FormatError if `bytes` is too short. */
export async function decodeSamples(
  bytes: Uint8Array,
  format: SampleFormat,
  palette: Uint8Array,
  checkCancellation: CheckCancellation,
): Promise<RgbaImage> {
  const { width, height, colorSpace, bitsPerComponent } = format;
  const rowLength = getRowLength(format);
  if (bytes.length < rowLength * height) {
    throw new FormatError(`Image data has ${bytes.length} bytes, expected ${rowLength * height}`);
  }
  const convertRow = createRowConverter(format, palette);
  const samples = new Uint8Array(width * getComponentCount(colorSpace));
  const pixels = new Uint32Array(width * height);
  const rowsPerCheck = Math.ceil(CANCELLATION_INTERVAL_PIXELS / width);
  for (let y = 0; y < height; y++) {
    if (y % rowsPerCheck === 0) await checkCancellation();
    unpackRow(bytes.subarray(y * rowLength, (y + 1) * rowLength), bitsPerComponent, samples);
    convertRow(samples, pixels.subarray(y * width, (y + 1) * width));
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
}

/** Gives each sample one byte. A 16-bit sample keeps its most significant byte. */
function unpackRow(row: Uint8Array, bitsPerComponent: number, samples: Uint8Array): void {
  if (bitsPerComponent === 8) return samples.set(row);
  const keptBitCount = Math.min(bitsPerComponent, 8);
  const mask = 2 ** keptBitCount - 1;
  const sampleCount = samples.length;
  for (let index = 0, bitOffset = 0; index < sampleCount; index++, bitOffset += bitsPerComponent) {
    samples[index] = ((row[bitOffset >> 3] ?? 0) >> (8 - keptBitCount - (bitOffset & 7))) & mask;
  }
}

function createRowConverter(format: SampleFormat, palette: Uint8Array): ConvertRow {
  const { colorSpace } = format;
  const tables = createDecodeTables(format);
  const [firstTable = new Uint8Array(0)] = tables;
  const colors = new Uint32Array(SAMPLE_VALUE_COUNT);
  if (colorSpace.model === "indexed") {
    convertColors(palette, colors, colorSpace.base);
    return createLookupConverter(Uint32Array.from(firstTable, (index) => colors[index] ?? 0));
  }
  if (tables.length === 1) {
    convertColors(firstTable, colors, colorSpace);
    return createLookupConverter(colors);
  }
  const isIdentity = tables.every((table) => table.every((value, sample) => value === sample));
  return (samples, pixels) => {
    if (!isIdentity) applyDecodeTables(samples, tables);
    convertColors(samples, pixels, colorSpace);
  };
}

function createLookupConverter(colorsBySample: Uint32Array): ConvertRow {
  return (samples, pixels) => {
    const pixelCount = pixels.length;
    for (let index = 0; index < pixelCount; index++) {
      pixels[index] = colorsBySample[samples[index] ?? 0] ?? 0;
    }
  };
}

/** For each component, maps a sample to a palette index, or to 0 to 255 across its range. */
function createDecodeTables(format: SampleFormat): Uint8Array[] {
  const { colorSpace, bitsPerComponent } = format;
  const maxSample = 2 ** Math.min(bitsPerComponent, 8) - 1;
  const isIndexed = colorSpace.model === "indexed";
  const ranges = isIndexed ? [0, 255] : colorSpace.ranges;
  const decodeRanges = format.decodeRanges ?? (isIndexed ? [0, maxSample] : ranges);
  return Array.from({ length: getComponentCount(colorSpace) }, (_, componentIndex) => {
    const [min = 0, max = 1] = ranges.slice(2 * componentIndex);
    const [firstValue = 0, lastValue = 1] = decodeRanges.slice(2 * componentIndex);
    return new Uint8Array(SAMPLE_VALUE_COUNT).map((_, sample) => {
      const value = firstValue + (sample / maxSample) * (lastValue - firstValue);
      return Math.round(255 * Math.min(Math.max((value - min) / (max - min), 0), 1));
    });
  });
}

function applyDecodeTables(samples: Uint8Array, tables: Uint8Array[]): void {
  const sampleCount = samples.length;
  const componentCount = tables.length;
  for (const [componentIndex, table] of tables.entries()) {
    for (let index = componentIndex; index < sampleCount; index += componentCount) {
      samples[index] = table[samples[index] ?? 0] ?? 0;
    }
  }
}
