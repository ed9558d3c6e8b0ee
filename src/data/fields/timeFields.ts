import { exactSmallFraction } from '@/src/theory/exact';
import { capitalize, formatDecimal } from '@/src/theory/format';
import { accept, refuse } from '@/src/theory/parse/parsed';
import { parseTempoMark } from '@/src/theory/parse/tempo';
import { BPM_RANGE } from '@/src/theory/range';
import { BEAT_UNITS, noteName, type BeatUnit } from '@/src/theory/time/noteValue';
import { PLAN_LIMITS } from '@/src/theory/time/planner/plan';
import { formatBpm, formatFineBpm } from '@/src/theory/time/tempo';
import { choiceField } from './choiceField';
import type { ChoiceField, TypedField } from './field';
import { numberField } from './numberField';

export function tempoField(label: string, initial: number): TypedField<number> {
  return {
    ...numberField({ label, initial, ...BPM_RANGE, unit: 'BPM', presets: [60, 72, 90, 120, 144] }),
    hint: '20 to 400, with decimals or a fraction.',
    toText: formatFineBpm,
    format: formatBpm,
    parse(text) {
      const mark = parseTempoMark(text);
      if (!mark.ok) return mark;
      const countsQuarters = (mark.value.beatUnit ?? 'quarter') === 'quarter';
      return countsQuarters ? accept(mark.value.bpm) : refuse('This tempo counts quarter notes.');
    },
    toLink(bpm) {
      const { numerator, denominator } = exactSmallFraction(bpm);
      const isShortDecimal = 1_000_000 % denominator === 0;
      return isShortDecimal ? String(bpm) : `${numerator}/${denominator}`;
    },
    tapTempo: true,
  };
}

/** For a module with a `beatUnit`, which a mark such as ♪ = 126 sets along with the tempo. */
export function beatTempoField(label: string, initial: number): TypedField<number> {
  return {
    ...tempoField(label, initial),
    parse(text) {
      const mark = parseTempoMark(text);
      return mark.ok ? accept(mark.value.bpm) : mark;
    },
    alsoGives(text) {
      const mark = parseTempoMark(text);
      return mark.ok && mark.value.beatUnit ? { beatUnit: mark.value.beatUnit } : {};
    },
  };
}

export function toleranceField(initial: number, help: string): TypedField<number> {
  return numberField({
    label: 'Tolerance',
    help,
    initial,
    min: 0,
    max: PLAN_LIMITS.tolerance,
    unit: 'BPM',
    stepSize: 0.01,
    presets: [0, 0.01, 0.05, 0.1, 0.5],
    format: (bpm) => `±${formatDecimal(bpm, 6)}`,
  });
}

export const maxTupletField: TypedField<number> = numberField({
  label: 'Max tuplet',
  help: 'The largest tuplet that a pivot may use. Even ones add nothing: a sextuplet is a triplet.',
  initial: 5,
  min: 2,
  max: PLAN_LIMITS.maxTuplet,
  integer: true,
  presets: [3, 5, 7, 9, 13],
});

export const beatUnitField: ChoiceField<BeatUnit> = choiceField({
  label: 'Beat unit',
  help: 'The note value that the BPM counts.',
  initial: 'quarter',
  options: (['eighth', 'quarter', 'dotted-quarter', 'half'] as const).map((value) => ({
    value,
    label: capitalize(noteName(BEAT_UNITS[value])),
    note: BEAT_UNITS[value],
  })),
});
