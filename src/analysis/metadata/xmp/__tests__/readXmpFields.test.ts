import { assertSurvivesCorruption } from "../../../../../test/assertSurvivesCorruption";
import { buildXmp, buildXmpPacket } from "../../../../../test/builders/buildXmp";
import { encodeUtf8 } from "../../../../../test/builders/joinBytes";
import { FormatError } from "../../../errors";
import { MAX_NESTING_DEPTH } from "../../../limits";
import { readXmpFields } from "../readXmpFields";

const IPTC_NAMESPACE = "http://iptc.org/std/Iptc4xmpExt/2008-02-29/";

function readDescription(attributes: string, content = "") {
  return readXmpFields(
    buildXmpPacket(`<rdf:Description ${attributes}>${content}</rdf:Description>`),
  );
}

test.each([
  ["an element", "", "<Iptc4xmpExt:DigitalSourceType>print</Iptc4xmpExt:DigitalSourceType>"],
  ["an attribute", 'Iptc4xmpExt:DigitalSourceType="print"', ""],
  ["a resource", "", '<Iptc4xmpExt:DigitalSourceType rdf:resource="print"/>'],
  ["a name with another prefix", `ns1:DigitalSourceType="print" xmlns:ns1="${IPTC_NAMESPACE}"`, ""],
  [
    "an unprefixed name",
    "",
    `<DigitalSourceType xmlns="${IPTC_NAMESPACE}">print</DigitalSourceType>`,
  ],
])("reads a property written as %s", (_, attributes, content) => {
  expect(readDescription(attributes, content)).toMatchObject([
    { key: "Iptc4xmpExt:DigitalSourceType", role: "sourceType", value: "print" },
  ]);
});

test("gives no role to a known name in another namespace", () => {
  const fields = readDescription('xmlns:shop="urn:shop" shop:DigitalSourceType="print"');

  expect(fields).toMatchObject([{ key: "shop:DigitalSourceType", role: "other" }]);
});

test("returns one field for each item of an array", () => {
  expect(readXmpFields(buildXmp({ "dc:creator": ["Ana", "Bo"] }))).toMatchObject([
    { key: "dc:creator", value: "Ana" },
    { key: "dc:creator", value: "Bo" },
  ]);
});

test("keys a history entry by its path", () => {
  const xmp = buildXmp({ "xmpMM:History": [{ "stEvt:softwareAgent": "Editor" }] });

  expect(readXmpFields(xmp)).toMatchObject([{ key: "xmpMM:History/stEvt:softwareAgent" }]);
});

test("does not report an ingredient's tool as the file's software", () => {
  const xmp = buildXmp({ "xmpMM:Pantry": [{ "xmp:CreatorTool": "Editor" }] });

  expect(readXmpFields(xmp)).toMatchObject([
    { key: "xmpMM:Pantry/xmp:CreatorTool", role: "other" },
  ]);
});

test.each([
  ["entities", "&quot;A&#xB7;B&quot; &amp; C", '"A·B" & C'],
  ["CDATA", "<![CDATA[<b>]]>", "<b>"],
  ["an unescaped ampersand", "Salt & pepper", "Salt & pepper"],
  ["a control character", "A\x0bB", "A\x0bB"],
])("reads a value with %s", (_, xml, value) => {
  expect(readDescription("", `<dc:title>${xml}</dc:title>`)).toMatchObject([{ value }]);
});

test("does not expand the entities of a DTD", () => {
  const xml = '<!DOCTYPE a [<!ENTITY big "expanded">]><dc:title>&big;</dc:title>';

  expect(readXmpFields(encodeUtf8(xml))).toMatchObject([{ value: "&big;" }]);
});

test("omits a long Base64 attribute", () => {
  const fields = readDescription(`GDepth:Data="${"QUJD".repeat(1000)}" tiff:Make="Google"`);

  expect(fields).toMatchObject([{ key: "tiff:Make" }]);
});

test("omits Photoshop's list of ancestors", () => {
  const xmp = buildXmp({ "photoshop:DocumentAncestors": ["1", "2"], "dc:title": "Harbour" });

  expect(readXmpFields(xmp)).toMatchObject([{ key: "dc:title" }]);
});

test("rejects a property path over the length limit", () => {
  expect(() => readDescription("", `<${"a".repeat(1000)}/>`)).toThrow(/path length/);
});

test("rejects elements nested past the limit", () => {
  expect(() => readDescription("", "<a>".repeat(MAX_NESTING_DEPTH))).toThrow(/depth/);
});

test("rejects bytes that are not XML", () => {
  expect(() => readXmpFields(new Uint8Array(5000))).toThrow(FormatError);
});

test("survives corruption", async () => {
  const xmp = buildXmp({ "dc:title": '"A" & B', "xmpMM:History": [{ "stEvt:action": "saved" }] });

  await assertSurvivesCorruption(xmp, readXmpFields);
});
