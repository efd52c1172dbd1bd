import { useEffect, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { ThemeScope } from "../../src/screens/root/ThemeScope";
import { useApp } from "../../src/store/AppContext";
import type { FakePurchaseService } from "../fakePurchaseService";
import { DevPanel } from "../panel/DevPanel";

const MIN_WIDE_WINDOW_WIDTH = 900;

interface BrowserFrameProps {
  purchases: FakePurchaseService;
  children?: ReactNode;
}

/** A narrow window shows the app alone. A wide one shows it at phone width beside the panel. */
export function BrowserFrame({ purchases, children }: BrowserFrameProps): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const phoneClassName = "max-h-[860px] w-[392px] overflow-hidden rounded-media border";
  const app = useApp();

  useEffect(() => {
    // For the browser console and the Playwright tests.
    Object.assign(globalThis, { traceglass: app });
  }, [app]);

  return (
    <ThemeScope>
      <View className="flex-1 flex-row items-center justify-center gap-6 bg-surfaceElevated">
        <View className={`h-full border-divider ${isWide ? phoneClassName : "flex-1"}`}>
          {children}
        </View>
        {isWide && (
          <View className="w-[260px] rounded-card bg-background">
            <DevPanel purchases={purchases} />
          </View>
        )}
      </View>
    </ThemeScope>
  );
}
