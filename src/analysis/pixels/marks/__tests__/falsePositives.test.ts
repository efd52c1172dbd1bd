import sharp from "sharp";

import { createPixels } from "../../../../../test/pixels/createPixels";
import { detectInJpeg, IMAGE_SIZE } from "./detectInJpeg";
import {
  drawLight,
  drawShape,
  drawStrip,
  drawTemplate,
  drawText,
  hashCoordinates,
  SHAPES,
} from "./overlays";

test.each<[string, (x: number, y: number) => number]>([
  ["sand", (x, y) => 110 + 110 * hashCoordinates(x >> 1, y >> 1)],
  ["denim", (x, y) => 80 + 40 * Math.sin(x + y) + 30 * hashCoordinates(x, y)],
  ["wood grain", (x, y) => 120 + 50 * Math.sin(y / 3 + 4 * Math.sin(x / 40))],
  ["chrome highlights", (x, y) => 40 + 160 * (Math.cos(x / 11) * Math.cos(y / 11)) ** 4],
])("ignores a texture of %s", async (_name, getLuma) => {
  const background = createPixels(IMAGE_SIZE, (x, y) => Array(3).fill(getLuma(x, y)));

  expect(await detectInJpeg([], { background })).toEqual([]);
});

test.each(["disc", "diamond", "plus", "star", "heart", "musicNote"] as const)(
  "ignores a translucent %s at the position of Gemini's mark",
  async (shapeName) => {
    expect(await detectInJpeg([drawShape({ path: SHAPES[shapeName] })])).toEqual([]);
  },
);

test.each([
  ["is opaque", { opacity: 1 }],
  ["has the colour of the emoji", { color: "#FFC83D", opacity: 1 }],
  ["is in another corner", { top: 32 }],
  ["has other margins", { left: 860, top: 960 }],
  ["is too large", { size: 180, left: 724, top: 724 }],
])("ignores a sparkle that %s", async (_difference, options) => {
  expect(await detectInJpeg([drawShape(options)])).toEqual([]);
});

test.each([
  ["2024/06/01 14:32", 30, 760, 975],
  ["SHOT ON REDMI NOTE 8\nAI QUAD CAMERA", 24, 20, 950],
  ["AI CAMERA", 36, 810, 975],
  ["shutterstock", 30, 840, 980],
  ["Metal", 28, 890, 968],
  ["Made with love", 22, 865, 22],
  ["Sora, wait for me!", 40, 350, 900],
])("ignores the text %j", async (text, fontSize, left, top) => {
  expect(await detectInJpeg([drawText(text, fontSize, left, top)])).toEqual([]);
});

test.each([
  ["Neo", 32, 26],
  ["Voo", 32, 26],
  ["vevo", 32, 26],
  ["subway", 30, 42],
])(
  "ignores the translucent word %j at the margins of a similar mark",
  async (text, fontSize, margin) => {
    const { data, info } = await sharp(drawText(text, fontSize, 0, 0).input)
      .png()
      .toBuffer({ resolveWithObject: true });
    const input = await sharp(data).linear([1, 1, 1, 0.5], [0, 0, 0, 0]).toBuffer();
    const word = { input, left: 1024 - margin - info.width, top: 1024 - margin - info.height };

    expect(await detectInJpeg([word])).toEqual([]);
  },
);

test("ignores television colour bars at the position of the DALL·E 2 strip", async () => {
  const colorBars = drawStrip(["#FFFF00", "#00FFFF", "#00FF00", "#FF00FF", "#0000FF"]);

  expect(await detectInJpeg(colorBars)).toEqual([]);
});

test("ignores an opaque Sora logo, as a news graphic shows it", async () => {
  const logo = await drawTemplate("sora", { x: 400, y: 300, width: 215, height: 70 }, 1);

  expect(await detectInJpeg([logo])).toEqual([]);
});

describe("a four-pointed highlight at the position of Gemini's mark", () => {
  const background = createPixels(IMAGE_SIZE, () => [70, 70, 70]);

  function computeRays(x: number, y: number, length: number, thickness: number) {
    return Math.exp(-x / length - y / thickness) + Math.exp(-y / length - x / thickness);
  }

  /** Has the value 1 on the outline of the mark. */
  function computeStarRadius(x: number, y: number) {
    return (x ** 0.63 + y ** 0.63) ** (1 / 0.63) / 27;
  }

  test.each<[string, (x: number, y: number) => number]>([
    ["a star filter", (x, y) => computeRays(x, y, 25, 2) + 4 * Math.exp(-(x + y) / 6)],
    ["a dim flare", (x, y) => 0.5 * computeRays(x, y, 18, 4)],
    ["a glint with a white core", (x, y) => 1 / (1 + computeStarRadius(x, y) ** 4)],
    [
      "a clipped glint in a faded print",
      (x, y) => Math.min(0.6, 0.2 / computeStarRadius(x, y) ** 3),
    ],
  ])("is ignored if it is %s", async (_name, getIntensity) => {
    expect(await detectInJpeg([await drawLight(getIntensity)], { background })).toEqual([]);
  });
});
