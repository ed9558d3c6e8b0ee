import { MAX_ALTERATION, type SpelledPitch } from './spelledPitch';

const SEMITONE_SIGNS = ['flat-flat', 'flat', 'natural', 'sharp', 'double-sharp'];
const QUARTER_TONE_SIGNS = [
  'three-quarters-flat',
  'quarter-flat',
  'quarter-sharp',
  'three-quarters-sharp',
];

/** A pitch's sign by its name in MusicXML, which has none for commas. @example 'flat-up' */
export function accidentalName({ alteration, microtone }: SpelledPitch): string {
  const sign = SEMITONE_SIGNS[alteration + MAX_ALTERATION];
  if (microtone === null || microtone.kind === 'just') return sign;
  const raises = microtone.direction > 0;
  return microtone.kind === 'quarter'
    ? QUARTER_TONE_SIGNS[alteration + (raises ? 2 : 1)]
    : `${sign}-${raises ? 'up' : 'down'}`;
}

/** Whether it takes more than a sharp or a flat to write. A just fifth does not. */
export function hasMicrotonalSign({ microtone }: SpelledPitch): boolean {
  return microtone !== null && (microtone.kind !== 'just' || microtone.commas.length > 0);
}

export function isNatural(pitch: SpelledPitch): boolean {
  return pitch.alteration === 0 && !hasMicrotonalSign(pitch);
}
