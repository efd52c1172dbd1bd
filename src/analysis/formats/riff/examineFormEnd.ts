import type { ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/rangeReads";
import { collectId3v2Tags } from "../../metadata/id3/collectId3v2Tags";
import { type MetadataCollector, recordUnlistedData } from "../../metadata/MetadataCollector";
import {
  type ByteOrder,
  type Chunk,
  CHUNK_HEADER_SIZE,
  findChunk,
  getDataEndOffset,
  readChunkHeader,
} from "./chunks";

/** A writer that cannot seek declares 0, or a size of one to four gigabytes. */
const MIN_STREAMED_SIZE = 1e9;
const SAMPLE_CHUNK_NAMES = ["data", "SSND"];
/** Some writers count the 44 bytes of a WAV header in the size of the samples. */
const MAX_SAMPLE_SIZE_ERROR = 44;

/** Compares the end of the top-level `chunks` with the declared one, and collects what follows. */
export async function examineFormEnd(
  source: ByteSource,
  chunks: Chunk[],
  collector: MetadataCollector,
  byteOrder?: ByteOrder,
): Promise<void> {
  const form = await readChunkHeader(source, 0, source.size, byteOrder);
  const lastChunk = chunks[chunks.length - 1];
  if (!form || !lastChunk) {
    collector.isIncomplete = form?.isTruncated ?? true;
    return;
  }
  const ds64Chunk = findChunk(chunks, "ds64");
  const formSize =
    ds64Chunk && !ds64Chunk.isTruncated
      ? (await readPrefix(source, ds64Chunk.data)).readUint64LE()
      : form.declaredSize;
  const formEndOffset = getDeclaredEndOffset(0, formSize);
  collector.isIncomplete = isIncomplete(source.size, formEndOffset, lastChunk);

  // Some taggers append an ID3v2 tag without wrapping it in a chunk.
  const offset = await collectId3v2Tags(source, getDataEndOffset(lastChunk), collector);
  const remainder = { offset, length: Math.min(formEndOffset, source.size) - offset };
  await recordUnlistedData(form.name, source, { remainder, entryCount: chunks.length }, collector);
}

function isIncomplete(fileSize: number, formEndOffset: number, lastChunk: Chunk): boolean {
  const holdsSamples = SAMPLE_CHUNK_NAMES.includes(lastChunk.name);
  // Text after a complete form also parses as a truncated chunk.
  if (lastChunk.isTruncated && !holdsSamples) return formEndOffset > fileSize;
  const chunkEndOffset = getDeclaredEndOffset(lastChunk.offset, lastChunk.declaredSize);
  if (chunkEndOffset - fileSize > MAX_SAMPLE_SIZE_ERROR) return true;
  // Some writers count the form's own header in its size.
  return formEndOffset - Math.max(fileSize, chunkEndOffset) > CHUNK_HEADER_SIZE;
}

/** A streamed size declares no data. */
function getDeclaredEndOffset(chunkOffset: number, declaredSize: number): number {
  return chunkOffset + CHUNK_HEADER_SIZE + (declaredSize < MIN_STREAMED_SIZE ? declaredSize : 0);
}
