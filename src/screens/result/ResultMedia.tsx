import { BlurView } from "expo-blur";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Check } from "../../checks/Check";
import { AudioPlayer } from "../../components/audio/AudioPlayer";
import { Waveform } from "../../components/audio/Waveform";
import { MEDIA_ICONS } from "../../components/check/mediaIcons";
import { MediaPlaceholder } from "../../components/check/MediaPlaceholder";
import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Picture } from "../../components/common/Picture";
import { Touchable } from "../../components/common/Touchable";
import { formatFileName } from "../../i18n/formatting/fileText";
import { useOpenResult, usePictureUri } from "../../store/useCheck";
import { radii } from "../../styles/tokens";

export function ResultMedia({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-media bg-surface">
      {check.mediaType === "audio" ? <AudioMedia check={check} /> : <PictureMedia check={check} />}
      <View className="absolute left-3.5 top-3 max-w-[85%] overflow-hidden rounded-full">
        <BlurView tint="dark" style={[StyleSheet.absoluteFill, { borderRadius: radii.media }]} />
        <View className="flex-row items-center gap-1.5 bg-overlay px-2.5 py-[5px]">
          <Icon name={MEDIA_ICONS[check.mediaType].outline} size={13} color="onOverlay" />
          <AppText
            variant="badge"
            color="onOverlay"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="shrink"
          >
            {formatFileName(t, check.fileName)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function AudioMedia({ check }: { check: Check }): ReactNode {
  const fileUri = useOpenResult(check.id)?.file.uri;
  if (!fileUri && !check.waveform) return <PictureMedia check={check} />;

  return (
    <View className="px-6 pb-10 pt-14">
      {fileUri ? (
        <AudioPlayer uri={fileUri} peaks={check.waveform} waveformHeight={64} />
      ) : (
        <Waveform peaks={check.waveform} playedFraction={0} height={100} />
      )}
    </View>
  );
}

function PictureMedia({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const pictureUri = usePictureUri(check);
  const placeholder = <MediaPlaceholder mediaType={check.mediaType} />;

  return (
    <View className="aspect-[16/9]">
      {pictureUri ? (
        <Touchable
          label={t("result.viewPicture")}
          onPress={() => router.navigate(`/picture/${check.id}`)}
          className="flex-1"
        >
          <Picture uri={pictureUri} fallback={placeholder} />
        </Touchable>
      ) : (
        placeholder
      )}
    </View>
  );
}
