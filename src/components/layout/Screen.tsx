import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "../../styles/tokens";
import { Column } from "./Column";

const MIN_BOTTOM_PADDING = 16;

export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

export function ScreenContent({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + sizes.screenMargin;
  return (
    <ScrollView contentContainerClassName="grow">
      <Column className="grow gap-4" style={{ paddingBottom }}>
        {children}
      </Column>
    </ScrollView>
  );
}

export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  return (
    <View className="border-t border-divider bg-background pt-3" style={{ paddingBottom }}>
      <Column>{children}</Column>
    </View>
  );
}
