import type { ByteBudget } from "../../../bytes/ByteBudget";
import { concatBytes } from "../../../bytes/concatBytes";
import type { CheckCancellation } from "../../../cancellation";

/** A smaller length byte precedes literal bytes; a larger one precedes a byte to repeat. */
const END_MARKER = 128;
const MAX_RUN_LENGTH = 128;
/** The budget and Cancel are checked after this much output. */
const STEP_LENGTH = 64 * 1024;

export async function decodeRunLength(
  bytes: Uint8Array,
  budget: ByteBudget,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  let offset = 0;
  const getLengthByte = (): number => bytes[offset] ?? END_MARKER;

  while (getLengthByte() !== END_MARKER) {
    await checkCancellation();
    const part = new Uint8Array(STEP_LENGTH + MAX_RUN_LENGTH);
    let partLength = 0;
    while (partLength < STEP_LENGTH && getLengthByte() !== END_MARKER) {
      const isLiteral = getLengthByte() < END_MARKER;
      const runLength = isLiteral ? getLengthByte() + 1 : 257 - getLengthByte();
      offset++;
      if (isLiteral) part.set(bytes.subarray(offset, offset + runLength), partLength);
      else part.fill(bytes[offset] ?? 0, partLength, partLength + runLength);
      offset += isLiteral ? runLength : 1;
      partLength += runLength;
    }
    budget.consume(partLength);
    parts.push(part.subarray(0, partLength));
  }
  return concatBytes(parts);
}
