import type { Evidence } from "../Evidence";
import type { CreditExtent } from "./credits/listCreditedNames";
import { findAigcProducerName } from "./generatorNames";
import { matchToolName, type RuleMatch } from "./matchSignatureRules";

/** A credit inside other text can be for a part of the file, or for another file. */
const GRADES_BY_EXTENT: Record<CreditExtent, Partial<Evidence>> = {
  whole: {},
  statement: { kind: "indication", strength: "strong", finding: "generator_credit" },
  mention: { kind: "indication", strength: "weak", finding: "generator_credit" },
};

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
