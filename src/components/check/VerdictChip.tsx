import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Verdict } from "../../analysis/Analysis";
import { TINT_ALPHA } from "../../styles/tokens";
import { useTheme } from "../../styles/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { VERDICT_APPEARANCE } from "./appearance";

export function VerdictChip({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = VERDICT_APPEARANCE[verdict];
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-[5px]"
      style={{ backgroundColor: useTheme().colors[color] + TINT_ALPHA }}
    >
      <Icon name={icon} size={13} color={color} />
      <AppText variant="badge" color={color} className="shrink">
        {t(`verdict.${verdict}`)}
      </AppText>
    </View>
  );
}
