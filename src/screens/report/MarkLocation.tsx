import type { ReactNode } from "react";
import { View } from "react-native";

import type { RelativeRect } from "../../analysis/Evidence";

/** A mark is too small to see in a thumbnail of the whole picture. */
const ZOOM = 2.5;
const OUTLINE_MARGIN = 4;

interface MarkLocationProps {
  region: RelativeRect;
  aspectRatio: number;
  frameSize: number;
  children: ReactNode;
}

/** Enlarges the picture in `children` around `region` to fill a square, and outlines the region. */
export function MarkLocation(props: MarkLocationProps): ReactNode {
  const { region, aspectRatio, frameSize, children } = props;
  const width = ZOOM * frameSize * Math.max(aspectRatio, 1);
  const height = width / aspectRatio;

  function getPictureOffset(markCenter: number, pictureLength: number): number {
    const centeredOffset = frameSize / 2 - markCenter * pictureLength;
    return Math.min(0, Math.max(frameSize - pictureLength, centeredOffset));
  }

  const left = getPictureOffset(region.x + region.width / 2, width);
  const top = getPictureOffset(region.y + region.height / 2, height);

  return (
    <View className="absolute" style={{ left, top, width, height }}>
      {children}
      <View
        className="absolute rounded-badge border-2 border-primary"
        style={{
          left: region.x * width - OUTLINE_MARGIN,
          top: region.y * height - OUTLINE_MARGIN,
          width: region.width * width + 2 * OUTLINE_MARGIN,
          height: region.height * height + 2 * OUTLINE_MARGIN,
        }}
      />
    </View>
  );
}
