import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildId3v2Tag } from "../../../../../test/builders/buildId3v2Tag";
import { buildInfoList, buildRiffChunk } from "../../../../../test/builders/buildRiffChunk";
import { buildWav, WAV_SAMPLE_RATE } from "../../../../../test/builders/buildWav";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { encodeUint32LE, joinBytes } from "../../../../../test/builders/joinBytes";
import { padBytes } from "../../../../../test/builders/padBytes";
import { createSparseSource } from "../../../../../test/createSparseSource";
import { parseMedia } from "../../../../../test/parseMedia";
import { FileRejectedError } from "../../../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../../../limits";

const ONE_SECOND = new Uint8Array(2 * WAV_SAMPLE_RATE);
const UNKNOWN_SIZE = 0xffffffff;
const LABEL = '{"Label":"1"}';
const ID3_TAG = buildId3v2Tag({ frames: { TPE1: "Ada" } });

test("describes the file", async () => {
  const { description } = await parseMedia(buildWav({ samples: ONE_SECOND }));

  expect(description).toEqual({
    format: "wav",
    mediaType: "audio",
    mimeType: "audio/wav",
    durationSec: 1,
  });
});

test.each([
  ["an INFO list", buildInfoList({ ISFT: "Mixer", ICMT: "Café" }), { ISFT: "Mixer", ICMT: "Café" }],
  [
    "a bext chunk",
    buildRiffChunk("bext", padBytes("Take 1", 256), "Recorder"),
    { Description: "Take 1", Originator: "Recorder" },
  ],
  ["an id3 chunk", buildRiffChunk("id3 ", ID3_TAG), { TPE1: "Ada" }],
  ["an ID3 chunk", buildRiffChunk("ID3 ", ID3_TAG), { TPE1: "Ada" }],
  ["an ID3v2 tag outside any chunk", ID3_TAG, { TPE1: "Ada" }],
  [
    "a _PMX chunk",
    buildRiffChunk("_PMX", buildXmp({ "xmp:CreatorTool": "Mixer" })),
    { "xmp:CreatorTool": "Mixer" },
  ],
  ["an unknown text chunk", buildRiffChunk("AIGC", LABEL), { AIGC: LABEL }],
])("reads %s", async (_, chunk, expectedValues) => {
  expect((await parseMedia(buildWav({ chunks: [chunk] }))).values).toEqual(expectedValues);
});

test("extracts the manifest store", async () => {
  const { manifestStore } = await parseMedia(buildWav({ manifestStore: joinBytes("store") }));

  expect(manifestStore.parts).toEqual([joinBytes("store")]);
});

test("reads a chunk after odd-length data that lacks its padding byte", async () => {
  const wav = buildWav({
    samples: new Uint8Array(81),
    chunks: [buildInfoList({ ICMT: "x".repeat(40) })],
  });

  expect((await parseMedia(wav)).values).toEqual({ ICMT: "x".repeat(40) });
});

describe.each([0, UNKNOWN_SIZE])("with a data size of %i", (dataSize) => {
  test("counts the samples to the end of the file", async () => {
    const { description } = await parseMedia(buildWav({ samples: ONE_SECOND, dataSize }));

    expect(description.durationSec).toBe(1);
  });

  test("finds the chunks after the samples", async () => {
    const chunks = [buildRiffChunk("AIGC", LABEL), buildInfoList({ ISFT: "Mixer" })];

    const { values } = await parseMedia(buildWav({ samples: ONE_SECOND, dataSize, chunks }));

    expect(values).toEqual({ AIGC: LABEL, ISFT: "Mixer" });
  });
});

test("takes the data size of an RF64 file from ds64", async () => {
  const wav = buildWav({
    leadingChunks: [
      buildRiffChunk("ds64", new Uint8Array(8), padBytes(encodeUint32LE(ONE_SECOND.length), 20)),
    ],
    samples: ONE_SECOND,
    dataSize: UNKNOWN_SIZE,
    chunks: [buildRiffChunk("note", "Take 1")],
  });

  const media = await parseMedia(joinBytes("RF64", wav.subarray(4)));

  expect(media).toMatchObject({ description: { durationSec: 1 }, values: { note: "Take 1" } });
});

test("skips only a chunk that exceeds the limit", async () => {
  const wav = buildWav({
    info: { ISFT: "Mixer" },
    manifestStore: new Uint8Array(MAX_METADATA_BLOCK_BYTES + 2),
  });

  expect(await parseMedia(wav)).toMatchObject({
    values: { ISFT: "Mixer" },
    skipped: [{ part: "C2PA", cause: "too_large" }],
  });
});

test.each([500_000_000, UNKNOWN_SIZE])(
  "reads under 1 MB of 500 MB with a data size of %i",
  async (dataSize) => {
    const header = buildWav({ samples: new Uint8Array(0), dataSize });

    const media = await parseMedia(
      createSparseSource([header, 500_000_000, buildRiffChunk("AIGC", LABEL)]),
    );

    expect(media.values).toEqual({ AIGC: LABEL });
    expect(media.bytesRead).toBeLessThan(1_000_000);
  },
);

test("rejects a file without a format chunk", async () => {
  await expect(
    parseMedia(buildRiffChunk("RIFF", "WAVE", buildRiffChunk("data", "samples"))),
  ).rejects.toThrow(FileRejectedError);
});

test("throws only input errors for corrupt data", async () => {
  const chunks = [buildRiffChunk("id3 ", ID3_TAG), buildRiffChunk("bext", "Take 1")];
  const leadingChunks = [buildRiffChunk("ds64", new Uint8Array(28))];
  const wav = buildWav({
    samples: new Uint8Array(8),
    info: { ISFT: "Mixer" },
    leadingChunks,
    chunks,
    manifestStore: joinBytes("store"),
  });

  await assertThrowsOnlyInputErrors(wav, parseMedia);
});
