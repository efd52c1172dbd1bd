import { buildManifestStore } from "../../../../../test/builders/buildManifestStore";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { overwriteText } from "../../__tests__/overwriteText";
import { validateStore } from "../../__tests__/validateStore";
import { readManifestStore } from "../../readManifestStore";
import { hashParts } from "./checkBinding";

// The parent signed `head[s]body(x)` with both bracketed ranges excluded.
const UPDATED_FILE = "head[store]body(x)";
const BOXES = [{ name: "C2PA", offset: 4, length: 7 }];
const EXCLUSIONS = [
  { start: 4, length: 3 },
  { start: 11, length: 3 },
];
const parent = buildManifestStore({
  label: "parent",
  assertions: {
    "c2pa.hash.data": { name: "Original", exclusions: EXCLUSIONS, hash: hashParts("headbody") },
    note: { text: "Private" },
  },
});

async function buildUpdate(assertions = {}) {
  const { hashedBytes, hashedSignatureBytes } = (await readManifestStore(parent)).activeManifest;
  const ingredient = {
    relationship: "parentOf",
    activeManifest: { url: "self#jumbf=/c2pa/parent", hash: hashParts(hashedBytes) },
    claimSignature: { hash: hashParts(hashedSignatureBytes) },
  };
  return buildManifestStore({
    isUpdate: true,
    assertions: { "c2pa.ingredient.v3": ingredient, ...assertions },
  });
}

async function checkStores(...stores: Uint8Array[]) {
  const report = await validateStore(joinBytes(...stores), { file: UPDATED_FILE, boxes: BOXES });
  return report.bindingStatus;
}

test("checks the parent's binding around the enlarged store", async () => {
  expect(await checkStores(parent, await buildUpdate())).toBe("match");
});

test("checks the binding of a parent with a redacted assertion", async () => {
  const redactedParent = overwriteText(parent, "Private", "\0".repeat(7));

  expect(await checkStores(redactedParent, await buildUpdate())).toBe("match");
});

test("is unchecked if the parent's binding was changed", async () => {
  const changedParent = overwriteText(parent, "Original", "Modified");

  expect(await checkStores(changedParent, await buildUpdate())).toBe("unchecked");
});

test("is unchecked if the parent is missing", async () => {
  expect(await checkStores(await buildUpdate())).toBe("unchecked");
});

test("prefers a manifest's own binding to its unsigned box type", async () => {
  const update = await buildUpdate({ "c2pa.hash.data": { hash: hashParts("other file") } });

  expect(await checkStores(parent, update)).toBe("mismatch");
});
