import { brotliCompressSync } from "node:zlib";

import { encode as encodeCbor } from "cborg";

import { buildBox } from "../../../../test/builders/buildBox";
import {
  buildJsonBox,
  buildManifestStore,
  buildSuperbox,
} from "../../../../test/builders/buildManifestStore";
import { encodeUint32BE, joinBytes } from "../../../../test/builders/joinBytes";
import { overwriteText } from "../../../../test/builders/overwriteText";
import { FormatError } from "../../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../../limits";
import { listSkipCauses, readManifestStore } from "../readManifestStore";

const NOTE = { text: "Reviewed" };
const LARGE_CONTENT = { values: new Array(300_000).fill(0) };

async function readContents(bytes: Uint8Array) {
  const { activeManifest } = await readManifestStore(bytes);
  return activeManifest.assertions.map((assertion) => assertion.content);
}

test("takes the last manifest as the active one", async () => {
  const bytes = buildManifestStore({ label: "last", ingredients: [{ relationship: "parentOf" }] });

  const store = await readManifestStore(bytes);

  expect(store.activeManifest.label).toBe("last");
});

test.each([1, 2] as const)("reads the assertions of a version %i claim", async (claimVersion) => {
  const bytes = buildManifestStore({ claimVersion, assertions: { note: NOTE } });

  expect(await readContents(bytes)).toEqual([NOTE]);
});

test("reads a JSON assertion", async () => {
  const bytes = buildManifestStore({ assertions: { note: buildJsonBox(NOTE) } });

  expect(await readContents(bytes)).toEqual([NOTE]);
});

test("reads a Brotli-compressed manifest", async () => {
  const bytes = buildManifestStore({ isCompressed: true, assertions: { note: NOTE } });

  expect(await readContents(bytes)).toEqual([NOTE]);
});

test("ignores zero padding after the store", async () => {
  const bytes = joinBytes(buildManifestStore({ assertions: { note: NOTE } }), new Uint8Array(100));

  expect(await readContents(bytes)).toEqual([NOTE]);
});

test("merges an original store and an update store", async () => {
  const original = buildManifestStore({ label: "original" });
  const update = buildManifestStore({ label: "update", isUpdate: true });

  const store = await readManifestStore(joinBytes(original, update));

  expect([...store.manifestsByLabel.keys()]).toEqual(["original", "update"]);
});

test.each(["cbor", "json"])("skips only the assertion with a malformed %s box", async (type) => {
  const bytes = buildManifestStore({
    assertions: { malformed: buildBox(type, [0xa1]), note: NOTE },
  });

  expect(await readContents(bytes)).toEqual([{}, NOTE]);
});

test("keeps the assertions of a manifest without a readable claim", async () => {
  const bytes = overwriteText(buildManifestStore({ assertions: { note: NOTE } }), "c2cl", "xxxx");

  expect(await readContents(bytes)).toEqual([NOTE]);
});

test("rejects a store without a manifest", async () => {
  await expect(readManifestStore(buildSuperbox("c2pa", "c2pa"))).rejects.toThrow(FormatError);
});

test("rejects a compressed manifest that exceeds the size limit", async () => {
  const stream = brotliCompressSync(
    joinBytes(encodeUint32BE(MAX_METADATA_BLOCK_BYTES + 1), "jumb"),
  );
  const manifest = buildSuperbox("c2cm", "large", buildBox("brob", stream));

  await expect(readManifestStore(buildSuperbox("c2pa", "c2pa", manifest))).rejects.toThrow(
    /Compressed box size/,
  );
});

test("rejects a store with more than 1,000 manifests", async () => {
  const manifests = new Array(1001).fill(buildSuperbox("c2ma", "empty"));

  await expect(readManifestStore(buildSuperbox("c2pa", "c2pa", ...manifests))).rejects.toThrow(
    /Manifest count 1001/,
  );
});

describe.each([
  ["CBOR", LARGE_CONTENT],
  ["JSON", buildJsonBox(LARGE_CONTENT)],
])("with a %s assertion that exceeds the entry limit", (_, large) => {
  const bytes = buildManifestStore({ assertions: { large, note: NOTE } });

  test("keeps the next assertion", async () => {
    expect((await readContents(bytes))[1]).toEqual(NOTE);
  });

  test("lists the cause too_many", async () => {
    expect(listSkipCauses(await readManifestStore(bytes))).toEqual(["too_many"]);
  });
});

test("reads a JSON assertion of several mebibytes", async () => {
  const large = buildJsonBox({ thumbnail: "A".repeat(3 * 2 ** 20), ...NOTE });

  expect(await readContents(buildManifestStore({ assertions: { large } }))).toMatchObject([NOTE]);
});

test("keeps the values that precede an error in a CBOR assertion", async () => {
  const note = buildBox("cbor", encodeCbor({ ...NOTE, truncated: "value" }).subarray(0, -1));

  expect(await readContents(buildManifestStore({ assertions: { note } }))).toEqual([NOTE]);
});

test("reads the claim from the signed box and not from a JSON box before it", async () => {
  const claimBoxes = [buildJsonBox({ title: "Forged" }), buildBox("cbor", encodeCbor(NOTE))];
  const manifest = buildSuperbox("c2ma", "a", buildSuperbox("c2cl", "c2pa.claim", ...claimBoxes));

  const store = await readManifestStore(buildSuperbox("c2pa", "c2pa", manifest));

  expect(store.activeManifest.claim).toEqual(NOTE);
});
