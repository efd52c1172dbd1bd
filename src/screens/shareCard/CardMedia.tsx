import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { PixelSize } from "../../analysis/pixels/types";
import type { Check } from "../../checks/Check";
import { buildWaveformPath, WAVEFORM_STROKE_WIDTH } from "../../components/audio/buildWaveformPath";
import { FileNameLabel } from "../../components/check/FileNameLabel";
import { PictureFrame } from "../../components/media/PictureFrame";
import { usePictureUri } from "../../store/useCheck";
import { useTheme } from "../../styles/useTheme";

const WAVEFORM_WIDTH = 320;
const WAVEFORM_HEIGHT = 120;

interface CardMediaProps extends PixelSize {
  check: Check;
  isPictureHidden: boolean;
}

/** The picture or the waveform. Without a picture, the file's name says what was checked. */
export function CardMedia(props: CardMediaProps): ReactNode {
  const { check } = props;
  const hasPicture = usePictureUri(check) !== null;
  return (
    <View className="absolute inset-0 bg-surfaceElevated">
      {check.waveform ? <CardWaveform peaks={check.waveform} /> : <PictureFrame {...props} />}
      {!hasPicture && <FileNameLabel check={check} />}
    </View>
  );
}

/** Drawn as SVG, because view-shot does not reliably capture a Skia canvas. */
function CardWaveform({ peaks }: { peaks: number[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-x-5 bottom-9 top-12">
      <Svg width="100%" height="100%" viewBox={`0 0 ${WAVEFORM_WIDTH} ${WAVEFORM_HEIGHT}`}>
        <Path
          d={buildWaveformPath(peaks, WAVEFORM_WIDTH, WAVEFORM_HEIGHT)}
          stroke={colors.link}
          strokeWidth={WAVEFORM_STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
