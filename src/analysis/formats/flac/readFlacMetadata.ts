import { ByteReader } from "../../bytes/ByteReader";
import { type ByteRange, type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import { MAX_ENTRY_COUNT } from "../../limits";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectVorbisComments } from "../../metadata/vorbis/collectVorbisComments";
import { collectTrailingTags } from "../mp3/streamTags";
import { computeDuration } from "../timing";
import { lacksLastFrame, parseStreamInfo } from "./audioStream";

const SIGNATURE_SIZE = 4;
const BLOCK_HEADER_SIZE = 4;
const LAST_BLOCK_FLAG = 0x80;
const STREAMINFO = 0;
const VORBIS_COMMENT = 4;
const FRAME_SYNC_BYTE = 0xff;

interface MetadataBlock {
  type: number;
  data: ByteRange;
}

export async function readFlacMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const { blocks, endOffset: offset } = await listBlocks(source);
  collector.isIncomplete = offset + BLOCK_HEADER_SIZE > source.size;
  const streamInfoBlock = blocks.find((block) => block.type === STREAMINFO);
  if (!streamInfoBlock) throw new FormatError(`None of ${blocks.length} blocks is STREAMINFO`);
  const streamInfo = parseStreamInfo(await readPrefix(source, streamInfoBlock.data));

  for (const block of collector.limitEntries("FLAC", blocks)) {
    if (block.type !== VORBIS_COMMENT) continue;
    await collectVorbisComments(createRangeSource(source, block.data), collector);
  }
  const length = Math.max(0, (await collectTrailingTags(source, collector)) - offset);
  const frames = createRangeSource(source, { offset, length });
  collector.isIncomplete ||= await lacksLastFrame(frames, streamInfo);

  return collector.toMetadata({
    format: "flac",
    mediaType: "audio",
    mimeType: "audio/flac",
    durationSec: computeDuration(streamInfo.sampleCount, streamInfo.sampleRate),
  });
}

async function listBlocks(
  source: ByteSource,
): Promise<{ blocks: MetadataBlock[]; endOffset: number }> {
  const blocks: MetadataBlock[] = [];
  let offset = SIGNATURE_SIZE;
  while (offset + BLOCK_HEADER_SIZE <= source.size && blocks.length <= MAX_ENTRY_COUNT) {
    const reader = new ByteReader(await source.readRange(offset, BLOCK_HEADER_SIZE));
    const typeByte = reader.readUint8();
    // Some taggers do not flag the last block.
    if (typeByte === FRAME_SYNC_BYTE) break;
    const declaredLength = (reader.readUint8() << 16) | reader.readUint16BE();
    offset += BLOCK_HEADER_SIZE;
    const length = Math.min(declaredLength, source.size - offset);
    blocks.push({ type: typeByte & ~LAST_BLOCK_FLAG, data: { offset, length } });
    offset += length;
    if (typeByte & LAST_BLOCK_FLAG) break;
  }
  return { blocks, endOffset: offset };
}
