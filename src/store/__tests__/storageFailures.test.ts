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
} from "../../../test/app/launchStores";

import {
  fakeDeviceState,
  listTemporaryFiles,
  listThumbnails,
} from "../../../test/app/fakeDeviceState";
import { CAMERA_PHOTO, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { DISK_WRITES, failOperations, pauseOperations } from "../../../test/app/operations";
import { joinBytes } from "../../../test/builders/joinBytes";

describe.each([
  /^INSERT INTO checks/,
  /^INSERT INTO evidence/,
  /INTO freeChecks/,
  /^COMMIT/,
  DISK_WRITES,
])("a failure of %s", (pattern) => {
  test("marks the result as unsaved", async () => {
    const app = await launchStores();
    failOperations(pattern);

    await pickFile(app, STRIPPED_PHOTO);

    expect(getSingleJob(app).result.isSaved).toBe(false);
  });

  test("stores nothing", async () => {
    const app = await launchStores();
    failOperations(pattern);

    await pickFile(app, STRIPPED_PHOTO);
    await closeResult(app);

    expect(await countChecks(app)).toEqual(NO_CHECK);
    expect([...listTemporaryFiles(), ...listThumbnails()]).toEqual([]);
  });
});

test.each([/createImagePreview/, /saveThumbnail/])(
  "a failure of %s still saves the check",
  async (pattern) => {
    const app = await launchStores();
    failOperations(pattern);

    await completeCheck(app, CAMERA_PHOTO);

    expect(await countChecks(app)).toEqual(ONE_CHECK);
    expect(listTemporaryFiles()).toEqual([]);
  },
);

test("an index that cannot be written does not keep a check from History or Home", async () => {
  const app = await launchStores();
  failOperations(/^mmkv\.set/);

  const check = await completeCheck(app, CAMERA_PHOTO);

  expect(app.history.getState().recentChecks).toMatchObject([{ id: check.id }]);
});

test("a full disk does not prevent a deletion", async () => {
  const app = await launchStores();
  await completeCheck(app, CAMERA_PHOTO);
  failOperations(DISK_WRITES);

  await app.history.getState().deleteAllChecks();

  expect(await countChecks(app)).toMatchObject({ saved: 0 });
  expect(app.history.getState().recentChecks).toEqual([]);
});

test("a full disk does not turn a completed purchase into a failed one", async () => {
  const app = await launchStores();
  const entitlement = { isPremium: true, plan: "lifetime", expiresAt: null };
  app.services.purchases.buy = async () => ({ status: "purchased", entitlement });
  failOperations(DISK_WRITES);

  await app.premium.getState().buyPlan("lifetime");

  expect(app.premium.getState().lastEvent.type).toBe("purchased");
});

test("a failed save of Deep Detection keeps the earlier result and its thumbnail", async () => {
  const app = await launchStores();
  const check = await completeCheck(app, STRIPPED_PHOTO);
  app.services.purchases.grantPlan("yearly");
  failOperations(/^COMMIT/);

  await pickFile(app, STRIPPED_PHOTO, check);

  expect(await app.repository.getCheck(check.id)).toEqual(check);
  expect(listThumbnails()).toEqual([check.thumbnailPath]);
});

test.each([/openFile/, /computeSha256/, /readRange/])(
  "a file that is deleted before %s is reported and uses no check",
  async (pattern) => {
    const app = await launchStores();
    const resumeCheck = pauseOperations(pattern);
    await pickFile(app, CAMERA_PHOTO);

    delete fakeDeviceState.storage.temporaryFiles[listTemporaryFiles()[0]];
    resumeCheck();
    await flushTasks();

    expect(getSingleJob(app).error.code).toBe("check_failed");
    expect(await countChecks(app)).toEqual(NO_CHECK);
  },
);

test("a database that fails to open keeps its bytes through a launch and a check", async () => {
  const corruptFile = joinBytes("This is not an SQLite header.".repeat(200));
  fakeDeviceState.storage.database = corruptFile.slice();
  const app = await launchStores();

  await pickFile(app, CAMERA_PHOTO);

  expect(getSingleJob(app).result.isSaved).toBe(false);
  expect(fakeDeviceState.storage.database).toEqual(corruptFile);
});

test("storage is excluded from backups even if the database fails to open", async () => {
  failOperations(/^PRAGMA/);

  await launchStores();

  expect(fakeDeviceState.storage.isExcludedFromBackups).toBe(true);
});
