import {
  completeCheck,
  countChecks,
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
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { recordStorageStates } from "../../../test/app/operations";
import { readHistoryIndex } from "../../checks/historyIndex";

/** Kills the process between each two steps of `action`, and inspects the next launch. */
async function collectAfterEachKill(action, inspectApp) {
  const results = [];
  for (const storage of await recordStorageStates(action)) {
    fakeDeviceState.storage = storage;
    const app = await launchStores();
    await assertConsistentStorage(app);
    results.push(await inspectApp(app));
  }
  return [...new Map(results.map((result) => [JSON.stringify(result), result])).values()];
}

async function assertConsistentStorage(app) {
  const checks = await app.repository.listChecks({ limit: 3 });
  const thumbnailPaths = checks.map((check) => check.thumbnailPath);
  const checkIds = checks.map((check) => check.id);
  expect(readHistoryIndex()).toEqual(checkIds);
  expect(thumbnailPaths).toEqual(expect.arrayContaining(listThumbnails()));
  expect(listTemporaryFiles()).toEqual([]);
}

async function countRows(tableName) {
  return (await selectStoredRows(`SELECT id FROM ${tableName}`)).length;
}

test("a kill during the first launch leaves a database that accepts a check", async () => {
  const outcomes = await collectAfterEachKill(launchStores, async (app) => {
    await completeCheck(app, CAMERA_PHOTO);
    return countChecks(app);
  });

  expect(outcomes).toEqual([ONE_CHECK]);
});

test("a kill during a check leaves it whole and counted once, or absent and uncounted", async () => {
  const app = await launchStores();

  const outcomes = await collectAfterEachKill(
    () => pickFile(app, STRIPPED_PHOTO),
    async (nextApp) => ({ ...(await countChecks(nextApp)), evidence: await countRows("evidence") }),
  );

  expect(outcomes).toEqual([
    { ...NO_CHECK, evidence: 0 },
    { ...ONE_CHECK, evidence: 1 },
  ]);
});

test("a kill during Deep Detection keeps the check and its thumbnail", async () => {
  const app = await launchStores();
  const check = await completeCheck(app, STRIPPED_PHOTO);
  app.services.purchases.grantPlan("yearly");

  const outcomes = await collectAfterEachKill(
    () => pickFile(app, STRIPPED_PHOTO, check),
    async (nextApp) => ({ ...(await countChecks(nextApp)), thumbnails: listThumbnails().length }),
  );

  expect(outcomes).toEqual([{ ...ONE_CHECK, thumbnails: 1 }]);
});

test.each(["deleteChecks", "deleteAllChecks"])(
  "a kill during %s removes a check with its evidence or not at all",
  async (actionName) => {
    const app = await launchStores();
    const check = await completeCheck(app, STRIPPED_PHOTO);

    const outcomes = await collectAfterEachKill(
      () => app.history.getState()[actionName]([check.id]),
      async () => ({ checks: await countRows("checks"), evidence: await countRows("evidence") }),
    );

    expect(outcomes).toEqual([
      { checks: 1, evidence: 1 },
      { checks: 0, evidence: 0 },
    ]);
  },
);

test("a kill during two overlapping deletions leaves no deleted check in the index", async () => {
  const app = await launchStores();
  const checks = [
    await completeCheck(app, CAMERA_PHOTO),
    await completeCheck(app, GENERATED_IMAGE),
  ];

  const checkCounts = await collectAfterEachKill(
    () => Promise.all(checks.map(({ id }) => app.history.getState().deleteChecks([id]))),
    () => countRows("checks"),
  );

  expect(checkCounts).toEqual([2, 1, 0]);
});

test("the next launch completes a deletion of thumbnails that a kill interrupted", async () => {
  const app = await launchStores();
  await completeCheck(app, CAMERA_PHOTO);
  app.settings.setState({ keepThumbnails: false });

  const thumbnailCounts = await collectAfterEachKill(
    app.history.getState().deleteAllThumbnails,
    () => listThumbnails().length,
  );

  expect(thumbnailCounts).toEqual([0]);
});
