import type { ReactNode } from "react";
import { View } from "react-native";
import { create } from "zustand";

/** The longest interval that Android counts as a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

const useActiveGuardCount = create(() => 0);

/** Call when a screen or sheet closes: a second tap would hit the control that appears beneath. */
export function blockSecondTap(): void {
  useActiveGuardCount.setState((count) => count + 1);
  setTimeout(() => useActiveGuardCount.setState((count) => count - 1), DOUBLE_TAP_TIMEOUT_MS);
}

/** Covers the app, and absorbs touches, for a moment after `blockSecondTap`. */
export function DoubleTapGuard(): ReactNode {
  const isActive = useActiveGuardCount((count) => count > 0);
  return isActive && <View collapsable={false} className="absolute inset-0" />;
}
