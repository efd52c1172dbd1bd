import type { Analysis, AnalysisRequest, Coverage } from "./Analysis";
import { createBufferedSource } from "./bytes/createBufferedSource";
import { type CheckCancellation, createCancellationCheck } from "./cancellation";
import { describeCoverage } from "./describeCoverage";
import { describeFileDetails } from "./details/describeFileDetails";
import { FileRejectedError } from "./errors";
import type { Evidence } from "./Evidence";
import type { CredentialsContext, CredentialsExamination } from "./examineCredentials";
import { readMediaMetadata } from "./formats/readMediaMetadata";
import { MAX_FILE_BYTES } from "./limits";
import type { MediaMetadata } from "./MediaMetadata";
import type { PixelAnalysis } from "./pixels/analyzePixels";
import { examineFields } from "./rules/examineFields";
import { findWeakEvidence } from "./rules/findWeakEvidence";
import { computeVerdict } from "./verdict/computeVerdict";
import { rankEvidence } from "./verdict/rankEvidence";
import { selectReason } from "./verdict/selectReason";
import { truncateEvidence } from "./verdict/truncateEvidence";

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
  const { hasher } = request;
  const credentials = await runCredentialsStage(metadata, { source, hasher, checkCancellation });
  const file = examineFields(metadata.fields, credentials?.manifestFields.get(metadata) ?? []);
  const pageEvidence = await findPageEvidence(metadata, credentials, checkCancellation);

  const pixels = await runPixelStage(metadata, request, checkCancellation);
  await checkCancellation();

  const coverage: Coverage = {
    ...file.origin,
    ...describeCoverage(metadata, credentials, pixels),
    details: describeFileDetails(metadata),
    // The adapter infers re-encoding from a file name, and metadata that survived disproves it.
    isReencoded: request.isReencoded === true && !credentials && file.evidence.length === 0,
  };
  const evidence = rankEvidence([
    ...file.evidence,
    ...pageEvidence,
    ...(pixels?.evidence ?? []),
    ...findWeakEvidence(description, coverage),
  ]).map(truncateEvidence);
  const credentialsReport = credentials?.report ?? null;
  return {
    description,
    verdict: computeVerdict(evidence),
    ...selectReason(evidence[0], description.mediaType),
    evidence,
    credentials: credentialsReport,
    coverage,
    spectrum: pixels?.spectrum ?? null,
    bytesRead,
  };
}

/** Loads the cryptography and the trust anchors only for a file that has credentials. */
async function runCredentialsStage(
  metadata: MediaMetadata,
  context: CredentialsContext,
): Promise<CredentialsExamination | null> {
  const assets = [metadata, ...(metadata.document?.images ?? [])];
  if (!assets.some(({ manifestStore }) => manifestStore)) return null;
  const { examineCredentials } = await import("./examineCredentials");
  return examineCredentials(metadata, context);
}

async function findPageEvidence(
  metadata: MediaMetadata,
  credentials: CredentialsExamination | null,
  checkCancellation: CheckCancellation,
): Promise<Evidence[]> {
  const pageEvidence: Evidence[] = [];
  for (const [imageIndex, image] of (metadata.document?.images ?? []).entries()) {
    if (image.fields.length === 0 && !image.manifestStore) continue;
    await checkCancellation();
    const { evidence } = examineFields(image.fields, credentials?.manifestFields.get(image) ?? []);
    pageEvidence.push(
      ...evidence.map((item) => ({ ...item, pageNumber: image.pageNumber, imageIndex })),
    );
  }
  return pageEvidence;
}

async function runPixelStage(
  metadata: MediaMetadata,
  request: AnalysisRequest,
  checkCancellation: CheckCancellation,
): Promise<PixelAnalysis | null> {
  if (!request.pixelPlatform) return null;
  request.onStageStart?.("pixels");
  const { analyzePixels } = await import("./pixels/analyzePixels");
  return analyzePixels(metadata, request.pixelPlatform, checkCancellation);
}
