import { assertThrowsOnlyInputErrors } from "../../../../test/assertThrowsOnlyInputErrors";
import { buildAac, buildCaf } from "../../../../test/builders/buildAudioFiles";
import { buildBox, buildFullBox } from "../../../../test/builders/buildBox";
import { buildHandlerBox } from "../../../../test/builders/buildMp4Tags";
import { encodeUint32BE, joinBytes } from "../../../../test/builders/joinBytes";
import { padBytes } from "../../../../test/builders/padBytes";
import { createMemorySource } from "../../bytes/ByteSource";
import { computeWaveform } from "../computeWaveform";
import { packBits } from "./packBits";

const SILK_HEADER = 9 << 3;
const CELT_HEADER = 31 << 3;
const CLEAR_FLAG = [0, 1, 2];
const SET_FLAG = [1, 2, 2];

/** Range-codes `[low, high, total]` intervals as RFC 6716, section 5.1, does. */
function encodeIntervals(...intervals) {
  let value = 0n;
  let range = 2 ** 31;
  let byteCount = 4;
  for (const [low, high, total] of intervals) {
    const step = Math.floor(range / total);
    if (low > 0) value += BigInt(range - step * (total - low));
    range = low > 0 ? step * (high - low) : range - step * (total - high);
    for (; range <= 2 ** 23; byteCount++) [value, range] = [value * 256n, range * 256];
  }
  return Buffer.from((value * 2n).toString(16).padStart(2 * byteCount, "0"), "hex");
}

/** A voiced frame whose gain is `fineGain` steps, from 0 to 7, above a fixed one. */
function buildSilkFrame(fineGain) {
  const [voicedType, coarseGain] = [
    [98, 246, 256],
    [101, 195, 256],
  ];
  return encodeIntervals(SET_FLAG, CLEAR_FLAG, voicedType, coarseGain, [fineGain, fineGain + 1, 8]);
}

/** One band of codebook 1. Four steps of `globalGain` double the amplitude. */
function buildAacFrame(globalGain, bandCount = 1) {
  return packBits([0, 7], [globalGain, 8], [0, 4], [bandCount, 6], [0, 1], [1, 4], [1, 5], [0, 1]);
}

function buildOggOpus(packets) {
  const buildPage = (...parts) =>
    joinBytes(
      padBytes("OggS", 26),
      [parts.length],
      parts.map(({ length }) => length),
      ...parts,
    );
  return joinBytes(buildPage("OpusHead"), buildPage("OpusTags"), buildPage(...packets));
}

function buildWebmOpus(packets) {
  const blocks = packets.map((packet) =>
    joinBytes([0xa3, 0x84 + packet.length, 0x81, 0, 0, 0], packet),
  );
  const [segment, cluster] = ["\x18\x53\x80\x67\xff", "\x1f\x43\xb6\x75\xff"];
  return joinBytes(segment, "\x16\x54\xae\x6b\x8a\xae\x88\x86\x86A_OPUS", cluster, ...blocks);
}

function buildCafOpus(packets) {
  const TABLE_HEADER_SIZE = 24;
  const caf = buildCaf({ isCompressed: true, samples: joinBytes(...packets) });
  const table = joinBytes(
    caf.subarray(-TABLE_HEADER_SIZE),
    packets.map(({ length }) => length),
  );
  return joinBytes(caf.subarray(0, -TABLE_HEADER_SIZE - 4), encodeUint32BE(table.length), table);
}

function buildM4a(packets) {
  const buildTable = (type, ...values) => buildFullBox(type, values.flatMap(encodeUint32BE));
  const sampleTable = buildBox(
    "stbl",
    buildFullBox("stsd", encodeUint32BE(1), buildBox("mp4a")),
    buildTable("stsz", 0, packets.length, ...packets.map(({ length }) => length)),
    buildTable("stsc", 1, 1, packets.length, 1),
    buildTable("stco", 1, 8),
  );
  const media = buildBox("mdia", buildHandlerBox("soun"), buildBox("minf", sampleTable));
  return joinBytes(buildBox("mdat", ...packets), buildBox("moov", buildBox("trak", media)));
}

async function computeLevels(format, bytes, barCount = 3) {
  const levels = await computeWaveform(createMemorySource(bytes), { format }, barCount);
  return levels && levels.map((level) => Number(level.toFixed(1)));
}

const OPUS_PACKETS = [[], buildSilkFrame(7), buildSilkFrame(0)].map((frame) =>
  joinBytes([SILK_HEADER], frame),
);
const AAC_FRAMES = [buildAacFrame(150, 0), buildAacFrame(154), buildAacFrame(150)];

describe.each([
  ["ogg", buildOggOpus(OPUS_PACKETS)],
  ["webm", buildWebmOpus(OPUS_PACKETS)],
  ["caf", buildCafOpus(OPUS_PACKETS)],
  ["m4a", buildM4a(AAC_FRAMES)],
  ["aac", joinBytes(...AAC_FRAMES.map((frame) => buildAac(1, frame)))],
])("for %s", (format, file) => {
  test("follows the gains of the packets", async () => {
    expect(await computeLevels(format, file)).toEqual([0, 1, 0.5]);
  });

  test("throws only input errors for corrupt data", async () => {
    await assertThrowsOnlyInputErrors(file, (bytes) => computeLevels(format, bytes));
  });
});

test("averages the frames of one Opus packet", async () => {
  const frame = buildSilkFrame(7);
  const oneLoudOfFourFrames = joinBytes([SILK_HEADER | 3, 0x80 | 4, 0, 0, frame.length], frame);

  const ogg = buildOggOpus([OPUS_PACKETS[1], oneLoudOfFourFrames]);

  expect(await computeLevels("ogg", ogg, 2)).toEqual([1, 0.5]);
});

test("follows the band energies of CELT frames", async () => {
  const intraFrameFlags = [[0, 32767, 32768], CLEAR_FLAG, [0, 7, 8], [7, 8, 8]];
  const firstResidualOfOne = [7375, 11934, 32768];
  const frames = [
    [0xff, 0xfe],
    encodeIntervals(...intraFrameFlags, firstResidualOfOne),
    encodeIntervals(...intraFrameFlags),
  ];

  const ogg = buildOggOpus(frames.map((frame) => joinBytes([CELT_HEADER], frame)));

  expect(await computeLevels("ogg", ogg)).toEqual([0, 1, 0.5]);
});

test("returns null for frames that are not AAC-LC syntax", async () => {
  expect(await computeLevels("m4a", buildM4a(new Array(3).fill([0xff, 0xff])))).toBeNull();
});
