import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Check } from "../../checks/Check";
import { AudioPlayer } from "../../components/audio/AudioPlayer";
import { Waveform } from "../../components/audio/Waveform";
import { FileNameLabel } from "../../components/check/FileNameLabel";
import { MediaPlaceholder } from "../../components/check/MediaPlaceholder";
import { Picture } from "../../components/common/Picture";
import { Touchable } from "../../components/common/Touchable";
import { useOpenResult, usePictureUri } from "../../store/useCheck";

export function ResultMedia({ check }: { check: Check }): ReactNode {
  return (
    <View className="overflow-hidden rounded-media bg-surface">
      {check.mediaType === "audio" ? <AudioMedia check={check} /> : <PictureMedia check={check} />}
      <FileNameLabel check={check} />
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
