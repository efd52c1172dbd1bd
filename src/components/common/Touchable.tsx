import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

interface TouchableProps extends PressableProps {
  label: string;
}

/** The base of every control: a role, a label, the minimum touch target and pressed feedback. */
export function Touchable({ label, className = "", ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-touchTarget min-w-touchTarget active:opacity-60 ${className}`}
      {...pressableProps}
    />
  );
}
