import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Evidence } from "../../analysis/Evidence";
import { AppText } from "../common/AppText";

const BAR_HEIGHTS = [6, 9, 12];
const FILLED_BAR_COUNTS = { weak: 1, moderate: 2, strong: 3 };

export function EvidenceBadges({ evidence }: { evidence: Evidence }): ReactNode {
  const { t } = useTranslation();
  const isProof = evidence.kind === "proof";

  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <View className="flex-row items-center gap-1.5 rounded-badge bg-surfaceElevated px-2 py-[3px]">
        <View className="flex-row items-end gap-px">
          {BAR_HEIGHTS.map((height, index) => (
            <View
              key={height}
              className="w-[3px] rounded-[1px] bg-foregroundSecondary"
              style={{ height, opacity: index < FILLED_BAR_COUNTS[evidence.strength] ? 1 : 0.25 }}
            />
          ))}
        </View>
        <AppText variant="badge" color="foregroundSecondary">
          {t(`strength.${evidence.strength}`)}
        </AppText>
      </View>
      <View
        className={`rounded-badge border px-2 py-0.5 ${isProof ? "border-foreground bg-foreground" : "border-dashed border-foregroundMuted"}`}
      >
        <AppText variant="badge" color={isProof ? "surface" : "foregroundSecondary"}>
          {t(`kind.${evidence.kind}`)}
        </AppText>
      </View>
    </View>
  );
}
