import { getBounds } from "../../src/analysis/pixels/geometry";
import type { PixelSize } from "../../src/analysis/pixels/types";
import { centerSize, drawRect, drawSentence, fitSize, type Layout } from "./Layout";
import type { Random } from "./Random";

const BAND_COLORS = [
  { band: "white", text: "black" },
  { band: "black", text: "white" },
  { band: "#f7d117", text: "black" },
];
const PLAYER_SIZES = [
  { width: 1080, height: 2400 },
  { width: 1920, height: 1080 },
  { width: 1080, height: 1080 },
];

/** A caption band above, below or on both sides, sometimes with a border all round. */
export function createMemeLayout(pictureSize: PixelSize, random: Random): Layout {
  const size = fitSize(pictureSize, random.pickItem([pictureSize.width, 1080, 900]), 1600);
  const bandHeight = Math.round(size.width * random.pickNumber(0.1, 0.28));
  const position = random.pickItem(["top", "top", "bottom", "both"]);
  const border = random.pickItem([0, 0, 0, random.pickInteger(16, 60)]);
  const top = position === "bottom" ? border : bandHeight;
  const bottom = position === "top" ? border : bandHeight;
  const canvas = { width: size.width + 2 * border, height: top + size.height + bottom };
  const colors = random.pickItem(BAND_COLORS);
  return {
    ...canvas,
    picture: { ...size, x: border, y: top },
    background: [
      drawRect(getBounds(canvas), colors.band),
      drawCaption(canvas, bandHeight * 0.7, `fill="${colors.text}"`, random),
      drawCaption(canvas, canvas.height - bandHeight * 0.3, `fill="${colors.text}"`, random),
    ],
  };
}

/** Outlined captions on the picture itself, one of them sometimes on a translucent band. */
export function createCaptionLayout(size: PixelSize, random: Random): Layout {
  const bandHeight = size.width * 0.1;
  const band = {
    ...getBounds(size),
    y: size.height * random.pickNumber(0.5, 0.75),
    height: bandHeight,
  };
  const style = 'fill="white" stroke="black" stroke-width="2"';
  return {
    ...size,
    picture: getBounds(size),
    foreground: [
      drawRect(band, random.pickItem(["none", "#00000099"])),
      drawCaption(size, bandHeight, style, random),
      drawCaption(size, band.y + bandHeight * 0.7, style, random),
    ],
  };
}

export function createLetterboxLayout(pictureSize: PixelSize, random: Random): Layout {
  const player = random.pickItem(PLAYER_SIZES);
  const size = fitSize(pictureSize, player.width, player.height);
  return { ...player, picture: centerSize(size, player) };
}

/** Two pictures side by side, with or without a gap. */
export function createPairLayout(pictureSize: PixelSize, random: Random): Layout {
  const size = fitSize(pictureSize, 1080, random.pickInteger(700, 1080));
  const secondWidth = Math.round(size.width * random.pickItem([1, random.pickNumber(0.7, 1.3)]));
  const gap = random.pickItem([0, random.pickInteger(4, 30)]);
  const canvas = { width: size.width + gap + secondWidth, height: size.height };
  const isFirst = random.pickItem([true, false]);
  return {
    ...canvas,
    picture: { ...size, x: isFirst ? 0 : secondWidth + gap, y: 0 },
    secondPicture: { ...size, width: secondWidth, x: isFirst ? size.width + gap : 0, y: 0 },
    background: [drawRect(getBounds(canvas), random.pickItem(BAND_COLORS).band)],
  };
}

function drawCaption({ width }: PixelSize, y: number, attributes: string, random: Random): string {
  const font = `font-size="${width / 20}" font-weight="bold" text-anchor="middle"`;
  return drawSentence(width / 2, y, `${font} ${attributes}`, random);
}
