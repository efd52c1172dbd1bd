import type { Evidence } from "../analysis/Evidence";
import type { Check } from "./Check";

type EncodedCheckColumns = {
  width: number | null;
  height: number | null;
  durationSec: number | null;
  deepRun: number;
  reasonParams: string;
  coverage: string;
  credentials: string | null;
  waveform: string | null;
  spectrum: Uint8Array | null;
};

export type CheckRow = Omit<Check, keyof EncodedCheckColumns | "evidence"> & EncodedCheckColumns;

export type EvidenceRow = Pick<
  Evidence,
  "source" | "kind" | "strength" | "field" | "value" | "detectorName"
> & {
  id: string;
  checkId: string;
  order: number;
  /** JSON with the remaining properties of the evidence item. */
  details: string;
};

/** expo-sqlite ends a text value at its first NUL on iOS. Screens show NUL as U+FFFD too. */
function replaceNulCharacters(text: string): string {
  return text.replaceAll("\0", "\ufffd");
}

export function encodeCheck({ evidence, ...check }: Check): CheckRow {
  return {
    ...check,
    fileName: replaceNulCharacters(check.fileName),
    width: check.width ?? null,
    height: check.height ?? null,
    durationSec: check.durationSec ?? null,
    deepRun: Number(check.deepRun),
    reasonParams: JSON.stringify(check.reasonParams),
    coverage: JSON.stringify(check.coverage),
    credentials: check.credentials && JSON.stringify(check.credentials),
    waveform: check.waveform && JSON.stringify(check.waveform),
    spectrum: check.spectrum && check.spectrum.magnitudes,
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
  return {
    ...row,
    width: row.width ?? undefined,
    height: row.height ?? undefined,
    durationSec: row.durationSec ?? undefined,
    deepRun: row.deepRun === 1,
    reasonParams: JSON.parse(row.reasonParams),
    coverage: JSON.parse(row.coverage),
    credentials: row.credentials && JSON.parse(row.credentials),
    waveform: row.waveform && JSON.parse(row.waveform),
    spectrum: row.spectrum && { size: Math.sqrt(row.spectrum.length), magnitudes: row.spectrum },
    evidence: evidenceRows.map(decodeEvidence),
  };
}

function decodeEvidence({ id, checkId, order, details, ...columns }: EvidenceRow): Evidence {
  return { ...columns, ...JSON.parse(details) };
}
