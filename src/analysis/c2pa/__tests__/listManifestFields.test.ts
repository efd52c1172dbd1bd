import { buildCertificate } from "../../../../test/builders/buildCertificate";
import {
  buildJsonBox,
  buildManifestStore,
  buildSourceTypeUri,
  type ManifestOptions,
} from "../../../../test/builders/buildManifestStore";
import { listManifestFields } from "../listManifestFields";
import { readManifestStore } from "../readManifestStore";

const AI_SOURCE_TYPE = buildSourceTypeUri("trainedAlgorithmicMedia");
const AI_CREATION = { action: "c2pa.created", digitalSourceType: AI_SOURCE_TYPE };
const EDIT = { action: "c2pa.edited" };

async function listFields(key: string, options: ManifestOptions) {
  const store = await readManifestStore(buildManifestStore(options));
  return listManifestFields(store).filter((field) => field.key === key);
}

test("lists the source type of an action with its agent", async () => {
  const actions = [{ ...AI_CREATION, softwareAgent: { name: "Painter", version: "2" } }];

  expect(await listFields("digitalSourceType", { actions })).toEqual([
    {
      source: "c2pa",
      block: "C2PA",
      key: "digitalSourceType",
      role: "sourceType",
      value: AI_SOURCE_TYPE,
      involvement: "made",
      agentName: "Painter 2",
    },
  ]);
});

test.each([
  ["c2pa.edited", "edited"],
  ["c2pa.placed", "contains"],
])("gives the action %s the involvement %s", async (action, involvement) => {
  const fields = await listFields("digitalSourceType", { actions: [{ ...AI_CREATION, action }] });

  expect(fields).toMatchObject([{ involvement }]);
});

test.each([
  ["parentOf", "made"],
  ["componentOf", "contains"],
  ["inputTo", "contains"],
] as const)("gives a %s ingredient the involvement %s", async (relationship, involvement) => {
  const ingredients = [{ relationship, actions: [AI_CREATION] }];

  const fields = await listFields("digitalSourceType", { actions: [EDIT], ingredients });

  expect(fields).toMatchObject([{ block: "C2PA ingredient", involvement }]);
});

test("treats the parent of a component as a component", async () => {
  const parent = { relationship: "parentOf" as const, actions: [AI_CREATION] };
  const ingredients = [{ relationship: "componentOf" as const, ingredients: [parent] }];

  const fields = await listFields("digitalSourceType", { actions: [EDIT], ingredients });

  expect(fields).toMatchObject([{ involvement: "contains" }]);
});

test("treats the only ingredient of a manifest without actions as its parent", async () => {
  const ingredients = [{ relationship: "componentOf" as const, actions: [AI_CREATION] }];

  const fields = await listFields("digitalSourceType", { claimVersion: 1, ingredients });

  expect(fields).toMatchObject([{ involvement: "made" }]);
});

test("lists the source type of an ingredient that has no manifest", async () => {
  const ingredient = { relationship: "componentOf", digitalSourceType: AI_SOURCE_TYPE };
  const assertions = { "c2pa.ingredient.v3": ingredient };

  const fields = await listFields("digitalSourceType", { actions: [EDIT], assertions });

  expect(fields).toMatchObject([{ value: AI_SOURCE_TYPE, involvement: "contains" }]);
});

test("lists the source type of a metadata assertion", async () => {
  const metadata = buildJsonBox({ "Iptc4xmpExt:DigitalSourceType": AI_SOURCE_TYPE });

  const fields = await listFields("digitalSourceType", {
    assertions: { "c2pa.metadata": metadata },
  });

  expect(fields).toMatchObject([{ role: "sourceType", value: AI_SOURCE_TYPE }]);
});

test.each([1, 2] as const)("lists the generator of a version %i claim", async (claimVersion) => {
  const fields = await listFields("claim_generator", { claimVersion, claimGenerator: "Painter" });

  expect(fields).toMatchObject([{ role: "software", value: "Painter" }]);
});

test("lists an assertion's label without its instance suffix", async () => {
  const fields = await listFields("assertion", { assertions: { "c2pa.ai-disclosure__1": {} } });

  expect(fields).toMatchObject([{ value: "c2pa.ai-disclosure" }]);
});

test("lists the text properties of an assertion", async () => {
  const assertions = { "c2pa.ai-disclosure": { modelName: "Painter" } };

  const fields = await listFields("c2pa.ai-disclosure/modelName", { assertions });

  expect(fields).toMatchObject([{ role: "other", value: "Painter" }]);
});

test("omits the camera of a component", async () => {
  const assertions = { "stds.exif": { "tiff:Make": "Canon" } };
  const ingredients = [{ relationship: "componentOf" as const, assertions }];

  expect(await listFields("stds.exif/tiff:Make", { actions: [EDIT], ingredients })).toEqual([]);
});

test("lists the organization of the signer and not that of its issuer", async () => {
  const issuer = buildCertificate({ organization: "Authority", isAuthority: true });
  const signer = buildCertificate({ organization: "Painter Inc.", issuer });

  expect(await listFields("signer O", { signer })).toMatchObject([{ value: "Painter Inc." }]);
});
