import type { ByteSource } from "./bytes/ByteSource";
import { concatBytes } from "./bytes/concatBytes";
import type { Hasher } from "./bytes/Hasher";
import { listManifestFields } from "./c2pa/listManifestFields";
import { readManifestStore } from "./c2pa/readManifestStore";
import type { CredentialsReport, ManifestField } from "./c2pa/types";
import { validateCredentials } from "./c2pa/validateCredentials";
import type { CheckCancellation } from "./cancellation";
import type { EmbeddedImage, MediaMetadata } from "./MediaMetadata";
import { findManifestEvidence } from "./rules/findManifestEvidence";
import { ignoreFormatError } from "./tryParse";

export interface CredentialsContext {
  source: ByteSource;
  hasher: Hasher;
  checkCancellation: CheckCancellation;
}

export interface CredentialsExamination {
  /** For the file and for each image inside it that has a readable manifest store. */
  manifestFields: Map<MediaMetadata | EmbeddedImage, ManifestField[]>;
  /** Of the file's own store, or else of the first embedded image whose store gives evidence. */
  report: CredentialsReport | null;
  hasMalformedStore: boolean;
}

export async function examineCredentials(
  metadata: MediaMetadata,
  context: CredentialsContext,
): Promise<CredentialsExamination> {
  const examination: CredentialsExamination = {
    manifestFields: new Map(),
    report: null,
    hasMalformedStore: false,
  };

  for (const asset of [metadata, ...(metadata.document?.images ?? [])]) {
    if (!asset.manifestStore) continue;
    await context.checkCancellation();
    const { parts, listBoxes } = asset.manifestStore;
    const store = await readManifestStore(concatBytes(parts)).catch(ignoreFormatError);
    if (!store) {
      examination.hasMalformedStore = true;
      continue;
    }

    const fields = listManifestFields(store);
    examination.manifestFields.set(asset, fields);
    if (asset === metadata) {
      examination.report = await validateCredentials({ ...context, store, listBoxes });
    } else if (!examination.report && findManifestEvidence(fields).length > 0) {
      // An embedded image's hashes address the image's own bytes, so its binding is unchecked.
      examination.report = await validateCredentials({ ...context, store, source: null });
    }
  }
  return examination;
}
