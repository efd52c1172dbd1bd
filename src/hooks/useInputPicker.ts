import { router } from "expo-router";
import { useStore } from "zustand";

import type { Check } from "../checks/Check";
import { isJobPending } from "../checks/JobState";
import type { InputSource } from "../services/InputService";
import { useApp } from "../store/AppContext";

interface InputPicker {
  /** A picker is open, or a single check has not ended. */
  isBusy: boolean;
  lastSource: InputSource;
  /** Opens the Paywall instead if the check needs Premium. */
  pickInput(source: InputSource, checkToReplace?: Check): void;
}

export function useInputPicker(): InputPicker {
  const { input, queue } = useApp();
  const { isPicking, lastSource, pickInput } = useStore(input);
  const isChecking = useStore(queue.store, (state) => isJobPending(state.singleJob));

  return {
    isBusy: isPicking || isChecking,
    lastSource,
    pickInput(source, checkToReplace) {
      if (queue.isJobAllowed("single", checkToReplace)) void pickInput(source, checkToReplace);
      else router.navigate("/paywall");
    },
  };
}
