import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { ColorName } from "../../styles/tokens";
import { useTheme } from "../../styles/useTheme";

export function Spinner({ color = "link" }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("common.loading")} color={useTheme().colors[color]} />;
}
