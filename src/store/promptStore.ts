import { createStore, type StoreApi } from "zustand/vanilla";

import type { RejectionCause } from "../analysis/errors";
import type { Check, CheckSummary } from "../checks/Check";

export type InputProblem =
  RejectionCause | "photo_access_denied" | "link_shared" | "import_failed" | "check_failed";

/** A question or message that the app shows in a bottom sheet, over any screen. */
export type Prompt =
  | { type: "problem"; problem: InputProblem }
  | { type: "duplicate"; previousCheck: CheckSummary }
  | { type: "file_needed"; updatedCheck: Check }
  | { type: "different_file"; updatedCheck: Check };

export interface PromptState {
  prompt: Prompt | null;
}

export function createPromptStore(): StoreApi<PromptState> {
  return createStore<PromptState>(() => ({ prompt: null }));
}
