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
  // A PNG predictor prefixes each row with its filter.
  const prefixSize = predictor === TIFF_PREDICTOR ? 0 : 1;
  const rowCount = Math.floor(bytes.length / (prefixSize + rowLength));
  const rowsPerCheck = Math.ceil(CANCELLATION_INTERVAL_BYTES / rowLength);

  const output = new Uint8Array(rowCount * rowLength);
  let previousRow = new Uint8Array(rowCount > 0 ? rowLength : 0);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    if (rowIndex % rowsPerCheck === 0) await checkCancellation();
    const offset = rowIndex * (prefixSize + rowLength);
    const row = output.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    row.set(bytes.subarray(offset + prefixSize, offset + prefixSize + rowLength));
    if (predictor !== TIFF_PREDICTOR) unfilterRow(bytes[offset] ?? 0, row, previousRow, pixelSize);
    else if (bitsPerComponent === 8) addLeftBytes(row, pixelSize);
    else addLeftSamples(row, componentCount, bitsPerComponent);
    previousRow = row;
  }
  return output;
}

/** Each filter has a loop of its own, because Hermes does not inline a call for each byte. */
function unfilterRow(
  filter: number,
  row: Uint8Array,
  previousRow: Uint8Array,
  pixelSize: number,
): void {
  switch (filter) {
    case ROW_FILTERS.none:
      return;
    case ROW_FILTERS.sub:
      return addLeftBytes(row, pixelSize);
    case ROW_FILTERS.up:
      return addUpperBytes(row, previousRow);
    case ROW_FILTERS.average:
      return addAverages(row, previousRow, pixelSize);
    case ROW_FILTERS.paeth:
      return addPaethPredictions(row, previousRow, pixelSize);
    default:
      throw new FormatError(`Unknown PNG row filter ${filter}`);
  }
}

function addLeftBytes(row: Uint8Array, pixelSize: number): void {
  const { length } = row;
  for (let index = pixelSize; index < length; index++) {
    row[index] = (row[index] ?? 0) + (row[index - pixelSize] ?? 0);
  }
}

function addUpperBytes(row: Uint8Array, previousRow: Uint8Array): void {
  const { length } = row;
  for (let index = 0; index < length; index++) {
    row[index] = (row[index] ?? 0) + (previousRow[index] ?? 0);
  }
}

function addAverages(row: Uint8Array, previousRow: Uint8Array, pixelSize: number): void {
  const { length } = row;
  for (let index = 0; index < length; index++) {
    const left = index < pixelSize ? 0 : (row[index - pixelSize] ?? 0);
    row[index] = (row[index] ?? 0) + ((left + (previousRow[index] ?? 0)) >> 1);
  }
}

function addPaethPredictions(row: Uint8Array, previousRow: Uint8Array, pixelSize: number): void {
  addUpperBytes(row.subarray(0, pixelSize), previousRow);
  const { length } = row;
  for (let index = pixelSize; index < length; index++) {
    const left = row[index - pixelSize] ?? 0;
    const up = previousRow[index] ?? 0;
    const upperLeft = previousRow[index - pixelSize] ?? 0;
    // The prediction is the neighbour nearest to `left + up - upperLeft`, by squared distance.
    const leftError = (up - upperLeft) * (up - upperLeft);
    const upError = (left - upperLeft) * (left - upperLeft);
    const upperLeftError = (left + up - 2 * upperLeft) * (left + up - 2 * upperLeft);
    let prediction = upError <= upperLeftError ? up : upperLeft;
    if (leftError <= upError && leftError <= upperLeftError) prediction = left;
    row[index] = (row[index] ?? 0) + prediction;
  }
}

/** The TIFF predictor works on samples, which here have 1, 2, 4 or 16 bits. */
function addLeftSamples(row: Uint8Array, componentCount: number, bitsPerComponent: number): void {
  const pixelBitCount = componentCount * bitsPerComponent;
  const mask = 2 ** bitsPerComponent - 1;
  // Every sample lies within the 16 bits that start at its first byte.
  const getShift = (bitOffset: number): number => 16 - bitsPerComponent - (bitOffset & 7);
  const readWord = (index: number): number => ((row[index] ?? 0) << 8) | (row[index + 1] ?? 0);
  for (let bitOffset = pixelBitCount; bitOffset < row.length * 8; bitOffset += bitsPerComponent) {
    const leftBitOffset = bitOffset - pixelBitCount;
    const left = readWord(leftBitOffset >> 3) >> getShift(leftBitOffset);
    const index = bitOffset >> 3;
    const shift = getShift(bitOffset);
    const sample = ((readWord(index) >> shift) + left) & mask;
    const word = (readWord(index) & ~(mask << shift)) | (sample << shift);
    row[index] = word >> 8;
    if (bitsPerComponent === 16) row[index + 1] = word;
  }
}
