import type { Analysis } from "../analysis/Analysis";
import type { Evidence, RelativeRect } from "../analysis/Evidence";
import type { FileDescription } from "../analysis/MediaMetadata";
import { type EvidenceGroup, getEvidenceGroup } from "../analysis/verdict/findings";
import type { InputSource } from "../services/InputService";

export interface PreviewDetails {
  aspectRatio: number;
  /** The picture inside a screenshot that Deep Detection did not examine. */
  pictureRegion?: RelativeRect;
  /** A JPEG data: URI of the visible mark, from the full-size image. */
  closeUpUri?: string;
  /** The examined video frames, as small JPEG data: URIs. */
  frames?: { timeSec: number; uri: string }[];
}

export interface Check extends FileDescription, Omit<Analysis, "description" | "bytesRead"> {
  id: string;
  /** ISO 8601. */
  createdAt: string;
  fileName: string;
  sizeBytes: number;
  sha256: string;
  source: InputSource;
  deepRun: boolean;
  thumbnailPath: string | null;
  /** Describes the image at `thumbnailPath`. Null for a plain picture, which needs no details. */
  previewDetails: PreviewDetails | null;
  /** Peaks from 0 to 1. */
  waveform: number[] | null;
  /** Written by the user. */
  note: string | null;
}

/** What a list row shows. */
export interface CheckSummary extends Pick<
  Check,
  | "id"
  | "createdAt"
  | "fileName"
  | "source"
  | "mediaType"
  | "verdict"
  | "thumbnailPath"
  | "note"
  | "credentials"
> {
  topEvidence: Evidence | null;
  cameraName: string | null;
}

export function summarizeCheck(check: Check): CheckSummary {
  return {
    id: check.id,
    createdAt: check.createdAt,
    fileName: check.fileName,
    source: check.source,
    mediaType: check.mediaType,
    verdict: check.verdict,
    thumbnailPath: check.thumbnailPath,
    note: check.note,
    credentials: check.credentials,
    topEvidence: check.evidence[0] ?? null,
    cameraName: check.coverage.cameraName,
  };
}

export function listGroupEvidence(check: Check, group: EvidenceGroup): Evidence[] {
  return check.evidence.filter((evidence) => getEvidenceGroup(evidence) === group);
}

interface ThumbnailPaths {
  /** The image, a video frame or an image of a PDF. */
  preview: string;
  /** The image or frame with a pixel finding. Images are cached by URI, so it has its own path. */
  pixelFinding: string;
}

/** Every path at which the check `checkId` can have a thumbnail. */
export function getThumbnailPaths(checkId: string): ThumbnailPaths {
  return { preview: `${checkId}.jpg`, pixelFinding: `${checkId}-mark.jpg` };
}
