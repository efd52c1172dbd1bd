import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppTextInput } from "./AppTextInput";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-button bg-surface pl-3.5">
      <Icon name="search" size={18} color="foregroundMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-touchTarget min-w-0 flex-1 py-2"
      />
      {value !== "" && (
        <Touchable
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
          className="items-center justify-center"
        >
          <Icon name="close-circle" size={18} color="foregroundMuted" />
        </Touchable>
      )}
    </View>
  );
}
