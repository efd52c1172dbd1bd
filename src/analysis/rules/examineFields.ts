import type { ManifestField } from "../c2pa/types";
import type { Evidence } from "../Evidence";
import type { MetadataField } from "../MediaMetadata";
import { createEvidence } from "./createEvidence";
import { describeOrigin, type FileOrigin } from "./describeOrigin";
import { findManifestEvidence } from "./findManifestEvidence";
import { findProductName } from "./generatorNames";
import { matchSignatureRules } from "./matchSignatureRules";

export interface FieldExamination {
  evidence: Evidence[];
  origin: FileOrigin;
}

/** Applies the signature rules to one file, or to one image inside a PDF. */
export function examineFields(
  fields: MetadataField[],
  manifestFields: ManifestField[],
): FieldExamination {
  const matches = matchSignatureRules(fields);
  const evidence = [...findManifestEvidence(manifestFields), ...matches.map(createEvidence)];
  return {
    evidence: nameDeclarations(evidence, fields),
    origin: describeOrigin([...fields, ...manifestFields], matches),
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
