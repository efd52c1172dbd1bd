import type { AiInvolvement } from "../Evidence";
import type { FieldRole } from "../MediaMetadata";
import { toArray, toRecord, toText } from "./encoding/values";
import { type Action, listActions, listClaimGenerators } from "./manifest/actions";
import {
  type Ingredient,
  listIngredients,
  listProvenance,
  type ProvenanceEntry,
} from "./manifest/ingredients";
import type { Assertion, Manifest, ManifestStore } from "./ManifestStore";
import { readClaimSignature } from "./signature/claimSignature";
import type { ManifestField } from "./types";

const SOURCE_TYPE_KEY = "digitalSourceType";
/** Assertions whose properties are read elsewhere or describe no origin. */
const STRUCTURAL_LABEL_PATTERN = /^c2pa\.(actions$|ingredient$|hash\.)/;
/** Properties of metadata assertions, whose namespace prefix and letter case vary by writer. */
const PROPERTY_ROLES: [RegExp, FieldRole][] = [
  [/(^|:)digitalSourceType$/i, "sourceType"],
  [/:(Software|CreatorTool)$/i, "software"],
  [/:Make$/i, "cameraMake"],
  [/:Model$/i, "cameraModel"],
];

/** A field before the manifest's defaults are applied. One with a null value is dropped. */
interface PartialField {
  key: string;
  role: FieldRole;
  value: string | null;
  involvement?: AiInvolvement;
  agentName?: string | null;
}

/** Lists the values that signature rules examine, those of the active manifest first. */
export function listManifestFields(store: ManifestStore): ManifestField[] {
  return listProvenance(store)
    .reverse()
    .flatMap((entry) => listEntryFields(store, entry));
}

function listEntryFields(store: ManifestStore, entry: ProvenanceEntry): ManifestField[] {
  const { manifest, isComponent } = entry;
  const actions = listActions(manifest);
  const ingredients = listIngredients(store, manifest);
  const generators = listClaimGenerators(manifest);
  const isCreation =
    actions.some((action) => action.name === "c2pa.created") ||
    !ingredients.some((ingredient) => ingredient.isParent);
  const defaultInvolvement = isCreation ? "made" : "edited";

  const partialFields: PartialField[] = [
    ...actions.flatMap(describeAction),
    ...ingredients.map(describeIngredient),
    ...generators.map((value): PartialField => ({
      key: "claim_generator",
      role: "software",
      value,
    })),
    ...manifest.assertions.flatMap(describeAssertion),
    ...describeSigner(manifest),
  ];
  return partialFields.flatMap(
    ({ key, role, value, involvement = defaultInvolvement, agentName }) => {
      const isComponentCamera = isComponent && (role === "cameraMake" || role === "cameraModel");
      if (value === null || isComponentCamera) return [];
      return {
        source: "c2pa",
        block: manifest === store.activeManifest ? "C2PA" : "C2PA ingredient",
        key,
        role,
        value,
        involvement: isComponent ? "contains" : involvement,
        agentName: agentName ?? generators[0] ?? null,
      };
    },
  );
}

function getInvolvement(action: Action): AiInvolvement {
  if (action.name === "c2pa.created") return "made";
  return action.name === "c2pa.placed" ? "contains" : "edited";
}

function describeAction(action: Action): PartialField[] {
  const context = { involvement: getInvolvement(action), agentName: action.softwareAgent };
  return [
    { key: SOURCE_TYPE_KEY, role: "sourceType", value: action.digitalSourceType, ...context },
    { key: "softwareAgent", role: "software", value: action.softwareAgent, ...context },
    { key: "description", role: "other", value: action.description, ...context },
    { key: "action", role: "other", value: action.name, ...context },
  ];
}

function describeIngredient({ digitalSourceType, isParent }: Ingredient): PartialField {
  const involvement = isParent ? "made" : "contains";
  return { key: SOURCE_TYPE_KEY, role: "sourceType", value: digitalSourceType, involvement };
}

function describeAssertion({ baseLabel, content }: Assertion): PartialField[] {
  if (STRUCTURAL_LABEL_PATTERN.test(baseLabel)) return [];
  const properties = Object.entries(content).map(([name, values]): PartialField => {
    const role = PROPERTY_ROLES.find(([pattern]) => pattern.test(name))?.[1] ?? "other";
    const key = role === "sourceType" ? SOURCE_TYPE_KEY : `${baseLabel}/${name}`;
    const [value] = toArray(values);
    // JSON-LD can write a URI as `{ "@id": uri }`.
    return { key, role, value: toText(toRecord(value)["@id"] ?? value) };
  });
  return [{ key: "assertion", role: "other", value: baseLabel }, ...properties];
}

function describeSigner(manifest: Manifest): PartialField[] {
  const subject = readClaimSignature(manifest)?.signer.subject;
  if (!subject) return [];
  return [
    { key: "signer O", role: "other", value: subject.organization },
    { key: "signer CN", role: "other", value: subject.commonName },
  ];
}
