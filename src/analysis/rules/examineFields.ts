import type { ManifestField } from "../c2pa/types";
import type { Evidence } from "../Evidence";
import type { MediaType, MetadataField, SkippedPart } from "../MediaMetadata";
import { createEvidence, findManifestEvidence } from "./createEvidence";
import { findGeneratorName } from "./generatorNames";
import { indexFields } from "./indexFields";
import { matchSignatureRules, type RuleMatch } from "./matchSignatureRules";

export interface FieldExamination {
  evidence: Evidence[];
  /** Of the fields outside the manifest store. */
  matches: RuleMatch[];
  skipped: SkippedPart[];
}

/** Applies the signature rules to one file, or to one image or attachment of a PDF. */
export function examineFields(
  fields: MetadataField[],
  manifestFields: ManifestField[],
  mediaType: MediaType,
): FieldExamination {
  const index = indexFields(fields);
  const manifestIndex = indexFields(manifestFields);
  const matches = matchSignatureRules(index, mediaType);
  // An ingredient can be of any media type.
  const manifestEvidence = findManifestEvidence(matchSignatureRules(manifestIndex), manifestFields);
  const evidence = [...manifestEvidence, ...matches.map(createEvidence)];
  const truncatedFields = [...index.truncatedFields, ...manifestIndex.truncatedFields];
  return {
    evidence: evidence.map((item) => ({
      ...item,
      detectorName: item.detectorName ?? findGeneratorName(item, evidence, fields),
    })),
    matches,
    skipped: truncatedFields.map(({ block }) => ({ part: block, cause: "too_large" })),
  };
}
