import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { decodeLatin1 } from "../../bytes/text";
import { assertEntryCount, MAX_ENTRY_COUNT } from "../../limits";
import type { NamedBox } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";

const END_CHUNK = "\0\0\0\0IEND\xae\x42\x60\x82";
/** Encoders flush IDAT chunks from a buffer whose size is a multiple of this. */
const BUFFER_SIZE_UNIT = 4096;

export const PNG_SIGNATURE = "\x89PNG\r\n\x1a\n";
const CHUNK_HEADER_SIZE = 8;
const CRC_SIZE = 4;
const WINDOW_SIZE = 1024;
const CHUNK_TYPE_PATTERN = /^[A-Za-z]{4}$/;

export interface PngChunk {
  type: string;
  offset: number;
  endOffset: number;
  data: ByteRange;
}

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
 * encoders write hundreds of one size, so a match at a multiple of `stride` implies those before it.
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

/** Lists the signature and every chunk up to IEND or `maxOffset`. */
export async function listPngBoxes(
  source: ByteSource,
  maxOffset = source.size,
): Promise<NamedBox[]> {
  const boxes: NamedBox[] = [{ name: "PNGh", offset: 0, length: PNG_SIGNATURE.length }];
  let offset = PNG_SIGNATURE.length;
  let chunks = await readNextChunks(source, offset);
  while (chunks.length > 0) {
    for (const { type, endOffset } of chunks) {
      if (endOffset > source.size) return boxes;
      boxes.push({ name: type === "caBX" ? "C2PA" : type, offset, length: endOffset - offset });
      if (type === "IEND" || endOffset >= maxOffset) return boxes;
      offset = endOffset;
    }
    assertEntryCount(boxes.length, "PNG chunk");
    chunks = await readNextChunks(source, offset);
  }
  return boxes;
}

/** Returns the consecutive chunks whose headers one read at `startOffset` covers. */
async function readNextChunks(source: ByteSource, startOffset: number): Promise<PngChunk[]> {
  const reader = new ByteReader(await source.readRange(startOffset, WINDOW_SIZE));
  const chunks: PngChunk[] = [];
  while (reader.remainingLength >= CHUNK_HEADER_SIZE) {
    const offset = startOffset + reader.offset;
    const data = { offset: offset + CHUNK_HEADER_SIZE, length: reader.readUint32BE() };
    const type = reader.readFourCc();
    if (!CHUNK_TYPE_PATTERN.test(type)) break;
    reader.offset += data.length + CRC_SIZE;
    chunks.push({ type, offset, endOffset: startOffset + reader.offset, data });
  }
  return chunks;
}
