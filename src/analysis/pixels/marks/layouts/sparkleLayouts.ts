import type { MarkLayout } from "./MarkLayout";

const SPARKLE = {
  productName: "Gemini",
  videoProductName: "Veo",
  template: "sparkle",
  // The opacity is 0.3 or 0.5. An edited image has the mark twice, which gives up to 0.75.
  fill: { opacity: [0.22, 0.78] },
  searchHeight: 20,
} as const;

export const SPARKLE_LAYOUTS: MarkLayout[] = [
  // Until May 2026.
  {
    ...SPARKLE,
    height: [0.022, 0.09],
    position: { corner: "bottomRight", marginX: [0.64, 0.7], marginY: [0.64, 0.7] },
    minScore: 0.58,
  },
  // Since May 2026.
  {
    ...SPARKLE,
    height: [0.022, 0.09],
    position: { corner: "bottomRight", marginX: [1.85, 2.06], marginY: [1.85, 2.06] },
    minScore: 0.6,
  },
  // Veo: 48 px with margins of 72 px, and 56 px with margins of 92 px.
  {
    ...SPARKLE,
    height: [0.064, 0.08],
    position: { corner: "bottomRight", marginX: [1.46, 1.68], marginY: [1.46, 1.68] },
    minScore: 0.62,
  },
  // Veo: 44 px with margins of 29 px and 40 px.
  {
    ...SPARKLE,
    height: [0.058, 0.065],
    position: { corner: "bottomRight", marginX: [0.64, 0.7], marginY: [0.88, 0.94] },
    minScore: 0.62,
  },
];
