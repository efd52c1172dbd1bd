import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon, type IconName } from "../../components/common/Icon";
import { Picture } from "../../components/common/Picture";
import { Touchable } from "../../components/common/Touchable";

interface FileTileProps {
  label: string;
  pictureUri: string | null;
  /** The name and the icon stand in for a missing picture. */
  fileName: string;
  icon: IconName;
  onPress: () => void;
  /** Badges, which position themselves. */
  children?: ReactNode;
}

export function FileTile({
  label,
  pictureUri,
  fileName,
  icon,
  onPress,
  children,
}: FileTileProps): ReactNode {
  const fallback = (
    <View className="absolute inset-0 justify-between p-2">
      <AppText
        variant="badge"
        color="foregroundSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {fileName}
      </AppText>
      <View className="items-end">
        <Icon name={icon} size={18} color="foregroundMuted" />
      </View>
    </View>
  );

  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="aspect-square overflow-hidden rounded-thumbnail bg-surfaceElevated"
    >
      <Picture uri={pictureUri} fallback={fallback} />
      {children}
    </Touchable>
  );
}
