import type { CheckCancellation } from "../../../cancellation";
import { FormatError } from "../../../errors";
import { type PdfDictionary, toUnsignedInteger } from "../syntax/objects";

const NO_PREDICTOR = 1;
const TIFF_PREDICTOR = 2;
const ROW_FILTERS = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };
const CANCELLATION_INTERVAL_BYTES = 64 * 1024;

/** Undoes the prediction that `parameters` describe. An incomplete last row is dropped. */
export async function reversePredictor(
  bytes: Uint8Array,
  parameters: PdfDictionary,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const predictor = toUnsignedInteger(parameters.get("Predictor")) ?? NO_PREDICTOR;
  if (predictor <= NO_PREDICTOR) return bytes;

  const componentCount = toUnsignedInteger(parameters.get("Colors")) || 1;
  const bitsPerComponent = toUnsignedInteger(parameters.get("BitsPerComponent")) || 8;
  const columnCount = toUnsignedInteger(parameters.get("Columns")) || 1;
  const pixelSize = Math.ceil((componentCount * bitsPerComponent) / 8);
  const rowLength = Math.ceil((componentCount * bitsPerComponent * columnCount) / 8);
  // A PNG predictor prefixes each row with its filter. The TIFF predictor equals the Sub filter.
  const prefixSize = predictor === TIFF_PREDICTOR ? 0 : 1;
  const rowCount = Math.floor(bytes.length / (prefixSize + rowLength));
  const rowsPerCheck = Math.ceil(CANCELLATION_INTERVAL_BYTES / rowLength);

  const output = new Uint8Array(rowCount * rowLength);
  let previousRow = new Uint8Array(0);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    if (rowIndex % rowsPerCheck === 0) await checkCancellation();
    const offset = rowIndex * (prefixSize + rowLength);
    const row = output.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    row.set(bytes.subarray(offset + prefixSize, offset + prefixSize + rowLength));
    const filter = prefixSize === 0 ? ROW_FILTERS.sub : (bytes[offset] ?? ROW_FILTERS.none);
    if (filter !== ROW_FILTERS.none) unfilterRow(filter, row, previousRow, pixelSize);
    previousRow = row;
  }
  return output;
}

function unfilterRow(
  filter: number,
  row: Uint8Array,
  previousRow: Uint8Array,
  pixelSize: number,
): void {
  for (let index = 0; index < row.length; index++) {
    const hasLeftPixel = index >= pixelSize;
    const left = hasLeftPixel ? row[index - pixelSize] : 0;
    const upperLeft = hasLeftPixel ? previousRow[index - pixelSize] : 0;
    row[index] = (row[index] ?? 0) + predictByte(filter, left, previousRow[index], upperLeft);
  }
}

function predictByte(filter: number, left = 0, up = 0, upperLeft = 0): number {
  switch (filter) {
    case ROW_FILTERS.sub:
      return left;
    case ROW_FILTERS.up:
      return up;
    case ROW_FILTERS.average:
      return (left + up) >> 1;
    case ROW_FILTERS.paeth: {
      const leftDistance = Math.abs(up - upperLeft);
      const upDistance = Math.abs(left - upperLeft);
      const upperLeftDistance = Math.abs(left + up - 2 * upperLeft);
      if (leftDistance <= upDistance && leftDistance <= upperLeftDistance) return left;
      return upDistance <= upperLeftDistance ? up : upperLeft;
    }
    default:
      throw new FormatError(`Unknown PNG row filter ${filter}`);
  }
}
