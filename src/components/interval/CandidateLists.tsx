import type { Fraction } from 'fraction.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import { formatError, type IntervalStudy } from '@/src/theory/pitch/intervalStudy';
import { SIMPLEST_WITHIN_CENTS, type Candidate } from '@/src/theory/pitch/justRatios';
import { centsOf } from '@/src/theory/pitch/ratio';
import { abridgeRatio } from '@/src/theory/pitch/ratioText';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { SideBySide } from '../ui/SideBySide';
import { Table, type Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { PlayIntervalButton } from './PlayIntervalButton';

interface Props {
  study: IntervalStudy;
  rootHz: number;
  onSelect(ratio: Fraction): void;
}

export function CandidateLists({ study, rootHz, onSelect }: Props): ReactNode {
  const { compact } = useLayout();
  const { closest, simplest, unlisted, selected, primeLimit } = study;
  const shared = { selected, rootHz, onSelect };
  const closestList = (
    <>
      <SectionBar title="Closest" note={compact ? undefined : 'Smallest error'} />
      <CandidateTable {...shared} list="Closest" candidates={closest} color={colors.teal} />
    </>
  );
  const simplestList = (
    <>
      <SectionBar
        title="Simplest"
        note={compact ? undefined : `Within ${SIMPLEST_WITHIN_CENTS} cents`}
      />
      {simplest.length > 0 ? (
        <CandidateTable {...shared} list="Simplest" candidates={simplest} color={colors.accent} />
      ) : (
        <Hint>{`No ${primeLimit}-limit ratio lies within ${SIMPLEST_WITHIN_CENTS} cents. Raise the prime limit.`}</Hint>
      )}
    </>
  );
  const [left, right] = compact ? [simplestList, closestList] : [closestList, simplestList];
  return (
    <>
      <SideBySide left={left} right={right} />
      {unlisted.length > 0 && (
        <>
          <SectionBar title="As typed" note="In neither list" />
          <CandidateTable {...shared} list="As typed" candidates={unlisted} color={colors.text} />
        </>
      )}
    </>
  );
}

interface TableProps extends Omit<Props, 'study'> {
  list: string;
  candidates: Candidate[];
  selected: Fraction;
  color: string;
}

interface Line {
  ratio: Fraction;
  text: string;
  cents: string;
  error: string;
}

function CandidateTable({
  list,
  candidates,
  selected,
  color,
  rootHz,
  onSelect,
}: TableProps): ReactNode {
  const { compact } = useLayout();
  const lines = candidates.map(({ ratio, errorCents }) => ({
    ratio,
    text: abridgeRatio(ratio),
    cents: formatFixed(centsOf(ratio), 2),
    error: formatError(errorCents),
  }));

  const columns: Column<Line>[] = [
    { title: 'Ratio', flex: 1.4, cell: (line) => line.text, color: () => color },
    {
      title: 'Cents',
      flex: 1.1,
      align: 'right',
      cell: (line) => line.cents,
      color: () => colors.textSecondary,
    },
    { title: 'Error', align: 'right', cell: (line) => line.error },
  ];
  // Half a phone's width has room for a ratio and its play button, so the error goes underneath.
  const stacked: Column<Line> = {
    title: 'Ratio',
    cell: (line) => (
      <View style={styles.stacked}>
        <Text variant="number" color={color} fit>
          {line.text}
        </Text>
        <Text variant="smallNumber">{line.error}¢</Text>
      </View>
    ),
  };

  return (
    <Table
      columns={compact ? [stacked] : columns}
      hideHeader={compact}
      items={lines}
      describe={(line) => `${list}: ${line.text}, ${line.cents} cents, error ${line.error}`}
      isSelected={({ ratio }) => ratio.equals(selected)}
      onPress={({ ratio }) => onSelect(ratio)}
      accessory={({ ratio, text }) => (
        <PlayIntervalButton
          subject={text}
          cents={centsOf(ratio)}
          rootHz={rootHz}
          onPress={() => onSelect(ratio)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  stacked: { flex: 1 },
});
