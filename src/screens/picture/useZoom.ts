import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, withDecay, withTiming, type SharedValue } from "react-native-reanimated";

import type { PixelRect, PixelSize } from "../../analysis/pixels/types";
import { clamp } from "../../components/media/frameLayout";

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 12;
const ANIMATION = { duration: 220 };

/** A point `p` of the viewport at scale 1 is drawn at `offset + scale × p`. */
export interface ZoomTransform {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

interface Zoom {
  transform: ZoomTransform;
  gesture: ComposedGesture;
  /** Centres `rect`, scaled to span `viewportFraction` of the viewport. */
  zoomToRect(rect: PixelRect, viewportFraction: number): void;
  zoomByFactor(factor: number): void;
}

/** The offsets at which the content covers one axis of the viewport, or else is centred on it. */
function getOffsetRange(
  viewportLength: number,
  contentLength: number,
  scale: number,
): [min: number, max: number] {
  "worklet";
  const centeredOffset = (viewportLength * (1 - scale)) / 2;
  const overflow = Math.max(contentLength * scale - viewportLength, 0) / 2;
  return [centeredOffset - overflow, centeredOffset + overflow];
}

/** Pinch, pan and double-tap for `content`, which is centred in `viewport`. */
export function useZoom(viewport: PixelSize, content: PixelSize): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function setTransform(nextScale: number, x: number, y: number, isAnimated: boolean): void {
    "worklet";
    const [minX, maxX] = getOffsetRange(viewport.width, content.width, nextScale);
    const [minY, maxY] = getOffsetRange(viewport.height, content.height, nextScale);
    const nextX = clamp(x, minX, maxX);
    const nextY = clamp(y, minY, maxY);
    scale.set(isAnimated ? withTiming(nextScale, ANIMATION) : nextScale);
    offsetX.set(isAnimated ? withTiming(nextX, ANIMATION) : nextX);
    offsetY.set(isAnimated ? withTiming(nextY, ANIMATION) : nextY);
  }

  /** Keeps the content under the viewport's point (`x`, `y`) in position. */
  function zoomAtPoint(factor: number, x: number, y: number, isAnimated: boolean): void {
    "worklet";
    const nextScale = clamp(scale.get() * factor, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    setTransform(
      nextScale,
      x - (x - offsetX.get()) * ratio,
      y - (y - offsetY.get()) * ratio,
      isAnimated,
    );
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoomAtPoint(scaleChange, focalX, focalY, false);
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      setTransform(scale.get(), offsetX.get() + changeX, offsetY.get() + changeY, false);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const rangeX = getOffsetRange(viewport.width, content.width, scale.get());
      const rangeY = getOffsetRange(viewport.height, content.height, scale.get());
      offsetX.set(withDecay({ velocity: velocityX, clamp: rangeX }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: rangeY }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      zoomAtPoint(scale.get() > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, x, y, true);
    });

  return {
    transform: { scale, offsetX, offsetY },
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    zoomByFactor: (factor) => zoomAtPoint(factor, viewport.width / 2, viewport.height / 2, true),
    zoomToRect({ x, y, width, height }, viewportFraction) {
      const fillScale = Math.min(viewport.width / width, viewport.height / height);
      const nextScale = clamp(fillScale * viewportFraction, 1, MAX_SCALE);
      const nextX = viewport.width / 2 - (x + width / 2) * nextScale;
      const nextY = viewport.height / 2 - (y + height / 2) * nextScale;
      setTransform(nextScale, nextX, nextY, true);
    },
  };
}
