import type { Evidence } from "../../Evidence";
import type { DecodedImage, DetectorContext, PixelSize } from "../types";
import { findCandidates } from "./findCandidates";
import { MARK_LAYOUTS } from "./layouts/markLayouts";
import type { MarkLayout } from "./layouts/MarkLayout";
import type { ScoredBox } from "./scanPositions";
import { verifyCandidate } from "./verifyCandidate";

interface MarkMatch extends ScoredBox {
  layout: MarkLayout;
}

/** The increase of a threshold that halves the rate of chance matches. */
const SCORE_PER_DOUBLING = 0.02;

/** Returns at most one item: the generator's logo or label that `image` shows. */
export async function detectVisibleMarks(
  image: DecodedImage,
  context: DetectorContext,
): Promise<Evidence[]> {
  const matches = await findMatches(image, context);
  matches.sort((first, second) => second.score - first.score);
  // A vendor's mark can contain the generic label, which then matches too.
  const match = matches.find(({ layout }) => layout.productName) ?? matches[0];
  return match ? [createEvidence(match, image, context)] : [];
}

async function findMatches(
  image: DecodedImage,
  { imageCount, checkCancellation }: DetectorContext,
): Promise<MarkMatch[]> {
  const matches: MarkMatch[] = [];
  for (const layout of listLayouts(image)) {
    const minScore = layout.minScore + SCORE_PER_DOUBLING * Math.log2(imageCount);
    for (const candidate of await findCandidates(image, layout, checkCancellation)) {
      await checkCancellation();
      const match = verifyCandidate(image, layout, candidate.box);
      if (match && match.score >= minScore) matches.push({ ...match, layout });
    }
  }
  return matches;
}

function listLayouts({ width, height }: PixelSize): MarkLayout[] {
  const aspectRatio = Math.max(width / height, height / width);
  return MARK_LAYOUTS.filter(({ minImageAspectRatio = 1 }) => aspectRatio >= minImageAspectRatio);
}

function createEvidence(
  { layout, box }: MarkMatch,
  image: PixelSize,
  { imageOrigin }: DetectorContext,
): Evidence {
  const [width, height, x, y] = [box.width, box.height, box.x, box.y].map(Math.round);
  const videoProductName = imageOrigin === "video_frame" ? layout.videoProductName : undefined;
  return {
    source: "visible_watermark",
    kind: "indication",
    strength: "strong",
    finding: "visible_mark",
    field: "visible_watermark",
    value: `${width} × ${height} px (${x}, ${y})`,
    detectorName: videoProductName ?? layout.productName,
    ...(layout.involvement && { involvement: layout.involvement }),
    region: {
      x: box.x / image.width,
      y: box.y / image.height,
      width: box.width / image.width,
      height: box.height / image.height,
    },
  };
}
