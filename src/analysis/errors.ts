/** Why a part of a file was not examined. */
export type SkipCause =
  "too_large" | "too_many" | "malformed" | "incomplete" | "unsupported" | "encrypted";

/** Bytes that violate their format or exceed a parser limit. */
export class FormatError extends Error {
  override readonly name = "FormatError";
  readonly skipCause: SkipCause;

  constructor(message: string, options: ErrorOptions & { skipCause?: SkipCause } = {}) {
    super(message, options);
    this.skipCause = options.skipCause ?? "malformed";
  }
}

export type RejectionCause =
  "unreadable" | "incomplete" | "unsupported_format" | "too_large" | "password_protected";

/** The file as a whole cannot be analysed. */
export class FileRejectedError extends Error {
  override readonly name = "FileRejectedError";
  readonly rejectionCause: RejectionCause;
  /** Set with `unsupported_format`. It needs no translation: `MPEG-TS`, `PSD`, `DOCX`. */
  readonly formatName?: string;

  constructor(rejectionCause: RejectionCause, message: string, formatName?: string) {
    super(message);
    this.rejectionCause = rejectionCause;
    this.formatName = formatName;
  }
}

/** The caller aborted the analysis. */
export class CancelledError extends Error {
  override readonly name = "CancelledError";
}

/** Returns the result of `parse`, or null if it throws FormatError. */
export function tryParse<Result>(parse: () => Result): Result | null {
  try {
    return parse();
  } catch (error) {
    return ignoreFormatError(error);
  }
}

/** A rejection handler that turns FormatError into null and rethrows every other error. */
export function ignoreFormatError(error: unknown): null {
  if (error instanceof FormatError) return null;
  throw error;
}
