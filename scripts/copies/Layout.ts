import sharp, { type OverlayOptions, type Sharp } from "sharp";

import type { PixelRect, PixelSize } from "../../src/analysis/pixels/types";
import type { Random } from "./Random";

const SENTENCES = [
  "You will not believe this",
  "Is this real?",
  "My cousin sent it this morning",
  "When the weekend finally comes",
  "Seen near the station today",
  "No way, look at that",
];
/** A blurred background is drawn this many times smaller, and then enlarged. */
const BLUR_REDUCTION = 4;

/** A repost. `background` and `foreground` are SVG elements below and above the picture. */
export interface Layout extends PixelSize {
  picture: PixelRect;
  cornerRadius?: number;
  /** Shows the picture upside down, which stands for an unrelated one. */
  secondPicture?: PixelRect;
  blurredCopy?: { sigma: number; brightness: number };
  background?: string[];
  foreground?: string[];
}

export type CreateLayout = (pictureSize: PixelSize, random: Random) => Layout;

export async function renderLayout(picture: Uint8Array, layout: Layout): Promise<Sharp> {
  const { secondPicture, cornerRadius, background = [], foreground = [] } = layout;
  const canvas = await renderCanvas(picture, layout);
  return canvas.composite([
    { input: createSvg(layout, background) },
    await renderPicture(sharp(picture), layout.picture, cornerRadius),
    ...(secondPicture ? [await renderPicture(sharp(picture).flip(), secondPicture)] : []),
    ...(foreground.length > 0 ? [{ input: createSvg(layout, foreground) }] : []),
  ]);
}

/** Returns the largest size with the aspect ratio of `size` within both limits. */
export function fitSize(size: PixelSize, maxWidth: number, maxHeight: number): PixelSize {
  const scale = Math.min(maxWidth / size.width, maxHeight / size.height);
  return { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
}

export function centerSize(size: PixelSize, { width, height }: PixelSize): PixelRect {
  return { ...size, x: (width - size.width) >> 1, y: (height - size.height) >> 1 };
}

export function drawRect({ x, y, width, height }: PixelRect, color: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function drawRing(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="4"/>`;
}

/** `attributes` are those of an SVG text element. */
export function drawSentence(x: number, y: number, attributes: string, random: Random): string {
  const sentence = random.pickItem(SENTENCES);
  return `<text x="${x}" y="${y}" font-family="sans-serif" ${attributes}>${sentence}</text>`;
}

function createSvg({ width, height }: PixelSize, elements: string[]): Buffer {
  return Buffer.from(`<svg width="${width}" height="${height}">${elements.join("")}</svg>`);
}

async function renderCanvas(
  picture: Uint8Array,
  { width, height, blurredCopy }: Layout,
): Promise<Sharp> {
  if (!blurredCopy) return sharp({ create: { width, height, channels: 3, background: "black" } });
  const blurred = await sharp(picture)
    .resize(Math.round(width / BLUR_REDUCTION), Math.round(height / BLUR_REDUCTION))
    .blur(blurredCopy.sigma / BLUR_REDUCTION)
    .linear(blurredCopy.brightness)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(blurred).resize(width, height, { fit: "fill" });
}

async function renderPicture(
  picture: Sharp,
  rect: PixelRect,
  cornerRadius = 0,
): Promise<OverlayOptions> {
  const { x, y, width, height } = rect;
  const mask = createSvg(rect, [drawRect({ ...rect, x: 0, y: 0 }, "white", cornerRadius)]);
  const input = await picture
    .resize(width, height, { position: "top" })
    .ensureAlpha()
    .composite(cornerRadius > 0 ? [{ input: mask, blend: "dest-in" }] : [])
    .raw()
    .toBuffer();
  return { input, raw: { width, height, channels: 4 }, left: x, top: y };
}
