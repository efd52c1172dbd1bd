import type { Evidence, EvidenceStrength } from "../Evidence";
import type { ImageLocation } from "./selectImages";

const DESCENDING_STRENGTHS: EvidenceStrength[] = ["strong", "moderate", "weak"];

export interface ImageEvidence {
  location: ImageLocation;
  evidence: Evidence[];
}

/**
 * Returns one indication for each fact, at its highest strength. Two moderate indications give
 * Likely AI, which statistics alone must not reach, so all but the first become weak.
 */
export function mergeEvidence(images: ImageEvidence[]): Evidence[] {
  const items = images.flatMap(({ location, evidence }) =>
    evidence.map((item) => addLocation(item, location)),
  );
  const mergedItems = DESCENDING_STRENGTHS.flatMap((strength) =>
    items.filter((item) => item.strength === strength),
  )
    .filter((item, _, sortedItems) => item === sortedItems.find((other) => isSameFact(item, other)))
    .map((item) => addRepeatedFrameTimes(item, items));

  const firstModerateItem = mergedItems.find((item) => item.strength === "moderate");
  return mergedItems.map((item) => ({
    ...item,
    kind: "indication",
    strength: item.strength === "moderate" && item !== firstModerateItem ? "weak" : item.strength,
  }));
}

function addLocation(item: Evidence, { frameTimeSec, pageNumber }: ImageLocation): Evidence {
  if (frameTimeSec !== undefined) return { ...item, frameTimesSec: [frameTimeSec] };
  if (pageNumber !== undefined) return { ...item, pageNumber };
  return item;
}

function addRepeatedFrameTimes(item: Evidence, items: Evidence[]): Evidence {
  if (!item.frameTimesSec) return item;
  const repeats = items.filter(
    (other) => isSameFact(item, other) && other.strength === item.strength,
  );
  return { ...item, frameTimesSec: repeats.flatMap((repeat) => repeat.frameTimesSec ?? []) };
}

function isSameFact(first: Evidence, second: Evidence): boolean {
  return first.finding === second.finding && first.detectorName === second.detectorName;
}
