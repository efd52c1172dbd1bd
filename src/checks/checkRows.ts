import type { Evidence } from "../analysis/Evidence";
import type { Check, CheckSummary } from "./Check";
import { buildSearchText, listSearchableNames } from "./searchText";

/**
 * The version of a check's JSON columns and of its evidence's `details`. A change to their shape,
 * other than a new optional property, raises it and needs a migration that rewrites the rows.
 */
const JSON_VERSION = 2;

export type CheckRow = Pick<
  Check,
  | "id"
  | "createdAt"
  | "fileName"
  | "mediaType"
  | "verdict"
  | "thumbnailPath"
  | "format"
  | "mimeType"
  | "sizeBytes"
  | "sha256"
  | "source"
  | "reasonKey"
  | "note"
> & {
  width: number | null;
  height: number | null;
  durationSec: number | null;
  deepRun: number;
  spectrum: Uint8Array | null;
  nameSearchText: string;
  noteSearchText: string;
  jsonVersion: number;
  reasonParams: string;
  coverage: string;
  credentials: string | null;
  waveform: string | null;
  previewDetails: string | null;
};

type EvidenceColumns = Pick<
  Evidence,
  "source" | "kind" | "strength" | "field" | "value" | "detectorName"
> & {
  /** JSON with the remaining properties of the evidence item. */
  details: string;
};

export type EvidenceRow = EvidenceColumns & { id: string; checkId: string; order: number };

/** A check joined with its first evidence row, if it has one. */
export type SummaryRow = Omit<CheckSummary, "credentials" | "source" | "topEvidence"> & {
  credentials: string | null;
  inputSource: Check["source"];
} & (EvidenceColumns | { details: null });

/** expo-sqlite ends a text value at its first NUL on iOS. Screens show NUL as U+FFFD too. */
function replaceNulCharacters(text: string): string {
  return text.replaceAll("\0", "\ufffd");
}

export function encodeNote(note: string | null): Pick<CheckRow, "note" | "noteSearchText"> {
  return {
    note: note ? replaceNulCharacters(note) : null,
    noteSearchText: buildSearchText([note]),
  };
}

export function encodeCheck(check: Check): CheckRow {
  return {
    id: check.id,
    createdAt: check.createdAt,
    fileName: replaceNulCharacters(check.fileName),
    mediaType: check.mediaType,
    verdict: check.verdict,
    thumbnailPath: check.thumbnailPath,
    format: check.format,
    mimeType: check.mimeType,
    sizeBytes: check.sizeBytes,
    sha256: check.sha256,
    source: check.source,
    reasonKey: check.reasonKey,
    width: check.width ?? null,
    height: check.height ?? null,
    durationSec: check.durationSec ?? null,
    deepRun: Number(check.deepRun),
    spectrum: check.spectrum && check.spectrum.magnitudes,
    nameSearchText: buildSearchText(listSearchableNames(check)),
    ...encodeNote(check.note),
    jsonVersion: JSON_VERSION,
    reasonParams: JSON.stringify(check.reasonParams),
    coverage: JSON.stringify(check.coverage),
    credentials: check.credentials && JSON.stringify(check.credentials),
    waveform: check.waveform && JSON.stringify(check.waveform),
    previewDetails: check.previewDetails ? JSON.stringify(check.previewDetails) : null,
  };
}

export function encodeEvidence(check: Check): EvidenceRow[] {
  return check.evidence.map((evidence, order) => {
    const { source, kind, strength, field, value, detectorName, ...details } = evidence;
    return {
      id: `${check.id}:${order}`,
      checkId: check.id,
      order,
      source,
      kind,
      strength,
      field: replaceNulCharacters(field),
      value: replaceNulCharacters(value),
      detectorName: detectorName && replaceNulCharacters(detectorName),
      details: JSON.stringify(details),
    };
  });
}

export function decodeCheck(row: CheckRow, evidenceRows: EvidenceRow[]): Check {
  if (row.jsonVersion !== JSON_VERSION) {
    throw new Error(`Check ${row.id} has jsonVersion ${row.jsonVersion}, expected ${JSON_VERSION}`);
  }
  return {
    id: row.id,
    createdAt: row.createdAt,
    fileName: row.fileName,
    mediaType: row.mediaType,
    verdict: row.verdict,
    thumbnailPath: row.thumbnailPath,
    format: row.format,
    mimeType: row.mimeType,
    sizeBytes: row.sizeBytes,
    sha256: row.sha256,
    source: row.source,
    reasonKey: row.reasonKey,
    width: row.width ?? undefined,
    height: row.height ?? undefined,
    durationSec: row.durationSec ?? undefined,
    deepRun: row.deepRun === 1,
    spectrum: row.spectrum && { size: Math.sqrt(row.spectrum.length), magnitudes: row.spectrum },
    note: row.note,
    reasonParams: JSON.parse(row.reasonParams),
    coverage: JSON.parse(row.coverage),
    credentials: row.credentials && JSON.parse(row.credentials),
    waveform: row.waveform && JSON.parse(row.waveform),
    previewDetails: row.previewDetails && JSON.parse(row.previewDetails),
    evidence: evidenceRows.map(decodeEvidence),
  };
}

export function decodeSummary(row: SummaryRow): CheckSummary {
  return {
    id: row.id,
    createdAt: row.createdAt,
    fileName: row.fileName,
    mediaType: row.mediaType,
    verdict: row.verdict,
    thumbnailPath: row.thumbnailPath,
    source: row.inputSource,
    note: row.note,
    credentials: row.credentials && JSON.parse(row.credentials),
    topEvidence: row.details === null ? null : decodeEvidence(row),
    cameraName: row.cameraName,
  };
}

function decodeEvidence(row: EvidenceColumns): Evidence {
  const { source, kind, strength, field, value, detectorName, details } = row;
  return { source, kind, strength, field, value, detectorName, ...JSON.parse(details) };
}
