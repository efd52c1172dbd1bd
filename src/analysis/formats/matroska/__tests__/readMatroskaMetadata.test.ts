import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildMatroska } from "../../../../../test/builders/buildMatroska";
import { parseMedia } from "../../../../../test/parseMedia";

const TAGS = { COMMENT: "Café" };
const SEI = { uuid: "11111111-2222-3333-4444-555555555555", text: "encoder" };

test.each([
  ["webm", "webm", "video/webm"],
  ["matroska", "mkv", "video/x-matroska"],
])("describes a video of document type %s", async (docType, format, mimeType) => {
  const { description } = await parseMedia(buildMatroska({ docType }));

  expect(description).toEqual({
    format,
    mimeType,
    mediaType: "video",
    width: 640,
    height: 360,
    durationSec: 2,
  });
});

test("describes a file without a video track as audio", async () => {
  const { description } = await parseMedia(buildMatroska({ hasVideo: false }));

  expect(description).toMatchObject({ mediaType: "audio", mimeType: "audio/webm" });
});

test("reads the writing application", async () => {
  const { fields } = await parseMedia(buildMatroska({ writingApp: "Recorder" }));

  expect(fields).toMatchObject([{ key: "WritingApp", role: "software", value: "Recorder" }]);
});

test("follows the seek head to tags that are far from both ends", async () => {
  const { values } = await parseMedia(buildMatroska({ tags: TAGS, paddingLength: 1_000_000 }));

  expect(values).toEqual(TAGS);
});

test("finds tags after clusters of unknown size", async () => {
  expect((await parseMedia(buildMatroska({ tags: TAGS, isLive: true }))).values).toEqual(TAGS);
});

test("reads the duration of a live recording from its last block", async () => {
  const { description } = await parseMedia(buildMatroska({ isLive: true, clusterCount: 4 }));

  expect(description.durationSec).toBe(3.5);
});

test("reads SEI user data in the first frame", async () => {
  expect((await parseMedia(buildMatroska({ sei: SEI }))).values).toEqual({ [SEI.uuid]: SEI.text });
});

test.each([false, true])("skips 20,000 clusters when isLive is %s", async (isLive) => {
  const media = await parseMedia(buildMatroska({ tags: TAGS, clusterCount: 20_000, isLive }));

  expect(media.values).toEqual(TAGS);
  expect(media.bytesRead).toBeLessThan(100_000);
});

test("derives videoTiming from the default frame duration", async () => {
  const { videoTiming } = await parseMedia(buildMatroska({ frameRate: 25 }));

  expect(videoTiming).toEqual({ frameCount: 50, frameRate: 25 });
});

test.each([false, true])(
  "throws only input errors for corrupt data when isLive is %s",
  async (isLive) => {
    await assertThrowsOnlyInputErrors(buildMatroska({ tags: TAGS, sei: SEI, isLive }), parseMedia);
  },
);
