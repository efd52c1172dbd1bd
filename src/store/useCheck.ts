import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Check, CheckSummary } from "../checks/Check";
import type { QueueState } from "../checks/CheckQueue";
import type { OpenResult } from "../checks/JobState";
import { logFailure } from "../services/logFailure";
import { useApp } from "./AppContext";

type CheckLookup =
  { status: "loading" | "missing" | "failed" } | { status: "loaded"; check: Check };

/** Non-null while the app still has the file of the check `checkId`. */
export function useOpenResult(checkId: string): OpenResult | null {
  return useStore(useApp().queue.store, ({ singleJob }) =>
    singleJob?.result?.check.id === checkId ? singleJob.result : null,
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
    // Queries resolve in order, so the last result is that of the last query.
    repository.getCheck(checkId).then(
      (check) => setStoredLookup(check ? { status: "loaded", check } : { status: "missing" }),
      (error) => {
        logFailure(`Loading check ${checkId}`)(error);
        setStoredLookup({ status: "failed" });
      },
    );
  }, [checkId, openResult, repository, revision]);

  return openResult ? { status: "loaded", check: openResult.check } : storedLookup;
}

export function usePictureUri({
  id,
  thumbnailPath,
}: Pick<CheckSummary, "id" | "thumbnailPath">): string | null {
  const { queue, services } = useApp();
  const previewUri = useStore(queue.store, (state) => findPreviewUri(state, id));
  return previewUri ?? (thumbnailPath && services.thumbnails.getThumbnailUri(thumbnailPath));
}

function findPreviewUri({ singleJob, batchJobs }: QueueState, checkId: string): string | null {
  if (singleJob?.result?.check.id === checkId) return singleJob.result.previewUri;
  const job = batchJobs.find(({ summary }) => summary?.id === checkId);
  return job?.progress.preview.imageUri ?? null;
}
