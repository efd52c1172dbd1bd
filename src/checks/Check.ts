import type { Analysis } from "../analysis/Analysis";
import type { Evidence } from "../analysis/Evidence";
import type { FileDescription } from "../analysis/MediaMetadata";
import type { InputSource } from "../services/InputService";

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
  /** Peaks from 0 to 1. */
  waveform: number[] | null;
}

/** What a list row shows. */
export type CheckSummary = Pick<
  Check,
  "id" | "createdAt" | "fileName" | "mediaType" | "verdict" | "thumbnailPath"
>;

export function findVisibleMark({ evidence }: Pick<Check, "evidence">): Evidence | undefined {
  return evidence.find((item) => item.region !== undefined);
}
