import { router } from "expo-router";
import { useStore } from "zustand";

import type { Check } from "../checks/Check";
import { useApp } from "../store/AppContext";
import { getBatchPath } from "../store/jobPaths";
import { useOpenResult } from "../store/useCheck";

interface ResultActions {
  /** The check is one of Home's examples, which is never saved. */
  isExample: boolean;
  /** A picker is open for the check's file, or the app is copying that file. */
  isPicking: boolean;
  /** Opens the Paywall without Premium, and asks for the file if the app no longer has it. */
  runDeepDetection(): void;
  retrySave(): Promise<void>;
  /** Returns to the open batch, or else to Home. */
  checkAnother(): void;
}

export function useResultActions(check: Check): ResultActions {
  const { input, queue } = useApp();
  const hasFile = useOpenResult(check.id) !== null;
  const isPicking = useStore(input, (state) => state.isPicking);
  const isImporting = useStore(queue.store, (state) => state.singleJob?.status === "importing");
  const isExample = useStore(
    queue.store,
    (state) => hasFile && state.singleJob?.kind === "example",
  );

  return {
    isExample,
    isPicking: isPicking || isImporting,

    runDeepDetection() {
      if (!isExample && !queue.isJobAllowed("single", check)) return router.navigate("/paywall");
      if (hasFile) return queue.singleJob?.runDeepDetection();
      input.setState({ prompt: { type: "file_needed", checkToReplace: check } });
    },

    retrySave: async () => queue.singleJob?.retrySave(),
    checkAnother: () => router.dismissTo(getBatchPath(queue.store.getState()) ?? "/"),
  };
}
