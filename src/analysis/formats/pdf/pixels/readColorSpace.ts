import {
  type PdfFile,
  type PdfObject,
  PdfStream,
  toArray,
  toDictionary,
  toUnsignedInteger,
} from "../syntax/objects";

export type ColorModel = "gray" | "rgb" | "cmyk" | "lab" | "ink";

/** A colour space whose samples are colour components. Calibration and profiles are ignored. */
export interface DirectColorSpace {
  model: ColorModel;
  /** The minimum and the maximum of each component. */
  ranges: number[];
}

export interface IndexedColorSpace {
  model: "indexed";
  base: DirectColorSpace;
  /** A string or a stream with one byte for each component of each colour. */
  palette: PdfObject;
}

export type ColorSpace = DirectColorSpace | IndexedColorSpace;

export interface UnsupportedColorSpace {
  model: "unsupported";
  name: string;
}

export const GRAY: DirectColorSpace = { model: "gray", ranges: [0, 1] };
const RGB: DirectColorSpace = { model: "rgb", ranges: [0, 1, 0, 1, 0, 1] };
const CMYK: DirectColorSpace = { model: "cmyk", ranges: [0, 1, 0, 1, 0, 1, 0, 1] };
/** A spot colour. The detectors need only its shades, so it is shown as black. */
const INK: DirectColorSpace = { model: "ink", ranges: [0, 1] };
const LIGHTNESS_RANGE = [0, 100];
const DEFAULT_CHROMA_RANGES = [-100, 100, -100, 100];
const SPACES_BY_FAMILY = new Map<PdfObject, DirectColorSpace>([
  ["DeviceGray", GRAY],
  ["CalGray", GRAY],
  ["DeviceRGB", RGB],
  ["CalRGB", RGB],
  ["DeviceCMYK", CMYK],
  ["Separation", INK],
]);
const SPACES_BY_COMPONENT_COUNT = [undefined, GRAY, undefined, RGB, CMYK];

export async function readColorSpace(
  file: PdfFile,
  object: PdfObject,
): Promise<ColorSpace | UnsupportedColorSpace> {
  const [family, baseObject, , palette] = toArray(await file.resolve(object));
  if ((await file.resolve(family)) !== "Indexed") return readDirectColorSpace(file, object);
  const base = await readDirectColorSpace(file, baseObject);
  return base.model === "unsupported" ? base : { model: "indexed", base, palette };
}

export function getComponentCount(colorSpace: ColorSpace): number {
  return colorSpace.model === "indexed" ? 1 : colorSpace.ranges.length / 2;
}

/** Returns undefined unless `object` is an array of `length` numbers. */
export async function readNumbers(
  file: PdfFile,
  object: PdfObject,
  length: number,
): Promise<number[] | undefined> {
  const numbers = toArray(await file.resolve(object)).filter((item) => typeof item === "number");
  return numbers.length === length ? numbers : undefined;
}

async function readDirectColorSpace(
  file: PdfFile,
  object: PdfObject,
): Promise<DirectColorSpace | UnsupportedColorSpace> {
  const [familyObject, parameterObject] = toArray(await file.resolve(object));
  const family = await file.resolve(familyObject);
  const parameter = await file.resolve(parameterObject);
  if (family === "Lab") {
    const rangeObject = toDictionary(parameter).get("Range");
    const chromaRanges = await readNumbers(file, rangeObject, DEFAULT_CHROMA_RANGES.length);
    return {
      model: "lab",
      ranges: [...LIGHTNESS_RANGE, ...(chromaRanges ?? DEFAULT_CHROMA_RANGES)],
    };
  }
  let colorSpace = SPACES_BY_FAMILY.get(family);
  if (family === "DeviceN" && toArray(parameter).length === 1) colorSpace = INK;
  if (family === "ICCBased" && parameter instanceof PdfStream) {
    const componentCount = toUnsignedInteger(await file.resolve(parameter.dictionary.get("N")));
    colorSpace = SPACES_BY_COMPONENT_COUNT[componentCount ?? 0];
  }
  const isKnownFamily = family === "DeviceN" || family === "ICCBased";
  return colorSpace ?? { model: "unsupported", name: isKnownFamily ? family : "ColorSpace" };
}
