import { concatBytes } from "./bytes/byteArrays";
import { type ByteSource, createMemorySource } from "./bytes/ByteSource";
import type { Hasher } from "./bytes/Hasher";
import type { Asset } from "./c2pa/binding/Asset";
import { findZeroedLocation } from "./c2pa/binding/findZeroedLocation";
import { listManifestFields } from "./c2pa/listManifestFields";
import { listSkipCauses, readManifestStore } from "./c2pa/readManifestStore";
import type { CredentialsReport, ManifestField, ValidationContext } from "./c2pa/types";
import { validateCredentials } from "./c2pa/validateCredentials";
import { FileRejectedError, FormatError, type SkipCause } from "./errors";
import { readMediaMetadata } from "./formats/readMediaMetadata";
import type { Attachment, EmbeddedImage, MediaMetadata } from "./MediaMetadata";

export interface CredentialsContext extends ValidationContext {
  /** The file that `hasher.hashSegments` reads. */
  source: ByteSource;
}

export interface CredentialsExamination {
  fields: ManifestField[];
  /** Null if the store is unreadable. */
  report: CredentialsReport | null;
  /** Why the store, or some of its assertions, could not be read. */
  skipCauses: SkipCause[];
}

/** Reads and validates the manifest store of the file, or of a picture or attachment inside it. */
export async function examineCredentials(
  owner: MediaMetadata | EmbeddedImage | Attachment,
  context: CredentialsContext,
): Promise<CredentialsExamination> {
  try {
    const store = await readManifestStore(concatBytes(owner.manifestStore?.parts ?? []));
    const asset =
      "description" in owner
        ? createAsset(owner, context)
        : await readEmbeddedAsset(owner, context);
    return {
      fields: listManifestFields(store),
      report: await validateCredentials(store, asset, context),
      skipCauses: listSkipCauses(store),
    };
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
    return { fields: [], report: null, skipCauses: [error.skipCause] };
  }
}

function createAsset(metadata: MediaMetadata, context: CredentialsContext): Asset | null {
  if (!metadata.manifestStore) return null;
  const { parts, listBoxes } = metadata.manifestStore;
  return {
    ...context,
    format: metadata.description.format,
    listBoxes,
    storeLength: parts.reduce((sum, part) => sum + part.length, 0),
    findZeroedLocation: () => findZeroedLocation(context.source, metadata),
  };
}

/** A PDF keeps a JPEG byte for byte, so the binding of the store inside it can be checked. */
async function readEmbeddedAsset(
  owner: EmbeddedImage | Attachment,
  { hasher, checkCancellation }: CredentialsContext,
): Promise<Asset | null> {
  try {
    const data = "readImageData" in owner ? await owner.readImageData?.() : undefined;
    if (data?.encoding !== "jpeg") return null;
    const source = createMemorySource(data.bytes);
    const context = { source, hasher: createMemoryHasher(data.bytes, hasher), checkCancellation };
    return createAsset(await readMediaMetadata(source, checkCancellation), context);
  } catch (error) {
    if (error instanceof FormatError || error instanceof FileRejectedError) return null;
    throw error;
  }
}

function createMemoryHasher(bytes: Uint8Array, hasher: Hasher): Hasher {
  return {
    hashBytes: (algorithm, message) => hasher.hashBytes(algorithm, message),
    hashSegments(algorithm, segments) {
      const parts = segments.map((segment) =>
        segment instanceof Uint8Array
          ? segment
          : bytes.subarray(segment.offset, segment.offset + segment.length),
      );
      return hasher.hashBytes(algorithm, concatBytes(parts));
    },
  };
}
