import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CheckSummary } from "../../checks/Check";
import { useIsCompact } from "../../hooks/useIsCompact";
import { formatFileName } from "../../i18n/formatting/fileText";
import { usePictureUri } from "../../store/useCheck";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Picture } from "../common/Picture";
import { MEDIA_ICONS } from "./mediaIcons";
import { VerdictChip } from "./VerdictChip";

export interface CheckRowProps {
  check: CheckSummary;
  detail: string;
}

export function CheckRow({ check, detail }: CheckRowProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const pictureUri = usePictureUri(check);
  const icons = MEDIA_ICONS[check.mediaType];
  const verdictChip = <VerdictChip verdict={check.verdict} />;

  return (
    <View className="min-h-row flex-row items-center gap-3 py-2">
      <View className="h-[52px] w-[52px] items-center justify-center overflow-hidden rounded-thumbnail bg-surfaceElevated">
        <Picture
          uri={pictureUri}
          fallback={<Icon name={icons.filled} size={22} color="foregroundMuted" />}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {formatFileName(t, check.fileName)}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <View className="shrink flex-row items-center gap-1">
            <Icon name={icons.outline} size={13} color="foregroundMuted" />
            <AppText variant="caption" color="foregroundMuted" className="shrink">
              {detail}
            </AppText>
          </View>
          {isCompact && verdictChip}
        </View>
      </View>
      {!isCompact && verdictChip}
    </View>
  );
}
