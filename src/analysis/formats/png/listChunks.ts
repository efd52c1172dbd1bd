import type { ByteSource } from "../../bytes/ByteSource";
import { decodeLatin1 } from "../../bytes/text";
import { MAX_ENTRY_COUNT } from "../../limits";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { PNG_SIGNATURE, type PngChunk, readNextChunks } from "./chunks";

const END_CHUNK = "\0\0\0\0IEND\xae\x42\x60\x82";
/** Encoders flush IDAT chunks from a buffer whose size is a multiple of this. */
const BUFFER_SIZE_UNIT = 4096;

/**
 * Lists the chunks, omitting most of a long run of IDAT chunks. Writers append text after the image
 * data, and after IEND.
 */
export async function listChunks(source: ByteSource): Promise<PngChunk[]> {
  const chunks: PngChunk[] = [];
  let offset = PNG_SIGNATURE.length;
  while (offset < source.size && chunks.length < MAX_ENTRY_COUNT) {
    const nextChunks = await readNextChunks(source, offset);
    const lastChunk = nextChunks[nextChunks.length - 1];
    if (!lastChunk) break;
    chunks.push(...nextChunks);
    offset = isSameImageChunkSize(lastChunk, chunks[chunks.length - 2])
      ? await skipImageData(source, lastChunk)
      : lastChunk.endOffset;
  }
  return chunks;
}

/** Records why `chunks` do not reach IEND, unless the file lacks only that chunk. */
export async function recordMissingEnd(
  source: ByteSource,
  chunks: PngChunk[],
  collector: MetadataCollector,
): Promise<void> {
  if (chunks.length >= MAX_ENTRY_COUNT) return collector.skipPart("PNG", "too_many");
  const tailOffset = Math.max(0, source.size - END_CHUNK.length);
  const tail = decodeLatin1(await source.readRange(tailOffset, END_CHUNK.length));
  if (tail === END_CHUNK) return collector.skipPart("PNG", "malformed");

  const remainingLength = source.size - (chunks[chunks.length - 1]?.endOffset ?? 0);
  if (remainingLength < 0 || !hasLastImageChunk(chunks)) {
    collector.isIncomplete = true;
  } else if (remainingLength < END_CHUNK.length) {
    collector.isIncomplete = !tail.endsWith(END_CHUNK.slice(0, remainingLength));
  } else {
    collector.skipPart("PNG", "malformed");
  }
}

/** Every IDAT chunk but the last one fills the encoder's buffer. */
function hasLastImageChunk(chunks: PngChunk[]): boolean {
  const [lastChunk, previousChunk] = chunks.filter(({ type }) => type === "IDAT").reverse();
  if (!lastChunk || isSameImageChunkSize(lastChunk, previousChunk)) return false;
  return lastChunk.data.length % BUFFER_SIZE_UNIT !== 0;
}

/**
 * Returns the offset of a later chunk that only image data precedes. IDAT chunks are consecutive and
 * encoders write hundreds of one size, so such a chunk many strides ahead accounts for all between.
 */
async function skipImageData(source: ByteSource, chunk: PngChunk): Promise<number> {
  const stride = chunk.endOffset - chunk.offset;
  const maxStrideCount = Math.floor((source.size - chunk.endOffset) / stride);
  for (let strideCount = maxStrideCount; strideCount > 1; strideCount >>= 1) {
    const [laterChunk] = await readNextChunks(source, chunk.offset + strideCount * stride);
    if (isSameImageChunkSize(chunk, laterChunk)) return chunk.offset + strideCount * stride;
  }
  return chunk.endOffset;
}

function isSameImageChunkSize(chunk: PngChunk, other: PngChunk | undefined): boolean {
  return chunk.type === "IDAT" && other?.type === "IDAT" && chunk.data.length === other.data.length;
}
