import type { ReactNode } from "react";
import { View } from "react-native";

import { SectionTitle } from "./AppText";
import { DividedList } from "./DividedList";

/** Each child is a row that brings its own vertical padding. */
export function Card({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <DividedList className="rounded-card bg-surface px-4">{children}</DividedList>
    </View>
  );
}
