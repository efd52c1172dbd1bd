import type { ByteSource } from "../../../bytes/ByteSource";
import { findInTail } from "../../../bytes/rangeReads";
import { FormatError } from "../../../errors";
import { listSegments } from "../segments";
import { hasAllBlocks } from "./hasAllBlocks";
import { COEFFICIENT_COUNT, readScanHeaders, type Scan } from "./readScanHeaders";

/** Video or another image of this length holds many bytes that scan data cannot. */
const TAIL_LENGTH = 4096;
const END_OF_IMAGE = 0xd9;
const FIRST_MARKER = 0xc0;
const MAX_DECODED_SCAN_COUNT = 16;
/** The four luma AC scans of a 64-megapixel photo. */
const MAX_DECODED_BLOCK_COUNT = 4_000_000;

/**
 * Tests whether the file ends inside the image data that starts at `dataOffset`. That data states
 * no length, so only its block count tells a truncated file from one that lacks just the EOI marker.
 * Throws FormatError if the marker is missing and the blocks cannot be counted.
 */
export async function isImageDataIncomplete(
  source: ByteSource,
  dataOffset: number,
): Promise<boolean> {
  if (dataOffset >= source.size) return true;
  const tailLength = Math.min(TAIL_LENGTH, source.size - dataOffset);
  if ((await findInTail(source, tailLength, "\xff", isEndMarkerOrTrailer)) !== null) return false;
  const segments = await listSegments(source, 0, "EOI", source.size);
  const lastSegment = segments[segments.length - 1];
  if (lastSegment?.name === "EOI") return false;
  if (!lastSegment || lastSegment.endOffset > source.size) return true;

  const { componentIds, scans } = await readScanHeaders(source, segments);
  if (!componentIds.every((componentId) => hasFinalScans(scans, componentId))) return true;
  return !(await hasAllBlocks(source, selectScansToDecode(scans)));
}

/** In scan data, 0xFF is followed by a stuffed zero or by a marker. */
function isEndMarkerOrTrailer(bytes: Uint8Array): boolean {
  const nextByte = bytes[1] ?? 0;
  return nextByte === END_OF_IMAGE || (nextByte > 0 && nextByte < FIRST_MARKER);
}

function hasFinalScans(scans: Scan[], componentId: number): boolean {
  const isFinal = new Array<boolean>(COEFFICIENT_COUNT).fill(false);
  for (const scan of scans) {
    if (scan.isFinal && scan.componentIds.includes(componentId)) {
      isFinal.fill(true, scan.firstIndex, scan.lastIndex + 1);
    }
  }
  return !isFinal.includes(false);
}

/** Returns the last scan, after the AC scans of its component that it may refine. */
function selectScansToDecode(scans: Scan[]): Scan[] {
  const lastScan = scans[scans.length - 1];
  if (!lastScan?.isRefinement || lastScan.firstIndex === 0) return scans.slice(-1);
  const acScans = scans.filter(
    ({ firstIndex, componentIds }) =>
      firstIndex > 0 && componentIds[0] === lastScan.componentIds[0],
  );
  const blockCount = acScans.length * lastScan.unitCount;
  if (acScans.length > MAX_DECODED_SCAN_COUNT || blockCount > MAX_DECODED_BLOCK_COUNT) {
    throw new FormatError(`${acScans.length} scans with ${blockCount} blocks lack EOI`, {
      skipCause: "incomplete",
    });
  }
  return acScans;
}
