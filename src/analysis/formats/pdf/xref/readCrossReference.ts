import type { ByteSource } from "../../../bytes/ByteSource";
import { decodeLatin1 } from "../../../bytes/text";
import type { CheckCancellation } from "../../../cancellation";
import { FormatError } from "../../../errors";
import { assertEntryCount, Budget } from "../../../limits";
import { type PdfFile, toUnsignedInteger } from "../syntax/objects";
import { type CrossReference, readXrefStream, readXrefTable } from "./sections";

const TAIL_BYTES = 2048;
const START_KEYWORD = "startxref";
const START_OFFSET_PATTERN = /^startxref\s+(\d+)/;
/** A hybrid file lists its compressed objects in a stream that its table points to. */
const OLDER_SECTION_KEYS = ["XRefStm", "Prev"];
const MAX_SECTION_COUNT = 1024;

/**
 * Reads the chain of sections that incremental updates and linearisation produce. The newest
 * section that lists an object locates it. Throws FormatError if the chain is corrupt.
 */
export async function readCrossReference(
  source: ByteSource,
  checkCancellation: CheckCancellation,
): Promise<CrossReference> {
  // A cross-reference stream is never encrypted, and the entries that describe it are direct.
  const file: PdfFile = {
    source,
    checkCancellation,
    streamBudget: new Budget(),
    resolve: async (object) => object,
  };
  const sections: CrossReference[] = [];
  // Iteration visits offsets that are added meanwhile, each once, so a cyclic chain ends.
  const offsets = new Set([await readStartOffset(source)]);
  for (const offset of offsets) {
    assertEntryCount(sections.length + 1, "Cross-reference section", MAX_SECTION_COUNT);
    const section = (await readXrefTable(source, offset)) ?? (await readXrefStream(file, offset));
    sections.push(section);
    for (const key of OLDER_SECTION_KEYS) {
      const olderOffset = toUnsignedInteger(section.trailer.get(key));
      if (olderOffset) offsets.add(olderOffset);
    }
  }

  // An update should repeat the trailer's entries, but signers omit Info.
  const trailer = new Map([...sections].reverse().flatMap((section) => [...section.trailer]));
  return {
    trailer,
    async locateObject(objectNumber) {
      for (const section of sections) {
        const location = await section.locateObject(objectNumber);
        if (location) return location;
      }
      return undefined;
    },
  };
}

async function readStartOffset(source: ByteSource): Promise<number> {
  const tail = decodeLatin1(
    await source.readRange(Math.max(0, source.size - TAIL_BYTES), TAIL_BYTES),
  );
  const match = START_OFFSET_PATTERN.exec(tail.slice(tail.lastIndexOf(START_KEYWORD)));
  if (!match) throw new FormatError(`No ${START_KEYWORD} in the last ${TAIL_BYTES} bytes`);
  return Number(match[1]);
}
