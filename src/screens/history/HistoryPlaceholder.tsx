import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn } from "react-native-reanimated";

import { CheckRowSkeleton } from "../../components/check/CheckRow";
import { EmptyState } from "../../components/common/EmptyState";
import { Column } from "../../components/layout/Column";
import { logFailure } from "../../services/logFailure";
import { useApp } from "../../store/AppContext";
import type { CheckPages } from "./useCheckPages";

/** Most queries resolve sooner, so the skeleton does not flash. */
const APPEARANCE_DELAY_MS = 150;
const TITLE_WIDTHS = [150, 110, 170, 130, 100];

/** Fills the list's area while there is no row to show. */
export function HistoryPlaceholder({ pages }: { pages: CheckPages }): ReactNode {
  const { t } = useTranslation();
  const { history, settings } = useApp();
  const { repairHistory, setFilter } = history.getState();

  if (pages.status === "loading") return <HistorySkeleton />;

  if (pages.status !== "loaded") {
    return (
      <EmptyState
        icon="warning-outline"
        title={t("history.loadFailedTitle")}
        body={t("history.loadFailedBody")}
        action={{
          label: t("common.tryAgain"),
          onPress: () =>
            repairHistory(settings.getState()).catch(logFailure("Opening the history")),
        }}
      />
    );
  }

  const { verdict, searchQuery } = pages.filter;
  const showAllAction = {
    variant: "secondary",
    label: t("history.showAll"),
    onPress: () => setFilter({}),
  } as const;

  if (searchQuery) {
    return (
      <EmptyState
        icon="search-outline"
        title={t("history.noSearchMatch", { query: searchQuery.trim() })}
        body={t(verdict ? "history.noSearchMatchInFilter" : "history.noSearchMatchBody")}
        action={showAllAction}
      />
    );
  }

  return verdict ? (
    <EmptyState
      icon="funnel-outline"
      title={t("history.noMatch", { verdict: t(`verdict.${verdict}`) })}
      action={showAllAction}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title={t("history.empty")}
      action={{ label: t("history.startCheck"), onPress: () => router.navigate("/") }}
    />
  );
}

function HistorySkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)}>
      <Column accessible role="progressbar" aria-label={t("common.loading")} className="pt-10">
        {TITLE_WIDTHS.map((width) => (
          <CheckRowSkeleton key={width} titleWidth={width} />
        ))}
      </Column>
    </Animated.View>
  );
}
