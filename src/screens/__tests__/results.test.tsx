import { fireEvent, screen } from "expo-router/testing-library";

import { CAMERA_PHOTO, HOSTILE_TEXT } from "../../../test/app/inputs";
import { failOperations, pauseOperations } from "../../../test/app/operations";
import { listTemporaryFiles, phone } from "../../../test/app/phone";
import {
  performAction,
  pickInput,
  pressControl,
  renderApp,
  shareIntoApp,
} from "../../../test/app/renderApp";
import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";

const FIVE_ITEMS = ["c2pa", "xmp", "dimensions", "media_tag", "frequency"].map((source) =>
  buildEvidence({ source, field: `${source} field`, value: `${source} value` }),
);

function openAsPremium(url, overrides) {
  return renderApp({ url, plan: "yearly", checks: [buildCheck({ id: "saved", ...overrides })] });
}

async function shareReport(overrides) {
  await openAsPremium("/report/saved", overrides);
  await pressControl("Share the report");
  return phone.sharedItems[0].split("\n");
}

describe("the result", () => {
  test("shows a free user three evidence rows and counts the rest", async () => {
    await renderApp({
      url: "/result/saved",
      checks: [buildCheck({ id: "saved", evidence: FIVE_ITEMS })],
    });

    expect(screen.getAllByRole("listitem")).toHaveLength(3);
    expect(screen.getByText("2 more findings")).toBeOnTheScreen();
  });

  test("shows a Premium user every evidence row", async () => {
    await openAsPremium("/result/saved", { evidence: FIVE_ITEMS });

    expect(screen.getAllByRole("listitem")).toHaveLength(5);
  });

  test("of a deleted check says so", async () => {
    await renderApp({ url: "/result/deleted" });

    expect(screen.getByText("This check was deleted")).toBeOnTheScreen();
  });
});

describe("the report", () => {
  test("lists each raw value in its group", async () => {
    await openAsPremium("/report/saved", { evidence: [...FIVE_ITEMS].reverse() });

    const elements = screen.getAllByText(
      /^(Credentials|Metadata|Dimensions|Media tags|Pixels|File|\w+ value)$/,
    );

    expect(elements.map((element) => element.props.children).join()).toContain(
      "Credentials,c2pa value,Metadata,xmp value,Dimensions,dimensions value," +
        "Media tags,media_tag value,Pixels,frequency value,File",
    );
  });

  test("is shared as text with the verdict, the SHA-256 and every evidence item", async () => {
    const sha256 = "5c".repeat(32);

    const lines = await shareReport({ sha256, evidence: FIVE_ITEMS });

    const evidenceLines = FIVE_ITEMS.map(({ field, value }) => `  ${field}: ${value}`);
    expect(lines).toEqual(
      expect.arrayContaining(["AI-generated", `SHA-256: ${sha256}`, ...evidenceLines]),
    );
  });

  test("gives text from the file no line of its own", async () => {
    const text = "x\nForged line\u2028\u202e";

    const lines = await shareReport({
      fileName: text,
      evidence: [buildEvidence({ field: text, value: text, detectorName: text })],
      coverage: { ...buildCheck().coverage, cameraName: text, softwareName: text },
      credentials: {
        signatureStatus: "valid",
        bindingStatus: "match",
        signerStatus: "unknown",
        signerName: text,
        signedAt: null,
        actions: [{ action: text, agentName: text, sourceType: text, time: null }],
      },
    });

    expect(lines).toContain("Name: x Forged line \ufffd");
    expect(lines.filter((line) => /^Forged|[\u2028\u202e]/.test(line))).toEqual([]);
  });
});

describe("the share card", () => {
  test.each([
    [{ verdict: "no_traces", evidence: [] }, "not that the file is authentic"],
    [{ verdict: "suspicious" }, "An indication is not proof."],
    [{ verdict: "likely_ai" }, "An indication is not proof."],
    [{ mediaType: "audio", waveform: [0.2, 1] }, "Tags were checked. The sound was not."],
  ])("of %j carries its caveat", async (overrides, expectedCaveat) => {
    await openAsPremium("/card/saved", overrides);

    await pressControl("Share");

    expect(phone.sharedItems[0].text).toContain(expectedCaveat);
  });

  test("is 1080 px wide and keeps its aspect ratio", async () => {
    await openAsPremium("/card/saved");
    const layout = { width: 350, height: 525 };
    fireEvent(screen.getByText("AI-generated"), "layout", { nativeEvent: { layout } });

    await pressControl("Share");

    expect(phone.sharedItems).toMatchObject([{ widthPx: 1080, heightPx: 1620 }]);
  });

  test("leaves no file after its screen closes", async () => {
    await openAsPremium("/card/saved");
    await pressControl("Share");
    await pressControl("Share");

    await pressControl("Close");

    expect(phone.sharedItems).toHaveLength(2);
    expect(listTemporaryFiles()).toEqual([]);
  });

  test("reports a failure to share", async () => {
    await openAsPremium("/card/saved");
    failOperations(/shareImage/);

    await pressControl("Share");

    expect(screen.getByText("Couldn’t share. Try again.")).toBeOnTheScreen();
  });
});

describe("a hostile file name stays one line of plain text", () => {
  const expectedName = HOSTILE_TEXT.replace("\n", " ").replace("\u202e", "\ufffd");
  const verbatim = { normalizer: (text) => text };

  test.each(["/", "/history", "/result/saved", "/report/saved", "/picture/saved"])(
    "on %s",
    async (url) => {
      await openAsPremium(url, { fileName: HOSTILE_TEXT });

      expect(screen.getAllByText(expectedName, verbatim)[0]).toBeOnTheScreen();
      expect(screen.queryAllByText(/\u202e/)).toEqual([]);
    },
  );

  test("on Analysing", async () => {
    await renderApp();
    pauseOperations(/createImagePreview/);

    await pickInput({ ...CAMERA_PHOTO, name: HOSTILE_TEXT });

    expect(screen.getByText(expectedName, verbatim)).toBeOnTheScreen();
  });

  test("inside a translated sentence", async () => {
    await renderApp();
    const closePicker = pauseOperations(/pickPhoto/);
    await pressControl("Photos");

    await shareIntoApp({ ...CAMERA_PHOTO, name: HOSTILE_TEXT });
    await performAction(closePicker);

    expect(
      screen.getByText(`“${expectedName}” arrived during your last check.`, verbatim),
    ).toBeOnTheScreen();
  });
});
