import { assertEntryCount } from "../../../assertEntryCount";
import { decodeLatin1 } from "../../../bytes/text";
import { FormatError } from "../../../errors";
import type { PdfFile } from "../PdfFile";
import { PdfReference, PdfStream, toUnsignedInteger } from "../syntax/objects";
import { PdfParser } from "../syntax/PdfParser";
import { readStream } from "./readStream";

/** An object number and that object's offset from the first object. */
const HEADER_ENTRY_PATTERN = /\s*(\d+)\s+(\d+)/y;

export interface ObjectStream {
  text: string;
  /** Indexes into `text`, by object number. */
  offsets: Map<number, number>;
}

export async function readObjectStream(file: PdfFile, streamNumber: number): Promise<ObjectStream> {
  const stream = await file.resolve(new PdfReference(streamNumber, 0));
  if (!(stream instanceof PdfStream))
    throw new FormatError(`Object ${streamNumber} is not a stream`);
  const objectCount = toUnsignedInteger(await file.resolve(stream.dictionary.get("N"))) ?? 0;
  const firstOffset = toUnsignedInteger(await file.resolve(stream.dictionary.get("First"))) ?? 0;
  assertEntryCount(objectCount, "Compressed object");

  const text = decodeLatin1(await readStream(file, stream));
  const parser = new PdfParser(text);
  const offsets = new Map<number, number>();
  for (let index = 0; index < objectCount; index++) {
    const entry = parser.readPattern(HEADER_ENTRY_PATTERN);
    if (!entry) break;
    offsets.set(Number(entry[1]), firstOffset + Number(entry[2]));
  }
  return { text, offsets };
}
