import type { ReactNode } from "react";
import type { PressableProps } from "react-native";

import { TextBlock } from "../../components/common/TextBlock";
import { Touchable } from "../../components/common/Touchable";

interface SettingsRowProps extends PressableProps {
  label: string;
  hint?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function SettingsRow({ label, hint, children, ...props }: SettingsRowProps): ReactNode {
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      className="flex-row items-center gap-2 py-4"
      {...props}
    >
      <TextBlock title={label} body={hint} />
      {children}
    </Touchable>
  );
}
