import type { ByteSource } from "./bytes/ByteSource";
import type { Hasher } from "./bytes/Hasher";
import type { CredentialsReport } from "./c2pa/types";
import type { FileDetails } from "./details/describeFileDetails";
import type { Evidence } from "./Evidence";
import type { EmbeddedImage, FileDescription, MediaType, SkippedPart } from "./MediaMetadata";
import type { PixelCoverage, PixelPlatform, Spectrum } from "./pixels/types";

export type Verdict = "no_traces" | "suspicious" | "likely_ai" | "ai_generated";

export type ReasonKey =
  | "no_traces"
  | "credentials_made"
  | "credentials_edited"
  | "credentials_contains"
  | "credentials_changed"
  | "credentials_invalid"
  | "label_declares"
  | "label_suggests"
  | "metadata_made"
  | "metadata_edited"
  | "metadata_contains"
  | "metadata_suggests"
  | "generation_parameters"
  | "document_contains"
  | "document_suggests"
  | "visible_watermark"
  | "invisible_watermark"
  | "pixel_statistics"
  | "generator_size"
  | "generator_length"
  | "missing_camera";

export interface ReasonParams {
  mediaType: MediaType;
  /** Set if the reason is about a picture in a PDF. */
  pageNumber?: number;
  /** Set if the reason is about an attachment of a PDF. */
  attachmentName?: string;
}

/** What was examined and what was not. */
export interface Coverage {
  /** Null if Make and Model are missing or hold a generator's data. */
  cameraName: string | null;
  /** The first program that the metadata names, whether or not it is a generator. */
  softwareName: string | null;
  isScreenshot: boolean;
  /** The clipboard or a share re-encoded the image, so its metadata was lost. */
  isReencoded: boolean;
  /** The file points to a manifest on a server, which is never fetched. */
  hasRemoteCredentials: boolean;
  /** False if the file has only its encoder's own tags. Absent in checks that predate the field. */
  hasTags?: boolean;
  skipped: SkippedPart[];
  pages: { totalCount: number; checkedCount: number; imageCount: number } | null;
  pixels: PixelCoverage;
  /** Absent in checks that predate the field. */
  details?: FileDetails;
}

export type AnalysisStage = "metadata" | "credentials" | "pixels";

export interface AnalysisRequest {
  source: ByteSource;
  hasher: Hasher;
  /** Enables Deep Detection. */
  pixelPlatform?: PixelPlatform;
  isReencoded?: boolean;
  signal?: AbortSignal;
  onStageStart?: (stage: AnalysisStage) => void;
  onFileDescribed?: (description: FileDescription, documentImages: EmbeddedImage[]) => void;
}

export interface Analysis {
  description: FileDescription;
  verdict: Verdict;
  reasonKey: ReasonKey;
  reasonParams: ReasonParams;
  /** Ranked, the most significant first. */
  evidence: Evidence[];
  credentials: CredentialsReport | null;
  coverage: Coverage;
  spectrum: Spectrum | null;
  /** By the parsers; excludes hashing and pixel decoding. */
  bytesRead: number;
}
