import type { OverlayOptions } from "sharp";

import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createPixels } from "../../../../../test/pixels/createPixels";
import templates from "../../../../../training/marks/templates.json";
import type { PixelRect } from "../../types";

const FONT_PATH = require.resolve("pretendard/dist/public/static/Pretendard-Regular.otf");

/** Paths in a box of 100 × 100. */
export const SHAPES = {
  sparkle: "M50 -4 Q62 38 104 50 Q62 62 50 104 Q38 62 -4 50 Q38 38 50 -4",
  disc: "M50 15 a35 35 0 1 0 0.01 0",
  diamond: "M50 0 L100 50 L50 100 L0 50",
  plus: "M40 0 h20 v40 h40 v20 h-40 v40 h-20 v-40 h-40 v-20 h40",
  star: "M50 0 L79 90 L2 35 L98 35 L21 90",
  heart: "M50 95 C-30 35 15 -15 50 25 C85 -15 130 35 50 95",
  musicNote: "M55 0 h16 q4 24 26 24 v16 q-16 0 -26 -8 v38 a30 30 0 1 1 -16 -27",
};

/** The defaults give Gemini's mark in an image of 1024 × 1024. */
export function drawShape({
  path = SHAPES.sparkle,
  left = 944,
  top = 944,
  size = 48,
  color = "white",
  opacity = 0.5,
} = {}): OverlayOptions {
  const svg = `<svg width="${size}" height="${size}" viewBox="0 0 100 100">
    <path d="${path}" fill="${color}" opacity="${opacity}"/>
  </svg>`;
  return { input: Buffer.from(svg), left, top };
}

export function drawText(
  text: string,
  fontSize: number,
  left: number,
  top: number,
): OverlayOptions {
  const markup = `<span foreground="white">${text}</span>`;
  const font = `Pretendard ${fontSize}`;
  return { input: { text: { text: markup, font, fontfile: FONT_PATH, rgba: true } }, left, top };
}

/** Draws cells of 16 px at the bottom right of an image of 1024 × 1024. */
export function drawStrip(colors: string[]): OverlayOptions[] {
  return colors.map((background, index) => ({
    input: { create: { width: 16, height: 16, channels: 3, background } },
    left: 1024 - 16 * (colors.length - index),
    top: 1008,
  }));
}

export async function drawTemplate(
  templateName: keyof typeof templates,
  box: PixelRect,
  opacity: number,
): Promise<OverlayOptions> {
  const rows = templates[templateName];
  const border = box.height / (rows.length - 2);
  const pixels = createPixels({ width: rows[0].length, height: rows.length }, (x, y) => {
    return [255, 255, 255, opacity * 17 * parseInt(rows[y][x], 16)];
  });
  const input = await createEncoder(pixels)
    .resize(Math.round(box.width + 2 * border), Math.round(box.height + 2 * border), {
      fit: "fill",
    })
    .png()
    .toBuffer();
  return { input, left: Math.round(box.x - border), top: Math.round(box.y - border) };
}

/** Adds light at the centre of Gemini's mark. `getIntensity` takes the distances from it. */
export async function drawLight(
  getIntensity: (x: number, y: number) => number,
): Promise<OverlayOptions> {
  const pixels = createPixels({ width: 112, height: 112 }, (x, y) => {
    const intensity = getIntensity(Math.abs(x - 55.5), Math.abs(y - 55.5));
    return [255, 255, 255, 255 * Math.min(1, intensity)];
  });
  return { input: await createEncoder(pixels).png().toBuffer(), left: 912, top: 912 };
}

/** Returns a reproducible value from 0 to 1. */
export function hashCoordinates(x: number, y: number) {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;
}
