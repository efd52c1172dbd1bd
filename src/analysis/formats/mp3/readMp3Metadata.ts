import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { findFrameStream } from "../frameStreams";
import { computeDuration } from "../timing";
import { FRAME_HEADER_SIZE, getSideInfoSize, type MpegFrame, parseFrame } from "./mpegFrames";
import { collectTrailingTags } from "./streamTags";

/** Exceeds the length of any one frame. */
const MAX_FRAME_LENGTH = 2048;

/** Covers the frame header, the side information and a summary with its seek table. */
const SUMMARY_LENGTH = 256;
const XING_FRAME_COUNT_FLAG = 0x1;
const XING_BYTE_COUNT_FLAG = 0x2;
const XING_SEEK_TABLE_FLAG = 0x4;
const XING_SEEK_TABLE_LENGTH = 100;
const LENGTH_TOLERANCE = 0.05;
const VBRI_OFFSET = 36;
const VBRI_FRAME_COUNT_OFFSET = 50;

export interface MpegStream {
  frames: ByteRange;
  isLayer3: boolean;
  durationSec: number | undefined;
  /** For each percent of the duration, the offset into `frames` in 256ths of its length. */
  seekTable?: Uint8Array;
}

interface StreamSummary {
  frameCount: number;
  seekTable?: Uint8Array;
}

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

/** Finds the MPEG audio frames near the start of `source`. They end at `endOffset`. */
export async function findMpegStream(
  source: ByteSource,
  endOffset: number,
): Promise<MpegStream | null> {
  const offset = (await findFrameStream(source, [parseFrame], true))?.offset ?? source.size;
  const bytes = await source.readRange(offset, SUMMARY_LENGTH);
  const frame = parseFrame(bytes, 0);
  if (!frame) return null;

  const frames = { offset, length: Math.max(0, endOffset - offset) };
  const { frameCount, seekTable } = parseSummary(bytes, frame, frames.length);
  const durationSec =
    computeDuration(frameCount * frame.sampleCount, frame.sampleRate) ??
    computeDuration(frames.length, frame.bytesPerSecond);
  return { frames, isLayer3: frame.isLayer3, durationSec, seekTable };
}

/** Encoders describe a stream in a silent first frame: `Xing` or `VBRI` if VBR, `Info` if CBR. */
function parseSummary(bytes: Uint8Array, frame: MpegFrame, streamLength: number): StreamSummary {
  if (hasSignature(bytes, "VBRI", VBRI_OFFSET)) {
    return { frameCount: new ByteReader(bytes, VBRI_FRAME_COUNT_OFFSET).readUint32BE() };
  }
  const reader = new ByteReader(bytes, FRAME_HEADER_SIZE + getSideInfoSize(frame));
  const signature = reader.readAscii(4);
  if (signature !== "Xing" && signature !== "Info") return { frameCount: 0 };

  const flags = reader.readUint32BE();
  const frameCount = flags & XING_FRAME_COUNT_FLAG ? reader.readUint32BE() : 0;
  const byteCount = flags & XING_BYTE_COUNT_FLAG ? reader.readUint32BE() : streamLength;
  // A file that was truncated or concatenated after encoding keeps the summary of its first part.
  const lengthRatio = streamLength / byteCount;
  if (Math.abs(lengthRatio - 1) > LENGTH_TOLERANCE) return { frameCount: frameCount * lengthRatio };
  if (signature === "Info" || !(flags & XING_SEEK_TABLE_FLAG)) return { frameCount };
  return { frameCount, seekTable: reader.readBytes(XING_SEEK_TABLE_LENGTH) };
}
