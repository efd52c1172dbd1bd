import { Gunzip, Unzlib } from "fflate";

import { FormatError } from "../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../limits";
import { concatBytes } from "./concatBytes";

/** Deflate expands at most 1032-fold, so one step overshoots the limit by at most 16.5 MiB. */
const INPUT_STEP_BYTES = 16 * 1024;

/** Throws FormatError if the data is invalid or inflates to more than `maxLength` bytes. */
export function inflateZlib(bytes: Uint8Array, maxLength = MAX_METADATA_BLOCK_BYTES): Uint8Array {
  return inflateStream(new Unzlib(), bytes, maxLength);
}

export function inflateGzip(bytes: Uint8Array): Uint8Array {
  return inflateStream(new Gunzip(), bytes, MAX_METADATA_BLOCK_BYTES);
}

function inflateStream(stream: Unzlib | Gunzip, bytes: Uint8Array, maxLength: number): Uint8Array {
  const parts: Uint8Array[] = [];
  let outputLength = 0;
  stream.ondata = (part) => {
    parts.push(part);
    outputLength += part.length;
  };

  for (let offset = 0; offset < bytes.length; offset += INPUT_STEP_BYTES) {
    const endOffset = offset + INPUT_STEP_BYTES;
    try {
      stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    } catch (error) {
      throw new FormatError(`Invalid deflate data after offset ${offset}`, { cause: error });
    }
    if (outputLength > maxLength) {
      throw new FormatError(`Inflated length ${outputLength} exceeds limit ${maxLength}`);
    }
  }
  return concatBytes(parts);
}
