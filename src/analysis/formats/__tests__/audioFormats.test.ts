import { assertThrowsOnlyInputErrors } from "../../../../test/assertThrowsOnlyInputErrors";
import {
  buildAac,
  buildAiff,
  buildAiffChunk,
  buildAmr,
  buildCaf,
} from "../../../../test/builders/buildAudioFiles";
import { buildId3v2Tag } from "../../../../test/builders/buildId3v2Tag";
import { buildXmp } from "../../../../test/builders/buildXmp";
import { encodeUint16BE, joinBytes } from "../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../test/parseMedia";

const ID3_TAG = buildId3v2Tag({ frames: { COMM: "Take 1" } });

test.each([
  ["AAC", buildAac(), "audio/aac", 3.2],
  ["AAC behind an ID3v2 tag", joinBytes(ID3_TAG, buildAac()), "audio/aac", 3.2],
  ["AAC that starts inside a frame", buildAac(51).subarray(10), "audio/aac", 6.4],
  ["AAC of several megabytes", buildAac(3000, new Uint8Array(1000)), "audio/aac", 384],
  ["narrowband AMR", buildAmr(), "audio/amr", 1],
  ["wideband AMR", buildAmr({ isWideband: true }), "audio/amr-wb", 1],
  ["AIFF", buildAiff(), "audio/aiff", 1],
  ["AIFF-C", buildAiff({ compressionType: "sowt" }), "audio/aiff", 1],
  ["CAF", buildCaf(), "audio/x-caf", 1],
  ["streamed CAF", buildCaf({ isStreamed: true }), "audio/x-caf", 1],
  ["Opus in CAF", buildCaf({ isCompressed: true }), "audio/x-caf", 2],
])("describes %s", async (_, bytes, mimeType, durationSec) => {
  const { description } = await parseMedia(bytes);

  expect(description).toMatchObject({
    mediaType: "audio",
    mimeType,
    durationSec: expect.closeTo(durationSec),
  });
});

test.each([
  ["an ID3v2 tag before AAC", joinBytes(ID3_TAG, buildAac())],
  ["an ID3v2 tag before AMR", joinBytes(ID3_TAG, buildAmr())],
  ["a CAF information chunk", buildCaf({ info: { comments: "Take 1" } })],
  ["an AIFF annotation", buildAiff({ chunks: [buildAiffChunk("ANNO", "Take 1")] })],
  ["an AIFF ID3 chunk", buildAiff({ chunks: [buildAiffChunk("ID3 ", ID3_TAG)] })],
  [
    "an AIFF comments chunk",
    buildAiff({
      chunks: [
        buildAiffChunk("COMT", encodeUint16BE(1), new Uint8Array(6), encodeUint16BE(6), "Take 1"),
      ],
    }),
  ],
])("reads the comment in %s", async (_, bytes) => {
  expect((await parseMedia(bytes)).fields).toMatchObject([{ role: "comment", value: "Take 1" }]);
});

test.each([
  ["a CAF information chunk", buildCaf({ info: { "encoding application": "Mixer" } })],
  [
    "the XMP of an AIFF file",
    buildAiff({
      chunks: [buildAiffChunk("APPL", "XMP ", buildXmp({ "xmp:CreatorTool": "Mixer" }))],
    }),
  ],
])("reads the software in %s", async (_, bytes) => {
  expect((await parseMedia(bytes)).fields).toMatchObject([{ role: "software", value: "Mixer" }]);
});

test.each([
  ["AAC", joinBytes(ID3_TAG, buildAac(4))],
  ["AMR", buildAmr().subarray(0, 80)],
  ["AIFF", buildAiff({ samples: new Uint8Array(8), chunks: [buildAiffChunk("ANNO", "Take")] })],
  ["CAF", buildCaf({ samples: new Uint8Array(8), isCompressed: true, info: { title: "Take" } })],
])("throws only input errors for corrupt %s", async (_, bytes) => {
  await assertThrowsOnlyInputErrors(bytes, parseMedia);
});
