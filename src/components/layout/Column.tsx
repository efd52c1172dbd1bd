import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** Applies the screen margin, and centres the content on a tablet. */
export function Column({ className = "", ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={`w-full max-w-column self-center px-screenMargin ${className}`}
      {...viewProps}
    />
  );
}
