export type InputSource = "photos" | "files" | "clipboard";

/** The app's temporary copy of a file. Delete it with `FileService.deleteTemporaryFile`. */
export interface InputFile {
  uri: string;
  /** Empty if the source gives no name, as with a bitmap on the clipboard. */
  name: string;
  sizeBytes: number;
  /** A file that another app shares counts as `files`. */
  source: InputSource;
  /** The clipboard or a share re-encoded the image, which removed its metadata. */
  isReencoded: boolean;
}

export type InputResult =
  | { status: "selected"; file: InputFile }
  /** The user closed the picker or refused the paste prompt. */
  | { status: "cancelled" }
  | { status: "photo_access_denied" }
  | { status: "clipboard_empty" }
  /** The source reported a size above MAX_FILE_BYTES, so no copy was kept. */
  | { status: "too_large" }
  /** Another app shared a link or text instead of a file. */
  | { status: "link_shared" };

/** Each method rejects if the platform fails to deliver or copy the file. */
export interface InputService {
  pickPhoto(): Promise<InputResult>;
  pickFile(): Promise<InputResult>;
  readClipboard(): Promise<InputResult>;
  /**
   * Returns, once, an input that arrived outside a picker call: a share from another app, or the
   * picker's result after Android destroyed the activity.
   */
  takePendingInput(): Promise<InputResult | null>;
}
