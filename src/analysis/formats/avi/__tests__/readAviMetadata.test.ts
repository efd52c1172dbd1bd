import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildAvi } from "../../../../../test/builders/buildAvi";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

test("describes the video stream", async () => {
  const { description } = await parseMedia(buildAvi());

  expect(description).toMatchObject({
    format: "avi",
    mediaType: "video",
    width: 640,
    height: 360,
    durationSec: 2,
  });
});

test("describes a file without a video stream as audio", async () => {
  expect((await parseMedia(buildAvi({ streamType: "auds" }))).description.mediaType).toBe("audio");
});

test("reads an INFO list after the media data", async () => {
  const info = { AIGC: '{"Label":"1"}' };

  expect((await parseMedia(buildAvi({ info }))).values).toEqual(info);
});

test("extracts the manifest store", async () => {
  const { manifestStore } = await parseMedia(buildAvi({ manifestStore: joinBytes("store") }));

  expect(manifestStore.parts).toEqual([joinBytes("store")]);
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(buildAvi({ info: { ISFT: "Editor" } }), parseMedia);
});
