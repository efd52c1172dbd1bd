import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { buildWaveformPath, WAVEFORM_STROKE_WIDTH } from "../../components/audio/buildWaveformPath";
import { useTheme } from "../../styles/useTheme";

const WIDTH = 310;
const HEIGHT = 110;

/** Drawn as SVG, because view-shot does not reliably capture a Skia canvas. */
export function CardWaveform({ peaks }: { peaks: number[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-x-5 bottom-9 top-12">
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={buildWaveformPath(peaks, WIDTH, HEIGHT)}
          stroke={colors.link}
          strokeWidth={WAVEFORM_STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
