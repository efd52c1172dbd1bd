import { useTranslation } from "react-i18next";
import type { TextStyle } from "react-native";

import { findLanguage, LANGUAGES } from "../i18n/languages";
import { fonts, textVariants, type ColorName, type TextVariant } from "./tokens";
import { useTheme } from "./useTheme";

export function useTextStyle(variant: TextVariant, color: ColorName): TextStyle {
  const { colors } = useTheme();
  const language = findLanguage(useTranslation().i18n.language) ?? "en";
  const { font, ...metrics } = textVariants[variant];
  const typeface = LANGUAGES[language].usesSystemFont
    ? { fontWeight: fonts[font].systemWeight }
    : { fontFamily: fonts[font].family };
  return { ...metrics, ...typeface, color: colors[color] };
}
