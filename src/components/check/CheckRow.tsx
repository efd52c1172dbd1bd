import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CheckSummary } from "../../checks/Check";
import { useIsCompact } from "../../hooks/useIsCompact";
import { describeTopFinding } from "../../i18n/descriptions/describeEvidence";
import { formatCheckName, formatSingleLine } from "../../i18n/formatting/fileText";
import { usePictureUri } from "../../store/useCheck";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Picture } from "../common/Picture";
import { MEDIA_ICONS } from "./appearance";
import { VerdictChip } from "./VerdictChip";

const THUMBNAIL_CLASSES = "h-[52px] w-[52px] rounded-thumbnail bg-surfaceElevated";

export interface CheckRowProps {
  check: CheckSummary;
  /** The time of the check, as the list words it. */
  detail: string;
  /** Set in selection mode. */
  isSelected?: boolean;
}

export function CheckRow({ check, detail, isSelected }: CheckRowProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const pictureUri = usePictureUri(check);
  const icons = MEDIA_ICONS[check.mediaType];
  const verdictChip = <VerdictChip verdict={check.verdict} />;

  return (
    <View className="min-h-row flex-row items-center gap-3 py-2">
      <View className={`items-center justify-center overflow-hidden ${THUMBNAIL_CLASSES}`}>
        <Picture
          uri={pictureUri}
          fallback={<Icon name={icons.filled} size={22} color="foregroundMuted" />}
        />
        {isSelected !== undefined && <SelectionIndicator isSelected={isSelected} />}
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="label" numberOfLines={2}>
          {describeTopFinding(t, check)}
        </AppText>
        <View className="flex-row items-center gap-1">
          <Icon name={icons.outline} size={13} color="foregroundMuted" />
          <AppText variant="caption" color="foregroundMuted" className="shrink-0">
            {`${detail} ·`}
          </AppText>
          <AppText
            variant="caption"
            color="foregroundMuted"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1"
          >
            {formatCheckName(t, check)}
          </AppText>
        </View>
        {check.note !== null && (
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
            {t("history.quotedNote", { note: formatSingleLine(check.note) })}
          </AppText>
        )}
        {isCompact && <View className="items-start pt-0.5">{verdictChip}</View>}
      </View>
      {!isCompact && verdictChip}
    </View>
  );
}

function SelectionIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  const colorClasses = isSelected ? "border-primary bg-primary" : "border-onOverlay bg-overlay";
  return (
    <View
      className={`absolute left-1 top-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 ${colorClasses}`}
    >
      {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

export function CheckRowSkeleton({ titleWidth = 150 }: { titleWidth?: number }): ReactNode {
  return (
    <View className="h-row flex-row items-center gap-3">
      <View className={THUMBNAIL_CLASSES} />
      <View className="gap-2">
        <View className="h-3.5 rounded-full bg-surfaceElevated" style={{ width: titleWidth }} />
        <View className="h-2.5 w-14 rounded-full bg-surfaceElevated" />
      </View>
    </View>
  );
}
