import { FormatError } from "./errors";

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
