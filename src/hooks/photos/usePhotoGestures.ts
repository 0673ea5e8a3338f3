import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/tokens';

interface PhotoGestureOptions {
  /** The size of one page. */
  width: number;
  height: number;
  index: number;
  count: number;
  setIndex: (index: number) => void;
  onClose: () => void;
}

interface PhotoGestures {
  gesture: ComposedGesture;
  /** Moves pages that lie side by side, each at `index * width`. */
  stripStyle: AnimatedStyle<ViewStyle>;
  zoomStyle: AnimatedStyle<ViewStyle>;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const TAP_TOLERANCE = 12;
const PAGE_TURN_DISTANCE = 60;
const CLOSE_DISTANCE = 120;
const TIMING = { duration: TRANSITION_DURATION_MS };

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Keeps a page of `length`, enlarged by `scale`, covering the screen. */
function clampOffset(offset: number, length: number, scale: number): number {
  const maxOffset = (length * (scale - 1)) / 2;
  return clampNumber(offset, -maxOffset, maxOffset);
}

/** Pinch and double tap zoom. A drag moves a zoomed photo; otherwise it turns the page, or downwards closes. */
export function usePhotoGestures(options: PhotoGestureOptions): PhotoGestures {
  const { width, height, index, count, setIndex, onClose } = options;
  const stripOffset = useSharedValue(-index * width);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isPaging = useSharedValue(false);

  useEffect(() => {
    stripOffset.set(withTiming(-index * width, TIMING));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [index, width, stripOffset, scale, offsetX, offsetY]);

  /** Keeps the point under `focalX` and `focalY` in place. */
  const zoomTo = (newScale: number, focalX: number, focalY: number, isAnimated: boolean): void => {
    const ratio = newScale / scale.get();
    const animateTo = (value: number): number => (isAnimated ? withTiming(value, TIMING) : value);
    const getNewOffset = (offset: number, focal: number, length: number): number =>
      clampOffset(offset * ratio + (focal - length / 2) * (1 - ratio), length, newScale);
    offsetX.set(animateTo(getNewOffset(offsetX.get(), focalX, width)));
    offsetY.set(animateTo(getNewOffset(offsetY.get(), focalY, height)));
    scale.set(animateTo(newScale));
  };

  const endSwipe = (distanceX: number, distanceY: number): void => {
    const isHorizontal = Math.abs(distanceX) > Math.abs(distanceY);
    if (!isHorizontal && distanceY > CLOSE_DISTANCE) return onClose();
    const step = isHorizontal && Math.abs(distanceX) > PAGE_TURN_DISTANCE ? -Math.sign(distanceX) : 0;
    const newIndex = clampNumber(index + step, 0, count - 1);
    stripOffset.set(withTiming(-newIndex * width, TIMING));
    setIndex(newIndex);
  };

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(clampNumber(scale.get() * scaleChange, 1, MAX_SCALE), focalX, focalY, false),
    );

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(TAP_TOLERANCE)
    .onStart(({ x, y }) => zoomTo(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, x, y, true));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onStart(() => isPaging.set(scale.get() === 1))
    .onChange(({ translationX, changeX, changeY }) => {
      if (isPaging.get()) return stripOffset.set(-index * width + translationX);
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX, translationY }) => {
      if (isPaging.get()) endSwipe(translationX, translationY);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    stripStyle: useAnimatedStyle(() => ({ transform: [{ translateX: stripOffset.get() }] })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
    })),
  };
}
