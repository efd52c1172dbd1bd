import { screen } from "expo-router/testing-library";
import { readFileSync } from "node:fs";

import { fakeDeviceState, listTemporaryFiles } from "../../../test/app/fakeDeviceState";
import { CAMERA_PHOTO, INJECTION_PAYLOAD, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { failOperations, pauseOperations } from "../../../test/app/operations";
import {
  getPathname,
  performAction,
  pickInput,
  pressControl,
  renderApp,
  shareIntoApp,
} from "../../../test/app/renderApp";
import { buildCertificate } from "../../../test/builders/buildCertificate";
import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";
import { buildJpeg } from "../../../test/builders/buildJpeg";
import { buildSourceTypeUri } from "../../../test/builders/buildManifestStore";
import { buildSignedFile } from "../../../test/builders/buildSignedFile";
import { buildWav } from "../../../test/builders/buildWav";
import { joinBytes } from "../../../test/builders/joinBytes";
import { SCHEMA_1_CHECKS } from "../../checks/__tests__/fixtures/schema1Checks";

const FIVE_ITEMS = ["c2pa", "xmp", "dimensions", "media_tag", "frequency"].map((source) =>
  buildEvidence({ source, field: `${source} field`, value: `${source} value` }),
);

const VISIBLE_MARK = buildEvidence({
  source: "visible_watermark",
  finding: "visible_mark",
  region: { x: 0.9, y: 0.9, width: 0.05, height: 0.05 },
});

function openAsPremium(url, overrides) {
  return renderApp({ url, plan: "yearly", checks: [buildCheck({ id: "saved", ...overrides })] });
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

  test("of a check without a stored close-up enlarges the mark from the thumbnail", async () => {
    await openAsPremium("/result/saved", { evidence: [VISIBLE_MARK], thumbnailPath: "saved.jpg" });

    expect(screen.getByTestId("mark-close-up")).toBeOnTheScreen();
  });

  test("of a clip from History says why it cannot be played", async () => {
    await openAsPremium("/result/saved", { mediaType: "audio" });

    expect(screen.getByText(/^We keep no copy of your clips/)).toBeOnTheScreen();
  });

  test("of a deleted check says so", async () => {
    await renderApp({ url: "/result/deleted" });

    expect(screen.getByText("This check was deleted")).toBeOnTheScreen();
  });
});

describe("a check from a database of schema version 1", () => {
  const [videoCheck, documentCheck] = SCHEMA_1_CHECKS;

  test.each([
    ["its changed credentials", videoCheck, /^It changed after it was signed/],
    ["its skipped block", videoCheck, "Damaged"],
    ["the page of its picture", documentCheck, "A picture on page 2 was made with Midjourney."],
    ["its unread pages", documentCheck, "Pages 21–31"],
  ])("shows %s", async (_, { id }, expectedText) => {
    fakeDeviceState.storage.database = readFileSync("src/checks/__tests__/fixtures/schema-1.db");

    await renderApp({ url: `/result/${id}` });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("credentials", () => {
  const signedPhoto = buildSignedFile((manifestStore) => buildJpeg({ manifestStore }), {
    actions: [{ action: "c2pa.created", digitalSourceType: buildSourceTypeUri("digitalCapture") }],
    signer: buildCertificate({ organization: "Google LLC" }),
  });

  test("of a file that changed lead its result", async () => {
    await renderApp();

    await pickInput({ name: "changed.jpg", bytes: joinBytes(signedPhoto, "appended") });

    expect(screen.getByText("This picture changed after it was signed.")).toBeOnTheScreen();
    expect(screen.getByText("Don’t rely on its credentials")).toBeOnTheScreen();
  });

  test("that are self-signed under a maker's name do not read as a camera's signature", async () => {
    await renderApp();

    await pickInput({ name: "self-signed.jpg", bytes: signedPhoto });

    expect(screen.getByText("They call themselves “Google LLC”. Anyone can.")).toBeOnTheScreen();
    expect(screen.queryByText(/Signed by the camera|unchanged/i)).toBeNull();
  });
});

describe("what to do next", () => {
  test("shares a ready-made request for the original of a chat copy", async () => {
    await renderApp();
    await pickInput(STRIPPED_PHOTO);

    await pressControl("Ask for the original");

    expect(fakeDeviceState.sharedItems).toEqual([
      expect.stringContaining("attach it as a document"),
    ]);
  });

  test("advises calling back about a clip without tags", async () => {
    await renderApp();

    await pickInput({ name: "PTT-20270109-WA0003.wav", bytes: buildWav() }, "Files");

    expect(screen.getByText("This voice note has no tags, so we can’t tell.")).toBeOnTheScreen();
    expect(screen.getByText("Call the person on a number you know")).toBeOnTheScreen();
  });

  test("advises picking the file after a paste that lost its tags", async () => {
    await renderApp();

    await pickInput({ ...STRIPPED_PHOTO, name: "", isReencoded: true }, "Paste");

    expect(screen.getByText("Save it, then pick it from Photos or Files")).toBeOnTheScreen();
  });

  test("opens the Paywall when a free user asks for Deep Detection", async () => {
    await renderApp();
    await pickInput(STRIPPED_PHOTO);

    await pressControl("Run Deep Detection");

    expect(getPathname()).toBe("/paywall");
  });

  test.each([
    ["failed", 1],
    ["unsupported", 0],
  ])("after the pixel status %s has %i Deep Detection buttons", async (status, expectedCount) => {
    const { coverage } = buildCheck();

    await openAsPremium("/result/saved", {
      verdict: "no_traces",
      evidence: [],
      coverage: { ...coverage, pixels: { ...coverage.pixels, status } },
    });

    expect(screen.queryAllByRole("button", { name: "Run Deep Detection" })).toHaveLength(
      expectedCount,
    );
  });

  test("reports a failure to share the picture", async () => {
    await renderApp();
    await pickInput(CAMERA_PHOTO);
    failOperations(/shareImage/);

    await pressControl("Look for the source");

    expect(screen.getByText("Couldn’t share. Try again.")).toBeOnTheScreen();
  });
});

describe("the viewer", () => {
  test("says that a selected hidden pattern is our own comparison", async () => {
    const pattern = buildEvidence({
      source: "invisible_watermark",
      finding: "watermark_pattern",
      detectorName: "OpenAI",
    });
    await openAsPremium("/picture/saved", {
      evidence: [pattern, VISIBLE_MARK],
      thumbnailPath: "saved.jpg",
    });

    await pressControl("Hidden pattern", "radio");

    expect(screen.getByText("Our own comparison, not the maker’s check")).toBeOnTheScreen();
  });

  test("deletes its large preview when it closes", async () => {
    await renderApp();
    await pickInput({ name: "large.jpg", bytes: buildJpeg({ width: 2000, height: 1500 }) });
    const expectedFiles = listTemporaryFiles();
    await pressControl("View the whole picture");
    expect(listTemporaryFiles()).toHaveLength(expectedFiles.length + 1);

    await pressControl("Close");

    expect(listTemporaryFiles()).toEqual(expectedFiles);
  });
});

describe("a file name with markup and controls stays one line of plain text", () => {
  const expectedName = INJECTION_PAYLOAD.replace("\n", " ").replace("\u202e", "\ufffd");
  const verbatim = { normalizer: (text) => text };

  test.each(["/", "/history", "/result/saved", "/report/saved", "/picture/saved"])(
    "on %s",
    async (url) => {
      await openAsPremium(url, { fileName: INJECTION_PAYLOAD });

      expect(screen.getAllByText(expectedName, verbatim)[0]).toBeOnTheScreen();
      expect(screen.queryAllByText(/\u202e/)).toEqual([]);
    },
  );

  test("on Analysing", async () => {
    await renderApp();
    pauseOperations(/createImagePreview/);

    await pickInput({ ...CAMERA_PHOTO, name: INJECTION_PAYLOAD });

    expect(screen.getByText(expectedName, verbatim)).toBeOnTheScreen();
  });

  test("inside a translated sentence", async () => {
    await renderApp();
    const closePicker = pauseOperations(/pickPhoto/);
    await pressControl("Photos");

    await shareIntoApp({ ...CAMERA_PHOTO, name: INJECTION_PAYLOAD });
    await performAction(closePicker);

    expect(
      screen.getByText(`“${expectedName}” arrived during your last check.`, verbatim),
    ).toBeOnTheScreen();
  });
});
