import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import {
  buildIptc,
  buildIptcDataset,
  buildIptcResource,
  buildPhotoshopResource,
} from "../../../../../test/builders/buildIptc";
import { encodeUint32BE, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseBlock } from "../../../../../test/parseMedia";
import { collectIptc } from "../collectIptc";

function readIptcFields(bytes: Uint8Array) {
  return parseBlock(collectIptc, bytes).fields;
}

test("reads a dataset in the declared UTF-8", () => {
  expect(readIptcFields(buildIptc({ Credit: "Agência 写真" }))).toEqual([
    { source: "exif", block: "IPTC", key: "Credit", role: "credit", value: "Agência 写真" },
  ]);
});

test("reads Latin-1 if no character set is declared", () => {
  const iptc = buildIptcDataset(2, 110, joinBytes("Agência"));

  expect(readIptcFields(iptc)).toMatchObject([{ value: "Agência" }]);
});

test("skips a dataset with an extended length", () => {
  const preview = joinBytes(
    [0x1c, 2, 202, 0x80, 4],
    encodeUint32BE(40_000),
    new Uint8Array(40_000),
  );

  const fields = readIptcFields(joinBytes(preview, buildIptc({ Credit: "Agency" })));

  expect(fields).toMatchObject([{ value: "Agency" }]);
});

test("finds the IPTC resource after a resource of odd size", () => {
  const resources = joinBytes(
    buildPhotoshopResource(0x03ed, new Uint8Array(3)),
    buildIptcResource({ Credit: "Agency" }),
  );

  expect(readIptcFields(resources)).toMatchObject([{ value: "Agency" }]);
});

test("keeps the datasets before a malformed one", () => {
  const iptc = buildIptc({ Credit: "Agency", "By-line": "Ana" }).subarray(0, -1);

  expect(parseBlock(collectIptc, iptc)).toMatchObject({
    fields: [{ value: "Agency" }],
    skipped: [{ part: "IPTC", cause: "malformed" }],
  });
});

test("throws only input errors for corrupt data", async () => {
  const resource = buildIptcResource({ Credit: "Agency", "By-line": "Ana" });

  await assertThrowsOnlyInputErrors(resource, readIptcFields);
});
