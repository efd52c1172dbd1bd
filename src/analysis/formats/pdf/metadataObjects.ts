import type { EmbeddedManifestStore, FieldRole } from "../../MediaMetadata";
import { createTextFields } from "../../metadata/fields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { isSourceTypeName } from "../../metadata/tagRoles";
import { collectXmp } from "../../metadata/xmp/collectXmp";
import { findEmbeddedStream, isManifestSpecification } from "./attachments/listEmbeddedFiles";
import { readStream } from "./streams/readStream";
import {
  type PdfDictionary,
  type PdfFile,
  PdfStream,
  toArray,
  toDictionary,
} from "./syntax/objects";
import { decodeTextString } from "./syntax/strings";

const INFO_BLOCK = "PDF Info";
const INFO_ROLES = new Map<string, FieldRole>([
  ["Creator", "software"],
  ["Producer", "software"],
  ["Author", "creator"],
  ["Title", "title"],
  ["Keywords", "title"],
  ["Subject", "caption"],
]);

export async function collectInfo(
  file: PdfFile,
  trailer: PdfDictionary,
  collector: MetadataCollector,
): Promise<void> {
  const info = await collector.tryReadBlock(INFO_BLOCK, () => file.resolve(trailer.get("Info")));
  for (const [key, entry] of toDictionary(info)) {
    const value = await collector.tryReadBlock(INFO_BLOCK, () => file.resolve(entry));
    if (!(value instanceof Uint8Array)) continue;
    const role = INFO_ROLES.get(key) ?? (isSourceTypeName(key) ? "sourceType" : "other");
    const field = { source: "exif", block: INFO_BLOCK, key, role } as const;
    collector.addFields(INFO_BLOCK, createTextFields(field, decodeTextString(value)));
  }
}

/** Collects the XMP and the manifest store of `owner`, which is the catalog or an image. */
export async function collectAttachedMetadata(
  file: PdfFile,
  owner: PdfDictionary,
  collector: MetadataCollector,
): Promise<void> {
  await collector.tryReadBlock("XMP", async () => {
    const stream = await file.resolve(owner.get("Metadata"));
    if (stream instanceof PdfStream) collectXmp(await readStream(file, stream), collector);
  });
  collector.manifestStore = await collector.tryReadBlock("C2PA", () =>
    readAssociatedManifest(file, owner),
  );
}

/** Signing again appends an associated file, so the last manifest store is the active one. */
async function readAssociatedManifest(
  file: PdfFile,
  owner: PdfDictionary,
): Promise<EmbeddedManifestStore | undefined> {
  const associatedFiles = toArray(await file.resolve(owner.get("AF")));
  for (const associatedFile of [...associatedFiles].reverse()) {
    const specification = toDictionary(await file.resolve(associatedFile));
    if (!isManifestSpecification(specification)) continue;
    const stream = await findEmbeddedStream(file, specification);
    if (stream) return { parts: [await readStream(file, stream)] };
  }
  return undefined;
}
