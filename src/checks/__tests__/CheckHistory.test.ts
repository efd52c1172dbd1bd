import { createPhoneServices } from "../../../test/app/createPhoneServices";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { listThumbnails, writeTemporaryFile } from "../../../test/app/phone";
import { buildCheck } from "../../../test/builders/buildCheck";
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
