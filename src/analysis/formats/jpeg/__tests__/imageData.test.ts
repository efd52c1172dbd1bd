import { createHash } from "node:crypto";

import sharp from "sharp";

import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildJpeg } from "../../../../../test/builders/buildJpeg";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

const RAW_LAYOUT = { width: 301, height: 203, channels: 3 } as const;
const RESTART_INTERVAL_SEGMENT = "\xff\xdd\0\x04\0\x04";

function createNoise(length: number) {
  return createHash("shake128", { outputLength: length }).digest();
}

/** Noise above a flat area, which a progressive scan codes as runs of empty blocks. */
function encodeJpeg(options: sharp.JpegOptions, raw = RAW_LAYOUT) {
  const pixels = createNoise(raw.width * raw.height * raw.channels);
  return sharp(pixels.fill(0, Math.floor(pixels.length * 0.8)), { raw })
    .jpeg(options)
    .toBuffer();
}

describe.each([
  ["baseline", () => encodeJpeg({ quality: 95, chromaSubsampling: "4:4:4" })],
  ["subsampled", () => encodeJpeg({})],
  ["progressive", () => encodeJpeg({ progressive: true })],
  [
    "restart marker",
    async () =>
      buildJpeg({
        width: 32,
        height: 24,
        segments: [RESTART_INTERVAL_SEGMENT],
        scanData: "\0\xff\xd0\0\xff\xd1\0",
      }),
  ],
])("a %s JPEG", (_, buildFile) => {
  test("is complete without its EOI marker", async () => {
    const metadata = await parseMedia((await buildFile()).subarray(0, -2));

    expect(metadata).toMatchObject({ isIncomplete: false, skipped: [] });
  });

  test("is incomplete without the last byte of its scan", async () => {
    expect((await parseMedia((await buildFile()).subarray(0, -3))).isIncomplete).toBe(true);
  });
});

test("a progressive JPEG is incomplete without its last scan", async () => {
  const jpeg = await encodeJpeg({ progressive: true });
  const lastTableOffset = jpeg.lastIndexOf(Buffer.of(0xff, 0xc4));

  expect((await parseMedia(jpeg.subarray(0, lastTableOffset))).isIncomplete).toBe(true);
});

test("a motion photo is complete without a search of its scan or its video", async () => {
  const jpeg = buildJpeg({ scanData: new Uint8Array(1_000_000), trailer: createNoise(1_000_000) });

  const { isIncomplete, bytesRead } = await parseMedia(jpeg);

  expect(isIncomplete).toBe(false);
  expect(bytesRead).toBeLessThan(100_000);
});

test("lists an arithmetic-coded JPEG without EOI, whose blocks are not counted", async () => {
  const jpeg = Buffer.from(buildJpeg().subarray(0, -2));
  const arithmeticJpeg = joinBytes(jpeg.toString("latin1").replace("\xff\xc0", "\xff\xc9"));

  expect(await parseMedia(arithmeticJpeg)).toMatchObject({
    isIncomplete: false,
    skipped: [{ part: "JPEG", cause: "incomplete" }],
  });
});

test("throws only input errors for corrupt scans", async () => {
  const jpeg = await encodeJpeg({ progressive: true }, { ...RAW_LAYOUT, width: 16, height: 16 });

  await assertThrowsOnlyInputErrors(jpeg.subarray(0, -2), parseMedia);
});
