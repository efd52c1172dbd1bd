import { formatSingleLine } from "../formatting/fileText";

/** One row of a label-and-value table. */
export interface Fact {
  label: string;
  value: string;
}

type FactEntry = [label: string, value: string | null | undefined | false];

/** Leaves out the entries without a value. */
export function buildFacts(entries: FactEntry[]): Fact[] {
  return entries.flatMap(([label, value]) =>
    value ? [{ label: formatSingleLine(label), value: formatSingleLine(value) }] : [],
  );
}
