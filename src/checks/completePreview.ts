import type { RelativeRect } from "../analysis/Evidence";
import type { EmbeddedImage } from "../analysis/MediaMetadata";
import type { DecodedImage, PixelPlatform } from "../analysis/pixels/types";
import { logFailure } from "../services/logFailure";
import { THUMBNAIL_MAX_SIDE, type ThumbnailService } from "../services/ThumbnailService";
import type { Check, PreviewDetails } from "./Check";
import { getCopyKind, isScreenshot } from "./copyKinds";
import {
  decodePreview,
  readScaledRegion,
  withImage,
  type Preview,
  type PreviewServices,
} from "./createPreview";
import {
  findPreviewEvidence,
  getCloseUpRegion,
  getPictureRegion,
  getPreviewAspectRatio,
  WHOLE_REGION,
} from "./pictureRegions";

/** The picture inside a screenshot gets THUMBNAIL_MAX_SIDE, up to this size for the whole. */
const SCREENSHOT_MAX_SIDE = 2560;
const CLOSE_UP_MAX_SIDE = 400;
const FRAME_MAX_SIDE = 176;
/** Height over width. A chat removes a screenshot's label and name, but not its shape. */
const MIN_SCREENSHOT_CANDIDATE_RATIO = 1.75;
/** Without evidence, a PDF shows neither an icon nor an image that takes seconds to inflate. */
const MIN_COVER_IMAGE_SIDE = 128;
const MAX_COVER_IMAGE_PIXEL_COUNT = 4_200_000;

export type PreviewFrames = NonNullable<PreviewDetails["frames"]>;

interface CompletionRequest {
  check: Check;
  fileUri: string;
  /** The preview that Analysing showed. */
  firstPreview: Preview;
  documentImages: EmbeddedImage[];
  frames: PreviewFrames;
}

interface CompletedPreview {
  imageUri: string | null;
  details: PreviewDetails | null;
}

/** Wraps `platform`, and appends a small copy of each decoded video frame to `frames`. */
export function recordFrames(
  platform: PixelPlatform,
  thumbnails: ThumbnailService,
  frames: PreviewFrames,
): PixelPlatform {
  async function recordFrame(image: DecodedImage, timeSec: number): Promise<void> {
    const uri = await thumbnails.encodeDataUri(
      readScaledRegion(image, WHOLE_REGION, FRAME_MAX_SIDE),
    );
    frames.push({ timeSec, uri });
  }

  return {
    ...platform,
    async decodeVideoFrame(timeSec, sampleTimesSec) {
      const image = await platform.decodeVideoFrame(timeSec, sampleTimesSec);
      await recordFrame(image, timeSec).catch(logFailure(`Encoding the frame at ${timeSec} s`));
      return image;
    },
  };
}

/** Fits the preview to the evidence: its frame or PDF image, its picture and its mark. Never rejects. */
export async function completePreview(
  request: CompletionRequest,
  services: PreviewServices,
): Promise<CompletedPreview> {
  const { check } = request;
  const { imageUri, aspectRatio } = request.firstPreview;
  const pictureRegion = await findUnexaminedPicture(request, services).catch(
    logFailure("Finding the picture"),
  );
  const frames = check.coverage.pixels.frameTimesSec.flatMap(
    (timeSec) => request.frames.find((frame) => frame.timeSec === timeSec) ?? [],
  );
  const details: PreviewDetails = {
    aspectRatio: aspectRatio ?? getPreviewAspectRatio(check),
    ...(pictureRegion && { pictureRegion }),
    ...(frames.length > 0 && { frames }),
  };
  const detailedCheck = { ...check, previewDetails: details };

  const decodeImage = selectImage({ ...request, check: detailedCheck }, services);
  if (!decodeImage)
    return { imageUri, details: pictureRegion || check.mediaType === "video" ? details : null };

  const preview = await withImage(decodeImage(), (image) =>
    drawPreview(image, detailedCheck, services.thumbnails),
  ).catch(logFailure("Drawing the preview"));
  // A mark's region is valid in the first preview of an image, but not in another frame.
  return preview ?? { imageUri: check.mediaType === "image" ? imageUri : null, details };
}

/** A card shows only the picture inside a screenshot, also without Deep Detection. */
async function findUnexaminedPicture(
  { check, firstPreview: { imageUri } }: CompletionRequest,
  services: PreviewServices,
): Promise<RelativeRect | null> {
  const hasScreenShape = 1 / getPreviewAspectRatio(check) >= MIN_SCREENSHOT_CANDIDATE_RATIO;
  const mayBeScreenshot = isScreenshot(check) || (hasScreenShape && getCopyKind(check) !== null);
  if (!imageUri || !mayBeScreenshot || check.deepRun) return null;

  const { findMainPictureRegion } = await import("../analysis/pixels/regions/findPictureRegions");
  const { runModel } = services.pixels.createPixelPlatform(imageUri);
  return withImage(decodePreview(services, imageUri), (image) =>
    findMainPictureRegion(image, runModel),
  );
}

/** Returns the decoder of the full-size image to draw, or null if the first preview serves. */
function selectImage(
  { check, fileUri, documentImages }: CompletionRequest,
  { pixels }: PreviewServices,
): (() => Promise<DecodedImage>) | null {
  const platform = pixels.createPixelPlatform(fileUri);
  const {
    region,
    pictureRegion,
    frameTimesSec: [timeSec = 0] = [],
  } = findPreviewEvidence(check) ?? {};
  switch (check.mediaType) {
    case "image":
      return region || getPictureRegion(check) ? () => platform.decodeImage(check) : null;
    case "video":
      return region || pictureRegion ? () => platform.decodeVideoFrame(timeSec) : null;
    case "pdf": {
      const readImageData = selectDocumentImage(check, documentImages)?.readImageData;
      return readImageData ? async () => platform.decodeEmbeddedImage(await readImageData()) : null;
    }
    case "audio":
      return null;
  }
}

/** Never shows one image under a verdict that is about another image or about an attachment. */
function selectDocumentImage(check: Check, images: EmbeddedImage[]): EmbeddedImage | undefined {
  const imageIndex = findPreviewEvidence(check)?.imageIndex;
  if (imageIndex !== undefined) return images[imageIndex];
  if (check.evidence[0]?.attachmentName !== undefined) return undefined;

  return images
    .filter(
      ({ width, height, readImageData }) =>
        readImageData &&
        Math.min(width, height) >= MIN_COVER_IMAGE_SIDE &&
        width * height <= MAX_COVER_IMAGE_PIXEL_COUNT,
    )
    .sort((first, second) => second.width * second.height - first.width * first.height)[0];
}

async function drawPreview(
  image: DecodedImage,
  check: Check,
  thumbnails: ThumbnailService,
): Promise<CompletedPreview> {
  const aspectRatio = image.width / image.height;
  const details: PreviewDetails = { ...check.previewDetails, aspectRatio };
  const closeUpRegion = getCloseUpRegion(check, aspectRatio);
  if (closeUpRegion) {
    const closeUp = readScaledRegion(image, closeUpRegion, CLOSE_UP_MAX_SIDE);
    details.closeUpUri = await thumbnails.encodeDataUri(closeUp);
  }

  const { width, height } = getPictureRegion(check) ?? WHOLE_REGION;
  const scale = THUMBNAIL_MAX_SIDE / Math.max(width * image.width, height * image.height);
  const maxSide = Math.min(scale * Math.max(image.width, image.height), SCREENSHOT_MAX_SIDE);
  const imageUri = await thumbnails.writePreview(readScaledRegion(image, WHOLE_REGION, maxSide));
  return { imageUri, details };
}
