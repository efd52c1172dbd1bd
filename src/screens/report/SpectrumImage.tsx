import { AlphaType, Canvas, ColorType, Image, Skia } from "@shopify/react-native-skia";
import { useMemo, type ReactNode } from "react";

import type { Spectrum } from "../../analysis/pixels/types";
import { colorizeSpectrum } from "./colorizeSpectrum";

export function SpectrumImage({ spectrum, size }: { spectrum: Spectrum; size: number }): ReactNode {
  const image = useMemo(() => {
    const imageInfo = {
      width: spectrum.size,
      height: spectrum.size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    };
    const pixels = Skia.Data.fromBytes(colorizeSpectrum(spectrum.magnitudes));
    return Skia.Image.MakeImage(imageInfo, pixels, spectrum.size * 4);
  }, [spectrum]);

  return (
    <Canvas style={{ width: size, height: size }}>
      <Image image={image} x={0} y={0} width={size} height={size} fit="fill" />
    </Canvas>
  );
}
