import { completeCheck, flushTasks, launchStores } from "../../../test/app/launchStores";

import { createHash } from "node:crypto";
import { serialize } from "node:v8";

import { fakeDeviceState, listThumbnails } from "../../../test/app/fakeDeviceState";
import { CAMERA_PHOTO } from "../../../test/app/inputs";
import { failOperations } from "../../../test/app/operations";
import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";

/** The name, the note, the hash and the evidence each contain the marker. Sizes vary with `index`. */
function buildMarkedCheck(index) {
  const marker = `<secret-${index}>`;
  const digest = createHash("sha256").update(marker).digest();
  return buildCheck({
    id: digest.toString("hex", 0, 18),
    fileName: marker.padEnd(digest[0] / 4, "x"),
    note: marker,
    sha256: digest.toString("hex", 6) + marker,
    evidence: [buildEvidence({ value: marker.padEnd(digest[1] * 3, "x") })],
  });
}

/** Searches the bytes of the database, the history index and every other stored value. */
function findStoredMarkers() {
  return new Set(
    serialize(fakeDeviceState.storage)
      .toString("latin1")
      .match(/<secret-\d+>/g),
  );
}

async function enterBackground() {
  fakeDeviceState.events.emit("appState", "background");
  await flushTasks();
}

/** Deletes enough checks that SQLite moves rows between pages. Returns the remaining markers. */
async function createStaleCopies() {
  const checks = Array.from({ length: 400 }, (_, index) => buildMarkedCheck(index));
  const app = await launchStores({ checks });
  checks.sort((first, second) => first.sha256.localeCompare(second.sha256));
  for (const { id } of checks.splice(0, 280)) await app.history.getState().deleteChecks([id]);
  expect(findStoredMarkers().size).toBeGreaterThan(checks.length);
  return new Set(checks.map((check) => check.fileName.replace(/x+$/, "")));
}

test.each([
  ["deleteChecks", ["<secret-1>"]],
  ["deleteAllChecks", []],
])("%s leaves nothing readable of the check", async (actionName, expectedMarkers) => {
  const checks = [buildMarkedCheck(0), buildMarkedCheck(1)];
  const app = await launchStores({ checks });

  await app.history.getState()[actionName]([checks[0].id]);

  expect(findStoredMarkers()).toEqual(new Set(expectedMarkers));
});

test("stale copies of deleted rows are removed when the app enters the background", async () => {
  const expectedMarkers = await createStaleCopies();

  await enterBackground();

  expect(findStoredMarkers()).toEqual(expectedMarkers);
});

test("the next launch removes stale copies that the previous process could not", async () => {
  const expectedMarkers = await createStaleCopies();
  const endFailure = failOperations(/^VACUUM/);
  await enterBackground();
  endFailure();

  await launchStores();

  expect(findStoredMarkers()).toEqual(expectedMarkers);
});

test("editing a note leaves nothing readable of its earlier text", async () => {
  const check = buildCheck({ note: "<secret-0>" });
  const app = await launchStores({ checks: [check] });

  await app.history.getState().saveNote(check.id, "A longer text than before");

  expect(findStoredMarkers()).toEqual(new Set());
});

test("setting keepThumbnails to false deletes the stored thumbnails", async () => {
  const app = await launchStores();
  await completeCheck(app, CAMERA_PHOTO);
  expect(listThumbnails()).toHaveLength(1);

  app.settings.setState({ keepThumbnails: false });
  await flushTasks();

  expect(listThumbnails()).toEqual([]);
});

test("stale copies of close-ups are removed after thumbnails are turned off", async () => {
  const checks = Array.from({ length: 100 }, (_, index) => {
    const { id } = buildMarkedCheck(index);
    const closeUpUri = `<secret-${index}>`.repeat(index % 60);
    return buildCheck({ id, previewDetails: { aspectRatio: 1, closeUpUri } });
  });
  const app = await launchStores({ checks });
  // A first note enlarges its row, so SQLite moves rows between pages. These sizes leave a copy.
  for (const [index, id] of checks
    .map((check) => check.id)
    .sort()
    .entries()) {
    await app.repository.saveNote(id, "x".repeat(index));
  }
  app.settings.setState({ keepThumbnails: false });
  await flushTasks();
  expect(findStoredMarkers().size).toBeGreaterThan(0);

  await enterBackground();

  expect(findStoredMarkers()).toEqual(new Set());
});
