import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDuration } from "../../i18n/formatting/quantities";
import { logFailure } from "../../services/logFailure";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { Touchable } from "../common/Touchable";
import { Waveform } from "./Waveform";

interface AudioPlayerProps {
  /** Null if the app no longer has the file. */
  uri: string | null;
  /** Null if the file's bytes give no envelope. */
  peaks: number[] | null;
  waveformHeight: number;
}

const STATUS_INTERVAL_MS = 100;

export function AudioPlayer({ uri, peaks, waveformHeight }: AudioPlayerProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const player = useAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  // The duration is unknown while the clip loads, and stays so if the platform lacks its codec.
  const isPlayable = uri !== null && duration > 0 && Number.isFinite(duration);
  const playedFraction = isPlayable ? Math.min(currentTime / duration, 1) : 0;

  // A screen stays mounted beneath the screens that open above it.
  useEffect(() => {
    if (playing && !isFocused) player.pause();
  }, [isFocused, player, playing]);

  async function togglePlayback(): Promise<void> {
    if (playing) return player.pause();
    await setAudioModeAsync({ playsInSilentMode: true });
    if (duration - currentTime < STATUS_INTERVAL_MS / 1000) await player.seekTo(0);
    player.play();
  }

  return (
    <View className="gap-4">
      {peaks ? (
        <Waveform peaks={peaks} playedFraction={playedFraction} height={waveformHeight} />
      ) : (
        <ProgressTrack playedFraction={playedFraction} height={waveformHeight} />
      )}
      <View className="min-h-touchTarget flex-row items-center justify-end gap-3">
        {isPlayable && (
          <>
            <AppText
              variant="fact"
              color="foregroundMuted"
              style={{ fontVariant: ["tabular-nums"] }}
            >
              {formatDuration(currentTime)} / {formatDuration(duration)}
            </AppText>
            <Touchable
              label={t(playing ? "audio.pause" : "audio.play")}
              onPress={() => togglePlayback().catch(logFailure("Playing the clip"))}
              className="items-center justify-center rounded-full bg-primary"
            >
              <Icon name={playing ? "pause" : "play"} color="onPrimary" />
            </Touchable>
          </>
        )}
        {!isPlayable && (uri === null || !!error) && (
          <AppText variant="caption" color="foregroundMuted" className="flex-1 text-center">
            {t(uri === null ? "audio.unavailable" : "audio.unsupported")}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Stands in for the waveform. A flat line would look like silence. */
function ProgressTrack({
  playedFraction,
  height,
}: {
  playedFraction: number;
  height: number;
}): ReactNode {
  return (
    <View aria-hidden className="flex-row items-center gap-4" style={{ height }}>
      <IconTile icon="headset" color="link" size={56} />
      <View className="h-2 flex-1 rounded-full bg-surfaceElevated">
        <View
          className="h-2 min-w-2 rounded-full bg-link"
          style={{ width: `${playedFraction * 100}%` }}
        />
      </View>
    </View>
  );
}
