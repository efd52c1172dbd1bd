import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Gives Android's back button to `onBack` while the component is mounted. */
export function useBackHandler(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
