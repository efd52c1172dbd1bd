import type { ReactNode } from "react";
import { Toaster } from "sonner-native";

import { Icon } from "../../components/common/Icon";
import { useTextStyle } from "../../styles/useTextStyle";
import { useTheme } from "../../styles/useTheme";

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 92;

export function ToastHost(): ReactNode {
  const { scheme, colors } = useTheme();
  const titleStyle = useTextStyle("factStrong", "background");

  return (
    <Toaster
      position="bottom-center"
      theme={scheme}
      offset={BOTTOM_OFFSET}
      visibleToasts={1}
      icons={{
        success: <Icon name="checkmark-circle" color="background" />,
        error: <Icon name="alert-circle" color="background" />,
        info: <Icon name="information-circle" color="background" />,
      }}
      toastOptions={{
        titleStyle,
        toastContainerStyle: { alignItems: "center" },
        toastContentStyle: { alignItems: "center", gap: 8 },
        textContainerStyle: { flex: undefined, flexShrink: 1 },
        style: {
          maxWidth: "90%",
          borderRadius: 24,
          paddingVertical: 12,
          backgroundColor: colors.foreground,
        },
      }}
    />
  );
}
