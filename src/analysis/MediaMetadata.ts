import type { ByteRange, ByteSource } from "./bytes/ByteSource";
import type { SkipCause } from "./errors";

export type MediaType = "image" | "video" | "audio" | "pdf";

export type ImageFormat =
  "jpeg" | "png" | "webp" | "heic" | "avif" | "jxl" | "gif" | "tiff" | "dng" | "raw" | "bmp";
export type VideoFormat = "mp4" | "mov" | "3gp" | "webm" | "mkv" | "avi";
export type AudioFormat = "mp3" | "wav" | "m4a" | "ogg" | "flac" | "aac" | "aiff" | "amr" | "caf";
export type FileFormat = ImageFormat | VideoFormat | AudioFormat | "pdf";

export interface PixelSize {
  width: number;
  height: number;
}

/** Row-major 8-bit RGBA, not premultiplied. */
export interface RgbaImage extends PixelSize {
  data: Uint8Array;
}

export interface FileDescription {
  format: FileFormat;
  /** Follows the content: a WebM or 3GP file without a video track is audio. */
  mediaType: MediaType;
  mimeType: string;
  /** As displayed, after rotation. */
  width?: number;
  height?: number;
  /** The EXIF orientation, from 2 to 8, of a PNG or WebP file that is not stored upright. */
  orientation?: number;
  durationSec?: number;
}

/** What a field means, whatever its container calls it. Rules match on the role or the key. */
export type FieldRole =
  /** The writing program: Software, CreatorTool, TSSE, ISFT, ©too, Producer, softwareAgent. */
  | "software"
  | "cameraMake"
  | "cameraModel"
  /** Artist, author or composer. */
  | "creator"
  /** Credit line, source, publisher or copyright. */
  | "credit"
  /** Title, album, keywords or lyrics. */
  | "title"
  /** The caption of an image or the subject of a document. */
  | "caption"
  | "comment"
  | "url"
  /** An IPTC or C2PA digital source type. */
  | "sourceType"
  | "other";

export interface MetadataField {
  /** PNG text, IPTC, JPEG comments, the Samsung trailer and PDF Info use `exif`. */
  source: "exif" | "xmp" | "media_tag" | "c2pa";
  /** The structure that holds the field, as the report shows it: `EXIF`, `PNG tEXt`, `ID3v2.4`. */
  block: string;
  /** The field's own name: `Software`, `parameters`, `COMM`, or the description of a `TXXX`. */
  key: string;
  role: FieldRole;
  value: string;
}

/** A chunk or segment under the name that a `c2pa.hash.boxes` assertion gives it. */
export interface NamedBox extends ByteRange {
  name: string;
}

export interface EmbeddedManifestStore {
  /** The JUMBF superbox as its container splits it. The credentials stage joins the parts. */
  parts: Uint8Array[];
  /**
   * Lists the container's boxes in file order. Boxes that start at or after `endOffset` may be
   * omitted. Absent if the format has no box hash.
   */
  listBoxes?: (endOffset?: number) => Promise<NamedBox[]>;
}

export type EmbeddedImageData =
  { encoding: "jpeg"; bytes: Uint8Array } | { encoding: "rgba"; image: RgbaImage };

export interface EmbeddedImage {
  /** The first page that shows the image, from 1. */
  pageNumber: number;
  width: number;
  height: number;
  fields: MetadataField[];
  manifestStore?: EmbeddedManifestStore;
  /** Absent if the image's filter or colour space is unsupported. */
  readImageData?: () => Promise<EmbeddedImageData>;
  /** Set if `readImageData` is absent, such as `JPXDecode`. */
  unsupportedEncoding?: string;
}

/** A file that is attached to a document, or an image inside an attached document. */
export interface Attachment {
  /** The attached file's name. */
  name: string;
  mediaType: MediaType;
  fields: MetadataField[];
  manifestStore?: EmbeddedManifestStore;
}

export interface DocumentContents {
  pageCount: number;
  checkedPageCount: number;
  images: EmbeddedImage[];
  attachments: Attachment[];
}

/** Data that a limit or an error kept from being examined, wholly or in part. */
export interface SkippedPart {
  /** A block name that needs no translation, such as `PNG zTXt`, or an attachment's file name. */
  part: string;
  cause: SkipCause;
}

/** Of the video track alone. The file's duration follows its longest track. */
export interface VideoTiming {
  frameCount: number;
  /** Mean frames per second. */
  frameRate: number;
}

/** What a container parser returns. It names no generator. */
export interface MediaMetadata {
  description: FileDescription;
  fields: MetadataField[];
  skipped: SkippedPart[];
  /** The file ends before the content that it declares. `skipped` then lists it too. */
  isIncomplete: boolean;
  videoTiming?: VideoTiming;
  /** ISO 8601 in UTC, from the header of a movie. */
  creationTime?: string;
  /** The TIFF structure of the first EXIF block, for a reader of the tags that are not text. */
  exifSource?: ByteSource;
  /** The file offset of `exifSource`. Absent if the block is compressed or split. */
  exifOffset?: number;
  manifestStore?: EmbeddedManifestStore;
  document?: DocumentContents;
}
