import type { ByteSource } from "../../../bytes/ByteSource";
import { type PdfObject, PdfReference, PdfStream } from "./objects";
import { parseAtOffset } from "./parseAtOffset";

const OBJECT_HEADER_PATTERN = /\s*(\d+)\s+(\d+)\s*obj/y;
const STREAM_KEYWORD_PATTERN = /\s*stream *\r?\n?/y;

export interface IndirectObject {
  reference: PdfReference;
  value: PdfObject;
  /** The offset after the value. For a stream, that is the start of its data. */
  endOffset: number;
}

/** Returns undefined if no object header is at `offset`. */
export function readIndirectObject(
  source: ByteSource,
  offset: number,
): Promise<IndirectObject | undefined> {
  return parseAtOffset(source, offset, (parser) => {
    const header = parser.readPattern(OBJECT_HEADER_PATTERN);
    if (!header) return undefined;
    const reference = new PdfReference(Number(header[1]), Number(header[2]));
    let value = parser.readObject();
    if (value instanceof Map && parser.readPattern(STREAM_KEYWORD_PATTERN)) {
      value = new PdfStream(reference, value, offset + parser.offset);
    }
    return { reference, value, endOffset: offset + parser.offset };
  });
}
