import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../../checks/Check";
import { useCheck } from "../../store/useCheck";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../layout/Screen";
import { ScreenHeader } from "../layout/ScreenHeader";

interface CheckLoaderProps {
  /** The header's title while there is no check to show. */
  title?: string;
  children: (check: Check) => ReactNode;
}

/** The frame of a screen that shows the check named by the route's `id`. */
export function CheckLoader({ title, children }: CheckLoaderProps): ReactNode {
  const { t } = useTranslation();
  const lookup = useCheck(useLocalSearchParams<{ id: string }>().id);
  if (lookup.status === "loaded") return <Screen>{children(lookup.check)}</Screen>;

  const isMissing = lookup.status === "missing";
  return (
    <Screen>
      <ScreenHeader title={title} />
      {lookup.status !== "loading" && (
        <EmptyState
          icon={isMissing ? "trash-outline" : "warning-outline"}
          title={t(isMissing ? "result.missingTitle" : "history.loadFailedTitle")}
          body={t(isMissing ? "result.missingBody" : "history.loadFailedBody")}
          action={{ label: t("common.goHome"), onPress: () => router.dismissTo("/") }}
        />
      )}
    </Screen>
  );
}
