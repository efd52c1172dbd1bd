import { FormatError } from "../../errors";
import { MAX_NESTING_DEPTH } from "../../limits";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields } from "../../metadata/mediaTags/createTagFields";
import { ELEMENT_IDS } from "./elementIds";
import type { MasterElement } from "./MasterElement";

export const MATROSKA_BLOCK = "Matroska";

export function listInfoFields(info: MasterElement): MetadataField[] {
  return [
    ...createTagFields(MATROSKA_BLOCK, "Title", info.getText(ELEMENT_IDS.title)),
    ...createTagFields(MATROSKA_BLOCK, "WritingApp", info.getText(ELEMENT_IDS.writingApp)),
    ...createTagFields(MATROSKA_BLOCK, "MuxingApp", info.getText(ELEMENT_IDS.muxingApp)),
  ];
}

export function listTagFields(tags: MasterElement): MetadataField[] {
  return tags.listMasters(ELEMENT_IDS.tag).flatMap((tag) => listSimpleTagFields(tag, 0));
}

function listSimpleTagFields(parent: MasterElement, depth: number): MetadataField[] {
  if (depth > MAX_NESTING_DEPTH) {
    throw new FormatError(`SimpleTag depth ${depth} exceeds limit ${MAX_NESTING_DEPTH}`);
  }
  return parent.listMasters(ELEMENT_IDS.simpleTag).flatMap((simpleTag) => {
    const name = simpleTag.getText(ELEMENT_IDS.tagName);
    const fields = createTagFields(MATROSKA_BLOCK, name, simpleTag.getText(ELEMENT_IDS.tagString));
    return fields.concat(listSimpleTagFields(simpleTag, depth + 1));
  });
}
