import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Verdict } from "../../analysis/Analysis";
import type { CheckSummary } from "../../checks/Check";
import { logFailure } from "../../services/logFailure";
import { useApp } from "../../store/AppContext";

export const PAGE_SIZE = 50;

type CheckList = { status: "loading" | "failed" } | { status: "loaded"; checks: CheckSummary[] };

interface CheckPages {
  list: CheckList;
  loadNextPage: () => void;
  reloadPages: () => void;
}

/** The newest checks with `verdict`, a page at a time. It reloads when the history changes. */
export function useCheckPages(verdict: Verdict | undefined): CheckPages {
  const { history, repository } = useApp();
  const { revision, rebuildIndex } = useStore(history);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [list, setList] = useState<CheckList>({ status: "loading" });

  useEffect(() => {
    void repository
      .listChecks({ limit, verdict })
      .catch(logFailure("Listing the checks"))
      .then((checks) => setList(checks ? { status: "loaded", checks } : { status: "failed" }));
  }, [limit, repository, revision, verdict]);

  return {
    list,
    reloadPages: () => void rebuildIndex().catch(logFailure("Opening the history")),
    loadNextPage() {
      const isLastPageFull = list.status === "loaded" && list.checks.length === limit;
      if (isLastPageFull) setLimit(limit + PAGE_SIZE);
    },
  };
}
