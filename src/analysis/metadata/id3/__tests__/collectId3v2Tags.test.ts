import { zlibSync } from "fflate";

import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import {
  buildId3v2Frame,
  buildId3v2Tag,
  ID3_ENCODINGS,
  ID3_FLAGS,
} from "../../../../../test/builders/buildId3v2Tag";
import { buildMp3 } from "../../../../../test/builders/buildMp3";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { encodeUint32BE, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

const TITLE_CONTENT = joinBytes("\0Morning");

describe.each(ID3_ENCODINGS)("in the %s encoding", (encoding) => {
  test.each([
    ["TIT2", "TIT2"],
    ["COMM", "COMM"],
    ["COMM:note", "COMM"],
    ["TXXX:mood", "mood"],
    ["WXXX:home", "home"],
  ])("reads the frame %s under the key %s", async (frameName, key) => {
    const { values } = await parseMedia(buildMp3({ encoding, frames: { [frameName]: "Café" } }));

    expect(values).toEqual({ [key]: "Café" });
  });
});

describe.each([
  [2, "COM"],
  [3, "COMM"],
  [4, "COMM"],
])("in ID3v2.%i", (version, frameId) => {
  test("reads a frame of more than 127 bytes", async () => {
    const value = "x".repeat(300);

    const { fields } = await parseMedia(buildMp3({ version, frames: { [frameId]: value } }));

    expect(fields).toMatchObject([{ block: `ID3v2.${version}`, role: "comment", value }]);
  });

  test("reverses unsynchronisation", async () => {
    const frames = { [frameId]: "Moÿ" };
    const mp3 = buildMp3({ version, frames, encoding: "utf16", flags: ID3_FLAGS.unsynchronised });

    expect((await parseMedia(mp3)).values).toEqual(frames);
  });
});

test("reads UTF-16 with a big-endian byte order mark", async () => {
  const mp3 = buildMp3({ rawFrames: [buildId3v2Frame("TIT2", joinBytes("\x01\xfe\xff\0H\0i"))] });

  expect((await parseMedia(mp3)).values).toEqual({ TIT2: "Hi" });
});

test("reads a comment that lacks its description", async () => {
  const mp3 = buildMp3({ rawFrames: [buildId3v2Frame("COMM", joinBytes("\0engFirst take"))] });

  expect((await parseMedia(mp3)).values).toEqual({ COMM: "First take" });
});

test("reads a URL frame", async () => {
  const { fields } = await parseMedia(buildMp3({ frames: { WOAS: "https://example.com" } }));

  expect(fields).toMatchObject([{ key: "WOAS", role: "url", value: "https://example.com" }]);
});

test.each([
  [3, [0, 0, 0, 6, 0, 0, 0, 0, 0, 0]],
  [4, [0, 0, 0, 6, 1, 0]],
])("skips the extended header of ID3v2.%i", async (version, extendedHeader) => {
  const frames = { TIT2: "Morning" };
  const flags = ID3_FLAGS.extendedHeader;

  const { values } = await parseMedia(
    buildMp3({ version, flags, frames, rawFrames: [extendedHeader] }),
  );

  expect(values).toEqual(frames);
});

test("reads an ID3v2.4 frame whose size is not syncsafe", async () => {
  const title = "x".repeat(300);
  const plainSizeFrame = buildId3v2Frame("TIT2", joinBytes("\0", title), 3);

  const { values } = await parseMedia(
    buildMp3({ rawFrames: [plainSizeFrame], frames: { TPE1: "Ada" } }),
  );

  expect(values).toEqual({ TIT2: title, TPE1: "Ada" });
});

test.each([
  [3, 0x80],
  [4, 0x09],
])("inflates a compressed frame of ID3v2.%i", async (version, flags) => {
  const data = joinBytes(encodeUint32BE(TITLE_CONTENT.length), zlibSync(TITLE_CONTENT));
  const mp3 = buildMp3({ version, rawFrames: [buildId3v2Frame("TIT2", data, version, flags)] });

  expect((await parseMedia(mp3)).values).toEqual({ TIT2: "Morning" });
});

test("reads XMP from a PRIV frame", async () => {
  const frame = buildId3v2Frame(
    "PRIV",
    joinBytes("XMP\0", buildXmp({ "xmp:CreatorTool": "Mixer" })),
  );

  const { values } = await parseMedia(buildMp3({ rawFrames: [frame] }));

  expect(values).toEqual({ "xmp:CreatorTool": "Mixer" });
});

test.each(["application/c2pa", "application/x-c2pa-manifest-store"])(
  "extracts the manifest store from a GEOB frame of type %s",
  async (mimeType) => {
    const frame = buildId3v2Frame("GEOB", joinBytes(`\0${mimeType}\0name\0description\0store`));

    const { manifestStore } = await parseMedia(buildMp3({ rawFrames: [frame] }));

    expect(manifestStore.parts).toEqual([joinBytes("store")]);
  },
);

test("ignores a GEOB frame of another type", async () => {
  const frame = buildId3v2Frame("GEOB", joinBytes("\0application/octet-stream\0\0cues\0data"));

  expect((await parseMedia(buildMp3({ rawFrames: [frame] }))).manifestStore).toBeUndefined();
});

test("reads consecutive tags", async () => {
  const mp3 = joinBytes(
    buildId3v2Tag({ frames: { TPE1: "Ada" } }),
    buildMp3({ frames: { TIT2: "Morning" } }),
  );

  expect((await parseMedia(mp3)).values).toEqual({ TPE1: "Ada", TIT2: "Morning" });
});

test("skips only the malformed frame", async () => {
  const unknownEncodingFrame = buildId3v2Frame("TIT2", joinBytes("\x09Morning"));

  const media = await parseMedia(
    buildMp3({ rawFrames: [unknownEncodingFrame], frames: { TPE1: "Ada" } }),
  );

  expect(media).toMatchObject({
    values: { TPE1: "Ada" },
    skipped: [{ part: "ID3v2.4", cause: "malformed" }],
  });
});

test("skips cover art without reading it", async () => {
  const picture = buildId3v2Frame("APIC", new Uint8Array(2_000_000));

  const media = await parseMedia(buildMp3({ rawFrames: [picture], frames: { TPE1: "Ada" } }));

  expect(media.values).toEqual({ TPE1: "Ada" });
  expect(media.bytesRead).toBeLessThan(100_000);
});

test.each([2, 3, 4])("throws only input errors for a corrupt ID3v2.%i tag", async (version) => {
  const frames =
    version === 2 ? { COM: "a", "TXX:b": "c" } : { COMM: "a", "TXXX:b": "c", "WXXX:d": "e" };
  const mp3 = buildMp3({ version, frames, encoding: "utf16", manifestStore: joinBytes("store") });

  await assertThrowsOnlyInputErrors(mp3, parseMedia);
});
