import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildFlac } from "../../../../../test/builders/buildFlac";
import { buildId3v2Tag } from "../../../../../test/builders/buildId3v2Tag";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

test("describes the file", async () => {
  const { description } = await parseMedia(buildFlac());

  expect(description).toEqual({
    format: "flac",
    mediaType: "audio",
    mimeType: "audio/flac",
    durationSec: 2,
  });
});

test.each([
  ["the vendor", { vendor: "Encoder" }, { Vendor: "Encoder" }],
  ["a comment", { comments: { DESCRIPTION: "id=é" } }, { DESCRIPTION: "id=é" }],
])("reads %s", async (_, options, expectedValues) => {
  expect((await parseMedia(buildFlac(options))).values).toEqual(expectedValues);
});

test("reads a file whose manifest store is in a leading ID3v2 tag", async () => {
  const bytes = joinBytes("store");
  const flac = joinBytes(
    buildId3v2Tag({ manifestStore: bytes }),
    buildFlac({ comments: { ARTIST: "Ada" } }),
  );

  expect(await parseMedia(flac)).toMatchObject({
    description: { format: "flac" },
    values: { ARTIST: "Ada" },
    manifestStore: { parts: [bytes] },
  });
});

test("keeps the comments before a truncated one", async () => {
  const flac = buildFlac({ comments: { ARTIST: "Ada", TITLE: "Morning" } });

  expect(await parseMedia(flac.subarray(0, Buffer.from(flac).indexOf("Morning")))).toMatchObject({
    values: { ARTIST: "Ada" },
    skipped: [
      { part: "Vorbis comment", cause: "incomplete" },
      { part: "FLAC", cause: "incomplete" },
    ],
  });
});

test("skips cover art without reading it", async () => {
  const media = await parseMedia(
    buildFlac({ picture: new Uint8Array(2_000_000), comments: { ARTIST: "Ada" } }),
  );

  expect(media.values).toEqual({ ARTIST: "Ada" });
  expect(media.bytesRead).toBeLessThan(100_000);
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(
    buildFlac({ comments: { ARTIST: "Ada", TITLE: "Morning" } }),
    parseMedia,
  );
});
