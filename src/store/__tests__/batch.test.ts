import {
  completeCheck,
  flushTasks,
  getSingleJob,
  launchStores,
  pickFile,
  receiveShare,
} from "../../../test/app/launchStores";

import { fakeDeviceState, listTemporaryFiles } from "../../../test/app/fakeDeviceState";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import {
  buildPhotos,
  CAMERA_PHOTO,
  GENERATED_IMAGE,
  UNREADABLE_FILE,
} from "../../../test/app/inputs";
import {
  DISK_WRITES,
  failOperations,
  pauseOperations,
  recordStorageStates,
} from "../../../test/app/operations";
import { MAX_FILE_BYTES } from "../../analysis/limits";

const PHOTOS = buildPhotos(3);

function listJobs(app) {
  return app.queue.store.getState().batchJobs;
}

function listOutcomes(app) {
  return listJobs(app).map((job) => job.error?.code ?? job.status);
}

async function listSavedNames() {
  const rows = await selectStoredRows("SELECT fileName FROM checks");
  return rows.map((row) => row.fileName).sort();
}

/** Each completed job is saved once, no other job is saved, and no temporary file remains. */
async function assertConsistentBatch(app) {
  const completedJobs = listJobs(app).filter((job) => job.status === "completed");
  expect(await listSavedNames()).toEqual(completedJobs.map((job) => job.fileName).sort());
  expect(listTemporaryFiles()).toEqual([]);
}

/** Calls `action` while the second of three files waits at the operation that matches `pattern`. */
async function interruptBatch(action, pattern = /computeSha256/) {
  const app = await launchStores({ plan: "weekly" });
  let resumeBatch;
  app.queue.store.subscribe(({ batchJobs }) => {
    if (batchJobs[1]?.status === "importing") resumeBatch ??= pauseOperations(pattern);
  });
  await pickFile(app, PHOTOS);
  await action(app);
  resumeBatch();
  await flushTasks();
  return app;
}

test("an unreadable, an oversized and an already checked file do not stop the rest", async () => {
  const app = await launchStores({ plan: "yearly" });
  await completeCheck(app, CAMERA_PHOTO);
  const oversizedFile = { ...PHOTOS[0], sizeBytes: MAX_FILE_BYTES + 1 };

  await pickFile(app, [UNREADABLE_FILE, oversizedFile, CAMERA_PHOTO, GENERATED_IMAGE]);

  expect(listOutcomes(app)).toEqual(["unreadable", "too_large", "duplicate", "completed"]);
  expect(listTemporaryFiles()).toEqual([]);
});

test("a selection of 100 files is checked", async () => {
  const app = await launchStores({ plan: "yearly" });

  await pickFile(app, buildPhotos(100));

  expect(await listSavedNames()).toHaveLength(100);
});

test("a selection of 101 files is refused and deleted", async () => {
  const app = await launchStores({ plan: "yearly" });

  await pickFile(app, buildPhotos(101));

  expect(app.input.getState().prompt.errorCode).toBe("too_many_files");
  expect(listTemporaryFiles()).toEqual([]);
});

test("a file's copy is deleted when its own check ends", async () => {
  await interruptBatch(() => {
    expect(Object.values(fakeDeviceState.storage.temporaryFiles)).not.toContain(PHOTOS[0].bytes);
  });
});

test("without thumbnails, the previews last until the batch is closed", async () => {
  const app = await launchStores({ plan: "yearly" });
  app.settings.setState({ keepThumbnails: false });
  await pickFile(app, PHOTOS);
  expect(listTemporaryFiles()).toEqual(listJobs(app).map((job) => job.progress.preview.imageUri));

  app.queue.removeBatch();
  await flushTasks();

  expect(listTemporaryFiles()).toEqual([]);
});

test("Deep Detection of one result updates its cell", async () => {
  const app = await launchStores({ plan: "yearly" });
  await pickFile(app, PHOTOS);
  const check = await app.repository.getCheck(listJobs(app)[1].id);
  const expectedTime = "2027-04-01T12:00:00.000Z";
  jest.setSystemTime(new Date(expectedTime));

  await pickFile(app, PHOTOS[1], check);

  expect(listJobs(app)[1].summary).toMatchObject({ id: check.id, createdAt: expectedTime });
});

describe("in the middle of a batch", () => {
  test("Stop keeps what is done", async () => {
    const app = await interruptBatch(({ queue }) => queue.stopBatch());

    expect(listOutcomes(app)).toEqual(["completed", "cancelled", "cancelled"]);
    await assertConsistentBatch(app);
  });

  test("Stop lets a save complete", async () => {
    const app = await interruptBatch(({ queue }) => queue.stopBatch(), /^COMMIT/);

    expect(listOutcomes(app)).toEqual(["completed", "completed", "cancelled"]);
    await assertConsistentBatch(app);
  });

  test("a full disk leaves the remaining files reported as not checked", async () => {
    const app = await interruptBatch(() => [DISK_WRITES, /importFile/].forEach(failOperations));

    expect(listOutcomes(app)).toEqual(["completed", "check_failed", "import_failed"]);
    await assertConsistentBatch(app);
  });

  test("the end of Premium stops the batch after the running check", async () => {
    const app = await interruptBatch(({ services }) => services.purchases.revokeEntitlement());

    expect(listOutcomes(app)).toEqual(["completed", "completed", "premium_required"]);
    await assertConsistentBatch(app);
  });

  test("the end of Premium uses no free check", async () => {
    await interruptBatch(({ services }) => services.purchases.revokeEntitlement());

    expect((await launchStores()).usage.getState().remainingFreeChecks).toBe(2);
  });

  test("a share of several files joins the batch", async () => {
    const app = await interruptBatch(() => receiveShare([CAMERA_PHOTO, GENERATED_IMAGE]));

    expect(listOutcomes(app)).toEqual(Array(5).fill("completed"));
    await assertConsistentBatch(app);
  });

  test("a share of one file gets its own result", async () => {
    const app = await interruptBatch(() => receiveShare(GENERATED_IMAGE));

    expect(getSingleJob(app).result).toMatchObject({
      check: { verdict: "ai_generated" },
      isSaved: true,
    });
  });

  test("the batch continues after a share of one file", async () => {
    await interruptBatch(() => receiveShare(GENERATED_IMAGE));

    expect(await listSavedNames()).toHaveLength(4);
  });
});

describe("after a relaunch", () => {
  test("a batch that was killed at any point has each file saved once or not checked", async () => {
    const firstApp = await launchStores({ plan: "yearly" });
    const files = [PHOTOS[0], UNREADABLE_FILE, PHOTOS[0], PHOTOS[1]];
    const outcomes = new Set();

    for (const storage of await recordStorageStates(() => pickFile(firstApp, files))) {
      fakeDeviceState.storage = storage;
      const app = await launchStores();
      await assertConsistentBatch(app);
      outcomes.add(listOutcomes(app).join(" "));
    }

    expect([...outcomes]).toEqual([
      // The kill preceded the picker's result.
      "",
      "cancelled cancelled cancelled cancelled",
      "completed cancelled cancelled cancelled",
      "completed unreadable cancelled cancelled",
      "completed unreadable duplicate cancelled",
      "completed unreadable duplicate completed",
    ]);
  });

  test("the files that a full disk prevented are still reported", async () => {
    await interruptBatch(() => [DISK_WRITES, /^UPDATE/].forEach(failOperations));

    expect(listOutcomes(await launchStores())).toEqual(["completed", "cancelled", "cancelled"]);
  });

  test("the files that the end of Premium prevented are still reported", async () => {
    await interruptBatch(({ services }) => services.purchases.revokeEntitlement());

    expect(listOutcomes(await launchStores())).toEqual([
      "completed",
      "completed",
      "premium_required",
    ]);
  });

  test("a batch whose files were all checked is not reopened", async () => {
    await pickFile(await launchStores({ plan: "yearly" }), PHOTOS);

    expect(listJobs(await launchStores())).toEqual([]);
  });
});

test("closing a batch deletes its record of file names", async () => {
  await interruptBatch(({ queue }) => queue.removeBatch());

  expect(await selectStoredRows("SELECT * FROM batchFiles")).toEqual([]);
});
