import { fireEvent, screen, within } from "expo-router/testing-library";

import {
  fakeDeviceState,
  listTemporaryFiles,
  listThumbnails,
} from "../../../test/app/fakeDeviceState";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { pauseOperations } from "../../../test/app/operations";
import {
  checkFiles,
  getPathname,
  performAction,
  pickInput,
  pressControl,
  renderApp,
} from "../../../test/app/renderApp";
import { buildSourceTypeUri } from "../../../test/builders/buildManifestStore";
import { buildMp3 } from "../../../test/builders/buildMp3";
import { buildPng } from "../../../test/builders/buildPng";
import { buildSignedFile } from "../../../test/builders/buildSignedFile";
import { joinBytes } from "../../../test/builders/joinBytes";
import { LANGUAGES } from "../../i18n/languages";
import { palettes } from "../../styles/tokens";

// The flows that need the pixel decoder and the models are in deepDetection.test.tsx.

test("a camera photo gives No traces with the caveat", async () => {
  await renderApp();

  await pickInput(CAMERA_PHOTO);

  expect(screen.getByRole("heading", { name: "No traces" })).toBeOnTheScreen();
  expect(screen.getByText(/not that the file is authentic/)).toBeOnTheScreen();
  expect(screen.getByText(/Originals work best/)).toBeOnTheScreen();
});

test("a completed check uses one free check", async () => {
  await renderApp();

  await checkFiles(CAMERA_PHOTO);

  expect(screen.getByText("1 of 2 free checks left")).toBeOnTheScreen();
});

test("a C2PA declaration gives AI-generated with a strong proof row", async () => {
  const digitalSourceType = buildSourceTypeUri("trainedAlgorithmicMedia");
  const bytes = buildSignedFile((manifestStore) => buildPng({ manifestStore }), {
    actions: [{ action: "c2pa.created", digitalSourceType }],
  });
  await renderApp();
  await checkFiles(CAMERA_PHOTO);

  await pickInput({ name: "signed.png", bytes });

  expect(screen.getByRole("heading", { name: "AI-generated" })).toBeOnTheScreen();
  expect(screen.getByText("Its own Content Credentials say so.")).toBeOnTheScreen();
  expect(screen.getAllByRole("listitem")[0]).toHaveTextContent(/Signed.*Strong.*Proof/);
});

test("Photos opens the Paywall when no free check is left", async () => {
  const app = await renderApp();
  await checkFiles(CAMERA_PHOTO, STRIPPED_PHOTO);
  const pickPhotos = jest.spyOn(app.services.inputs, "pickPhotos");

  await pickInput(GENERATED_IMAGE);

  expect(getPathname()).toBe("/paywall");
  expect(pickPhotos).not.toHaveBeenCalled();
  expect(await selectStoredRows("SELECT id FROM checks")).toHaveLength(2);
});

describe("Cancel", () => {
  async function cancelCheck() {
    await renderApp();
    const resumePreview = pauseOperations(/createImagePreview/);
    await pickInput(CAMERA_PHOTO);
    await pressControl("Cancel");
    await performAction(resumePreview);
  }

  test("uses no free check", async () => {
    await cancelCheck();

    expect(screen.getByText("2 of 2 free checks left")).toBeOnTheScreen();
  });

  test("deletes the temporary files", async () => {
    await cancelCheck();

    expect(listTemporaryFiles()).toEqual([]);
  });

  test("adds nothing to History", async () => {
    await cancelCheck();

    await pressControl("History", "tab");

    expect(screen.getByText(/^No checks yet/)).toBeOnTheScreen();
  });
});

test("an MP3 comment that credits an AI tool gives a media tag row", async () => {
  const bytes = buildMp3({ frames: { COMM: "Made with Suno" } });
  await renderApp();

  await pickInput({ name: "song.mp3", bytes }, "Files");

  expect(screen.getByRole("heading", { name: "AI-generated" })).toBeOnTheScreen();
  expect(within(screen.getByRole("listitem")).getByText("Made with Suno")).toBeOnTheScreen();
  expect(await selectStoredRows("SELECT source FROM evidence")).toEqual([{ source: "media_tag" }]);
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

describe("deleting a swiped row", () => {
  async function deleteSecondCheck() {
    await renderApp({ plan: "yearly" });
    await checkFiles(CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO);
    await pressControl("History", "tab");
    fireEvent(screen.getByText(GENERATED_IMAGE.name), "swipeableOpenStartDrag");
    await pressControl("Delete");
  }

  test("removes only that check from History", async () => {
    await deleteSecondCheck();

    expect(screen.getAllByText(/\.(jpg|png)$/)).toHaveLength(2);
    expect(screen.queryByText(GENERATED_IMAGE.name)).toBeNull();
  });

  test("deletes only that check's thumbnail", async () => {
    await deleteSecondCheck();

    const checks = await selectStoredRows("SELECT id, thumbnailPath FROM checks");
    expect(listThumbnails()).toEqual(checks.map((check) => check.thumbnailPath));
  });

  test("deletes only that check's evidence", async () => {
    await deleteSecondCheck();

    const checks = await selectStoredRows("SELECT id FROM checks ORDER BY rowid");
    expect(await selectStoredRows("SELECT checkId FROM evidence")).toEqual([
      { checkId: checks[1].id },
    ]);
  });
});

describe("without a restart, Dark and Spanish apply to", () => {
  const spanish = LANGUAGES.es.loadCatalogue();
  const darkText = { color: palettes.dark.foreground };

  async function selectDarkAndSpanish() {
    await renderApp();
    await checkFiles(CAMERA_PHOTO);
    await pressControl("Settings", "tab");
    await pressControl("Dark", "radio");
    await pressControl("Language");
    await pressControl("Español", "radio");
  }

  async function openSavedResult() {
    await pressControl(spanish.tabs.history, "tab");
    await pressControl(new RegExp(`camera.jpg, ${spanish.verdict.no_traces}`));
  }

  test("Settings", async () => {
    await selectDarkAndSpanish();

    expect(screen.getByRole("heading", { name: spanish.tabs.settings })).toHaveStyle(darkText);
  });

  test("Home", async () => {
    await selectDarkAndSpanish();

    await pressControl(spanish.tabs.home, "tab");

    expect(screen.getByText(spanish.home.title)).toHaveStyle(darkText);
  });

  test("History", async () => {
    await selectDarkAndSpanish();

    await pressControl(spanish.tabs.history, "tab");

    expect(screen.getByRole("heading", { name: spanish.tabs.history })).toHaveStyle(darkText);
  });

  test("a saved result", async () => {
    await selectDarkAndSpanish();

    await openSavedResult();

    expect(screen.getByRole("heading", { name: spanish.verdict.no_traces })).toBeOnTheScreen();
    expect(screen.getByText(spanish.headline.noTraces)).toHaveStyle(darkText);
  });

  test("the share card", async () => {
    await selectDarkAndSpanish();
    await openSavedResult();

    await pressControl(spanish.result.shareCard);

    expect(screen.getByRole("heading", { name: spanish.result.shareCard })).toHaveStyle(darkText);
  });

  test("the Paywall", async () => {
    await selectDarkAndSpanish();
    await openSavedResult();
    await pressControl(spanish.result.shareCard);

    await pressControl(spanish.share.removeWatermark);

    expect(screen.getByText(spanish.paywall.benefit.unlimited.title)).toHaveStyle(darkText);
  });
});

test("Lifetime is active after an offline relaunch", async () => {
  const app = await renderApp();
  await pressControl("2 of 2 free checks left");
  await pressControl(/^Lifetime/, "radio");
  await pressControl(/^Buy Lifetime/);

  fakeDeviceState.isOnline = false;
  app.services.purchases.state.setState({ mode: "offline" });
  await renderApp();

  expect(screen.getByRole("button", { name: "Premium" })).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Deep Detection" })).toBeChecked();
});
