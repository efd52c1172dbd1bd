import { Gunzip, Unzlib } from "fflate";

import type { CheckCancellation } from "../cancellation";
import { FormatError } from "../errors";
import { Budget } from "../limits";
import { concatBytes } from "./byteArrays";

/** Deflate expands at most 1032-fold, so one step overshoots the budget by at most 4 MiB. */
const INPUT_STEP_BYTES = 4 * 1024;

// Each function throws FormatError if the data is invalid or its output exceeds the budget.

export function inflateZlib(bytes: Uint8Array, budget = new Budget()): Uint8Array {
  return concatBytes([...inflateInSteps(new Unzlib(), bytes, budget, true)]);
}

export function inflateGzip(bytes: Uint8Array): Uint8Array {
  return concatBytes([...inflateInSteps(new Gunzip(), bytes, new Budget(), true)]);
}

/** Inflates a long zlib stream as far as `bytes` reach, whether or not it ends there. */
export async function inflateZlibPrefix(
  bytes: Uint8Array,
  budget: Budget,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (const part of inflateInSteps(new Unzlib(), bytes, budget, false)) {
    parts.push(part);
    await checkCancellation();
  }
  return concatBytes(parts);
}

function* inflateInSteps(
  stream: Unzlib | Gunzip,
  bytes: Uint8Array,
  budget: Budget,
  isComplete: boolean,
): Generator<Uint8Array> {
  const pendingParts: Uint8Array[] = [];
  stream.ondata = (part) => pendingParts.push(part);

  for (let offset = 0; offset < bytes.length; offset += INPUT_STEP_BYTES) {
    const endOffset = offset + INPUT_STEP_BYTES;
    try {
      stream.push(bytes.subarray(offset, endOffset), isComplete && endOffset >= bytes.length);
    } catch (error) {
      throw new FormatError(`Invalid deflate data after offset ${offset}`, { cause: error });
    }
    for (const part of pendingParts.splice(0)) {
      budget.consume(part.length);
      yield part;
    }
  }
}
