import { screen } from "expo-router/testing-library";

import { fakeDeviceState, listTemporaryFiles } from "../../../../test/app/fakeDeviceState";
import { GENERATED_IMAGE } from "../../../../test/app/inputs";
import { failOperations } from "../../../../test/app/operations";
import { pickInput, pressControl, renderApp } from "../../../../test/app/renderApp";
import { buildCheck, buildEvidence } from "../../../../test/builders/buildCheck";
import { buildPng } from "../../../../test/builders/buildPng";

function openCard(overrides) {
  const checks = [buildCheck({ id: "saved", ...overrides })];
  return renderApp({ url: "/card/saved", plan: "yearly", checks });
}

async function shareCard() {
  await pressControl("Share");
  return fakeDeviceState.sharedItems.at(-1);
}

function buildIndication(verdict, overrides) {
  return { verdict, evidence: [buildEvidence({ kind: "indication", ...overrides })] };
}

test.each([
  ["the tool", {}, /Midjourney/],
  ["that No traces is not authentic", { verdict: "no_traces", evidence: [] }, /authentic/],
  ["that the sound was not checked", { mediaType: "audio", waveform: [0.2, 1] }, /not the sound/],
  [
    "that a hidden pattern is our own comparison",
    buildIndication("likely_ai", { source: "invisible_watermark", finding: "watermark_pattern" }),
    /own comparison/,
  ],
  [
    "that the file changed after it was signed",
    buildIndication("suspicious", { source: "c2pa", finding: "credentials_changed" }),
    /changed after it was signed/,
  ],
  [
    "what was not examined",
    { coverage: { ...buildCheck().coverage, skipped: [{ part: "XMP", cause: "too_large" }] } },
    /Not examined: XMP/,
  ],
])("the card states %s", async (_, overrides, expectedText) => {
  await openCard(overrides);

  expect((await shareCard()).text).toMatch(expectedText);
});

test.each([
  ["Post", 1350],
  ["Story", 1920],
])("a %s is 1080 × %d px", async (formatName, heightPx) => {
  await openCard();

  await pressControl(formatName, "radio");

  expect(await shareCard()).toMatchObject({ widthPx: 1080, heightPx });
});

describe("a screenshot whose picture is unknown", () => {
  beforeEach(async () => {
    await renderApp();
    await pickInput({ name: "Screenshot 1.png", bytes: buildPng() });
    await pressControl("Share card");
  });

  test("is left out", async () => {
    expect((await shareCard()).pictureCount).toBe(0);
  });

  test("is included on request", async () => {
    await pressControl("Show the whole screenshot");

    expect((await shareCard()).pictureCount).toBeGreaterThan(0);
  });
});

test("closing the screen deletes the shared images", async () => {
  await openCard();
  await shareCard();
  await shareCard();

  await pressControl("Close");

  expect(fakeDeviceState.sharedItems).toHaveLength(2);
  expect(listTemporaryFiles()).toEqual([]);
});

test("a failure to share is reported", async () => {
  await openCard();
  failOperations(/shareImage/);

  await pressControl("Share");

  expect(screen.getByText("Couldn’t share. Try again.")).toBeOnTheScreen();
});

test.each([
  ["a free user's card has the watermark", undefined, true],
  ["a Premium user's card has no watermark", "yearly", false],
])("%s", async (_, plan, hasWatermark) => {
  await renderApp({ plan });
  await pickInput(GENERATED_IMAGE);

  await pressControl("Share card");
  await pressControl("Share");

  const [card] = fakeDeviceState.sharedItems;
  expect(card.text).toContain("AI-generated");
  expect(card.text.includes("Checked with Traceglass")).toBe(hasWatermark);
});
