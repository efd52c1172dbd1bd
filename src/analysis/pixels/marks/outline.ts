import { computeGradients, type LumaImage } from "./gradients";
import templates from "./templates.json";

/** A template has one hexadecimal digit a pixel, and a 1 px border that is not part of the mark. */
export type TemplateName = keyof typeof templates;

export interface EdgePoint {
  /** Fractions of the mark's width and height. */
  x: number;
  y: number;
  /** The unit vector towards the brighter side. */
  normalX: number;
  normalY: number;
}

const LUMA_PER_DIGIT = 17;
const BORDER = 1;
const SAMPLES_PER_AXIS = 4;
/** The weakest edge that belongs to an outline, as a fraction of the strongest. */
const MIN_RELATIVE_MAGNITUDE = 0.4;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

const outlineCache = new Map<string, EdgePoint[]>();

export function getAspectRatio(templateName: TemplateName): number {
  const rows = templates[templateName];
  return (rows[0]!.length - 2 * BORDER) / (rows.length - 2 * BORDER);
}

/**
 * Returns the edges that the template shows when it is `height` pixels high. Any prefix of the
 * result is spread over the whole mark.
 */
export function getOutline(templateName: TemplateName, height: number): EdgePoint[] {
  const cacheKey = `${templateName} ${Math.round(height)}`;
  let outline = outlineCache.get(cacheKey);
  if (!outline) {
    outline = interleavePoints(listEdgePoints(renderTemplate(templateName, Math.round(height))));
    outlineCache.set(cacheKey, outline);
  }
  return outline;
}

/** Resamples the mark and keeps the border at BORDER pixels. */
function renderTemplate(templateName: TemplateName, markHeight: number): LumaImage {
  const rows = templates[templateName].map((row) => [...row].map((digit) => parseInt(digit, 16)));
  const markWidth = Math.round(markHeight * getAspectRatio(templateName));
  const resampledRows = rows.map((row) => resampleLine(row, markWidth));
  const width = markWidth + 2 * BORDER;
  const height = markHeight + 2 * BORDER;
  const values = new Float32Array(width * height);
  for (let x = 0; x < width; x++) {
    const column = resampledRows.map((row) => row[x]!);
    resampleLine(column, markHeight).forEach((value, y) => {
      values[y * width + x] = value * LUMA_PER_DIGIT;
    });
  }
  return { width, height, values };
}

function resampleLine(line: number[], markLength: number): number[] {
  const scale = (line.length - 2 * BORDER) / markLength;
  return Array.from({ length: markLength + 2 * BORDER }, (_, index) => {
    let sum = 0;
    for (let sample = 0.5; sample < SAMPLES_PER_AXIS; sample++) {
      const sourceIndex = Math.floor(BORDER + (index - BORDER + sample / SAMPLES_PER_AXIS) * scale);
      sum += line[Math.min(Math.max(sourceIndex, 0), line.length - 1)]!;
    }
    return sum / SAMPLES_PER_AXIS;
  });
}

function listEdgePoints(image: LumaImage): EdgePoint[] {
  const { width, height, horizontal, vertical } = computeGradients(image);
  const magnitudes = horizontal.map((value, index) => Math.hypot(value, vertical[index]!));
  const minMagnitude = MIN_RELATIVE_MAGNITUDE * Math.max(...magnitudes);
  const points: EdgePoint[] = [];
  magnitudes.forEach((magnitude, index) => {
    if (magnitude < minMagnitude) return;
    points.push({
      x: ((index % width) + 0.5 - BORDER) / (width - 2 * BORDER),
      y: (Math.floor(index / width) + 0.5 - BORDER) / (height - 2 * BORDER),
      normalX: horizontal[index]! / magnitude,
      normalY: vertical[index]! / magnitude,
    });
  });
  return points;
}

/** Orders `points` by a low-discrepancy sequence. */
function interleavePoints(points: EdgePoint[]): EdgePoint[] {
  return points
    .map((point, index) => ({ point, rank: (index * GOLDEN_RATIO) % 1 }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ point }) => point);
}
