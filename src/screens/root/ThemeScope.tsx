import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useColorScheme, vars } from "nativewind";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { palettes } from "../../styles/tokens";
import { ColorSchemeContext } from "../../styles/useTheme";

const COLOR_VARIABLES = { dark: vars(palettes.dark), light: vars(palettes.light) };

/** Provides the colours that class names refer to, and themes the system's bars and root view. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme().colorScheme ?? "light";

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);

  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>
    </View>
  );
}
