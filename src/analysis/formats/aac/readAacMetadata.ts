import { BitReader } from "../../bytes/BitReader";
import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { type AudioFrame, findFrameStream, measureFrameStream } from "../frameStreams";
import { collectTrailingTags } from "../mp3/streamTags";

export const ADTS_HEADER_SIZE = 7;
const CRC_SIZE = 2;
const SAMPLES_PER_BLOCK = 1024;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

export interface AdtsFrame extends AudioFrame {
  headerSize: number;
}

/** Reads raw AAC in ADTS frames. Like MP3, it can have ID3 and APE tags. */
export async function readAacMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const offset = (await findFrameStream(source, [parseAdtsFrame], true))?.offset ?? 0;
  const endOffset = await collectTrailingTags(source, collector);
  const frames = createRangeSource(source, { offset, length: Math.max(0, endOffset - offset) });
  const durationSec = await measureFrameStream(frames, parseAdtsFrame);
  collector.isIncomplete = durationSec === undefined;
  return collector.toMetadata({
    format: "aac",
    mediaType: "audio",
    mimeType: "audio/aac",
    durationSec,
  });
}

export function parseAdtsFrame(bytes: Uint8Array, offset: number): AdtsFrame | null {
  const formatByte = bytes[offset + 1] ?? 0;
  // The sync word is followed by the MPEG version and by layer 0, which MP3 reserves.
  if (bytes[offset] !== 0xff || (formatByte & 0xf6) !== 0xf0) return null;

  const reader = new BitReader(bytes, offset + 2);
  reader.skipBits(2); // profile
  const sampleRate = SAMPLE_RATES[reader.readBits(4)];
  reader.skipBits(8); // channel configuration and flags
  const length = reader.readBits(13);
  reader.skipBits(11); // buffer fullness
  const sampleCount = (reader.readBits(2) + 1) * SAMPLES_PER_BLOCK;
  const headerSize = formatByte & 1 ? ADTS_HEADER_SIZE : ADTS_HEADER_SIZE + CRC_SIZE;
  return sampleRate && length >= headerSize
    ? { length, sampleCount, sampleRate, headerSize }
    : null;
}
