import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { findInTail, readPrefix } from "../../bytes/rangeReads";
import { MAX_ENTRY_COUNT } from "../../limits";
import {
  type Chunk,
  CHUNK_HEADER_SIZE,
  findChunk,
  LIST_HEADER_SIZE,
  readChunkHeader,
  readNextChunkHeader,
} from "../riff/chunks";

const TRAILING_CHUNK_IDS = ["LIST", "id3 ", "ID3 ", "_PMX", "AIGC", "C2PA"];
const TAIL_LENGTH = 128 * 1024;

/** Lists the chunks to the end of the file, since the size in the RIFF header is often wrong. */
export async function listWavChunks(source: ByteSource): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  let hasSamples = false;
  let chunk = await readChunkHeader(source, LIST_HEADER_SIZE, source.size);
  while (chunk && chunks.length < MAX_ENTRY_COUNT) {
    if (chunk.name === "data" && !hasSamples) {
      chunk.data.length = await resolveDataLength(source, chunk, findChunk(chunks, "ds64"));
      hasSamples = true;
    }
    chunks.push(chunk);
    chunk = await readNextChunkHeader(source, chunk, source.size);
  }
  return chunks;
}

/**
 * RF64 keeps the size of `data` in `ds64`. A writer that cannot seek leaves it at 0 or 0xFFFFFFFF;
 * its samples then end at the first appended chunk or with the file.
 */
async function resolveDataLength(
  source: ByteSource,
  { data, isTruncated }: Chunk,
  ds64Chunk: Chunk | undefined,
): Promise<number> {
  if (data.length > 0 && !isTruncated) return data.length;
  if (ds64Chunk) {
    const reader = await readPrefix(source, ds64Chunk.data);
    reader.skipBytes(8); // RIFF size
    const length = reader.readUint64LE();
    if (length > 0 && data.offset + length <= source.size) return length;
  }
  return (await findFirstTrailingChunk(source, data.offset)) - data.offset;
}

async function findFirstTrailingChunk(source: ByteSource, dataOffset: number): Promise<number> {
  function fitsInFile(bytes: Uint8Array, offset: number): boolean {
    if (bytes.length < CHUNK_HEADER_SIZE) return false;
    return offset + CHUNK_HEADER_SIZE + new ByteReader(bytes, 4).readUint32LE() <= source.size;
  }

  const tailLength = Math.min(TAIL_LENGTH, source.size - dataOffset);
  let firstOffset = source.size;
  for (const chunkId of TRAILING_CHUNK_IDS) {
    const offset = await findInTail(source, tailLength, chunkId, fitsInFile);
    if (offset !== null) firstOffset = Math.min(firstOffset, offset);
  }
  return firstOffset;
}
