import {
  closeResult,
  completeCheck,
  countChecks,
  flushTasks,
  getSingleJob,
  launchStores,
  NO_CHECK,
  ONE_CHECK,
  pickFile,
  TWO_CHECKS,
} from "../../../test/app/launchStores";

import { listTemporaryFiles, listThumbnails } from "../../../test/app/fakeDeviceState";
import { CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { failOperations, pauseOperations } from "../../../test/app/operations";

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
  return getSingleJob(app).result;
}

describe("a double tap", () => {
  test("on a picker button opens one picker and runs one check", async () => {
    const app = await launchStores();
    const openPicker = jest.spyOn(app.services.inputs, "pickFiles");

    await Promise.all([pickFile(app, CAMERA_PHOTO), pickFile(app, CAMERA_PHOTO)]);

    expect(openPicker).toHaveBeenCalledTimes(1);
    expect(await countChecks(app)).toEqual(ONE_CHECK);
  });

  test("on Check again runs one more check", async () => {
    const app = await launchStores();
    await completeCheck(app, CAMERA_PHOTO);
    await pickFile(app, CAMERA_PHOTO);

    app.queue.singleJob.repeatCheck();
    app.queue.singleJob.repeatCheck();
    await flushTasks();

    expect(await countChecks(app)).toEqual(TWO_CHECKS);
  });

  test("on Try again saves and counts the result once", async () => {
    const app = await launchStores();
    await openUnsavedResult(app);

    await Promise.all([app.queue.singleJob.retrySave(), app.queue.singleJob.retrySave()]);

    expect(await countChecks(app)).toEqual(ONE_CHECK);
  });
});

describe("Cancel", () => {
  test.each([/openFile/, /computeSha256/, /sha256 = \?/, /readRange/, /createImagePreview/])(
    "during %s saves and counts nothing",
    async (pattern) => {
      const app = await launchStores();

      await interruptCheck(app, pattern, () => app.queue.singleJob.cancel());

      expect(await countChecks(app)).toEqual(NO_CHECK);
      expect(getSingleJob(app).status).toBe("cancelled");
      expect(listTemporaryFiles()).toEqual([]);
    },
  );

  test.each([/^BEGIN/, /^COMMIT/, /saveThumbnail/, /secureStore\.setItem/])(
    "during %s is ignored, and the counted result opens",
    async (pattern) => {
      const app = await launchStores();

      await interruptCheck(app, pattern, () => app.queue.singleJob.cancel());

      expect(await countChecks(app)).toEqual(ONE_CHECK);
      expect(getSingleJob(app).result.isSaved).toBe(true);
    },
  );

  test("deletes a preview that the cancelled check delivers afterwards", async () => {
    const app = await launchStores();
    const resumeDeletion = pauseOperations(/deleteTemporaryFile/);

    await interruptCheck(app, /createImagePreview/, () => app.queue.singleJob.cancel());
    expect(listTemporaryFiles()).toHaveLength(2);
    resumeDeletion();
    await flushTasks();

    expect(listTemporaryFiles()).toEqual([]);
  });

  test("does not affect the next check", async () => {
    const app = await launchStores();

    await interruptCheck(app, /createImagePreview/, () => {
      app.queue.singleJob.cancel();
      return pickFile(app, GENERATED_IMAGE);
    });

    expect(getSingleJob(app).result.check.fileName).toBe(GENERATED_IMAGE.name);
    expect(await countChecks(app)).toEqual(ONE_CHECK);
  });
});

describe("an unsaved result", () => {
  test("releases its files if the user leaves it while Try again runs", async () => {
    const app = await launchStores();
    await openUnsavedResult(app);

    void app.queue.singleJob.retrySave();
    await closeResult(app);

    expect(getSingleJob(app)).toBeNull();
    expect(await countChecks(app)).toEqual(ONE_CHECK);
    expect(listTemporaryFiles()).toEqual([]);
  });

  test("is saved once by Deep Detection", async () => {
    const app = await launchStores();
    const { check } = await openUnsavedResult(app);
    app.services.purchases.grantPlan("yearly");

    app.queue.singleJob.runDeepDetection();
    await flushTasks();

    expect(getSingleJob(app).result.isSaved).toBe(true);
    expect(app.history.getState().recentChecks).toMatchObject([{ id: check.id }]);
  });
});

describe("a deletion", () => {
  test.each(["deleteChecks", "deleteAllChecks"])(
    "by %s closes the open result and deletes its files",
    async (actionName) => {
      const app = await launchStores();
      await pickFile(app, CAMERA_PHOTO);

      await app.history.getState()[actionName]([getSingleJob(app).result.check.id]);
      await flushTasks();

      expect(getSingleJob(app)).toBeNull();
      expect(listTemporaryFiles()).toEqual([]);
    },
  );

  test("of another check keeps the open result", async () => {
    const app = await launchStores();
    const otherCheck = await completeCheck(app, STRIPPED_PHOTO);
    await pickFile(app, CAMERA_PHOTO);

    await app.history.getState().deleteChecks([otherCheck.id]);
    await flushTasks();

    expect(getSingleJob(app).result.check.fileName).toBe(CAMERA_PHOTO.name);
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

test("Deep Detection is refused if Premium ended while the picker was open", async () => {
  const app = await launchStores({ plan: "weekly" });
  const check = await completeCheck(app, STRIPPED_PHOTO);
  const closePicker = pauseOperations(/pickFile/);
  await pickFile(app, STRIPPED_PHOTO, check);

  app.services.purchases.revokeEntitlement();
  closePicker();
  await flushTasks();

  expect(getSingleJob(app).error.code).toBe("premium_required");
  expect(await app.repository.getCheck(check.id)).toEqual(check);
});

test("a note that is saved while its result is open reaches that result", async () => {
  const app = await launchStores({ plan: "yearly" });
  await pickFile(app, CAMERA_PHOTO);

  await app.history.getState().saveNote(getSingleJob(app).id, "From the town group");
  await flushTasks();

  expect(getSingleJob(app).result.check.note).toBe("From the town group");
});
