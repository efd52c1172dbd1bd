import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildOgg, OGG_CODECS } from "../../../../../test/builders/buildOgg";
import { encodeUint32BE, joinBytes } from "../../../../../test/builders/joinBytes";
import { padBytes } from "../../../../../test/builders/padBytes";
import { parseMedia } from "../../../../../test/parseMedia";
import { FileRejectedError } from "../../../errors";

describe.each(Object.entries(OGG_CODECS))("with a %s stream", (_, codec) => {
  test("describes the file", async () => {
    const { description } = await parseMedia(buildOgg({ codec }));

    expect(description).toEqual({
      format: "ogg",
      mediaType: "audio",
      mimeType: "audio/ogg",
      durationSec: 2,
    });
  });

  test("reads the comments", async () => {
    const comments = { ARTIST: "Ada" };

    expect((await parseMedia(buildOgg({ codec, comments }))).values).toEqual(comments);
  });
});

test("reads a comment that spans pages", async () => {
  const comments = { workflow: "0123456789".repeat(15_000) };

  expect((await parseMedia(buildOgg({ comments }))).values).toEqual(comments);
});

test("extracts a manifest store that spans pages of its own stream", async () => {
  const bytes = joinBytes("0123456789".repeat(7000));

  expect((await parseMedia(buildOgg({ manifestStore: bytes }))).manifestStore.parts).toEqual([
    bytes,
  ]);
});

test("reads only the page headers of cover art", async () => {
  const comments = { METADATA_BLOCK_PICTURE: "A".repeat(2_000_000), ARTIST: "Ada" };

  const media = await parseMedia(buildOgg({ comments }));

  expect(media.values).toEqual({ ARTIST: "Ada" });
  expect(media.bytesRead).toBeLessThan(250_000);
});

test("rejects a file without a supported audio stream", async () => {
  const ogg = buildOgg({ codec: { identification: joinBytes("unknown"), commentPrefix: "" } });

  await expect(parseMedia(ogg)).rejects.toThrow(FileRejectedError);
});

test("describes a Theora stream as video", async () => {
  const size = [640, 360].flatMap((length) => encodeUint32BE(length).slice(1));
  const header = joinBytes(
    padBytes("\x80theora", 14),
    size,
    [0, 0],
    encodeUint32BE(25),
    encodeUint32BE(1),
  );
  // With this shift, the last granule position, 96,000, is key frame 1,500.
  const granuleShift = 6;
  const identification = joinBytes(padBytes(header, 41), [granuleShift << 5]);

  const { description } = await parseMedia(
    buildOgg({ codec: { identification, commentPrefix: "\x81theora" } }),
  );

  expect(description).toMatchObject({
    mediaType: "video",
    width: 640,
    height: 360,
    durationSec: 60,
  });
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(
    buildOgg({ comments: { ARTIST: "Ada" }, manifestStore: joinBytes("store") }),
    parseMedia,
  );
});
