import { useColorScheme } from "nativewind";

import { palettes, type Palette } from "./tokens";

export interface Theme {
  scheme: "light" | "dark";
  colors: Palette;
}

export function useTheme(): Theme {
  const scheme = useColorScheme().colorScheme ?? "light";
  return { scheme, colors: palettes[scheme] };
}
