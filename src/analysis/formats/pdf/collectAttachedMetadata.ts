import type { EmbeddedManifestStore } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { readXmpFields } from "../../metadata/xmp/readXmpFields";
import type { PdfFile } from "./PdfFile";
import { readStream } from "./streams/readStream";
import { type PdfDictionary, PdfStream, toArray, toDictionary } from "./syntax/objects";

/** Collects the XMP and the manifest store of `owner`, which is the catalog or an image. */
export async function collectAttachedMetadata(
  file: PdfFile,
  owner: PdfDictionary,
  collector: MetadataCollector,
): Promise<void> {
  await collector.addFields("XMP", async () => {
    const stream = await file.resolve(owner.get("Metadata"));
    return stream instanceof PdfStream ? readXmpFields(await readStream(file, stream)) : [];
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
    if (specification.get("AFRelationship") !== "C2PA_Manifest") continue;
    const streams = toDictionary(await file.resolve(specification.get("EF")));
    const stream = await file.resolve(streams.get("F") ?? streams.get("UF"));
    if (stream instanceof PdfStream) return { parts: [await readStream(file, stream)] };
  }
  return undefined;
}
