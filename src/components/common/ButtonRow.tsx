import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

/** Places up to two buttons side by side, and stacks them when a label needs more room. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => (
        <View className="min-w-[48%] max-w-full grow">{button}</View>
      ))}
    </View>
  );
}
