import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "./Column";

const MIN_BOTTOM_PADDING = 16;

export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  return (
    <View className="border-t border-divider bg-background pt-3" style={{ paddingBottom }}>
      <Column>{children}</Column>
    </View>
  );
}
