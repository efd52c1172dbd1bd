import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { KNOWN_GENERATOR_NAMES } from "../../analysis/pixels/knownGenerators";
import { VERDICTS } from "../../components/check/appearance";
import { VerdictChip } from "../../components/check/VerdictChip";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { InfoPage } from "./InfoPage";

export function AboutVerdictsScreen(): ReactNode {
  const { t } = useTranslation();
  const sections = t("about.section", { returnObjects: true });
  return (
    <InfoPage page="about">
      <Card>
        {VERDICTS.map((verdict) => (
          <View key={verdict} accessible className="items-start gap-2 py-4">
            <VerdictChip verdict={verdict} />
            <AppText color="foregroundSecondary">{t(`about.verdict.${verdict}`)}</AppText>
          </View>
        ))}
      </Card>
      <Card>
        <Notice icon="aperture-outline" {...sections.deep} />
        <View accessible className="flex-row flex-wrap gap-1.5 py-4">
          {KNOWN_GENERATOR_NAMES.map((name) => (
            <View key={name} className="rounded-badge bg-surfaceElevated px-2.5 py-1">
              <AppText variant="captionStrong" color="foregroundSecondary">
                {name}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
      <Card>
        <Notice icon="document-text-outline" {...sections.kinds} />
        <Notice icon="ribbon-outline" {...sections.credentials} />
        <Notice icon="bulb-outline" {...sections.original} />
      </Card>
    </InfoPage>
  );
}
