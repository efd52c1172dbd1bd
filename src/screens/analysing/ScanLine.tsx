import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from "react-native-svg";

import { useTheme } from "../../styles/useTheme";

const SWEEP_DURATION_MS = 1600;
const GRID_SPACING = 22;

/** A line that moves down and up its parent, with a grid over the area above it. */
export function ScanLine(): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);
  const coveredFraction = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({
    opacity: height > 0 ? 1 : 0,
    transform: [{ translateY: (coveredFraction.get() - 1) * height }],
  }));

  useEffect(() => {
    coveredFraction.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [coveredFraction]);

  if (isMotionReduced) return null;
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, positionStyle]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id="grid"
            width={GRID_SPACING}
            height={GRID_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M0 ${GRID_SPACING}V0H${GRID_SPACING}`}
              fill="none"
              stroke={colors.onOverlay}
            />
          </Pattern>
          <LinearGradient id="glow" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.75} stopColor={colors.primary} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0.4} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#grid)" opacity={0.35} />
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
      <View className="absolute inset-x-0 bottom-0 h-0.5 bg-primary" />
    </Animated.View>
  );
}
