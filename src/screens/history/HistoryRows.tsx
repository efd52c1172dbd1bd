import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { CheckSummary } from "../../checks/Check";
import { CheckLink } from "../../components/check/CheckLink";
import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { formatTime } from "../../i18n/formatting/dates";
import { useApp } from "../../store/AppContext";
import { showFailure } from "../../store/showToast";
import { LONG_PRESS_DURATION_MS } from "./useDragSelection";

const COLLAPSE_DURATION_MS = 200;

/** The list's gesture handles a long press, which must not also count as a press of the row. */
const IGNORED_LONG_PRESS = { delayLongPress: LONG_PRESS_DURATION_MS, onLongPress: (): void => {} };

interface SelectableRowProps {
  check: CheckSummary;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableRow({ check, isSelected, onToggle }: SelectableRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`px-screenMargin ${isSelected ? "bg-surface" : "bg-background"}`}>
      <CheckLink
        role="checkbox"
        aria-checked={isSelected}
        check={check}
        detail={formatTime(t, check.createdAt)}
        isSelected={isSelected}
        onPress={onToggle}
        {...IGNORED_LONG_PRESS}
      />
    </View>
  );
}

interface SwipeableRowProps {
  check: CheckSummary;
  /** The row closes when this becomes false. */
  isLastSwiped: boolean;
  onSwipeStart: () => void;
}

export function SwipeableRow({ check, isLastSwiped, onSwipeStart }: SwipeableRowProps): ReactNode {
  const { t } = useTranslation();
  const { deleteChecks } = useApp().history.getState();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const rowHeight = useSharedValue(0);
  const collapsedFraction = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapsedFraction.get(),
    marginBottom: -rowHeight.get() * collapsedFraction.get(),
  }));

  useEffect(() => {
    if (isSwiped && !isLastSwiped) swipeableRef.current?.close();
  }, [isLastSwiped, isSwiped]);

  function startSwipe(): void {
    setIsSwiped(true);
    onSwipeStart();
  }

  function deleteCollapsedCheck(): void {
    deleteChecks([check.id]).catch((error) => {
      collapsedFraction.set(0);
      showFailure(t("history.deleteFailed"))(error);
    });
  }

  function collapseAndDelete(): void {
    collapsedFraction.set(
      withTiming(1, { duration: COLLAPSE_DURATION_MS }, () => scheduleOnRN(deleteCollapsedCheck)),
    );
  }

  return (
    <Animated.View
      style={collapseStyle}
      onLayout={(event) => rowHeight.set(event.nativeEvent.layout.height)}
    >
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={() => (
          <Touchable
            label={t("history.delete")}
            aria-hidden={!isSwiped}
            onPress={collapseAndDelete}
            className="items-center justify-center gap-0.5 bg-danger px-6"
          >
            <Icon name="trash" color="onDanger" />
            <AppText variant="badge" color="onDanger">
              {t("history.delete")}
            </AppText>
          </Touchable>
        )}
      >
        <View className={`px-screenMargin ${isSwiped ? "bg-surface" : "bg-background"}`}>
          <CheckLink
            check={check}
            detail={formatTime(t, check.createdAt)}
            disabled={isSwiped}
            {...IGNORED_LONG_PRESS}
            accessibilityActions={[{ name: "delete", label: t("history.delete") }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === "delete") collapseAndDelete();
            }}
          />
        </View>
      </ReanimatedSwipeable>
    </Animated.View>
  );
}
