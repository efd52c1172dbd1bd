import { hasSignature } from "../../bytes/byteArrays";
import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { measureFrameStream } from "../frameStreams";
import { collectTrailingTags } from "../mp3/streamTags";

const FRAMES_PER_SECOND = 50;

// `frameLengths` is indexed by frame type and includes the header byte (RFC 4867, section 5).
const NARROWBAND = {
  signature: "#!AMR\n",
  mimeType: "audio/amr",
  sampleRate: 8000,
  frameLengths: [13, 14, 16, 18, 20, 21, 27, 32, 6, 1, 1, 1, 1, 1, 1, 1],
};
const WIDEBAND = {
  signature: "#!AMR-WB\n",
  mimeType: "audio/amr-wb",
  sampleRate: 16000,
  frameLengths: [18, 24, 33, 37, 41, 47, 51, 59, 61, 6, 1, 1, 1, 1, 1, 1],
};
export const AMR_SIGNATURES = [NARROWBAND.signature, WIDEBAND.signature];

/** The format has no tags of its own, but taggers add those of MP3. */
export async function readAmrMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const header = await source.readRange(0, WIDEBAND.signature.length);
  const codec = hasSignature(header, WIDEBAND.signature) ? WIDEBAND : NARROWBAND;
  const { signature, mimeType, sampleRate, frameLengths } = codec;

  const length = (await collectTrailingTags(source, collector)) - signature.length;
  const frames = createRangeSource(source, { offset: signature.length, length });
  const durationSec = await measureFrameStream(frames, (bytes, offset) => ({
    length: frameLengths[((bytes[offset] ?? 0) >> 3) & 0xf] ?? 1,
    sampleCount: sampleRate / FRAMES_PER_SECOND,
    sampleRate,
  }));
  collector.isIncomplete = durationSec === undefined;
  return collector.toMetadata({ format: "amr", mediaType: "audio", mimeType, durationSec });
}
