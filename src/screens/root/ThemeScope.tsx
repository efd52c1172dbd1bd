import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { palettes } from "../../styles/tokens";
import { useTheme } from "../../styles/useTheme";

const COLOR_VARIABLES = { dark: vars(palettes.dark), light: vars(palettes.light) };

/** Provides the colours that class names refer to, and themes the system's bars and root view. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const { scheme, colors } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </View>
  );
}
