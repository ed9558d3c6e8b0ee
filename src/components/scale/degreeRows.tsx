import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, typography } from '@/src/theme';
import { formatFixed, formatSigned } from '@/src/theory/format';
import { frequencyToHz, isAudible, type Frequency } from '@/src/theory/pitch/frequency';
import { describeWritten } from '@/src/theory/pitch/names';
import type { Notation } from '@/src/theory/pitch/spelledNote';
import { degreeNote } from '@/src/theory/scale/degreeNote';
import { degreeHz, degreeLabel, type Degree } from '@/src/theory/scale/scale';
import { PitchLabel } from '../notation/PitchLabel';
import { MONO_ADVANCE } from '../ui/FittedNumber';
import { SideBySide } from '../ui/SideBySide';
import { tableRows, type Column } from '../ui/Table';
import { Text } from '../ui/Text';

/** In points. Any narrower, and a degree's step goes under its cents. */
const FULL_TABLE_WIDTH = 385;

interface NumberedDegree {
  number: number;
  degree: Degree;
  /** From the degree before it. */
  stepCents: number;
}

function columnsFor(
  count: number,
  root: Frequency,
  notation: Notation,
  hasRoom: boolean,
): Column<NumberedDegree>[] {
  const rootHz = frequencyToHz(root, notation.a4Hz);
  const sizes: Column<NumberedDegree>[] = hasRoom
    ? [
        {
          title: 'Cents',
          width: 51,
          align: 'right',
          cell: ({ degree }) => formatFixed(degree.cents, 1),
        },
        { title: 'Step', width: 40, align: 'right', cell: (row) => <Step {...row} /> },
      ]
    : [{ title: 'Cents', width: 51, align: 'right', cell: (row) => <CentsOverStep {...row} /> }];
  return [
    {
      title: '#',
      width: Math.ceil(String(count).length * MONO_ADVANCE * typography.smallNumber.fontSize) + 1,
      cell: ({ number }) => (
        <Text variant="smallNumber" fit>
          {number}
        </Text>
      ),
    },
    {
      title: 'Degree',
      cell: ({ degree }, selected) => (
        <Text variant="number" color={selected ? colors.accent : undefined}>
          {degreeLabel(degree).replace(/[/<]/, '$&\u200B')}
        </Text>
      ),
    },
    ...sizes,
    {
      title: 'Hz',
      width: 51,
      align: 'right',
      cell: ({ degree }) => formatFixed(degreeHz(rootHz, degree), 2),
    },
    {
      title: 'Note',
      width: 80,
      cell({ degree }) {
        const { hz, written } = degreeNote(root, degree, notation);
        return isAudible(hz) ? (
          <PitchLabel pitch={written} />
        ) : (
          <Text variant="footnote">Inaudible</Text>
        );
      },
    },
  ];
}

function Step({ stepCents }: NumberedDegree): ReactNode {
  return (
    <Text variant="smallNumber" color={stepCents < 0 ? colors.warning : undefined} fit>
      {formatSigned(stepCents, 1)}
    </Text>
  );
}

function CentsOverStep(row: NumberedDegree): ReactNode {
  return (
    <View style={styles.stacked}>
      <Text variant="number" fit>
        {formatFixed(row.degree.cents, 1)}
      </Text>
      <Step {...row} />
    </View>
  );
}

interface Options {
  degrees: Degree[];
  root: Frequency;
  notation: Notation;
  width: number;
  litNumber: number;
  onPick(number: number): void;
}

/** The table of degrees: in two halves, side by side, where there is room. */
export function degreeRows(options: Options): ReactElement[] {
  const { degrees, root, notation, width, litNumber, onPick } = options;
  const items = degrees.map((degree, index) => ({
    number: index + 1,
    degree,
    stepCents: degree.cents - (degrees[index - 1]?.cents ?? 0),
  }));
  const table = {
    columns: columnsFor(degrees.length, root, notation, width >= FULL_TABLE_WIDTH),
    describe: ({ number, degree, stepCents }: NumberedDegree) =>
      `Degree ${number}: ${degreeLabel(degree)}, ${formatFixed(degree.cents, 1)} cents, step ${formatSigned(stepCents, 1)}, ${describeWritten(degreeNote(root, degree, notation))}`,
    isSelected: ({ number }: NumberedDegree) => number === litNumber,
    onPress: ({ number }: NumberedDegree) => onPick(number),
  };
  if (width < 2 * FULL_TABLE_WIDTH || items.length === 1) return tableRows({ ...table, items });

  const half = Math.ceil(items.length / 2);
  const second = tableRows({ ...table, items: items.slice(half) });
  return tableRows({ ...table, items: items.slice(0, half) }).map((row, index) => (
    <SideBySide key={index} left={row} right={second[index]} />
  ));
}

const styles = StyleSheet.create({
  stacked: { flexShrink: 1, alignItems: 'flex-end' },
});
