import type { ReactNode } from "react";

import type { ColorName } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isBusy?: boolean;
}

export function TextButton(props: TextButtonProps): ReactNode {
  const { label, onPress, icon, color = "link", isBusy = false } = props;
  return (
    <Touchable
      label={label}
      disabled={isBusy}
      onPress={onPress}
      className="shrink flex-row items-center justify-center gap-1.5"
    >
      {isBusy ? <Spinner /> : icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionStrong" color={color} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
