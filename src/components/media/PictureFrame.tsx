import { useState, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import type { RelativeRect } from "../../analysis/Evidence";
import { getBounds } from "../../analysis/pixels/geometry";
import type { PixelRect, PixelSize } from "../../analysis/pixels/types";
import type { Check } from "../../checks/Check";
import {
  getCloseUpRegion,
  getPictureAspectRatio,
  getPictureRegion,
  getPreviewAspectRatio,
  WHOLE_REGION,
} from "../../checks/pictureRegions";
import { usePictureUri } from "../../store/useCheck";
import { CLOSE_UP_SHADOW } from "../../styles/tokens";
import { MEDIA_ICONS } from "../check/appearance";
import { MediaPlaceholder } from "../check/MediaPlaceholder";
import { Icon } from "../common/Icon";
import { Picture, type PictureProps } from "../common/Picture";
import {
  fitRect,
  getCloseUpRect,
  getMarkOutline,
  getPositionStyle,
  hasOverlap,
} from "./frameLayout";

const BACKDROP_BLUR_RADIUS = 24;
/** A blur fades at its edges, so the backdrop extends beyond the frame. */
const BACKDROP_SCALE = 1.25;
/** The radius of a corner that holds the mark. */
const MARK_CORNER_RADIUS = 8;
/** Hides the line of surrounding colour that resampling leaves at the edge of a region. */
const CROP_INSET = 1.5;

interface PictureFrameProps extends PixelSize {
  check: Check;
  cornerRadius?: number;
  /** Shows the placeholder even if the check has a picture. */
  isPictureHidden?: boolean;
}

/** The whole picture over a blurred copy, with its mark outlined and enlarged. */
export function PictureFrame(props: PictureFrameProps): ReactNode {
  const { check, width, height, cornerRadius = 0, isPictureHidden } = props;
  const uri = usePictureUri(check);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const frame = { width, height };

  if (!uri || uri === failedUri || isPictureHidden) {
    return (
      <View
        className="overflow-hidden bg-surfaceElevated"
        style={{ ...frame, borderRadius: cornerRadius }}
      >
        <MediaPlaceholder mediaType={check.mediaType} />
      </View>
    );
  }

  const region = getPictureRegion(check) ?? WHOLE_REGION;
  const aspectRatio = getPictureAspectRatio(check);
  const pictureRect = fitRect(aspectRatio, frame, "contain");
  const hasMargins = pictureRect.x + pictureRect.y >= 1;
  const outline = getMarkOutline(check, frame);

  return (
    <View
      className={`overflow-hidden ${hasMargins ? "bg-pictureBackdrop" : "bg-surfaceElevated"}`}
      style={{ ...frame, ...getCornerRadii(frame, cornerRadius, outline) }}
    >
      {hasMargins && (
        <View
          className="absolute inset-0 opacity-60"
          style={{ transform: [{ scale: BACKDROP_SCALE }] }}
        >
          <PictureCrop
            uri={uri}
            region={region}
            rect={fitRect(aspectRatio, frame, "cover")}
            blurRadius={BACKDROP_BLUR_RADIUS}
          />
        </View>
      )}
      <PictureCrop
        uri={uri}
        region={region}
        rect={hasMargins ? pictureRect : getBounds(frame)}
        onError={() => setFailedUri(uri)}
      />
      {outline && (
        <View
          testID="mark-outline"
          className="rounded-badge border-2 border-primary"
          style={getPositionStyle(outline)}
        />
      )}
      {outline && <MarkCloseUp check={check} rect={getCloseUpRect(check, outline, frame)} />}
    </View>
  );
}

/** A square from the centre of the picture. */
export function PictureThumbnail({ check, size }: { check: Check; size: number }): ReactNode {
  const frame = { width: size, height: size };
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-thumbnail bg-surfaceElevated"
      style={frame}
    >
      <Icon name={MEDIA_ICONS[check.mediaType].filled} size={size * 0.4} color="foregroundMuted" />
      <PictureCrop
        uri={usePictureUri(check)}
        region={getPictureRegion(check) ?? WHOLE_REGION}
        rect={fitRect(getPictureAspectRatio(check), frame, "cover")}
      />
    </View>
  );
}

/** Enlarges the preview if the check has no stored close-up. */
function MarkCloseUp({ check, rect }: { check: Check; rect: PixelRect }): ReactNode {
  const uri = usePictureUri(check);
  const region = getCloseUpRegion(check, getPreviewAspectRatio(check));
  return (
    <View
      testID="mark-close-up"
      className="rounded-card"
      style={{ ...getPositionStyle(rect), boxShadow: CLOSE_UP_SHADOW }}
    >
      <View className="flex-1 overflow-hidden rounded-card">
        <Picture
          uri={check.previewDetails?.closeUpUri ?? null}
          fallback={region && <PictureCrop uri={uri} region={region} rect={getBounds(rect)} />}
        />
      </View>
      <View className="absolute inset-0 rounded-card border-[3px] border-primary" />
    </View>
  );
}

interface PictureCropProps extends PictureProps {
  region: RelativeRect;
  rect: PixelRect;
}

/** Draws `region` of the image into `rect` of the parent. */
function PictureCrop({ region, rect, ...pictureProps }: PictureCropProps): ReactNode {
  const inset = region.width < 1 || region.height < 1 ? CROP_INSET : 0;
  const width = (rect.width + 2 * inset) / region.width;
  const height = (rect.height + 2 * inset) / region.height;
  const imageRect = { x: -region.x * width - inset, y: -region.y * height - inset, width, height };
  return (
    <View className="overflow-hidden" style={getPositionStyle(rect)}>
      <View style={getPositionStyle(imageRect)}>
        <Picture contentFit="fill" {...pictureProps} />
      </View>
    </View>
  );
}

function getCornerRadii(frame: PixelSize, radius: number, outline: PixelRect | null): ViewStyle {
  function getRadius(x: number, y: number): number {
    const hasMark = outline && hasOverlap(outline, { x, y, width: radius, height: radius });
    return hasMark ? Math.min(radius, MARK_CORNER_RADIUS) : radius;
  }

  return {
    borderTopLeftRadius: getRadius(0, 0),
    borderTopRightRadius: getRadius(frame.width - radius, 0),
    borderBottomLeftRadius: getRadius(0, frame.height - radius),
    borderBottomRightRadius: getRadius(frame.width - radius, frame.height - radius),
  };
}
