import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { Icon } from "../../components/common/Icon";
import { useTextStyle, useTheme } from "../../styles/useTheme";
import { usePurchaseToasts } from "../paywall/usePurchaseToasts";

/** A toast sits below the header, because the height of a bottom bar varies with its text. */
const HEADER_CLEARANCE = 60;

export function ToastHost(): ReactNode {
  const { scheme, colors } = useTheme();
  const titleStyle = useTextStyle("factStrong", "background");
  const insets = useSafeAreaInsets();
  usePurchaseToasts();

  return (
    <Toaster
      position="top-center"
      theme={scheme}
      offset={insets.top + HEADER_CLEARANCE}
      // The overlay is modal, so it would hide the screen from VoiceOver.
      fullWindowOverlay={false}
      visibleToasts={1}
      icons={{
        success: <Icon name="checkmark-circle" color="background" />,
        error: <Icon name="alert-circle" color="background" />,
        info: <Icon name="information-circle" color="background" />,
      }}
      toastOptions={{
        titleStyle,
        toastContainerStyle: { width: "auto", maxWidth: "100%", alignSelf: "center" },
        toastContentStyle: { alignItems: "center", gap: 8 },
        textContainerStyle: { flex: undefined, flexShrink: 1 },
        style: {
          borderRadius: 24,
          paddingVertical: 12,
          backgroundColor: colors.foreground,
        },
      }}
    />
  );
}
