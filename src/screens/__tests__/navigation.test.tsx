import { fireEvent, screen } from "expo-router/testing-library";

import { router } from "expo-router";
import { DeviceEventEmitter } from "react-native";

import { listTemporaryFiles } from "../../../test/app/fakeDeviceState";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { CAMERA_PHOTO, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { pauseOperations } from "../../../test/app/operations";
import {
  getPathname,
  performAction,
  pickInput,
  pressControl,
  renderApp,
  shareIntoApp,
} from "../../../test/app/renderApp";
import { buildCheck } from "../../../test/builders/buildCheck";

jest.mock("react-native/Libraries/Utilities/BackHandler", () =>
  jest.requireActual("react-native/Libraries/Utilities/BackHandler.android"),
);

function pressBackButton() {
  return performAction(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

/** Returns the function that lets the check complete. */
async function openAnalysing() {
  await renderApp();
  const resumeCheck = pauseOperations(/createImagePreview/);
  await pickInput(CAMERA_PHOTO);
  return () => performAction(resumeCheck);
}

test("Android's back button cancels an analysis", async () => {
  const resumeCheck = await openAnalysing();

  await pressBackButton();
  await resumeCheck();

  expect(screen.getByText("2 of 2 free checks left")).toBeOnTheScreen();
  expect(await selectStoredRows("SELECT id FROM checks")).toEqual([]);
});

test("a double tap on Cancel during Deep Detection closes only Analysing", async () => {
  await renderApp({ plan: "yearly" });
  await pressControl("Deep Detection", "switch");
  await pickInput(STRIPPED_PHOTO);
  const resultPath = getPathname();
  pauseOperations(/createImagePreview/);
  await pressControl("Run Deep Detection");
  const cancelButton = screen.getByRole("button", { name: "Cancel" });

  await performAction(() => [fireEvent.press(cancelButton), fireEvent.press(cancelButton)]);

  expect(getPathname()).toBe(resultPath);
});

test("Android's back button closes a sheet before it acts on the screen beneath", async () => {
  await openAnalysing();
  await shareIntoApp({ status: "link_shared" });

  await pressBackButton();

  expect(screen.queryByText("That’s a link, not a file")).toBeNull();
  expect(getPathname()).toBe("/analysing");
});

test.each(["/privacy", "/history"])(
  "a link to %s during a check leaves no Analysing screen behind",
  async (path) => {
    const resumeCheck = await openAnalysing();

    await performAction(() => router.navigate(path));
    await resumeCheck();

    expect(screen.getByRole("heading", { name: "No traces" })).toBeOnTheScreen();
    await pressControl("Back");
    expect(getPathname()).toBe("/");
  },
);

test("Deep Detection reopens a result that the user left while the file was being hashed", async () => {
  await renderApp({ plan: "yearly" });
  await pressControl("Deep Detection", "switch");
  await pickInput(STRIPPED_PHOTO);
  const resultPath = getPathname();
  const resumeHashing = pauseOperations(/computeSha256/);
  await pressControl("Run Deep Detection");

  await pressControl("Back");
  await performAction(resumeHashing);

  expect(getPathname()).toBe(resultPath);
  await pressControl("Back");
  expect(listTemporaryFiles()).toEqual([]);
});

test("a link to Analysing opens Home", async () => {
  await renderApp({ url: "/analysing" });

  expect(getPathname()).toBe("/");
});

test("an unknown link offers the way to Home", async () => {
  await renderApp({ url: "/no-such-page" });
  expect(screen.getByText("This page doesn’t exist")).toBeOnTheScreen();

  await pressControl("Go to Home");

  expect(getPathname()).toBe("/");
});

test("the error boundary catches a render error, and Try again recovers", async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, "error").mockImplementation();
  const app = await renderApp({ checks: [buildCheck({ thumbnailPath: "saved.jpg" })] });
  const getThumbnailUri = jest.spyOn(app.services.thumbnails, "getThumbnailUri");
  getThumbnailUri.mockImplementation(() => {
    throw new Error("Render failure");
  });
  await pressControl("History", "tab");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  getThumbnailUri.mockRestore();
  logError.mockRestore();

  await pressControl("Try again");

  expect(screen.getByText("picture.jpg")).toBeOnTheScreen();
});

test.each(["About verdicts", "Privacy", "Terms", "Open-source licences"])(
  "Settings opens the page %s, which leads back",
  async (title) => {
    await renderApp({ url: "/settings" });

    await pressControl(title);

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
    await pressControl("Back");
    expect(getPathname()).toBe("/settings");
  },
);
