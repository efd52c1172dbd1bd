import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Column } from "../../components/layout/Column";

/** Most queries answer sooner, so the skeleton does not flash. */
const APPEARANCE_DELAY_MS = 150;
const TITLE_WIDTHS = [150, 110, 170, 130, 100];

export function HistorySkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)}>
      <Column accessible role="progressbar" aria-label={t("common.loading")} className="pt-10">
        {TITLE_WIDTHS.map((width) => (
          <View key={width} className="h-row flex-row items-center gap-3">
            <View className="h-[52px] w-[52px] rounded-thumbnail bg-surfaceElevated" />
            <View className="gap-2">
              <View className="h-3.5 rounded-full bg-surfaceElevated" style={{ width }} />
              <View className="h-2.5 w-14 rounded-full bg-surfaceElevated" />
            </View>
          </View>
        ))}
      </Column>
    </Animated.View>
  );
}
