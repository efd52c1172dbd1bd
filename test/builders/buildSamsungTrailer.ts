import { type BytesLike, encodeUint16LE, encodeUint32LE, joinBytes } from "./joinBytes";

const ENTRY_TYPE = joinBytes([0, 0], encodeUint16LE(0x0ba1));

export function buildSamsungTrailer(dataByName: Record<string, BytesLike>): Uint8Array {
  const entries = Object.entries(dataByName).map(([name, data]) =>
    joinBytes(ENTRY_TYPE, encodeUint32LE(name.length), name, data),
  );
  const records = entries.map((entry, index) => {
    const distanceToDirectory = joinBytes(...entries.slice(index)).length;
    return joinBytes(ENTRY_TYPE, encodeUint32LE(distanceToDirectory), encodeUint32LE(entry.length));
  });
  const directory = joinBytes(
    "SEFH",
    encodeUint32LE(107),
    encodeUint32LE(entries.length),
    ...records,
  );
  return joinBytes(...entries, directory, encodeUint32LE(directory.length), "SEFT");
}
