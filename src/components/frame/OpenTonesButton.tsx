import type { ReactNode } from 'react';
import type { ModuleId } from '@/src/data/modules';
import { TONE_COUNT } from '@/src/data/modules/spectral';
import { showError } from '@/src/services/toasts';
import { formatRange } from '@/src/theory/format';
import { formatHz, isAudible } from '@/src/theory/pitch/frequency';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import { HZ_RANGE } from '@/src/theory/range';
import { Button, type ButtonLook } from '../ui/Button';
import { OpenInButton } from './OpenInButton';

function whyNot(tonesHz: number[]): string | null {
  if (tonesHz.length === 0 || tonesHz.length > TONE_COUNT.max) {
    return `Spectral takes ${formatRange(TONE_COUNT)} tones, and ${tonesHz.length || 'none'} are selected.`;
  }
  const silentHz = tonesHz.find((hz) => !isAudible(hz));
  return silentHz === undefined
    ? null
    : `${formatHz(silentHz)} Hz lies outside ${formatRange(HZ_RANGE)} Hz. Deselect it first.`;
}

interface Props {
  from: ModuleId;
  tones: SpelledNote[];
  iconOnly?: boolean;
  look?: ButtonLook;
  flex?: number;
}

/** "Open in…" for selected partials: one travels as a frequency, and several go to Spectral. */
export function OpenTonesButton({ from, tones, ...layout }: Props): ReactNode {
  const tonesHz = tones.map(({ hz }) => hz);
  const problem = whyNot(tonesHz);
  return problem === null ? (
    <OpenInButton
      from={from}
      kind={tonesHz.length === 1 ? 'frequency' : 'tones'}
      value={tonesHz.join(',')}
      pitches={tones.map(({ nearest }) => nearest)}
      summary={`${tonesHz.map(formatHz).join(', ')} Hz`}
      {...layout}
    />
  ) : (
    <Button label="Open in…" icon="open-outline" {...layout} onPress={() => showError(problem)} />
  );
}
