import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Check, CheckSummary } from "../checks/Check";
import { logFailure } from "../services/logFailure";
import type { OpenResult } from "./analysisStore";
import { useApp } from "./AppContext";

type CheckLookup =
  { status: "loading" | "missing" | "failed" } | { status: "loaded"; check: Check };

/** Non-null while the app still has the file of the check `checkId`. */
export function useOpenResult(checkId: string): OpenResult | null {
  return useStore(useApp().analysis, ({ openResult }) =>
    openResult?.check.id === checkId ? openResult : null,
  );
}

/** Prefers the open result, which exists even if it is unsaved or thumbnails are off. */
export function useCheck(checkId: string): CheckLookup {
  const { history, repository } = useApp();
  const openResult = useOpenResult(checkId);
  const revision = useStore(history, (state) => state.revision);
  const [storedLookup, setStoredLookup] = useState<CheckLookup>({ status: "loading" });

  useEffect(() => {
    if (openResult) return;
    // The database answers in order, so the last answer is that of the last request.
    repository.getCheck(checkId).then(
      (check) => setStoredLookup(check ? { status: "loaded", check } : { status: "missing" }),
      (error) => {
        logFailure("Loading the check")(error);
        setStoredLookup({ status: "failed" });
      },
    );
  }, [checkId, openResult, repository, revision]);

  return openResult ? { status: "loaded", check: openResult.check } : storedLookup;
}

export function usePictureUri({ id, thumbnailPath }: CheckSummary): string | null {
  const { thumbnails } = useApp().services;
  const previewUri = useOpenResult(id)?.previewUri;
  return previewUri ?? (thumbnailPath && thumbnails.getThumbnailUri(thumbnailPath));
}
