import {
  closeResult,
  completeCheck,
  countChecks,
  flushTasks,
  getSingleJob,
  launchStores,
  ONE_CHECK,
  pickFile,
  receiveShare,
  TWO_CHECKS,
} from "../../../test/app/launchStores";

import { listTemporaryFiles } from "../../../test/app/fakeDeviceState";
import { CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { failOperations, pauseOperations } from "../../../test/app/operations";

test("a share that both a link and a foreground event announce is checked once", async () => {
  const app = await launchStores();

  await receiveShare(GENERATED_IMAGE);

  expect(await countChecks(app)).toEqual(ONE_CHECK);
  expect(app.input.getState().waitingFiles).toEqual([]);
});

test("a share on a cold start waits for the free-check count", async () => {
  const firstApp = await launchStores();
  await completeCheck(firstApp, CAMERA_PHOTO);
  await completeCheck(firstApp, STRIPPED_PHOTO);
  const resumeSecureStore = pauseOperations(/^secureStore/);
  const app = await launchStores();

  await receiveShare(GENERATED_IMAGE);
  resumeSecureStore();
  await flushTasks();

  expect(app.input.getState().lockedFiles).toMatchObject([{ name: GENERATED_IMAGE.name }]);
  expect(await countChecks(app)).toEqual(TWO_CHECKS);
});

describe("a share during the duplicate prompt", () => {
  let app;

  beforeEach(async () => {
    app = await launchStores();
    await completeCheck(app, CAMERA_PHOTO);
    await pickFile(app, CAMERA_PHOTO);
    await receiveShare(GENERATED_IMAGE);
  });

  test("replaces the prompt", () => {
    expect(getSingleJob(app).result.check.fileName).toBe(GENERATED_IMAGE.name);
  });

  test("deletes the duplicate's file", async () => {
    await closeResult(app);

    expect(listTemporaryFiles()).toEqual([]);
  });
});

test("a share at the free limit closes the prompt that would cover the Paywall", async () => {
  const app = await launchStores();
  await completeCheck(app, CAMERA_PHOTO);
  await completeCheck(app, STRIPPED_PHOTO);
  await receiveShare({ status: "link_shared" });

  await receiveShare(GENERATED_IMAGE);

  expect(app.input.getState().prompt).toBeNull();
});

test.each([/pickFile/, /computeSha256/, /^COMMIT/])(
  "a share during %s is deferred until the first check completes",
  async (pattern) => {
    const app = await launchStores();
    const resumeCheck = pauseOperations(pattern);
    await pickFile(app, CAMERA_PHOTO);

    await receiveShare(GENERATED_IMAGE);
    resumeCheck();
    await flushTasks();

    expect(getSingleJob(app).result.check.fileName).toBe(CAMERA_PHOTO.name);
    expect(listTemporaryFiles()).toContain(app.input.getState().waitingFiles[0].uri);
    expect(await countChecks(app)).toEqual(ONE_CHECK);
  },
);

test("a second share during a check waits with the first", async () => {
  const app = await launchStores();
  pauseOperations(/computeSha256/);
  await pickFile(app, CAMERA_PHOTO);
  await receiveShare(STRIPPED_PHOTO);

  await receiveShare(GENERATED_IMAGE);

  const waitingNames = app.input.getState().waitingFiles.map((file) => file.name);
  expect(waitingNames).toEqual([STRIPPED_PHOTO.name, GENERATED_IMAGE.name]);
});

test("the message about a link shared during Deep Detection outlasts the run", async () => {
  const app = await launchStores({ plan: "yearly" });
  const check = await completeCheck(app, STRIPPED_PHOTO);
  const resumeCheck = pauseOperations(/createImagePreview/);
  await pickFile(app, STRIPPED_PHOTO, check);

  await receiveShare({ status: "link_shared" });
  resumeCheck();
  await flushTasks();

  expect(app.input.getState().prompt.errorCode).toBe("link_shared");
});

test("a share that cannot be read is reported", async () => {
  const app = await launchStores();
  failOperations(/takePendingInput/);

  await receiveShare(GENERATED_IMAGE);

  expect(app.input.getState().prompt.errorCode).toBe("import_failed");
});
