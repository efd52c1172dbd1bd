import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { KNOWN_GENERATOR_NAMES } from "../../analysis/pixels/knownGenerators";
import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { IconTile } from "../../components/common/IconTile";
import { TextBlock } from "../../components/common/TextBlock";
import { Touchable } from "../../components/common/Touchable";
import { MessageSheet } from "../../components/layout/MessageSheet";

const FEATURED_GENERATOR_COUNT = 3;

const BENEFIT_ICONS = {
  unlimited: "infinite-outline",
  report: "reader-outline",
  exports: "download-outline",
  cards: "share-outline",
} as const;

export function BenefitList(): ReactNode {
  return (
    <View className="gap-3 py-1">
      <Benefit name="unlimited" />
      <DeepDetectionBenefit />
      <Benefit name="report" />
      <Benefit name="exports" />
      <Benefit name="cards" />
    </View>
  );
}

function Benefit({ name }: { name: keyof typeof BENEFIT_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile icon={BENEFIT_ICONS[name]} color="link" />
      <TextBlock
        title={t(`paywall.benefit.${name}.title`)}
        body={t(`paywall.benefit.${name}.body`)}
      />
    </View>
  );
}

function DeepDetectionBenefit(): ReactNode {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = t("paywall.benefit.deep.title");
  const body = t("paywall.benefit.deep.body", {
    names: KNOWN_GENERATOR_NAMES.slice(0, FEATURED_GENERATOR_COUNT).join(
      t("paywall.nameSeparator"),
    ),
    otherCount: KNOWN_GENERATOR_NAMES.length - FEATURED_GENERATOR_COUNT,
  });

  return (
    <>
      <Touchable
        label={`${title}, ${body}`}
        onPress={() => setIsListOpen(true)}
        className="flex-row items-center gap-3"
      >
        <IconTile icon="aperture-outline" color="link" />
        <TextBlock title={title} body={body} />
        <Icon name="information-circle-outline" color="foregroundMuted" />
      </Touchable>
      {isListOpen && <GeneratorSheet onClose={() => setIsListOpen(false)} />}
    </>
  );
}

function GeneratorSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageSheet
      icon="aperture-outline"
      title={t("paywall.generators.title")}
      body={t("paywall.generators.body")}
      actions={[{ label: t("common.close"), variant: "secondary", onPress: onClose }]}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-1.5 pt-2">
        {KNOWN_GENERATOR_NAMES.map((name) => (
          <View key={name} className="rounded-badge bg-surfaceElevated px-2.5 py-1.5">
            <AppText variant="captionStrong">{name}</AppText>
          </View>
        ))}
      </View>
    </MessageSheet>
  );
}
