import type { ReactNode } from "react";
import { Platform, type TextStyle } from "react-native";

import { AppText, type AppTextProps } from "./AppText";

const MONOSPACE_STYLE: TextStyle = {
  fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
};

export function MonospaceText(props: Omit<AppTextProps, "variant" | "style">): ReactNode {
  return <AppText variant="caption" style={MONOSPACE_STYLE} {...props} />;
}
