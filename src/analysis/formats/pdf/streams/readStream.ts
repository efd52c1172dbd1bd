import { decodeHex } from "../../../bytes/byteArrays";
import type { ByteRange, ByteSource } from "../../../bytes/ByteSource";
import { inflateZlibPrefix } from "../../../bytes/inflate";
import { readMetadataBlock } from "../../../bytes/rangeReads";
import { decodeLatin1 } from "../../../bytes/text";
import type { CheckCancellation } from "../../../cancellation";
import { FormatError } from "../../../errors";
import { type Budget, MAX_METADATA_BLOCK_BYTES } from "../../../limits";
import {
  type PdfDictionary,
  type PdfFile,
  type PdfObject,
  type PdfStream,
  toArray,
  toDictionary,
  toUnsignedInteger,
} from "../syntax/objects";
import { findPattern } from "../syntax/sourceReads";
import { decodeAscii85, decodeLzw, decodeRunLength } from "./filters";
import { reversePredictor } from "./reversePredictor";

export const JPEG_FILTER = "DCTDecode";
const MAX_FILTER_COUNT = 4;

const FILTERS = new Map<PdfObject, DecodeFilter>([
  ["FlateDecode", decodeFlate],
  ["LZWDecode", decodePredictedLzw],
  ["RunLengthDecode", (bytes, _parameters, ...context) => decodeRunLength(bytes, ...context)],
  ["ASCII85Decode", decodeAscii85],
  ["ASCIIHexDecode", (bytes) => decodeHex(decodeLatin1(bytes))],
  // The decryptor has handled this filter.
  ["Crypt", (bytes) => bytes],
  // JPEG data stays encoded for the JPEG parser and the platform's decoder.
  [JPEG_FILTER, (bytes) => bytes],
]);

const END_KEYWORD_PATTERN = /\r?\n?endstream/;
/** The keyword and the white space before it. */
const END_KEYWORD_WINDOW_BYTES = 16;

type DecodeFilter = (
  bytes: Uint8Array,
  parameters: PdfDictionary,
  budget: Budget,
  checkCancellation: CheckCancellation,
) => Uint8Array | Promise<Uint8Array>;

export async function listFilterNames(file: PdfFile, stream: PdfStream): Promise<PdfObject[]> {
  const names: PdfObject[] = [];
  for (const name of toArray(await file.resolve(stream.dictionary.get("Filter")))) {
    names.push(await file.resolve(name));
  }
  return names;
}

export function isSupportedFilter(name: PdfObject): boolean {
  return FILTERS.has(name);
}

/** Decrypts and decodes the stream, or only its first `maxStoredLength` stored bytes. */
export async function readStream(
  file: PdfFile,
  stream: PdfStream,
  { maxStoredLength = Infinity, budget = file.streamBudget.createBlockBudget() } = {},
): Promise<Uint8Array> {
  const filterNames = await listFilterNames(file, stream);
  if (filterNames.length > MAX_FILTER_COUNT) {
    throw new FormatError(`Filter count ${filterNames.length} exceeds limit ${MAX_FILTER_COUNT}`);
  }
  const filterParameters = toArray(await file.resolve(stream.dictionary.get("DecodeParms")));
  const { offset, length } = await locateStreamData(file, stream);
  const storedRange = { offset, length: Math.min(length, maxStoredLength) };
  budget.consume(storedRange.length);

  let bytes = await readMetadataBlock(file.source, storedRange);
  if (file.decryptor) bytes = file.decryptor.decryptStream(bytes, stream);
  for (const [index, name] of filterNames.entries()) {
    const decode = FILTERS.get(name);
    if (!decode) {
      throw new FormatError(`Unsupported stream filter ${String(name)}`, {
        skipCause: "unsupported",
      });
    }
    const parameters = toDictionary(await file.resolve(filterParameters[index]));
    bytes = await decode(bytes, parameters, budget, file.checkCancellation);
  }
  return bytes;
}

async function decodeFlate(
  bytes: Uint8Array,
  parameters: PdfDictionary,
  budget: Budget,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const inflatedBytes = await inflateZlibPrefix(bytes, budget, checkCancellation);
  return await reversePredictor(inflatedBytes, parameters, checkCancellation);
}

async function decodePredictedLzw(
  bytes: Uint8Array,
  parameters: PdfDictionary,
  budget: Budget,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const earlyChange = parameters.get("EarlyChange") === 0 ? 0 : 1;
  const decodedBytes = await decodeLzw(bytes, earlyChange, budget, checkCancellation);
  return await reversePredictor(decodedBytes, parameters, checkCancellation);
}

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
