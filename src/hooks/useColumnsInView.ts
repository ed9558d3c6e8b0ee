import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { integersFrom } from '@/src/theory/range';

/** How many columns are still drawn beyond each edge. */
const MARGIN = 8;

interface ColumnsInView {
  /** The columns to draw: all of them, until the scroll view has its width. */
  indexes: number[];
  /** For the content, in place of the others. */
  padding: ViewStyle;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
}

/** Which of many columns of one width a horizontal scroll view needs to draw. */
export function useColumnsInView(count: number, columnWidth: number): ColumnsInView {
  const [viewWidth, setViewWidth] = useState(Infinity);
  const [scrolledPast, setScrolledPast] = useState(0);
  const across = Math.ceil(viewWidth / columnWidth);
  const first = Math.max(0, Math.min(scrolledPast, count - across) - MARGIN);
  const end = Math.min(count, scrolledPast + across + MARGIN);

  return {
    indexes: integersFrom(first, end - 1),
    padding: { paddingLeft: first * columnWidth, paddingRight: (count - end) * columnWidth },
    scrollProps: {
      onLayout: ({ nativeEvent }) => setViewWidth(nativeEvent.layout.width),
      onScroll: ({ nativeEvent }) =>
        setScrolledPast(Math.max(0, Math.floor(nativeEvent.contentOffset.x / columnWidth))),
      scrollEventThrottle: 32,
    },
  };
}
