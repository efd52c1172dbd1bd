import { assertEntryCount } from "../../assertEntryCount";
import { ByteReader } from "../../bytes/ByteReader";
import { type ByteRange, type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/readPrefix";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectVorbisComments } from "../../metadata/vorbis/collectVorbisComments";
import { computeDuration } from "../computeDuration";
import { parseStreamInfo } from "./parseStreamInfo";

const SIGNATURE_SIZE = 4;
const BLOCK_HEADER_SIZE = 4;
const LAST_BLOCK_FLAG = 0x80;
const STREAMINFO = 0;
const VORBIS_COMMENT = 4;

interface MetadataBlock {
  type: number;
  data: ByteRange;
}

export async function readFlacMetadata(source: ByteSource): Promise<MediaMetadata> {
  const blocks = await listBlocks(source);
  const streamInfo = blocks.find((block) => block.type === STREAMINFO);
  if (!streamInfo) throw new FormatError("FLAC file lacks a STREAMINFO block");
  const { sampleCount, sampleRate } = parseStreamInfo(await readPrefix(source, streamInfo.data));

  const collector = new MetadataCollector();
  for (const block of blocks) {
    if (block.type !== VORBIS_COMMENT) continue;
    await collectVorbisComments(createRangeSource(source, block.data), collector);
  }
  return collector.toMetadata({
    format: "flac",
    mediaType: "audio",
    mimeType: "audio/flac",
    durationSec: computeDuration(sampleCount, sampleRate),
  });
}

async function listBlocks(source: ByteSource): Promise<MetadataBlock[]> {
  const blocks: MetadataBlock[] = [];
  let offset = SIGNATURE_SIZE;
  let isLastBlock = false;
  while (!isLastBlock && offset + BLOCK_HEADER_SIZE <= source.size) {
    const reader = new ByteReader(await source.readRange(offset, BLOCK_HEADER_SIZE));
    const typeByte = reader.readUint8();
    const declaredLength = (reader.readUint8() << 16) | reader.readUint16BE();
    offset += BLOCK_HEADER_SIZE;
    const length = Math.min(declaredLength, source.size - offset);
    blocks.push({ type: typeByte & ~LAST_BLOCK_FLAG, data: { offset, length } });
    assertEntryCount(blocks.length, "FLAC metadata block");
    isLastBlock = (typeByte & LAST_BLOCK_FLAG) !== 0;
    offset += length;
  }
  return blocks;
}
