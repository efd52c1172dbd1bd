import { Canvas, Group, Path } from "@shopify/react-native-skia";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../styles/useTheme";
import { buildWaveformPath, WAVEFORM_STROKE_WIDTH } from "./buildWaveformPath";

interface WaveformProps {
  peaks: number[];
  playedFraction: number;
  height: number;
}

export function Waveform({ peaks, playedFraction, height }: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const path = buildWaveformPath(peaks, width, height);

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Canvas style={{ width, height }}>
          <Group style="stroke" strokeCap="round" strokeWidth={WAVEFORM_STROKE_WIDTH}>
            <Path path={path} color={colors.foregroundMuted} />
            <Group clip={{ x: 0, y: 0, width: width * playedFraction, height }}>
              <Path path={path} color={colors.link} />
            </Group>
          </Group>
        </Canvas>
      )}
    </View>
  );
}
