import { screen } from "expo-router/testing-library";

import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { checkFiles, getPathname, pickInput, renderApp } from "../../../test/app/renderApp";

test("a completed check uses one free check", async () => {
  await renderApp();

  await checkFiles(CAMERA_PHOTO);

  expect(screen.getByText("1 of 2 free checks left")).toBeOnTheScreen();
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
