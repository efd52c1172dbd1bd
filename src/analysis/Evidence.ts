import type { VideoTiming } from "./MediaMetadata";

const PIXEL_SOURCES = ["frequency", "invisible_watermark", "visible_watermark"] as const;

export type EvidenceSource =
  | "c2pa"
  | "aigc_label"
  | "exif"
  | "xmp"
  | "dimensions"
  | "media_tag"
  | "missing_camera"
  | (typeof PIXEL_SOURCES)[number];

export type EvidenceKind = "proof" | "indication";
export type EvidenceStrength = "strong" | "moderate" | "weak";

/** What an evidence item states. `verdict/findings.ts` defines its rank, group and reason. */
export type Finding =
  /** A digital source type or another explicit statement of AI origin. */
  | "ai_declaration"
  | "aigc_label"
  /** A generator's name or signature in a field that a program writes. */
  | "generator_tag"
  | "generation_parameters"
  /** A generator as the artist, or credited inside other text. */
  | "generator_credit"
  /** The credentials were signed for other content. */
  | "credentials_changed"
  /** The signature of the credentials or an assertion hash fails. */
  | "credentials_invalid"
  | "generator_size"
  /** A video's length and frame rate. */
  | "generator_length"
  | "missing_camera"
  /** A correlation with a generator's fixed pattern. */
  | "watermark_pattern"
  /** A decoded watermark payload. */
  | "watermark_payload"
  | "visible_mark"
  /** A match with the periodic pattern of a named generator's image decoder. */
  | "decoder_fingerprint"
  | "spectrum_peaks"
  | "texture_statistics"
  /** A high score from the classifier of how a picture looks. */
  | "learned_appearance";

/** The part that AI had in the file. */
export type AiInvolvement = "made" | "edited" | "contains";

/** Fractions of the displayed image's width and height. */
export interface RelativeRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Evidence {
  source: EvidenceSource;
  kind: EvidenceKind;
  strength: EvidenceStrength;
  /** The raw location, such as `EXIF › Software`. */
  field: string;
  value: string;
  /** The part of `value` that a signature rule matched. Exports show it in place of `value`. */
  matchedText?: string;
  /** `value` is only the start of the field. */
  isTruncated?: boolean;
  /** The generator's product name, such as `Midjourney`. Null if the item identifies none. */
  detectorName: string | null;
  finding: Finding;
  /** Absent where the item does not state it. */
  involvement?: AiInvolvement;
  /** The PDF page of the embedded image that the item is about. */
  pageNumber?: number;
  /** The index of that image in `DocumentContents.images`. */
  imageIndex?: number;
  /** The file name of the PDF attachment that the item is about. */
  attachmentName?: string;
  /** Set with `generator_length`. */
  videoTiming?: VideoTiming;
  /** The sampled video frames that show the item. */
  frameTimesSec?: number[];
  /** A visible mark within the whole image; for a video, in the first of `frameTimesSec`. */
  region?: RelativeRect;
  /** The picture inside a screenshot or frame that matched. Absent for the whole image. */
  pictureRegion?: RelativeRect;
  /** The item matched the mirror image. */
  isMirrored?: boolean;
}

export function isPixelEvidence({ source }: Evidence): boolean {
  return PIXEL_SOURCES.some((pixelSource) => pixelSource === source);
}
