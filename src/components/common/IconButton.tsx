import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="items-center justify-center rounded-full bg-surface"
    >
      <Icon name={icon} />
    </Touchable>
  );
}
