import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Check } from "../../checks/Check";
import { ActionRow } from "../../components/common/ActionRow";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { FactList } from "../../components/common/FactList";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { useFileTags, type FileTagsLookup } from "../../hooks/useFileTags";
import type { Fact } from "../../i18n/descriptions/Fact";
import { useOpenResult } from "../../store/useCheck";
import { getDetailsCaveat, listPrivateFacts } from "./reportFacts";

interface FileDetailsCardProps {
  check: Check;
  originFacts: Fact[];
}

/** "What the file says". The location and the tag count come from the open file. */
export function FileDetailsCard({ check, originFacts }: FileDetailsCardProps): ReactNode {
  const { t } = useTranslation();
  const lookup = useFileTags(useOpenResult(check.id)?.file.uri);
  const location = lookup.status === "loaded" ? lookup.location : undefined;
  const hasLocation = !!location && (!!location.coordinates || location.placeNames.length > 0);
  const caveat = getDetailsCaveat(t, check);
  const facts = [...originFacts, ...listPrivateFacts(t, check, location)];

  return (
    <View className="gap-2.5">
      <Card title={t("details.title")}>
        {facts.length > 0 && <FactList facts={facts} />}
        <TagsLink lookup={lookup} onPress={() => router.navigate(`/tags/${check.id}`)} />
      </Card>
      {facts.length > 0 && (
        <AppText variant="caption" color="foregroundMuted" className="px-1">
          {hasLocation
            ? t("format.sentences", { first: caveat, second: t("details.locationCaveat") })
            : caveat}
        </AppText>
      )}
    </View>
  );
}

function TagsLink({ lookup, onPress }: { lookup: FileTagsLookup; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const icon = "pricetags-outline";
  if (lookup.status === "no_file" || lookup.status === "failed") {
    const text = { title: t("details.closedTitle"), body: t("details.closedBody") };
    return <ActionRow icon={icon} {...text} onPress={onPress} />;
  }
  const count = lookup.status === "loaded" ? lookup.tags.length : null;
  if (count === 0) {
    return <ActionRow icon={icon} title={t("tags.emptyTitle")} body={t("tags.emptyBody")} />;
  }

  const label = count === null ? t("tags.title") : t("details.showTags", { count });
  return (
    <Touchable label={label} onPress={onPress} className="flex-row items-center gap-2 py-3.5">
      <AppText variant="label" color="link" className="flex-1">
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color="foregroundMuted" />
    </Touchable>
  );
}
