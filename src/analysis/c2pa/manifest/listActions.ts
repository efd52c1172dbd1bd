import { toArray, toRecord, toRecords, toText, type UnknownRecord } from "../encoding/values";
import type { Manifest } from "../ManifestStore";

/** Bing Image Creator omitted the prefix in 2023. */
const ACTIONS_LABELS = ["c2pa.actions", "actions"];
/** The name of a template that applies to every action. */
const WILDCARD_NAME = "*";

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
export function formatAgent(agent: unknown): string | null {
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
