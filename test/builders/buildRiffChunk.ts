import { type BytesLike, encodeUint32LE, encodeUtf8, joinBytes } from "./joinBytes";

export function buildRiffChunk(chunkId: string, ...parts: BytesLike[]): Uint8Array {
  const data = joinBytes(...parts);
  return joinBytes(chunkId, encodeUint32LE(data.length), data, data.length % 2 ? [0] : []);
}

export function buildInfoList(info: Record<string, string>): Uint8Array {
  const chunks = Object.entries(info).map(([id, text]) =>
    buildRiffChunk(id, encodeUtf8(text), [0]),
  );
  return buildRiffChunk("LIST", "INFO", ...chunks);
}
