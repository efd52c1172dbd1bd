import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Coordinates } from "../../analysis/details/location";
import { AppText, MonospaceText, SectionTitle } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { RawValue } from "../../components/common/RawValue";
import { Touchable } from "../../components/common/Touchable";
import { Column } from "../../components/layout/Column";
import { useCopyText } from "../../hooks/useCopyText";
import { formatSingleLine } from "../../i18n/formatting/fileText";
import { sizes } from "../../styles/tokens";
import type { ListedTag, TagGroup } from "./tagGroups";

const MAX_INLINE_VALUE_LENGTH = 80;
/** About 10 cm. */
const COORDINATE_DIGIT_COUNT = 6;

type ListItem =
  | { type: "title"; key: string; title: string }
  | { type: "tag"; key: string; tag: ListedTag; isFirst: boolean; isLast: boolean };

interface TagListProps {
  groups: TagGroup[];
  /** Shown above the groups. */
  coordinates: Coordinates | null;
}

/**
 * Draws each group as a card. It is virtualised, because an XMP history has thousands of tags, and
 * memoised, so that a keystroke renders only the search field.
 */
export const TagList = memo(function TagList({ groups, coordinates }: TagListProps): ReactNode {
  const items = useMemo(() => groups.flatMap(listGroupItems), [groups]);
  const paddingBottom = useSafeAreaInsets().bottom + sizes.screenMargin;
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [items]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderListItem}
      ListHeaderComponent={coordinates && <LocationCard {...coordinates} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
});

function listGroupItems({ title, tags }: TagGroup): ListItem[] {
  const tagItems = tags.map((tag, index): ListItem => {
    const position = { isFirst: index === 0, isLast: index === tags.length - 1 };
    return { type: "tag", key: `tag ${tag.id}`, tag, ...position };
  });
  return [
    { type: "title", key: `title ${title}`, title: `${title} · ${tags.length}` },
    ...tagItems,
  ];
}

function renderListItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === "title") {
    return (
      <Column className="pt-4">
        <SectionTitle title={item.title} />
      </Column>
    );
  }
  const { tag, isFirst, isLast } = item;
  return (
    <Column>
      <View
        className={`bg-surface px-4 ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}
      >
        <View className={`border-divider ${isFirst ? "" : "border-t"}`}>
          {tag.value.length > MAX_INLINE_VALUE_LENGTH ? (
            <View className="py-4">
              <RawValue
                key={tag.id}
                field={tag.key}
                value={tag.value}
                isTruncated={tag.isTruncated}
              />
            </View>
          ) : (
            <TagRow name={tag.key} value={tag.value} />
          )}
        </View>
      </View>
    </Column>
  );
}

/** A tap copies `value`. */
function TagRow({ name, value }: { name: string; value: string }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const field = formatSingleLine(name);
  return (
    <Touchable
      label={t("report.copyValue", { field })}
      accessibilityHint={value}
      onPress={() => copyText(value)}
      className="flex-row flex-wrap items-center justify-between gap-x-4 py-[13px]"
    >
      <AppText color="foregroundMuted" className="max-w-full shrink">
        {field}
      </AppText>
      <MonospaceText className="max-w-full shrink">{formatSingleLine(value)}</MonospaceText>
    </Touchable>
  );
}

/** Shows the coordinates in the notation that map apps accept. */
function LocationCard({ latitude, longitude }: Coordinates): ReactNode {
  const { t } = useTranslation();
  const angles = [latitude, longitude].map((angle) => angle.toFixed(COORDINATE_DIGIT_COUNT));
  return (
    <Column className="pt-3">
      <Card>
        <TagRow name={t("details.location")} value={angles.join(", ")} />
      </Card>
    </Column>
  );
}
