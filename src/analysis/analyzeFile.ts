import type { Analysis, AnalysisRequest, Coverage } from "./Analysis";
import { createBufferedSource } from "./bytes/createBufferedSource";
import { type CheckCancellation, createCancellationCheck } from "./cancellation";
import { describeFileDetails } from "./details/describeFileDetails";
import { FileRejectedError } from "./errors";
import type { Evidence } from "./Evidence";
import { examineMetadata } from "./examineMetadata";
import { readMediaMetadata } from "./formats/readMediaMetadata";
import { MAX_FILE_BYTES } from "./limits";
import type { MediaMetadata, MetadataField, SkippedPart } from "./MediaMetadata";
import type { PixelAnalysis } from "./pixels/analyzePixels";
import { findWeakEvidence } from "./rules/findWeakEvidence";
import { computeVerdict, selectReason } from "./verdict/computeVerdict";
import { rankEvidence } from "./verdict/rankEvidence";
import { truncateEvidence } from "./verdict/truncateEvidence";

/** What an encoder or a muxer writes into every file, besides its own name. */
const TECHNICAL_KEY =
  /(?:^|\.)(?:creation[_ ]?(?:date|time)|©day|duration|(?:major_|compatible_)brands?|(?:minor_)?version|iTun(?:SMPB|NORM)|encoder_options|handler_name|language)$/i;

/** Checks one file. Rejects with FileRejectedError or CancelledError. */
export async function analyzeFile(request: AnalysisRequest): Promise<Analysis> {
  const { size } = request.source;
  if (size > MAX_FILE_BYTES) {
    throw new FileRejectedError("too_large", `File size ${size} exceeds ${MAX_FILE_BYTES} bytes`);
  }
  const checkCancellation = createCancellationCheck(request.signal);
  const source = createBufferedSource(request.source, checkCancellation);

  request.onStageStart?.("metadata");
  const metadata = await readMediaMetadata(source, checkCancellation);
  const { description } = metadata;
  const { bytesRead } = source;
  request.onFileDescribed?.(description, metadata.document?.images ?? []);

  request.onStageStart?.("credentials");
  const context = { source, hasher: request.hasher, checkCancellation };
  const examination = await examineMetadata(metadata, context);
  if (metadata.isIncomplete) assertConclusive(examination.evidence, size);

  const pixels = await runPixelStage(metadata, request, checkCancellation);
  await checkCancellation();

  const coverage: Coverage = {
    ...examination.origin,
    ...describeCoverage(metadata, examination.skipped, pixels),
    details: describeFileDetails(metadata),
    // The adapter infers re-encoding from a file name, and remaining metadata disproves it.
    isReencoded:
      request.isReencoded === true && !metadata.manifestStore && examination.evidence.length === 0,
  };
  const evidence = rankEvidence([
    ...examination.evidence,
    ...(pixels?.evidence ?? []),
    ...findWeakEvidence(description, coverage, metadata.videoTiming),
  ]).map(truncateEvidence);
  return {
    description,
    verdict: computeVerdict(evidence),
    ...selectReason(evidence[0], description.mediaType),
    evidence,
    credentials: examination.credentials,
    coverage,
    spectrum: pixels?.spectrum ?? null,
    bytesRead,
  };
}

/** The missing part of a file can hold a label, so only an AI verdict is valid without it. */
function assertConclusive(evidence: Evidence[], size: number): void {
  const verdict = computeVerdict(rankEvidence(evidence));
  if (verdict === "likely_ai" || verdict === "ai_generated") return;
  throw new FileRejectedError("incomplete", `The file ends inside its content, at offset ${size}`);
}

async function runPixelStage(
  metadata: MediaMetadata,
  request: AnalysisRequest,
  checkCancellation: CheckCancellation,
): Promise<PixelAnalysis | null> {
  if (!request.pixelPlatform) return null;
  request.onStageStart?.("pixels");
  const { analyzePixels } = await import("./pixels/analyzePixels");
  return analyzePixels(metadata, request.pixelPlatform, checkCancellation, request.signal);
}

/** Lists what the stages examined or skipped. `pixels` is null without Deep Detection. */
function describeCoverage(
  { fields, manifestStore, skipped, document }: MediaMetadata,
  skippedCredentials: SkippedPart[],
  pixels: PixelAnalysis | null,
): Pick<Coverage, "hasRemoteCredentials" | "hasTags" | "skipped" | "pages" | "pixels"> {
  return {
    hasRemoteCredentials: !manifestStore && fields.some(isRemoteManifestUrl),
    hasTags: fields.some(isDescriptiveTag) || manifestStore !== undefined,
    skipped: removeDuplicates([...skipped, ...skippedCredentials]),
    pages: document
      ? {
          totalCount: document.pageCount,
          checkedCount: document.checkedPageCount,
          imageCount: document.images.length,
        }
      : null,
    pixels: pixels?.coverage ?? {
      status: "not_run",
      analyzedImageCount: 0,
      skippedImageCount: 0,
      frameTimesSec: [],
    },
  };
}

function isDescriptiveTag({ role, key }: MetadataField): boolean {
  return role !== "software" && !TECHNICAL_KEY.test(key);
}

function isRemoteManifestUrl({ key, value }: MetadataField): boolean {
  return key === "dcterms:provenance" && /^https?:/i.test(value);
}

function removeDuplicates(parts: SkippedPart[]): SkippedPart[] {
  return [...new Map(parts.map((entry) => [`${entry.cause} ${entry.part}`, entry])).values()];
}
