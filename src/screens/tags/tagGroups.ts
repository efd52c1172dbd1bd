import type { TFunction } from "i18next";

import { isLocationField } from "../../analysis/details/location";
import type { FileTag } from "../../analysis/details/readFileTags";
import { redactCoordinates } from "../../analysis/details/redactCoordinates";
import { truncateText } from "../../analysis/verdict/truncateEvidence";
import { formatSingleLine } from "../../i18n/formatting/fileText";

/** Bounds the cost of laying out and searching one value, which can have megabytes. */
const MAX_VALUE_LENGTH = 20_000;

export interface ListedTag extends FileTag {
  /** The tag's index in the file, which a search does not change. */
  id: number;
  isTruncated: boolean;
  searchText: string;
}

export interface TagGroup {
  title: string;
  tags: ListedTag[];
}

/** Groups `tags` by block, in the order of each block's first tag. */
export function groupTags(t: TFunction, tags: FileTag[]): TagGroup[] {
  const groupsByKey = new Map<string, TagGroup>();
  tags.forEach((tag, id) => {
    const groupKey = [tag.block, tag.pageNumber, tag.attachmentName].join("\0");
    const group = groupsByKey.get(groupKey) ?? { title: formatGroupTitle(t, tag), tags: [] };
    groupsByKey.set(groupKey, group);

    const value = truncateText(tag.value, MAX_VALUE_LENGTH);
    const searchText = `${group.title}\n${tag.key}\n${value}`.toLowerCase();
    group.tags.push({ ...tag, id, value, isTruncated: value !== tag.value, searchText });
  });
  return [...groupsByKey.values()];
}

function formatGroupTitle(t: TFunction, { block, pageNumber, attachmentName }: FileTag): string {
  const owner = pageNumber ? t("tags.page", { pageNumber }) : attachmentName;
  return formatSingleLine(owner ? `${owner} › ${block}` : block);
}

/** Keeps the tags whose group title, key or value has every word of `query`. */
export function filterTagGroups(groups: TagGroup[], query: string): TagGroup[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return groups;
  return filterTags(groups, ({ searchText }) => words.every((word) => searchText.includes(word)));
}

function filterTags(groups: TagGroup[], isKept: (tag: ListedTag) => boolean): TagGroup[] {
  return groups
    .map(({ title, tags }) => ({ title, tags: tags.filter(isKept) }))
    .filter(({ tags }) => tags.length > 0);
}

/** One line a tag, without the location. Text from the file cannot start a line of its own. */
export function formatTagGroups(groups: TagGroup[]): string {
  return filterTags(groups, (tag) => !isLocationField(tag))
    .flatMap(({ title, tags }) => tags.map(({ key, value }) => `${title} › ${key}: ${value}`))
    .map((line) => formatSingleLine(redactCoordinates(line)))
    .join("\n");
}
