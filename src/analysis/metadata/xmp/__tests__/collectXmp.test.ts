import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildXmp, buildXmpPacket } from "../../../../../test/builders/buildXmp";
import { encodeUtf8 } from "../../../../../test/builders/joinBytes";
import { parseBlock } from "../../../../../test/parseMedia";
import { collectXmp } from "../collectXmp";
import { MAX_VALUE_COUNT_PER_PATH } from "../parseXmpProperties";

const IPTC_NAMESPACE = "http://iptc.org/std/Iptc4xmpExt/2008-02-29/";

function readXmpFields(bytes: Uint8Array) {
  return parseBlock(collectXmp, bytes).fields;
}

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

test("reads a property after more undeclared prefixes than the error limit", () => {
  const xml = `<rdf:RDF>${"<shop:tag/>".repeat(2000)}<dc:title>Harbour</dc:title></rdf:RDF>`;

  expect(parseBlock(collectXmp, encodeUtf8(xml))).toMatchObject({
    values: { "dc:title": "Harbour" },
    skipped: [],
  });
});

test("ends a redeclared prefix with its element", () => {
  const content = '<ns1:Stock xmlns:ns1="urn:shop"/><ns1:DigitalSourceType rdf:resource="print"/>';

  expect(readDescription(`xmlns:ns1="${IPTC_NAMESPACE}"`, content)).toMatchObject([
    { role: "sourceType" },
  ]);
});

test("stops at nesting that exceeds the prefix lookup limit", () => {
  const { skipped } = parseBlock(collectXmp, encodeUtf8("<a>".repeat(50_000)));

  expect(skipped).toEqual([{ part: "XMP", cause: "too_many" }]);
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

test.each([
  ["a path over the length limit", `<${"a".repeat(1000)} rdf:value="1"/>`],
  ["deeply nested elements", `${"<a>".repeat(1000)}1${"</a>".repeat(1000)}`],
])("skips %s and reads the next property", (_, content) => {
  const packet = buildXmpPacket(`${content}<dc:title>Harbour</dc:title>`);

  expect(parseBlock(collectXmp, packet)).toMatchObject({
    fields: [{ key: "dc:title" }],
    skipped: [{ part: "XMP", cause: "too_large" }],
  });
});

test("lists a repeated value once", () => {
  const history = new Array(3).fill({ "stEvt:action": "saved" });

  expect(readXmpFields(buildXmp({ "xmpMM:History": history }))).toHaveLength(1);
});

test("reads the last tool of a history that exceeds the value limit", () => {
  const events = Array.from({ length: MAX_VALUE_COUNT_PER_PATH + 1 }, (_, index) => ({
    "stEvt:instanceID": String(index),
  }));
  const xmp = buildXmp({ "xmpMM:History": [...events, { "stEvt:softwareAgent": "Editor" }] });

  expect(parseBlock(collectXmp, xmp)).toMatchObject({
    values: { "xmpMM:History/stEvt:softwareAgent": "Editor" },
    skipped: [{ part: "XMP", cause: "too_many" }],
  });
});

test("keeps the properties before a truncation", () => {
  const xml = encodeUtf8("<rdf:RDF><dc:title>Harbour</dc:title><dc:creator>An");

  expect(parseBlock(collectXmp, xml)).toMatchObject({
    fields: [{ key: "dc:title" }],
    skipped: [{ part: "XMP", cause: "malformed" }],
  });
});

test("reads a packet in UTF-16", () => {
  const packet = Buffer.from("<dc:title>港口</dc:title>", "utf16le");

  expect(readXmpFields(packet)).toMatchObject([{ value: "港口" }]);
});

test("skips bytes that are not XML", () => {
  const { skipped } = parseBlock(collectXmp, new Uint8Array(5000));

  expect(skipped).toEqual([{ part: "XMP", cause: "malformed" }]);
});

test("throws only input errors for corrupt data", async () => {
  const xmp = buildXmp({ "dc:title": '"A" & B', "xmpMM:History": [{ "stEvt:action": "saved" }] });

  await assertThrowsOnlyInputErrors(xmp, readXmpFields);
});
