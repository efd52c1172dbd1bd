import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildId3v2Tag, ID3_FLAGS } from "../../../../../test/builders/buildId3v2Tag";
import {
  buildMpegFrame,
  buildMpegFrames,
  MPEG_FORMATS,
} from "../../../../../test/builders/buildMp3";
import { buildMp4 } from "../../../../../test/builders/buildMp4";
import { buildWav } from "../../../../../test/builders/buildWav";
import { encodeUint32BE, encodeUint32LE, joinBytes } from "../../../../../test/builders/joinBytes";
import { padBytes } from "../../../../../test/builders/padBytes";
import { parseMedia } from "../../../../../test/parseMedia";
import { FileRejectedError } from "../../../errors";

const SIDE_INFO = new Uint8Array(17);
const ID3V1_TAG = joinBytes("TAG", padBytes("Morning", 94), padBytes("First take", 29), [7, 0]);
const LYRICS3_TAG = "LYRICSBEGIN000011LYRICS200";

function buildApeTag(key, value, itemFlags = 0) {
  const item = joinBytes(
    encodeUint32LE(value.length),
    encodeUint32LE(itemFlags),
    `${key}\0`,
    value,
  );
  const footer = joinBytes(
    "APETAGEX",
    encodeUint32LE(2000),
    encodeUint32LE(item.length + 32),
    encodeUint32LE(1),
  );
  return joinBytes(item, padBytes(footer, 32));
}

test.each(Object.keys(MPEG_FORMATS))("describes an untagged %s stream", async (formatName) => {
  const { description } = await parseMedia(buildMpegFrames(125, MPEG_FORMATS[formatName]));

  expect(description).toEqual({
    format: "mp3",
    mediaType: "audio",
    mimeType: "audio/mpeg",
    durationSec: 3,
  });
});

test.each([
  ["padding", new Uint8Array(10_000)],
  ["unknown data with a false sync word", joinBytes("junk\xff\xfb\x90\x01junk")],
])("finds the first frame after %s", async (_, prefix) => {
  const { description } = await parseMedia(joinBytes(prefix, buildMpegFrames(125)));

  expect(description.durationSec).toBe(3);
});

test.each([
  ["Xing", joinBytes(SIDE_INFO, "Xing", encodeUint32BE(1), encodeUint32BE(500))],
  ["VBRI", joinBytes(new Uint8Array(32), padBytes("VBRI", 14), encodeUint32BE(500))],
])("takes the duration from a %s header", async (_, header) => {
  const { description } = await parseMedia(joinBytes(buildMpegFrame(header), buildMpegFrames(3)));

  expect(description.durationSec).toBe(12);
});

test("counts every part of a concatenated file in the duration", async () => {
  const header = joinBytes(
    SIDE_INFO,
    "Info",
    encodeUint32BE(3),
    encodeUint32BE(125),
    encodeUint32BE(125 * 96),
  );
  const part = joinBytes(buildMpegFrame(header), buildMpegFrames(124));

  expect((await parseMedia(joinBytes(part, part))).description.durationSec).toBe(6);
});

test("reads an ID3v1.1 tag", async () => {
  const { values } = await parseMedia(joinBytes(buildMpegFrames(3), ID3V1_TAG));

  expect(values).toEqual({ Title: "Morning", Comment: "First take" });
});

test("reads an APE tag before Lyrics3 and ID3v1 tags", async () => {
  const mp3 = joinBytes(buildMpegFrames(3), buildApeTag("Artist", "Ada"), LYRICS3_TAG, ID3V1_TAG);

  expect((await parseMedia(mp3)).values.Artist).toBe("Ada");
});

test("skips a binary APE item", async () => {
  const mp3 = joinBytes(buildMpegFrames(3), buildApeTag("Cover Art (Front)", "cover.jpg", 2));

  expect((await parseMedia(mp3)).fields).toEqual([]);
});

test.each([
  ["wav", buildWav({ info: { AIGC: "{}" } })],
  ["m4a", buildMp4({ handlerType: "soun", keys: { AIGC: "{}" } })],
])("reads a %s file behind an ID3v2 tag", async (format, file) => {
  const media = await parseMedia(joinBytes(buildId3v2Tag({ frames: { TPE1: "Ada" } }), file));

  expect(media).toMatchObject({ description: { format }, values: { TPE1: "Ada", AIGC: "{}" } });
});

test("reads an ID3v2.4 tag at the end of the file", async () => {
  const tag = buildId3v2Tag({ frames: { TPE1: "Ada" }, flags: ID3_FLAGS.footer });

  expect((await parseMedia(joinBytes(buildMpegFrames(3), tag))).values).toEqual({ TPE1: "Ada" });
});

test.each([
  [
    "UTF-16 text, whose byte order mark is a sync word",
    Buffer.from(`\ufeff${"text ".repeat(500)}`, "utf16le"),
  ],
  ["a single frame header", joinBytes(buildMpegFrames(1), "text ".repeat(100))],
  ["a tag before other data", joinBytes(buildId3v2Tag({}), "text ".repeat(1000))],
  ["frames after an unknown header", joinBytes("header ".repeat(500), buildMpegFrames(125))],
  ["frames in packets", joinBytes(...new Array(50).fill(joinBytes("packet", buildMpegFrames(10))))],
])("rejects %s", async (_, bytes) => {
  await expect(parseMedia(bytes)).rejects.toThrow(FileRejectedError);
});

test("throws only input errors for corrupt data", async () => {
  const summary = buildMpegFrame(
    joinBytes(SIDE_INFO, "Xing", encodeUint32BE(5), encodeUint32BE(2)),
  );
  const appendedTag = buildId3v2Tag({ frames: { TPE1: "Ada" }, flags: ID3_FLAGS.footer });
  const trailingTags = joinBytes(appendedTag, buildApeTag("Artist", "Ada"), LYRICS3_TAG, ID3V1_TAG);

  await assertThrowsOnlyInputErrors(
    joinBytes(summary, buildMpegFrames(2), trailingTags),
    parseMedia,
  );
});
