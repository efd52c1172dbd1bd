import { joinBytes } from "../../../../test/builders/joinBytes";
import { removeEscapeBytes } from "../byteArrays";

test.each([
  ["no escape", "a\xffb", "\xff\0", "a\xffb"],
  ["adjacent escapes", "\xff\0\xff\0\0", "\xff\0", "\xff\xff\0"],
  ["an escape after a longer run of zeros", "\0\0\0\x03\x01", "\0\0\x03", "\0\0\0\x01"],
])("decodes data with %s", (_, escaped, escapeSequence, expected) => {
  expect(removeEscapeBytes(joinBytes(escaped), escapeSequence)).toEqual(joinBytes(expected));
});
