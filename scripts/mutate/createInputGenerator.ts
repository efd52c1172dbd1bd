import { readFileSync } from "node:fs";

import {
  type ByteRange,
  type ByteSource,
  createMemorySource,
} from "../../src/analysis/bytes/ByteSource";
import { createCancellationCheck } from "../../src/analysis/cancellation";
import { FileRejectedError } from "../../src/analysis/errors";
import { readMediaMetadata } from "../../src/analysis/formats/readMediaMetadata";
import { readCorpus } from "../readCorpus";
import { buildSeedFiles } from "./buildSeedFiles";
import { mutateBytes } from "./mutateBytes";

/** A manifest store is read in one piece, so its boxes are located by their type. */
const MANIFEST_BOX_TYPES = ["jumb", "cbor"];
const BOX_SIZE_LENGTH = 4;

interface OriginalFile {
  bytes: Uint8Array;
  parsedRanges: ByteRange[];
}

/** Returns a function that builds the mutated input of an index, cycling through the corpus and the seed files. */
export async function createInputGenerator(
  directory: string,
): Promise<(inputIndex: number) => Uint8Array> {
  const corpusFiles = readCorpus(directory).map(({ path }) => readFileSync(path));
  const originalFiles: OriginalFile[] = [];
  for (const bytes of [...corpusFiles, ...(await buildSeedFiles())]) {
    originalFiles.push(await locateParsedRanges(bytes));
  }

  return function generateInput(inputIndex) {
    const original = originalFiles[inputIndex % originalFiles.length];
    if (!original) throw new RangeError(`Input index ${inputIndex} is not a natural number`);
    return mutateBytes(original.bytes, original.parsedRanges, inputIndex);
  };
}

/** Most of a file is media data that no parser reads, where a mutation would test nothing. */
async function locateParsedRanges(bytes: Uint8Array): Promise<OriginalFile> {
  const contents = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const source = createMemorySource(bytes);
  const parsedRanges = MANIFEST_BOX_TYPES.flatMap((boxType) => findBoxes(contents, boxType));
  const trackingSource: ByteSource = {
    size: source.size,
    async readRange(offset, length) {
      const rangeBytes = await source.readRange(offset, length);
      if (rangeBytes.length > 0) parsedRanges.push({ offset, length: rangeBytes.length });
      return rangeBytes;
    },
  };
  try {
    await readMediaMetadata(trackingSource, createCancellationCheck());
  } catch (error) {
    if (!(error instanceof FileRejectedError)) throw error;
  }
  return { bytes, parsedRanges };
}

function findBoxes(contents: Buffer, boxType: string): ByteRange[] {
  const boxes: ByteRange[] = [];
  let typeOffset = contents.indexOf(boxType, BOX_SIZE_LENGTH);
  while (typeOffset !== -1) {
    const offset = typeOffset - BOX_SIZE_LENGTH;
    const length = contents.readUInt32BE(offset);
    if (length > 0 && offset + length <= contents.length) boxes.push({ offset, length });
    typeOffset = contents.indexOf(boxType, typeOffset + 1);
  }
  return boxes;
}
