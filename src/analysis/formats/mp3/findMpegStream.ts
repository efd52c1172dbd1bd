import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { computeDuration } from "../computeDuration";
import { findFirstFrame, FRAME_HEADER_SIZE, getSideInfoSize, type MpegFrame } from "./mpegFrames";

/** The first length holds three frames; the second allows for padding or junk before them. */
const SEARCH_LENGTHS = [4 * 1024, 256 * 1024];
const XING_FRAME_COUNT_FLAG = 0x1;
const XING_BYTE_COUNT_FLAG = 0x2;
const XING_SEEK_TABLE_FLAG = 0x4;
const XING_SEEK_TABLE_LENGTH = 100;
const VBRI_OFFSET = 36;
const VBRI_FRAME_COUNT_OFFSET = 50;

export interface MpegStream {
  frames: ByteRange;
  durationSec: number | undefined;
  /** For each percent of the duration, the offset into `frames` in 256ths of its length. */
  seekTable?: Uint8Array;
}

interface StreamSummary {
  frameCount: number;
  seekTable?: Uint8Array;
}

/** Finds the MPEG audio frames between `startOffset` and `endOffset`. */
export async function findMpegStream(
  source: ByteSource,
  startOffset: number,
  endOffset: number,
): Promise<MpegStream | null> {
  for (const searchLength of SEARCH_LENGTHS) {
    const bytes = await source.readRange(startOffset, searchLength);
    const frame = findFirstFrame(bytes);
    if (!frame) continue;

    const offset = startOffset + frame.offset;
    const frames = { offset, length: Math.max(0, endOffset - offset) };
    const { frameCount, seekTable } = parseSummary(bytes.subarray(frame.offset), frame);
    const durationSec =
      computeDuration(frameCount * frame.sampleCount, frame.sampleRate) ??
      computeDuration(frames.length, frame.bytesPerSecond);
    return { frames, durationSec, seekTable };
  }
  return null;
}

/** Encoders describe a stream in a silent first frame: `Xing` or `VBRI` if VBR, `Info` if CBR. */
function parseSummary(bytes: Uint8Array, frame: MpegFrame): StreamSummary {
  if (hasSignature(bytes, "VBRI", VBRI_OFFSET)) {
    return { frameCount: new ByteReader(bytes, VBRI_FRAME_COUNT_OFFSET).readUint32BE() };
  }
  const reader = new ByteReader(bytes, FRAME_HEADER_SIZE + getSideInfoSize(frame));
  const signature = reader.readAscii(4);
  if (signature !== "Xing" && signature !== "Info") return { frameCount: 0 };

  const flags = reader.readUint32BE();
  const frameCount = flags & XING_FRAME_COUNT_FLAG ? reader.readUint32BE() : 0;
  if (signature === "Info" || !(flags & XING_SEEK_TABLE_FLAG)) return { frameCount };
  if (flags & XING_BYTE_COUNT_FLAG) reader.skipBytes(4);
  return { frameCount, seekTable: reader.readBytes(XING_SEEK_TABLE_LENGTH) };
}
