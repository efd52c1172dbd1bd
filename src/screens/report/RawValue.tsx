import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View, type TextStyle } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { TextButton } from "../../components/common/TextButton";
import { Touchable } from "../../components/common/Touchable";
import { formatSingleLine, revealControlCharacters } from "../../i18n/formatting/fileText";
import { showFailure, showToast } from "../../store/showToast";

const COLLAPSED_LINE_COUNT = 4;
const MAX_SHORT_VALUE_LENGTH = 160;

const MONOSPACE_STYLE: TextStyle = {
  fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
  fontSize: 12,
};

/** A field and its value as the file has them. A tap copies the value. */
export function RawValue({ field, value }: { field: string; value: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = value.length > MAX_SHORT_VALUE_LENGTH;
  const fieldName = formatSingleLine(field);

  function copyValue(): void {
    setStringAsync(value).then(
      () => showToast("success", t("report.copied")),
      showFailure(t("report.copyFailed")),
    );
  }

  return (
    <View className="rounded-thumbnail bg-surfaceInset">
      <Touchable
        label={t("report.copyValue", { field: fieldName })}
        accessibilityHint={value.slice(0, MAX_SHORT_VALUE_LENGTH)}
        onPress={copyValue}
        className="px-3 py-2.5"
      >
        <View className="flex-row gap-2">
          <AppText
            variant="caption"
            color="foregroundMuted"
            className="flex-1"
            style={MONOSPACE_STYLE}
          >
            {fieldName}
          </AppText>
          <Icon name="copy-outline" size={14} color="foregroundMuted" />
        </View>
        <AppText
          variant="caption"
          numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          style={MONOSPACE_STYLE}
        >
          {revealControlCharacters(value) || t("report.missingValue")}
        </AppText>
      </Touchable>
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
