// Steps over the Huffman codes of ITU-T T.81, annexes F and G, without reconstructing any pixel.
import type { ByteSource } from "../../../bytes/ByteSource";
import { COEFFICIENT_COUNT, type Scan } from "./readScanHeaders";
import { buildCodeLookup, type CodeLookup, ScanReader } from "./ScanReader";

/** With a size of 0, this run length means 16 zeros. A shorter one ends the band. */
const MAX_RUN_LENGTH = 15;

/** Tests whether the data of each scan holds all of its blocks. */
export async function hasAllBlocks(source: ByteSource, scans: Scan[]): Promise<boolean> {
  const refinedBlockCount = scans.find(({ isRefinement }) => isRefinement)?.unitCount ?? 0;
  const nonzeroBits = new Uint8Array((refinedBlockCount * COEFFICIENT_COUNT) / 8);
  for (const scan of scans) {
    if (!(await new ScanWalker(source, scan, nonzeroBits).skipUnits())) return false;
  }
  return true;
}

class ScanWalker {
  private readonly scan: Scan;
  private readonly reader: ScanReader;
  /** One bit for each coefficient. A refinement scan holds a correction bit for each that is set. */
  private readonly nonzeroBits: Uint8Array;
  /** The number of blocks, the current one included, that have no further new coefficient. */
  private endOfBandCount = 0;

  constructor(source: ByteSource, scan: Scan, nonzeroBits: Uint8Array) {
    this.scan = scan;
    this.reader = new ScanReader(source, scan.dataOffset);
    this.nonzeroBits = nonzeroBits;
  }

  /** Returns false if the data ends before the last unit does. */
  async skipUnits(): Promise<boolean> {
    const { reader } = this;
    const { dataOffset, firstIndex, lastIndex, isRefinement, restartInterval, unitCount } =
      this.scan;
    const blocks = this.scan.unitParts.flatMap(({ blockCount, dcTable, acTable }) =>
      new Array<{ dcLookup?: CodeLookup; acLookup?: CodeLookup }>(blockCount).fill({
        dcLookup:
          firstIndex === 0 && !isRefinement ? buildCodeLookup(dcTable, dataOffset) : undefined,
        acLookup: lastIndex > 0 ? buildCodeLookup(acTable, dataOffset) : undefined,
      }),
    );

    for (let unitIndex = 0; unitIndex < unitCount; unitIndex++) {
      if (reader.needsWindow) await reader.loadWindow();
      if (unitIndex > 0 && restartInterval > 0 && unitIndex % restartInterval === 0) {
        reader.skipRestartMarker();
      }
      for (const { dcLookup, acLookup } of blocks) {
        if (firstIndex === 0) reader.readBits(dcLookup ? reader.readSymbol(dcLookup) & 0xf : 1);
        if (acLookup) this.skipAcBand(acLookup, unitIndex * COEFFICIENT_COUNT);
      }
      if (reader.isOverrun) return false;
    }
    return true;
  }

  /** `blockIndex` and the other indexes count coefficients from the start of the component. */
  private skipAcBand(lookup: CodeLookup, blockIndex: number): void {
    const { reader, scan, nonzeroBits } = this;
    const endIndex = blockIndex + scan.lastIndex + 1;
    let index = blockIndex + Math.max(1, scan.firstIndex);

    while (this.endOfBandCount === 0 && index < endIndex) {
      const symbol = reader.readSymbol(lookup);
      const runLength = symbol >> 4;
      const size = symbol & 0xf;
      if (size === 0 && runLength < MAX_RUN_LENGTH) {
        this.endOfBandCount = (1 << runLength) + reader.readBits(runLength);
        break;
      }
      reader.readBits(size);
      index = scan.isRefinement
        ? this.skipCorrectionBits(index, endIndex, runLength)
        : index + runLength;
      const bits = nonzeroBits[index >> 3];
      if (size > 0 && bits !== undefined) nonzeroBits[index >> 3] = bits | (1 << (index & 7));
      index++;
    }

    if (this.endOfBandCount === 0) return;
    if (scan.isRefinement) this.skipCorrectionBits(index, endIndex, Infinity);
    this.endOfBandCount--;
  }

  /** Passes `zeroCount` coefficients that are still zero, and returns the index of the next one. */
  private skipCorrectionBits(startIndex: number, endIndex: number, zeroCount: number): number {
    let remainingZeroCount = zeroCount;
    for (let index = startIndex; index < endIndex; index++) {
      const isNonzero = ((this.nonzeroBits[index >> 3] ?? 0) >> (index & 7)) & 1;
      if (isNonzero) this.reader.readBits(1);
      else if (remainingZeroCount-- === 0) return index;
    }
    return endIndex;
  }
}
