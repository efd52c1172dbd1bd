import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../../styles/tokens";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = "foreground", size = 38 }: IconTileProps): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-thumbnail bg-surfaceElevated"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
