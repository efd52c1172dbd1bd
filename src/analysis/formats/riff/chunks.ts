import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { MAX_ENTRY_COUNT } from "../../limits";

export const CHUNK_HEADER_SIZE = 8;
/** `RIFF` and `LIST` chunks have a four-character type after the size. */
export const LIST_HEADER_SIZE = 12;
const CHUNK_ID_PATTERN = /^[\x20-\x7e]{4}$/;

/** AIFF has the chunk structure of RIFF with big-endian sizes. */
export type ByteOrder = "little" | "big";

export interface Chunk {
  /** For a `LIST` chunk, its list type. */
  name: string;
  isList: boolean;
  offset: number;
  /** Excludes a list type. A chunk that exceeds its parent ends with the parent. */
  data: ByteRange;
  /** The value of the size field. */
  declaredSize: number;
  isTruncated: boolean;
}

/** Returns null if no chunk starts at `offset`. */
export async function readChunkHeader(
  source: ByteSource,
  offset: number,
  parentEndOffset: number,
  byteOrder: ByteOrder = "little",
): Promise<Chunk | null> {
  const availableLength = parentEndOffset - offset;
  if (availableLength < CHUNK_HEADER_SIZE) return null;
  const reader = new ByteReader(await source.readRange(offset, LIST_HEADER_SIZE));
  // ImageMagick pads this id with NUL.
  const chunkId = reader.readAscii(4).replace("XMP\0", "XMP ");
  if (!CHUNK_ID_PATTERN.test(chunkId)) return null;

  const declaredSize = byteOrder === "little" ? reader.readUint32LE() : reader.readUint32BE();
  const isTruncated = CHUNK_HEADER_SIZE + declaredSize > availableLength;
  const size = isTruncated ? availableLength : CHUNK_HEADER_SIZE + declaredSize;
  const isList = chunkId === "LIST" && size >= LIST_HEADER_SIZE;
  const name = isList ? reader.readAscii(4) : chunkId;
  const data = { offset: offset + reader.offset, length: size - reader.offset };
  return { name, isList, offset, data, declaredSize, isTruncated };
}

/** Lists the first MAX_ENTRY_COUNT sibling chunks from `startOffset` without reading their data. */
export async function listChunks(
  source: ByteSource,
  startOffset: number,
  endOffset: number,
  byteOrder?: ByteOrder,
): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  let chunk = await readChunkHeader(source, startOffset, endOffset, byteOrder);
  while (chunk && chunks.length < MAX_ENTRY_COUNT) {
    chunks.push(chunk);
    chunk = await readNextChunkHeader(source, chunk, endOffset, byteOrder);
  }
  return chunks;
}

export function listSubchunks(source: ByteSource, list: Chunk): Promise<Chunk[]> {
  return listChunks(source, list.data.offset, getDataEndOffset(list));
}

/** Data of odd length is followed by one padding byte, which some writers omit. */
export async function readNextChunkHeader(
  source: ByteSource,
  previousChunk: Chunk,
  parentEndOffset: number,
  byteOrder?: ByteOrder,
): Promise<Chunk | null> {
  const offset = getDataEndOffset(previousChunk);
  const paddingLength = previousChunk.data.length % 2;
  const chunk = await readChunkHeader(source, offset + paddingLength, parentEndOffset, byteOrder);
  if (paddingLength === 0 || (chunk && !chunk.isTruncated)) return chunk;
  const unpaddedChunk = await readChunkHeader(source, offset, parentEndOffset, byteOrder);
  return unpaddedChunk ?? chunk;
}

export function getDataEndOffset({ data }: Chunk): number {
  return data.offset + data.length;
}

export function findChunk(chunks: Chunk[], name: string): Chunk | undefined {
  return chunks.find((chunk) => chunk.name === name);
}
