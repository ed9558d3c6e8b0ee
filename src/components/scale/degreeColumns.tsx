import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MONO_ADVANCE, typography, type TextVariant } from '@/src/theme';
import { formatFixed, formatSigned } from '@/src/theory/format';
import { frequencyToHz, isAudible, type Frequency } from '@/src/theory/pitch/frequency';
import type { Notation, SpelledNote } from '@/src/theory/pitch/spelledNote';
import { degreeNote } from '@/src/theory/scale/degreeNote';
import { degreeHz, degreeLabel, type Degree } from '@/src/theory/scale/scale';
import { sum } from '@/src/theory/sum';
import { PitchLabel } from '../notation/PitchLabel';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';

const NOTE_WIDTH = 80;
/** What a row needs beside its number, cents, step and Hz: the degree, the note and the spacing. */
const OTHER_WIDTH = 220;

export interface NumberedDegree {
  number: number;
  degree: Degree;
  /** From the degree before it. */
  stepCents: number;
}

/** Room for the longest of these numbers. */
function widthFor(
  values: number[],
  format: (value: number) => string,
  variant: TextVariant,
): number {
  const longest = Math.max(format(Math.min(...values)).length, format(Math.max(...values)).length);
  return Math.ceil(longest * MONO_ADVANCE * typography[variant].fontSize);
}

const formatCents = (cents: number): string => formatFixed(cents, 1);
const formatStep = (cents: number): string => formatSigned(cents, 1);
const formatFullHz = (hz: number): string => formatFixed(hz, 2);

/** Where they don't fit side by side, a degree's step goes under its cents. */
export function degreeColumns(
  items: NumberedDegree[],
  root: Frequency,
  notation: Notation,
  width: number,
): Column<NumberedDegree>[] {
  const rootHz = frequencyToHz(root, notation.a4Hz);
  const centsOf = ({ degree }: NumberedDegree): number => degree.cents;
  const hzOf = ({ degree }: NumberedDegree): number => degreeHz(rootHz, degree);
  const stepsCents = items.map(({ stepCents }) => stepCents);
  // The 1200 and the 100 leave room for the titles.
  const widths = {
    number: widthFor([items.length], String, 'smallNumber'),
    cents: widthFor([1200, ...items.map(centsOf)], formatCents, 'number'),
    step: widthFor([100, ...stepsCents], formatStep, 'smallNumber'),
    hz: widthFor(items.map(hzOf), formatFullHz, 'number'),
  };
  const cents = { title: 'Cents', width: widths.cents, align: 'right' } as const;
  const sizes: Column<NumberedDegree>[] =
    sum(Object.values(widths)) + OTHER_WIDTH <= width
      ? [
          { ...cents, cell: (item) => formatCents(centsOf(item)) },
          { title: 'Step', width: widths.step, align: 'right', cell: (item) => <Step {...item} /> },
        ]
      : [{ ...cents, cell: (item) => <CentsOverStep {...item} /> }];

  return [
    { title: '#', width: widths.number + 1, cell: (item) => <DegreeNumber {...item} /> },
    { title: 'Degree', cell: ({ degree }, lit) => <Label degree={degree} lit={lit} /> },
    ...sizes,
    { title: 'Hz', width: widths.hz, align: 'right', cell: (item) => formatFullHz(hzOf(item)) },
    {
      title: 'Note',
      width: NOTE_WIDTH,
      cell: ({ degree }) => <Note {...degreeNote(root, degree, notation)} />,
    },
  ];
}

function DegreeNumber({ number }: NumberedDegree): ReactNode {
  return (
    <Text variant="smallNumber" fit>
      {number}
    </Text>
  );
}

/** A long one wraps after its slash. */
function Label({ degree, lit }: { degree: Degree; lit?: boolean }): ReactNode {
  const label = degreeLabel(degree);
  return (
    <Text variant="number" color={lit ? colors.accent : undefined} fit={degree.form === 'cents'}>
      {label.replace(/[/\\]/, '$&\u200B')}
    </Text>
  );
}

function Note({ hz, written }: SpelledNote): ReactNode {
  return isAudible(hz) ? <PitchLabel pitch={written} /> : <Text variant="footnote">Inaudible</Text>;
}

function Step({ stepCents }: NumberedDegree): ReactNode {
  return (
    <Text variant="smallNumber" color={stepCents < 0 ? colors.warning : undefined} fit>
      {formatStep(stepCents)}
    </Text>
  );
}

function CentsOverStep(row: NumberedDegree): ReactNode {
  return (
    <View style={styles.stacked}>
      <Text variant="number" fit>
        {formatCents(row.degree.cents)}
      </Text>
      <Step {...row} />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { flexShrink: 1, alignItems: 'flex-end' },
});
