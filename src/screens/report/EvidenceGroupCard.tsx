import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Evidence } from "../../analysis/Evidence";
import type { Check } from "../../checks/Check";
import { findPreviewEvidence } from "../../checks/pictureRegions";
import { EvidenceRow } from "../../components/check/EvidenceRow";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { FactList } from "../../components/common/FactList";
import { RawValue } from "../../components/common/RawValue";
import { getFrameHeight } from "../../components/media/frameLayout";
import { PictureFrame } from "../../components/media/PictureFrame";
import { listCredentialsFacts } from "../../i18n/descriptions/describeCredentials";
import { usePictureUri } from "../../store/useCheck";
import { radii } from "../../styles/tokens";
import { CredentialsTimeline } from "./CredentialsTimeline";
import { formatEvidenceField, type ReportGroup } from "./reportGroups";
import { SpectrumFigure } from "./SpectrumFigure";

const MAX_FIGURE_HEIGHT = 240;

export function EvidenceGroupCard({
  check,
  group,
}: {
  check: Check;
  group: ReportGroup;
}): ReactNode {
  const { t } = useTranslation();
  const { name, credentials } = group;
  return (
    <Card title={t(`report.group.${name}`)}>
      {group.evidence.map((evidence, index) => (
        <EvidenceDetail key={index} check={check} evidence={evidence} />
      ))}
      {credentials && credentials.actions.length > 0 && (
        <CredentialsTimeline credentials={credentials} />
      )}
      {credentials && <FactList facts={listCredentialsFacts(t, credentials)} />}
      {name === "pixels" && (
        <AppText variant="caption" color="foregroundMuted" className="py-3.5">
          {t("report.pixelCaveat")}
        </AppText>
      )}
    </Card>
  );
}

function EvidenceDetail({ check, evidence }: { check: Check; evidence: Evidence }): ReactNode {
  const { t } = useTranslation();
  const spectrum = evidence.finding === "spectrum_peaks" ? check.spectrum : null;
  return (
    <View className="pb-4 pt-1">
      <EvidenceRow check={check} evidence={evidence} />
      <View className="gap-3">
        {evidence.region && evidence === findPreviewEvidence(check) && <MarkFigure check={check} />}
        {spectrum && <SpectrumFigure spectrum={spectrum} />}
        <RawValue
          field={formatEvidenceField(t, evidence)}
          value={evidence.value}
          isTruncated={evidence.isTruncated}
        />
      </View>
    </View>
  );
}

function MarkFigure({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  if (!usePictureUri(check)) return null;
  const height = getFrameHeight(check, width, MAX_FIGURE_HEIGHT);
  return (
    <View
      accessible
      role="img"
      aria-label={t("report.markLocation")}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <PictureFrame check={check} width={width} height={height} cornerRadius={radii.thumbnail} />
      )}
    </View>
  );
}
