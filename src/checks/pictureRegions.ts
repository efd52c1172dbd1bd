import type { Evidence, RelativeRect } from "../analysis/Evidence";
import { type Check, listGroupEvidence } from "./Check";
import { isScreenshot } from "./copyKinds";

// The preview is the whole image, video frame or PDF image. The picture is the part of the preview
// that the result is about, which is less than the whole only in a screenshot or a similar layout.

export const WHOLE_REGION: RelativeRect = { x: 0, y: 0, width: 1, height: 1 };

const DEFAULT_ASPECT_RATIO = 4 / 3;
/** The context on each side of a mark, as a fraction of the mark's height. */
const CLOSE_UP_MARGIN = 0.5;

/** The item that selects the preview's video frame or PDF image, and the picture inside it. */
export function findPreviewEvidence(check: Check): Evidence | undefined {
  const imageItem = check.evidence.find((item) => item.imageIndex !== undefined);
  const pixelItems = listGroupEvidence(check, "pixels").filter(
    ({ imageIndex }) => imageIndex === imageItem?.imageIndex,
  );
  return pixelItems.find(({ region }) => region) ?? pixelItems[0] ?? imageItem;
}

/** The pixel findings whose regions are valid in the preview, visible marks first. */
export function listPreviewFindings(check: Check): Evidence[] {
  const previewItem = findPreviewEvidence(check);
  return listGroupEvidence(check, "pixels")
    .filter(
      ({ imageIndex, region, frameTimesSec }) =>
        imageIndex === previewItem?.imageIndex &&
        (!region || frameTimesSec?.[0] === previewItem?.frameTimesSec?.[0]),
    )
    .sort((first, second) => Number(!first.region) - Number(!second.region));
}

/** Relative to the preview. Returns null if the picture is the whole preview. */
export function getPictureRegion(check: Check): RelativeRect | null {
  const { coverage, credentials, mediaType, previewDetails, verdict } = check;
  const previewItem = findPreviewEvidence(check);
  if (previewItem?.pictureRegion) return previewItem.pictureRegion;
  if (previewItem?.region || mediaType === "pdf") return null;

  const isAboutWholeFile =
    previewItem || credentials || coverage.cameraName || verdict === "ai_generated";
  if (isAboutWholeFile && !isScreenshot(check)) return null;
  return coverage.pixels.pictureRegion ?? previewDetails?.pictureRegion ?? null;
}

/** Relative to the picture. */
export function getMarkRegion(check: Check): RelativeRect | null {
  const previewItem = findPreviewEvidence(check);
  return previewItem ? getRegionInPicture(previewItem) : null;
}

export function getRegionInPicture(evidence: Evidence): RelativeRect | null {
  const { region, pictureRegion = WHOLE_REGION } = evidence;
  if (!region) return null;
  return {
    x: (region.x - pictureRegion.x) / pictureRegion.width,
    y: (region.y - pictureRegion.y) / pictureRegion.height,
    width: region.width / pictureRegion.width,
    height: region.height / pictureRegion.height,
  };
}

/** The mark with its surroundings inside the picture, relative to a preview of `aspectRatio`. */
export function getCloseUpRegion(check: Check, aspectRatio: number): RelativeRect | null {
  const { region, pictureRegion: bounds = WHOLE_REGION } = findPreviewEvidence(check) ?? {};
  if (!region) return null;

  const marginY = region.height * CLOSE_UP_MARGIN;
  const marginX = marginY / aspectRatio;
  const width = Math.min(region.width + 2 * marginX, bounds.width);
  const height = Math.min(region.height + 2 * marginY, bounds.height);
  return {
    x: Math.max(bounds.x, Math.min(region.x - marginX, bounds.x + bounds.width - width)),
    y: Math.max(bounds.y, Math.min(region.y - marginY, bounds.y + bounds.height - height)),
    width,
    height,
  };
}

export function getPreviewAspectRatio({ previewDetails, width, height }: Check): number {
  return previewDetails?.aspectRatio ?? (width && height ? width / height : DEFAULT_ASPECT_RATIO);
}

export function getPictureAspectRatio(check: Check): number {
  const { width, height } = getPictureRegion(check) ?? WHOLE_REGION;
  return (getPreviewAspectRatio(check) * width) / height;
}
