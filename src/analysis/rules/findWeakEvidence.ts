import type { Coverage } from "../Analysis";
import type { Evidence } from "../Evidence";
import type { FileDescription, MediaType, VideoTiming } from "../MediaMetadata";
import clipLengthRules from "./clipLengthRules.json";
import dimensionRules from "./dimensionRules.json";

/** A generator's native size in landscape form. Sizes of cameras, screens and icons are left out. */
interface DimensionRule {
  width: number;
  height: number;
  generatorHint: string;
}

/** A generator's clip lengths. Whole seconds at 25 or 30 fps are left out: editors write those. */
interface ClipLengthRule {
  frameRate: number;
  frameCounts: number[];
  generatorHint: string;
}

const DIMENSION_RULES: Partial<Record<MediaType, DimensionRule[]>> = dimensionRules;
const CLIP_LENGTH_RULES: ClipLengthRule[] = clipLengthRules;

/** Admits rounded timestamps, and separates 24 fps from the 23.976 fps of film and television. */
const FRAME_RATE_TOLERANCE = 0.01;

const WEAK_INDICATION = { kind: "indication", strength: "weak", detectorName: null } as const;

/** Finds a generator's size or clip length, and missing camera data. Camera data rules out all. */
export function findWeakEvidence(
  description: FileDescription,
  coverage: Pick<Coverage, "cameraName" | "isScreenshot" | "isReencoded">,
  videoTiming?: VideoTiming,
): Evidence[] {
  if (coverage.cameraName) return [];

  const evidence: Evidence[] = [];
  if (hasGeneratorSize(description)) {
    evidence.push({
      ...WEAK_INDICATION,
      source: "dimensions",
      finding: "generator_size",
      field: `${description.format.toUpperCase()} › width × height`,
      value: `${description.width} × ${description.height}`,
    });
  }
  if (description.mediaType === "video" && videoTiming && hasGeneratorLength(videoTiming)) {
    evidence.push({
      ...WEAK_INDICATION,
      source: "dimensions",
      finding: "generator_length",
      field: `${description.format.toUpperCase()} › frame count, frame rate`,
      value: `${videoTiming.frameCount}, ${Math.round(videoTiming.frameRate)} fps`,
      videoTiming,
    });
  }
  if (description.mediaType === "image" && !coverage.isScreenshot && !coverage.isReencoded) {
    evidence.push({
      ...WEAK_INDICATION,
      source: "missing_camera",
      finding: "missing_camera",
      field: "EXIF › Make, Model",
      value: "",
    });
  }
  return evidence;
}

function hasGeneratorSize({ mediaType, width = 0, height = 0 }: FileDescription): boolean {
  const longSide = Math.max(width, height);
  const shortSide = Math.min(width, height);
  const rules = DIMENSION_RULES[mediaType] ?? [];
  return rules.some((rule) => rule.width === longSide && rule.height === shortSide);
}

function hasGeneratorLength({ frameCount, frameRate }: VideoTiming): boolean {
  return CLIP_LENGTH_RULES.some(
    (rule) =>
      Math.abs(rule.frameRate - frameRate) <= FRAME_RATE_TOLERANCE &&
      rule.frameCounts.includes(frameCount),
  );
}
