import type { ByteBudget } from "../../../bytes/ByteBudget";
import { decodeHex } from "../../../bytes/decodeHex";
import { inflateZlibPrefix } from "../../../bytes/inflate";
import { readMetadataBlock } from "../../../bytes/readMetadataBlock";
import { decodeLatin1 } from "../../../bytes/text";
import type { CheckCancellation } from "../../../cancellation";
import { FormatError } from "../../../errors";
import type { PdfFile } from "../PdfFile";
import {
  type PdfDictionary,
  type PdfObject,
  type PdfStream,
  toArray,
  toDictionary,
} from "../syntax/objects";
import { decodeAscii85 } from "./decodeAscii85";
import { decodeLzw } from "./decodeLzw";
import { decodeRunLength } from "./decodeRunLength";
import { locateStreamData } from "./locateStreamData";
import { reversePredictor } from "./reversePredictor";

export const JPEG_FILTER = "DCTDecode";
const MAX_FILTER_COUNT = 4;

type DecodeFilter = (
  bytes: Uint8Array,
  parameters: PdfDictionary,
  budget: ByteBudget,
  checkCancellation: CheckCancellation,
) => Uint8Array | Promise<Uint8Array>;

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
  budget: ByteBudget,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const inflatedBytes = await inflateZlibPrefix(bytes, budget, checkCancellation);
  return await reversePredictor(inflatedBytes, parameters, checkCancellation);
}

async function decodePredictedLzw(
  bytes: Uint8Array,
  parameters: PdfDictionary,
  budget: ByteBudget,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const earlyChange = parameters.get("EarlyChange") === 0 ? 0 : 1;
  const decodedBytes = await decodeLzw(bytes, earlyChange, budget, checkCancellation);
  return await reversePredictor(decodedBytes, parameters, checkCancellation);
}
