import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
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

const COLLAPSE_DURATION_MS = 200;

export function HistoryRow({ check }: { check: CheckSummary }): ReactNode {
  const { t } = useTranslation();
  const { deleteCheck } = useApp().history.getState();
  const [isSwiped, setIsSwiped] = useState(false);
  const rowHeight = useSharedValue(0);
  const collapsedFraction = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapsedFraction.get(),
    marginBottom: -rowHeight.get() * collapsedFraction.get(),
  }));

  function deleteCollapsedCheck(): void {
    deleteCheck(check.id).catch((error) => {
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
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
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
