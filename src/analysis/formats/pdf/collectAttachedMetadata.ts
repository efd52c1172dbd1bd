import type { EmbeddedManifestStore } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectXmp } from "../../metadata/xmp/collectXmp";
import { findEmbeddedStream, isManifestSpecification } from "./attachments/listEmbeddedFiles";
import type { PdfFile } from "./PdfFile";
import { readStream } from "./streams/readStream";
import { type PdfDictionary, PdfStream, toArray, toDictionary } from "./syntax/objects";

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
