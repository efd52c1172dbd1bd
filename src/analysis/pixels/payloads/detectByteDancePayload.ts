import type { DetectorContext } from "../Detector";
import type { DecodedImage, PixelRect, PixelSize } from "../types";
import { computeChromaBand } from "./computeChromaBand";
import { countMatchingBits, type DecodedPayload, type KnownPayload } from "./Payload";

const BLOCK_COLUMN_COUNT = 7;
const BLOCK_ROW_COUNT = 6;
const BLOCK_COUNT = BLOCK_COLUMN_COUNT * BLOCK_ROW_COUNT;
const BIT_COUNT = 2 * BLOCK_COUNT;
const BAND_BLOCK_SIDE = 8;
const BAND_WIDTH = BLOCK_COLUMN_COUNT * BAND_BLOCK_SIDE;
const BAND_HEIGHT = BLOCK_ROW_COUNT * BAND_BLOCK_SIDE;
const TILE_SIZE = { width: 2 * BAND_WIDTH, height: 2 * BAND_HEIGHT };
const SAMPLED_TILE_COUNT = 24;

const PAYLOADS: KnownPayload[] = [
  { detectorName: "Doubao", hex: "190999DBF3A3985EBB4F5", bitCount: BIT_COUNT },
  { detectorName: "Jimeng", hex: "190998DFD3999CD78B4F9", bitCount: BIT_COUNT },
];

/**
 * The two payloads share 69 bits. That of a ByteDance product that marks real photos may be as
 * close, so a match must be nearly exact.
 */
const MIN_MATCHING_BIT_COUNT = 80;

/** Decodes the tile of 112 × 96 pixels that Doubao and Jimeng repeat from the top left corner. */
export async function detectByteDancePayload(
  image: DecodedImage,
  { checkCancellation }: DetectorContext,
): Promise<DecodedPayload[]> {
  const bandSum = new Float32Array(BAND_WIDTH * BAND_HEIGHT);
  for (const tile of sampleTiles(image)) {
    await checkCancellation();
    const { values } = computeChromaBand(image.readRegion(tile), "rgb");
    for (let index = 0; index < values.length; index++) bandSum[index]! += values[index]!;
  }

  const bitScores = scoreBits(bandSum);
  return PAYLOADS.filter(
    (payload) => countMatchingBits(bitScores, payload) >= MIN_MATCHING_BIT_COUNT,
  ).map(({ detectorName, hex }) => ({
    field: "Pixels › ByteDance tile",
    value: `0x${hex}`,
    detectorName,
  }));
}

function sampleTiles({ width, height }: PixelSize): PixelRect[] {
  const columnCount = Math.floor(width / TILE_SIZE.width);
  const tileCount = columnCount * Math.floor(height / TILE_SIZE.height);
  const sampledTileCount = Math.min(tileCount, SAMPLED_TILE_COUNT);
  return Array.from({ length: sampledTileCount }, (_, sampleIndex) => {
    const tileIndex = Math.floor((sampleIndex * tileCount) / sampledTileCount);
    return {
      x: (tileIndex % columnCount) * TILE_SIZE.width,
      y: Math.floor(tileIndex / columnCount) * TILE_SIZE.height,
      ...TILE_SIZE,
    };
  });
}

/** Each block carries two bits. A bit is 1 if a DCT coefficient exceeds its transpose. */
function scoreBits(band: Float32Array): Float64Array {
  const bitScores = new Float64Array(BIT_COUNT);
  for (let blockIndex = 0; blockIndex < BLOCK_COUNT; blockIndex++) {
    bitScores[2 * blockIndex] =
      computeCoefficient(band, blockIndex, 1, 2) - computeCoefficient(band, blockIndex, 2, 1);
    bitScores[2 * blockIndex + 1] =
      computeCoefficient(band, blockIndex, 2, 0) - computeCoefficient(band, blockIndex, 0, 2);
  }
  return bitScores;
}

/** Returns one unnormalised DCT-II coefficient of a block. */
function computeCoefficient(
  band: Float32Array,
  blockIndex: number,
  horizontalFrequency: number,
  verticalFrequency: number,
): number {
  const left = (blockIndex % BLOCK_COLUMN_COUNT) * BAND_BLOCK_SIDE;
  const top = Math.floor(blockIndex / BLOCK_COLUMN_COUNT) * BAND_BLOCK_SIDE;
  let coefficient = 0;
  for (let y = 0; y < BAND_BLOCK_SIDE; y++) {
    for (let x = 0; x < BAND_BLOCK_SIDE; x++) {
      const weight = computeBasis(horizontalFrequency, x) * computeBasis(verticalFrequency, y);
      coefficient += weight * band[(top + y) * BAND_WIDTH + left + x]!;
    }
  }
  return coefficient;
}

function computeBasis(frequency: number, sampleIndex: number): number {
  return Math.cos((Math.PI * frequency * (sampleIndex + 0.5)) / BAND_BLOCK_SIDE);
}
