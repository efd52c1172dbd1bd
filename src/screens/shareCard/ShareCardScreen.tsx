import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Check } from "../../checks/Check";
import { CheckLoader } from "../../components/check/CheckLoader";
import { Button } from "../../components/common/Button";
import { TextButton } from "../../components/common/TextButton";
import { BottomBar } from "../../components/layout/BottomBar";
import { ScreenContent } from "../../components/layout/ScreenContent";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useIsPremium } from "../../store/AppContext";
import { CARD_SHADOW } from "../../styles/tokens";
import { ShareCard } from "./ShareCard";
import { useCardSharing } from "./useCardSharing";

export function ShareCardScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CheckLoader title={t("result.shareCard")}>
      {(check) => <ShareCardPreview check={check} />}
    </CheckLoader>
  );
}

function ShareCardPreview({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { cardRef, onCardLayout, isSharing, shareCard } = useCardSharing();

  return (
    <>
      <ScreenHeader title={t("result.shareCard")} exit="close" />
      <ScreenContent>
        <View className="w-full max-w-[400px] grow justify-center gap-3 self-center pt-2">
          <View className="rounded-media bg-surface" style={{ boxShadow: CARD_SHADOW }}>
            {/* Only the preview is rounded: chat apps turn transparent corners black. */}
            <View className="overflow-hidden rounded-media">
              <View ref={cardRef} collapsable={false} onLayout={onCardLayout}>
                <ShareCard check={check} hasWatermark={!isPremium} />
              </View>
            </View>
          </View>
          {!isPremium && (
            <TextButton
              icon="diamond"
              label={t("share.removeWatermark")}
              onPress={() => router.navigate("/paywall")}
            />
          )}
        </View>
      </ScreenContent>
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
