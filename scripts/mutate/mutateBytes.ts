import { createHash } from "node:crypto";

import type { ByteRange } from "../../src/analysis/bytes/ByteSource";

/** Returns an integer from 0 to `limit` - 1. */
type GetRandomInteger = (limit: number) => number;
type Mutation = (bytes: Buffer, offset: number, getRandomInteger: GetRandomInteger) => Buffer;

const MAX_MUTATION_COUNT = 4;
const MAX_SPAN_LENGTH = 32;
/** Lengths, counts and offsets are usually within the first bytes of a structure. */
const HEADER_LENGTH = 64;
const BOUNDARY_VALUES = ["00000000", "00000001", "01000000", "7fffffff", "ffffff7f", "ffffffff"];

function overwriteBytes(bytes: Buffer, offset: number, replacement: Buffer): Buffer {
  replacement.copy(bytes, offset);
  return bytes;
}

const MUTATIONS: Record<string, Mutation> = {
  flipBit: (bytes, offset, getRandomInteger) =>
    overwriteBytes(bytes, offset, Buffer.of(bytes.readUInt8(offset) ^ (1 << getRandomInteger(8)))),
  setByte: (bytes, offset, getRandomInteger) =>
    overwriteBytes(bytes, offset, Buffer.of(getRandomInteger(256))),
  setBoundaryValue: (bytes, offset, getRandomInteger) =>
    overwriteBytes(
      bytes,
      offset,
      Buffer.from(selectItem(BOUNDARY_VALUES, getRandomInteger), "hex"),
    ),
  setDecimalDigits: (bytes, offset, getRandomInteger) =>
    overwriteBytes(
      bytes,
      offset,
      Buffer.from(String(getRandomInteger(10 ** getRandomInteger(10)))),
    ),
  repeatPrecedingSpan: (bytes, offset, getRandomInteger) => {
    const spanOffset = Math.max(0, offset - getRandomInteger(MAX_SPAN_LENGTH));
    return Buffer.concat([bytes.subarray(0, offset), bytes.subarray(spanOffset)]);
  },
  deleteSpan: (bytes, offset, getRandomInteger) => {
    const spanEndOffset = offset + 1 + getRandomInteger(MAX_SPAN_LENGTH);
    return Buffer.concat([bytes.subarray(0, offset), bytes.subarray(spanEndOffset)]);
  },
  truncateFile: (bytes, offset) => bytes.subarray(0, offset),
};

/** Returns a copy of `original` with changes inside `parsedRanges`. The result depends only on `seed`. */
export function mutateBytes(
  original: Uint8Array,
  parsedRanges: ByteRange[],
  seed: number,
): Uint8Array {
  const getRandomInteger = createRandomGenerator(seed);
  let bytes: Buffer = Buffer.from(original);
  const mutationCount = 1 + getRandomInteger(MAX_MUTATION_COUNT);
  for (let index = 0; index < mutationCount; index++) {
    const range = selectItem(parsedRanges, getRandomInteger);
    const rangeLength = selectItem(
      [range.length, Math.min(range.length, HEADER_LENGTH)],
      getRandomInteger,
    );
    const offset = range.offset + getRandomInteger(rangeLength);
    const applyMutation = selectItem(Object.values(MUTATIONS), getRandomInteger);
    if (offset < bytes.length) bytes = applyMutation(bytes, offset, getRandomInteger);
  }
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}

function createRandomGenerator(seed: number): GetRandomInteger {
  let callCount = 0;
  return (limit) =>
    createHash("sha256").update(`${seed}/${callCount++}`).digest().readUInt32BE() % limit;
}

function selectItem<Item>(items: Item[], getRandomInteger: GetRandomInteger): Item {
  const item = items[getRandomInteger(items.length)];
  if (item === undefined) throw new RangeError(`Cannot select from ${items.length} items`);
  return item;
}
