import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useTextStyle, useTheme } from "../../styles/useTheme";

/** A text input in the app's typeface and colours. Its parent draws the field. */
export function AppTextInput(props: TextInputProps): ReactNode {
  const { scheme, colors } = useTheme();
  // On iOS a line height moves the text of a single-line input off its centre.
  const { lineHeight, ...textStyle } = useTextStyle("body", "foreground");
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.link}
      style={[
        textStyle,
        props.multiline && { lineHeight },
        { outlineStyle: "solid", outlineWidth: 0 },
      ]}
      {...props}
    />
  );
}
