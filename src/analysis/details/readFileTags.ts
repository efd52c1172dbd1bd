import type { ByteSource } from "../bytes/ByteSource";
import { createBufferedSource } from "../bytes/createBufferedSource";
import { createCancellationCheck } from "../cancellation";
import { ignoreFormatError } from "../errors";
import { readMediaMetadata } from "../formats/readMediaMetadata";
import type { MediaMetadata } from "../MediaMetadata";
import { findLocation, type FileLocation } from "./location";
import { readExifTags } from "./readExifTags";

export interface FileTag {
  /** The structure that holds the tag, such as `EXIF`, `GPS` or `ID3v2.4`. */
  block: string;
  key: string;
  value: string;
  /** Set if the tag belongs to an image on this page of a document. */
  pageNumber?: number;
  /** Set if the tag belongs to this attachment of a document. */
  attachmentName?: string;
}

/** Read on demand from the open file. Never store or export it. */
export interface FileTags {
  tags: FileTag[];
  /** Of the file itself, not of an image inside it. */
  location: FileLocation;
}

/** Lists every tag of a file. Rejects with FileRejectedError or CancelledError. */
export async function readFileTags(source: ByteSource, signal?: AbortSignal): Promise<FileTags> {
  const checkCancellation = createCancellationCheck(signal);
  const bufferedSource = createBufferedSource(source, checkCancellation);
  const metadata = await readMediaMetadata(bufferedSource, checkCancellation);
  const tags = [...metadata.fields, ...(await listRemainingExifTags(metadata))];
  return { tags: [...tags, ...listEmbeddedTags(metadata)], location: findLocation(tags) };
}

async function listRemainingExifTags({ exifSource, fields }: MediaMetadata): Promise<FileTag[]> {
  const exifTags = exifSource && (await readExifTags(exifSource).catch(ignoreFormatError));
  const listedKeys = new Set(fields.filter(({ block }) => block === "EXIF").map(({ key }) => key));
  return exifTags?.filter(({ key }) => !listedKeys.has(key)) ?? [];
}

function listEmbeddedTags({ document }: MediaMetadata): FileTag[] {
  if (!document) return [];
  return [
    ...document.images.flatMap(({ fields, pageNumber }) =>
      fields.map((field) => ({ ...field, pageNumber })),
    ),
    ...document.attachments.flatMap(({ fields, name }) =>
      fields.map((field) => ({ ...field, attachmentName: name })),
    ),
  ];
}
