import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { ThemeScope } from "./ThemeScope";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeScope>
      <Screen>
        <EmptyState
          icon="warning-outline"
          title={t("errors.crashTitle")}
          body={t("errors.crashBody")}
          action={{ label: t("common.tryAgain"), onPress: retry }}
        />
      </Screen>
    </ThemeScope>
  );
}
