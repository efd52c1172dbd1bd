import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Verdict } from "../../analysis/Analysis";
import { EmptyState } from "../../components/common/EmptyState";
import { SectionTitle } from "../../components/common/SectionTitle";
import { Column } from "../../components/layout/Column";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatDay } from "../../i18n/formatting/dates";
import { groupByDay } from "./groupByDay";
import { HistoryRow } from "./HistoryRow";
import { HistorySkeleton } from "./HistorySkeleton";
import { useCheckPages } from "./useCheckPages";

interface HistoryListProps {
  verdict: Verdict | undefined;
  onShowAll: () => void;
}

export function HistoryList({ verdict, onShowAll }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const { list, loadNextPage, reloadPages } = useCheckPages(verdict);
  const now = useCurrentTime();

  if (list.status === "loading") return <HistorySkeleton />;

  if (list.status !== "loaded") {
    return (
      <EmptyState
        icon="warning-outline"
        title={t("history.loadFailedTitle")}
        body={t("history.loadFailedBody")}
        action={{ label: t("common.tryAgain"), onPress: reloadPages }}
      />
    );
  }

  if (list.checks.length === 0) {
    return verdict ? (
      <EmptyState
        icon="funnel-outline"
        title={t("history.noMatch", { verdict: t(`verdict.${verdict}`) })}
        action={{ variant: "secondary", label: t("history.showAll"), onPress: onShowAll }}
      />
    ) : (
      <EmptyState
        icon="time-outline"
        title={t("history.empty")}
        action={{ label: t("history.startCheck"), onPress: () => router.navigate("/") }}
      />
    );
  }

  return (
    <View className="w-full max-w-column flex-1 self-center">
      <FlashList
        data={groupByDay(list.checks)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        // A new check goes to the top, where it must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 16 }}
        onEndReached={loadNextPage}
        renderItem={({ item }) =>
          item.type === "day" ? (
            <Column className="pt-4">
              <SectionTitle title={formatDay(t, item.check.createdAt, now)} />
            </Column>
          ) : (
            // The key keeps a recycled row from inheriting another check's swipe offset.
            <HistoryRow key={item.key} check={item.check} />
          )
        }
      />
    </View>
  );
}
