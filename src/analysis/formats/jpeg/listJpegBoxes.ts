import { assertEntryCount } from "../../assertEntryCount";
import type { ByteSource } from "../../bytes/ByteSource";
import type { NamedBox } from "../../MediaMetadata";
import { findNextSegment, type JpegSegment } from "./segments";

const SCAN_MARKER_PATTERN = /^(SOS|RST)/;

/** Lists every segment. Entropy-coded data has no length, so this searches all of it. */
export async function listJpegBoxes(
  source: ByteSource,
  manifestSegments: JpegSegment[],
): Promise<NamedBox[]> {
  const manifestOffsets = new Set(manifestSegments.map(({ offset }) => offset));
  const boxes: NamedBox[] = [];
  let segment = await findNextSegment(source, 0, source.size);

  while (segment) {
    assertEntryCount(boxes.length, "JPEG segment");
    const name = manifestOffsets.has(segment.offset) ? "C2PA" : segment.name;
    const nextSegment = await findFollowingSegment(source, segment);
    const endOffset = SCAN_MARKER_PATTERN.test(name)
      ? (nextSegment?.offset ?? source.size)
      : Math.min(segment.endOffset, source.size);

    const previousBox = boxes[boxes.length - 1];
    if (name === "C2PA" && previousBox?.name === "C2PA") {
      previousBox.length = endOffset - previousBox.offset;
    } else {
      boxes.push({ name, offset: segment.offset, length: endOffset - segment.offset });
    }
    segment = nextSegment;
  }
  return boxes;
}

/** Only another image, such as a gain map, continues the list after EOI. */
async function findFollowingSegment(
  source: ByteSource,
  segment: JpegSegment,
): Promise<JpegSegment | undefined> {
  if (segment.name !== "EOI") return await findNextSegment(source, segment.endOffset, source.size);
  const nextSegment = await findNextSegment(source, segment.endOffset, 1);
  return nextSegment?.name === "SOI" && nextSegment.offset === segment.endOffset
    ? nextSegment
    : undefined;
}
