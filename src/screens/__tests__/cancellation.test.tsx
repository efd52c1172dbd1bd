import { screen } from "expo-router/testing-library";

import { listTemporaryFiles } from "../../../test/app/fakeDeviceState";
import { CAMERA_PHOTO } from "../../../test/app/inputs";
import { pauseOperations } from "../../../test/app/operations";
import { performAction, pickInput, pressControl, renderApp } from "../../../test/app/renderApp";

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
