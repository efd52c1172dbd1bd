import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { Verdict } from "../../analysis/Analysis";
import { VERDICTS } from "../../components/check/verdictAppearance";
import { ChoiceChip } from "../../components/common/ChoiceChip";

interface VerdictFilterProps {
  /** Undefined selects all verdicts. */
  selectedVerdict: Verdict | undefined;
  onSelect: (verdict: Verdict | undefined) => void;
}

export function VerdictFilter({ selectedVerdict, onSelect }: VerdictFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="w-full max-w-column self-center">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-screenMargin"
      >
        {[undefined, ...VERDICTS].map((verdict) => (
          <ChoiceChip
            key={verdict ?? "all"}
            label={verdict ? t(`verdict.${verdict}`) : t("history.all")}
            isSelected={verdict === selectedVerdict}
            onPress={() => onSelect(verdict)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
