import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Evidence } from "../../analysis/Evidence";
import type { Check } from "../../checks/Check";
import { describeEvidence } from "../../i18n/descriptions/describeEvidence";
import { joinDetails } from "../../i18n/formatting/fileText";
import { IconTile } from "../common/IconTile";
import { TextBlock } from "../common/TextBlock";
import { getEvidenceIcon } from "./appearance";
import { EvidenceBadges } from "./EvidenceBadges";

export function EvidenceRow({ evidence, check }: { evidence: Evidence; check: Check }): ReactNode {
  const { t } = useTranslation();
  const { title, summary, location } = describeEvidence(t, evidence, check);
  return (
    <View accessible role="listitem" className="flex-row gap-3 py-3">
      <IconTile icon={getEvidenceIcon(evidence)} />
      <TextBlock title={title} body={joinDetails([location, summary])}>
        <View className="pt-1">
          <EvidenceBadges evidence={evidence} />
        </View>
      </TextBlock>
    </View>
  );
}
