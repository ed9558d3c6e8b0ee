import { DashPathEffect, Group, Path, type SkPath } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { colors, seriesColors, withOpacity } from '@/src/theme';
import type { TimedNote, TimedRhythm } from '@/src/theory/time/rhythm/timing';
import { boxesPath } from '../drawing/boxesPath';
import { levelColor } from './levelColor';
import type { Timeline } from './timeline';

const FULL_OUTLINE_ROOM = 8;

function boxesOf(notes: TimedNote[], { extentOf, boxTop, boxHeight, boxRadius }: Timeline): SkPath {
  const boxes = notes
    .map(extentOf)
    .map(({ left, width }) => ({ x: left, y: boxTop, width, height: boxHeight }));
  return boxesPath(boxes, boxRadius);
}

interface Props {
  timed: TimedRhythm;
  timeline: Timeline;
  selected: TimedNote | undefined;
  filled: TimedNote | undefined;
}

/** Each note as wide as it is long: one path for each level of nesting, and one for the rests. */
export function NoteBoxes({ timed, timeline, selected, filled }: Props): ReactNode {
  const { notes, tuplets } = timed;
  const drawnWidth = timeline.extentOf(tuplets[0]).width;
  const rests = notes.filter(({ item }) => item.rest);
  const levels = seriesColors.flatMap((color) => {
    const own = notes.filter(({ item, inside }) => !item.rest && levelColor(inside) === color);
    return own.length > 0 ? [{ color, boxes: boxesOf(own, timeline) }] : [];
  });
  // Crowded boxes would merge into a wall and hide the selected one.
  const outline = Math.min(1, drawnWidth / notes.length / FULL_OUTLINE_ROOM);

  return (
    <>
      {levels.map(({ color, boxes }) => (
        <Group key={color}>
          <Path path={boxes} color={withOpacity(color, 0.15)} />
          <Path path={boxes} color={color} style="stroke" strokeWidth={outline} />
        </Group>
      ))}
      <Path path={boxesOf(rests, timeline)} color={colors.line} style="stroke" strokeWidth={1}>
        <DashPathEffect intervals={[3, 3]} />
      </Path>
      {filled && <Path path={boxesOf([filled], timeline)} color={levelColor(filled.inside)} />}
      {selected && (
        <Path
          path={boxesOf([selected], timeline)}
          color={levelColor(selected.inside)}
          style="stroke"
          strokeWidth={2}
        />
      )}
    </>
  );
}
