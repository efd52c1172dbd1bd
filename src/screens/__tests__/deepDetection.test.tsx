/**
 * @jest-environment @shopify/react-native-skia/jestEnv.js
 * @jest-environment-options {"customExportConditions": ["require", "react-native"]}
 */
import { screen } from "expo-router/testing-library";
import { runInThisContext } from "node:vm";

import { fakeDeviceState, listTemporaryFiles } from "../../../test/app/fakeDeviceState";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { CAMERA_PHOTO } from "../../../test/app/inputs";
import {
  checkFiles,
  getPathname,
  pickInput,
  pressControl,
  renderApp,
  waitUntilIdle,
} from "../../../test/app/renderApp";
import { buildPng } from "../../../test/builders/buildPng";
import { buildUpsampledJpeg } from "../../../test/builders/buildUpsampledJpeg";
import { runModel } from "../../../test/pixels/createDetectorContext";
import { createPixelPlatform } from "../../imaging/createPixelPlatform";
import { nativeSkiaDecoder } from "../../native/pixels/nativeSkiaDecoder";

// ONNX Runtime rejects a Float32Array from Jest's own realm.
globalThis.Float32Array = runInThisContext("Float32Array");

const PLAIN_PHOTO = { name: "plain.png", bytes: buildPng({ width: 640, height: 480 }) };

const pixels = {
  createPixelPlatform: (uri) =>
    createPixelPlatform(
      { readBytes: async () => fakeDeviceState.storage.temporaryFiles[uri] },
      nativeSkiaDecoder,
      runModel,
    ),
};

/** Starts with Premium, offline, and with Deep Detection switched off on Home. */
async function renderPremiumApp() {
  fakeDeviceState.isOnline = false;
  const app = await renderApp({ plan: "yearly", services: { pixels } });
  await pressControl("Deep Detection", "switch");
  return app;
}

test("frequency artefacts are indications and give at most Likely AI", async () => {
  const bytes = await buildUpsampledJpeg();
  const app = await renderPremiumApp();
  await pickInput({ name: "forwarded.jpg", bytes });

  await pressControl("Run Deep Detection");
  await waitUntilIdle(app);

  expect(screen.getByRole("heading", { name: /^(Suspicious|Likely AI)$/ })).toBeOnTheScreen();
  expect(screen.getByRole("listitem", { name: "Repeating grid" })).toHaveTextContent(/Indication$/);
  expect(screen.queryByText("Proof")).toBeNull();
});

describe("Deep Detection from History", () => {
  async function requestDeepDetection() {
    const app = await renderPremiumApp();
    await checkFiles(PLAIN_PHOTO);
    await pressControl("History", "tab");
    await pressControl(/plain\.png/);
    await pressControl("Run Deep Detection");
    return app;
  }

  test("updates the same check when it gets the same bytes", async () => {
    const app = await requestDeepDetection();
    const [expectedCheck] = await selectStoredRows("SELECT id, fileName FROM checks");

    await pickInput({ ...PLAIN_PHOTO, name: "copy.png" }, "Pick from Files");
    await waitUntilIdle(app);

    expect(screen.getByText("Deep Detection found nothing")).toBeOnTheScreen();
    expect(await selectStoredRows("SELECT * FROM checks")).toMatchObject([
      { ...expectedCheck, deepRun: 1 },
    ]);
  });

  test("releases the file when Back returns to History", async () => {
    const app = await requestDeepDetection();
    await pickInput(PLAIN_PHOTO, "Pick from Files");
    await waitUntilIdle(app);

    await pressControl("Back");

    expect(getPathname()).toBe("/history");
    expect(listTemporaryFiles()).toEqual([]);
  });

  test("refuses a different file", async () => {
    await requestDeepDetection();

    await pickInput({ ...CAMERA_PHOTO, name: PLAIN_PHOTO.name }, "Pick from Photos");

    expect(screen.getByText("That’s a different file")).toBeOnTheScreen();
    expect(await selectStoredRows("SELECT deepRun FROM checks")).toEqual([{ deepRun: 0 }]);
    expect(listTemporaryFiles()).toEqual([]);
  });
});
