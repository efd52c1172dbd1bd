import {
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

import {
  createEmptyStorage,
  fakeDeviceState,
  listTemporaryFiles,
} from "../../../test/app/fakeDeviceState";
import { CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { failOperations } from "../../../test/app/operations";
import { MAX_FILE_BYTES } from "../../analysis/limits";

/** iOS keeps the keychain of an uninstalled app. */
function reinstallApp() {
  fakeDeviceState.storage = {
    ...createEmptyStorage(),
    secureItems: fakeDeviceState.storage.secureItems,
  };
  return launchStores();
}

test("the count persists across a reinstall", async () => {
  await completeCheck(await launchStores(), CAMERA_PHOTO);

  const app = await reinstallApp();

  expect(app.usage.getState().remainingFreeChecks).toBe(1);
});

test("deleting a check does not refund it", async () => {
  const app = await launchStores();
  await completeCheck(app, CAMERA_PHOTO);

  await app.history.getState().deleteAllChecks();

  expect((await launchStores()).usage.getState().remainingFreeChecks).toBe(1);
});

test("a Premium check uses no free check", async () => {
  await completeCheck(await launchStores({ plan: "weekly" }), CAMERA_PHOTO);

  expect(await countChecks(await launchStores())).toEqual({ ...ONE_CHECK, counted: 0 });
});

test("an oversized file is refused without using a check", async () => {
  const app = await launchStores();

  await pickFile(app, { ...CAMERA_PHOTO, sizeBytes: MAX_FILE_BYTES + 1 });

  expect(getSingleJob(app).error.code).toBe("too_large");
  expect(await countChecks(app)).toEqual(NO_CHECK);
  expect(listTemporaryFiles()).toEqual([]);
});

test("the limit holds across a relaunch while the secure store fails", async () => {
  failOperations(/^secureStore/);
  await completeCheck(await launchStores(), CAMERA_PHOTO);
  await completeCheck(await launchStores(), STRIPPED_PHOTO);
  const app = await launchStores();

  await pickFile(app, GENERATED_IMAGE);

  expect(getSingleJob(app)).toBeNull();
  expect(await countChecks(app)).toEqual(TWO_CHECKS);
});

test("the next launch repeats a failed write to the secure store", async () => {
  const endFailure = failOperations(/^secureStore\.setItem/);
  await completeCheck(await launchStores(), CAMERA_PHOTO);
  endFailure();

  await launchStores();

  expect((await reinstallApp()).usage.getState().remainingFreeChecks).toBe(1);
});

test("a failed read of the secure store does not erase an earlier installation's count", async () => {
  await completeCheck(await launchStores(), CAMERA_PHOTO);
  const endFailure = failOperations(/^secureStore\.getItem/);

  await completeCheck(await reinstallApp(), STRIPPED_PHOTO);
  endFailure();

  expect((await launchStores()).usage.getState().remainingFreeChecks).toBe(0);
});

test("Check again applies the free-check limit if Premium ended while the prompt was open", async () => {
  const app = await launchStores();
  await completeCheck(app, CAMERA_PHOTO);
  await completeCheck(app, STRIPPED_PHOTO);
  app.services.purchases.grantPlan("weekly");
  await pickFile(app, CAMERA_PHOTO);
  app.services.purchases.revokeEntitlement();

  app.queue.singleJob.repeatCheck();
  await flushTasks();

  expect(getSingleJob(app).error.code).toBe("premium_required");
  expect(await countChecks(app)).toEqual(TWO_CHECKS);
  expect(listTemporaryFiles()).toEqual([]);
});
