import type { ReactNode } from "react";
import { View } from "react-native";

import type { Fact } from "../../i18n/descriptions/Fact";
import { AppText } from "./AppText";
import { DividedList } from "./DividedList";

const MAX_BOLD_VALUE_LENGTH = 80;

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <DividedList>
      {facts.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          className="flex-row flex-wrap justify-between gap-x-4 py-[13px]"
        >
          <AppText color="foregroundMuted" className="shrink">
            {label}
          </AppText>
          <AppText
            variant={value.length > MAX_BOLD_VALUE_LENGTH ? "body" : "label"}
            className="max-w-full shrink"
          >
            {value}
          </AppText>
        </View>
      ))}
    </DividedList>
  );
}
