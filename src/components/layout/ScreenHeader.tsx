import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../common/AppText";
import { IconButton, type IconButtonProps } from "../common/IconButton";
import { Column } from "./Column";
import { useCloseScreen } from "./useCloseScreen";

const EXIT_ICONS = { back: "chevron-back", close: "close" } as const;

interface ScreenHeaderProps {
  title?: string;
  exit?: keyof typeof EXIT_ICONS | "none";
  action?: IconButtonProps;
  /** Shown in the centre, instead of a title. */
  children?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactNode {
  const { title, exit = "back", action, children } = props;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <View className="min-h-[60px] w-full max-w-column flex-row items-center justify-between gap-2 self-center px-screenMargin">
      <View className="w-touchTarget">
        {exit !== "none" && (
          <IconButton icon={EXIT_ICONS[exit]} label={t(`common.${exit}`)} onPress={closeScreen} />
        )}
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="heading" numberOfLines={2} className="flex-1 text-center">
          {title}
        </AppText>
      )}
      {children}
      <View className="w-touchTarget">{action && <IconButton {...action} />}</View>
    </View>
  );
}

export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Column className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText role="heading" variant="title" className="py-4">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
