import type { ReactNode } from "react";
import { View } from "react-native";

import { DividedList } from "./DividedList";
import { SectionTitle } from "./SectionTitle";

/** Each child is a row that brings its own vertical padding. */
export function Card({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <DividedList className="rounded-card bg-surface px-4">{children}</DividedList>
    </View>
  );
}
