import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { blockSecondTap } from "../../components/layout/DoubleTapGuard";
import { useHasOpenSheet } from "../../components/layout/Sheet";
import { useTheme } from "../../styles/useTheme";

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  const hasOpenSheet = useHasOpenSheet();
  return (
    <View collapsable={false} aria-hidden={hasOpenSheet} className="flex-1">
      <Stack
        screenListeners={{ beforeRemove: blockSecondTap }}
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="analysing" options={{ animation: "fade", gestureEnabled: false }} />
        <Stack.Screen name="batch/[id]" options={{ animation: "fade", gestureEnabled: false }} />
        <Stack.Screen name="choose-file" options={{ animation: "slide_from_bottom" }} />
        <Stack.Screen name="picture/[id]" options={{ animation: "fade" }} />
        <Stack.Screen name="card/[id]" options={{ animation: "slide_from_bottom" }} />
        <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
      </Stack>
    </View>
  );
}
