import { INSTRUMENTS } from '@/src/data/instruments';
import { chosenTuning, whereA4Lands, type TunerState } from '@/src/data/tunerState';
import { formatFixed, formatSigned } from '@/src/theory/format';
import { pitchClassName } from '@/src/theory/pitch/names';
import { verdict, type TunerReading, type TunerSetup } from '@/src/theory/pitch/tunerReading';

export function tunerText(
  state: TunerState,
  setup: TunerSetup,
  reading: TunerReading | null,
): string {
  const { intonation, strings, toleranceCents } = setup;
  const instrument = INSTRUMENTS.find(({ id }) => id === state.instrumentId)?.name;
  const lines = [
    `Tuner: ${instrument}`,
    `${intonation.temperament.name} on ${pitchClassName(intonation.root, intonation.spelling)}, ±${toleranceCents}¢`,
    `Reference ${state.a4Hz} Hz. ${whereA4Lands(intonation)}`,
  ];
  if (strings.length > 0) {
    lines.push(
      '',
      `${chosenTuning(state).name}, transposed by ${formatSigned(state.transpose, 0)}:`,
      ...strings.map(({ name, hz }) => `${name} ${formatFixed(hz, 2)} Hz`),
    );
  }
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
