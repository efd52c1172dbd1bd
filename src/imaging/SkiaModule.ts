import type * as ReactNativeSkia from "@shopify/react-native-skia";

type SkiaEnums = Pick<
  typeof ReactNativeSkia,
  "AlphaType" | "ColorType" | "FilterMode" | "MipmapMode"
>;

/** The exports that the phone, browser and headless builds of React Native Skia have in common. */
export interface SkiaModule extends SkiaEnums {
  Skia: Pick<typeof ReactNativeSkia.Skia, "Data" | "Image" | "Surface">;
}
