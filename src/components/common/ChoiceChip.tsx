import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="justify-center"
    >
      <View
        className={`rounded-full border px-3.5 py-2 ${isSelected ? "border-foreground bg-foreground" : "border-divider bg-surface"}`}
      >
        <AppText variant="captionStrong" color={isSelected ? "surface" : "foregroundSecondary"}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
