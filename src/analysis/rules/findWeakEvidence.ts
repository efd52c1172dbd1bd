import type { Coverage } from "../Analysis";
import type { Evidence } from "../Evidence";
import type { FileDescription, MediaType } from "../MediaMetadata";
import dimensionRules from "./dimensionRules.json";

/** A generator's native size in landscape form. Sizes of cameras, screens and icons are left out. */
interface DimensionRule {
  width: number;
  height: number;
  generatorHint: string;
}

const DIMENSION_RULES: Partial<Record<MediaType, DimensionRule[]>> = dimensionRules;

const WEAK_INDICATION = { kind: "indication", strength: "weak", detectorName: null } as const;

/** Finds a generator size and missing camera data. Camera data rules out both. */
export function findWeakEvidence(
  description: FileDescription,
  coverage: Pick<Coverage, "cameraName" | "isScreenshot" | "isReencoded">,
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
