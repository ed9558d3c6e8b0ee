import type { ReactElement } from 'react';
import { showError } from '@/src/services/toasts';
import { formatRange } from '@/src/theory/format';
import { formatHz, isAudible } from '@/src/theory/pitch/frequency';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import { HZ_RANGE } from '@/src/theory/range';
import { offerHandovers } from '../frame/OpenInButton';
import { tableRows, type Column } from '../ui/Table';
import { PlayToneButton } from './PlayToneButton';

export function offerFrequency({ hz, unrounded }: SpelledNote): void {
  const summary = `${formatHz(hz)} Hz`;
  if (isAudible(hz))
    offerHandovers({
      from: 'spectral',
      kind: 'frequency',
      value: String(hz),
      pitches: [unrounded],
      summary,
    });
  else showError(`${summary} lies outside ${formatRange(HZ_RANGE)} Hz.`);
}

interface ToneTable<T> {
  columns: Column<T>[];
  items: T[];
  describe(item: T): string;
  /** Tells its play button from every other on the screen. */
  nameOf(item: T): string;
  hideHeader?: boolean;
}

/** A table of frequencies. Each has a play button, and a tap offers it to other modules. */
export function toneRows<T extends SpelledNote>({
  nameOf,
  ...table
}: ToneTable<T>): ReactElement[] {
  return tableRows<T>({
    ...table,
    isDimmed: ({ hz }) => !isAudible(hz),
    onPress: offerFrequency,
    accessory: (item) => <PlayToneButton hz={item.hz} subject={nameOf(item)} />,
  });
}
