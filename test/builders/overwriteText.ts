/** Returns a copy of `bytes` in which `newText` overwrites the first occurrence of `oldText`. */
export function overwriteText(bytes: Uint8Array, oldText: string, newText: string): Uint8Array {
  const copy = Buffer.from(bytes);
  const offset = copy.indexOf(oldText, 0, "latin1");
  if (offset === -1) throw new Error(`oldText "${oldText}" does not occur in bytes`);
  copy.write(newText, offset, "latin1");
  return new Uint8Array(copy);
}
