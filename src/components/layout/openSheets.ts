import { useEffect } from "react";
import { create } from "zustand";

import { blockSecondTap } from "./DoubleTapGuard";

const useOpenSheetCount = create(() => 0);

/** Counts a sheet as open while the calling component is mounted. */
export function useSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => {
      useOpenSheetCount.setState((count) => count - 1);
      blockSecondTap();
    };
  }, []);
}

/** A sheet is not a native modal, so the screens behind it must hide from screen readers. */
export function useHasOpenSheet(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
