import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "bg-primary", color: "onPrimary" },
  secondary: { background: "bg-surfaceElevated", color: "foreground" },
  accent: { background: "bg-surfaceElevated", color: "link" },
  danger: { background: "bg-danger", color: "onDanger" },
} satisfies Record<string, { background: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = "primary", icon, isBusy = false, isDisabled = false } = props;
  const { background, color } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button px-3 py-[15px] ${background} ${isDisabled ? "opacity-50" : ""}`}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant="button" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays out up to two buttons side by side, and stacks them if a label does not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => (
        <View className="min-w-[48%] max-w-full grow">{button}</View>
      ))}
    </View>
  );
}
