/** Bytes that violate their format or exceed a parser limit. */
export class FormatError extends Error {
  override readonly name = "FormatError";
}

export type RejectionCause = "unreadable" | "too_large" | "password_protected";

/** The file as a whole cannot be analysed. */
export class FileRejectedError extends Error {
  override readonly name = "FileRejectedError";
  readonly rejectionCause: RejectionCause;

  constructor(rejectionCause: RejectionCause, message: string) {
    super(message);
    this.rejectionCause = rejectionCause;
  }
}

/** The caller aborted the analysis. */
export class CancelledError extends Error {
  override readonly name = "CancelledError";
}
