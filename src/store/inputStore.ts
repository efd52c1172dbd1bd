import { createStore, type StoreApi } from "zustand/vanilla";

import type { Check } from "../checks/Check";
import type { CheckQueue } from "../checks/CheckQueue";
import { deleteTemporaryFiles } from "../checks/JobFiles";
import { isJobPending, type JobErrorCode } from "../checks/JobState";
import { i18n } from "../i18n/i18n";
import { MAX_SELECTION_SIZE } from "../services/InputService";
import type { InputResult, InputSource, SelectedFile } from "../services/InputService";
import { logFailure } from "../services/logFailure";
import type { Services } from "../services/Services";
import { showToast } from "./showToast";

export type InputErrorCode =
  JobErrorCode | "photo_access_denied" | "link_shared" | "too_many_files";

/** A message or question that arises before there is a job. */
type InputPrompt =
  | { type: "error"; errorCode: InputErrorCode; checkToReplace?: Check }
  | { type: "file_needed"; checkToReplace: Check };

/** Shared files that have no job yet. */
interface DeferredFiles {
  /** They arrived during a single check, and the user is asked about them after it. */
  waitingFiles: SelectedFile[];
  /** They need Premium, because they are several or because no free check is left. */
  lockedFiles: SelectedFile[];
}

export interface InputState extends DeferredFiles {
  isPicking: boolean;
  lastSource: InputSource;
  prompt: InputPrompt | null;
  /** With `checkToReplace`, runs Deep Detection on that check's file instead of a new check. */
  pickInput(source: InputSource, checkToReplace?: Check): Promise<void>;
  receivePendingInput(): Promise<void>;
  checkDeferredFiles(listName: keyof DeferredFiles): void;
  discardDeferredFiles(listName: keyof DeferredFiles): void;
  /** Uses a free check on one of `lockedFiles`, and keeps the others. */
  checkLockedFile(file: SelectedFile): void;
}

export function createInputStore(services: Services, queue: CheckQueue): StoreApi<InputState> {
  function openPicker(source: InputSource, isMultiple: boolean): Promise<InputResult> {
    if (source === "photos") return services.inputs.pickPhotos({ isMultiple });
    if (source === "files") return services.inputs.pickFiles({ isMultiple });
    return services.inputs.readClipboard();
  }

  function discardFiles(files: SelectedFile[]): void {
    deleteTemporaryFiles(
      services.files,
      files.map((file) => file.uri),
    );
  }

  return createStore<InputState>((set, get) => {
    function isBusy(): boolean {
      return get().isPicking || isJobPending(queue.store.getState().singleJob);
    }

    function showError(errorCode: InputErrorCode, checkToReplace?: Check): void {
      set({ prompt: { type: "error", errorCode, checkToReplace } });
    }

    function checkFiles(files: SelectedFile[], checkToReplace?: Check): void {
      const [firstFile] = files;
      if (!firstFile) return;
      if (isBusy()) return set({ waitingFiles: [...get().waitingFiles, ...files] });

      set({ prompt: null });
      queue.removeSingleJob();
      const kind = files.length > 1 ? "batch" : "single";
      if (!checkToReplace && !queue.isJobAllowed(kind)) {
        set({ lockedFiles: [...get().lockedFiles, ...files] });
      } else if (kind === "batch") {
        queue.addBatchJobs(files);
      } else {
        queue.addSingleJob(firstFile, kind, checkToReplace);
      }
    }

    function receiveInput(result: InputResult, checkToReplace?: Check): void {
      if (result.status === "cancelled") return;
      if (result.status === "clipboard_empty")
        return showToast("info", i18n.t("home.clipboardEmpty"));
      if (result.status !== "selected") return showError(result.status, checkToReplace);
      if (result.files.length <= MAX_SELECTION_SIZE)
        return checkFiles(result.files, checkToReplace);
      discardFiles(result.files);
      showError("too_many_files");
    }

    function reportInputFailure(error: unknown, checkToReplace?: Check): null {
      showError("import_failed", checkToReplace);
      return logFailure("Receiving the input")(error);
    }

    function takeDeferredFiles(listName: keyof DeferredFiles): SelectedFile[] {
      const files = get()[listName];
      set({ [listName]: [] });
      return files;
    }

    return {
      isPicking: false,
      lastSource: "files",
      prompt: null,
      waitingFiles: [],
      lockedFiles: [],

      async pickInput(source, checkToReplace) {
        if (isBusy()) return;
        set({ isPicking: true, lastSource: source });
        const isMultiple = !checkToReplace && queue.isJobAllowed("batch");
        const result = await openPicker(source, isMultiple).catch((error) =>
          reportInputFailure(error, checkToReplace),
        );
        set({ isPicking: false });
        if (result) receiveInput(result, checkToReplace);
      },

      async receivePendingInput() {
        const result = await services.inputs.takePendingInput().catch(reportInputFailure);
        if (result) receiveInput(result);
      },

      checkDeferredFiles: (listName) => checkFiles(takeDeferredFiles(listName)),
      discardDeferredFiles: (listName) => discardFiles(takeDeferredFiles(listName)),

      checkLockedFile(file) {
        if (isBusy()) return;
        set({ lockedFiles: get().lockedFiles.filter((lockedFile) => lockedFile !== file) });
        checkFiles([file]);
      },
    };
  });
}
