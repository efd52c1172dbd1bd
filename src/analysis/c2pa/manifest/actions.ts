import { toArray, toRecord, toRecords, toText, type UnknownRecord } from "../encoding/values";
import type { Manifest, ManifestStore } from "../ManifestStore";
import type { CredentialsAction } from "../types";
import { listProvenance } from "./ingredients";

/** Bing Image Creator omitted the prefix in 2023. */
const ACTIONS_LABELS = ["c2pa.actions", "actions"];
/** The name of a template that applies to every action. */
const WILDCARD_NAME = "*";

export const MAX_ACTION_COUNT = 50;
/** Characters of each text in a CredentialsReport. */
export const MAX_REPORTED_TEXT_LENGTH = 200;

export interface Action {
  /** Such as `c2pa.created`. */
  name: string;
  softwareAgent: string | null;
  /** The full URI. */
  digitalSourceType: string | null;
  description: string | null;
  /** As the writer stated it. */
  when: string | null;
}

/** Lists the actions of `manifest` in stored order, each completed by its templates. */
export function listActions(manifest: Manifest): Action[] {
  return manifest.assertions
    .filter((assertion) => ACTIONS_LABELS.includes(assertion.baseLabel))
    .flatMap((assertion) => readActions(assertion.content));
}

/** Formats a software agent or claim generator: a string in version 1, a map in version 2. */
function formatAgent(agent: unknown): string | null {
  const name = toText(toRecord(agent).name);
  const version = toText(toRecord(agent).version);
  return name && version ? `${name} ${version}` : (name ?? toText(agent));
}

function readActions(content: UnknownRecord): Action[] {
  const agents = toArray(content.softwareAgents);
  const templatesByName = new Map<string, Action>();
  for (const entry of toRecords(content.templates)) {
    const template = readAction(entry, agents);
    templatesByName.set(template.name, applyTemplate(template, templatesByName.get(template.name)));
  }
  return toRecords(content.actions)
    .map((entry) => readAction(entry, agents))
    .filter((action) => action.name !== "")
    .map((action) => applyTemplate(action, templatesByName.get(action.name)))
    .map((action) => applyTemplate(action, templatesByName.get(WILDCARD_NAME)));
}

function readAction(entry: UnknownRecord, agents: unknown[]): Action {
  const { softwareAgentIndex: agentIndex } = entry;
  const indexedAgent = typeof agentIndex === "number" ? agents[agentIndex] : undefined;
  // Version 1 writers keep some of the fields among the parameters.
  const parameters = toRecord(entry.parameters);
  return {
    name: toText(entry.action) ?? "",
    softwareAgent: formatAgent(entry.softwareAgent ?? indexedAgent),
    digitalSourceType: toText(entry.digitalSourceType ?? parameters["com.adobe.digitalSourceType"]),
    description: toText(entry.description ?? parameters.description),
    when: toText(entry.when),
  };
}

function applyTemplate(action: Action, template: Action | undefined): Action {
  if (!template) return action;
  return {
    ...action,
    softwareAgent: action.softwareAgent ?? template.softwareAgent,
    digitalSourceType: action.digitalSourceType ?? template.digitalSourceType,
    description: action.description ?? template.description,
  };
}

/** Lists the programs that wrote the claim, the application before its libraries. */
export function listClaimGenerators({ claim }: Manifest): string[] {
  const generators = [...toArray(claim.claim_generator_info), claim.claim_generator];
  return generators.flatMap((generator) => formatAgent(generator) ?? []);
}

/** Lists the file's actions, oldest first. A long history keeps its start and its end. */
export function listActionHistory(
  store: ManifestStore,
  confirmedManifests: Set<Manifest>,
): CredentialsAction[] {
  const actions = listProvenance(store).flatMap(({ manifest }) =>
    describeActions(manifest, confirmedManifests.has(manifest)),
  );
  if (actions.length <= MAX_ACTION_COUNT) return actions;
  return [...actions.slice(0, MAX_ACTION_COUNT / 2), ...actions.slice(-MAX_ACTION_COUNT / 2)];
}

function describeActions(manifest: Manifest, isConfirmed: boolean): CredentialsAction[] {
  const [claimGenerator] = listClaimGenerators(manifest);
  return listActions(manifest).map((action) => {
    const agentName = action.softwareAgent ?? claimGenerator;
    const sourceType = action.digitalSourceType?.slice(-MAX_REPORTED_TEXT_LENGTH).split("/").pop();
    const time = Date.parse(action.when ?? "");
    return {
      action: action.name.slice(0, MAX_REPORTED_TEXT_LENGTH),
      agentName: agentName?.slice(0, MAX_REPORTED_TEXT_LENGTH) ?? null,
      sourceType: sourceType ?? null,
      time: Number.isNaN(time) ? null : new Date(time).toISOString(),
      ...(action.description && {
        description: action.description.slice(0, MAX_REPORTED_TEXT_LENGTH),
      }),
      isConfirmed,
    };
  });
}
