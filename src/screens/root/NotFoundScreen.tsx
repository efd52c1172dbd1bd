import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/layout/Screen";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t("errors.notFoundTitle")}
        body={t("errors.notFoundBody")}
        action={{ label: t("common.goHome"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
