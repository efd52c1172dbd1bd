import type { ManifestField } from "../c2pa/types";
import type { Evidence } from "../Evidence";
import type { CreditExtent } from "./credits/listCreditedNames";
import { findAigcProducerName, findProductName, formatAgentName } from "./generatorNames";
import { matchToolName, type RuleMatch } from "./matchSignatureRules";

/** A credit inside other text can be for a part of the file, or for another file. */
const GRADES_BY_EXTENT: Record<CreditExtent, Partial<Evidence>> = {
  whole: {},
  statement: { kind: "indication", strength: "strong", finding: "generator_credit" },
  mention: { kind: "indication", strength: "weak", finding: "generator_credit" },
};

const IDENTITY_KEYS = ["claim_generator", "signer O"];

export function createEvidence({ rule, field, matchedText, creditExtent }: RuleMatch): Evidence {
  const isAigcLabel = rule.finding === "aigc_label";
  return {
    source: isAigcLabel ? "aigc_label" : field.source,
    kind: rule.kind,
    strength: rule.strength,
    field: `${field.block} › ${field.key}`,
    value: field.value,
    matchedText,
    detectorName:
      rule.detectorName ??
      (isAigcLabel ? findAigcProducerName(field.value) : matchToolName(matchedText)),
    finding: rule.finding,
    ...(rule.involvement && { involvement: rule.involvement }),
    ...GRADES_BY_EXTENT[creditExtent],
  };
}

/** Turns the `matches` among the `fields` of a C2PA manifest store into evidence. */
export function findManifestEvidence(
  matches: RuleMatch<ManifestField>[],
  fields: ManifestField[],
): Evidence[] {
  // The agent, claim generator and signer beside a source type only repeat it.
  const proofs = matches.filter(({ rule }) => rule.kind === "proof");
  const sourceTypes = proofs.filter(({ field }) => field.role === "sourceType");
  const distinctMatches =
    sourceTypes.length > 0 ? sourceTypes : [...proofs, ...matches].slice(0, 1);
  return distinctMatches.map((match) => createManifestEvidence(match, fields));
}

function createManifestEvidence(
  match: RuleMatch<ManifestField>,
  fields: ManifestField[],
): Evidence {
  const evidence = createEvidence(match);
  const { field, rule } = match;
  return {
    ...evidence,
    detectorName: evidence.detectorName ?? identifyGenerator(field, fields),
    // A source type that means "edited" stays so in a `c2pa.created` action.
    involvement: field.involvement === "made" ? (rule.involvement ?? "made") : field.involvement,
  };
}

/** Prefers the action's agent to the claim generator, which can be a reseller or a library. */
function identifyGenerator(field: ManifestField, fields: ManifestField[]): string | null {
  const agentName = field.agentName ?? "";
  const manifestNames = fields
    .filter(({ block, key }) => block === field.block && IDENTITY_KEYS.includes(key))
    .map(({ value }) => value);
  for (const name of [agentName, ...manifestNames]) {
    const productName = findProductName(name);
    if (productName) return productName;
  }
  return formatAgentName(agentName);
}
