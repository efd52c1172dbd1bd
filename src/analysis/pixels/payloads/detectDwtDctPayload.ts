import type { CheckCancellation } from "../../cancellation";
import type { DetectorContext } from "../Detector";
import type { DecodedImage } from "../types";
import { computeChromaBand, type ChannelOrder, type ChromaBand } from "./computeChromaBand";
import { countMatchingBits, type DecodedPayload, type KnownPayload } from "./Payload";

const PAYLOADS: (KnownPayload & { text?: string })[] = [
  {
    detectorName: "Stable Diffusion",
    hex: "537461626C65446966667573696F6E5631",
    bitCount: 136,
    text: "StableDiffusionV1",
  },
  { detectorName: "Stable Diffusion 2", hex: "53445632", bitCount: 32, text: "SDV2" },
  { detectorName: "Stable Diffusion XL", hex: "B3EC907BB19E", bitCount: 48 },
  // The FLUX writer drops the two leading zeros.
  { detectorName: "FLUX", hex: "2AFE879CF52E", bitCount: 46 },
];

/** The diffusers library exchanged red and blue until April 2024. */
const CHANNEL_ORDERS: ChannelOrder[] = ["rgb", "bgr"];
/** The encoder refuses smaller images. */
const MIN_PIXEL_COUNT = 256 * 256;
const BLOCK_SIDE = 8;
const BAND_BLOCK_SIDE = BLOCK_SIDE / 2;
/** Gives 30 blocks to each bit of the longest payload. */
const SAMPLED_BLOCK_COUNT = 4096;
const QUANTIZATION_STEP = 36;
/** Random bits reach this with a probability below 3 in 10 million for each payload. */
const MIN_Z_SCORE = 5;

interface BlockRow {
  /** In the row-major order of the whole image. Block `n` carries bit `n mod bitCount`. */
  firstBlockIndex: number;
  blockScores: number[];
}

/** Decodes the `dwtDct` method of the invisible-watermark package. Despite its name it has no DCT. */
export async function detectDwtDctPayload(
  image: DecodedImage,
  { checkCancellation }: DetectorContext,
): Promise<DecodedPayload[]> {
  if (image.width * image.height < MIN_PIXEL_COUNT) return [];

  for (const channelOrder of CHANNEL_ORDERS) {
    const rows = await sampleBlockRows(image, channelOrder, checkCancellation);
    const payload = PAYLOADS.find((candidate) => hasPayload(rows, candidate));
    if (payload) {
      const { detectorName, hex, text = `0x${hex}` } = payload;
      return [{ field: "Pixels › dwtDct", value: text, detectorName }];
    }
  }
  return [];
}

async function sampleBlockRows(
  image: DecodedImage,
  channelOrder: ChannelOrder,
  checkCancellation: CheckCancellation,
): Promise<BlockRow[]> {
  const columnCount = Math.floor(image.width / BLOCK_SIDE);
  const rowCount = Math.floor(image.height / BLOCK_SIDE);
  const sampledRowCount = Math.min(rowCount, Math.ceil(SAMPLED_BLOCK_COUNT / columnCount));
  const rowSize = { width: columnCount * BLOCK_SIDE, height: BLOCK_SIDE };

  const rows: BlockRow[] = [];
  for (let sampleIndex = 0; sampleIndex < sampledRowCount; sampleIndex++) {
    await checkCancellation();
    const rowIndex = Math.floor(((sampleIndex + 0.5) * rowCount) / sampledRowCount);
    const pixels = image.readRegion({ x: 0, y: rowIndex * BLOCK_SIDE, ...rowSize });
    const band = computeChromaBand(pixels, channelOrder);
    rows.push({
      firstBlockIndex: rowIndex * columnCount,
      blockScores: Array.from({ length: columnCount }, (_, index) => scoreBlock(band, index)),
    });
  }
  return rows;
}

/**
 * The encoder moves the block's largest value, not counting its first, to a quarter of
 * QUANTIZATION_STEP for a 0 and to three quarters for a 1. Those score -1 and 1.
 */
function scoreBlock({ values, width }: ChromaBand, columnIndex: number): number {
  let largestValue = 0;
  for (let y = 0; y < BAND_BLOCK_SIDE; y++) {
    for (let x = y === 0 ? 1 : 0; x < BAND_BLOCK_SIDE; x++) {
      const value = values[y * width + columnIndex * BAND_BLOCK_SIDE + x]!;
      if (value > largestValue) largestValue = value;
    }
  }
  return -Math.sin((2 * Math.PI * largestValue) / QUANTIZATION_STEP);
}

function hasPayload(rows: BlockRow[], payload: KnownPayload): boolean {
  const { bitCount } = payload;
  const scoreSums = new Float64Array(bitCount);
  const blockCounts = new Uint32Array(bitCount);
  for (const { firstBlockIndex, blockScores } of rows) {
    blockScores.forEach((score, columnIndex) => {
      const bitIndex = (firstBlockIndex + columnIndex) % bitCount;
      scoreSums[bitIndex]! += score;
      blockCounts[bitIndex]! += 1;
    });
  }
  const bitScores = scoreSums.map((sum, bitIndex) => sum / Math.max(1, blockCounts[bitIndex]!));
  const zScore = (2 * countMatchingBits(bitScores, payload) - bitCount) / Math.sqrt(bitCount);
  return zScore >= MIN_Z_SCORE;
}
