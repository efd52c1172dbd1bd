import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../../styles/tokens";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { TextBlock } from "./TextBlock";

interface NoticeProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  body: string;
  action?: ButtonProps;
}

/** A row of a Card that explains something, with an optional button. */
export function Notice({ icon, color = "link", title, body, action }: NoticeProps): ReactNode {
  return (
    <View className="gap-3 py-4">
      <View className="flex-row gap-3">
        <Icon name={icon} color={color} />
        <TextBlock title={title} body={body} />
      </View>
      {action && <Button variant="accent" {...action} />}
    </View>
  );
}
