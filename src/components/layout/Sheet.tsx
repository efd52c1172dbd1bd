import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { useBackHandler } from "../../hooks/useBackHandler";
import { sizes } from "../../styles/tokens";
import { Column } from "./Column";
import { blockSecondTap } from "./DoubleTapGuard";

const useOpenSheetCount = create(() => 0);

interface SheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ onClose, children }: SheetProps): ReactNode {
  const sheetRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  useEffect(() => sheetRef.current?.present(), []);
  useBackHandler(onClose);
  useSheetRegistration();

  function handleDismiss(): void {
    // The library also calls this after the exit animation of a sheet that was unmounted.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      maxDynamicContentSize={height - insets.top - sizes.touchTarget}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + sizes.screenMargin }}
        >
          <Column className="gap-4 pt-2">{children}</Column>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t("common.dismiss")}
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View className="rounded-t-media bg-surface" style={style} />;
}

function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-surfaceElevated" />;
}

/** Counts a sheet as open while the calling component is mounted. */
function useSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => {
      useOpenSheetCount.setState((count) => count - 1);
      blockSecondTap();
    };
  }, []);
}

/** A sheet is not a native modal, so the screens behind it must hide from screen readers. */
export function useHasOpenSheet(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
