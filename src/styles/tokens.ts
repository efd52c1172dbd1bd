const darkColors = {
  background: "#121116",
  surface: "#1C1B22",
  surfaceElevated: "#2A2932",
  surfaceInset: "#15141A",
  foreground: "#F5F5F5",
  foregroundSecondary: "#D4D4D8",
  foregroundMuted: "#9C9CA3",
  divider: "#FFFFFF14",
  primary: "#FFC93C",
  onPrimary: "#17130A",
  link: "#FFC93C",
  danger: "#C62F45",
  onDanger: "#FFFFFF",
  overlay: "#121116B8",
  onOverlay: "#F5F5F5",
  pictureBackdrop: "#121116",
  verdictNoTraces: "#7DD3FC",
  verdictSuspicious: "#C4B5FD",
  verdictLikelyAi: "#FFA36B",
  verdictAiGenerated: "#FF8595",
  onVerdict: "#17130A",
};

export type ColorName = keyof typeof darkColors;
export type Palette = Record<ColorName, string>;

const lightColors: Palette = {
  ...darkColors,
  background: "#F6F5F2",
  surface: "#FFFFFF",
  surfaceElevated: "#ECEAE5",
  surfaceInset: "#F6F5F2",
  foreground: "#17161C",
  foregroundSecondary: "#3F3E46",
  foregroundMuted: "#66656E",
  divider: "#17161C17",
  link: "#855A00",
  verdictNoTraces: "#075E8F",
  verdictSuspicious: "#62558F",
  verdictLikelyAi: "#AB3900",
  verdictAiGenerated: "#B91737",
  onVerdict: "#FFFFFF",
};

export const palettes = { dark: darkColors, light: lightColors };

/** Appended to a colour to make the background for text in that colour. */
export const TINT_ALPHA = "22";

export const CARD_SHADOW = "0 12px 32px rgba(0, 0, 0, 0.18)";
export const CLOSE_UP_SHADOW = "0 4px 14px rgba(0, 0, 0, 0.35)";

export const radii = { media: 28, card: 20, button: 14, thumbnail: 12, badge: 8 };

export const sizes = { screenMargin: 20, touchTarget: 44, row: 68, column: 560 };

export const fonts = {
  regular: { family: "Pretendard-Regular", systemWeight: "400" },
  semibold: { family: "Pretendard-SemiBold", systemWeight: "600" },
  bold: { family: "Pretendard-Bold", systemWeight: "700" },
} as const;

export const textVariants = {
  title: { font: "bold", fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  verdict: { font: "bold", fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  reason: { font: "semibold", fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  brand: { font: "bold", fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  heading: { font: "semibold", fontSize: 17, lineHeight: 23 },
  button: { font: "semibold", fontSize: 16, lineHeight: 22 },
  label: { font: "semibold", fontSize: 15, lineHeight: 21 },
  body: { font: "regular", fontSize: 15, lineHeight: 21 },
  fact: { font: "regular", fontSize: 14, lineHeight: 19 },
  factStrong: { font: "semibold", fontSize: 14, lineHeight: 19 },
  caption: { font: "regular", fontSize: 13, lineHeight: 18 },
  captionStrong: { font: "semibold", fontSize: 13, lineHeight: 18 },
  badge: { font: "semibold", fontSize: 12, lineHeight: 16 },
  overline: { font: "semibold", fontSize: 12, lineHeight: 16, letterSpacing: 0.8 },
} as const;

export type TextVariant = keyof typeof textVariants;
