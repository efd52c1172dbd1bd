import type { ByteSource } from "../analysis/bytes/ByteSource";
import { createBufferedSource } from "../analysis/bytes/createBufferedSource";
import { createCancellationCheck } from "../analysis/cancellation";
import type { FileDescription } from "../analysis/MediaMetadata";
import { computeWaveform } from "../analysis/waveform/computeWaveform";
import { logFailure } from "../services/logFailure";
import type { ThumbnailService } from "../services/ThumbnailService";

const WAVEFORM_BAR_COUNT = 44;

export interface Preview {
  /** A temporary file. */
  imageUri: string | null;
  waveform: number[] | null;
}

export const NO_PREVIEW: Preview = { imageUri: null, waveform: null };

interface PreviewRequest {
  fileUri: string;
  source: ByteSource;
  signal: AbortSignal;
  description: FileDescription;
  frameTimeSec: number;
}

/** Never rejects: a file that the platform cannot decode still gets a verdict from its metadata. */
export async function createPreview(
  request: PreviewRequest,
  thumbnails: ThumbnailService,
): Promise<Preview> {
  const preview = await renderPreview(request, thumbnails).catch(logFailure("Creating a preview"));
  return preview ?? NO_PREVIEW;
}

async function renderPreview(
  { fileUri, source, signal, description, frameTimeSec }: PreviewRequest,
  thumbnails: ThumbnailService,
): Promise<Preview> {
  switch (description.mediaType) {
    case "image":
      return { ...NO_PREVIEW, imageUri: await thumbnails.createImagePreview(fileUri) };
    case "video":
      return {
        ...NO_PREVIEW,
        imageUri: await thumbnails.createVideoPreview(fileUri, frameTimeSec),
      };
    case "audio": {
      const bufferedSource = createBufferedSource(source, createCancellationCheck(signal));
      const waveform = await computeWaveform(bufferedSource, description, WAVEFORM_BAR_COUNT);
      return { ...NO_PREVIEW, waveform };
    }
    case "pdf":
      return NO_PREVIEW;
  }
}
