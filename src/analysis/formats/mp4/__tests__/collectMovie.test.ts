import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildBox, buildC2paBox } from "../../../../../test/builders/buildBox";
import { buildFragment, buildMovieBox, buildMp4 } from "../../../../../test/builders/buildMp4";
import { encodeUint32BE, joinBytes } from "../../../../../test/builders/joinBytes";
import { createSparseSource } from "../../../../../test/createSparseSource";
import { parseMedia } from "../../../../../test/parseMedia";
import { FileRejectedError } from "../../../errors";

const TAGS = { "©too": "Editor" };
const SEI = { uuid: "11111111-2222-3333-4444-555555555555", text: "encoder" };
const LARGE_FILE_SIZE = 500_000_000;

test.each([
  ["isom", "vide", "mp4", "video", "video/mp4"],
  ["M4V ", "vide", "mp4", "video", "video/mp4"],
  ["M4A ", "vide", "mp4", "video", "video/mp4"],
  ["isom", "soun", "m4a", "audio", "audio/mp4"],
  ["3gp4", "vide", "3gp", "video", "video/3gpp"],
  ["3gp4", "soun", "3gp", "audio", "audio/3gpp"],
  ["qt  ", "vide", "mov", "video", "video/quicktime"],
  [null, "vide", "mov", "video", "video/quicktime"],
])(
  "describes the brand %j with a %s track as %s %s",
  async (brand, handlerType, format, mediaType, mimeType) => {
    const { description } = await parseMedia(buildMp4({ brand, handlerType }));

    expect(description).toMatchObject({ format, mediaType, mimeType });
  },
);

test("reads the size and the duration", async () => {
  const properties = { width: 1280, height: 720, durationSec: 7.5 };

  expect((await parseMedia(buildMp4(properties))).description).toMatchObject(properties);
});

test("applies the track's rotation to the size", async () => {
  const { description } = await parseMedia(
    buildMp4({ width: 1280, height: 720, isQuarterTurned: true }),
  );

  expect(description).toMatchObject({ width: 720, height: 1280 });
});

test.each([3, 100])(
  "reads the duration of %i fragments from the last one",
  async (fragmentCount) => {
    expect((await parseMedia(buildMp4({ fragmentCount }))).description.durationSec).toBe(
      fragmentCount,
    );
  },
);

test("skips only a malformed track", async () => {
  const mp4 = buildMp4({ tags: TAGS, movieBoxes: [buildBox("trak")] });

  expect(await parseMedia(mp4)).toMatchObject({
    values: TAGS,
    skipped: [{ part: "MP4 trak", cause: "malformed" }],
  });
});

test("skips 500 MB of media data with a 64-bit size", async () => {
  const header = joinBytes(
    encodeUint32BE(1),
    "mdat",
    encodeUint32BE(0),
    encodeUint32BE(16 + LARGE_FILE_SIZE),
  );
  const movie = buildMovieBox({ tags: TAGS }, { offset: 16, length: 5_000_000 });

  const media = await parseMedia(createSparseSource([header, LARGE_FILE_SIZE, movie]));

  expect(media.values).toEqual(TAGS);
  expect(media.bytesRead).toBeLessThan(100_000);
});

test.each([450, 5000])(
  "reads under 4 MB to reach a box after %i fragments",
  async (fragmentCount) => {
    const dataLength = Math.floor(LARGE_FILE_SIZE / fragmentCount);
    const fragment = joinBytes(
      buildFragment(0, new Uint8Array(0)),
      encodeUint32BE(8 + dataLength),
      "mdat",
    );
    const fragments = Array(fragmentCount).fill([fragment, dataLength]).flat();
    const store = buildBox("jumb", "store");

    const media = await parseMedia(
      createSparseSource([buildMovieBox({}), ...fragments, buildC2paBox(store)]),
    );

    expect(media.manifestStore.parts).toEqual([store]);
    expect(media.bytesRead).toBeLessThan(4_000_000);
  },
);

test.each([
  ["a recording that ends before its moov box", buildBox("mdat", "samples")],
  ["a movie without video or audio", buildMp4({ handlerType: "text" })],
  ["a Canon raw photo", buildMp4({ brand: "crx " })],
])("rejects %s", async (_, bytes) => {
  await expect(parseMedia(bytes)).rejects.toThrow(FileRejectedError);
});

test.each([
  ["msf1", "heic"],
  ["avis", "avif"],
])("describes an image sequence of brand %s as %s", async (brand, format) => {
  const { description } = await parseMedia(buildMp4({ brand, handlerType: "pict" }));

  expect(description).toMatchObject({ format, mediaType: "image", width: 640, height: 360 });
});

test.each([
  ["a movie", { frameCount: 121, durationSec: 121 / 24 }, { frameCount: 121, frameRate: 24 }],
  ["a fragmented movie", { fragmentCount: 3 }, { frameCount: 3, frameRate: 1 }],
])("reads the videoTiming of %s", async (_, options, expectedTiming) => {
  expect((await parseMedia(buildMp4(options))).videoTiming).toEqual(expectedTiming);
});

test.each([
  [3_850_070_400, "2026-01-01T00:00:00.000Z"],
  [0, undefined],
])("reads a creation time of %i as %s", async (creationTime, expectedTime) => {
  expect((await parseMedia(buildMp4({ creationTime }))).creationTime).toBe(expectedTime);
});

test.each([0, 2])(
  "throws only input errors for a corrupt movie with %i fragments",
  async (fragmentCount) => {
    const mp4 = buildMp4({ fragmentCount, tags: TAGS, keys: { AIGC: "{}" }, sei: SEI });

    await assertThrowsOnlyInputErrors(mp4, parseMedia);
  },
);
