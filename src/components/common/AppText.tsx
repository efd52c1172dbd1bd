import { createContext, type ReactNode, useContext } from "react";
import { Platform, Text, type TextProps, type TextStyle } from "react-native";

import { textVariants, type ColorName, type TextVariant } from "../../styles/tokens";
import { useTextStyle } from "../../styles/useTheme";

/** The largest size that the system's text setting can give, so that long words still fit a line. */
const MAX_SCALED_FONT_SIZE = 36;

/** False inside a layout of fixed size, where text ignores the system's text setting. */
export const FontScalingContext = createContext(true);

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText(props: AppTextProps): ReactNode {
  const { variant = "body", color = "foreground", style, ...textProps } = props;
  return (
    <Text
      allowFontScaling={useContext(FontScalingContext)}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textVariants[variant].fontSize}
      style={[useTextStyle(variant, color), style]}
      {...textProps}
    />
  );
}

const MONOSPACE_STYLE: TextStyle = {
  fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
};

export function MonospaceText(props: Omit<AppTextProps, "variant" | "style">): ReactNode {
  return <AppText variant="caption" style={MONOSPACE_STYLE} {...props} />;
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="foregroundMuted" className="pb-2 uppercase">
      {title}
    </AppText>
  );
}
