import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Evidence } from "../../analysis/Evidence";
import type { Check } from "../../checks/Check";
import { listGroupEvidence, type EvidenceGroup } from "../../checks/evidenceGroups";
import { EvidenceBadges } from "../../components/check/EvidenceBadges";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { FactList } from "../../components/common/FactList";
import { listCredentialsFacts } from "../../i18n/descriptions/describeCredentials";
import { getEvidenceLocation, getEvidenceTitle } from "../../i18n/descriptions/describeEvidence";
import { CredentialsTimeline } from "./CredentialsTimeline";
import { PixelFigures } from "./PixelFigures";
import { RawValue } from "./RawValue";

interface EvidenceGroupCardProps {
  check: Check;
  group: EvidenceGroup;
}

export function EvidenceGroupCard({ check, group }: EvidenceGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const groupEvidence = listGroupEvidence(check, group);
  const credentials = group === "credentials" ? check.credentials : null;
  const spectrum = group === "pixels" ? check.spectrum : null;
  if (groupEvidence.length === 0 && !credentials && !spectrum) return null;

  return (
    <Card title={t(`report.group.${group}`)}>
      {spectrum && <PixelFigures check={check} spectrum={spectrum} />}
      {groupEvidence.map((evidence, index) => (
        <EvidenceDetail key={index} evidence={evidence} />
      ))}
      {credentials && credentials.actions.length > 0 && (
        <CredentialsTimeline actions={credentials.actions} />
      )}
      {credentials && <FactList facts={listCredentialsFacts(t, credentials)} />}
      {group === "pixels" && (
        <AppText variant="caption" color="foregroundMuted" className="py-3.5">
          {t("report.pixelCaveat")}
        </AppText>
      )}
    </Card>
  );
}

function EvidenceDetail({ evidence }: { evidence: Evidence }): ReactNode {
  const { t } = useTranslation();
  const location = getEvidenceLocation(t, evidence);
  return (
    <View className="gap-2.5 py-4">
      <View accessible className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" className="shrink">
          {getEvidenceTitle(t, evidence)}
        </AppText>
        <EvidenceBadges evidence={evidence} />
      </View>
      {location !== null && (
        <AppText variant="caption" color="foregroundMuted">
          {location}
        </AppText>
      )}
      <RawValue field={evidence.field} value={evidence.value} />
    </View>
  );
}
