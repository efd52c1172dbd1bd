import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

interface DividedListProps {
  className?: string;
  children: ReactNode;
}

/** Draws a hairline between its children. */
export function DividedList({ className, children }: DividedListProps): ReactNode {
  return (
    <View className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={`border-divider ${index > 0 ? "border-t" : ""}`}>
            {child}
          </View>
        ))}
    </View>
  );
}
