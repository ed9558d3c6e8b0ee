import type { ReactNode } from 'react';
import type { HandoverKind } from '@/src/data/handovers';
import type { ModuleId } from '@/src/data/modules';
import { TONE_COUNT } from '@/src/data/modules/spectral';
import { STRING_COUNT } from '@/src/data/tunerState';
import { showError } from '@/src/services/toasts';
import { formatRange } from '@/src/theory/format';
import { formatHz, isAudible } from '@/src/theory/pitch/frequency';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import { HZ_RANGE, inRange } from '@/src/theory/range';
import { Button, type ButtonLook } from '../ui/Button';
import { OpenInButton } from './OpenInButton';

function whyNot(tonesHz: number[]): string | null {
  if (!inRange(tonesHz.length, STRING_COUNT)) {
    return `Select up to ${TONE_COUNT.max} tones for Spectral, or ${STRING_COUNT.max} for the Tuner.`;
  }
  const silentHz = tonesHz.find((hz) => !isAudible(hz));
  return silentHz === undefined
    ? null
    : `${formatHz(silentHz)} Hz lies outside ${formatRange(HZ_RANGE)} Hz. Deselect it first.`;
}

function kindOf(toneCount: number): HandoverKind {
  if (toneCount === 1) return 'frequency';
  return toneCount <= TONE_COUNT.max ? 'tones' : 'strings';
}

interface Props {
  from: ModuleId;
  tones: SpelledNote[];
  iconOnly?: boolean;
  look?: ButtonLook;
  flex?: number;
}

/** "Open in…" for selected partials. Where they can go depends on how many they are. */
export function OpenTonesButton({ from, tones, ...layout }: Props): ReactNode {
  const tonesHz = tones.map(({ hz }) => hz);
  const problem = whyNot(tonesHz);
  return problem === null ? (
    <OpenInButton
      from={from}
      kind={kindOf(tonesHz.length)}
      value={tonesHz.join(',')}
      pitches={tones.map(({ unrounded }) => unrounded)}
      summary={`${tonesHz.map(formatHz).join(', ')} Hz`}
      {...layout}
    />
  ) : (
    <Button label="Open in…" icon="open-outline" {...layout} onPress={() => showError(problem)} />
  );
}
