import { Line, Points, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { integersFrom } from '@/src/theory/range';
import type { TimedRhythm } from '@/src/theory/time/rhythm/timing';
import { DrawnText } from '../drawing/DrawnText';
import type { Timeline } from './timeline';

/** The least room for each kind of mark, in points. */
const ROOM = { tick: 8, dot: 14, label: 100 };

interface Props {
  timed: TimedRhythm;
  timeline: Timeline;
}

/** A dot on each beat, where the reference click falls. A long rhythm gets one every few beats. */
export function BeatRuler({ timed, timeline }: Props): ReactNode {
  const { rulerY: y } = timeline;
  const totalBeats = timed.totalBeats.valueOf();
  const beatMs = timed.totalMs / totalBeats;
  const xOf = (beat: number): number => timeline.xAt(beat * beatMs);
  const beatWidth = xOf(1) - xOf(0);

  function every(stepBeats: number): number[] {
    return integersFrom(0, Math.floor(totalBeats / stepBeats)).map((step) => step * stepBeats);
  }

  function beatsWithRoom(room: number): number[] {
    return every(2 ** Math.max(0, Math.ceil(Math.log2(room / beatWidth))));
  }

  const tickBeats = timed.beatUnit === 'dotted-quarter' ? 1 / 3 : 1 / 4;
  const ticks = beatWidth * tickBeats < ROOM.tick ? [] : every(tickBeats);
  const labels = [
    { beat: 0, align: 'left' as const },
    ...beatsWithRoom(ROOM.label)
      .filter((beat) => beat > 0 && (totalBeats - beat) * beatWidth >= ROOM.label)
      .map((beat) => ({ beat, align: 'center' as const })),
    { beat: totalBeats, align: 'right' as const },
  ];

  return (
    <>
      <Line p1={vec(xOf(0), y)} p2={vec(xOf(totalBeats), y)} color={colors.track} strokeWidth={1} />
      <Points
        mode="lines"
        points={[...ticks, totalBeats].flatMap((at) => [vec(xOf(at), y - 3), vec(xOf(at), y + 3)])}
        color={colors.line}
        strokeWidth={1}
      />
      <Points
        mode="points"
        points={beatsWithRoom(ROOM.dot).map((beat) => vec(xOf(beat), y))}
        color={colors.text}
        strokeWidth={8}
        strokeCap="round"
      />
      {labels.map(({ beat, align }) => (
        <DrawnText
          key={beat}
          text={`${formatDecimal(beat * beatMs, 1)} ms`}
          x={xOf(beat)}
          baseline={y + 21}
          align={align}
        />
      ))}
    </>
  );
}
