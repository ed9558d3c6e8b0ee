import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panned, valueAt, zoomed, type ViewportLimits } from '@/src/dsp/spectrum/viewport';
import type { Plot } from './plot';

/** Less than a scroll view's own threshold, so that a drag on the picture moves the picture. */
export const DRAG_DISTANCE = 6;
/** A finger that takes aim rests for longer than the half second that a tap gets by default. */
export const LONGEST_TAP_MS = 10_000;

/** A tap gives a time, a drag pans, and a pinch zooms along the line between the fingers. */
export function usePlotGestures(
  { area, view }: Plot,
  limits: ViewportLimits,
  onTap: (timeMs: number) => void,
): ComposedGesture {
  const pinched = useSharedValue({ time: true, pitch: true });

  const tap = Gesture.Tap()
    .withTestId('spectrogram-tap')
    .maxDuration(LONGEST_TAP_MS)
    .onEnd(({ x }, isTap) => {
      const share = clamp((x - area.x) / area.width, 0, 1);
      if (isTap) scheduleOnRN(onTap, valueAt(share, view.get().timeMs));
    });

  const pan = Gesture.Pan()
    .withTestId('spectrogram-pan')
    .minDistance(DRAG_DISTANCE)
    .onChange(({ changeX, changeY }) => {
      const { timeMs, rows } = view.get();
      view.set({
        timeMs: panned(timeMs, -changeX / area.width, limits.timeMs),
        rows: panned(rows, changeY / area.height, limits.rows),
      });
    });

  const pinch = Gesture.Pinch()
    .withTestId('spectrogram-pinch')
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (!second) return;
      const across = Math.abs(second.x - first.x);
      const up = Math.abs(second.y - first.y);
      pinched.set({ time: across > up / 2, pitch: up > across / 2 });
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { timeMs, rows } = view.get();
      const { time, pitch } = pinched.get();
      const timeShare = (focalX - area.x) / area.width;
      const rowShare = 1 - (focalY - area.y) / area.height;
      view.set({
        timeMs: time ? zoomed(timeMs, scaleChange, timeShare, limits.timeMs) : timeMs,
        rows: pitch ? zoomed(rows, scaleChange, rowShare, limits.rows) : rows,
      });
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
