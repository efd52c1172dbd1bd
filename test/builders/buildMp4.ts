import { buildBox, buildC2paBox, buildFullBox, buildXmpBox } from "./buildBox";
import { buildHandlerBox, buildItemList, buildKeyedItems, buildTextItem } from "./buildMp4Tags";
import {
  buildVideoSample,
  type SeiUserData,
  VIDEO_CODECS,
  type VideoCodecName,
} from "./buildVideoSample";
import { buildXmp, type XmpProperties } from "./buildXmp";
import { type BytesLike, encodeUint16BE, encodeUint32BE, joinBytes } from "./joinBytes";
import { padBytes } from "./padBytes";

const TIMESCALE = 24_000;
const TRACK_ID = 1;

export interface Mp4Options {
  /** Null omits `ftyp`. */
  brand?: string | null;
  handlerType?: "vide" | "pict" | "soun" | "text";
  codecName?: VideoCodecName;
  width?: number;
  height?: number;
  isQuarterTurned?: boolean;
  /** The default is 2 seconds. */
  durationSec?: number;
  /** The default is 1. Every sample after the first is empty. */
  frameCount?: number;
  /** Seconds since 1904. */
  creationTime?: number;
  /** Moves the samples into this many fragments of one second. */
  fragmentCount?: number;
  /** iTunes items, such as `©too`. */
  tags?: Record<string, string>;
  /** Items with free-form names, such as `AIGC`. */
  keys?: Record<string, string>;
  sei?: SeiUserData;
  xmp?: XmpProperties;
  manifestStore?: Uint8Array;
  /** Further children of `moov`. */
  movieBoxes?: BytesLike[];
}

/** The `moov` box follows the media data, as a camera writes it, unless the file is fragmented. */
export function buildMp4(options: Mp4Options = {}): Uint8Array {
  const { brand = "isom", codecName = "H.264", fragmentCount = 0, xmp, manifestStore } = options;
  const head = joinBytes(
    brand ? buildBox("ftyp", brand, encodeUint32BE(0), brand) : [],
    manifestStore ? buildC2paBox(manifestStore) : [],
    xmp ? buildXmpBox(buildXmp(xmp)) : [],
  );
  const sample = buildVideoSample(codecName, options.sei);
  if (fragmentCount === 0) {
    const sampleRange = { offset: head.length + 8, length: sample.length };
    return joinBytes(head, buildBox("mdat", sample), buildMovieBox(options, sampleRange));
  }
  const fragments = Array.from({ length: fragmentCount }, (_, index) =>
    buildFragment(index, sample),
  );
  return joinBytes(head, buildMovieBox({ ...options, durationSec: 0 }), ...fragments);
}

/** Without `sample`, the sample table is empty and the movie declares fragments. */
export function buildMovieBox(options: Mp4Options, sample?: { offset: number; length: number }) {
  const { handlerType = "vide", durationSec = 2, tags, keys, movieBoxes = [] } = options;
  const { frameCount = 1, creationTime = 0 } = options;
  const timing = encodeIntegers(creationTime, 0, TIMESCALE, Math.round(durationSec * TIMESCALE));
  const sampleSizes = sample ? [sample.length, ...new Array(frameCount - 1).fill(0)] : [];
  const sampleTable = buildBox(
    "stbl",
    buildFullBox("stsd", encodeUint32BE(1), buildSampleEntry(options)),
    buildFullBox("stsz", encodeIntegers(0, sampleSizes.length, ...sampleSizes)),
    buildFullBox("stco", sample ? encodeIntegers(1, sample.offset) : encodeIntegers(0)),
  );
  const media = buildBox(
    "mdia",
    buildFullBox("mdhd", timing),
    buildHandlerBox(handlerType),
    buildBox("minf", sampleTable),
  );
  return buildBox(
    "moov",
    buildFullBox("mvhd", timing),
    buildBox("trak", buildTrackHeader(options), media),
    sample
      ? []
      : buildBox("mvex", buildFullBox("trex", encodeIntegers(TRACK_ID, 1, TIMESCALE, 0, 0))),
    tags
      ? buildItemList(...Object.entries(tags).map(([type, text]) => buildTextItem(type, text)))
      : [],
    keys ? buildBox("udta", buildFullBox("meta", buildKeyedItems(keys))) : [],
    ...movieBoxes,
  );
}

/** A `moof` box of one second and its `mdat`. */
export function buildFragment(fragmentIndex: number, sample: Uint8Array): Uint8Array {
  const dataOffsetAndSizeFlags = 0x201;
  const buildFragmentBox = (dataOffset: number) =>
    buildBox(
      "moof",
      buildFullBox("mfhd", encodeUint32BE(fragmentIndex + 1)),
      buildBox(
        "traf",
        buildFullBox("tfhd", encodeUint32BE(TRACK_ID)),
        buildFullBox("tfdt", encodeUint32BE(fragmentIndex * TIMESCALE)),
        buildBox("trun", encodeIntegers(dataOffsetAndSizeFlags, 1, dataOffset, sample.length)),
      ),
    );
  return joinBytes(buildFragmentBox(buildFragmentBox(0).length + 8), buildBox("mdat", sample));
}

function buildTrackHeader({ width = 640, height = 360, isQuarterTurned }: Mp4Options) {
  const firstMatrixRow = isQuarterTurned ? encodeIntegers(0, 0x10000) : encodeIntegers(0x10000, 0);
  return buildFullBox(
    "tkhd",
    padBytes(encodeIntegers(0, 0, TRACK_ID), 36),
    padBytes(firstMatrixRow, 36),
    encodeIntegers(width << 16, height << 16),
  );
}

function buildSampleEntry({ codecName = "H.264", width = 640, height = 360 }: Mp4Options) {
  const [entryType, configurationType] =
    codecName === "H.264" ? ["avc1", "avcC"] : ["hvc1", "hvcC"];
  return buildBox(
    entryType,
    padBytes(joinBytes(new Uint8Array(24), encodeUint16BE(width), encodeUint16BE(height)), 78),
    buildBox(configurationType, VIDEO_CODECS[codecName].configuration),
  );
}

function encodeIntegers(...values: number[]): number[] {
  return values.flatMap(encodeUint32BE);
}
