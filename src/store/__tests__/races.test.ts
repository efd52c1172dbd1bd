import {
  closeResult,
  completeCheck,
  countChecks,
  flushTasks,
  launchStores,
  NO_CHECK,
  ONE_CHECK,
  pickFile,
  TWO_CHECKS,
} from "../../../test/app/launchStores";

import { router } from "expo-router";

import { CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { failOperations, pauseOperations } from "../../../test/app/operations";
import { listTemporaryFiles, listThumbnails } from "../../../test/app/phone";

/** Calls `action` while a check of the camera photo waits at the operation that matches `pattern`. */
async function interruptCheck(app, pattern, action) {
  const resumeCheck = pauseOperations(pattern);
  await pickFile(app, CAMERA_PHOTO);
  void action();
  await flushTasks();
  resumeCheck();
  await flushTasks();
}

async function openUnsavedResult(app) {
  const endFailure = failOperations(/^COMMIT/);
  await pickFile(app, STRIPPED_PHOTO);
  endFailure();
  return app.analysis.getState().openResult;
}

describe("a double tap", () => {
  test("on a picker button opens one picker and runs one check", async () => {
    const app = await launchStores();
    const openPicker = jest.spyOn(app.services.inputs, "pickFile");

    await Promise.all([pickFile(app, CAMERA_PHOTO), pickFile(app, CAMERA_PHOTO)]);

    expect(openPicker).toHaveBeenCalledTimes(1);
    expect(await countChecks(app)).toEqual(ONE_CHECK);
  });

  test("on Check again runs one more check", async () => {
    const app = await launchStores();
    await completeCheck(app, CAMERA_PHOTO);
    await pickFile(app, CAMERA_PHOTO);

    app.analysis.getState().repeatCheck();
    app.analysis.getState().repeatCheck();
    await flushTasks();

    expect(await countChecks(app)).toEqual(TWO_CHECKS);
  });

  test("on Cancel leaves one screen", async () => {
    const app = await launchStores();
    const { cancelCheck } = app.analysis.getState();

    await interruptCheck(app, /createImagePreview/, () => [cancelCheck(), cancelCheck()]);

    expect(router.back).toHaveBeenCalledTimes(1);
  });

  test("on Try again saves and counts the result once", async () => {
    const app = await launchStores();
    const result = await openUnsavedResult(app);
    const { saveResult } = app.analysis.getState();

    await Promise.all([saveResult(result), saveResult(result)]);

    expect(await countChecks(app)).toEqual(ONE_CHECK);
  });
});

describe("Cancel", () => {
  test.each([/openFile/, /computeSha256/, /sha256 = \?/, /readRange/, /createImagePreview/])(
    "during %s saves and counts nothing",
    async (pattern) => {
      const app = await launchStores();

      await interruptCheck(app, pattern, app.analysis.getState().cancelCheck);

      expect(await countChecks(app)).toEqual(NO_CHECK);
      expect(app.prompts.getState().prompt).toBeNull();
      expect(listTemporaryFiles()).toEqual([]);
    },
  );

  test.each([/^BEGIN/, /^COMMIT/, /saveThumbnail/, /secureStore\.setItem/])(
    "during %s is too late, and the counted result opens",
    async (pattern) => {
      const app = await launchStores();

      await interruptCheck(app, pattern, app.analysis.getState().cancelCheck);

      expect(await countChecks(app)).toEqual(ONE_CHECK);
      expect(router.back).not.toHaveBeenCalled();
      expect(app.analysis.getState().openResult.isSaved).toBe(true);
    },
  );

  test("deletes a preview that the cancelled check delivers afterwards", async () => {
    const app = await launchStores();
    const resumeDeletion = pauseOperations(/deleteTemporaryFile/);

    await interruptCheck(app, /createImagePreview/, app.analysis.getState().cancelCheck);
    expect(listTemporaryFiles()).toHaveLength(2);
    resumeDeletion();
    await flushTasks();

    expect(listTemporaryFiles()).toEqual([]);
  });

  test("keeps the cancelled check from disturbing the next one", async () => {
    const app = await launchStores();

    await interruptCheck(app, /createImagePreview/, () => {
      app.analysis.getState().cancelCheck();
      return pickFile(app, GENERATED_IMAGE);
    });

    expect(app.analysis.getState().openResult.check.fileName).toBe(GENERATED_IMAGE.name);
    expect(await countChecks(app)).toEqual(ONE_CHECK);
  });
});

describe("an unsaved result", () => {
  test("releases its files if the user leaves it while Try again runs", async () => {
    const app = await launchStores();
    const result = await openUnsavedResult(app);

    void app.analysis.getState().saveResult(result);
    await closeResult(app);

    expect(app.analysis.getState().openResult).toBeNull();
    expect(await countChecks(app)).toEqual(ONE_CHECK);
    expect(listTemporaryFiles()).toEqual([]);
  });

  test("is saved once by Deep Detection", async () => {
    const app = await launchStores();
    const { check } = await openUnsavedResult(app);
    app.services.purchases.grantPlan("yearly");

    app.input.getState().runDeepDetection(check);
    await flushTasks();

    expect(app.analysis.getState().openResult.isSaved).toBe(true);
    expect(app.history.getState().recentChecks).toMatchObject([{ id: check.id }]);
  });
});

describe("a deletion", () => {
  test.each(["deleteCheck", "deleteAllChecks"])(
    "by %s closes the open result and deletes its files",
    async (actionName) => {
      const app = await launchStores();
      await pickFile(app, CAMERA_PHOTO);

      await app.history.getState()[actionName](app.analysis.getState().openResult.check.id);
      await flushTasks();

      expect(app.analysis.getState().openResult).toBeNull();
      expect(listTemporaryFiles()).toEqual([]);
    },
  );

  test("of another check keeps the open result", async () => {
    const app = await launchStores();
    const otherCheck = await completeCheck(app, STRIPPED_PHOTO);
    await pickFile(app, CAMERA_PHOTO);

    await app.history.getState().deleteCheck(otherCheck.id);
    await flushTasks();

    expect(app.analysis.getState().openResult.check.fileName).toBe(CAMERA_PHOTO.name);
  });

  test.each(["deleteAllChecks", "deleteAllThumbnails"])(
    "by %s during a save leaves no thumbnail",
    async (actionName) => {
      const app = await launchStores();

      await interruptCheck(app, /saveThumbnail/, app.history.getState()[actionName]);

      expect(listThumbnails()).toEqual([]);
    },
  );
});

test("Deep Detection opens the Paywall if Premium ended while the picker was open", async () => {
  const app = await launchStores({ plan: "weekly" });
  const check = await completeCheck(app, STRIPPED_PHOTO);
  const closePicker = pauseOperations(/pickFile/);
  await pickFile(app, STRIPPED_PHOTO, check);

  app.services.purchases.revokeEntitlement();
  closePicker();
  await flushTasks();

  expect(router.navigate).toHaveBeenCalledWith("/paywall");
  expect(await app.repository.getCheck(check.id)).toEqual(check);
});
