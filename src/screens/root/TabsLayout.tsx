import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { BottomBar } from "../../components/layout/Screen";

const TABS = [
  { routeName: "index", labelKey: "tabs.home", icon: "scan" },
  { routeName: "history", labelKey: "tabs.history", icon: "time" },
  { routeName: "settings", labelKey: "tabs.settings", icon: "settings" },
] as const;

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <View role="tablist" className="-my-1.5 flex-row">
        {TABS.map(({ routeName, labelKey, icon }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? "link" : "foregroundMuted";
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="flex-1 items-center gap-0.5 py-1"
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText variant="badge" color={color} maxFontSizeMultiplier={1.2}>
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}
