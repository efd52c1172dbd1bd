import { buildVideoSample, type SeiUserData, VIDEO_CODECS } from "./buildVideoSample";
import { type BytesLike, encodeUint16BE, encodeUint32BE, encodeUtf8, joinBytes } from "./joinBytes";

const IDS = {
  EBML: "1a45dfa3",
  DocType: "4282",
  Segment: "18538067",
  SeekHead: "114d9b74",
  Seek: "4dbb",
  SeekID: "53ab",
  SeekPosition: "53ac",
  Info: "1549a966",
  Duration: "4489",
  WritingApp: "5741",
  Tracks: "1654ae6b",
  TrackEntry: "ae",
  TrackNumber: "d7",
  DefaultDuration: "23e383",
  TrackType: "83",
  CodecID: "86",
  CodecPrivate: "63a2",
  Video: "e0",
  PixelWidth: "b0",
  PixelHeight: "ba",
  Cluster: "1f43b675",
  Timestamp: "e7",
  SimpleBlock: "a3",
  Tags: "1254c367",
  Tag: "7373",
  SimpleTag: "67c8",
  TagName: "45a3",
  TagString: "4487",
  Void: "ec",
};
const UNKNOWN_SIZE = [0x01, 0xff, 0xff, 0xff, 0xff, 0xff, 0xff, 0xff];

type ElementName = keyof typeof IDS;

export interface MatroskaOptions {
  docType?: "webm" | "matroska";
  /** The video track has 640 × 360 pixels. */
  hasVideo?: boolean;
  frameRate?: number;
  writingApp?: string;
  /** Stored after the clusters. */
  tags?: Record<string, string>;
  sei?: SeiUserData;
  /** Each cluster lasts one second and has its only block after 500 ms. The default is 2. */
  clusterCount?: number;
  /** Omits the seek head, the duration and the sizes of the segment and the clusters. */
  isLive?: boolean;
  /** Length of a Void element after the tags. */
  paddingLength?: number;
}

export function buildMatroska(options: MatroskaOptions = {}): Uint8Array {
  const {
    docType = "webm",
    writingApp = "",
    clusterCount = 2,
    isLive,
    paddingLength = 0,
  } = options;
  const buildContainer = isLive ? buildUnsizedElement : buildElement;
  const block = buildElement(
    "SimpleBlock",
    [0x81],
    encodeUint16BE(500),
    [0x80],
    buildVideoSample("H.264", options.sei),
  );
  const clusters = Array.from({ length: clusterCount }, (_, index) =>
    buildContainer("Cluster", buildElement("Timestamp", encodeUint32BE(index * 1000)), block),
  );
  const duration = isLive ? [] : buildElement("Duration", encodeFloat(clusterCount * 1000));
  const info = buildElement("Info", buildElement("WritingApp", writingApp), duration);
  const body = joinBytes(info, buildTracks(options), ...clusters);
  const seekHead = isLive ? [] : buildSeekHead(buildSeekHead(0).length + body.length);
  const padding = buildElement("Void", new Uint8Array(paddingLength));
  return joinBytes(
    buildElement("EBML", buildElement("DocType", docType)),
    buildContainer("Segment", seekHead, body, buildTags(options), padding),
  );
}

function buildSeekHead(tagsPosition: number): Uint8Array {
  const id = buildElement("SeekID", Buffer.from(IDS.Tags, "hex"));
  const position = buildElement("SeekPosition", encodeUint32BE(tagsPosition));
  return buildElement("SeekHead", buildElement("Seek", id, position));
}

function buildTracks({ hasVideo = true, frameRate }: MatroskaOptions): Uint8Array {
  const videoElements = joinBytes(
    frameRate ? buildElement("DefaultDuration", encodeUint32BE(1e9 / frameRate)) : [],
    buildElement("CodecID", "V_MPEG4/ISO/AVC"),
    buildElement("CodecPrivate", VIDEO_CODECS["H.264"].configuration),
    buildElement(
      "Video",
      buildElement("PixelWidth", encodeUint16BE(640)),
      buildElement("PixelHeight", encodeUint16BE(360)),
    ),
  );
  const entry = buildElement(
    "TrackEntry",
    buildElement("TrackNumber", [1]),
    buildElement("TrackType", [hasVideo ? 1 : 2]),
    hasVideo ? videoElements : [],
  );
  return buildElement("Tracks", entry);
}

function buildTags({ tags = {} }: MatroskaOptions): Uint8Array {
  const simpleTags = Object.entries(tags).map(([name, text]) =>
    buildElement(
      "SimpleTag",
      buildElement("TagName", name),
      buildElement("TagString", encodeUtf8(text)),
    ),
  );
  return buildElement("Tags", buildElement("Tag", ...simpleTags));
}

function buildElement(name: ElementName, ...parts: BytesLike[]): Uint8Array {
  const data = joinBytes(...parts);
  return joinBytes(Buffer.from(IDS[name], "hex"), encodeUint32BE(0x10000000 | data.length), data);
}

function buildUnsizedElement(name: ElementName, ...parts: BytesLike[]): Uint8Array {
  return joinBytes(Buffer.from(IDS[name], "hex"), UNKNOWN_SIZE, ...parts);
}

function encodeFloat(value: number): Uint8Array {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}
