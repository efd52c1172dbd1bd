import { screen } from "expo-router/testing-library";

import { Asset } from "expo-asset";
import { readFileSync } from "node:fs";

import { listThumbnails, writeTemporaryFile } from "../../../test/app/fakeDeviceState";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { CAMERA_PHOTO, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { checkFiles, pressControl, renderApp } from "../../../test/app/renderApp";

async function openExample(verdictLabel) {
  jest.spyOn(Asset, "fromModule").mockImplementationOnce((path) => ({
    downloadAsync: async () => ({
      localUri: writeTemporaryFile(Uint8Array.from(readFileSync(path))),
    }),
  }));
  await pressControl(`Example: ${verdictLabel}`);
}

test("an example uses no check", async () => {
  await renderApp();

  await openExample("AI-generated");
  await pressControl("Back");

  expect(screen.getByText("2 of 2 free checks left")).toBeOnTheScreen();
});

test("an example stays out of History", async () => {
  await renderApp();

  await openExample("No traces");

  expect(screen.getByRole("heading", { name: "No traces" })).toBeOnTheScreen();
  expect([...(await selectStoredRows("SELECT id FROM checks")), ...listThumbnails()]).toEqual([]);
});

test("an example opens with no free checks left", async () => {
  await renderApp();
  await checkFiles(CAMERA_PHOTO, STRIPPED_PHOTO);

  await openExample("AI-generated");

  expect(screen.getByRole("heading", { name: "AI-generated" })).toBeOnTheScreen();
});
