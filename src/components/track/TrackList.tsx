import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { describeLength } from '@/src/data/trackSetup';
import { useTrack } from '@/src/hooks/track/useTrack';
import { useLayout } from '@/src/hooks/useLayout';
import { firstIndexWhere } from '@/src/theory/bisect';
import type { TrackRow } from '@/src/theory/time/track/clickTrack';
import type { TimedBar, TimedTrack } from '@/src/theory/time/track/timing';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { ImportMidiButton } from './ImportMidiButton';
import { ColumnHeadings, HoldLine, LINE_HEIGHT, RowLine } from './TrackLines';

/** A row, or the hold before it. */
interface Line {
  row: TrackRow;
  /** The row's first. */
  bar: TimedBar;
  isHold: boolean;
}

function linesOf({ rows, bars }: TimedTrack): Line[] {
  const lines: Line[] = [];
  let barIndex = 0;
  for (const row of rows) {
    const bar = bars[barIndex];
    if (row.holdSeconds) lines.push({ row, bar, isHold: true });
    lines.push({ row, bar, isHold: false });
    barIndex += row.barCount;
  }
  return lines;
}

/** The line to put at the top, so that a row shows with one line before it. */
function topLineFor(lines: Line[], rowIndex: number): number {
  return Math.max(0, firstIndexWhere(lines, ({ bar }) => bar.rowIndex >= rowIndex) - 1);
}

interface Props {
  currentRowIndex: number;
}

/** The rows of the track. The list follows the current one, and shows a row that is added. */
export function TrackList({ currentRowIndex }: Props): ReactNode {
  const { compact } = useLayout();
  const { track, values, loop, setRange } = useTrack();
  const lines = linesOf(track);
  const list = useRef<FlatList<Line>>(null);
  // A row that was tapped is in view already, and must not move from under the finger.
  const tappedRowIndex = useRef<number | null>(currentRowIndex);

  function scrollToRow(rowIndex: number, animated: boolean): void {
    list.current?.scrollToIndex({ index: topLineFor(lines, rowIndex), animated });
  }

  const follow = useEffectEvent((rowIndex: number) => {
    if (rowIndex !== tappedRowIndex.current) scrollToRow(rowIndex, true);
    tappedRowIndex.current = null;
  });
  useEffect(() => follow(currentRowIndex), [currentRowIndex]);

  const shownText = useRef(values.track);
  useEffect(() => {
    const wasAddedTo =
      values.track !== shownText.current && values.track.startsWith(shownText.current);
    if (wasAddedTo) list.current?.scrollToEnd();
    shownText.current = values.track;
  }, [values.track]);

  function startFrom({ number, rowIndex }: TimedBar): void {
    tappedRowIndex.current = rowIndex;
    setRange({ startBar: number });
  }

  function renderLine({ row, bar, isHold }: Line): ReactElement {
    const lastBar = isHold ? bar.number - 1 : bar.number + row.barCount - 1;
    const looped = loop !== null && bar.number <= loop.lastBar && lastBar >= loop.firstBar;
    if (isHold) return <HoldLine bar={bar} looped={looped} />;
    return (
      <RowLine
        row={row}
        bar={bar}
        looped={looped}
        current={bar.rowIndex === currentRowIndex}
        onStartFrom={startFrom}
      />
    );
  }

  return (
    <>
      <SectionBar title="Track" note={describeLength(track)} />
      {!compact && <ColumnHeadings />}
      <FlatList
        ref={list}
        data={lines}
        renderItem={({ item }) => renderLine(item)}
        getItemLayout={(_, index) => ({ index, length: LINE_HEIGHT, offset: index * LINE_HEIGHT })}
        onLayout={() => scrollToRow(currentRowIndex, false)}
        initialNumToRender={14}
        windowSize={3}
        ListFooterComponent={
          <Inset>
            <ImportMidiButton />
          </Inset>
        }
      />
    </>
  );
}
