import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import type { Verdict } from "../../analysis/Analysis";
import type { Check } from "../../checks/Check";
import { LargeVerdictChip } from "../../components/check/LargeVerdictChip";
import { AppText } from "../../components/common/AppText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { describeReason } from "../../i18n/descriptions/describeReason";
import { ResultMedia } from "./ResultMedia";

export function VerdictSummary({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const reason = describeReason(t, check);
  useAnnouncement(`${t(`verdict.${check.verdict}`)}. ${reason}`);

  return (
    <View>
      <ResultMedia check={check} />
      <View className="-mt-[30px] mb-1.5 flex-row px-2.5">
        <AnimatedVerdictChip key={check.verdict} verdict={check.verdict} />
      </View>
      <AppText variant="reason">{reason}</AppText>
    </View>
  );
}

function AnimatedVerdictChip({ verdict }: { verdict: Verdict }): ReactNode {
  const scale = useSharedValue(0.6);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 }));
    void impactAsync(ImpactFeedbackStyle.Medium);
  }, [scale]);

  return (
    <Animated.View style={[{ flexShrink: 1 }, scaleStyle]}>
      <LargeVerdictChip verdict={verdict} outlineColor="background" />
    </Animated.View>
  );
}
