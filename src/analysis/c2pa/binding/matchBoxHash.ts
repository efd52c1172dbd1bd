import type { ByteRange } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { NamedBox } from "../../MediaMetadata";
import { requireUint, toArray, toRecords, type UnknownRecord } from "../encoding/values";
import { type Asset, isMetadataBox, matchSegments, STORE_BOX_NAME } from "./Asset";
import { createRange, getEndOffset, readExclusion, subtractRanges } from "./ranges";

const PNG_SIGNATURE_BOX_NAME = "PNGh";
const TRAILER_BOX_NAME = "c2pa.after";

/** Checks `c2pa.hash.boxes`, which names every box of the file in order and hashes runs of them. */
export async function matchBoxHash(binding: UnknownRecord, asset: Asset): Promise<boolean> {
  const entries = toRecords(binding.boxes);
  const names = entries.flatMap((entry) => toArray(entry.names));
  if (names.length === 0) throw new FormatError(`${entries.length} box hash entries have no names`);
  if (!asset.listBoxes) throw new FormatError(`Format ${asset.format} has no box hash`);

  const { size } = asset.source;
  const boxes = selectHashedBoxes(await asset.listBoxes(size), names, size);
  if (boxes.length !== names.length || boxes.some((box, index) => box.name !== names[index])) {
    return false;
  }
  const unhashedRuns: NamedBox[][] = [];
  let boxIndex = 0;
  for (const entry of entries) {
    const run = boxes.slice(boxIndex, boxIndex + toArray(entry.names).length);
    boxIndex += run.length;
    unhashedRuns.push(entry.excluded === true ? run : listPartlyHashedBoxes(run, entry));
    if (entry.excluded === true || run.every((box) => box.name === STORE_BOX_NAME)) continue;
    const expected = { alg: entry.alg ?? binding.alg, hash: entry.hash };
    if (!(await matchSegments(asset, listHashedRanges(run, entry), expected))) return false;
  }
  const box = unhashedRuns
    .flat()
    .find((box) => !isMetadataBox(box) && box.name !== TRAILER_BOX_NAME);
  if (box) throw new FormatError(`Box ${box.name} at offset ${box.offset} is not hashed`);
  return true;
}

/** Drops the PNG signature if `names` omits it, and makes one box of all bytes after the image. */
function selectHashedBoxes(fileBoxes: NamedBox[], names: unknown[], fileSize: number): NamedBox[] {
  const boxes = fileBoxes
    .filter((box) => box.name !== PNG_SIGNATURE_BOX_NAME || names[0] === PNG_SIGNATURE_BOX_NAME)
    .slice(0, names.includes(TRAILER_BOX_NAME) ? names.length - 1 : undefined);
  const lastBox = boxes[boxes.length - 1];
  const trailer = createRange(lastBox ? getEndOffset(lastBox) : 0, fileSize);
  return trailer.length > 0 ? [...boxes, { ...trailer, name: TRAILER_BOX_NAME }] : boxes;
}

function listPartlyHashedBoxes(run: NamedBox[], entry: UnknownRecord): NamedBox[] {
  return toRecords(entry.exclusions).map((exclusion) => getExcludedBox(run, exclusion));
}

function getExcludedBox(run: NamedBox[], exclusion: UnknownRecord): NamedBox {
  return getBox(run, requireUint(exclusion.boxIndex ?? 0, "boxIndex"));
}

function listHashedRanges(run: NamedBox[], entry: UnknownRecord): ByteRange[] {
  const exclusions = toRecords(entry.exclusions).map((exclusion) => {
    const box = getExcludedBox(run, exclusion);
    const { offset, length } = readExclusion(exclusion);
    return { offset: box.offset + offset, length };
  });
  const range = createRange(getBox(run, 0).offset, getEndOffset(getBox(run, run.length - 1)));
  return subtractRanges(range, exclusions);
}

function getBox(run: NamedBox[], index: number): NamedBox {
  const box = run[index];
  if (!box) throw new FormatError(`Box index ${index} exceeds the name count ${run.length}`);
  return box;
}
