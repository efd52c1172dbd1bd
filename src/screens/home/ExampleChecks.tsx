import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VERDICT_APPEARANCE } from "../../components/check/appearance";
import { AppText } from "../../components/common/AppText";
import { Touchable } from "../../components/common/Touchable";
import { useInputPicker } from "../../hooks/useInputPicker";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useApp } from "../../store/AppContext";
import { createExampleFile, EXAMPLES, type Example } from "./examples";

export function ExampleChecks(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" variant="heading">
          {t("home.examples.title")}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {t("home.examples.note")}
        </AppText>
      </View>
      <View className={`gap-2 ${isCompact ? "" : "flex-row"}`}>
        {EXAMPLES.map((example) => (
          <ExampleCard key={example.name} example={example} isCompact={isCompact} />
        ))}
      </View>
    </View>
  );
}

function ExampleCard({ example, isCompact }: { example: Example; isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const { queue, services } = useApp();
  const { isBusy } = useInputPicker();
  const verdict = t(`verdict.${example.verdict}`);
  const caption = t(`home.examples.${example.name}`);

  return (
    <Touchable
      label={t("home.examples.label", { verdict })}
      accessibilityHint={caption}
      disabled={isBusy}
      onPress={() => queue.addSingleJob(createExampleFile(example, services.files), "example")}
      className={`overflow-hidden rounded-button bg-surface ${isCompact ? "flex-row" : "flex-1"}`}
    >
      <View className={isCompact ? "w-24" : "aspect-[5/4]"}>
        <Image
          alt=""
          source={example.thumbnail}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className={isCompact ? "flex-1 p-3.5" : "px-2.5 pb-2.5 pt-2"}>
        <AppText variant="captionStrong" color={VERDICT_APPEARANCE[example.verdict].color}>
          {verdict}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}
