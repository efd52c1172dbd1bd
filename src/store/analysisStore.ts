import { router } from "expo-router";
import { createStore, type StoreApi } from "zustand/vanilla";

import { FileRejectedError } from "../analysis/errors";
import type { Check } from "../checks/Check";
import { NO_PREVIEW } from "../checks/createPreview";
import { runCheck } from "../checks/runCheck";
import type { CheckOutcome, CheckProgress, CheckRequest } from "../checks/runCheck";
import type { InputFile } from "../services/InputService";
import { logFailure } from "../services/logFailure";
import type { App } from "./createApp";
import { isCheckAllowed } from "./isCheckAllowed";
import { selectIsPremium } from "./premiumStore";
import type { Prompt } from "./promptStore";

const INITIAL_PROGRESS: CheckProgress = {
  stage: "hashing",
  hashedFraction: 0,
  description: null,
  preview: NO_PREVIEW,
};

/** A finished check whose file the app keeps until the user leaves its Result screen. */
export interface OpenResult {
  check: Check;
  file: InputFile;
  previewUri: string | null;
  isFreeCheck: boolean;
  isSaved: boolean;
}

export interface AnalysisState {
  /** Cancel has no effect while `saving`: the check is complete and will be counted. */
  status: "idle" | "running" | "saving";
  /** The latest run. Both stay set after it ends, while the Analysing screen animates out. */
  request: CheckRequest | null;
  progress: CheckProgress;
  openResult: OpenResult | null;
  /** Opens the Paywall instead if the check is not allowed. */
  startCheck(request: CheckRequest): Promise<void>;
  /** Answers the duplicate prompt with "Check again". */
  repeatCheck(): void;
  cancelCheck(): void;
  /** Saves the open result. After a failure, its `isSaved` stays false. */
  saveResult(result: OpenResult): Promise<void>;
  closeResult(checkId: string): void;
}

type Dependencies = Omit<App, "analysis" | "input">;

export function createAnalysisStore(app: Dependencies): StoreApi<AnalysisState> {
  return createStore<AnalysisState>((set, get) => {
    let abortController = new AbortController();
    let isAnalysingScreenOpen = false;

    function showProgress(change: Partial<CheckProgress>): void {
      const progress = { ...get().progress, ...change };
      set({ progress });
      // A duplicate or an unreadable file is usually known at once, and then needs no screen.
      const isHashingInSteps = progress.hashedFraction > 0 && progress.hashedFraction < 1;
      if (!isAnalysingScreenOpen && (isHashingInSteps || progress.description)) {
        isAnalysingScreenOpen = true;
        router.push("/analysing");
      }
    }

    function leaveAnalysingScreen(navigate: () => void): void {
      // A link may have opened another screen above it.
      router.dismissTo("/analysing");
      navigate();
    }

    function endRun(prompt: Prompt | null): void {
      if (isAnalysingScreenOpen) leaveAnalysingScreen(router.back);
      if (prompt) app.prompts.setState({ prompt });
      set({ status: "idle" });
    }

    async function storeResult(result: OpenResult): Promise<OpenResult> {
      const { keepThumbnails } = app.settings.getState();
      try {
        await app.history.getState().saveCheck(result.check, { ...result, keepThumbnails });
      } catch (error) {
        logFailure("Saving the check")(error);
        return result;
      }
      if (result.isFreeCheck) await app.usage.getState().reconcileUsage();
      return { ...result, isSaved: true };
    }

    async function closeDeletedResult(): Promise<void> {
      const { openResult, closeResult } = get();
      if (!openResult?.isSaved) return;
      const checkId = openResult.check.id;
      if (!(await app.repository.getCheck(checkId))) closeResult(checkId);
    }

    async function showOutcome(request: CheckRequest, outcome: CheckOutcome): Promise<void> {
      if (outcome.status === "duplicate") {
        return endRun({ type: "duplicate", previousCheck: outcome.previousCheck });
      }
      if (outcome.status === "different_file") {
        return endRun({ type: "different_file", updatedCheck: outcome.updatedCheck });
      }

      const openResult: OpenResult = {
        check: outcome.check,
        file: request.file,
        previewUri: get().progress.preview.imageUri,
        isFreeCheck: !request.updatedCheck && !selectIsPremium(app.premium.getState()),
        isSaved: false,
      };
      set({ status: "saving" });
      set({ openResult: await storeResult(openResult) });
      // dismissTo returns to the updated check's Result screen, or opens it if the user has left it.
      const openRoute = request.updatedCheck ? router.dismissTo : router.replace;
      leaveAnalysingScreen(() => openRoute(`/result/${outcome.check.id}`));
      set({ status: "idle" });
    }

    app.history.subscribe(() => closeDeletedResult().catch(logFailure("Loading the open check")));

    return {
      status: "idle",
      request: null,
      progress: INITIAL_PROGRESS,
      openResult: null,

      async startCheck(request) {
        if (get().status !== "idle") return;
        if (!isCheckAllowed(app, request.updatedCheck)) {
          app.prompts.setState({ prompt: null });
          return router.navigate("/paywall");
        }
        abortController = new AbortController();
        isAnalysingScreenOpen = false;
        const { signal } = abortController;
        set({ status: "running", request, progress: INITIAL_PROGRESS });
        app.prompts.setState({ prompt: null });

        function onProgress(change: Partial<CheckProgress>): void {
          if (!signal.aborted) showProgress(change);
          if (change.preview?.imageUri) app.temporaryFiles.trackFile(change.preview.imageUri);
        }

        try {
          const outcome = await runCheck(request, { ...app, signal, onProgress });
          if (!signal.aborted) await showOutcome(request, outcome);
        } catch (error) {
          if (signal.aborted) return;
          const isRejection = error instanceof FileRejectedError;
          if (!isRejection) logFailure("Checking the file")(error);
          endRun({ type: "problem", problem: isRejection ? error.rejectionCause : "check_failed" });
        }
      },

      repeatCheck() {
        const { request, startCheck } = get();
        if (request && app.prompts.getState().prompt?.type === "duplicate") {
          void startCheck({ ...request, isRepeat: true });
        }
      },

      cancelCheck() {
        if (get().status !== "running") return;
        abortController.abort();
        endRun(null);
      },

      async saveResult(result) {
        const openResult = await storeResult(result);
        // The user may have left the Result screen in the meantime.
        if (get().openResult === result) set({ openResult });
      },

      closeResult(checkId) {
        if (get().openResult?.check.id === checkId) set({ openResult: null });
      },
    };
  });
}
