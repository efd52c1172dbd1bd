import type { PdfDictionary } from "../syntax/objects";

/** A file offset, or the numbers of the object streams that may hold the object. */
type ObjectLocation = { offset: number } | { streamNumbers: number[] };

export interface CrossReference {
  trailer: PdfDictionary;
  /** Returns undefined for an object that is free or not listed. */
  locateObject(objectNumber: number): Promise<ObjectLocation | undefined>;
}

/** A run of equally sized entries for consecutive object numbers. */
export interface Subsection {
  firstNumber: number;
  entryCount: number;
  entrySize: number;
  offset: number;
}

export function findEntryOffset(
  subsections: Subsection[],
  objectNumber: number,
): number | undefined {
  for (const { firstNumber, entryCount, entrySize, offset } of subsections) {
    const index = objectNumber - firstNumber;
    if (index >= 0 && index < entryCount) return offset + index * entrySize;
  }
  return undefined;
}
