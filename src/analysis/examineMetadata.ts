import { findStateEvidence, getCredentialsState } from "./c2pa/credentialsState";
import type { CredentialsReport } from "./c2pa/types";
import type { Evidence } from "./Evidence";
import type { CredentialsContext } from "./examineCredentials";
import type {
  Attachment,
  EmbeddedImage,
  MediaMetadata,
  MediaType,
  SkippedPart,
} from "./MediaMetadata";
import { describeOrigin, type FileOrigin } from "./rules/describeOrigin";
import { examineFields } from "./rules/examineFields";
import { rankEvidence } from "./verdict/rankEvidence";

export interface MetadataExamination {
  evidence: Evidence[];
  origin: FileOrigin;
  credentials: CredentialsReport | null;
  skipped: SkippedPart[];
}

/** Applies the signature rules and validates the credentials of a file and of all inside it. */
export async function examineMetadata(
  metadata: MediaMetadata,
  context: CredentialsContext,
): Promise<MetadataExamination> {
  const file = await examineAsset(metadata, metadata.description.mediaType, context);
  if (!metadata.document) return file;

  const embedded: MetadataExamination[] = [];
  for (const [imageIndex, image] of metadata.document.images.entries()) {
    if (image.fields.length === 0 && !image.manifestStore) continue;
    const examination = await examineAsset(image, "image", context);
    embedded.push(addLocation(examination, { pageNumber: image.pageNumber, imageIndex }));
  }
  for (const attachment of metadata.document.attachments) {
    const examination = await examineAsset(attachment, attachment.mediaType, context);
    embedded.push(addLocation(examination, { attachmentName: attachment.name }));
  }
  return {
    evidence: [file, ...embedded].flatMap(({ evidence }) => evidence),
    origin: file.origin,
    credentials: file.credentials ?? selectEmbeddedCredentials(embedded),
    skipped: [file, ...embedded].flatMap(({ skipped }) => skipped),
  };
}

async function examineAsset(
  asset: MediaMetadata | EmbeddedImage | Attachment,
  mediaType: MediaType,
  context: CredentialsContext,
): Promise<MetadataExamination> {
  await context.checkCancellation();
  // The cryptography and the trust anchors load only for a file that has credentials.
  const credentials =
    asset.manifestStore &&
    (await (await import("./examineCredentials")).examineCredentials(asset, context));
  const { fields: manifestFields = [], report = null, skipCauses = [] } = credentials ?? {};

  const { evidence, matches, skipped } = examineFields(asset.fields, manifestFields, mediaType);
  const state = report && getCredentialsState(report);
  const boundFields = state === "verified" || state === "intact" ? manifestFields : [];
  return {
    evidence: report ? [...evidence, ...findStateEvidence(report)] : evidence,
    origin: describeOrigin([...asset.fields, ...boundFields], matches),
    credentials: report,
    skipped: [...skipped, ...skipCauses.map((cause) => ({ part: "C2PA", cause }))],
  };
}

function addLocation(
  { evidence, credentials, ...examination }: MetadataExamination,
  location: Pick<Evidence, "pageNumber" | "imageIndex" | "attachmentName">,
): MetadataExamination {
  const { pageNumber, attachmentName } = location;
  return {
    ...examination,
    evidence: evidence.map((item) => ({ ...item, ...location })),
    credentials: credentials && { ...credentials, isEmbedded: true, pageNumber, attachmentName },
  };
}

/** A result shows one report: that behind the most significant evidence from credentials. */
function selectEmbeddedCredentials(embedded: MetadataExamination[]): CredentialsReport | null {
  const items = rankEvidence(embedded.flatMap(({ evidence }) => evidence));
  const topItem = items.find(({ source }) => source === "c2pa");
  if (!topItem) return null;
  return embedded.find(({ evidence }) => evidence.includes(topItem))?.credentials ?? null;
}
