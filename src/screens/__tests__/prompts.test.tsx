import { screen } from "expo-router/testing-library";

import { listTemporaryFiles } from "../../../test/app/fakeDeviceState";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { CAMERA_PHOTO, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { failOperations, pauseOperations } from "../../../test/app/operations";
import {
  checkFiles,
  getPathname,
  pickInput,
  pressControl,
  renderApp,
} from "../../../test/app/renderApp";
import { buildCheck } from "../../../test/builders/buildCheck";
import { buildPng } from "../../../test/builders/buildPng";
import { joinBytes } from "../../../test/builders/joinBytes";

/** Leaves one check in History, on which Deep Detection has not run. */
async function renderWithPremiumCheck() {
  await renderApp({ plan: "yearly" });
  await pressControl("Deep Detection", "switch");
  await checkFiles(STRIPPED_PHOTO);
}

test.each([
  ["an incomplete file", buildPng().subarray(0, 50), /^It’s incomplete/],
  [
    "an unsupported format",
    joinBytes("8BPS", [0, 1], new Uint8Array(64)),
    /doesn’t read PSD files/,
  ],
])("the refusal of %s gives the cause", async (_, bytes, expectedBody) => {
  await renderApp();

  await pickInput({ name: "picture", bytes });

  expect(screen.getByText("This file can't be read")).toBeOnTheScreen();
  expect(screen.getByText(expectedBody)).toBeOnTheScreen();
});

describe("the duplicate sheet", () => {
  test("tells a free user that Check again uses a check", async () => {
    await renderApp();
    await checkFiles(STRIPPED_PHOTO);

    await pickInput(STRIPPED_PHOTO);

    expect(screen.getByText(/Checking again uses a free check/)).toBeOnTheScreen();
  });

  test("keeps the file for Deep Detection on the previous result", async () => {
    await renderWithPremiumCheck();
    await pickInput(STRIPPED_PHOTO);
    await pressControl("Open previous result");
    pauseOperations(/createImagePreview/);

    await pressControl("Run Deep Detection");

    expect(getPathname()).toBe("/analysing");
  });

  test("deletes the file when the user leaves the previous result", async () => {
    await renderWithPremiumCheck();
    await pickInput(STRIPPED_PHOTO);
    await pressControl("Open previous result");

    await pressControl("Back");

    expect(listTemporaryFiles()).toEqual([]);
  });
});

describe("Deep Detection on an old check", () => {
  test("continues after a picker error, and records the new time", async () => {
    await renderWithPremiumCheck();
    const [{ id }] = await selectStoredRows("SELECT id FROM checks");
    await pressControl(/stripped\.jpg/);
    await pressControl("Run Deep Detection");
    const endFailure = failOperations(/pickFiles/);
    await pickInput(STRIPPED_PHOTO, "Pick from Files");
    endFailure();
    jest.setSystemTime(new Date("2027-04-01T12:00:00Z"));

    await pickInput(STRIPPED_PHOTO, "Pick another file");

    expect(await selectStoredRows("SELECT id, createdAt FROM checks")).toEqual([
      { id, createdAt: expect.stringMatching(/^2027-04-01/) },
    ]);
  });

  test.each([
    ["a photo", { source: "photos" }, false, ["Pick from Photos", "Pick from Files"]],
    ["a PDF", { source: "files", mediaType: "pdf" }, false, ["Pick from Files"]],
    ["a pasted bitmap", { source: "clipboard" }, true, ["Paste it again"]],
    ["a shared bitmap", { source: "files" }, true, ["Share this picture once more"]],
  ])("of %s offers only sources that can match", async (_, fields, isReencoded, expectedTexts) => {
    const check = buildCheck({ ...fields, verdict: "suspicious" });
    check.coverage = { ...check.coverage, isReencoded };
    await renderApp({ plan: "yearly", checks: [check], url: `/result/${check.id}` });

    await pressControl("Run Deep Detection");

    const offers = screen.getAllByText(/^(Pick from|Paste it|Share this picture)/);
    expect(offers.map((text) => text.props.children)).toEqual(expectedTexts);
  });
});

describe.each([
  ["a 0-byte file", ""],
  ["a renamed text file", "Shopping list: bread, milk and six eggs."],
])("%s", (_, content) => {
  const file = { name: "photo.jpg", bytes: joinBytes(content) };

  test("is reported as unreadable", async () => {
    await renderApp();

    await pickInput(file, "Files");

    expect(screen.getByText("This file can't be read")).toBeOnTheScreen();
  });

  test("uses no free check", async () => {
    await renderApp();

    await pickInput(file, "Files");
    await pressControl("Close");

    expect(screen.getByText("2 of 2 free checks left")).toBeOnTheScreen();
  });

  test("stores nothing", async () => {
    await renderApp();

    await pickInput(file, "Files");
    await pressControl("Close");

    expect(await selectStoredRows("SELECT id FROM checks")).toEqual([]);
    expect(listTemporaryFiles()).toEqual([]);
  });
});

describe("Open previous result on a duplicate", () => {
  async function openPreviousResult() {
    await renderApp();
    await checkFiles(CAMERA_PHOTO);
    await pickInput({ ...CAMERA_PHOTO, name: "copy.jpg" });
    await pressControl("Open previous result");
  }

  test("shows the saved verdict", async () => {
    await openPreviousResult();

    expect(screen.getByRole("heading", { name: "No traces" })).toBeOnTheScreen();
  });

  test("uses no free check", async () => {
    await openPreviousResult();

    await pressControl("Back");

    expect(screen.getByText("1 of 2 free checks left")).toBeOnTheScreen();
  });
});
