import { decodeUintBE } from "../../bytes/byteArrays";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { FileDescription, MediaType, PixelSize } from "../../MediaMetadata";
import { createTagFields } from "../../metadata/fields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectSeiUserData, SEI_BLOCK } from "../../metadata/sei/collectSeiUserData";
import { collectHeifImage, HEIF_BLOCK } from "../heif/collectHeifImage";
import { BOX_SIZE_LENGTH, type BoxHeader, findBox, requireBox } from "../isobmff/boxes";
import { MP4_BLOCK } from "./collectItemList";
import { collectMovieTags } from "./collectMovieTags";
import { collectMovieTiming } from "./collectMovieTiming";
import { readTrackHeader } from "./headerBoxes";
import { readMovie, type Track, TRACK_BLOCK, type VideoTrack } from "./readMovie";
import { readTrackFragments } from "./readTrackFragments";
import {
  listSampleTableBoxes,
  locateFirstSample,
  readLastChunkOffset,
  readVisualSampleEntry,
} from "./sampleTable";

/** By handler type, in the order in which tracks decide what a file is. */
const MEDIA_TYPES = new Map<string, MediaType>([
  ["vide", "video"],
  ["pict", "image"],
  ["soun", "audio"],
]);

/** Some muxers give each track its own fragments, so video need not be in the first. */
const MAX_SEARCHED_FRAGMENT_COUNT = 8;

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

/** Detects a truncation at a box boundary, or inside an `mdat` of size 0. */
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

/** Collects the SEI user data of the track's first sample and returns its displayed size. */
async function collectVideoTrack(
  source: ByteSource,
  track: VideoTrack,
  fragmentBoxes: BoxHeader[],
  collector: MetadataCollector,
): Promise<PixelSize> {
  const header = await readTrackHeader(source, requireBox(track.trackBoxes, "tkhd"));
  const { tableBoxes } = track;
  const { nalStream, ...codedSize } = await readVisualSampleEntry(source, tableBoxes);

  if (nalStream) {
    await collector.tryReadBlock(SEI_BLOCK, async () => {
      const sample =
        (await locateFirstSample(source, tableBoxes)) ??
        (await locateFirstFragmentSample(source, fragmentBoxes, header.trackId));
      if (sample) await collectSeiUserData(source, sample, nalStream, collector);
    });
  }

  // The track header accounts for non-square pixels, but some muxers leave its size at 0.
  const { width, height } = header.width > 0 && header.height > 0 ? header : codedSize;
  return header.isQuarterTurned ? { width: height, height: width } : { width, height };
}

async function locateFirstFragmentSample(
  source: ByteSource,
  fragmentBoxes: BoxHeader[],
  trackId: number,
): Promise<ByteRange | null> {
  for (const fragmentBox of fragmentBoxes.slice(0, MAX_SEARCHED_FRAGMENT_COUNT)) {
    const fragments = await readTrackFragments(source, fragmentBox);
    const sample = fragments.find((fragment) => fragment.trackId === trackId)?.firstSample;
    if (sample) return sample;
  }
  return null;
}
