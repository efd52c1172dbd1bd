import { buildManifestStore } from "../../../../../test/builders/buildManifestStore";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { overwriteText } from "../../../../../test/builders/overwriteText";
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
    redactedAssertions: ["self#jumbf=/c2pa/parent/c2pa.assertions/note"],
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
  const redactedParent = overwriteText(parent, "\xa1dtextgPrivate", "\0".repeat(14));

  expect(await checkStores(redactedParent, await buildUpdate())).toBe("match");
});

test.each([
  ["has another binding", overwriteText(parent, "Original", "Modified")],
  ["has other content in a redacted assertion", overwriteText(parent, "Private", "Falsely")],
  ["is missing", new Uint8Array()],
])("is invalid if the parent %s", async (_, changedParent) => {
  const stores = joinBytes(changedParent, await buildUpdate());

  const report = await validateStore(stores, { file: UPDATED_FILE, boxes: BOXES });

  expect(report).toMatchObject({ signatureStatus: "invalid", bindingStatus: "unchecked" });
});

test("does not match if the store has moved", async () => {
  const asset = { file: `+${UPDATED_FILE}`, boxes: [{ ...BOXES[0], offset: 5 }] };

  const report = await validateStore(joinBytes(parent, await buildUpdate()), asset);

  expect(report.bindingStatus).toBe("mismatch");
});

test("prefers a manifest's own binding to its unsigned box type", async () => {
  const update = await buildUpdate({ "c2pa.hash.data": { hash: hashParts("other file") } });

  expect(await checkStores(parent, update)).toBe("mismatch");
});
