import { ByteBudget } from "../../../bytes/ByteBudget";
import type { CheckCancellation } from "../../../cancellation";
import { FormatError } from "../../../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../../../limits";
import type { EmbeddedImage } from "../../../MediaMetadata";
import type { PixelSize, RgbaImage } from "../../../pixels/types";
import type { PdfFile } from "../PdfFile";
import { isSupportedFilter, JPEG_FILTER, listFilterNames, readStream } from "../streams/readStream";
import { type PdfObject, PdfStream, toArray } from "../syntax/objects";

type ComponentCount = 1 | 3;

const COMPONENT_COUNTS = new Map<PdfObject, ComponentCount>([
  ["DeviceGray", 1],
  ["CalGray", 1],
  ["DeviceRGB", 3],
  ["CalRGB", 3],
]);
const RGBA_PIXEL_SIZE = 4;
const OPAQUE = 255;

/** Returns undefined unless the image is a JPEG, or 8-bit grey or RGB within the size limit. */
export async function createImageDataReader(
  file: PdfFile,
  stream: PdfStream,
  size: PixelSize,
): Promise<EmbeddedImage["readImageData"]> {
  const filterNames = await listFilterNames(file, stream);
  if (!filterNames.every(isSupportedFilter)) return undefined;
  if (filterNames.includes(JPEG_FILTER)) {
    return async () => ({ encoding: "jpeg", bytes: await readPixelStream(file, stream) });
  }

  if ((await file.resolve(stream.dictionary.get("BitsPerComponent"))) !== 8) return undefined;
  const componentCount = await readComponentCount(file, stream.dictionary.get("ColorSpace"));
  if (!componentCount) return undefined;
  const sampleCount = size.width * size.height * componentCount;
  if (sampleCount === 0 || sampleCount > MAX_METADATA_BLOCK_BYTES) return undefined;

  return async () => {
    const samples = await readPixelStream(file, stream);
    if (samples.length < sampleCount) {
      throw new FormatError(`Image has ${samples.length} samples, expected ${sampleCount}`);
    }
    const image = await convertToRgba(samples, size, componentCount, file.checkCancellation);
    return { encoding: "rgba", image };
  };
}

/** Each image has a budget of its own, for its stored and its inflated bytes. */
function readPixelStream(file: PdfFile, stream: PdfStream): Promise<Uint8Array> {
  return readStream(file, stream, { budget: new ByteBudget(2 * MAX_METADATA_BLOCK_BYTES) });
}

async function readComponentCount(
  file: PdfFile,
  colorSpace: PdfObject,
): Promise<ComponentCount | undefined> {
  const [family, parameter] = toArray(await file.resolve(colorSpace));
  if (family !== "ICCBased") return COMPONENT_COUNTS.get(family);
  const profile = await file.resolve(parameter);
  const count = profile instanceof PdfStream ? profile.dictionary.get("N") : undefined;
  return count === 1 || count === 3 ? count : undefined;
}

async function convertToRgba(
  samples: Uint8Array,
  { width, height }: PixelSize,
  componentCount: ComponentCount,
  checkCancellation: CheckCancellation,
): Promise<RgbaImage> {
  const data = new Uint8Array(width * height * RGBA_PIXEL_SIZE).fill(OPAQUE);
  // A grey sample is read three times.
  const componentStep = componentCount === 1 ? 0 : 1;
  let sampleIndex = 0;
  let dataIndex = 0;
  for (let y = 0; y < height; y++) {
    await checkCancellation();
    for (let x = 0; x < width; x++) {
      data[dataIndex] = samples[sampleIndex] ?? 0;
      data[dataIndex + 1] = samples[sampleIndex + componentStep] ?? 0;
      data[dataIndex + 2] = samples[sampleIndex + 2 * componentStep] ?? 0;
      sampleIndex += componentCount;
      dataIndex += RGBA_PIXEL_SIZE;
    }
  }
  return { width, height, data };
}
