import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isSignedByCamera } from "../../analysis/c2pa/credentialsState";
import type { Check } from "../../checks/Check";
import { EvidenceBadges } from "../../components/check/EvidenceBadges";
import { LargeVerdictChip } from "../../components/check/LargeVerdictChip";
import { AppText, FontScalingContext } from "../../components/common/AppText";
import { Icon, type IconName } from "../../components/common/Icon";
import { Logo } from "../../components/common/Logo";
import { ChipSlot } from "../../components/media/ChipSlot";
import { summarizeUnexaminedParts } from "../../i18n/descriptions/describeCoverage";
import { describeCredentials } from "../../i18n/descriptions/describeCredentials";
import { describeResult } from "../../i18n/descriptions/describeResult";
import { formatDate } from "../../i18n/formatting/dates";
import { CARD_SIZES, type CardFormat } from "./cardFormats";
import { CardMedia } from "./CardMedia";

/** Above this many characters of headline and caveat, a post uses smaller text. */
const MAX_LARGE_TEXT_LENGTH = 130;

interface ShareCardProps {
  check: Check;
  format: CardFormat;
  hasWatermark: boolean;
  isPictureHidden: boolean;
}

/** Has the size of `format`. The media takes the height that the text leaves. */
export function ShareCard({
  check,
  format,
  hasWatermark,
  isPictureHidden,
}: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = CARD_SIZES[format];
  const [mediaHeight, setMediaHeight] = useState(height / 2);

  return (
    <FontScalingContext value={false}>
      <View className="bg-surface" style={{ width, height }}>
        <View
          className="flex-1 overflow-hidden"
          onLayout={(event) => setMediaHeight(event.nativeEvent.layout.height)}
        >
          <CardMedia
            check={check}
            width={width}
            height={mediaHeight}
            isPictureHidden={isPictureHidden}
          />
        </View>
        <ChipSlot check={check} width={width} height={mediaHeight}>
          <View className="pl-1.5">
            <LargeVerdictChip verdict={check.verdict} outlineColor="surface" />
          </View>
        </ChipSlot>
        <CardText check={check} format={format} />
        {hasWatermark && (
          <View className="flex-row items-center justify-center gap-1 bg-primary px-5 py-1">
            <Logo size={28} />
            <AppText variant="factStrong" color="onPrimary" className="shrink">
              {t("share.watermark")}
            </AppText>
          </View>
        )}
      </View>
    </FontScalingContext>
  );
}

function CardText({ check, format }: Pick<ShareCardProps, "check" | "format">): ReactNode {
  const { t } = useTranslation();
  const {
    credentials,
    evidence: [topEvidence],
  } = check;
  const { headline, caveat } = describeResult(t, check);
  const unexaminedParts = summarizeUnexaminedParts(t, check);
  const checkDate = formatDate(t, check.createdAt);
  const isStory = format === "story";
  const hasLargeText = isStory || headline.length + caveat.length <= MAX_LARGE_TEXT_LENGTH;

  return (
    <View className={`px-5 ${isStory ? "gap-2 pb-8 pt-3" : "gap-1 pb-4 pt-1.5"}`}>
      <AppText variant={hasLargeText ? "reason" : "heading"} numberOfLines={4}>
        {headline}
      </AppText>
      <AppText variant={isStory ? "body" : "caption"} color="foregroundSecondary">
        {caveat}
      </AppText>
      {credentials && isSignedByCamera(credentials) && (
        <CardFootnote icon="ribbon-outline" text={describeCredentials(t, credentials).title} />
      )}
      {unexaminedParts !== null && <CardFootnote icon="eye-off-outline" text={unexaminedParts} />}
      <View className="flex-row items-center justify-between gap-2 pt-2">
        {topEvidence && <EvidenceBadges evidence={topEvidence} />}
        <AppText variant="caption" color="foregroundMuted">
          {topEvidence ? checkDate : t("report.checkedAt", { time: checkDate })}
        </AppText>
      </View>
    </View>
  );
}

function CardFootnote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-1.5 pt-0.5">
      <View className="pt-0.5">
        <Icon name={icon} size={14} color="foregroundMuted" />
      </View>
      <AppText variant="caption" color="foregroundMuted" numberOfLines={2} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
