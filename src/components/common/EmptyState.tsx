import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Stripes } from "./Stripes";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: ButtonProps;
}

/** Fills the screen when there is nothing to show, and says what to do next. */
export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-6 px-8 pb-16 pt-6">
      <View className="h-[120px] w-[120px] items-center justify-center overflow-hidden rounded-media bg-surface">
        <Stripes />
        <Icon name={icon} size={48} color="link" />
      </View>
      <View className="max-w-[280px] gap-1.5">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        {body !== undefined && (
          <AppText color="foregroundMuted" className="text-center">
            {body}
          </AppText>
        )}
      </View>
      {action && (
        <View className="min-w-40">
          <Button {...action} />
        </View>
      )}
    </ScrollView>
  );
}
