import type { ReactNode } from "react";
import { View } from "react-native";

import type { CheckProgress } from "../../checks/runCheck";
import { AudioPlayer } from "../../components/audio/AudioPlayer";
import { MediaPlaceholder } from "../../components/check/MediaPlaceholder";
import { Picture } from "../../components/common/Picture";
import { Stripes } from "../../components/common/Stripes";
import { ScanLine } from "./ScanLine";

interface ScanFrameProps {
  fileUri?: string;
  progress: CheckProgress;
}

export function ScanFrame({ fileUri, progress }: ScanFrameProps): ReactNode {
  const mediaType = progress.description?.mediaType;
  return (
    <View className="max-h-[420px] min-h-[120px] grow justify-center overflow-hidden rounded-media bg-surface">
      {mediaType === "audio" && fileUri ? (
        <View className="px-6">
          <AudioPlayer uri={fileUri} peaks={progress.preview.waveform} waveformHeight={120} />
        </View>
      ) : (
        <>
          <Picture
            uri={progress.preview.imageUri}
            fallback={mediaType ? <MediaPlaceholder mediaType={mediaType} /> : <Stripes />}
          />
          <ScanLine />
        </>
      )}
    </View>
  );
}
