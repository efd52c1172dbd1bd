import { FormatError } from "../../errors";

// Decoded CBOR and JSON values are untrusted. A `to` function returns an empty result for a value
// of another type; a `require` function throws FormatError.

export type UnknownRecord = Record<string, unknown>;

export function toRecord(value: unknown): UnknownRecord {
  const isRecord =
    typeof value === "object" &&
    value !== null &&
    !Array.isArray(value) &&
    !(value instanceof Uint8Array);
  return isRecord ? (value as UnknownRecord) : {};
}

/** Writers differ on whether a single item is wrapped in an array. */
export function toArray(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return value === undefined || value === null ? [] : [value];
}

export function toRecords(value: unknown): UnknownRecord[] {
  return toArray(value).map(toRecord);
}

/** Returns null for blank text too. */
export function toText(value: unknown): string | null {
  return (typeof value === "string" && value.trim()) || null;
}

export function requireBytes(value: unknown, fieldName: string): Uint8Array {
  if (value instanceof Uint8Array) return value;
  throw new FormatError(`Field ${fieldName} has type ${typeof value}, expected a byte string`);
}

export function requireUint(value: unknown, fieldName: string): number {
  if (typeof value === "number" && Number.isSafeInteger(value) && value >= 0) return value;
  throw new FormatError(
    `Field ${fieldName} has type ${typeof value}, expected an unsigned integer`,
  );
}
