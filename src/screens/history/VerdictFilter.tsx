import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Verdict } from "../../analysis/Analysis";
import type { VerdictCounts } from "../../checks/CheckRepository";
import { VERDICT_APPEARANCE, VERDICTS } from "../../components/check/verdictAppearance";
import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useTheme } from "../../styles/useTheme";

interface VerdictFilterProps {
  /** Undefined while they load. */
  counts: VerdictCounts | undefined;
  /** Undefined selects all verdicts. */
  selectedVerdict: Verdict | undefined;
  onSelect: (verdict: Verdict | undefined) => void;
}

/** One tile for each verdict. Pressing the selected tile removes the filter. */
export function VerdictFilter(props: VerdictFilterProps): ReactNode {
  const { counts, selectedVerdict, onSelect } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tileLayout = useIsCompact()
    ? "basis-[45%] flex-row flex-wrap content-center gap-x-1.5 px-2 py-1"
    : "min-w-[21%] px-1 py-2";

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {VERDICTS.map((verdict) => {
        const { icon, color } = VERDICT_APPEARANCE[verdict];
        const isSelected = verdict === selectedVerdict;
        const label = t(`verdict.${verdict}`);
        const countText = counts ? t("history.count", { value: counts[verdict] }) : "–";
        return (
          <Touchable
            key={verdict}
            role="checkbox"
            label={`${label}, ${countText}`}
            aria-checked={isSelected}
            onPress={() => onSelect(isSelected ? undefined : verdict)}
            className={`grow items-center justify-center rounded-button ${tileLayout}`}
            style={{ backgroundColor: colors[isSelected ? color : "surface"] }}
          >
            <View className="flex-row items-center gap-1">
              <Icon name={icon} size={14} color={isSelected ? "onVerdict" : color} />
              <AppText variant="heading" color={isSelected ? "onVerdict" : color}>
                {countText}
              </AppText>
            </View>
            <AppText variant="badge" color={isSelected ? "onVerdict" : "foregroundSecondary"}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
