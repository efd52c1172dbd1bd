import type { MediaType } from "../../analysis/MediaMetadata";
import type { IconName } from "../common/Icon";

export const MEDIA_ICONS: Record<MediaType, { filled: IconName; outline: IconName }> = {
  image: { filled: "image", outline: "image-outline" },
  video: { filled: "videocam", outline: "videocam-outline" },
  audio: { filled: "musical-notes", outline: "volume-medium-outline" },
  pdf: { filled: "document-text", outline: "document-outline" },
};
