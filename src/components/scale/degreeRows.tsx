import type { ReactElement } from 'react';
import { formatFixed, formatSigned } from '@/src/theory/format';
import type { Frequency } from '@/src/theory/pitch/frequency';
import { describeWritten } from '@/src/theory/pitch/names';
import type { Notation } from '@/src/theory/pitch/spelledNote';
import { degreeNote } from '@/src/theory/scale/degreeNote';
import { degreeLabel, type Degree } from '@/src/theory/scale/scale';
import { rowsInHalves } from '../ui/SideBySide';
import { tableRows } from '../ui/Table';
import { degreeColumns, type NumberedDegree } from './degreeColumns';

const MIN_HALF_WIDTH = 385;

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
  const isHalved = width >= 2 * MIN_HALF_WIDTH && items.length > 1;
  const table = {
    columns: degreeColumns(items, root, notation, isHalved ? width / 2 : width),
    describe: ({ number, degree, stepCents }: NumberedDegree) =>
      `Degree ${number}: ${degreeLabel(degree)}, ${formatFixed(degree.cents, 1)} cents, step ${formatSigned(stepCents, 1)}, ${describeWritten(degreeNote(root, degree, notation))}`,
    isSelected: ({ number }: NumberedDegree) => number === litNumber,
    onPress: ({ number }: NumberedDegree) => onPick(number),
  };
  const tableOf = (part: NumberedDegree[]): ReactElement[] => tableRows({ ...table, items: part });
  return isHalved ? rowsInHalves(items, tableOf) : tableOf(items);
}
