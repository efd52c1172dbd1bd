import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCopyText } from "../../hooks/useCopyText";
import { formatSingleLine, revealControlCharacters } from "../../i18n/formatting/fileText";
import { AppText, MonospaceText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";
import { Touchable } from "./Touchable";

const COLLAPSED_LINE_COUNT = 4;
const MAX_SHORT_VALUE_LENGTH = 160;
/** More than fits COLLAPSED_LINE_COUNT lines on a tablet. The platform lays out all that it gets. */
const COLLAPSED_LENGTH = 400;

interface RawValueProps {
  field: string;
  /** Empty if the file lacks the field. */
  value: string;
  isTruncated?: boolean;
}

/** A field and its value as the file has them. A tap copies the value. */
export function RawValue({ field, value, isTruncated = false }: RawValueProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const fieldName = formatSingleLine(field);
  const isLong = value.length > MAX_SHORT_VALUE_LENGTH;
  const isCollapsed = isLong && !isExpanded;

  if (value === "") {
    return (
      <View accessible className="rounded-thumbnail bg-surfaceInset px-3 py-2.5">
        <MonospaceText color="foregroundMuted">{fieldName}</MonospaceText>
        <MonospaceText>{t("report.missingValue")}</MonospaceText>
      </View>
    );
  }

  return (
    <View className="rounded-thumbnail bg-surfaceInset">
      <Touchable
        label={t("report.copyValue", { field: fieldName })}
        accessibilityHint={value.slice(0, MAX_SHORT_VALUE_LENGTH)}
        onPress={() => copyText(value, isTruncated ? t("report.copiedStart") : undefined)}
        className="px-3 py-2.5"
      >
        <View className="flex-row gap-2">
          <MonospaceText color="foregroundMuted" className="flex-1">
            {fieldName}
          </MonospaceText>
          <Icon name="copy-outline" size={14} color="foregroundMuted" />
        </View>
        <MonospaceText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {revealControlCharacters(isCollapsed ? value.slice(0, COLLAPSED_LENGTH) : value)}
        </MonospaceText>
      </Touchable>
      {isTruncated && (
        <AppText variant="caption" color="foregroundMuted" className="px-3 pb-2.5">
          {t("report.truncatedValue")}
        </AppText>
      )}
      {isLong && (
        <View className="border-t border-divider">
          <TextButton
            label={t(isExpanded ? "report.showLess" : "report.showMore")}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}
