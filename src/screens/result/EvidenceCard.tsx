import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import type { Evidence, EvidenceSource } from "../../analysis/Evidence";
import type { Check } from "../../checks/Check";
import { EvidenceBadges } from "../../components/check/EvidenceBadges";
import { Card } from "../../components/common/Card";
import type { IconName } from "../../components/common/Icon";
import { IconTile } from "../../components/common/IconTile";
import { TextBlock } from "../../components/common/TextBlock";
import {
  getEvidenceLocation,
  getEvidenceSummary,
  getEvidenceTitle,
} from "../../i18n/descriptions/describeEvidence";
import { useIsPremium } from "../../store/AppContext";
import { FullReportLink } from "./FullReportLink";

const FREE_EVIDENCE_COUNT = 3;
const ROW_FADE_DELAY_MS = 70;

const SOURCE_ICONS: Record<EvidenceSource, IconName> = {
  c2pa: "ribbon-outline",
  aigc_label: "pricetag-outline",
  exif: "code-slash-outline",
  xmp: "code-slash-outline",
  media_tag: "pricetags-outline",
  dimensions: "resize-outline",
  missing_camera: "camera-outline",
  frequency: "grid-outline",
  invisible_watermark: "finger-print-outline",
  visible_watermark: "eye-outline",
};

export function EvidenceCard({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const shownEvidence = check.evidence.slice(0, useIsPremium() ? undefined : FREE_EVIDENCE_COUNT);

  return (
    <Card title={t("result.evidence")}>
      {shownEvidence.map((evidence, index) => (
        <Animated.View key={index} entering={FadeIn.delay(index * ROW_FADE_DELAY_MS)}>
          <EvidenceRow evidence={evidence} check={check} />
        </Animated.View>
      ))}
      <FullReportLink
        checkId={check.id}
        hiddenEvidenceCount={check.evidence.length - shownEvidence.length}
      />
    </Card>
  );
}

function EvidenceRow({ evidence, check }: { evidence: Evidence; check: Check }): ReactNode {
  const { t } = useTranslation();
  const details = [getEvidenceLocation(t, evidence), getEvidenceSummary(t, evidence, check)];
  return (
    <View accessible role="listitem" className="flex-row gap-3 py-3">
      <IconTile icon={SOURCE_ICONS[evidence.source]} />
      <TextBlock title={getEvidenceTitle(t, evidence)} body={details.filter(Boolean).join(" · ")}>
        <View className="pt-1">
          <EvidenceBadges evidence={evidence} />
        </View>
      </TextBlock>
    </View>
  );
}
