import { type BytesLike, joinBytes, uint16LE, uint32LE } from "./joinBytes";

const ENTRY_TYPE = joinBytes([0, 0], uint16LE(0x0ba1));

export function buildSamsungTrailer(dataByName: Record<string, BytesLike>): Uint8Array {
  const entries = Object.entries(dataByName).map(([name, data]) =>
    joinBytes(ENTRY_TYPE, uint32LE(name.length), name, data),
  );
  const records = entries.map((entry, index) => {
    const distanceToDirectory = joinBytes(...entries.slice(index)).length;
    return joinBytes(ENTRY_TYPE, uint32LE(distanceToDirectory), uint32LE(entry.length));
  });
  const directory = joinBytes("SEFH", uint32LE(107), uint32LE(entries.length), ...records);
  return joinBytes(...entries, directory, uint32LE(directory.length), "SEFT");
}
