import { analyzeBytes } from "../../../../test/analyzeBytes";
import { buildAac, buildAiff, buildAmr, buildCaf } from "../../../../test/builders/buildAudioFiles";
import { buildAvi } from "../../../../test/builders/buildAvi";
import { buildBmp } from "../../../../test/builders/buildBmp";
import { buildBox } from "../../../../test/builders/buildBox";
import { buildTiff } from "../../../../test/builders/buildExif";
import { buildFlac, buildFlacFrame } from "../../../../test/builders/buildFlac";
import { buildGif } from "../../../../test/builders/buildGif";
import { buildHeif } from "../../../../test/builders/buildHeif";
import { buildId3v2Tag } from "../../../../test/builders/buildId3v2Tag";
import { buildJpeg } from "../../../../test/builders/buildJpeg";
import { buildJxl, buildJxlCodestream } from "../../../../test/builders/buildJxl";
import { buildMatroska } from "../../../../test/builders/buildMatroska";
import { buildMp3 } from "../../../../test/builders/buildMp3";
import { buildMovieBox, buildMp4 } from "../../../../test/builders/buildMp4";
import { buildOgg } from "../../../../test/builders/buildOgg";
import { buildPdf } from "../../../../test/builders/buildPdf";
import { buildPdfFile } from "../../../../test/builders/buildPdfFile";
import { buildPng, buildPngChunk } from "../../../../test/builders/buildPng";
import { buildRiffChunk } from "../../../../test/builders/buildRiffChunk";
import { buildWav } from "../../../../test/builders/buildWav";
import { buildWebp } from "../../../../test/builders/buildWebp";
import { encodeUint32BE, encodeUint32LE, joinBytes } from "../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../test/parseMedia";

const AI_XMP = { "TC260:AIGC": '{"Label":"1"}' };
const CREDIT = "Made with Suno";
const TRAILER = "Downloaded from an example site. ".repeat(200);
const FILE_TYPE_BOX = buildBox("ftyp", "isom", encodeUint32BE(0));
const LABELLED_WAV = buildWav({ chunks: [buildRiffChunk("AIGC", '{"Label":"1"}')] });
const LONG_GIF = buildGif({ xmp: AI_XMP, frameData: new Uint8Array(500) });
const LONG_PNG = buildPng({
  chunks: new Array(9).fill(buildPngChunk("IDAT", new Uint8Array(5000))),
});
const TIFF_TAGS = { ImageWidth: 10, ImageLength: 10 };

/** Ends the file `distance` bytes before the last `text`. */
function truncateBefore(bytes: Uint8Array, text: string, distance = 0) {
  return bytes.subarray(0, Buffer.from(bytes).lastIndexOf(text, undefined, "latin1") - distance);
}

function setRiffSize(bytes: Uint8Array, size: number) {
  return joinBytes("RIFF", encodeUint32LE(size), bytes.subarray(8));
}

function buildStreamedMp4(dataLength: number) {
  const movieBox = buildMovieBox({ handlerType: "soun" }, { offset: 2000, length: 10 });
  return joinBytes(FILE_TYPE_BOX, movieBox, encodeUint32BE(0), "mdat", new Uint8Array(dataLength));
}

test.each([
  ["a JPEG inside its headers", buildJpeg().subarray(0, 40)],
  ["a JPEG inside its scan", buildJpeg({ width: 640, height: 480 }).subarray(0, -100)],
  ["a PNG after its signature", buildPng().subarray(0, 8)],
  ["a PNG inside its image data", buildPng().subarray(0, 100)],
  ["a PNG between two image chunks", truncateBefore(LONG_PNG, "IDAT", 4)],
  ["a PNG inside a chunk header", truncateBefore(buildPng({ textAfterImage: { A: "B" } }), "Xt")],
  ["a GIF inside its header", buildGif().subarray(0, 8)],
  ["a GIF inside a frame", buildGif({ frameData: new Uint8Array(500) }).subarray(0, -100)],
  ["a GIF inside its last comment", truncateBefore(buildGif({ comment: "Harbour" }), "bour")],
  ["a WebP before its XMP", truncateBefore(buildWebp({ xmp: AI_XMP }), "XMP ")],
  ["a BMP inside its pixels", buildBmp().subarray(0, -100)],
  ["a TIFF inside its strip", buildTiff({ ...TIFF_TAGS, StripOffsets: 60, StripByteCounts: 100 })],
  ["a TIFF inside a value", buildTiff({ ...TIFF_TAGS, Software: "Midjourney" }).subarray(0, -5)],
  ["a TIFF before its next page", buildTiff({ ...TIFF_TAGS, nextIfd: 5000 })],
  ["a HEIC inside its items", buildHeif({ xmp: AI_XMP }).subarray(0, 100)],
  ["a JPEG XL before its last box", truncateBefore(buildJxl(), "jxlp", 4)],
  ["a JPEG XL codestream inside its frame", buildJxlCodestream().subarray(0, -1)],
  ["an MP4 inside its movie box", buildMp4().subarray(0, -10)],
  ["an MP4 before its movie box", truncateBefore(buildMp4(), "moov", 4)],
  ["an MP4 before a fragment's data", truncateBefore(buildMp4({ fragmentCount: 2 }), "mdat", 4)],
  ["an MP4 inside media data of open length", buildStreamedMp4(100)],
  ["a WebM inside its segment", buildMatroska().subarray(0, -10)],
  ["a live WebM inside its tracks", truncateBefore(buildMatroska({ isLive: true }), "AVC")],
  ["an AVI inside its frames", buildAvi().subarray(0, -4)],
  ["a WAV after its header", buildWav().subarray(0, 44)],
  ["a streamed WAV after its header", setRiffSize(buildWav({ dataSize: 0 }), 0).subarray(0, 44)],
  ["a WAV inside its samples", buildWav().subarray(0, -100)],
  ["a WAV before its label", truncateBefore(LABELLED_WAV, "AIGC")],
  ["a WAV inside its label", LABELLED_WAV.subarray(0, -4)],
  ["an AIFF inside its samples", buildAiff().subarray(0, -100)],
  ["a CAF inside its samples", buildCaf().subarray(0, -100)],
  ["a CAF before its packet table", truncateBefore(buildCaf({ isCompressed: true }), "pakt")],
  ["an AMR after its signature", buildAmr().subarray(0, 6)],
  ["an MP3 inside its tag", truncateBefore(buildMp3({ frames: { TPE1: "Ada" } }), "da")],
  ["an AAC inside its first frame", joinBytes(buildId3v2Tag({}), buildAac().subarray(0, 10))],
  ["a FLAC before its last frame", buildFlac().subarray(0, -buildFlacFrame(1).length)],
  ["an Ogg inside its comments", truncateBefore(buildOgg({ comments: { A: "Ada" } }), "Ada")],
  ["a PDF before its trailer", truncateBefore(buildPdf(), "trailer")],
  [
    "a PDF inside an update",
    truncateBefore(buildPdfFile({ 3: "<< /Title (New) >>" }, { previousFile: buildPdf() }), "New"),
  ],
])("rejects as incomplete the truncation of %s", async (_, bytes) => {
  await expect(analyzeBytes(bytes)).rejects.toMatchObject({ rejectionCause: "incomplete" });
});

test.each([
  ["JPEG", truncateBefore(buildJpeg({ xmp: AI_XMP }), "\xff\xc0")],
  ["PNG", buildPng({ xmp: AI_XMP }).subarray(0, -30)],
  ["GIF", LONG_GIF.subarray(0, -100)],
  ["MP4", truncateBefore(buildMp4({ xmp: AI_XMP }), "moov", 4)],
  ["WAV", truncateBefore(buildWav({ info: { ICMT: CREDIT } }), "data")],
  ["MP3", truncateBefore(buildMp3({ frames: { COMM: CREDIT, TPE1: "Ada" } }), "Ada")],
  ["OGG", truncateBefore(buildOgg({ comments: { COMMENT: CREDIT } }), "first second")],
  [
    "PDF",
    truncateBefore(buildPdf({ pages: [{ images: [buildJpeg({ xmp: AI_XMP })] }] }), "trailer"),
  ],
])("finds the declaration that remains in a truncated %s", async (part, bytes) => {
  const { verdict, coverage } = await analyzeBytes(bytes);

  expect(verdict).toBe("ai_generated");
  expect(coverage.skipped).toContainEqual({ part, cause: "incomplete" });
});

test.each([
  ["a PNG without IEND", truncateBefore(LONG_PNG, "IEND", 4)],
  ["a PNG with part of IEND", truncateBefore(buildPng(), "ND")],
  ["a GIF without its trailer", LONG_GIF.subarray(0, -1)],
  ["a GIF without its last block terminator", joinBytes(LONG_GIF.subarray(0, -2), ";")],
  ["a PDF without its end marker", truncateBefore(buildPdf(), "%%EOF")],
  ["a WAV with streamed sizes", setRiffSize(buildWav({ dataSize: 0x7ffff000 }), 0x7ffff024)],
  ["a WAV whose sizes count its header", setRiffSize(buildWav({ dataSize: 204 }), 240)],
  ["a WebP whose size counts its header", setRiffSize(buildWebp(), buildWebp().length)],
  ["a streamed CAF", buildCaf({ isStreamed: true })],
  ["an MP4 with media data of open length", buildStreamedMp4(2000)],
  ["a live WebM", buildMatroska({ isLive: true })],
  ["an MP3 that ends inside a later frame", buildMp3().subarray(0, -100)],
  ["an Ogg that ends between pages", truncateBefore(buildOgg(), "OggS")],
])("reads %s as complete", async (_, bytes) => {
  expect(await parseMedia(bytes)).toMatchObject({ isIncomplete: false, skipped: [] });
});

test.each(
  Object.entries({
    JPEG: buildJpeg,
    PNG: buildPng,
    GIF: buildGif,
    WebP: buildWebp,
    HEIC: buildHeif,
    "JPEG XL": buildJxl,
    MP4: buildMp4,
    WebM: buildMatroska,
    AVI: buildAvi,
    WAV: buildWav,
    AIFF: buildAiff,
    CAF: buildCaf,
    FLAC: buildFlac,
    PDF: buildPdf,
  }),
)("reads a %s file with trailing text as complete", async (_, buildFile) => {
  const metadata = await parseMedia(joinBytes(buildFile(), TRAILER));

  expect(metadata).toMatchObject({ isIncomplete: false, skipped: [] });
});
