import { serialize } from "node:v8";

import { createPhoneServices } from "../../../test/app/createPhoneServices";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { listThumbnails, phone, writeTemporaryFile } from "../../../test/app/phone";
import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";
import { createCheckHistory } from "../CheckHistory";
import { getThumbnailPaths } from "../getThumbnailPaths";
import { openRepository } from "./openRepository";

const PICTURE_DATA = {
  thumbnailPath: "check.jpg",
  waveform: [0.5],
  spectrum: { size: 1, magnitudes: Uint8Array.of(7) },
};
const NO_PICTURE_DATA = { thumbnailPath: null, waveform: null, spectrum: null };

async function openHistory(checks, keepThumbnails = true) {
  const history = createCheckHistory(
    await openRepository(),
    createPhoneServices().thumbnails,
    () => {},
  );
  const previewUri = writeTemporaryFile("preview");
  for (const check of checks) {
    await history.saveCheck(check, { previewUri, isFreeCheck: false, keepThumbnails });
  }
  return history;
}

/** Enough checks to split SQLite's pages, with values that need overflow pages. */
function buildMarkedChecks() {
  return Array.from({ length: 120 }, (_, index) => {
    const marker = `<secret-${(index * 37) % 120}>`;
    return buildCheck({
      id: `check-${index}`,
      fileName: marker,
      sha256: marker.padEnd(64, "0"),
      evidence: [buildEvidence({ value: marker.repeat(index % 3 === 0 ? 400 : 3) })],
    });
  });
}

function listStoredMarkers() {
  return new Set(
    serialize(phone.storage)
      .toString("latin1")
      .match(/<secret-\d+>/g),
  );
}

test("deleted checks leave nothing readable in the database or the index", async () => {
  const checks = buildMarkedChecks();
  const history = await openHistory(checks);
  const expectedMarkers = new Set(checks.map((check) => check.fileName));

  for (const check of checks.filter((_, index) => index % 4 !== 0)) {
    await history.deleteCheck(check.id);
    expectedMarkers.delete(check.fileName);

    expect(listStoredMarkers()).toEqual(expectedMarkers);
  }
});

test("Clear all leaves nothing readable in the database or the index", async () => {
  const history = await openHistory(buildMarkedChecks());

  await history.deleteAllChecks();

  expect(listStoredMarkers()).toEqual(new Set());
});

test("deleting a check also deletes the thumbnail that Deep Detection replaced", async () => {
  const { preview, markedFrame } = getThumbnailPaths("video");
  const history = await openHistory([
    buildCheck({ id: "video", thumbnailPath: preview }),
    buildCheck({ id: "video", thumbnailPath: markedFrame }),
  ]);

  await history.deleteCheck("video");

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
