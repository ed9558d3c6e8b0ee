import { useEffect, useRef, useState, type RefObject } from 'react';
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

/** Scrolls a span of the content to the middle whenever the span changes and is out of view. */
export function useRevealingScroll(
  axis: 'x' | 'y',
  start: number,
  length: number,
): RevealingScroll {
  const ref = useRef<Animated.ScrollView>(null);
  const [viewLength, setViewLength] = useState(0);
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offset.set(contentOffset[axis]));

  useEffect(() => {
    const isInView = start >= offset.get() && start + length <= offset.get() + viewLength;
    if (viewLength === 0 || isInView) return;
    ref.current?.scrollTo({
      [axis]: Math.max(0, start - (viewLength - length) / 2),
      animated: false,
    });
  }, [axis, start, length, viewLength, offset]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewLength(axis === 'x' ? layout.width : layout.height);
  }

  return { offset, scrollProps: { ref, horizontal: axis === 'x', onScroll, onLayout } };
}
