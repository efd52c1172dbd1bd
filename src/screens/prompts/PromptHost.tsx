import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useApp } from "../../store/AppContext";
import { DuplicateSheet } from "./DuplicateSheet";
import { FileNeededSheet } from "./FileNeededSheet";
import { ProblemSheet } from "./ProblemSheet";
import { WaitingFileSheet } from "./WaitingFileSheet";

export function PromptHost(): ReactNode {
  const { analysis, input, prompts } = useApp();
  const { prompt } = useStore(prompts);
  const { waitingFile, isImporting } = useStore(input);
  const isIdle = useStore(analysis, (state) => state.status === "idle") && !isImporting;

  function closePrompt(): void {
    prompts.setState({ prompt: null });
  }

  if (!prompt) return waitingFile && isIdle && <WaitingFileSheet file={waitingFile} />;

  switch (prompt.type) {
    case "problem":
      return <ProblemSheet problem={prompt.problem} onClose={closePrompt} />;
    case "duplicate":
      return <DuplicateSheet previousCheck={prompt.previousCheck} onClose={closePrompt} />;
    case "file_needed":
    case "different_file":
      return <FileNeededSheet {...prompt} onClose={closePrompt} />;
  }
}
