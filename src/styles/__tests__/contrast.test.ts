import { palettes, TINT_ALPHA } from "../tokens";

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ["background", "surface", "surfaceElevated", "surfaceInset"];
const SURFACE_TEXT_COLORS = ["foreground", "foregroundSecondary", "foregroundMuted", "link"];
const VERDICT_COLORS = Object.keys(palettes.dark).filter((name) => name.startsWith("verdict"));

function listPairs(textColors, backgroundColors) {
  return textColors.flatMap((text) => backgroundColors.map((background) => [text, background]));
}

const OPAQUE_PAIRS = [
  ...listPairs(SURFACE_TEXT_COLORS, SURFACES),
  ...listPairs(["onVerdict"], VERDICT_COLORS),
  // Toasts, the Proof badge and the selected filter are inverted.
  ...listPairs(["background", "surface"], ["foreground"]),
  ["onPrimary", "primary"],
  ["onDanger", "danger"],
];

/** Returns red, green, blue and any alpha, from 0 to 1. */
function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function blendColors(topColor, bottomColor) {
  const top = parseColor(topColor);
  const alpha = top[3];
  return parseColor(bottomColor).map(
    (channel, index) => top[index] * alpha + channel * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function computeLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(textColor, backgroundChannels) {
  const luminances = [parseColor(textColor), backgroundChannels].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the formula gives 4.54 for #767676 on white", () => {
  expect(computeContrastRatio("#767676", [1, 1, 1])).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))("the %s theme has a contrast of 4.5:1", (_, colors) => {
  test.each(OPAQUE_PAIRS)("for %s on %s", (text, background) => {
    const ratio = computeContrastRatio(colors[text], parseColor(colors[background]));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(listPairs(VERDICT_COLORS, ["background", "surface"]))(
    "for %s on its tint over %s",
    (text, surface) => {
      const tint = blendColors(colors[text] + TINT_ALPHA, colors[surface]);

      expect(computeContrastRatio(colors[text], tint)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  test("for a file name on the overlay over a white picture", () => {
    const ratio = computeContrastRatio(colors.onOverlay, blendColors(colors.overlay, "#FFFFFF"));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
