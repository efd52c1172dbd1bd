import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Verdict } from "../../analysis/Analysis";
import type { VerdictCounts } from "../../checks/CheckRepository";
import { VERDICT_APPEARANCE, VERDICTS } from "../../components/check/appearance";
import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useTheme } from "../../styles/useTheme";

/** The tiles wrap in pairs, so long labels give two even rows. */
const VERDICT_PAIRS = [VERDICTS.slice(0, 2), VERDICTS.slice(2)];

interface VerdictFilterProps {
  /** Undefined while they load. */
  counts: VerdictCounts | undefined;
  /** Undefined selects all verdicts. */
  selectedVerdict: Verdict | undefined;
  onSelect: (verdict: Verdict | undefined) => void;
}

/** One tile for each verdict. Pressing the selected tile removes the filter. */
export function VerdictFilter(props: VerdictFilterProps): ReactNode {
  const pairWidthClass = useIsCompact() ? "w-full" : "grow";
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {VERDICT_PAIRS.map((verdicts) => (
        <View key={verdicts.join()} className={`flex-row gap-1.5 ${pairWidthClass}`}>
          {verdicts.map((verdict) => (
            <VerdictTile key={verdict} verdict={verdict} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}

function VerdictTile(props: VerdictFilterProps & { verdict: Verdict }): ReactNode {
  const { verdict, counts, selectedVerdict, onSelect } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const layoutClasses = useIsCompact()
    ? "flex-1 flex-row flex-wrap content-center gap-x-1.5 px-2 py-1"
    : "grow px-1.5 py-2";
  const { icon, color } = VERDICT_APPEARANCE[verdict];
  const isSelected = verdict === selectedVerdict;
  const label = t(`verdict.${verdict}`);
  const countText = counts ? t("history.count", { value: counts[verdict] }) : "–";

  return (
    <Touchable
      role="checkbox"
      label={`${label}, ${countText}`}
      aria-checked={isSelected}
      onPress={() => onSelect(isSelected ? undefined : verdict)}
      className={`items-center justify-center rounded-button ${layoutClasses}`}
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
}
