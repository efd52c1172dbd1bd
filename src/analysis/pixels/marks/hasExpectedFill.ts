import type { PixelRect, RgbaImage, Tensor } from "../types";
import type { MarkCandidate } from "./findCandidates";
import type { ColorSample, Range, Rgb } from "./markLayouts";

/** A position in pixels, with the unit vector towards the inside of the mark. */
interface EdgePoint {
  x: number;
  y: number;
  normalX: number;
  normalY: number;
}

/** Any prefix of the outline is spread over the whole mark. */
const EDGE_POINT_COUNT = 96;
/** Pixels between an edge and the samples on its two sides, which clears the edge's blur. */
const SAMPLE_DISTANCE = 2;
const MAX_CHROMA_INCREASE = 8;
/** JPEG stores colour at half resolution, so adjacent cells mix. */
const MAX_CHANNEL_ERROR = 48;
/** The distance at which a glow or a ray is measured, as a fraction of the mark's height. */
const GLOW_DISTANCE = 0.12;
/** The limit for core, glow and rays together, as a fraction of the luma step across the edge. */
const MAX_EXCESS_LIGHT = 0.42;
/** Rounding noise in luma levels. On a nearly white background it is as large as the step. */
const LUMA_NOISE = 3;

/** Tests the colours of a candidate in `pixels`. Each row of `outline` is an EdgePoint. */
export function hasExpectedFill(
  pixels: RgbaImage,
  { layout: { fill }, box, isMirrored }: MarkCandidate,
  outline: Tensor,
): boolean {
  if (!fill) return true;
  if ("colorSamples" in fill) {
    const samples = fill.colorSamples.map((sample) =>
      isMirrored ? { ...sample, x: 1 - sample.x } : sample,
    );
    return hasColors(pixels, box, samples);
  }
  const points = Array.from({ length: EDGE_POINT_COUNT }, (_, index): EdgePoint => {
    const [x = 0, y = 0, normalX = 0, normalY = 0] = outline.data.subarray(
      4 * index,
      4 * index + 4,
    );
    return { x, y, normalX, normalY };
  });
  if (!isTranslucentWhite(pixels, points, fill.opacity)) return false;
  return !fill.isUniform || !isLightSource(pixels, box, points);
}

/** White at opacity α gives α · 255 + (1 − α) · background, which never increases chroma. */
function isTranslucentWhite(
  pixels: RgbaImage,
  points: EdgePoint[],
  [minOpacity, maxOpacity]: Range,
): boolean {
  const opacities: number[] = [];
  const chromaIncreases: number[] = [];
  for (const point of points) {
    const inside = getColorAtDepth(pixels, point, SAMPLE_DISTANCE);
    const outside = getColorAtDepth(pixels, point, -SAMPLE_DISTANCE);
    const outsideLuma = computeLuma(outside);
    opacities.push((computeLuma(inside) - outsideLuma) / Math.max(255 - outsideLuma, 1));
    chromaIncreases.push(computeChroma(inside) - computeChroma(outside));
  }
  const opacity = computeMedian(opacities);
  return (
    opacity >= minOpacity &&
    opacity <= maxOpacity &&
    computeMedian(chromaIncreases) <= MAX_CHROMA_INCREASE
  );
}

/**
 * A drawn shape is one step in brightness that ends at its outline. A glint, a flare or a star
 * filter has the same contours, but it also has a brighter core, a glow or rays beyond the tips.
 */
function isLightSource(pixels: RgbaImage, box: PixelRect, points: EdgePoint[]): boolean {
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  const glowDistance = SAMPLE_DISTANCE + GLOW_DISTANCE * box.height;

  function getLumaAtDepth(point: EdgePoint, depth: number): number {
    return computeLuma(getColorAtDepth(pixels, point, depth));
  }

  function getLumaAtAngle(radius: number, degrees: number): number {
    const angle = (degrees * Math.PI) / 180;
    const x = centerX + radius * Math.cos(angle);
    return computeLuma(getColor(pixels, x, centerY + radius * Math.sin(angle)));
  }

  function computeStep(innerDepth: number, outerDepth: number): number {
    return computeMedian(
      points.map((point) => getLumaAtDepth(point, innerDepth) - getLumaAtDepth(point, outerDepth)),
    );
  }

  const edgeStep = computeStep(SAMPLE_DISTANCE, -SAMPLE_DISTANCE);
  const rimLuma = computeMedian(points.map((point) => getLumaAtDepth(point, SAMPLE_DISTANCE)));
  const rayRadius = box.height / 2 + glowDistance;
  const rayContrasts = [0, 90, 180, 270].map(
    (degrees) =>
      getLumaAtAngle(rayRadius, degrees) -
      Math.max(getLumaAtAngle(rayRadius, degrees - 15), getLumaAtAngle(rayRadius, degrees + 15)),
  );
  const core = Math.max(0, getLumaAtAngle(0, 0) - rimLuma);
  const glow = Math.max(0, computeStep(-SAMPLE_DISTANCE, -glowDistance));
  const rays = Math.max(0, computeMedian(rayContrasts));
  return core + glow + rays > MAX_EXCESS_LIGHT * edgeStep + LUMA_NOISE;
}

function hasColors(pixels: RgbaImage, box: PixelRect, samples: ColorSample[]): boolean {
  return samples.every(({ x, y, color }) =>
    getColor(pixels, box.x + x * box.width, box.y + y * box.height).every(
      (value, channel) => Math.abs(value - color[channel]!) <= MAX_CHANNEL_ERROR,
    ),
  );
}

/** A negative `depth` is outside the mark. */
function getColorAtDepth(pixels: RgbaImage, point: EdgePoint, depth: number): Rgb {
  return getColor(pixels, point.x + depth * point.normalX, point.y + depth * point.normalY);
}

function getColor({ width, height, data }: RgbaImage, x: number, y: number): Rgb {
  const column = Math.min(Math.max(Math.floor(x), 0), width - 1);
  const row = Math.min(Math.max(Math.floor(y), 0), height - 1);
  const offset = (row * width + column) * 4;
  return [data[offset]!, data[offset + 1]!, data[offset + 2]!];
}

function computeLuma([red, green, blue]: Rgb): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

function computeChroma(color: Rgb): number {
  return Math.max(...color) - Math.min(...color);
}

function computeMedian(values: number[]): number {
  return Float32Array.from(values).sort()[Math.floor(values.length / 2)]!;
}
