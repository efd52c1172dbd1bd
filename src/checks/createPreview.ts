import type { ByteSource } from "../analysis/bytes/ByteSource";
import { createBufferedSource } from "../analysis/bytes/createBufferedSource";
import { createCancellationCheck } from "../analysis/cancellation";
import type { RelativeRect } from "../analysis/Evidence";
import type { FileDescription } from "../analysis/MediaMetadata";
import type { DecodedImage, RgbaImage } from "../analysis/pixels/types";
import { computeWaveform } from "../analysis/waveform/computeWaveform";
import { logFailure } from "../services/logFailure";
import type { Services } from "../services/Services";
import { THUMBNAIL_MAX_SIDE } from "../services/ThumbnailService";
import { WHOLE_REGION } from "./pictureRegions";

const WAVEFORM_BAR_COUNT = 44;
/** Fractions of a video's duration. Clips often fade in and out, so the ends come last. */
const FRAME_POSITIONS = [0.3, 0.6, 0.85, 0];
const BLANK_SAMPLE_SIDE = 32;
/** A frame whose grey levels span less than this is blank. */
const MIN_FRAME_CONTRAST = 48;
const PREVIEW_DESCRIPTION = { format: "jpeg", mediaType: "image", mimeType: "image/jpeg" } as const;

export type PreviewServices = Pick<Services, "pixels" | "thumbnails">;

export interface Preview {
  /** A temporary file. */
  imageUri: string | null;
  /** Of a video frame. With non-square pixels it differs from that of the stored size. */
  aspectRatio?: number;
  waveform: number[] | null;
}

export const NO_PREVIEW: Preview = { imageUri: null, waveform: null };

interface PreviewRequest {
  fileUri: string;
  source: ByteSource;
  signal: AbortSignal;
  description: FileDescription;
}

/**
 * Creates the preview that Analysing shows. Never rejects: a file that the platform cannot decode
 * still gets a verdict from its metadata.
 */
export async function createPreview(
  request: PreviewRequest,
  services: PreviewServices,
): Promise<Preview> {
  const preview = await renderPreview(request, services).catch(logFailure("Creating a preview"));
  return preview ?? NO_PREVIEW;
}

/** Writes `region` of the preview at `previewUri` to a temporary JPEG, which the caller deletes. */
export async function cropPreview(
  services: PreviewServices,
  previewUri: string,
  region: RelativeRect,
): Promise<string> {
  const pixels = await withImage(decodePreview(services, previewUri), (image) =>
    readScaledRegion(image, region, THUMBNAIL_MAX_SIDE),
  );
  return services.thumbnails.writePreview(pixels);
}

export function decodePreview({ pixels }: PreviewServices, uri: string): Promise<DecodedImage> {
  return pixels.createPixelPlatform(uri).decodeImage(PREVIEW_DESCRIPTION);
}

/** Disposes of the image after `readImage`. */
export async function withImage<Result>(
  pendingImage: Promise<DecodedImage>,
  readImage: (image: DecodedImage) => Result | Promise<Result>,
): Promise<Result> {
  const image = await pendingImage;
  try {
    return await readImage(image);
  } finally {
    image.dispose();
  }
}

/** Copies `region` of `image`, reduced if a side is longer than `maxSide`. */
export function readScaledRegion(
  image: DecodedImage,
  region: RelativeRect,
  maxSide: number,
): RgbaImage {
  const x = Math.floor(region.x * image.width);
  const y = Math.floor(region.y * image.height);
  const width = Math.max(1, Math.round(region.width * image.width));
  const height = Math.max(1, Math.round(region.height * image.height));
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return image.readResized(
    { x, y, width, height },
    {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    },
  );
}

async function renderPreview(request: PreviewRequest, services: PreviewServices): Promise<Preview> {
  const { fileUri, source, signal, description } = request;
  const { thumbnails } = services;
  switch (description.mediaType) {
    case "image":
      return { ...NO_PREVIEW, imageUri: await thumbnails.createImagePreview(fileUri) };
    case "video": {
      const frame = await selectVideoFrame(request, services);
      if (!frame) return NO_PREVIEW;
      const imageUri = await thumbnails.writePreview(frame);
      return { ...NO_PREVIEW, imageUri, aspectRatio: frame.width / frame.height };
    }
    case "audio": {
      const bufferedSource = createBufferedSource(source, createCancellationCheck(signal));
      const waveform = await computeWaveform(bufferedSource, description, WAVEFORM_BAR_COUNT);
      return { ...NO_PREVIEW, waveform };
    }
    case "pdf":
      // The evidence selects the image, so completePreview draws it.
      return NO_PREVIEW;
  }
}

/** Returns the first frame that is not blank, or else the last that decodes. */
async function selectVideoFrame(
  { fileUri, signal, description: { durationSec = 0 } }: PreviewRequest,
  { pixels }: PreviewServices,
): Promise<RgbaImage | null> {
  const platform = pixels.createPixelPlatform(fileUri);
  let selectedFrame: RgbaImage | null = null;
  for (const timeSec of new Set(FRAME_POSITIONS.map((position) => position * durationSec))) {
    const frame = await withImage(platform.decodeVideoFrame(timeSec), (image) =>
      readScaledRegion(image, WHOLE_REGION, THUMBNAIL_MAX_SIDE),
    ).catch(logFailure(`Decoding the frame at ${timeSec} s`));
    selectedFrame = frame ?? selectedFrame;
    if (signal.aborted || (frame && !isBlank(frame))) break;
  }
  return selectedFrame;
}

/** Samples the green channel on a grid. */
function isBlank({ data, width, height }: RgbaImage): boolean {
  const levels = Array.from({ length: BLANK_SAMPLE_SIDE ** 2 }, (_, index) => {
    const x = Math.floor(((index % BLANK_SAMPLE_SIDE) / BLANK_SAMPLE_SIDE) * width);
    const y = Math.floor((index / BLANK_SAMPLE_SIDE ** 2) * height);
    return data[(y * width + x) * 4 + 1]!;
  });
  return Math.max(...levels) - Math.min(...levels) < MIN_FRAME_CONTRAST;
}
