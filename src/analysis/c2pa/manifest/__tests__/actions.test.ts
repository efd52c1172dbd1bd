import {
  buildManifestStore,
  buildSourceTypeUri,
  type ManifestOptions,
} from "../../../../../test/builders/buildManifestStore";
import { readManifestStore } from "../../readManifestStore";
import { listActionHistory, MAX_ACTION_COUNT } from "../actions";

async function readHistory(options: ManifestOptions) {
  return listActionHistory(await readManifestStore(buildManifestStore(options)), new Set());
}

test("lists an ingredient's actions before those of the active manifest", async () => {
  const history = await readHistory({
    actions: [{ action: "c2pa.cropped" }],
    ingredients: [{ relationship: "parentOf", actions: [{ action: "c2pa.created" }] }],
  });

  expect(history).toMatchObject([{ action: "c2pa.created" }, { action: "c2pa.cropped" }]);
});

test("reports an action's own description", async () => {
  const actions = [{ action: "c2pa.edited", description: "Applied a watermark." }];

  expect(await readHistory({ actions })).toMatchObject(actions);
});

test("resolves softwareAgentIndex", async () => {
  const content = {
    actions: [{ action: "c2pa.edited", softwareAgentIndex: 1 }],
    softwareAgents: [{ name: "First" }, { name: "Second" }],
  };

  const history = await readHistory({ assertions: { "c2pa.actions.v2": content } });

  expect(history).toMatchObject([{ agentName: "Second" }]);
});

test("names the claim generator for an action without an agent", async () => {
  const history = await readHistory({ claimGenerator: "Editor", actions: [{ action: "crop" }] });

  expect(history).toMatchObject([{ agentName: "Editor" }]);
});

test.each([
  ["the action before its template", { action: "crop", softwareAgent: "Own" }, "Own"],
  ["a named template before the wildcard", { action: "crop" }, "Named"],
  ["the wildcard template", { action: "blur" }, "Wildcard"],
])("takes the agent from %s", async (_, action, agentName) => {
  const templates = [
    { action: "crop", softwareAgent: "Named" },
    { action: "*", softwareAgent: "Wildcard" },
  ];
  const assertions = { "c2pa.actions.v2": { actions: [action], templates } };

  expect(await readHistory({ assertions })).toMatchObject([{ agentName }]);
});

test("ignores the source type of a template that no action uses", async () => {
  const digitalSourceType = buildSourceTypeUri("trainedAlgorithmicMedia");
  const content = {
    actions: [{ action: "crop" }],
    templates: [{ action: "fill", digitalSourceType }],
  };

  const history = await readHistory({ assertions: { "c2pa.actions.v2": content } });

  expect(history).toMatchObject([{ sourceType: null }]);
});

test("shortens a source type to its last path segment", async () => {
  const digitalSourceType = buildSourceTypeUri("digitalCapture");

  const history = await readHistory({ actions: [{ action: "c2pa.created", digitalSourceType }] });

  expect(history).toMatchObject([{ sourceType: "digitalCapture" }]);
});

test.each([
  ["2025-06-01T14:00:00+02:00", "2025-06-01T12:00:00.000Z"],
  ["unknown", null],
])("reports the time %s as %s", async (when, time) => {
  expect(await readHistory({ actions: [{ action: "crop", when }] })).toMatchObject([{ time }]);
});

test("keeps the start and the end of a long history", async () => {
  const actions = Array.from({ length: 200 }, (_, index) => ({ action: `step ${index}` }));

  const history = await readHistory({ actions });

  expect(history).toHaveLength(MAX_ACTION_COUNT);
  expect([history[0], history.at(-1)]).toMatchObject([
    { action: "step 0" },
    { action: "step 199" },
  ]);
});
