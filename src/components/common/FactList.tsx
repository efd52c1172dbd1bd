import type { ReactNode } from "react";
import { View } from "react-native";

import type { Fact } from "../../i18n/descriptions/Fact";
import { AppText } from "./AppText";
import { DividedList } from "./DividedList";

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <DividedList>
      {facts.map(({ label, value }) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-4 py-3">
          <AppText variant="fact" color="foregroundMuted" className="shrink">
            {label}
          </AppText>
          <AppText variant="factStrong" className="max-w-full shrink">
            {value}
          </AppText>
        </View>
      ))}
    </DividedList>
  );
}
