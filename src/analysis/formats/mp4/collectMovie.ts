import type { ByteSource } from "../../bytes/ByteSource";
import { decodeUintBE } from "../../bytes/decodeUintBE";
import { FormatError } from "../../errors";
import type { FileDescription, MediaType } from "../../MediaMetadata";
import { createTagFields } from "../../metadata/mediaTags/createTagFields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectHeifImage, HEIF_BLOCK } from "../heif/collectHeifImage";
import { BOX_SIZE_LENGTH, type BoxHeader, findBox } from "../isobmff/boxes";
import { MP4_BLOCK } from "./collectItemList";
import { collectMovieTags } from "./collectMovieTags";
import { collectMovieTiming } from "./collectMovieTiming";
import { collectVideoTrack } from "./collectVideoTrack";
import { readMovie, type Track, TRACK_BLOCK } from "./readMovie";
import { listSampleTableBoxes, readLastChunkOffset } from "./sampleTable";

/** By handler type, in the order in which tracks decide what a file is. */
const MEDIA_TYPES = new Map<string, MediaType>([
  ["vide", "video"],
  ["pict", "image"],
  ["soun", "audio"],
]);

export type MovieContent = Omit<FileDescription, "format" | "mimeType">;

/** Collects the tags of a movie, an audio file or an image sequence, and describes its main track. */
export async function collectMovie(
  source: ByteSource,
  topLevelBoxes: BoxHeader[],
  collector: MetadataCollector,
): Promise<MovieContent> {
  const movie = await readMovie(source, topLevelBoxes, collector);
  await collectMovieTags(source, [...movie.boxes, ...topLevelBoxes], collector);
  for (const { trackBoxes, handlerType, handlerName } of movie.tracks) {
    await collectMovieTags(source, trackBoxes, collector);
    collector.addFields(MP4_BLOCK, createTagFields(MP4_BLOCK, "HandlerName", handlerName));
    const metaBox = findBox(trackBoxes, "meta");
    if (metaBox && handlerType === "pict") {
      await collector.tryReadBlock(HEIF_BLOCK, () => collectHeifImage(source, metaBox, collector));
    }
  }

  const { track, mediaType } = selectMainTrack(movie.tracks);
  const tableBoxes = await collector.tryReadBlock(TRACK_BLOCK, async () => {
    const boxes = await listSampleTableBoxes(source, track);
    collector.isIncomplete ||= await lacksMediaData(source, topLevelBoxes, boxes);
    return boxes;
  });

  const videoTrack = tableBoxes && mediaType !== "audio" ? { ...track, tableBoxes } : undefined;
  const size =
    videoTrack &&
    (await collector.tryReadBlock(TRACK_BLOCK, () =>
      collectVideoTrack(source, videoTrack, movie.fragmentBoxes, collector),
    ));
  if (mediaType === "image") return { mediaType, ...size };
  const durationSec = await collector.tryReadBlock(TRACK_BLOCK, () =>
    collectMovieTiming(source, movie, videoTrack, collector),
  );
  return { mediaType, ...size, durationSec };
}

function selectMainTrack(tracks: Track[]): { track: Track; mediaType: MediaType } {
  for (const [handlerType, mediaType] of MEDIA_TYPES) {
    const track = tracks.find((candidate) => candidate.handlerType === handlerType);
    if (track) return { track, mediaType };
  }
  throw new FormatError(`None of ${tracks.length} tracks is video, images or audio`);
}

/** Finds the truncations that leave no box cut short. */
async function lacksMediaData(
  source: ByteSource,
  topLevelBoxes: BoxHeader[],
  tableBoxes: BoxHeader[],
): Promise<boolean> {
  // Each movie fragment is followed by its own media data.
  const lastBox = topLevelBoxes.filter(({ type }) => type === "moof" || type === "mdat").pop();
  if (lastBox?.type !== "mdat") return true;
  const isStreamed = decodeUintBE(await source.readRange(lastBox.offset, BOX_SIZE_LENGTH)) === 0;
  return isStreamed && (await readLastChunkOffset(source, tableBoxes)) >= source.size;
}
