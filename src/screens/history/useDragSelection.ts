import type { FlashListRef } from "@shopify/flash-list";
import { selectionAsync } from "expo-haptics";
import { useEffect, useEffectEvent, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import type { HistoryItem } from "./groupByDay";

export const LONG_PRESS_DURATION_MS = 350;

const SCROLL_MARGIN = 56;
const SCROLL_STEP = 24;
const SCROLL_INTERVAL_MS = 32;

interface DragSelectionOptions {
  list: FlashListRef<HistoryItem> | null;
  items: HistoryItem[];
  selectedIds: ReadonlySet<string> | null;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
}

interface Drag {
  initialIds: ReadonlySet<string>;
  anchorIndex: number;
  pointerIndex: number;
  /** Relative to the list's viewport. */
  pointerY: number;
}

/** Gives the checks between the two indexes the opposite of the anchor's initial state. */
export function toggleRange(
  items: HistoryItem[],
  { initialIds, anchorIndex, pointerIndex }: Omit<Drag, "pointerY">,
): Set<string> {
  const rangeIds = new Set(
    items
      .slice(Math.min(anchorIndex, pointerIndex), Math.max(anchorIndex, pointerIndex) + 1)
      .filter(({ type }) => type === "check")
      .map(({ check }) => check.id),
  );
  const anchor = items[anchorIndex];
  return anchor && initialIds.has(anchor.check.id)
    ? new Set([...initialIds].filter((checkId) => !rangeIds.has(checkId)))
    : new Set([...initialIds, ...rangeIds]);
}

/** A long press selects a row, and dragging extends the range. Near an edge the list scrolls. */
export function useDragSelection(options: DragSelectionOptions): PanGesture {
  const { list, items, selectedIds, onSelectionChange } = options;
  const [drag, setDrag] = useState<Drag | null>(null);

  function findItemIndex(pointerY: number): number {
    if (!list) return -1;
    const contentY = pointerY + list.getAbsoluteLastScrollOffset();
    return items.findIndex((_, index) => {
      const layout = list.getLayout(index);
      return layout !== undefined && contentY < layout.y + layout.height;
    });
  }

  function selectRange(range: Drag): void {
    void selectionAsync();
    onSelectionChange(toggleRange(items, range));
    setDrag(range);
  }

  function startDrag(pointerY: number): void {
    const index = findItemIndex(pointerY);
    if (items[index]?.type !== "check") return;
    const initialIds = selectedIds ?? new Set<string>();
    selectRange({ initialIds, anchorIndex: index, pointerIndex: index, pointerY });
  }

  function moveDrag(pointerY: number): void {
    if (!drag) return;
    const pointerIndex = findItemIndex(pointerY);
    if (pointerIndex < 0 || pointerIndex === drag.pointerIndex) setDrag({ ...drag, pointerY });
    else selectRange({ ...drag, pointerIndex, pointerY });
  }

  const scrollNearEdge = useEffectEvent(() => {
    if (!list || !drag) return;
    const isNearTop = drag.pointerY < SCROLL_MARGIN;
    if (!isNearTop && drag.pointerY < list.getWindowSize().height - SCROLL_MARGIN) return;
    const offset = list.getAbsoluteLastScrollOffset() + (isNearTop ? -SCROLL_STEP : SCROLL_STEP);
    list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
    moveDrag(drag.pointerY);
  });

  const isExtendingRange = drag !== null && drag.pointerIndex !== drag.anchorIndex;
  useEffect(() => {
    if (!isExtendingRange) return;
    const intervalId = setInterval(scrollNearEdge, SCROLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isExtendingRange]);

  return Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(({ y }) => startDrag(y))
    .onUpdate(({ y }) => moveDrag(y))
    .onFinalize(() => setDrag(null));
}
