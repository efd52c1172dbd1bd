import type { AnalysisStage } from "../analysis/Analysis";
import { analyzeFile } from "../analysis/analyzeFile";
import type { EmbeddedImage, FileDescription } from "../analysis/MediaMetadata";
import type { OpenedFile } from "../services/FileService";
import type { InputFile } from "../services/InputService";
import { logFailure } from "../services/logFailure";
import type { Services } from "../services/Services";
import { type Check, type CheckSummary, getThumbnailPaths, listGroupEvidence } from "./Check";
import type { CheckRepository } from "./CheckRepository";
import { completePreview, recordFrames, type PreviewFrames } from "./completePreview";
import { createPreview, NO_PREVIEW, type Preview } from "./createPreview";

interface CheckRequest {
  /** The id of a new check. */
  checkId: string;
  file: InputFile;
  isDeep: boolean;
  /** Skips the search for an earlier check of the same bytes. */
  isRepeat?: boolean;
  /** The check that this run replaces. `file` must have its SHA-256. */
  checkToReplace?: Check;
}

export interface CheckProgress {
  stage: "hashing" | AnalysisStage;
  hashedFraction: number;
  description: FileDescription | null;
  /** The caller deletes its image, whatever the outcome. */
  preview: Preview;
}

type CheckOutcome =
  | { status: "completed"; check: Check }
  | { status: "duplicate"; previousCheck: CheckSummary }
  | { status: "different_file" };

interface CheckContext {
  services: Services;
  repository: CheckRepository;
  signal: AbortSignal;
  onProgress: (change: Partial<CheckProgress>) => void;
}

/** Hashes and analyses one file. It saves nothing, and reports no progress after it settles. */
export async function runCheck(
  request: CheckRequest,
  context: CheckContext,
): Promise<CheckOutcome> {
  const { file, isRepeat, checkToReplace } = request;
  const openedFile = await context.services.files.openFile(file.uri, context.signal);
  try {
    const sha256 = await openedFile.computeSha256((hashedFraction) =>
      context.onProgress({ hashedFraction }),
    );

    if (checkToReplace) {
      if (checkToReplace.sha256 !== sha256) return { status: "different_file" };
    } else if (!isRepeat) {
      const previousCheck = await context.repository
        .findLatestCheck(sha256)
        .catch(logFailure("Searching for a duplicate"));
      if (previousCheck) return { status: "duplicate", previousCheck };
    }

    return { status: "completed", check: await createCheck(openedFile, sha256, request, context) };
  } finally {
    openedFile.close();
  }
}

async function createCheck(
  { source, hasher }: OpenedFile,
  sha256: string,
  { checkId, file, isDeep, checkToReplace }: CheckRequest,
  { services, signal, onProgress }: CheckContext,
): Promise<Check> {
  const fileUri = file.uri;
  const frames: PreviewFrames = [];
  let documentImages: EmbeddedImage[] = [];
  let pendingPreview = Promise.resolve(NO_PREVIEW);

  async function showPreview(description: FileDescription): Promise<Preview> {
    const preview = await createPreview({ fileUri, source, signal, description }, services);
    onProgress({ preview });
    return preview;
  }

  const pixelPlatform = services.pixels.createPixelPlatform(fileUri);
  const { description, bytesRead, ...analysis } = await analyzeFile({
    source,
    hasher,
    signal,
    isReencoded: file.isReencoded,
    pixelPlatform: isDeep ? recordFrames(pixelPlatform, services.thumbnails, frames) : undefined,
    onStageStart: (stage) => onProgress({ stage }),
    onFileDescribed: (fileDescription, images) => {
      onProgress({ description: fileDescription });
      documentImages = images;
      pendingPreview = showPreview(fileDescription);
    },
  }).finally(() => pendingPreview);
  const firstPreview = await pendingPreview;

  const check: Check = {
    ...description,
    ...analysis,
    id: checkToReplace?.id ?? checkId,
    createdAt: new Date().toISOString(),
    fileName: checkToReplace?.fileName ?? file.name,
    source: checkToReplace?.source ?? file.source,
    note: checkToReplace?.note ?? null,
    sizeBytes: source.size,
    sha256,
    deepRun: analysis.coverage.pixels.status === "completed",
    thumbnailPath: null,
    previewDetails: null,
    waveform: firstPreview.waveform,
  };

  const { imageUri, details } = await completePreview(
    { check, fileUri, firstPreview, documentImages, frames },
    services,
  );
  if (imageUri !== firstPreview.imageUri) onProgress({ preview: { ...firstPreview, imageUri } });

  const hasPixelFinding = listGroupEvidence(check, "pixels").length > 0;
  const thumbnailPath = getThumbnailPaths(check.id)[hasPixelFinding ? "pixelFinding" : "preview"];
  return { ...check, thumbnailPath: imageUri && thumbnailPath, previewDetails: details };
}
