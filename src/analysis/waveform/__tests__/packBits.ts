/** Packs `[value, bitCount]` pairs, most significant bit first. */
export function packBits(...valuesWithBitCounts) {
  const bits = valuesWithBitCounts.map(([value, bitCount]) =>
    value.toString(2).padStart(bitCount, "0"),
  );
  return bits
    .join("")
    .match(/.{1,8}/g)
    .map((byte) => parseInt(byte.padEnd(8, "0"), 2));
}
