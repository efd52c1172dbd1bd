import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

const THUMB_TRAVEL = 18;

/** Only draws a switch. The row around it has the role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <View
      className={`h-7 w-[46px] flex-row rounded-full p-[3px] ${isOn ? "bg-primary" : "bg-surfaceElevated"}`}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={`h-[22px] w-[22px] rounded-full ${isOn ? "bg-onPrimary" : "bg-foregroundMuted"}`}
        />
      </Animated.View>
    </View>
  );
}
