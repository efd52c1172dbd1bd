import { Gunzip, Unzlib } from "fflate";

import type { CheckCancellation } from "../cancellation";
import { FormatError } from "../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../limits";
import { concatBytes } from "./concatBytes";

/** Deflate expands at most 1032-fold, so one step overshoots the limit by at most 4 MiB. */
const INPUT_STEP_BYTES = 4 * 1024;

// Each function throws FormatError if the data is invalid or inflates past the block size limit.

export function inflateZlib(bytes: Uint8Array): Uint8Array {
  return concatBytes([...inflateInSteps(new Unzlib(), bytes, true)]);
}

export function inflateGzip(bytes: Uint8Array): Uint8Array {
  return concatBytes([...inflateInSteps(new Gunzip(), bytes, true)]);
}

/** Inflates a long zlib stream as far as `bytes` reach, whether or not it ends there. */
export async function inflateZlibPrefix(
  bytes: Uint8Array,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (const part of inflateInSteps(new Unzlib(), bytes, false)) {
    parts.push(part);
    await checkCancellation();
  }
  return concatBytes(parts);
}

function* inflateInSteps(
  stream: Unzlib | Gunzip,
  bytes: Uint8Array,
  isComplete: boolean,
): Generator<Uint8Array> {
  const pendingParts: Uint8Array[] = [];
  let outputLength = 0;
  stream.ondata = (part) => {
    pendingParts.push(part);
    outputLength += part.length;
  };

  for (let offset = 0; offset < bytes.length; offset += INPUT_STEP_BYTES) {
    const endOffset = offset + INPUT_STEP_BYTES;
    try {
      stream.push(bytes.subarray(offset, endOffset), isComplete && endOffset >= bytes.length);
    } catch (error) {
      throw new FormatError(`Invalid deflate data after offset ${offset}`, { cause: error });
    }
    if (outputLength > MAX_METADATA_BLOCK_BYTES) {
      throw new FormatError(`Inflated length ${outputLength} exceeds ${MAX_METADATA_BLOCK_BYTES}`);
    }
    yield* pendingParts.splice(0);
  }
}
