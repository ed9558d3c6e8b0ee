import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openingViewport, shareOf, zoomed } from '@/src/dsp/spectrum/viewport';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import type { ViewportState } from '@/src/hooks/spectrogram/useViewport';
import { inRange } from '@/src/theory/range';
import { IconButton } from '../ui/IconButton';

/** Five taps take half an hour down to one phrase. */
const ZOOM_FACTOR = 3;

interface Props {
  viewport: ViewportState;
  cursorMs: number | null;
}

/** For one hand, a pointer or VoiceOver. They zoom in time, around the cursor if it is in view. */
export function ZoomButtons({ viewport: { live, limits }, cursorMs }: Props): ReactNode {
  const tick = useHapticTick();

  function zoom(factor: number): void {
    const { timeMs, rows } = live.get();
    const anchor = cursorMs !== null && inRange(cursorMs, timeMs) ? shareOf(cursorMs, timeMs) : 0.5;
    tick();
    live.set({ rows, timeMs: zoomed(timeMs, factor, anchor, limits.timeMs) });
  }

  function showWhole(): void {
    tick();
    live.set(openingViewport(limits));
  }

  return (
    <View style={styles.buttons}>
      <IconButton icon="remove" label="Zoom out" size={20} onPress={() => zoom(1 / ZOOM_FACTOR)} />
      <IconButton icon="add" label="Zoom in" size={20} onPress={() => zoom(ZOOM_FACTOR)} />
      <IconButton icon="scan-outline" label="Show the whole file" size={18} onPress={showWhole} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
