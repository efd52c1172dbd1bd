import type { MediaType, MetadataField } from "../MediaMetadata";
import type { CreditExtent } from "./credits/listCreditedNames";
import { CREDITED_TOOL_SELECTOR, type FieldIndex, SOFTWARE_SELECTOR } from "./indexFields";
import { type FieldCondition, SIGNATURE_RULES, type SignatureRule } from "./SignatureRule";

interface FieldMatch<Field> {
  field: Field;
  /** The pattern's capture groups, or all that it matched if it has none. */
  matchedText: string;
  creditExtent: CreditExtent;
}

export interface RuleMatch<Field extends MetadataField = MetadataField> extends FieldMatch<Field> {
  rule: SignatureRule;
}

interface CompiledCondition {
  selectors: string[];
  /** Compiled when a file first has one of the selectors. */
  pattern?: RegExp;
}

/** Later matches of a rule repeat the first ones. */
const MAX_MATCH_COUNT_PER_RULE = 100;
const EXTENT_RANKS: Record<CreditExtent, number> = { whole: 0, statement: 1, mention: 2 };

const compiledConditions = new Map<FieldCondition, CompiledCondition>();

/**
 * Returns the first matching rule of each field, in the order of the rules. Of the credits in one
 * field, the clearest counts. Without `mediaType`, the rules of every type apply.
 */
export function matchSignatureRules<Field extends MetadataField>(
  index: FieldIndex<Field>,
  mediaType?: MediaType,
): RuleMatch<Field>[] {
  const matchesByField = new Map<Field, RuleMatch<Field>>();
  for (const rule of SIGNATURE_RULES) {
    if (mediaType && rule.mediaTypes && !rule.mediaTypes.includes(mediaType)) continue;
    const matches = findMatches(index, rule).filter(
      ({ field }) => rule.source === "any" || rule.source === field.source,
    );
    if (matches.length === 0) continue;
    if (rule.requires && findMatches(index, rule.requires).length === 0) continue;
    if (rule.unless && findMatches(index, rule.unless).length > 0) continue;
    for (const match of matches.slice(0, MAX_MATCH_COUNT_PER_RULE)) {
      const earlierExtent = matchesByField.get(match.field)?.creditExtent;
      if (!earlierExtent || EXTENT_RANKS[match.creditExtent] < EXTENT_RANKS[earlierExtent]) {
        matchesByField.set(match.field, { ...match, rule });
      }
    }
  }
  return [...matchesByField.values()];
}

/** Returns the generator that `toolName` identifies, given that it is the name of a tool. */
export function matchToolName(toolName: string): string | null {
  for (const rule of SIGNATURE_RULES) {
    const { selectors } = compileCondition(rule);
    const isNameRule =
      selectors.includes(SOFTWARE_SELECTOR) || selectors.includes(CREDITED_TOOL_SELECTOR);
    const match = isNameRule && getPattern(rule).exec(toolName);
    // A rule that lists several products names the one that it matched.
    if (match) return rule.detectorName ?? (rule.finding === "generator_tag" ? match[0] : null);
  }
  return null;
}

function findMatches<Field>(
  index: FieldIndex<Field>,
  condition: FieldCondition,
): FieldMatch<Field>[] {
  const matches: FieldMatch<Field>[] = [];
  for (const selector of compileCondition(condition).selectors) {
    for (const target of index.targetsBySelector.get(selector) ?? []) {
      const { field, text, isExact, creditExtent = "whole" } = target;
      const match = getPattern(condition).exec(text);
      if (!match || (isExact && match[0] !== text)) continue;
      matches.push({ field, matchedText: formatMatchedText(match), creditExtent });
    }
  }
  return matches;
}

function formatMatchedText([wholeMatch, ...groups]: RegExpExecArray): string {
  const distinctGroups = [...new Set(groups)].filter(Boolean);
  return distinctGroups.map((group) => group.trim()).join(" … ") || wholeMatch;
}

function getPattern(condition: FieldCondition): RegExp {
  return (compileCondition(condition).pattern ??= new RegExp(condition.matchPattern, "i"));
}

function compileCondition(condition: FieldCondition): CompiledCondition {
  let compiled = compiledConditions.get(condition);
  if (!compiled) {
    compiled = { selectors: condition.matchField.toLowerCase().split("|") };
    compiledConditions.set(condition, compiled);
  }
  return compiled;
}
