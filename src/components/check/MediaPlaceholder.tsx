import type { ReactNode } from "react";
import { View } from "react-native";

import type { MediaType } from "../../analysis/MediaMetadata";
import { Icon } from "../common/Icon";
import { Stripes } from "../common/Stripes";
import { MEDIA_ICONS } from "./appearance";

/** Fills a picture frame for a file that has no picture. */
export function MediaPlaceholder({ mediaType }: { mediaType: MediaType }): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <Stripes />
      <Icon name={MEDIA_ICONS[mediaType].filled} size={56} color="foregroundMuted" />
    </View>
  );
}
