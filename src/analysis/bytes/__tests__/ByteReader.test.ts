import { joinBytes } from "../../../../test/builders/joinBytes";
import { FormatError } from "../../errors";
import { ByteReader } from "../ByteReader";

test("reads integers from a view into a larger buffer", () => {
  const reader = new ByteReader(Uint8Array.of(9, 1, 2, 1, 2).subarray(1));

  expect([reader.readUint16BE(), reader.readUint16LE()]).toEqual([0x0102, 0x0201]);
});

test.each([
  ["readUint32BE", 0xfffffffe],
  ["readUint32LE", 0xfeffffff],
  ["readInt32BE", -2],
  ["readInt32LE", -0x01000001],
])("%s decodes a value whose high bit is set", (method, expected) => {
  const reader = new ByteReader(Uint8Array.of(0xff, 0xff, 0xff, 0xfe));

  expect(reader[method]()).toBe(expected);
});

test("reads a four-character code as Latin-1", () => {
  expect(new ByteReader(joinBytes("\xa9too")).readFourCc()).toBe("©too");
});

test("reads a 64-bit integer above 2^32", () => {
  expect(new ByteReader(Uint8Array.of(0, 0, 0, 1, 0, 0, 0, 2)).readUint64BE()).toBe(2 ** 32 + 2);
});

test("skips the terminator of a null-terminated value", () => {
  const reader = new ByteReader(joinBytes("key\0value"));

  expect(reader.readNullTerminatedBytes()).toEqual(joinBytes("key"));
  expect(reader.readRemainingBytes()).toEqual(joinBytes("value"));
});

test("throws FormatError for a read past the end", () => {
  expect(() => new ByteReader(new Uint8Array(3)).readUint32BE()).toThrow(FormatError);
});
