import { Points, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { seriesColors } from '@/src/theme';
import type { TimedTuplet } from '@/src/theory/time/rhythm/timing';
import { formatTuplet } from '@/src/theory/time/rhythm/tree';
import { DrawnText } from '../drawing/DrawnText';
import { tupletGlyphs } from '../notation/smufl';
import type { Timeline } from './timeline';

/** The room that one of Bravura's tuplet digits needs, in ems. */
const DIGIT_EMS = 0.32;

interface Props {
  tuplet: TimedTuplet;
  timeline: Timeline;
}

/** Marked n:m, or only n where that is all that fits. */
export function TupletBracket({ tuplet, timeline }: Props): ReactNode {
  const level = tuplet.inside.length;
  const color = seriesColors[level];
  const { left, width } = timeline.extentOf(tuplet);
  const y = timeline.bracketY(level);
  const hookY = y + timeline.bracketHeight / 3;
  const middle = left + width / 2;

  const em = timeline.bracketHeight * 1.25;
  const roomFor = (text: string): number => (text.length + 0.6) * DIGIT_EMS * em;
  const marks = [formatTuplet(tuplet.item), String(tuplet.item.n)];
  const mark = marks.find((text) => roomFor(text) < width);
  const opening = mark ? roomFor(mark) : 0;

  return (
    <>
      {[-1, 1].map((side) => {
        const end = middle + (side * width) / 2;
        const points = [vec(end, hookY), vec(end, y), vec(middle + (side * opening) / 2, y)];
        return (
          <Points
            key={side}
            mode="polygon"
            points={points}
            color={color}
            strokeWidth={1.5}
            strokeCap="square"
          />
        );
      })}
      {mark && (
        <DrawnText
          text={tupletGlyphs(mark)}
          face="music"
          size={em}
          color={color}
          x={middle}
          baseline={y + em * 0.17}
        />
      )}
    </>
  );
}
