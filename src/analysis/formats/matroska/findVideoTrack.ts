import type { PixelSize } from "../../pixels/types";
import type { NalStream } from "../../metadata/sei/collectSeiUserData";
import { ELEMENT_IDS } from "./elementIds";
import type { MasterElement } from "./MasterElement";

const VIDEO_TRACK_TYPE = 1;
const NAL_CODEC_NAMES = new Map<string, NalStream["codecName"]>([
  ["V_MPEG4/ISO/AVC", "H.264"],
  ["V_MPEGH/ISO/HEVC", "H.265"],
]);

interface VideoTrack {
  trackNumber: number;
  trackUid: number;
  /** 0 if the frame rate varies. */
  frameDurationNs: number;
  size: PixelSize;
  nalStream: NalStream | undefined;
}

export function findVideoTrack(tracks: MasterElement): VideoTrack | null {
  const entry = tracks
    .listMasters(ELEMENT_IDS.trackEntry)
    .find((track) => track.getUnsigned(ELEMENT_IDS.trackType) === VIDEO_TRACK_TYPE);
  if (!entry) return null;

  const codecName = NAL_CODEC_NAMES.get(entry.getText(ELEMENT_IDS.codecId));
  return {
    trackNumber: entry.getUnsigned(ELEMENT_IDS.trackNumber),
    trackUid: entry.getUnsigned(ELEMENT_IDS.trackUid),
    frameDurationNs: entry.getUnsigned(ELEMENT_IDS.defaultDuration),
    size: getDisplayedSize(entry.getMaster(ELEMENT_IDS.video)),
    nalStream: codecName && { codecName, configuration: entry.getBytes(ELEMENT_IDS.codecPrivate) },
  };
}

function getDisplayedSize(video: MasterElement): PixelSize {
  const width = video.getUnsigned(ELEMENT_IDS.pixelWidth);
  const height = video.getUnsigned(ELEMENT_IDS.pixelHeight);
  const rollDegrees = video
    .getMaster(ELEMENT_IDS.projection)
    .getFloat(ELEMENT_IDS.projectionPoseRoll);
  return Math.abs(rollDegrees) === 90 ? { width: height, height: width } : { width, height };
}
