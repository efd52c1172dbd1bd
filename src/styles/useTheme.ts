import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import type { TextStyle } from "react-native";

import { findLanguage, LANGUAGES } from "../i18n/languages";
import {
  type ColorName,
  fonts,
  type Palette,
  palettes,
  type TextVariant,
  textVariants,
} from "./tokens";

type ColorScheme = keyof typeof palettes;

/** NativeWind's own hook never unsubscribes, so only the provider calls it. */
export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}

export function useTextStyle(variant: TextVariant, color: ColorName): TextStyle {
  const { colors } = useTheme();
  const language = findLanguage(useTranslation().i18n.language) ?? "en";
  const { font, ...metrics } = textVariants[variant];
  const typeface = LANGUAGES[language].usesSystemFont
    ? { fontWeight: fonts[font].systemWeight }
    : { fontFamily: fonts[font].family };
  return { ...metrics, ...typeface, color: colors[color] };
}
