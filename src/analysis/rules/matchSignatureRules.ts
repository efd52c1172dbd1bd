import type { MetadataField } from "../MediaMetadata";
import { type FieldIndex, indexFields, WHOLE_COMMENT_SELECTOR } from "./indexFields";
import { type FieldCondition, SIGNATURE_RULES, type SignatureRule } from "./SignatureRule";

export interface RuleMatch<Field extends MetadataField = MetadataField> {
  rule: SignatureRule;
  field: Field;
}

interface CompiledCondition {
  selectors: string[];
  pattern: RegExp;
}

/** Later matches of a rule repeat the first ones. */
const MAX_MATCH_COUNT_PER_RULE = 100;

const compiledConditions = new Map<FieldCondition, CompiledCondition>();

/** Returns the first matching rule of each field, in the order of the rules. */
export function matchSignatureRules<Field extends MetadataField>(
  fields: Field[],
): RuleMatch<Field>[] {
  const index = indexFields(fields);
  const matches = new Map<Field, RuleMatch<Field>>();

  for (const rule of SIGNATURE_RULES) {
    const matchingFields = findMatchingFields(
      index,
      rule,
      (field) => !matches.has(field) && (rule.source === "any" || rule.source === field.source),
    );
    if (matchingFields.length === 0) continue;
    if (rule.requires && !isConditionMet(index, rule.requires)) continue;
    if (rule.unless && isConditionMet(index, rule.unless)) continue;
    for (const field of matchingFields.slice(0, MAX_MATCH_COUNT_PER_RULE)) {
      matches.set(field, { rule, field });
    }
  }
  return [...matches.values()];
}

/** Returns the generator that `softwareName` would identify in a software field. */
export function matchSoftwareName(softwareName: string): string | null {
  const matchingRule = SIGNATURE_RULES.find((rule) => {
    const { selectors, pattern } = compileCondition(rule);
    return selectors.includes("software") && pattern.test(softwareName);
  });
  return matchingRule?.detectorName ?? null;
}

function isConditionMet(index: FieldIndex<MetadataField>, condition: FieldCondition): boolean {
  return findMatchingFields(index, condition, () => true).length > 0;
}

function findMatchingFields<Field extends MetadataField>(
  index: FieldIndex<Field>,
  condition: FieldCondition,
  isCandidate: (field: Field) => boolean,
): Field[] {
  const { selectors, pattern } = compileCondition(condition);
  const matchingFields: Field[] = [];
  for (const selector of selectors) {
    for (const { field, text } of index.get(selector) ?? []) {
      const match = isCandidate(field) ? pattern.exec(text) : null;
      if (match && (selector !== WHOLE_COMMENT_SELECTOR || match[0] === text)) {
        matchingFields.push(field);
      }
    }
  }
  return matchingFields;
}

function compileCondition(condition: FieldCondition): CompiledCondition {
  let compiled = compiledConditions.get(condition);
  if (!compiled) {
    compiled = {
      selectors: condition.matchField.toLowerCase().split("|"),
      pattern: new RegExp(condition.matchPattern, "i"),
    };
    compiledConditions.set(condition, compiled);
  }
  return compiled;
}
