import { buildCheck, buildEvidence } from "../../../../test/builders/buildCheck";
import { getCloseUpRect, getFrameHeight, getMarkOutline, hasOverlap } from "../frameLayout";

test.each([
  ["a landscape photo", 1400, 1000, 250],
  ["a portrait photo", 1000, 1400, 310],
  ["a photo just over the limit", 1400, 1280, 320],
  ["a panorama", 9000, 1000, 140],
])("the frame of %s (%i × %i) is %i high", (_, width, height, expectedHeight) => {
  expect(getFrameHeight(buildCheck({ width, height }), 350, 310)).toBe(expectedHeight);
});

describe.each([
  ["top left", 0, 0],
  ["centre", 0.48, 0.48],
  ["bottom right", 0.95, 0.95],
])("the close-up of a mark at the %s", (_, x, y) => {
  const frame = { width: 280, height: 140 };
  const region = { x, y, width: 0.05, height: 0.05 };
  const check = buildCheck({
    evidence: [buildEvidence({ source: "visible_watermark", finding: "visible_mark", region })],
  });
  const outline = getMarkOutline(check, frame);
  const closeUp = getCloseUpRect(check, outline, frame);

  test("does not cover the mark", () => {
    expect(hasOverlap(closeUp, outline)).toBe(false);
  });

  test("stays inside the frame", () => {
    const rightMargin = frame.width - closeUp.x - closeUp.width;
    const bottomMargin = frame.height - closeUp.y - closeUp.height;

    expect(Math.min(closeUp.x, closeUp.y, rightMargin, bottomMargin)).toBeGreaterThanOrEqual(0);
  });
});
