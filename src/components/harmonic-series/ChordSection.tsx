import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/src/theory/format';
import {
  isInFamily,
  type Family,
  type SeriesMode,
  type SeriesPartial,
} from '@/src/theory/pitch/harmonicSeries';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { SelectedChord } from './SelectedChord';

interface Props {
  series: SeriesPartial[];
  selection: SeriesPartial[];
  mode: SeriesMode;
  family: Family;
  onSelect(numbers: number[]): void;
}

export function ChordSection({ series, selection, mode, family, onSelect }: Props): ReactNode {
  const numbers = series.map(({ number }) => number);
  const highlighted = numbers.filter((number) => isInFamily(number, family));
  return (
    <>
      <SectionBar title="Chord" note={formatCount(selection.length, 'partial')} />
      {selection.length === 0 ? (
        <Hint>Tap rows of the table to build a chord.</Hint>
      ) : (
        <Inset>
          <SelectedChord selection={selection} mode={mode} />
        </Inset>
      )}
      <View style={styles.shortcuts}>
        <Button label="Select all" look="plain" flex={1} onPress={() => onSelect(numbers)} />
        {highlighted.length > 0 && (
          <Button
            label="Select highlighted"
            look="plain"
            flex={1}
            onPress={() => onSelect(highlighted)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row' },
});
