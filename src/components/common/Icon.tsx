import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import type { ColorName } from "../../styles/tokens";
import { useTheme } from "../../styles/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = "foreground" }: IconProps): ReactNode {
  const style = { color: useTheme().colors[color], lineHeight: size };
  return <Ionicons aria-hidden name={name} size={size} style={style} />;
}
