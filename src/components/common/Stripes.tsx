import { useId, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { useTheme } from "../../styles/useTheme";

const SPACING = 20;

/** Fills its parent with diagonal hairlines. The parent clips them. */
export function Stripes(): ReactNode {
  const patternId = useId();
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={SPACING} height={SPACING} patternUnits="userSpaceOnUse">
            <Path d={`M0 ${SPACING}L${SPACING} 0`} stroke={colors.foreground} opacity={0.045} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
