import { createContext, useContext } from "react";

import { palettes, type Palette } from "./tokens";

type ColorScheme = keyof typeof palettes;

/** NativeWind's own hook never unsubscribes, so only the provider calls it. */
export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}
