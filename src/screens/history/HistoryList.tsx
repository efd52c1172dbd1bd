import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { SectionTitle } from "../../components/common/AppText";
import { Column } from "../../components/layout/Column";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatDay } from "../../i18n/formatting/dates";
import { groupByDay, type HistoryItem } from "./groupByDay";
import { SelectableRow, SwipeableRow } from "./HistoryRows";
import type { LoadedPages } from "./useCheckPages";
import { useDragSelection } from "./useDragSelection";

interface HistoryListProps {
  pages: LoadedPages;
  onEndReached: () => void;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
}

export function HistoryList(props: HistoryListProps): ReactNode {
  const { pages, onEndReached, selectedIds, onSelectionChange } = props;
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [list, setList] = useState<FlashListRef<HistoryItem> | null>(null);
  const [swipedCheckId, setSwipedCheckId] = useState<string | null>(null);
  const items = useMemo(() => groupByDay(pages.checks), [pages.checks]);
  const dragGesture = useDragSelection({ list, items, selectedIds, onSelectionChange });

  const scrollToTop = useEffectEvent(() => list?.scrollToTop({ animated: false }));
  useEffect(() => scrollToTop(), [pages.filter]);

  function toggleCheck(checkId: string): void {
    const checkIds = new Set(selectedIds);
    if (checkIds.has(checkId)) checkIds.delete(checkId);
    else checkIds.add(checkId);
    onSelectionChange(checkIds);
  }

  function renderItem({ item: { type, check } }: { item: HistoryItem }): ReactElement {
    if (type === "day") {
      return (
        <Column className="pt-4">
          <SectionTitle title={formatDay(t, check.createdAt, now)} />
        </Column>
      );
    }
    return selectedIds ? (
      <SelectableRow
        check={check}
        isSelected={selectedIds.has(check.id)}
        onToggle={() => toggleCheck(check.id)}
      />
    ) : (
      // The key keeps a recycled row from inheriting another check's swipe offset.
      <SwipeableRow
        key={check.id}
        check={check}
        isLastSwiped={swipedCheckId === check.id}
        onSwipeStart={() => setSwipedCheckId(check.id)}
      />
    );
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View collapsable={false} className="w-full max-w-column flex-1 self-center">
        <FlashList
          ref={setList}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          // A new check goes to the top, where it must be visible.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: 16 }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={() => setSwipedCheckId(null)}
          onEndReached={onEndReached}
        />
      </View>
    </GestureDetector>
  );
}
