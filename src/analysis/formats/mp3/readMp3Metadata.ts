import type { ByteSource } from "../../bytes/ByteSource";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectTrailingTags } from "./collectTrailingTags";
import { findMpegStream } from "./findMpegStream";
import { parseFrame } from "./mpegFrames";

/** Exceeds the length of any one frame. */
const MAX_FRAME_LENGTH = 2048;

/** A stream of frames has no end of its own, so it is incomplete only without a whole frame. */
export async function readMp3Metadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const stream = await findMpegStream(source, await collectTrailingTags(source, collector));
  if (!stream && source.size < MAX_FRAME_LENGTH) {
    const frame = parseFrame(await source.readRange(0, source.size), 0);
    collector.isIncomplete = !frame || frame.length > source.size;
  }
  return collector.toMetadata({
    format: "mp3",
    mediaType: "audio",
    mimeType: "audio/mpeg",
    durationSec: stream?.durationSec,
  });
}
