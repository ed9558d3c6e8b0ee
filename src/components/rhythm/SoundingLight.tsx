import { Circle, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { colors, withOpacity } from '@/src/theme';
import type { TimedRhythm } from '@/src/theory/time/rhythm/timing';
import { levelColor } from './levelColor';
import type { Timeline } from './timeline';

interface Props {
  timed: TimedRhythm;
  timeline: Timeline;
  playhead: SharedValue<number | null>;
}

/** Lights the sounding note from behind, and moves a dot along the ruler, on the UI thread. */
export function SoundingLight({ timed, timeline, playhead }: Props): ReactNode {
  const startX = timeline.xAt(0);
  const loopWidth = timeline.xAt(timed.totalMs) - startX;
  const lights = timed.notes.map((note) => ({
    ...timeline.extentOf(note),
    phase: note.startMs / timed.totalMs,
    color: note.item.rest ? colors.clear : withOpacity(levelColor(note.inside), 0.55),
  }));

  const phase = useDerivedValue(() => Math.max(0, playhead.get() ?? 0) % 1);
  const lit = useDerivedValue(
    () => lights.findLast((light) => light.phase <= phase.get()) ?? lights[0],
  );
  const left = useDerivedValue(() => lit.get().left);
  const width = useDerivedValue(() => lit.get().width);
  const color = useDerivedValue(() => lit.get().color);
  const dotX = useDerivedValue(() => startX + phase.get() * loopWidth);

  return (
    <>
      <RoundedRect
        x={left}
        y={timeline.boxTop}
        width={width}
        height={timeline.boxHeight}
        r={timeline.boxRadius}
        color={color}
      />
      <Circle cx={dotX} cy={timeline.rulerY} r={5} color={colors.accent} />
    </>
  );
}
