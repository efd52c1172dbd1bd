import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

interface TextBlockProps {
  title: string;
  body?: string;
  maxBodyLineCount?: number;
  children?: ReactNode;
}

/** The title and secondary line of a row. It fills the row's remaining width. */
export function TextBlock({ title, body, maxBodyLineCount, children }: TextBlockProps): ReactNode {
  return (
    <View className="flex-1 gap-0.5">
      <AppText variant="label">{title}</AppText>
      {!!body && (
        <AppText variant="caption" color="foregroundMuted" numberOfLines={maxBodyLineCount}>
          {body}
        </AppText>
      )}
      {children}
    </View>
  );
}
