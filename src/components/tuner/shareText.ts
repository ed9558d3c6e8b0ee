import { INSTRUMENTS } from '@/src/data/instruments';
import { degreesIn } from '@/src/data/scaleSetup';
import {
  chosenTuning,
  describeTargets,
  hasOwnTargets,
  whereA4Lands,
  type TunerState,
} from '@/src/data/tunerState';
import { formatFixed, formatSigned } from '@/src/theory/format';
import { pitchClassName } from '@/src/theory/pitch/names';
import {
  verdict,
  type Target,
  type TunerReading,
  type TunerSetup,
} from '@/src/theory/pitch/tunerReading';
import { degreeHz, ROOT } from '@/src/theory/scale/scale';

function targetLine({ name, hz }: Target): string {
  return `${name} ${formatFixed(hz, 2)} Hz`;
}

function instrumentLines(state: TunerState, { intonation, strings }: TunerSetup): string[] {
  const instrument = INSTRUMENTS.find(({ id }) => id === state.instrumentId)?.name;
  const lines = [
    `Tuner: ${instrument}`,
    `${intonation.temperament.name} on ${pitchClassName(intonation.root, intonation.spelling)}, ±${state.toleranceCents}¢`,
    `Reference ${state.a4Hz} Hz. ${whereA4Lands(intonation)}`,
  ];
  if (strings.length === 0) return lines;
  const tuning = `${chosenTuning(state).name}, transposed by ${formatSigned(state.transpose, 0)}:`;
  return [...lines, '', tuning, ...strings.map(targetLine)];
}

function ownTargetLines(state: TunerState, { intonation, strings, scale }: TunerSetup): string[] {
  const targets = scale
    ? [ROOT, ...degreesIn(state.degrees)].map((degree) => ({
        name: degree.text,
        hz: degreeHz(scale.rootHz, degree),
      }))
    : strings;
  return [
    `Tuner: ${describeTargets(state, intonation.spelling)}`,
    `Reference ${state.a4Hz} Hz, ±${state.toleranceCents}¢`,
    '',
    ...targets.map(targetLine),
  ];
}

export function tunerText(
  state: TunerState,
  setup: TunerSetup,
  reading: TunerReading | null,
): string {
  const lines = hasOwnTargets(state) ? ownTargetLines(state, setup) : instrumentLines(state, setup);
  if (reading) {
    const [heard, target] = [reading.hz, reading.target.hz].map((hz) => formatFixed(hz, 2));
    lines.push(
      '',
      `Last reading: ${reading.target.name} at ${heard} Hz, ${verdict(reading).toLowerCase()}`,
      `1200 × log₂(${heard} ÷ ${target}) = ${formatSigned(reading.cents, 1)}¢`,
    );
  }
  return lines.join('\n');
}
