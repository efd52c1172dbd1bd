import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Check } from "../../checks/Check";
import { formatCheckName } from "../../i18n/formatting/fileText";
import { radii } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { MEDIA_ICONS } from "./appearance";

/** Positions itself in the top left corner of a picture frame. */
export function FileNameLabel({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute left-3.5 top-3 max-w-[85%] overflow-hidden rounded-media">
      <BlurView tint="dark" style={[StyleSheet.absoluteFill, { borderRadius: radii.media }]} />
      <View className="flex-row items-center gap-1.5 bg-overlay px-2.5 py-[5px]">
        <Icon name={MEDIA_ICONS[check.mediaType].outline} size={13} color="onOverlay" />
        <AppText
          variant="badge"
          color="onOverlay"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="shrink"
        >
          {formatCheckName(t, check)}
        </AppText>
      </View>
    </View>
  );
}
