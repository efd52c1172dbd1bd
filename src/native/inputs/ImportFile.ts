import type { InputFile, InputResult } from "../../services/InputService";

/** A file at the URI where a picker, the clipboard or another app delivered it. */
export type DeliveredFile = Omit<InputFile, "sizeBytes">;

/** Makes the app's temporary copy of `file`, or resolves `too_large`. */
export type ImportFile = (file: DeliveredFile) => Promise<InputResult>;
