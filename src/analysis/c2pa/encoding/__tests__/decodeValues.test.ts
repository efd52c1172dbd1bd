import { type BytesLike, joinBytes } from "../../../../../test/builders/joinBytes";
import { FormatError } from "../../../errors";
import { Budget } from "../../../limits";
import { decodeCbor } from "../decodeValues";

const ONE_ITEM_ARRAY = 0x81;
const TWO_ITEM_ARRAY = 0x82;
const INDEFINITE_ARRAY = 0x9f;
const ONE_ENTRY_MAP = 0xa1;
const EPOCH_TIME_TAG = 0xc1;
const BREAK = 0xff;

function decodeParts(...parts: BytesLike[]) {
  return decodeCbor(joinBytes(...parts), new Budget(1000, "entries"));
}

test("drops a tag", () => {
  expect(decodeParts([EPOCH_TIME_TAG, 7])).toBe(7);
});

test("turns an integer key into a property", () => {
  expect(decodeParts([ONE_ENTRY_MAP, 1, 7])).toEqual({ 1: 7 });
});

test("reads an array of indefinite length", () => {
  expect(decodeParts([INDEFINITE_ARRAY, 1, 2, BREAK])).toEqual([1, 2]);
});

test("rejects a truncated array", () => {
  expect(() => decodeParts([TWO_ITEM_ARRAY, 1])).toThrow(FormatError);
});

test.each([
  ["arrays", ONE_ITEM_ARRAY],
  ["tags", EPOCH_TIME_TAG],
])("rejects %s nested past the limit", (_, initialByte) => {
  expect(() => decodeParts(new Uint8Array(100_000).fill(initialByte))).toThrow(/CBOR depth/);
});
