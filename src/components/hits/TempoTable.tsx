import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TempoSearch } from '@/src/hooks/hits/useTempoSearch';
import { colors } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { missedHits, type CueFit } from '@/src/theory/time/cue/fit';
import { Pane } from '../frame/Pane';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { SectionBar } from '../ui/SectionBar';
import { Table, type Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { describeCatch, describeFit, tempoFigure, worstFigure } from './words';

/** In letters: what two lines hold after "Misses", beside a Start column. */
const ROOM_FOR_MISSES = 20;

const BPM: Column<CueFit> = {
  title: 'BPM',
  width: 68,
  cell: (fit, selected) => (
    <Text variant="smallValue" color={selected ? colors.accent : undefined} fit>
      {tempoFigure(fit)}
    </Text>
  ),
};

const START: Column<CueFit> = {
  title: 'Start',
  width: 44,
  cell: ({ startShiftFrames }) => formatSigned(startShiftFrames, 0),
};

const CAUGHT: Column<CueFit> = {
  title: 'Hits caught',
  cell(fit) {
    const catchesAll = missedHits(fit).length === 0;
    return (
      <>
        {catchesAll && <Icon name="checkmark" size={16} color={colors.teal} />}
        <Text
          variant="caption"
          color={catchesAll ? colors.teal : undefined}
          numberOfLines={2}
          style={styles.words}
        >
          {describeCatch(fit, ROOM_FOR_MISSES)}
        </Text>
      </>
    );
  },
};

const WORST: Column<CueFit> = {
  title: 'Worst, frames',
  width: 108,
  align: 'right',
  cell: worstFigure,
  color: (fit) => (missedHits(fit).length > 0 ? colors.warning : undefined),
};

const COLUMNS = [BPM, CAUGHT, WORST];
const COLUMNS_WITH_START = [BPM, START, CAUGHT, WORST];

interface Props {
  search: TempoSearch;
}

/** The best tempos, for a wide window's panel. They scroll under the controls. */
export function TempoTable({ search: { fits, selected, select } }: Props): ReactNode {
  const startMoves = fits.some(({ startShiftFrames }) => startShiftFrames !== 0);
  return (
    <>
      <SectionBar title="Best tempos" note={fits.length > 1 ? `Top ${fits.length}` : undefined} />
      <Pane>
        {fits.length > 0 ? (
          <Table
            columns={startMoves ? COLUMNS_WITH_START : COLUMNS}
            items={fits}
            describe={describeFit}
            isSelected={(fit) => fit === selected}
            onPress={select}
          />
        ) : (
          <Hint>The tempos that catch the most hits will be listed here.</Hint>
        )}
      </Pane>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
