import type { CheckSummary } from "../../checks/Check";

export interface HistoryItem {
  key: string;
  /** A `day` item is the heading above its `check`. */
  type: "day" | "check";
  check: CheckSummary;
}

/** Inserts a heading before the first check of each local calendar day. `checks` is sorted. */
export function groupByDay(checks: CheckSummary[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousDay = "";
  for (const check of checks) {
    const day = new Date(check.createdAt).toDateString();
    if (day !== previousDay) items.push({ key: day, type: "day", check });
    items.push({ key: check.id, type: "check", check });
    previousDay = day;
  }
  return items;
}
