import type { TFunction } from "i18next";
import { unparse } from "papaparse";

import type { Check } from "../checks/Check";
import { listUnexaminedParts } from "./descriptions/describeCoverage";
import { describeEvidence } from "./descriptions/describeEvidence";
import { describeResult } from "./descriptions/describeResult";
import { formatCheckName, formatSingleLine } from "./formatting/fileText";

const COLUMNS = [
  "fileName",
  "verdict",
  "reason",
  "caveat",
  "evidence",
  "unexaminedParts",
  "note",
  "createdAt",
  "format",
  "sizeBytes",
  "sha256",
] as const;

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";

/** Unlike the library's default, it matches multiline values, leading spaces and full-width signs. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

export type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

export interface UncheckedFile {
  fileName: string;
  reason: string;
}

/** Holds no raw value of the file, because one can contain a location. */
export function buildCheckRow(t: TFunction, check: Check): CsvRow {
  const { headline, caveat } = describeResult(t, check);
  const evidenceTexts = check.evidence.map((item) => {
    const { title } = describeEvidence(t, item, check);
    return `${title} (${t(`strength.${item.strength}`)} · ${t(`kind.${item.kind}`)})`;
  });
  return {
    fileName: formatCheckName(t, check),
    verdict: t(`verdict.${check.verdict}`),
    reason: headline,
    caveat,
    evidence: evidenceTexts.join(" | "),
    unexaminedParts: listUnexaminedParts(t, check)
      .map(({ label, value }) => `${label}: ${value}`)
      .join(" | "),
    note: check.note,
    // Spreadsheets read `YYYY-MM-DD hh:mm:ss` as a time in every locale, and ISO 8601 as text.
    createdAt: check.createdAt.slice(0, "YYYY-MM-DD hh:mm:ss".length).replace("T", " "),
    format: check.format.toUpperCase(),
    sizeBytes: check.sizeBytes,
    sha256: check.sha256,
  };
}

export function buildUncheckedFileRow(t: TFunction, { fileName, reason }: UncheckedFile): CsvRow {
  return { fileName: formatSingleLine(fileName), verdict: t("csv.notChecked"), reason };
}

/** Where the decimal separator is a comma, spreadsheets expect semicolons between the values. */
export function encodeCsv(t: TFunction, rows: CsvRow[], decimalSeparator: string | null): string {
  const table = {
    fields: COLUMNS.map((column) => t(`csv.column.${column}`)),
    data: rows.map((row) => COLUMNS.map((column) => row[column])),
  };
  const delimiter = decimalSeparator === "," ? ";" : ",";
  return (
    BYTE_ORDER_MARK + unparse(table, { delimiter, quotes: true, escapeFormulae: FORMULA_START })
  );
}
