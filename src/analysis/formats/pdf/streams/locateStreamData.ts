import type { ByteRange, ByteSource } from "../../../bytes/ByteSource";
import { decodeLatin1 } from "../../../bytes/text";
import { FormatError } from "../../../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../../../limits";
import type { PdfFile } from "../PdfFile";
import { findPattern } from "../syntax/findPattern";
import { type PdfStream, toUnsignedInteger } from "../syntax/objects";

const END_KEYWORD_PATTERN = /\r?\n?endstream/;
/** The keyword and the white space before it. */
const END_KEYWORD_WINDOW_BYTES = 16;

/** Uses the stream's Length if `endstream` follows it, and otherwise searches for that keyword. */
export async function locateStreamData(file: PdfFile, stream: PdfStream): Promise<ByteRange> {
  const offset = stream.dataOffset;
  const length = toUnsignedInteger(await file.resolve(stream.dictionary.get("Length")));
  if (length !== undefined && (await isStreamEnd(file.source, offset + length))) {
    return { offset, length };
  }
  const searchRange = { offset, length: MAX_METADATA_BLOCK_BYTES };
  const keyword = await findPattern(file.source, searchRange, END_KEYWORD_PATTERN);
  if (!keyword) throw new FormatError(`Stream at offset ${offset} has no endstream keyword`);
  return { offset, length: keyword.offset - offset };
}

export async function isStreamEnd(source: ByteSource, offset: number): Promise<boolean> {
  const bytes = await source.readRange(offset, END_KEYWORD_WINDOW_BYTES);
  return decodeLatin1(bytes).trimStart().startsWith("endstream");
}
