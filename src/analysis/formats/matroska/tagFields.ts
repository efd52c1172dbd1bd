import { assertEntryCount, MAX_NESTING_DEPTH } from "../../limits";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields } from "../../metadata/fields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { ELEMENT_IDS, MasterElement } from "./elements";

export const MATROSKA_BLOCK = "Matroska";

export function listInfoFields(info: MasterElement): MetadataField[] {
  return [
    ...createTagFields(MATROSKA_BLOCK, "Title", info.getText(ELEMENT_IDS.title)),
    ...createTagFields(MATROSKA_BLOCK, "WritingApp", info.getText(ELEMENT_IDS.writingApp)),
    ...createTagFields(MATROSKA_BLOCK, "MuxingApp", info.getText(ELEMENT_IDS.muxingApp)),
  ];
}

export function collectTags(tags: MasterElement, collector: MetadataCollector): void {
  let simpleTagCount = 0;

  function collectSimpleTags(parent: MasterElement, depth: number): void {
    if (depth > MAX_NESTING_DEPTH) return collector.skipPart(MATROSKA_BLOCK, "too_many");
    for (const bytes of parent.listBytes(ELEMENT_IDS.simpleTag)) {
      assertEntryCount(++simpleTagCount, "SimpleTag");
      const simpleTag = new MasterElement(bytes);
      const name = simpleTag.getText(ELEMENT_IDS.tagName);
      const text = simpleTag.getText(ELEMENT_IDS.tagString);
      collector.addFields(MATROSKA_BLOCK, createTagFields(MATROSKA_BLOCK, name, text));
      collectSimpleTags(simpleTag, depth + 1);
    }
  }

  for (const bytes of tags.listBytes(ELEMENT_IDS.tag)) {
    collectSimpleTags(new MasterElement(bytes), 0);
  }
}

/** Returns the seconds of the `DURATION` tag that muxers write for each track. */
export function findTrackDuration(tags: MasterElement, trackUid: number): number | undefined {
  const text = tags
    .listMasters(ELEMENT_IDS.tag)
    .filter(
      (tag) => tag.getMaster(ELEMENT_IDS.targets).getUnsigned(ELEMENT_IDS.tagTrackUid) === trackUid,
    )
    .flatMap((tag) => tag.listMasters(ELEMENT_IDS.simpleTag))
    .find((simpleTag) => simpleTag.getText(ELEMENT_IDS.tagName) === "DURATION")
    ?.getText(ELEMENT_IDS.tagString);
  return text?.split(":", 3).reduce((durationSec, part) => durationSec * 60 + Number(part), 0);
}
