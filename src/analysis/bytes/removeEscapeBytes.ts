import { hasSignature } from "./hasSignature";

/**
 * Removes the last byte of each `escapeSequence`. ID3v2 and H.264 insert such a byte so that their
 * data never imitates a sync word.
 */
export function removeEscapeBytes(bytes: Uint8Array, escapeSequence: string): Uint8Array {
  const firstByte = escapeSequence.charCodeAt(0);
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  let runOffset = 0;
  for (
    let index = bytes.indexOf(firstByte);
    index !== -1;
    index = bytes.indexOf(firstByte, index + 1)
  ) {
    if (!hasSignature(bytes, escapeSequence, index)) continue;
    const run = bytes.subarray(runOffset, index + escapeSequence.length - 1);
    output.set(run, outputLength);
    outputLength += run.length;
    runOffset = index + escapeSequence.length;
  }
  output.set(bytes.subarray(runOffset), outputLength);
  return output.subarray(0, outputLength + bytes.length - runOffset);
}
