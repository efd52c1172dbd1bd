import type { AiInvolvement, EvidenceKind, EvidenceStrength, Finding } from "../Evidence";
import type { MediaType, MetadataField } from "../MediaMetadata";
import aigcLabels from "./signatures/aigcLabels.json";
import audioGenerators from "./signatures/audioGenerators.json";
import declarations from "./signatures/declarations.json";
import generationParameters from "./signatures/generationParameters.json";
import imageGenerators from "./signatures/imageGenerators.json";
import localGenerators from "./signatures/localGenerators.json";
import sourceTypes from "./signatures/sourceTypes.json";
import toolCredits from "./signatures/toolCredits.json";
import vendorTags from "./signatures/vendorTags.json";
import videoGenerators from "./signatures/videoGenerators.json";

export interface FieldCondition {
  /** Selectors separated by `|`. `indexFields` defines them. */
  matchField: string;
  /**
   * A case-insensitive regular expression that runs in linear time. Exports show its capture
   * groups, or else the whole match, so neither may span free text.
   */
  matchPattern: string;
}

export interface SignatureRule extends FieldCondition {
  id: string;
  source: MetadataField["source"] | "any";
  /** The types of media that the generator makes. Absent for a marker that any file can carry. */
  mediaTypes?: MediaType[];
  /** The rule applies only if some field of the file meets this condition. */
  requires?: FieldCondition;
  /** The rule applies only if no field of the file meets this condition. */
  unless?: FieldCondition;
  /** Null if the signature is not specific to one generator. */
  detectorName: string | null;
  kind: EvidenceKind;
  strength: EvidenceStrength;
  finding: Finding;
  involvement?: AiInvolvement;
}

/** In order of precedence: a field counts for the first rule that it matches. */
export const SIGNATURE_RULES = [
  ...sourceTypes,
  ...declarations,
  ...aigcLabels,
  ...generationParameters,
  ...vendorTags,
  ...imageGenerators,
  ...localGenerators,
  ...videoGenerators,
  ...audioGenerators,
  ...toolCredits,
] as SignatureRule[];
