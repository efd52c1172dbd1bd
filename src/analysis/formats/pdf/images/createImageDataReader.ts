import { Budget, MAX_METADATA_BLOCK_BYTES } from "../../../limits";
import type { EmbeddedImage, PixelSize } from "../../../MediaMetadata";
import { decodeSamples, getRowLength, type SampleFormat } from "../pixels/decodeSamples";
import {
  type ColorSpace,
  getComponentCount,
  GRAY,
  readColorSpace,
  readNumbers,
} from "../pixels/readColorSpace";
import { isSupportedFilter, JPEG_FILTER, listFilterNames, readStream } from "../streams/readStream";
import {
  type PdfFile,
  type PdfObject,
  PdfStream,
  toArray,
  toUnsignedInteger,
} from "../syntax/objects";

type ImageDataReader = Pick<EmbeddedImage, "readImageData" | "unsupportedEncoding">;

const UNSUPPORTED_FILTER_NAMES = new Map<PdfObject, string>([
  ["JPXDecode", "JPEG 2000"],
  ["JBIG2Decode", "JBIG2"],
  ["CCITTFaxDecode", "CCITT"],
]);
const BIT_DEPTHS = [1, 2, 4, 8, 16];
/** Samples are decoded in JavaScript, which holds them and four bytes a pixel at once. */
const MAX_SAMPLED_PIXEL_COUNT = 32 * 1024 * 1024;
const MAX_SAMPLE_BYTES = 2 * MAX_METADATA_BLOCK_BYTES;

/** Returns a function that decodes the image, or else the name of what prevents that. */
export async function createImageDataReader(
  file: PdfFile,
  stream: PdfStream,
  size: PixelSize,
): Promise<ImageDataReader> {
  const getEntry = (key: string): Promise<PdfObject> => file.resolve(stream.dictionary.get(key));
  const filterNames = await listFilterNames(file, stream);
  if (!filterNames.every(isSupportedFilter)) {
    const filterName = filterNames.find((name) => !isSupportedFilter(name));
    return { unsupportedEncoding: UNSUPPORTED_FILTER_NAMES.get(filterName) ?? "Filter" };
  }

  const isStencil = (await getEntry("ImageMask")) === true;
  const colorSpace = isStencil ? GRAY : await readColorSpace(file, await getEntry("ColorSpace"));
  const decodeArray = await getEntry("Decode");
  if (filterNames.includes(JPEG_FILTER)) {
    // JPEG decoders take CMYK samples as inverted, which a PDF states in its Decode array.
    if (colorSpace.model === "cmyk" && toArray(decodeArray)[0] !== 1) {
      return { unsupportedEncoding: "CMYK JPEG" };
    }
    return {
      readImageData: async () => ({ encoding: "jpeg", bytes: await readPixelStream(file, stream) }),
    };
  }

  if (colorSpace.model === "unsupported") return { unsupportedEncoding: colorSpace.name };
  const bitsPerComponent = isStencil ? 1 : toUnsignedInteger(await getEntry("BitsPerComponent"));
  return createSampleReader(file, stream, {
    ...size,
    colorSpace,
    bitsPerComponent: bitsPerComponent ?? 8,
    decodeRanges: await readNumbers(file, decodeArray, 2 * getComponentCount(colorSpace)),
  });
}

function createSampleReader(
  file: PdfFile,
  stream: PdfStream,
  format: SampleFormat,
): ImageDataReader {
  const { width, height, bitsPerComponent } = format;
  const isSupported =
    BIT_DEPTHS.includes(bitsPerComponent) &&
    width * height > 0 &&
    width * height <= MAX_SAMPLED_PIXEL_COUNT &&
    getRowLength(format) * height <= MAX_SAMPLE_BYTES;
  if (!isSupported) return { unsupportedEncoding: `${width} × ${height}, ${bitsPerComponent} bit` };
  return {
    async readImageData() {
      const palette = await readPalette(file, format.colorSpace);
      const bytes = await readPixelStream(file, stream);
      const image = await decodeSamples(bytes, format, palette, file.checkCancellation);
      return { encoding: "rgba", image };
    },
  };
}

async function readPalette(file: PdfFile, colorSpace: ColorSpace): Promise<Uint8Array> {
  const palette = colorSpace.model === "indexed" && (await file.resolve(colorSpace.palette));
  if (palette instanceof PdfStream) return readPixelStream(file, palette);
  return palette instanceof Uint8Array ? palette : new Uint8Array(0);
}

/** Each image has a budget of its own, for its stored and its decompressed bytes. */
function readPixelStream(file: PdfFile, stream: PdfStream): Promise<Uint8Array> {
  const budget = new Budget(MAX_METADATA_BLOCK_BYTES + MAX_SAMPLE_BYTES);
  return readStream(file, stream, { budget });
}
