import type { Coverage } from "./Analysis";
import type { CredentialsExamination } from "./examineCredentials";
import type { MediaMetadata, MetadataField } from "./MediaMetadata";
import type { PixelAnalysis } from "./pixels/analyzePixels";

/** Lists the parts of the file that the stages examined or skipped. A null stage did not run. */
export function describeCoverage(
  { fields, manifestStore, skipped, document }: MediaMetadata,
  credentials: CredentialsExamination | null,
  pixels: PixelAnalysis | null,
): Pick<Coverage, "hasRemoteCredentials" | "hasTags" | "skipped" | "pages" | "pixels"> {
  return {
    hasRemoteCredentials: !manifestStore && fields.some(isRemoteManifestUrl),
    hasTags: fields.length > 0 || manifestStore !== undefined,
    skipped: credentials?.hasMalformedStore
      ? [...skipped, { part: "C2PA", cause: "malformed" }]
      : skipped,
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

function isRemoteManifestUrl({ key, value }: MetadataField): boolean {
  return key === "dcterms:provenance" && /^https?:/i.test(value);
}
