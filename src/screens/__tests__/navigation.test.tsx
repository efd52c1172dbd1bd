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

describe.each(["/privacy", "/history"])("a link to %s during a check", (path) => {
  beforeEach(async () => {
    const resumeCheck = await openAnalysing();
    await performAction(() => router.navigate(path));
    await resumeCheck();
  });

  test("is followed by the result", () => {
    expect(screen.getByRole("heading", { name: "No traces" })).toBeOnTheScreen();
  });

  test("leaves no Analysing screen in the stack", async () => {
    await pressControl("Back");

    expect(getPathname()).toBe("/");
  });
});

describe("Deep Detection of a result that the user left during hashing", () => {
  let resultPath;

  beforeEach(async () => {
    await renderApp({ plan: "yearly" });
    await pressControl("Deep Detection", "switch");
    await pickInput(STRIPPED_PHOTO);
    resultPath = getPathname();
    const resumeHashing = pauseOperations(/computeSha256/);
    await pressControl("Run Deep Detection");
    await pressControl("Back");
    await performAction(resumeHashing);
  });

  test("reopens the result", () => {
    expect(getPathname()).toBe(resultPath);
  });

  test("deletes the file when the user leaves again", async () => {
    await pressControl("Back");

    expect(listTemporaryFiles()).toEqual([]);
  });
});

test("a link to Analysing opens Home", async () => {
  await renderApp({ url: "/analysing" });

  expect(getPathname()).toBe("/");
});

describe("an unknown link", () => {
  beforeEach(async () => {
    await renderApp({ url: "/no-such-page" });
  });

  test("is reported", () => {
    expect(screen.getByText("This page doesn’t exist")).toBeOnTheScreen();
  });

  test("has a button that opens Home", async () => {
    await pressControl("Go to Home");

    expect(getPathname()).toBe("/");
  });
});

describe("a render error", () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, "error").mockImplementation();
    const app = await renderApp({ checks: [buildCheck({ thumbnailPath: "saved.jpg" })] });
    const getThumbnailUri = jest.spyOn(app.services.thumbnails, "getThumbnailUri");
    getThumbnailUri.mockImplementation(() => {
      throw new Error("Render failure");
    });
    await pressControl("History", "tab");
    getThumbnailUri.mockRestore();
    logError.mockRestore();
  });

  test("is caught by the error boundary", () => {
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  test("ends with Try again", async () => {
    await pressControl("Try again");

    expect(screen.getByText("picture.jpg")).toBeOnTheScreen();
  });
});

describe.each(["About verdicts", "Privacy", "Terms", "Open-source licences"])(
  "the page %s of Settings",
  (title) => {
    beforeEach(async () => {
      await renderApp({ url: "/settings" });
      await pressControl(title);
    });

    test("opens", () => {
      expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
    });

    test("leads back to Settings", async () => {
      await pressControl("Back");

      expect(getPathname()).toBe("/settings");
    });
  },
);
