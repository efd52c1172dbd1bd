import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Verdict } from "../../analysis/Analysis";
import type { ColorName } from "../../styles/tokens";
import { useTheme } from "../../styles/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { VERDICT_APPEARANCE } from "./appearance";

interface LargeVerdictChipProps {
  verdict: Verdict;
  /** The colour behind the chip, which separates it from the picture that it overlaps. */
  outlineColor: ColorName;
}

export function LargeVerdictChip({ verdict, outlineColor }: LargeVerdictChipProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, color } = VERDICT_APPEARANCE[verdict];
  return (
    <View className="rounded-full p-1" style={{ backgroundColor: colors[outlineColor] }}>
      <View
        className="flex-row items-center gap-2 rounded-full py-2.5 pl-4 pr-5"
        style={{ backgroundColor: colors[color] }}
      >
        <Icon name={icon} size={24} color="onVerdict" />
        <AppText role="heading" variant="verdict" color="onVerdict" className="shrink">
          {t(`verdict.${verdict}`)}
        </AppText>
      </View>
    </View>
  );
}
