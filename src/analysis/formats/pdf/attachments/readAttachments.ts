import { type ByteSource, createMemorySource, createRangeSource } from "../../../bytes/ByteSource";
import {
  FileRejectedError,
  FormatError,
  type RejectionCause,
  type SkipCause,
} from "../../../errors";
import { Budget, MAX_METADATA_BLOCK_BYTES, MAX_METADATA_TOTAL_BYTES } from "../../../limits";
import type { Attachment, MediaMetadata } from "../../../MediaMetadata";
import type { MetadataCollector } from "../../../metadata/MetadataCollector";
import { listFilterNames, locateStreamData, readStream } from "../streams/readStream";
import type { PdfFile, PdfStream } from "../syntax/objects";
import type { EmbeddedFile } from "./listEmbeddedFiles";

const SKIP_CAUSES: Record<RejectionCause, SkipCause> = {
  unreadable: "unsupported",
  unsupported_format: "unsupported",
  incomplete: "incomplete",
  too_large: "too_large",
  password_protected: "encrypted",
};

/** Rejects with FileRejectedError or FormatError if the file cannot be examined. */
export type ReadAttachedFile = (source: ByteSource) => Promise<MediaMetadata>;

/** `collector` records, under its name, each file that is not examined in full. */
export async function readAttachments(
  file: PdfFile,
  embeddedFiles: EmbeddedFile[],
  readAttachedFile: ReadAttachedFile,
  collector: MetadataCollector,
): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  // A budget counts a stream twice: as stored and as decoded.
  const totalBudget = new Budget(2 * MAX_METADATA_TOTAL_BYTES);
  for (const { name, stream } of embeddedFiles) {
    const budget = new Budget(2 * MAX_METADATA_BLOCK_BYTES, "bytes", totalBudget);
    const metadata = await collector.tryReadBlock(name, async () =>
      readAttachedFile(await openStream(file, stream, budget)).catch(convertRejection),
    );
    if (!metadata) continue;

    const { description, document } = metadata;
    attachments.push({
      name,
      mediaType: description.mediaType,
      fields: metadata.fields,
      manifestStore: collector.limitManifestStore(metadata.manifestStore),
    });
    for (const { fields, manifestStore } of document?.images ?? []) {
      attachments.push({ name, mediaType: "image", fields, manifestStore });
    }
    for (const { cause } of metadata.skipped) collector.skipPart(name, cause);
    if (document && document.checkedPageCount < document.pageCount) {
      collector.skipPart(name, "too_many");
    }
  }
  return attachments;
}

/** A stream that is stored verbatim is read in ranges, whatever its length. */
async function openStream(file: PdfFile, stream: PdfStream, budget: Budget): Promise<ByteSource> {
  const isStoredVerbatim = !file.decryptor && (await listFilterNames(file, stream)).length === 0;
  return isStoredVerbatim
    ? createRangeSource(file.source, await locateStreamData(file, stream))
    : createMemorySource(await readStream(file, stream, { budget }));
}

function convertRejection(error: unknown): never {
  if (!(error instanceof FileRejectedError)) throw error;
  throw new FormatError(error.message, { skipCause: SKIP_CAUSES[error.rejectionCause] });
}
