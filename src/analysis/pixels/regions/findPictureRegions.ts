import type { RelativeRect } from "../../Evidence";
import { convertToRelativeRect } from "../geometry";
import type { DecodedImage, PixelRect, RunModel } from "../types";

const SAMPLED_LINE_COUNT = 12;
/** Tolerates the text and icons of a status bar or a toolbar. */
const MIN_BACKGROUND_SAMPLE_COUNT = 10;
/** In grey levels. Covers JPEG ringing next to the picture's edge. */
const MAX_BACKGROUND_DIFFERENCE = 6;
const MIN_PICTURE_SIDE = 256;
const GREEN_OFFSET = 1;

interface Span {
  start: number;
  length: number;
}

/**
 * Returns the largest picture on a background that has the colour of the top left pixel, or null
 * if `image` has no such border. Reads only a few rows and columns.
 */
export function findPictureRegions([image]: [DecodedImage, ...DecodedImage[]]): PixelRect[] {
  const background = image.readRegion({ x: 0, y: 0, width: 1, height: 1 }).data[GREEN_OFFSET]!;

  const sampledColumns = listSamplePositions({ start: 0, length: image.width }).map(
    (x) => image.readRegion({ x, y: 0, width: 1, height: image.height }).data,
  );
  const rows = findLongestPictureSpan(sampledColumns, background);
  if (rows.length < MIN_PICTURE_SIDE) return [];

  const sampledRows = listSamplePositions(rows).map(
    (y) => image.readRegion({ x: 0, y, width: image.width, height: 1 }).data,
  );
  const columns = findLongestPictureSpan(sampledRows, background);
  if (columns.length < MIN_PICTURE_SIDE) return [];

  if (!hasTwoBorders(rows, image.height) && !hasTwoBorders(columns, image.width)) return [];
  return [{ x: columns.start, y: rows.start, width: columns.length, height: rows.length }];
}

/** Returns the picture inside a screenshot, or null for a plain picture. */
export async function findMainPictureRegion(
  image: DecodedImage,
  _runModel: RunModel,
): Promise<RelativeRect | null> {
  const [region] = findPictureRegions([image]);
  return region ? convertToRelativeRect(region, image) : null;
}

/** A plain area on one side only is usually a sky or a wall. */
function hasTwoBorders({ start, length }: Span, sideLength: number): boolean {
  return start > 0 && start + length < sideLength;
}

function listSamplePositions({ start, length }: Span): number[] {
  return Array.from(
    { length: SAMPLED_LINE_COUNT },
    (_, index) => start + Math.floor(((index + 0.5) * length) / SAMPLED_LINE_COUNT),
  );
}

/** `lines` are parallel RGBA lines of equal length. */
function findLongestPictureSpan(lines: Uint8Array[], background: number): Span {
  const pixelCount = lines[0]!.length / 4;
  let longestSpan: Span = { start: 0, length: 0 };
  let start = 0;
  for (let position = 0; position <= pixelCount; position++) {
    if (position < pixelCount && !isBackground(lines, position, background)) continue;
    if (position - start > longestSpan.length) longestSpan = { start, length: position - start };
    start = position + 1;
  }
  return longestSpan;
}

function isBackground(lines: Uint8Array[], position: number, background: number): boolean {
  const offset = position * 4 + GREEN_OFFSET;
  let sampleCount = 0;
  for (const line of lines) {
    if (Math.abs(line[offset]! - background) <= MAX_BACKGROUND_DIFFERENCE) sampleCount++;
  }
  return sampleCount >= MIN_BACKGROUND_SAMPLE_COUNT;
}
