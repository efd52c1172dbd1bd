import type { ReactNode } from "react";
import { useStore } from "zustand";

import { isJobPending } from "../../checks/JobState";
import { useApp } from "../../store/AppContext";
import { DuplicateSheet } from "./DuplicateSheet";
import { ErrorSheet } from "./ErrorSheet";
import { FileNeededSheet } from "./FileNeededSheet";
import { WaitingFilesSheet } from "./WaitingFilesSheet";

/** Shows one sheet at a time, over any screen. */
export function PromptHost(): ReactNode {
  const { input, queue } = useApp();
  const { prompt, waitingFiles, isPicking } = useStore(input);
  const job = useStore(queue.store, (state) => state.singleJob);

  function closePrompt(): void {
    input.setState({ prompt: null });
  }

  function dismissOutcome(): void {
    queue.singleJob?.dismissOutcome();
  }

  if (prompt?.type === "error") return <ErrorSheet key="input" {...prompt} onClose={closePrompt} />;
  if (prompt?.type === "file_needed") return <FileNeededSheet {...prompt} onClose={closePrompt} />;

  if (job?.error) {
    return (
      <ErrorSheet
        key={job.id}
        errorCode={job.error.code}
        formatName={job.error.formatName}
        checkToReplace={job.checkToReplace}
        onClose={dismissOutcome}
      />
    );
  }
  if (job?.status === "duplicate" && job.summary) {
    return <DuplicateSheet previousCheck={job.summary} onClose={dismissOutcome} />;
  }
  if (job?.status === "different_file" && job.checkToReplace) {
    return (
      <FileNeededSheet
        type={job.status}
        checkToReplace={job.checkToReplace}
        onClose={dismissOutcome}
      />
    );
  }

  const isIdle = !isPicking && !isJobPending(job);
  return isIdle && waitingFiles.length > 0 && <WaitingFilesSheet files={waitingFiles} />;
}
