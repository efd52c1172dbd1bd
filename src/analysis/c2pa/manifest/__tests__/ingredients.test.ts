import {
  buildManifestStore,
  type ManifestOptions,
} from "../../../../../test/builders/buildManifestStore";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { readManifestStore } from "../../readManifestStore";
import { listProvenance } from "../ingredients";

async function listLabels(bytes: Uint8Array) {
  return listProvenance(await readManifestStore(bytes)).map(({ manifest }) => manifest.label);
}

test("visits each manifest of an ingredient cycle once", async () => {
  const linkToActive = { relationship: "parentOf", activeManifest: { url: "self#jumbf=/c2pa/a" } };
  const bytes = buildManifestStore({
    label: "a",
    ingredients: [{ relationship: "parentOf", assertions: { "c2pa.ingredient.v3": linkToActive } }],
  });

  expect(await listLabels(bytes)).toEqual(["a-0", "a"]);
});

test("follows a chain of 100 ingredients to its start", async () => {
  let options: ManifestOptions = {};
  for (let depth = 0; depth < 100; depth++) {
    options = { ingredients: [{ ...options, relationship: "parentOf" }] };
  }

  expect(await listLabels(buildManifestStore(options))).toHaveLength(101);
});

test("omits a manifest that no ingredient references", async () => {
  const bytes = joinBytes(buildManifestStore({ label: "old" }), buildManifestStore({ label: "a" }));

  expect(await listLabels(bytes)).toEqual(["a"]);
});
