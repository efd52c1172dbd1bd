import type { ManifestField } from "../c2pa/types";
import type { Evidence } from "../Evidence";
import type { MetadataField } from "../MediaMetadata";
import { createEvidence } from "./createEvidence";
import { findManifestEvidence } from "./findManifestEvidence";
import { findProductName } from "./generatorNames";
import { matchSignatureRules, type RuleMatch } from "./matchSignatureRules";

export interface FieldExamination {
  evidence: Evidence[];
  matches: RuleMatch[];
}

/** Applies the signature rules to one file, or to one image inside a PDF. */
export function examineFields(
  fields: MetadataField[],
  manifestFields: ManifestField[],
  _mediaType: string,
): FieldExamination {
  const matches = matchSignatureRules(fields);
  const evidence = [...findManifestEvidence(manifestFields), ...matches.map(createEvidence)];
  return {
    evidence: nameDeclarations(evidence, fields),
    matches,
  };
}

/** A source type names no generator, so it takes the name from evidence that says the same. */
function nameDeclarations(evidence: Evidence[], fields: MetadataField[]): Evidence[] {
  return evidence.map((item) => {
    if (item.finding !== "ai_declaration" || item.detectorName) return item;
    const namedItem = evidence.find(
      ({ detectorName, involvement }) => detectorName && involvement === item.involvement,
    );
    const publisher = fields.find(({ key }) => key === "dc:publisher")?.value ?? "";
    return { ...item, detectorName: namedItem?.detectorName ?? findProductName(publisher) };
  });
}
