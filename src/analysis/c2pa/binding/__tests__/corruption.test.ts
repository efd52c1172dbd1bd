import { encode as encodeCbor } from "cborg";

import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildBox } from "../../../../../test/builders/buildBox";
import { buildMp4 } from "../../../../../test/builders/buildMp4";
import { checkBinding } from "./checkBinding";

const STATUS_PATTERN = /^(match|mismatch|unchecked)$/;
const FILE = buildMp4();
const BOXES = [{ name: "ALL", offset: 0, length: FILE.length }];
const hash = Uint8Array.of(0);
const exclusions = [{ start: 4, length: 300 }];
const BMFF_BINDING = {
  exclusions: [
    { xpath: "/moov/trak[1]", subset: [{ offset: 8, length: 0 }] },
    { xpath: "/ftyp", data: [{ offset: 0, value: hash }], version: 0, flags: hash },
  ],
  merkle: [{ count: 1, fixedBlockSize: 1000, hashes: [hash] }],
  hash,
};

test.each([
  ["c2pa.hash.data", { exclusions, hash }],
  ["c2pa.hash.boxes", { boxes: [{ names: ["ALL"], exclusions, hash }] }],
  ["c2pa.hash.bmff.v3", BMFF_BINDING],
])("gives a status for every corruption of a %s assertion", async (label, binding) => {
  await assertThrowsOnlyInputErrors(encodeCbor(binding), async (bytes) => {
    const status = checkBinding({ [label]: buildBox("cbor", bytes) }, FILE, BOXES);
    await expect(status).resolves.toMatch(STATUS_PATTERN);
  });
});

test("gives a status for every corruption of an ISOBMFF file", async () => {
  await assertThrowsOnlyInputErrors(FILE, async (bytes) => {
    const status = checkBinding({ "c2pa.hash.bmff.v3": BMFF_BINDING }, bytes);
    await expect(status).resolves.toMatch(STATUS_PATTERN);
  });
});
