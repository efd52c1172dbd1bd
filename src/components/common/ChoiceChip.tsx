import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChoiceChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps): ReactNode {
  const color = isSelected ? "surface" : "foregroundSecondary";
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="justify-center"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-full border px-4 py-2.5 ${isSelected ? "border-foreground bg-foreground" : "border-divider bg-surface"}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="factStrong" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
