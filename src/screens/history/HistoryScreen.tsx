import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import type { CheckFilter } from "../../checks/CheckRepository";
import { SearchField } from "../../components/common/SearchField";
import { TextButton } from "../../components/common/TextButton";
import { Column } from "../../components/layout/Column";
import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/ScreenHeader";
import { useApp } from "../../store/AppContext";
import { DeletionSheet } from "./DeletionSheet";
import { HistoryList } from "./HistoryList";
import { HistoryPlaceholder } from "./HistoryPlaceholder";
import { SelectionActions, SelectionHeader } from "./SelectionControls";
import { useCheckPages } from "./useCheckPages";
import { VerdictFilter } from "./VerdictFilter";

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { recentChecks, filter, setFilter, deleteAllChecks } = useStore(useApp().history);
  const [pages, loadNextPage] = useCheckPages(filter);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasChecks = !!recentChecks?.length;
  const verdictCounts = pages.status === "loaded" ? pages.verdictCounts : undefined;

  const endSelection = useCallback(() => setSelectedIds(null), []);
  // The cleanup function runs when the tab loses focus.
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  function changeFilter(change: CheckFilter): void {
    setFilter({ ...filter, ...change });
    // A check that the filter hides must not be deleted with the selection.
    if (selectedIds) setSelectedIds(new Set());
  }

  return (
    <Screen>
      {selectedIds ? (
        <SelectionHeader
          selectedIds={selectedIds}
          verdictCounts={verdictCounts}
          onSelectionChange={setSelectedIds}
          onEnd={endSelection}
        />
      ) : (
        <TabHeader title={t("tabs.history")}>
          {hasChecks && (
            <View className="flex-row gap-4">
              <TextButton
                color="foregroundMuted"
                label={t("history.clearAll")}
                onPress={() => setIsConfirming(true)}
              />
              <TextButton label={t("history.select")} onPress={() => setSelectedIds(new Set())} />
            </View>
          )}
        </TabHeader>
      )}
      {hasChecks && (
        <Column className="gap-2 pb-1">
          <SearchField
            placeholder={t("history.search")}
            value={filter.searchQuery ?? ""}
            onChangeText={(searchQuery) => changeFilter({ searchQuery })}
          />
          <VerdictFilter
            counts={verdictCounts}
            selectedVerdict={filter.verdict}
            onSelect={(verdict) => changeFilter({ verdict })}
          />
        </Column>
      )}
      {pages.status === "loaded" && pages.checks.length > 0 ? (
        <HistoryList
          pages={pages}
          onEndReached={loadNextPage}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      ) : (
        <HistoryPlaceholder pages={pages} />
      )}
      {selectedIds && <SelectionActions selectedIds={selectedIds} onEnd={endSelection} />}
      {isConfirming && (
        <DeletionSheet
          title={t("history.clearTitle")}
          body={t("history.clearBody")}
          confirmationLabel={t("history.clearConfirm")}
          onDelete={deleteAllChecks}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
