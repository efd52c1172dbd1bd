import { Image } from "expo-image";
import type { ReactNode } from "react";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      alt=""
      source={require("../../../assets/images/logo.png")}
      cachePolicy="memory"
      style={{ width: size, height: size }}
    />
  );
}
