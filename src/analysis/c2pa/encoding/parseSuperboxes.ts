import { ByteReader } from "../../bytes/ByteReader";
import { decodeUtf8 } from "../../bytes/text";
import { FormatError, tryParse } from "../../errors";
import { type Box, parseBoxes } from "../../formats/isobmff/boxes";
import type { Budget } from "../../limits";

const TYPE_LENGTH = 4;
const UUID_LENGTH = 16;
const HAS_LABEL_TOGGLE = 0x02;

/** A JUMBF `jumb` box. */
export interface Superbox {
  /** The first four bytes of the type UUID, which C2PA spells in ASCII: `c2ma`, `c2as`. */
  type: string;
  label: string;
  /** The bytes after the box header, which is what a hashed URI covers. */
  data: Uint8Array;
  /** The boxes after the description box. */
  children: Box[];
}

/** Parses the superboxes among `boxes` and skips the malformed ones. */
export function parseSuperboxes(boxes: Box[], budget: Budget): Superbox[] {
  return boxes.flatMap(({ type, data }) => {
    const superbox = type === "jumb" ? tryParse(() => parseSuperbox(data)) : null;
    budget.consume(1 + (superbox?.children.length ?? 0));
    return superbox ?? [];
  });
}

function parseSuperbox(data: Uint8Array): Superbox {
  const [description, ...children] = parseBoxes(data);
  if (description?.type !== "jumd") {
    throw new FormatError(`JUMBF superbox starts with box ${description?.type}, expected jumd`);
  }
  const reader = new ByteReader(description.data);
  const type = reader.readAscii(TYPE_LENGTH);
  reader.skipBytes(UUID_LENGTH - TYPE_LENGTH);
  const hasLabel = (reader.readUint8() & HAS_LABEL_TOGGLE) !== 0;
  const label = hasLabel ? decodeUtf8(reader.readNullTerminatedBytes()) : "";
  return { type, label, data, children };
}
