import type { Evidence } from "../Evidence";
import { findAigcProducerName } from "./generatorNames";
import { matchSoftwareName, type RuleMatch } from "./matchSignatureRules";

export function createEvidence({ rule, field }: RuleMatch): Evidence {
  const isAigcLabel = rule.finding === "aigc_label";
  return {
    source: isAigcLabel ? "aigc_label" : field.source,
    kind: rule.kind,
    strength: rule.strength,
    field: `${field.block} › ${field.key}`,
    value: field.value,
    detectorName:
      rule.detectorName ??
      (isAigcLabel ? findAigcProducerName(field.value) : matchSoftwareName(field.value)),
    finding: rule.finding,
    ...(rule.involvement && { involvement: rule.involvement }),
  };
}
