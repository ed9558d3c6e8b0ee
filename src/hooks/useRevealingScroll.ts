import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

interface RevealingScroll {
  offset: SharedValue<number>;
  /** For an `Animated.ScrollView`. */
  scrollProps: {
    ref: RefObject<Animated.ScrollView | null>;
    horizontal: boolean;
    onScroll: ScrollHandlerProcessed;
    onLayout(event: LayoutChangeEvent): void;
  };
}

/**
 * Scrolls a span of the content to the middle when the view gets its size, and when the span moves
 * out of view. One that is tapped is in view, and so stays under the finger.
 */
export function useRevealingScroll(
  axis: 'x' | 'y',
  start: number,
  length: number,
): RevealingScroll {
  const ref = useRef<Animated.ScrollView>(null);
  const [viewLength, setViewLength] = useState(0);
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offset.set(contentOffset[axis]));

  const center = useEffectEvent(() => {
    if (viewLength === 0) return;
    // By whole spans, so that a grid still starts on a whole cell.
    const spansBefore = Math.floor(Math.round(viewLength / length) / 2);
    ref.current?.scrollTo({ [axis]: Math.max(0, start - spansBefore * length), animated: false });
  });

  useEffect(() => center(), [viewLength, length]);
  useEffect(() => {
    const middle = start + length / 2 - offset.get();
    if (middle < 0 || middle > viewLength) center();
  }, [start, length, viewLength, offset]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewLength(axis === 'x' ? layout.width : layout.height);
  }

  return { offset, scrollProps: { ref, horizontal: axis === 'x', onScroll, onLayout } };
}
