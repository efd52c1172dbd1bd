import type { ByteSource } from "../../bytes/ByteSource";
import { decodeUtf8 } from "../../bytes/text";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { type BoxHeader, listChildren, requireBox } from "../isobmff/boxes";
import { listReadableChildren } from "./collectItemList";
import { readFullBox } from "./headerBoxes";

export const TRACK_BLOCK = "MP4 trak";
const MAX_TRACK_COUNT = 128;

export interface Track {
  /** `vide`, `soun`, or another type for subtitles and timed metadata. */
  handlerType: string;
  handlerName: string;
  trackBoxes: BoxHeader[];
  mediaBoxes: BoxHeader[];
}

export interface VideoTrack extends Track {
  /** The children of `stbl`. */
  tableBoxes: BoxHeader[];
}

export interface Movie {
  /** The children of `moov`. */
  boxes: BoxHeader[];
  tracks: Track[];
  /** The `moof` boxes; a long movie lists only its first few and its last. */
  fragmentBoxes: BoxHeader[];
}

/** Reads the structure of a movie. `collector` records a malformed track, which is omitted. */
export async function readMovie(
  source: ByteSource,
  topLevelBoxes: BoxHeader[],
  collector: MetadataCollector,
): Promise<Movie> {
  const boxes = await listReadableChildren(source, requireBox(topLevelBoxes, "moov"), collector);
  const tracks: Track[] = [];
  const trackBoxes = boxes.filter(({ type }) => type === "trak");
  for (const box of collector.limitEntries(TRACK_BLOCK, trackBoxes, MAX_TRACK_COUNT)) {
    const track = await collector.tryReadBlock(TRACK_BLOCK, () => readTrack(source, box));
    if (track) tracks.push(track);
  }
  return { boxes, tracks, fragmentBoxes: topLevelBoxes.filter(({ type }) => type === "moof") };
}

async function readTrack(source: ByteSource, trackBox: BoxHeader): Promise<Track> {
  const trackBoxes = await listChildren(source, trackBox);
  const mediaBoxes = await listChildren(source, requireBox(trackBoxes, "mdia"));

  const { reader } = await readFullBox(source, requireBox(mediaBoxes, "hdlr"));
  reader.skipBytes(4); // component type
  const handlerType = reader.readAscii(4);
  const name = reader.readRemainingBytes().subarray(12); // after the reserved fields
  // QuickTime prefixes the name with its length; MP4 terminates it.
  const handlerName = decodeUtf8(name[0] === name.length - 1 ? name.subarray(1) : name);
  return { handlerType, handlerName, trackBoxes, mediaBoxes };
}
