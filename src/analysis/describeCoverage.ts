import type { Coverage } from "./Analysis";
import type { MediaMetadata, MetadataField, SkippedPart } from "./MediaMetadata";
import type { PixelAnalysis } from "./pixels/analyzePixels";

/** What an encoder or a muxer writes into every file, besides its own name. */
const TECHNICAL_KEY =
  /(?:^|\.)(?:creation[_ ]?(?:date|time)|©day|duration|(?:major_|compatible_)brands?|(?:minor_)?version|iTun(?:SMPB|NORM)|encoder_options|handler_name|language)$/i;

/** Lists what the stages examined or skipped. `pixels` is null without Deep Detection. */
export function describeCoverage(
  { fields, manifestStore, skipped, document }: MediaMetadata,
  skippedCredentials: SkippedPart[],
  pixels: PixelAnalysis | null,
): Pick<Coverage, "hasRemoteCredentials" | "hasTags" | "skipped" | "pages" | "pixels"> {
  return {
    hasRemoteCredentials: !manifestStore && fields.some(isRemoteManifestUrl),
    hasTags: fields.some(isDescriptiveTag) || manifestStore !== undefined,
    skipped: removeDuplicates([...skipped, ...skippedCredentials]),
    pages: document
      ? {
          totalCount: document.pageCount,
          checkedCount: document.checkedPageCount,
          imageCount: document.images.length,
        }
      : null,
    pixels: pixels?.coverage ?? {
      status: "not_run",
      analyzedImageCount: 0,
      skippedImageCount: 0,
      frameTimesSec: [],
    },
  };
}

function isDescriptiveTag({ role, key }: MetadataField): boolean {
  return role !== "software" && !TECHNICAL_KEY.test(key);
}

function isRemoteManifestUrl({ key, value }: MetadataField): boolean {
  return key === "dcterms:provenance" && /^https?:/i.test(value);
}

function removeDuplicates(parts: SkippedPart[]): SkippedPart[] {
  return [...new Map(parts.map((entry) => [`${entry.cause} ${entry.part}`, entry])).values()];
}
