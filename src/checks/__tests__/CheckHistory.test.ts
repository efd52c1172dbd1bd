import { createFakeServices } from "../../../test/app/createFakeServices";
import {
  fakeDeviceState,
  listThumbnails,
  writeTemporaryFile,
} from "../../../test/app/fakeDeviceState";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { failOperations } from "../../../test/app/operations";
import { buildCheck } from "../../../test/builders/buildCheck";
import { getThumbnailPaths } from "../Check";
import { createCheckHistory } from "../CheckHistory";
import { openRepository } from "./openRepository";

const PICTURE_DATA = {
  thumbnailPath: "check.jpg",
  previewDetails: { aspectRatio: 1.5, closeUpUri: "data:image/jpeg;base64,AAAA" },
  waveform: [0.5],
  spectrum: { size: 1, magnitudes: Uint8Array.of(7) },
};
const NO_PICTURE_DATA = {
  thumbnailPath: null,
  previewDetails: null,
  waveform: null,
  spectrum: null,
};

async function openHistory(checks, keepThumbnails = true) {
  const history = createCheckHistory(
    await openRepository(),
    createFakeServices().thumbnails,
    () => {},
  );
  const previewUri = writeTemporaryFile("preview");
  for (const check of checks) {
    await history.saveCheck(check, { previewUri, isFreeCheck: false, keepThumbnails });
  }
  return history;
}

test("deleting a check also deletes the thumbnail that Deep Detection replaced", async () => {
  const { preview, pixelFinding } = getThumbnailPaths("video");
  const history = await openHistory([
    buildCheck({ id: "video", thumbnailPath: preview }),
    buildCheck({ id: "video", thumbnailPath: pixelFinding }),
  ]);

  await history.deleteChecks(["video"]);

  expect(listThumbnails()).toEqual([]);
});

test("deleting all thumbnails also deletes waveforms and spectra", async () => {
  const history = await openHistory([buildCheck(PICTURE_DATA)]);

  await history.deleteAllThumbnails();

  expect(await selectStoredRows("SELECT * FROM checks")).toMatchObject([NO_PICTURE_DATA]);
  expect(listThumbnails()).toEqual([]);
});

test("with thumbnails off, a check is saved without picture, waveform or spectrum", async () => {
  await openHistory([buildCheck(PICTURE_DATA)], false);

  expect(await selectStoredRows("SELECT * FROM checks")).toMatchObject([NO_PICTURE_DATA]);
  expect(listThumbnails()).toEqual([]);
});

describe("with a saved thumbnail", () => {
  const check = buildCheck({ id: "photo", thumbnailPath: getThumbnailPaths("photo").preview });

  test.each(["deleteChecks", "deleteAllChecks"])("a failed %s keeps the file", async (action) => {
    const history = await openHistory([check]);
    failOperations(/^DELETE FROM checks/);

    await expect(history[action]([check.id])).rejects.toThrow();

    expect(listThumbnails()).toEqual([check.thumbnailPath]);
  });

  test("repairHistory deletes the file that a deletion could not", async () => {
    const history = await openHistory([check]);
    const endFailure = failOperations(/deleteThumbnails/);
    await history.deleteChecks([check.id]);
    endFailure();

    await history.repairHistory({ keepThumbnails: true });

    expect(listThumbnails()).toEqual([]);
  });

  test("repairHistory keeps the file of a replaced check", async () => {
    const history = await openHistory([check, check]);

    await history.repairHistory({ keepThumbnails: true });

    expect(listThumbnails()).toEqual([check.thumbnailPath]);
  });
});

test("saving a blank note removes the note", async () => {
  const history = await openHistory([buildCheck({ id: "photo", note: "From the seller" })]);

  await history.saveNote("photo", " \n");

  expect(await selectStoredRows("SELECT note FROM checks")).toEqual([{ note: null }]);
});

test("repairHistory deletes the file names in the index of storage format 1", async () => {
  fakeDeviceState.storage.keyValuesById["history-index"] = {
    recentChecks: '[{"fileName":"old.jpg"}]',
  };
  const history = await openHistory([]);

  await history.repairHistory({ keepThumbnails: true });

  expect(JSON.stringify(fakeDeviceState.storage.keyValuesById)).not.toContain("old.jpg");
});
