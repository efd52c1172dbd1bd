import { router } from "expo-router";
import { useStore } from "zustand";

import type { Check } from "../checks/Check";
import { useApp } from "./AppContext";
import { useOpenResult } from "./useCheck";

export interface ResultActions {
  /** The check is one of Home's examples, which is never saved. */
  isExample: boolean;
  /** A picker is open for the check's file. */
  isPicking: boolean;
  /** Opens the Paywall without Premium, and asks for the file if the app no longer has it. */
  runDeepDetection(): void;
  retrySave(): Promise<void>;
  checkAnother(): void;
}

export function useResultActions(check: Check): ResultActions {
  const { analysis, input } = useApp();
  const openResult = useOpenResult(check.id);
  const { isImporting, runDeepDetection } = useStore(input);

  return {
    isExample: false,
    isPicking: isImporting,
    runDeepDetection: () => runDeepDetection(check),
    async retrySave() {
      if (openResult) await analysis.getState().saveResult(openResult);
    },
    checkAnother: () => router.dismissTo("/"),
  };
}
