import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "../../styles/tokens";
import { Column } from "./Column";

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
