import { encodeElement, encodeOid, encodeSequence } from "../../../../../test/builders/der";
import { FormatError } from "../../../errors";
import { DerElement, DerTag } from "../DerElement";

const GENERALIZED_TIME = 0x18;

test.each(["1.2.840.113549.1.1.11", "2.16.840.1.101.3.4.2.1"])("reads the OID %s", (oid) => {
  expect(DerElement.parse(encodeOid(oid)).readOid()).toBe(oid);
});

test.each([
  ["491231235959Z", DerTag.UTC_TIME, "2049-12-31T23:59:59Z"],
  ["500101000000Z", DerTag.UTC_TIME, "1950-01-01T00:00:00Z"],
  ["20250601120000.25Z", GENERALIZED_TIME, "2025-06-01T12:00:00Z"],
])("reads the time %s", (text, tag, expectedTime) => {
  expect(DerElement.parse(encodeElement(tag, text)).readTime()).toBe(Date.parse(expectedTime));
});

test("rejects a time in a 13th month", () => {
  const element = DerElement.parse(encodeElement(GENERALIZED_TIME, "20251301120000Z"));

  expect(() => element.readTime()).toThrow(FormatError);
});

test("reads a BMPString", () => {
  expect(DerElement.parse(encodeElement(DerTag.BMP_STRING, "\0O\0K")).readText()).toBe("OK");
});

test("rejects a child that exceeds its parent", () => {
  const element = DerElement.parse(encodeSequence([DerTag.INTEGER, 5, 1]));

  expect(() => element.listChildren()).toThrow(FormatError);
});
