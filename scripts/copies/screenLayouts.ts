import { getBounds } from "../../src/analysis/pixels/geometry";
import type { PixelRect, PixelSize } from "../../src/analysis/pixels/types";
import { centerSize, drawRect, drawRing, drawSentence, fitSize, type Layout } from "./Layout";
import type { Random } from "./Random";

const SCREEN_SIZES = [
  { width: 1080, height: 2400 },
  { width: 1080, height: 1920 },
  { width: 1170, height: 2532 },
  { width: 1290, height: 2796 },
  { width: 828, height: 1792 },
];
const THEMES = [
  { page: "#ffffff", bar: "#f0f2f5", text: "#111111", wallpaper: "#efe7de", bubble: "#d9fdd3" },
  { page: "#fafafa", bar: "#3b6ea5", text: "#262626", wallpaper: "#a9c79b", bubble: "#ffffff" },
  { page: "#000000", bar: "#16181c", text: "#e7e9ea", wallpaper: "#0b141a", bubble: "#005c4b" },
  { page: "#242526", bar: "#18191a", text: "#e4e6eb", wallpaper: "#0e1621", bubble: "#2b5278" },
];
const APP_BAR_HEIGHT = 210;
const TAB_BAR_HEIGHT = 150;
const ROW_HEIGHT = 130;

type Theme = (typeof THEMES)[number];

/** A post at full width, inset with rounded corners, or indented beside the avatar. */
export function createFeedLayout(pictureSize: PixelSize, random: Random): Layout {
  const screen = random.pickItem(SCREEN_SIZES);
  const theme = random.pickItem(THEMES);
  const margin = random.pickItem([0, random.pickInteger(24, 56)]);
  const x = margin > 0 ? random.pickItem([margin, 160]) : 0;
  const size = fitSize(pictureSize, screen.width - x - margin, getContentHeight(screen));
  const picture = { ...size, x, y: pickContentTop(size, screen, random) };

  const bottom = picture.y + picture.height;
  const textStyle = `font-size="38" fill="${theme.text}"`;
  const nextPostTop = bottom + 3 * ROW_HEIGHT;
  const nextPostHeight = Math.min(size.height, screen.height - TAB_BAR_HEIGHT - nextPostTop);
  const hasNextPost = nextPostHeight > 0 && random.pickItem([true, false]);
  return {
    ...screen,
    picture,
    cornerRadius: margin > 0 ? random.pickInteger(16, 48) : 0,
    ...(hasNextPost && { secondPicture: { ...picture, y: nextPostTop, height: nextPostHeight } }),
    background: [
      drawRect(getBounds(screen), theme.page),
      drawRect({ x: 36, y: picture.y - 115, width: 96, height: 96 }, "#c77d5a", 48),
      drawSentence(160, picture.y - 75, `${textStyle} font-weight="bold"`, random),
      drawSentence(160, picture.y - 25, textStyle, random),
      ...[0, 1, 2].map((index) => drawRing(x + 60 + 130 * index, bottom + 60, 28, theme.text)),
      ...[0, 1, 2].map((index) =>
        drawSentence(x + 30, bottom + 150 + 54 * index, textStyle, random),
      ),
      drawRect({ x: 0, y: bottom + 300, width: screen.width, height: 12 }, theme.bar),
      ...drawBars(screen, theme, random),
    ],
  };
}

/** A bubble on patterned wallpaper, between text messages. */
export function createChatLayout(pictureSize: PixelSize, random: Random): Layout {
  const screen = random.pickItem(SCREEN_SIZES);
  const theme = random.pickItem(THEMES);
  const maxWidth = screen.width * random.pickNumber(0.62, 0.8);
  const size = fitSize(pictureSize, maxWidth, getContentHeight(screen));
  const x = random.pickItem([48, screen.width - size.width - 48]);
  const picture = { ...size, x, y: pickContentTop(size, screen, random) };

  const padding = random.pickItem([0, 4, 8, 10, 14]);
  const captionHeight = random.pickItem([0, 70]);
  const bubble = {
    x: x - padding,
    y: picture.y - padding,
    width: size.width + 2 * padding,
    height: size.height + 2 * padding + captionHeight,
  };
  const captionStyle = `font-size="30" fill="${theme.text}"`;
  return {
    ...screen,
    picture,
    cornerRadius: random.pickItem([0, 18, 30]),
    background: [
      drawWallpaper(screen, theme, random),
      ...drawMessages(screen, bubble, theme, random),
      drawRect(bubble, theme.bubble, 26),
      ...drawBars(screen, theme, random),
    ],
    foreground: [drawSentence(x + 24, bubble.y + bubble.height - 30, captionStyle, random)],
  };
}

/** The picture on a blurred copy of itself, under a progress bar and a reply field. */
export function createStoryLayout(pictureSize: PixelSize, random: Random): Layout {
  const screen = random.pickItem(SCREEN_SIZES);
  const widthShare = random.pickItem([1, random.pickNumber(0.75, 0.94)]);
  const size = fitSize(pictureSize, screen.width * widthShare, screen.height * 0.8);
  const replyField = { x: 40, y: screen.height - 150, width: screen.width - 240, height: 100 };
  return {
    ...screen,
    picture: centerSize(size, screen),
    cornerRadius: widthShare < 1 ? random.pickItem([0, 36]) : 0,
    blurredCopy: { sigma: random.pickNumber(16, 60), brightness: random.pickItem([1, 0.8, 0.6]) },
    foreground: [
      drawRect({ x: 20, y: 60, width: screen.width - 40, height: 6 }, "#ffffffaa", 3),
      drawRing(80, 135, 42, "white"),
      drawSentence(150, 148, 'font-size="36" fill="white"', random),
      drawRect(replyField, "#00000055", 50),
      drawSentence(90, replyField.y + 62, 'font-size="36" fill="white"', random),
    ],
  };
}

function getContentHeight(screen: PixelSize): number {
  return screen.height - APP_BAR_HEIGHT - TAB_BAR_HEIGHT - 2 * ROW_HEIGHT;
}

function pickContentTop(size: PixelSize, screen: PixelSize, random: Random): number {
  const freeHeight = getContentHeight(screen) - size.height;
  return APP_BAR_HEIGHT + ROW_HEIGHT + random.pickInteger(0, freeHeight);
}

function drawBars({ width, height }: PixelSize, theme: Theme, random: Random): string[] {
  return [
    drawRect({ x: 0, y: 0, width, height: APP_BAR_HEIGHT }, theme.bar),
    drawSentence(48, 165, `font-size="46" font-weight="bold" fill="${theme.text}"`, random),
    drawRect({ x: 0, y: height - TAB_BAR_HEIGHT, width, height: TAB_BAR_HEIGHT }, theme.bar),
    ...[1, 3, 5, 7].map((eighths) => drawRing((width * eighths) / 8, height - 80, 30, theme.text)),
  ];
}

function drawWallpaper(screen: PixelSize, theme: Theme, random: Random): string {
  const period = random.pickInteger(70, 160);
  const color = `${theme.text}22`;
  return `<pattern id="wallpaper" width="${period}" height="${period}" patternUnits="userSpaceOnUse">
    ${drawRect(getBounds({ width: period, height: period }), theme.wallpaper)}
    ${drawRing(22, 22, 14, color)}<path d="M40 66l14-24 14 24z" fill="${color}"/>
  </pattern>${drawRect(getBounds(screen), "url(#wallpaper)")}`;
}

function drawMessages(
  screen: PixelSize,
  bubble: PixelRect,
  theme: Theme,
  random: Random,
): string[] {
  const elements: string[] = [];
  for (let y = APP_BAR_HEIGHT + 20; y < screen.height; y += ROW_HEIGHT) {
    if (y + ROW_HEIGHT > bubble.y && y < bubble.y + bubble.height + 10) continue;
    const width = random.pickInteger(600, 720);
    const x = random.pickItem([38, screen.width - width - 38]);
    elements.push(
      drawRect({ x, y, width, height: 104 }, x === 38 ? theme.page : theme.bubble, 26),
      drawSentence(x + 26, y + 64, `font-size="34" fill="${theme.text}"`, random),
    );
  }
  return elements;
}
