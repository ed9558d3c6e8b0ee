import type { SkRect } from '@shopify/react-native-skia';
import type { SharedValue } from 'react-native-reanimated';
import { shareOf, type Viewport } from '@/src/dsp/spectrum/viewport';

/** Where the picture lies in its drawing, between the axes, and what it shows. */
export interface Plot {
  area: SkRect;
  view: SharedValue<Viewport>;
}

export function xOf(timeMs: number, area: SkRect, view: Viewport): number {
  'worklet';
  return area.x + shareOf(timeMs, view.timeMs) * area.width;
}

export function yOf(row: number, area: SkRect, view: Viewport): number {
  'worklet';
  return area.y + (1 - shareOf(row, view.rows)) * area.height;
}

/** 1 for a place that is in view, and 0 for one that is not. */
export function opacityAt(place: number, start: number, length: number): number {
  'worklet';
  return place > start - 1 && place < start + length + 1 ? 1 : 0;
}

/** Room for the pitch axis, half a time label, the cursor's flag and the time axis. */
export function plotMargins(compact: boolean): Record<'left' | 'right' | 'top' | 'bottom', number> {
  return { left: compact ? 34 : 72, right: 16, top: compact ? 28 : 34, bottom: 24 };
}
