import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { FileDescription } from "../../MediaMetadata";
import { createTagFields } from "../../metadata/mediaTags/createTagFields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import type { BoxHeader } from "../isobmff/boxes";
import { MP4_BLOCK } from "./collectItemList";
import { collectMovieTags } from "./collectMovieTags";
import { collectVideoTrack } from "./collectVideoTrack";
import { readMovie, TRACK_BLOCK } from "./readMovie";
import { readMovieDuration } from "./readMovieDuration";

const QUICKTIME_BRAND = "qt  ";
/** Canon stores a raw photo in video tracks. */
const CANON_RAW_BRAND = "crx ";

/** Collects the tags of an MP4, M4A, 3GP or QuickTime file and describes it by its tracks. */
export async function collectMovie(
  source: ByteSource,
  topLevelBoxes: BoxHeader[],
  majorBrand: string | undefined,
  collector: MetadataCollector,
): Promise<FileDescription> {
  if (majorBrand === CANON_RAW_BRAND) throw new FormatError(`Brand ${majorBrand} is unsupported`);
  const movie = await readMovie(source, topLevelBoxes, collector);
  const videoTrack = movie.tracks.find((track) => track.handlerType === "vide");
  if (!videoTrack && !movie.tracks.some((track) => track.handlerType === "soun")) {
    throw new FormatError(`None of ${movie.tracks.length} tracks is video or audio`);
  }

  await collectMovieTags(source, [...movie.boxes, ...topLevelBoxes], collector);
  for (const track of movie.tracks) {
    await collectMovieTags(source, track.trackBoxes, collector);
    collector.fields.push(...createTagFields(MP4_BLOCK, "HandlerName", track.handlerName));
  }
  const size =
    videoTrack &&
    (await collector.tryReadBlock(TRACK_BLOCK, () =>
      collectVideoTrack(source, videoTrack, movie.fragmentBoxes, collector),
    ));
  const durationSec = await collector.tryReadBlock(TRACK_BLOCK, () =>
    readMovieDuration(source, movie),
  );
  return {
    ...describeType(majorBrand ?? QUICKTIME_BRAND, videoTrack ? "video" : "audio"),
    ...size,
    durationSec,
  };
}

function describeType(majorBrand: string, mediaType: "video" | "audio"): FileDescription {
  if (majorBrand.startsWith("3g"))
    return { format: "3gp", mediaType, mimeType: `${mediaType}/3gpp` };
  if (majorBrand === QUICKTIME_BRAND)
    return { format: "mov", mediaType, mimeType: "video/quicktime" };
  return { format: mediaType === "video" ? "mp4" : "m4a", mediaType, mimeType: `${mediaType}/mp4` };
}
