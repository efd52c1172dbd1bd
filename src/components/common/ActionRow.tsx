import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { TextBlock } from "./TextBlock";
import { Touchable } from "./Touchable";

interface ActionRowProps {
  icon: IconName;
  title: string;
  body?: string;
  maxBodyLineCount?: number;
  /** Shows a padlock instead of the chevron. */
  isLocked?: boolean;
  isBusy?: boolean;
  /** Absent for advice that the user follows outside the app. */
  onPress?: () => void;
}

/** A row of a Card that names something to do. */
export function ActionRow(props: ActionRowProps): ReactNode {
  const { icon, title, body, maxBodyLineCount, isLocked = false, isBusy = false, onPress } = props;
  const { t } = useTranslation();
  const accessoryIcon = isLocked ? "lock-closed" : "chevron-forward";

  const row = (
    <View accessible={!onPress} className="flex-row items-center gap-3 py-3">
      <Icon name={icon} size={22} color="link" />
      <TextBlock title={title} body={body} maxBodyLineCount={maxBodyLineCount} />
      {isBusy && <Spinner />}
      {onPress && !isBusy && <Icon name={accessoryIcon} size={16} color="foregroundMuted" />}
    </View>
  );
  if (!onPress) return row;

  return (
    <Touchable
      label={title}
      accessibilityHint={isLocked ? t("common.needsPremium") : body}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    >
      {row}
    </Touchable>
  );
}
