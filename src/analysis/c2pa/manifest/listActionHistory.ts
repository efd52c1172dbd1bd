import type { Manifest, ManifestStore } from "../ManifestStore";
import type { CredentialsAction } from "../types";
import { listActions } from "./listActions";
import { listClaimGenerators } from "./listClaimGenerators";
import { listProvenance } from "./listProvenance";

export const MAX_ACTION_COUNT = 50;
/** Characters of each text in a CredentialsReport. */
export const MAX_REPORTED_TEXT_LENGTH = 200;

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
