import { Group, Path, Rect, RoundedRect, Skia, type SkPath } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { peaksOf } from '@/src/dsp/spectrum/overview';
import { centered, shareOf, spanOf, valueAt } from '@/src/dsp/spectrum/viewport';
import { DRAG_DISTANCE, LONGEST_TAP_MS } from '@/src/hooks/spectrogram/usePlotGestures';
import type { ViewportState } from '@/src/hooks/spectrogram/useViewport';
import { colors, sizes } from '@/src/theme';
import { formatTime } from '@/src/theory/time/clock';
import { Drawing } from '../drawing/Drawing';
import { adjustable } from '../ui/adjustable';

const HEIGHT = sizes.touchTarget;
const BAR = { width: 2, spacing: 4, maxHeight: 32 };
const MIN_FRAME_WIDTH = 10;
/** VoiceOver crosses the view in this many swipes, so zooming in makes its steps finer. */
const STEPS_PER_VIEW = 40;

function barsPath(overview: Float32Array, width: number): SkPath {
  const peaks = peaksOf(overview, (overview.length * BAR.spacing) / width);
  const loudest = Math.max(...peaks) || 1;
  const bars = Skia.PathBuilder.Make();
  peaks.forEach((peak, index) => {
    const height = Math.max(BAR.width, (BAR.maxHeight * peak) / loudest);
    bars.addRect(Skia.XYWHRect(index * BAR.spacing + 1, (HEIGHT - height) / 2, BAR.width, height));
  });
  return bars.build();
}

interface Props {
  overview: Float32Array;
  viewport: ViewportState;
  cursorMs: number | null;
  onSetCursor(timeMs: number): void;
}

/** The whole file's loudness, with a frame around what is in view. A touch goes to that moment. */
export function OverviewStrip({ overview, viewport, cursorMs, onSetCursor }: Props): ReactNode {
  const { live, limits } = viewport;
  const whole = limits.timeMs;
  const [width, setWidth] = useState(0);
  const cursorX = cursorMs === null ? null : width * shareOf(cursorMs, whole);

  function lookAt(timeMs: number): number {
    'worklet';
    live.set({ ...live.get(), timeMs: centered(live.get().timeMs, timeMs, whole) });
    return clamp(timeMs, whole.min, whole.max);
  }

  function land({ x }: { x: number }, isLifted: boolean): void {
    'worklet';
    // A touch that iOS takes away, for a swipe back say, has no place worth going to.
    if (isLifted) scheduleOnRN(onSetCursor, lookAt(valueAt(x / width, whole)));
  }

  const scrub = Gesture.Pan()
    .withTestId('overview-scrub')
    .minDistance(DRAG_DISTANCE)
    .onChange(({ x }) => lookAt(valueAt(x / width, whole)))
    .onEnd(land);
  const tap = Gesture.Tap().withTestId('overview-tap').maxDuration(LONGEST_TAP_MS).onEnd(land);

  function step(direction: 1 | -1): void {
    const inView = live.get().timeMs;
    onSetCursor(lookAt((cursorMs ?? inView.min) + (direction * spanOf(inView)) / STEPS_PER_VIEW));
  }

  return (
    <GestureDetector gesture={Gesture.Race(scrub, tap)}>
      <View
        {...adjustable(step)}
        accessibilityLabel="Cursor"
        aria-valuetext={cursorMs === null ? 'Not set' : formatTime(cursorMs)}
        style={styles.strip}
      >
        <Drawing
          label="The loudness of the whole file"
          style={styles.drawing}
          onSize={(size) => setWidth(size.width)}
        >
          {(size) => {
            const bars = barsPath(overview, size.width);
            return (
              <>
                <Path path={bars} color={colors.line} />
                {cursorX !== null && (
                  <>
                    <Group clip={Skia.XYWHRect(0, 0, cursorX, HEIGHT)}>
                      <Path path={bars} color={colors.accent} />
                    </Group>
                    <Rect
                      x={cursorX - 0.75}
                      y={0}
                      width={1.5}
                      height={HEIGHT}
                      color={colors.text}
                    />
                  </>
                )}
                <ViewFrame live={live} limits={limits} width={size.width} />
              </>
            );
          }}
        </Drawing>
      </View>
    </GestureDetector>
  );
}

interface FrameProps extends Omit<ViewportState, 'recent'> {
  width: number;
}

function ViewFrame({ live, limits, width }: FrameProps): ReactNode {
  const whole = limits.timeMs;
  const frameWidth = useDerivedValue(() =>
    Math.max(MIN_FRAME_WIDTH, (width * spanOf(live.get().timeMs)) / spanOf(whole)),
  );
  const x = useDerivedValue(
    () => width * shareOf(valueAt(0.5, live.get().timeMs), whole) - frameWidth.get() / 2,
  );
  const opacity = useDerivedValue(() => (frameWidth.get() < width - 1 ? 1 : 0));
  return (
    <RoundedRect
      x={x}
      y={1}
      width={frameWidth}
      height={HEIGHT - 2}
      r={4}
      opacity={opacity}
      color={colors.teal}
      style="stroke"
      strokeWidth={1.5}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, borderRadius: sizes.smallRadius, backgroundColor: colors.well },
  drawing: { height: HEIGHT },
});
