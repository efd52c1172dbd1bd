import type * as ReactNativeSkia from "@shopify/react-native-skia";

/** The exports that the phone, browser and headless builds of React Native Skia have in common. */
export type SkiaModule = Pick<
  typeof ReactNativeSkia,
  "Skia" | "AlphaType" | "ColorType" | "FilterMode" | "MipmapMode"
>;
