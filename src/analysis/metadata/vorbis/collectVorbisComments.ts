import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { decodeLatin1, decodeUtf8 } from "../../bytes/text";
import { assertEntryCount } from "../../limits";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields } from "../fields";
import type { MetadataCollector } from "../MetadataCollector";

const BLOCK = "Vorbis comment";
const LENGTH_SIZE = 4;
const MAX_KEY_LENGTH = 256;
const EQUALS_SIGN = 0x3d;
const PICTURE_KEY_PATTERN = /^(METADATA_BLOCK_PICTURE|COVERART)$/i;

/** Collects the vendor string and the `KEY=value` list that start at offset 0 of `comments`. */
export async function collectVorbisComments(
  comments: ByteSource,
  collector: MetadataCollector,
): Promise<void> {
  await collector.tryReadBlock(BLOCK, async () => {
    const vendor = { offset: LENGTH_SIZE, length: await readLength(comments, 0) };
    await collector.tryAddFields(BLOCK, () => readValueFields(comments, "Vendor", vendor));

    const countOffset = vendor.offset + vendor.length;
    const commentCount = await readLength(comments, countOffset);
    let offset = countOffset + LENGTH_SIZE;
    for (let commentIndex = 0; commentIndex < commentCount; commentIndex++) {
      assertEntryCount(commentIndex + 1, BLOCK);
      const comment = { offset: offset + LENGTH_SIZE, length: await readLength(comments, offset) };
      await collector.tryAddFields(BLOCK, () => readCommentFields(comments, comment));
      offset = comment.offset + comment.length;
    }
  });
}

async function readLength(comments: ByteSource, offset: number): Promise<number> {
  return new ByteReader(await comments.readRange(offset, LENGTH_SIZE)).readUint32LE();
}

async function readCommentFields(
  comments: ByteSource,
  { offset, length }: ByteRange,
): Promise<MetadataField[]> {
  const prefix = await comments.readRange(offset, Math.min(length, MAX_KEY_LENGTH));
  const keyLength = prefix.indexOf(EQUALS_SIGN);
  if (keyLength === -1) return [];
  const key = decodeLatin1(prefix.subarray(0, keyLength));
  if (PICTURE_KEY_PATTERN.test(key)) return [];
  const value = { offset: offset + keyLength + 1, length: length - keyLength - 1 };
  return await readValueFields(comments, key, value);
}

async function readValueFields(
  comments: ByteSource,
  key: string,
  value: ByteRange,
): Promise<MetadataField[]> {
  return createTagFields(BLOCK, key, decodeUtf8(await readMetadataBlock(comments, value)));
}
