import {
  closeResult,
  completeCheck,
  countChecks,
  flushTasks,
  launchStores,
  ONE_CHECK,
  pickFile,
  receiveShare,
  TWO_CHECKS,
} from "../../../test/app/launchStores";

import { router } from "expo-router";

import { CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { failOperations, pauseOperations } from "../../../test/app/operations";
import { listTemporaryFiles, phone } from "../../../test/app/phone";

test("a share that both a link and a foreground event announce is checked once", async () => {
  const app = await launchStores();

  await receiveShare(GENERATED_IMAGE);

  expect(await countChecks(app)).toEqual(ONE_CHECK);
  expect(app.input.getState().waitingFile).toBeNull();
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

  expect(router.navigate).toHaveBeenCalledWith("/paywall");
  expect(await countChecks(app)).toEqual(TWO_CHECKS);
  expect(listTemporaryFiles()).toEqual([]);
});

test("a share replaces the duplicate prompt, whose file is deleted", async () => {
  const app = await launchStores();
  await completeCheck(app, CAMERA_PHOTO);
  await pickFile(app, CAMERA_PHOTO);

  await receiveShare(GENERATED_IMAGE);

  expect(app.prompts.getState().prompt).toBeNull();
  expect(app.analysis.getState().openResult.check.fileName).toBe(GENERATED_IMAGE.name);
  await closeResult(app);
  expect(listTemporaryFiles()).toEqual([]);
});

test("a share at the free limit closes the prompt that would cover the Paywall", async () => {
  const app = await launchStores();
  await completeCheck(app, CAMERA_PHOTO);
  await completeCheck(app, STRIPPED_PHOTO);
  await receiveShare({ status: "link_shared" });

  await receiveShare(GENERATED_IMAGE);

  expect(router.navigate).toHaveBeenCalledWith("/paywall");
  expect(app.prompts.getState().prompt).toBeNull();
});

test.each([/pickFile/, /computeSha256/, /^COMMIT/])(
  "a share during %s waits and leaves the first check alone",
  async (pattern) => {
    const app = await launchStores();
    const resumeCheck = pauseOperations(pattern);
    await pickFile(app, CAMERA_PHOTO);

    await receiveShare(GENERATED_IMAGE);
    resumeCheck();
    await flushTasks();

    expect(app.analysis.getState().openResult.check.fileName).toBe(CAMERA_PHOTO.name);
    expect(listTemporaryFiles()).toContain(app.input.getState().waitingFile.uri);
    expect(await countChecks(app)).toEqual(ONE_CHECK);
  },
);

test("a second share during a check replaces the waiting file and deletes it", async () => {
  const app = await launchStores();
  pauseOperations(/computeSha256/);
  await pickFile(app, CAMERA_PHOTO);
  await receiveShare(STRIPPED_PHOTO);

  await receiveShare(GENERATED_IMAGE);

  expect(app.input.getState().waitingFile.name).toBe(GENERATED_IMAGE.name);
  expect(Object.values(phone.storage.temporaryFiles)).not.toContain(STRIPPED_PHOTO.bytes);
});

test("the message about a link shared during Deep Detection outlasts the run", async () => {
  const app = await launchStores({ plan: "yearly" });
  const check = await completeCheck(app, STRIPPED_PHOTO);
  const resumeCheck = pauseOperations(/createImagePreview/);
  await pickFile(app, STRIPPED_PHOTO, check);

  await receiveShare({ status: "link_shared" });
  resumeCheck();
  await flushTasks();

  expect(app.prompts.getState().prompt).toEqual({ type: "problem", problem: "link_shared" });
});

test("a share that cannot be copied is reported", async () => {
  const app = await launchStores();
  failOperations(/takePendingInput/);

  await receiveShare(GENERATED_IMAGE);

  expect(app.prompts.getState().prompt).toEqual({ type: "problem", problem: "import_failed" });
});
