import Ionicons from "@expo/vector-icons/Ionicons";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { DoubleTapGuard } from "../../components/layout/DoubleTapGuard";
import { useApp } from "../../store/AppContext";
import { startApp } from "../../store/startApp";
import { PromptHost } from "../prompts/PromptHost";
import { RootStack } from "./RootStack";
import { ThemeScope } from "./ThemeScope";
import { ToastHost } from "./ToastHost";
import { useJobNavigation } from "./useJobNavigation";

export function RootLayout(): ReactNode {
  const app = useApp();
  // The text fonts are embedded in the build.
  const [isIconFontLoaded, iconFontError] = useFonts(Ionicons.font);
  const isUsageLoaded = useStore(app.usage, (state) => state.remainingFreeChecks !== null);
  const isReady = isUsageLoaded && (isIconFontLoaded || iconFontError !== null);

  useJobNavigation();
  useEffect(() => startApp(app), [app]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <ThemeScope>
        <BottomSheetModalProvider>
          <RootStack />
          <PromptHost />
        </BottomSheetModalProvider>
        <DoubleTapGuard />
        <ToastHost />
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
