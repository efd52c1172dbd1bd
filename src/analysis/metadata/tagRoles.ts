import type { FieldRole } from "../MediaMetadata";

/**
 * Space-separated tag names in lower case. A role lists, in order: free-form names (Vorbis,
 * Matroska, APE, TXXX, QuickTime keys), ID3v2 frames, RIFF chunks, then MP4 and 3GP boxes.
 */
const TAG_NAMES_BY_ROLE: [FieldRole, string[]][] = [
  [
    "software",
    [
      "software encoder encoded_by encoded-by encodedby encodingtool vendor muxingapp writingapp",
      "tsse tss tenc ten",
      "isft originator",
      "©too ©swr ©enc",
    ],
  ],
  ["cameraMake", ["make manufacturer", "©mak"]],
  ["cameraModel", ["model", "©mod"]],
  [
    "creator",
    [
      "artist albumartist album_artist author composer performer",
      "tpe1 tp1 tpe2 tp2 tcom tcm",
      "iart imus",
      "©art aart ©wrt ©com ©aut auth perf",
    ],
  ],
  ["credit", ["copyright publisher organization", "tcop tcr tpub tpb", "icop", "cprt ©cpy ©pub"]],
  [
    "title",
    [
      "title album genre keywords lyrics unsyncedlyrics",
      "tit1 tt1 tit2 tt2 tit3 tt3 talb tal tcon tco uslt ult",
      "inam iprd ignr ikey",
      "©nam ©alb ©gen ©lyr keyw titl albm",
    ],
  ],
  [
    "comment",
    ["comment comments description", "comm com", "icmt", "©cmt ©des ©inf desc ldes dscp"],
  ],
  [
    "url",
    [
      "url website www",
      "woas was woaf waf woar war wpub wpb wcom wcm wcop wcp wors wpay wxxx wxx",
      "©url purl",
    ],
  ],
];

const ROLE_BY_TAG_NAME = new Map(
  TAG_NAMES_BY_ROLE.flatMap(([role, nameGroups]) =>
    nameGroups.flatMap((names) => names.split(" ")).map((name) => [name, role] as const),
  ),
);

const SOURCE_TYPE_NAME_PATTERN = /digital[ _-]?source[ _-]?type$/i;

/** Writers copy the IPTC property into tags, with or without a prefix and word separators. */
export function isSourceTypeName(tagName: string): boolean {
  return SOURCE_TYPE_NAME_PATTERN.test(tagName);
}

/** A reverse-DNS name, such as `com.apple.quicktime.software`, has the role of its last part. */
export function getTagRole(tagName: string): FieldRole {
  const localName = tagName.slice(tagName.lastIndexOf(".") + 1);
  return (
    ROLE_BY_TAG_NAME.get(localName.toLowerCase()) ??
    (isSourceTypeName(tagName) ? "sourceType" : "other")
  );
}
