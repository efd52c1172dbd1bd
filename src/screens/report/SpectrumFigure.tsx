import {
  AlphaType,
  Canvas,
  ColorType,
  Image,
  Skia,
  type SkImage,
} from "@shopify/react-native-skia";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { interpolate } from "react-native-reanimated";

import type { Spectrum } from "../../analysis/pixels/types";
import { AppText } from "../../components/common/AppText";
import { useIsCompact } from "../../hooks/useIsCompact";

const IMAGE_SIZE = 132;

/** A ramp from near black through violet and orange to pale yellow. */
const RAMP_MAGNITUDES = [0, 70, 135, 195, 255];
const RAMP_CHANNELS = [
  [14, 74, 176, 245, 255],
  [11, 22, 56, 140, 243],
  [38, 110, 104, 48, 180],
  [255, 255, 255, 255, 255],
];

export function SpectrumFigure({ spectrum }: { spectrum: Spectrum }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const image = useMemo(() => createSpectrumImage(spectrum), [spectrum]);
  return (
    <View accessible className={`items-start gap-3 ${isCompact ? "" : "flex-row"}`}>
      <View className="overflow-hidden rounded-thumbnail">
        <Canvas style={{ width: IMAGE_SIZE, height: IMAGE_SIZE }}>
          <Image image={image} x={0} y={0} width={IMAGE_SIZE} height={IMAGE_SIZE} fit="fill" />
        </Canvas>
      </View>
      <View className="shrink gap-0.5">
        <AppText variant="captionStrong">{t("report.spectrum")}</AppText>
        <AppText variant="caption" color="foregroundMuted">
          {t("report.spectrumExplanation")}
        </AppText>
      </View>
    </View>
  );
}

function createSpectrumImage({ size, magnitudes }: Spectrum): SkImage | null {
  const ramp = Array.from({ length: 256 }, (_, magnitude) =>
    RAMP_CHANNELS.map((channel) => interpolate(magnitude, RAMP_MAGNITUDES, channel)),
  );
  const rampPixels = new Uint32Array(Uint8Array.from(ramp.flat()).buffer);
  const pixels = Uint32Array.from(magnitudes, (magnitude) => rampPixels[magnitude] ?? 0);
  const imageInfo = {
    width: size,
    height: size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  return Skia.Image.MakeImage(
    imageInfo,
    Skia.Data.fromBytes(new Uint8Array(pixels.buffer)),
    size * 4,
  );
}
