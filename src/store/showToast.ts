import { AccessibilityInfo, Platform } from "react-native";
import { toast } from "sonner-native";

export function showToast(type: "success" | "info" | "error", message: string): void {
  toast[type](message);
  // The toast is a live region, which only Android announces.
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
}

/** Returns a rejection handler that logs the error and shows `message` in a toast. */
export function showFailure(message: string): (error: unknown) => void {
  return (error) => {
    console.warn(error);
    showToast("error", message);
  };
}
