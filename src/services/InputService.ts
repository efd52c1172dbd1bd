export type InputSource = "photos" | "files" | "clipboard";

/** Files in one selection or share. */
export const MAX_SELECTION_SIZE = 100;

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

/** A file that the user has chosen, and that the app may not have copied yet. */
export interface SelectedFile {
  /** `FileService.deleteTemporaryFile` discards the file at it. Null for a bundled file. */
  uri: string | null;
  name: string;
  /** Call it once. Rejects with FileRejectedError above MAX_FILE_BYTES, or if the copy fails. */
  importFile(): Promise<InputFile>;
}

export type InputResult =
  /** `files` is not empty, and can exceed MAX_SELECTION_SIZE. */
  | { status: "selected"; files: SelectedFile[] }
  /** The user closed the picker or refused the paste prompt. */
  | { status: "cancelled" }
  | { status: "photo_access_denied" }
  | { status: "clipboard_empty" }
  /** Another app shared a link or text instead of a file. */
  | { status: "link_shared" };

export interface PickerOptions {
  isMultiple: boolean;
}

/** Each method rejects if the platform fails to deliver the selection. */
export interface InputService {
  pickPhotos(options: PickerOptions): Promise<InputResult>;
  pickFiles(options: PickerOptions): Promise<InputResult>;
  readClipboard(): Promise<InputResult>;
  /**
   * Returns, once, an input that arrived outside a picker call: a share from another app, or the
   * picker's result after Android destroyed the activity.
   */
  takePendingInput(): Promise<InputResult | null>;
}
