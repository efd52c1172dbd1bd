import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Check } from "../../checks/Check";
import { EvidenceBadges } from "../../components/check/EvidenceBadges";
import { FileNameLabel } from "../../components/check/FileNameLabel";
import { LargeVerdictChip } from "../../components/check/LargeVerdictChip";
import { MediaPlaceholder } from "../../components/check/MediaPlaceholder";
import { AppText } from "../../components/common/AppText";
import { Logo } from "../../components/common/Logo";
import { Picture } from "../../components/common/Picture";
import { describeReason } from "../../i18n/descriptions/describeReason";
import { listCaveats } from "../../i18n/descriptions/listCaveats";
import { formatDate } from "../../i18n/formatting/dates";
import { usePictureUri } from "../../store/useCheck";
import { CardWaveform } from "./CardWaveform";

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

interface ShareCardProps {
  check: Check;
  hasWatermark: boolean;
}

export function ShareCard({ check, hasWatermark }: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const pictureUri = usePictureUri(check);
  const [topEvidence] = check.evidence;
  const caveats = listCaveats(t, check);
  const { width = 1, height = 1 } = check;
  const aspectRatio = pictureUri
    ? Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
    : MAX_ASPECT_RATIO;

  return (
    <View className="bg-surface">
      <View className="bg-surfaceElevated" style={{ aspectRatio }}>
        {check.waveform ? (
          <CardWaveform peaks={check.waveform} />
        ) : (
          <Picture uri={pictureUri} fallback={<MediaPlaceholder mediaType={check.mediaType} />} />
        )}
        {!pictureUri && <FileNameLabel check={check} />}
      </View>
      <View className="-mt-[30px] items-start px-4">
        <LargeVerdictChip verdict={check.verdict} outlineColor="surface" />
      </View>
      <View className="gap-3 px-5 pb-5 pt-2">
        <AppText variant="reason">{describeReason(t, check)}</AppText>
        {caveats.length > 0 && (
          <AppText variant="caption" color="foregroundSecondary">
            {caveats.join(" ")}
          </AppText>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          {topEvidence && <EvidenceBadges evidence={topEvidence} />}
          <AppText variant="caption" color="foregroundMuted">
            {formatDate(t, check.createdAt)}
          </AppText>
        </View>
      </View>
      {hasWatermark && (
        <View className="flex-row items-center justify-center gap-1 bg-primary px-5 py-2">
          <Logo size={28} />
          <AppText variant="factStrong" color="onPrimary" className="shrink">
            {t("share.watermark")}
          </AppText>
        </View>
      )}
    </View>
  );
}
