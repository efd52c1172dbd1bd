import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View, type LayoutChangeEvent } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Verdict } from "../../analysis/Analysis";
import type { Check } from "../../checks/Check";
import { AudioPlayer } from "../../components/audio/AudioPlayer";
import { hasCredentialsBanner } from "../../components/check/CredentialsBanner";
import { LargeVerdictChip } from "../../components/check/LargeVerdictChip";
import { AppText } from "../../components/common/AppText";
import { Touchable } from "../../components/common/Touchable";
import { ChipSlot } from "../../components/media/ChipSlot";
import { clamp, getFrameHeight } from "../../components/media/frameLayout";
import { PictureFrame } from "../../components/media/PictureFrame";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { describeResult } from "../../i18n/descriptions/describeResult";
import { useOpenResult, usePictureUri } from "../../store/useCheck";
import { radii, sizes } from "../../styles/tokens";

const MAX_FRAME_HEIGHT = 310;
/** The height of a frame without a picture, and the limit on the shortest screens. */
const COMPACT_FRAME_HEIGHT = 180;
/** The header, the chip, the headline, the caveat, the first row and the bottom bar. */
const RESERVED_HEIGHT = 440;
/** The credentials banner or the strip of frames. */
const OPTIONAL_SECTION_HEIGHT = 92;

/** The top of Result: the media, the verdict, the headline and the caveat. */
export function VerdictSummary({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const { headline, caveat } = describeResult(t, check);
  useAnnouncement(`${t(`verdict.${check.verdict}`)}. ${headline}`);

  return (
    <View className="gap-1.5">
      <MediaWithVerdict check={check} />
      <AppText variant="reason">{headline}</AppText>
      <AppText color="foregroundSecondary">{caveat}</AppText>
    </View>
  );
}

function MediaWithVerdict({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(Math.min(windowWidth, sizes.column) - 2 * sizes.screenMargin);
  const maxHeight = useMaxFrameHeight(check);
  const hasPicture = usePictureUri(check) !== null;
  const fileUri = useOpenResult(check.id)?.file.uri ?? null;
  const height = hasPicture ? getFrameHeight(check, width, maxHeight) : COMPACT_FRAME_HEIGHT;
  const frame = (
    <PictureFrame check={check} width={width} height={height} cornerRadius={radii.media} />
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath another one can measure 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  function renderMedia(): ReactNode {
    if (check.mediaType === "audio") {
      return (
        <View className="rounded-media bg-surface px-[22px] pb-7 pt-7">
          <AudioPlayer uri={fileUri} peaks={check.waveform} waveformHeight={80} />
        </View>
      );
    }
    if (!hasPicture) return frame;
    return (
      <Touchable
        label={t("result.viewPicture")}
        onPress={() => router.navigate(`/picture/${check.id}`)}
      >
        {frame}
      </Touchable>
    );
  }

  return (
    <View className="mb-1" onLayout={handleLayout}>
      {renderMedia()}
      <ChipSlot check={check} width={width} height={height}>
        <AnimatedVerdictChip key={check.verdict} verdict={check.verdict} />
      </ChipSlot>
    </View>
  );
}

/** The greatest height at which the first evidence row or next step is still in the viewport. */
function useMaxFrameHeight(check: Check): number {
  const { top, bottom } = useSafeAreaInsets();
  const hasOptionalSection = hasCredentialsBanner(check) || check.previewDetails?.frames;
  const reservedHeight = RESERVED_HEIGHT + (hasOptionalSection ? OPTIONAL_SECTION_HEIGHT : 0);
  const availableHeight = useWindowDimensions().height - top - bottom - reservedHeight;
  return clamp(availableHeight, COMPACT_FRAME_HEIGHT, MAX_FRAME_HEIGHT);
}

function AnimatedVerdictChip({ verdict }: { verdict: Verdict }): ReactNode {
  const scale = useSharedValue(0.6);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 }));
    void impactAsync(ImpactFeedbackStyle.Medium);
  }, [scale]);

  return (
    <Animated.View style={scaleStyle}>
      <LargeVerdictChip verdict={verdict} outlineColor="background" />
    </Animated.View>
  );
}
