import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDuration } from "../../i18n/formatting/quantities";
import { logFailure } from "../../services/logFailure";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { Waveform } from "./Waveform";

interface AudioPlayerProps {
  uri: string;
  peaks: number[] | null;
  waveformHeight: number;
}

const STATUS_INTERVAL_MS = 100;

export function AudioPlayer({ uri, peaks, waveformHeight }: AudioPlayerProps): ReactNode {
  const { t } = useTranslation();
  const player = useAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  // The duration is unknown while the clip loads, and stays so if the platform lacks its codec.
  const isPlayable = duration > 0 && Number.isFinite(duration);

  async function togglePlayback(): Promise<void> {
    if (playing) return player.pause();
    await setAudioModeAsync({ playsInSilentMode: true });
    if (duration - currentTime < STATUS_INTERVAL_MS / 1000) await player.seekTo(0);
    player.play();
  }

  return (
    <View className="gap-3">
      <Waveform
        peaks={peaks}
        playedFraction={isPlayable ? currentTime / duration : 0}
        height={waveformHeight}
      />
      <View className="min-h-touchTarget flex-row items-center justify-center gap-3">
        {isPlayable && (
          <>
            <Touchable
              label={t(playing ? "audio.pause" : "audio.play")}
              onPress={() => togglePlayback().catch(logFailure("Playing the clip"))}
              className="items-center justify-center rounded-full bg-surfaceElevated"
            >
              <Icon name={playing ? "pause" : "play"} size={18} />
            </Touchable>
            <AppText
              variant="caption"
              color="foregroundMuted"
              style={{ fontVariant: ["tabular-nums"] }}
            >
              {formatDuration(currentTime)} / {formatDuration(duration)}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}
