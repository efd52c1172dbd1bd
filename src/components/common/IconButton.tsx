import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

export interface IconButtonProps {
  icon: IconName;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, isBusy = false, onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="items-center justify-center rounded-full bg-surface"
    >
      {isBusy ? <Spinner /> : <Icon name={icon} />}
    </Touchable>
  );
}
