import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { RelativeRect } from "../../analysis/Evidence";
import type { PixelRect } from "../../analysis/pixels/types";
import type { Check } from "../../checks/Check";
import { getCloseUpRegion, getPreviewAspectRatio } from "../../checks/pictureRegions";
import { MediaPlaceholder } from "../../components/check/MediaPlaceholder";
import { AppText } from "../../components/common/AppText";
import { Picture } from "../../components/common/Picture";
import { getPositionStyle, projectRegion } from "../../components/media/frameLayout";
import { useDeletionOnUnmount } from "../../hooks/useDeletionOnUnmount";
import { logFailure } from "../../services/logFailure";
import { THUMBNAIL_MAX_SIDE } from "../../services/ThumbnailService";
import { useApp } from "../../store/AppContext";
import { useOpenResult, usePictureUri } from "../../store/useCheck";
import type { ZoomTransform } from "./useZoom";

/** A bitmap of at most 38 MB. */
const LARGE_PREVIEW_MAX_SIDE = 3072;
/** By default expo-image decodes only as many pixels as scale 1 shows. */
const PICTURE_PROPS = { allowDownscaling: false, contentFit: "fill" } as const;
const MARK_MARGIN = 5;
const LABEL_HEIGHT = 24;

interface ZoomablePictureProps {
  check: Check;
  /** The position of the preview in the viewport at scale 1. */
  contentRect: PixelRect;
  transform: ZoomTransform;
  pictureRegion: RelativeRect | null;
  markRegion: RelativeRect | null;
}

/** Fills the viewport with the whole preview and the outlines of the selected finding. */
export function ZoomablePicture(props: ZoomablePictureProps): ReactNode {
  const { check, contentRect, transform, pictureRegion, markRegion } = props;
  const { t } = useTranslation();
  const { scale, offsetX, offsetY } = transform;
  const largeUri = useLargePreview(check);
  const closeUpRegion = getCloseUpRegion(check, getPreviewAspectRatio(check));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: "left top" }, zoomStyle]}>
        <View testID="zoomed-picture" style={getPositionStyle(contentRect)}>
          <Picture
            uri={usePictureUri(check)}
            {...PICTURE_PROPS}
            fallback={<MediaPlaceholder mediaType={check.mediaType} />}
          />
          <Picture uri={largeUri} {...PICTURE_PROPS} />
        </View>
        {closeUpRegion && !largeUri && (
          <View style={getPositionStyle(projectRegion(closeUpRegion, contentRect))}>
            <Picture uri={check.previewDetails?.closeUpUri ?? null} {...PICTURE_PROPS} />
          </View>
        )}
      </Animated.View>
      {pictureRegion && (
        <Outline
          rect={projectRegion(pictureRegion, contentRect)}
          margin={0}
          transform={transform}
          label={t("viewer.examinedPicture")}
        />
      )}
      {markRegion && (
        <Outline
          rect={projectRegion(markRegion, contentRect)}
          margin={MARK_MARGIN}
          transform={transform}
        />
      )}
    </>
  );
}

interface OutlineProps {
  rect: PixelRect;
  margin: number;
  transform: ZoomTransform;
  label?: string;
}

/** Follows the zoom without being scaled, so its line and its label keep their size. */
function Outline({ rect, margin, transform, label }: OutlineProps): ReactNode {
  const { scale, offsetX, offsetY } = transform;
  const positionStyle = useAnimatedStyle(() => ({
    left: offsetX.get() + rect.x * scale.get() - margin,
    top: offsetY.get() + rect.y * scale.get() - margin,
    width: rect.width * scale.get() + 2 * margin,
    height: rect.height * scale.get() + 2 * margin,
  }));
  const labelPosition =
    rect.y < LABEL_HEIGHT ? "top-0 rounded-br-badge" : "bottom-full rounded-t-badge";

  return (
    <Animated.View style={[{ position: "absolute", pointerEvents: "none" }, positionStyle]}>
      <View className={`flex-1 border-2 border-primary ${label ? "" : "rounded-badge"}`} />
      {label !== undefined && (
        <View className={`absolute left-0 bg-primary px-2 py-1 ${labelPosition}`}>
          <AppText variant="badge" color="onPrimary">
            {label}
          </AppText>
        </View>
      )}
    </Animated.View>
  );
}

/** While the app has the file, draws an image at a size that stays sharp under zoom. */
function useLargePreview({ id, mediaType, width = 0, height = 0 }: Check): string | null {
  const { thumbnails } = useApp().services;
  const deleteOnUnmount = useDeletionOnUnmount();
  const fileUri = useOpenResult(id)?.file.uri;
  const [largeUri, setLargeUri] = useState<string | null>(null);
  const hasMoreDetail = mediaType === "image" && Math.max(width, height) > THUMBNAIL_MAX_SIDE;

  const showPreview = useEffectEvent((uri: string) => {
    deleteOnUnmount(uri);
    setLargeUri(uri);
  });

  useEffect(() => {
    if (!fileUri || !hasMoreDetail) return;
    thumbnails
      .createImagePreview(fileUri, LARGE_PREVIEW_MAX_SIDE)
      .then((uri) => showPreview(uri), logFailure("Creating the large preview"));
  }, [fileUri, hasMoreDetail, thumbnails]);

  return largeUri;
}
