import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { opacityAt, xOf, yOf, type Plot } from '@/src/hooks/spectrogram/plot';

interface Props {
  plot: Plot;
  children: ReactNode;
}

interface AtTimeProps extends Props {
  timeMs: number;
  /** The children are hidden from this many points before the right edge. */
  endMargin?: number;
}

/** Keeps its children's x = 0 at a time as the view moves, and hides them when that is out of view. */
export function AtTime({
  plot: { area, view },
  timeMs,
  endMargin = 0,
  children,
}: AtTimeProps): ReactNode {
  const transform = useDerivedValue(() => [{ translateX: xOf(timeMs, area, view.get()) }]);
  const opacity = useDerivedValue(() =>
    opacityAt(xOf(timeMs, area, view.get()), area.x, area.width - endMargin),
  );
  return (
    <Group transform={transform} opacity={opacity}>
      {children}
    </Group>
  );
}

/** The same for y = 0 and a row. */
export function AtRow({ plot: { area, view }, row, children }: Props & { row: number }): ReactNode {
  const transform = useDerivedValue(() => [{ translateY: yOf(row, area, view.get()) }]);
  const opacity = useDerivedValue(() => opacityAt(yOf(row, area, view.get()), area.y, area.height));
  return (
    <Group transform={transform} opacity={opacity}>
      {children}
    </Group>
  );
}
