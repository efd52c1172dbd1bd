// @ts-expect-error The package's declaration file for the preset is empty.
import nativewindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";

import { palettes, radii, sizes } from "./src/styles/tokens";

function convertToPixels(lengths: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(lengths).map(([name, length]) => [name, `${length}px`]));
}

export default {
  content: { relative: true, files: ["./src/**/*.tsx", "./dev/{browser,panel}/*.tsx"] },
  corePlugins: { preflight: false },
  darkMode: "class",
  presets: [nativewindPreset],
  theme: {
    // ThemeScope sets these variables from the active palette.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(palettes.dark).map((name) => [name, `var(--${name})`])),
    },
    extend: { borderRadius: convertToPixels(radii), spacing: convertToPixels(sizes) },
  },
} satisfies Config;
