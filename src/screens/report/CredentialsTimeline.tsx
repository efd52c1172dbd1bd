import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CredentialsReport } from "../../analysis/c2pa/types";
import { AppText } from "../../components/common/AppText";
import { TextBlock } from "../../components/common/TextBlock";
import { describeCredentialsHistory } from "../../i18n/descriptions/describeCredentials";

export function CredentialsTimeline({
  credentials,
}: {
  credentials: CredentialsReport;
}): ReactNode {
  const { t } = useTranslation();
  const { caveat, steps } = describeCredentialsHistory(t, credentials);
  return (
    <View className="pb-1 pt-4">
      {caveat !== null && (
        <AppText variant="fact" color="foregroundSecondary" className="pb-3">
          {caveat}
        </AppText>
      )}
      {steps.map(({ title, detail, involvesAi }, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <View className="items-center gap-1.5 pt-1.5">
            <View
              className={`h-2.5 w-2.5 rounded-full ${involvesAi ? "bg-verdictAiGenerated" : "bg-foregroundMuted"}`}
            />
            {index < steps.length - 1 && <View className="w-0.5 flex-1 bg-divider" />}
          </View>
          <View className="flex-1 flex-row pb-3">
            <TextBlock title={title} body={detail} />
          </View>
        </View>
      ))}
    </View>
  );
}
