import Ionicons from "@expo/vector-icons/Ionicons";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { useApp } from "../../store/AppContext";
import { startApp } from "../../store/startApp";
import { useTheme } from "../../styles/useTheme";
import { PromptHost } from "../prompts/PromptHost";
import { ThemeScope } from "./ThemeScope";
import { ToastHost } from "./ToastHost";

export function RootLayout(): ReactNode {
  const app = useApp();
  const { colors } = useTheme();
  // The text fonts are embedded in the build.
  const [isIconFontLoaded, iconFontError] = useFonts(Ionicons.font);
  const isUsageLoaded = useStore(app.usage, (state) => state.remainingFreeChecks !== null);
  const isReady = isUsageLoaded && (isIconFontLoaded || iconFontError !== null);

  useEffect(() => startApp(app), [app]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <ThemeScope>
        <BottomSheetModalProvider>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: colors.background },
            }}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="analysing" options={{ animation: "fade", gestureEnabled: false }} />
            <Stack.Screen name="picture/[id]" options={{ animation: "fade" }} />
            <Stack.Screen name="card/[id]" options={{ animation: "slide_from_bottom" }} />
            <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
          </Stack>
          <PromptHost />
        </BottomSheetModalProvider>
        <ToastHost />
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
