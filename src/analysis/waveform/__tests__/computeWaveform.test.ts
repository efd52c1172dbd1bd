import { assertThrowsOnlyInputErrors } from "../../../../test/assertThrowsOnlyInputErrors";
import { buildAiff, buildCaf } from "../../../../test/builders/buildAudioFiles";
import { buildMpegFrame } from "../../../../test/builders/buildMp3";
import { buildOgg, OGG_CODECS } from "../../../../test/builders/buildOgg";
import { buildWav } from "../../../../test/builders/buildWav";
import {
  encodeUint16BE,
  encodeUint16LE,
  encodeUint32BE,
  encodeUint32LE,
  joinBytes,
} from "../../../../test/builders/joinBytes";
import { padBytes } from "../../../../test/builders/padBytes";
import { createSparseSource } from "../../../../test/createSparseSource";
import { parseMedia } from "../../../../test/parseMedia";
import { createMemorySource } from "../../bytes/ByteSource";
import { createBufferedSource } from "../../bytes/createBufferedSource";
import { computeWaveform } from "../computeWaveform";
import { packBits } from "./packBits";

const BAR_COUNT = 4;
const ENVELOPE = [0, 0.25, 1, 0.5];
const SAMPLES_PER_BAR = 1600;
const FRAMES_PER_BAR = 10;

async function computeFileWaveform(bytes) {
  const { description } = await parseMedia(bytes);
  return computeWaveform(createMemorySource(bytes), description, BAR_COUNT);
}

/** A square wave that follows ENVELOPE, from -1 to 1. */
function buildSamples(encodeSample) {
  const samples = ENVELOPE.flatMap((level) =>
    Array.from({ length: SAMPLES_PER_BAR }, (_, index) => (index % 2 ? level : -level)),
  );
  return joinBytes(...samples.map(encodeSample));
}

/** The MPEG-1 frames of one bar, with one scale factor for all low bands. */
function buildBar({
  globalGain = 200,
  huffmanTable = 1,
  scaleFactor = 0,
  dataBitCount = 100,
  frameCount = FRAMES_PER_BAR,
}) {
  const sideInfo = packBits(
    [0, 18], // reservoir length, private bits, scale factor selection
    [dataBitCount, 12],
    [1, 9], // big value count
    [globalGain, 8],
    [14, 4], // selects scale factors of four bits
    [0, 1], // window switching
    [huffmanTable, 5],
  );
  const frame = buildMpegFrame(
    joinBytes(padBytes(sideInfo, 17), Array(6).fill(scaleFactor * 0x11)),
  );
  return joinBytes(...Array(frameCount).fill(frame));
}

describe("for WAV", () => {
  test.each([
    ["8-bit", { bitsPerSample: 8 }, (sample) => [128 + sample * 64]],
    ["16-bit", { bitsPerSample: 16 }, (sample) => encodeUint16LE(sample * 2 ** 14)],
    ["24-bit", { bitsPerSample: 24 }, (sample) => encodeUint32LE(sample * 2 ** 22).slice(0, 3)],
    ["32-bit", { bitsPerSample: 32 }, (sample) => encodeUint32LE(sample * 2 ** 30)],
    [
      "floating-point",
      { formatTag: 3, bitsPerSample: 32 },
      (sample) => new Uint8Array(Float32Array.of(sample).buffer),
    ],
    ["right-channel", { channelCount: 2 }, (sample) => [0, 0, ...encodeUint16LE(sample * 2 ** 14)]],
  ])("follows the envelope of %s samples", async (_, format, encodeSample) => {
    const wav = buildWav({ ...format, samples: buildSamples(encodeSample) });

    expect(await computeFileWaveform(wav)).toEqual(ENVELOPE);
  });

  test("is flat for silence", async () => {
    expect(await computeFileWaveform(buildWav())).toEqual([0, 0, 0, 0]);
  });

  test("reads under 4 MB of a 500 MB file", async () => {
    const header = buildWav({ samples: new Uint8Array(0), dataSize: 500_000_000 });
    const source = createBufferedSource(createSparseSource([header, 500_000_000]), async () => {});

    await computeWaveform(source, { format: "wav" }, BAR_COUNT);

    expect(source.bytesRead).toBeLessThan(4_000_000);
  });

  test("throws only input errors for corrupt data", async () => {
    await assertThrowsOnlyInputErrors(
      buildWav({ samples: new Uint8Array(32) }),
      computeFileWaveform,
    );
  });
});

test.each([
  ["AIFF", buildAiff, encodeUint16BE],
  [
    "little-endian AIFF",
    (options) => buildAiff({ ...options, compressionType: "sowt" }),
    encodeUint16LE,
  ],
  ["CAF", buildCaf, encodeUint16BE],
])("follows the envelope of %s", async (_, buildFile, encodeInteger) => {
  const file = buildFile({ samples: buildSamples((sample) => encodeInteger(sample * 2 ** 14)) });

  expect(await computeFileWaveform(file)).toEqual(ENVELOPE);
});

describe("for MP3", () => {
  test.each([
    ["globalGain", [188, 192, 200, 196], [0.125, 0.25, 1, 0.5]],
    ["scaleFactor", [6, 4, 0, 2], [0.125, 0.25, 1, 0.5]],
    ["huffmanTable", [1, 2, 16, 2], [0.0625, 0.125, 1, 0.125]],
    ["dataBitCount", [0, 100, 0, 100], [0, 1, 0, 1]],
  ])("follows the %s of the frames", async (parameterName, values, expectedWaveform) => {
    const mp3 = joinBytes(...values.map((value) => buildBar({ [parameterName]: value })));

    expect(await computeFileWaveform(mp3)).toEqual(expectedWaveform);
  });

  test("positions the bars by the seek table of a variable bit rate file", async () => {
    // The first half of the bytes holds the first quarter of the duration.
    const seekTable = Array.from({ length: 100 }, (_, percent) =>
      percent < 25 ? percent * 5 : 105 + percent,
    );
    const summary = joinBytes(
      [0xff, 0xfb, 0x54, 0xc0],
      new Uint8Array(17),
      "Xing",
      encodeUint32BE(4),
      seekTable,
    );
    const mp3 = joinBytes(
      padBytes(summary, 192),
      buildBar({ frameCount: 48 }),
      buildBar({ frameCount: 50, dataBitCount: 0 }),
    );

    expect(await computeFileWaveform(mp3)).toEqual([1, 0, 0, 0]);
  });

  test("throws only input errors for corrupt data", async () => {
    await assertThrowsOnlyInputErrors(buildBar({ frameCount: 4 }), computeFileWaveform);
  });
});

test.each([
  ["ADPCM", buildWav({ formatTag: 2 })],
  ["a WAV file without samples", buildWav({ samples: new Uint8Array(0) })],
  ["Vorbis", buildOgg({ codec: OGG_CODECS.Vorbis })],
  ["compressed AIFF", buildAiff({ compressionType: "ima4" })],
])("returns null for %s", async (_, bytes) => {
  expect(await computeFileWaveform(bytes)).toBeNull();
});
