import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { ColorName } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button, type ButtonProps } from "../common/Button";
import type { IconName } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { Sheet } from "./Sheet";

interface MessageSheetProps {
  icon?: IconName;
  iconColor?: ColorName;
  title: string;
  body?: string;
  /** The first is the primary one. */
  actions: ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

export function MessageSheet(props: MessageSheetProps): ReactNode {
  const { icon, iconColor = "link", title, body, actions, onClose, children } = props;
  useAnnouncement(title);

  return (
    <Sheet onClose={onClose}>
      {icon && <IconTile icon={icon} color={iconColor} size={48} />}
      <View className="gap-1.5">
        <AppText role="heading" variant="reason">
          {title}
        </AppText>
        {body !== undefined && <AppText color="foregroundSecondary">{body}</AppText>}
        {children}
      </View>
      <View className="gap-2">
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? "primary" : "secondary"} {...action} />
        ))}
      </View>
    </Sheet>
  );
}
