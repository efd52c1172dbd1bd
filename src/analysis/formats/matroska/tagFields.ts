import { assertEntryCount } from "../../assertEntryCount";
import { FormatError } from "../../errors";
import { MAX_NESTING_DEPTH } from "../../limits";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields } from "../../metadata/mediaTags/createTagFields";
import { ELEMENT_IDS } from "./elementIds";
import { MasterElement } from "./MasterElement";

export const MATROSKA_BLOCK = "Matroska";

export function listInfoFields(info: MasterElement): MetadataField[] {
  return [
    ...createTagFields(MATROSKA_BLOCK, "Title", info.getText(ELEMENT_IDS.title)),
    ...createTagFields(MATROSKA_BLOCK, "WritingApp", info.getText(ELEMENT_IDS.writingApp)),
    ...createTagFields(MATROSKA_BLOCK, "MuxingApp", info.getText(ELEMENT_IDS.muxingApp)),
  ];
}

export function listTagFields(tags: MasterElement): MetadataField[] {
  const fields: MetadataField[] = [];
  let simpleTagCount = 0;

  function addSimpleTags(parent: MasterElement, depth: number): void {
    if (depth > MAX_NESTING_DEPTH) {
      throw new FormatError(`SimpleTag depth ${depth} exceeds limit ${MAX_NESTING_DEPTH}`);
    }
    for (const bytes of parent.listBytes(ELEMENT_IDS.simpleTag)) {
      assertEntryCount(++simpleTagCount, "SimpleTag");
      const simpleTag = new MasterElement(bytes);
      const name = simpleTag.getText(ELEMENT_IDS.tagName);
      const text = simpleTag.getText(ELEMENT_IDS.tagString);
      fields.push(...createTagFields(MATROSKA_BLOCK, name, text));
      addSimpleTags(simpleTag, depth + 1);
    }
  }

  for (const bytes of tags.listBytes(ELEMENT_IDS.tag)) addSimpleTags(new MasterElement(bytes), 0);
  return fields;
}
