import { randomUUID } from "expo-crypto";

import type { AnalysisStage } from "../analysis/Analysis";
import { analyzeFile } from "../analysis/analyzeFile";
import type { FileDescription } from "../analysis/MediaMetadata";
import type { OpenedFile } from "../services/FileService";
import type { InputFile } from "../services/InputService";
import { logFailure } from "../services/logFailure";
import type { Services } from "../services/Services";
import { findVisibleMark, type Check, type CheckSummary } from "./Check";
import type { CheckRepository } from "./CheckRepository";
import { createPreview, NO_PREVIEW, type Preview } from "./createPreview";
import { getThumbnailPaths } from "./getThumbnailPaths";

export interface CheckRequest {
  file: InputFile;
  isDeep: boolean;
  /** Skips the search for an earlier check of the same bytes. */
  isRepeat?: boolean;
  /** The check that this run replaces. `file` must have its SHA-256. */
  updatedCheck?: Check;
}

export interface CheckProgress {
  stage: "hashing" | AnalysisStage;
  hashedFraction: number;
  description: FileDescription | null;
  /** The caller deletes its image, whatever the outcome. */
  preview: Preview;
}

export type CheckOutcome =
  | { status: "completed"; check: Check }
  | { status: "duplicate"; previousCheck: CheckSummary }
  | { status: "different_file"; updatedCheck: Check };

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
  const { file, isRepeat, updatedCheck } = request;
  const openedFile = await context.services.files.openFile(file.uri, context.signal);
  try {
    const sha256 = await openedFile.computeSha256((hashedFraction) =>
      context.onProgress({ hashedFraction }),
    );

    if (updatedCheck) {
      if (updatedCheck.sha256 !== sha256) return { status: "different_file", updatedCheck };
    } else if (!isRepeat) {
      const previousCheck = await context.repository
        .findLatestCheck(sha256)
        .catch(logFailure("Searching for a duplicate"));
      if (previousCheck) return { status: "duplicate", previousCheck };
    }

    const checkId = updatedCheck?.id ?? randomUUID();
    const findings = await analyzeOpenedFile(openedFile, checkId, request, context);
    const check: Check = {
      ...findings,
      id: checkId,
      createdAt: updatedCheck?.createdAt ?? new Date().toISOString(),
      fileName: updatedCheck?.fileName ?? file.name,
      source: updatedCheck?.source ?? file.source,
      sizeBytes: openedFile.source.size,
      sha256,
    };
    return { status: "completed", check };
  } finally {
    openedFile.close();
  }
}

async function analyzeOpenedFile(
  { source, hasher }: OpenedFile,
  checkId: string,
  { file, isDeep }: CheckRequest,
  { services, signal, onProgress }: CheckContext,
): Promise<Omit<Check, "id" | "createdAt" | "fileName" | "source" | "sizeBytes" | "sha256">> {
  let pendingPreview = Promise.resolve(NO_PREVIEW);

  async function showPreview(description: FileDescription, frameTimeSec: number): Promise<Preview> {
    const previewRequest = { fileUri: file.uri, source, signal, description, frameTimeSec };
    const preview = await createPreview(previewRequest, services.thumbnails);
    onProgress({ preview });
    return preview;
  }

  const { description, bytesRead, ...analysis } = await analyzeFile({
    source,
    hasher,
    signal,
    isReencoded: file.isReencoded,
    pixelPlatform: isDeep ? services.pixels.createPixelPlatform(file.uri) : undefined,
    onStageStart: (stage) => onProgress({ stage }),
    onFileDescribed: (fileDescription) => {
      onProgress({ description: fileDescription });
      pendingPreview = showPreview(fileDescription, 0);
    },
  }).finally(() => pendingPreview);

  // The report outlines a mark on the thumbnail, so a video's thumbnail is the frame that has it.
  const markTimeSec = findVisibleMark(analysis)?.frameTimesSec?.[0];
  const preview = await (markTimeSec ? showPreview(description, markTimeSec) : pendingPreview);
  const thumbnailPath = getThumbnailPaths(checkId)[markTimeSec ? "markedFrame" : "preview"];

  return {
    ...description,
    ...analysis,
    deepRun: analysis.coverage.pixels.status === "completed",
    thumbnailPath: preview.imageUri && thumbnailPath,
    waveform: preview.waveform,
  };
}
