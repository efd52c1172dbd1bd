import { router } from "expo-router";
import { createStore, type StoreApi } from "zustand/vanilla";

import { MAX_FILE_BYTES } from "../analysis/limits";
import type { Check } from "../checks/Check";
import { i18n } from "../i18n/i18n";
import type { InputFile, InputResult, InputSource } from "../services/InputService";
import { logFailure } from "../services/logFailure";
import type { App } from "./createApp";
import { isCheckAllowed } from "./isCheckAllowed";
import { selectIsPremium } from "./premiumStore";
import type { InputProblem } from "./promptStore";
import { showToast } from "./showToast";

export interface InputState {
  /** A picker is open, or the platform is copying the file. */
  isImporting: boolean;
  lastSource: InputSource;
  /** A file that another app shared while a check was running. */
  waitingFile: InputFile | null;
  /** With `updatedCheck`, runs Deep Detection on that check's file instead of a new check. */
  pickInput(source: InputSource, updatedCheck?: Check): Promise<void>;
  receivePendingInput(): Promise<void>;
  checkWaitingFile(): void;
  discardWaitingFile(): void;
  runDeepDetection(check: Check): void;
}

export function createInputStore(app: Omit<App, "input">): StoreApi<InputState> {
  const { inputs } = app.services;
  const pickers = {
    photos: () => inputs.pickPhoto(),
    files: () => inputs.pickFile(),
    clipboard: () => inputs.readClipboard(),
  };

  function showProblem(problem: InputProblem): void {
    app.prompts.setState({ prompt: { type: "problem", problem } });
  }

  function checkFile(file: InputFile, updatedCheck?: Check): void {
    if (file.sizeBytes > MAX_FILE_BYTES) return showProblem("too_large");
    const isDeepRequested = !!updatedCheck || app.settings.getState().isDeepDetectionEnabled;
    const isDeep = isDeepRequested && selectIsPremium(app.premium.getState());
    void app.analysis.getState().startCheck({ file, isDeep, updatedCheck });
  }

  function checkSharedFile(file: InputFile): void {
    router.dismissTo("/");
    checkFile(file);
  }

  async function receiveInput(
    pendingResult: Promise<InputResult | null>,
    onFileSelected: (file: InputFile) => void,
  ): Promise<void> {
    try {
      const result = await pendingResult;
      if (!result || result.status === "cancelled") return;
      if (result.status === "selected") {
        onFileSelected(result.file);
        app.temporaryFiles.trackFile(result.file.uri);
      } else if (result.status === "clipboard_empty") {
        showToast("info", i18n.t("home.clipboardEmpty"));
      } else {
        showProblem(result.status);
      }
    } catch (error) {
      logFailure("Importing the file")(error);
      showProblem("import_failed");
    }
  }

  return createStore<InputState>((set, get) => {
    function isBusy(): boolean {
      return get().isImporting || app.analysis.getState().status !== "idle";
    }

    return {
      isImporting: false,
      lastSource: "files",
      waitingFile: null,

      async pickInput(source, updatedCheck) {
        if (isBusy()) return;
        app.prompts.setState({ prompt: null });
        if (!isCheckAllowed(app, updatedCheck)) return router.navigate("/paywall");
        set({ isImporting: true, lastSource: source });
        await receiveInput(pickers[source](), (file) => checkFile(file, updatedCheck));
        set({ isImporting: false });
      },

      receivePendingInput: () =>
        receiveInput(inputs.takePendingInput(), (file) =>
          isBusy() ? set({ waitingFile: file }) : checkSharedFile(file),
        ),

      checkWaitingFile() {
        const { waitingFile } = get();
        if (waitingFile) checkSharedFile(waitingFile);
        set({ waitingFile: null });
      },

      discardWaitingFile: () => set({ waitingFile: null }),

      runDeepDetection(check) {
        if (!selectIsPremium(app.premium.getState())) return router.navigate("/paywall");
        const { openResult } = app.analysis.getState();
        if (openResult?.check.id === check.id) return checkFile(openResult.file, check);
        app.prompts.setState({ prompt: { type: "file_needed", updatedCheck: check } });
      },
    };
  });
}
