import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Check } from "../../checks/Check";
import { isUncroppedScreenshot } from "../../checks/exportRules";
import { CheckLoader } from "../../components/check/CheckLoader";
import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { ChoiceChip } from "../../components/common/ChoiceChip";
import { TextButton } from "../../components/common/TextButton";
import { BottomBar, ScreenContent } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useIsPremium } from "../../store/AppContext";
import { usePictureUri } from "../../store/useCheck";
import { CARD_SHADOW } from "../../styles/tokens";
import { CARD_FORMATS, CARD_SIZES, type CardFormat } from "./cardFormats";
import { ShareCard } from "./ShareCard";
import { useCardSharing } from "./useCardSharing";

const MIN_PREVIEW_SCALE = 0.55;
const MAX_PREVIEW_SCALE = 1.2;

export function ShareCardScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CheckLoader title={t("result.shareCard")}>
      {(check) => <CardEditor check={check} />}
    </CheckLoader>
  );
}

function CardEditor({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const [format, setFormat] = useState<CardFormat>("post");
  const [isScreenshotShown, setIsScreenshotShown] = useState(false);
  const { cardRef, isSharing, shareCard } = useCardSharing(format);
  const hasScreenshot = usePictureUri(check) !== null && isUncroppedScreenshot(check);
  const isPictureHidden = hasScreenshot && !isScreenshotShown;
  const card = (
    <ShareCard
      check={check}
      format={format}
      hasWatermark={!isPremium}
      isPictureHidden={isPictureHidden}
    />
  );

  return (
    <>
      <ScreenHeader title={t("result.shareCard")} exit="close" />
      <View className="flex-1 overflow-hidden">
        {/* The captured copy lies behind the content. It has the full size, and square corners
            because chat apps turn transparent ones black. */}
        <View aria-hidden className="absolute left-0 top-0">
          <View ref={cardRef} collapsable={false} style={CARD_SIZES[format]}>
            {card}
          </View>
        </View>
        <View className="flex-1 bg-background">
          <ScreenContent>
            <View className="grow justify-center">
              <CardPreview format={format}>{card}</CardPreview>
              <View role="radiogroup" className="flex-row flex-wrap justify-center gap-x-2">
                {CARD_FORMATS.map((option) => (
                  <ChoiceChip
                    key={option}
                    label={t(`share.format.${option}`)}
                    isSelected={option === format}
                    onPress={() => setFormat(option)}
                  />
                ))}
              </View>
              {isPictureHidden && (
                <AppText variant="caption" color="foregroundMuted" className="pt-2 text-center">
                  {t("share.pictureHidden")}
                </AppText>
              )}
              {hasScreenshot && (
                <TextButton
                  icon={isPictureHidden ? "eye" : "eye-off"}
                  label={t(isPictureHidden ? "share.showScreenshot" : "share.hideScreenshot")}
                  onPress={() => setIsScreenshotShown(!isScreenshotShown)}
                />
              )}
              {!isPremium && (
                <TextButton
                  icon="diamond"
                  label={t("share.removeWatermark")}
                  onPress={() => router.navigate("/paywall")}
                />
              )}
            </View>
          </ScreenContent>
        </View>
      </View>
      <BottomBar>
        <Button
          icon="share-outline"
          label={t("share.share")}
          isBusy={isSharing}
          onPress={shareCard}
        />
      </BottomBar>
    </>
  );
}

/** Scales the card in `children` to the space that the controls leave. */
function CardPreview({ format, children }: { format: CardFormat; children: ReactNode }): ReactNode {
  const cardSize = CARD_SIZES[format];
  const [space, setSpace] = useState({ width: cardSize.width, height: 0 });
  const maxScale = Math.min(space.width / cardSize.width, MAX_PREVIEW_SCALE);
  const scale = Math.min(space.height / cardSize.height, maxScale);

  return (
    <View
      className="mb-4 mt-2 grow items-center justify-center"
      style={{
        minHeight: cardSize.height * MIN_PREVIEW_SCALE,
        maxHeight: cardSize.height * maxScale,
      }}
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
    >
      <View
        className="absolute rounded-media bg-surface"
        style={{ boxShadow: CARD_SHADOW, transform: [{ scale }] }}
      >
        <View className="overflow-hidden rounded-media">{children}</View>
      </View>
    </View>
  );
}
