import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import type { CheckSummary } from "../../checks/Check";
import type { CheckFilter, VerdictCounts } from "../../checks/CheckRepository";
import { logFailure } from "../../services/logFailure";
import { useApp } from "../../store/AppContext";

export const PAGE_SIZE = 50;

export interface LoadedPages {
  status: "loaded";
  filter: CheckFilter;
  checks: CheckSummary[];
  /** Of all checks that match the search. */
  verdictCounts: VerdictCounts;
  hasNextPage: boolean;
}

export type CheckPages = LoadedPages | { status: "loading" | "failed" };

/** The checks that match `filter`. The previous pages stay until those of a new filter arrive. */
export function useCheckPages(filter: CheckFilter): [pages: CheckPages, loadNextPage: () => void] {
  const { history, repository } = useApp();
  const revision = useStore(history, (state) => state.revision);
  const isFocused = useIsFocused();
  const [pages, setPages] = useState<CheckPages>({ status: "loading" });

  function showLoadFailure(error: unknown): void {
    logFailure("Listing the checks")(error);
    setPages({ status: "failed" });
  }

  const reloadPages = useEffectEvent(() => {
    // After a change to the history, the same number of rows keeps the scroll position.
    const isSameFilter = pages.status === "loaded" && pages.filter === filter;
    const limit = Math.max(PAGE_SIZE, isSameFilter ? pages.checks.length : 0);
    // Queries resolve in order, so the last result is that of the last query.
    Promise.all([
      repository.listChecks({ ...filter, limit }),
      repository.countChecksByVerdict(filter.searchQuery),
    ]).then(([checks, verdictCounts]) => {
      const hasNextPage = checks.length === limit;
      setPages({ status: "loaded", filter, checks, verdictCounts, hasNextPage });
    }, showLoadFailure);
  });

  useEffect(() => {
    if (isFocused) reloadPages();
  }, [filter, isFocused, revision]);

  function loadNextPage(): void {
    if (pages.status !== "loaded" || !pages.hasNextPage) return;
    const query = { ...pages.filter, cursor: pages.checks.at(-1), limit: PAGE_SIZE };
    repository.listChecks(query).then((page) => {
      const checks = [...pages.checks, ...page];
      const extendedPages = { ...pages, checks, hasNextPage: page.length === PAGE_SIZE };
      // A reload in the meantime invalidates the cursor.
      setPages((currentPages) => (currentPages === pages ? extendedPages : currentPages));
    }, showLoadFailure);
  }

  return [pages, loadNextPage];
}
