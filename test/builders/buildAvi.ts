import { buildInfoList, buildRiffChunk } from "./buildRiffChunk";
import { encodeUint32LE } from "./joinBytes";
import { padBytes } from "./padBytes";

export interface AviOptions {
  streamType?: "vids" | "auds";
  info?: Record<string, string>;
  manifestStore?: Uint8Array;
}

/** The headers of a two-second file of 640 × 360 pixels. */
export function buildAvi({
  streamType = "vids",
  info,
  manifestStore,
}: AviOptions = {}): Uint8Array {
  const [scale, rate, frameCount] = [encodeUint32LE(1), encodeUint32LE(25), encodeUint32LE(50)];
  const mainHeader = buildRiffChunk(
    "avih",
    new Uint8Array(32),
    encodeUint32LE(640),
    encodeUint32LE(360),
  );
  const streamHeader = buildRiffChunk(
    "strh",
    padBytes(streamType, 20),
    scale,
    rate,
    encodeUint32LE(0),
    frameCount,
  );
  return buildRiffChunk(
    "RIFF",
    "AVI ",
    buildRiffChunk("LIST", "hdrl", mainHeader, buildRiffChunk("LIST", "strl", streamHeader)),
    buildRiffChunk("LIST", "movi", buildRiffChunk("00dc", "frame data")),
    info ? buildInfoList(info) : [],
    manifestStore ? buildRiffChunk("C2PA", manifestStore) : [],
  );
}
