import type { Analysis } from '@/src/data/analyses';
import { MAX_PARTIALS, PARTIALS_RANGE_DB } from '@/src/dsp/spectrum/findPartials';
import type { Fundamental } from '@/src/dsp/spectrum/fundamental';
import type { Moment, PartialPeak } from '@/src/dsp/spectrum/moment';
import { topHz } from '@/src/dsp/spectrum/viewport';
import { formatDecimal, formatFixed } from '@/src/theory/format';
import { describeNote } from '@/src/theory/pitch/names';
import { HZ_RANGE } from '@/src/theory/range';
import { formatTime } from '@/src/theory/time/clock';

function formatKilohertz(hz: number): string {
  return `${formatDecimal(hz / 1000, 2)} kHz`;
}

/** With the top frequency, where that is an audible one. @example '16 kHz · up to 8 kHz' */
export function describeRate(sampleRate: number): string {
  const rate = formatKilohertz(sampleRate);
  const top = topHz(sampleRate);
  return top < HZ_RANGE.max ? `${rate} · up to ${formatKilohertz(top - (top % 100))}` : rate;
}

/** @example '00:06.000 · 44.1 kHz' */
export function summarizeAnalysis({ durationMs, sampleRate }: Analysis): string {
  return `${formatTime(durationMs)} · ${describeRate(sampleRate)}`;
}

export const FUNDAMENTAL_REMARKS: Record<Fundamental['kind'], string | null> = {
  harmonic: null,
  stretched: 'Numbered as a stretched series: these partials run sharp, as a stiff string’s do.',
  unplayed: 'The partials only imply this fundamental: in the sound, it is faint or absent.',
};

/** Which peaks are listed. */
export function listingRule({ partials }: Moment): string {
  return partials.length < MAX_PARTIALS
    ? `Peaks within ${PARTIALS_RANGE_DB} dB of the strongest`
    : `The ${MAX_PARTIALS} strongest peaks`;
}

/** @example '660 Hz, E5 +2.0¢, −21.6 dB, harmonic 3' */
export function describePartial(partial: PartialPeak): string {
  const { magnitudeDb, harmonic, isStray } = partial;
  const description = `${describeNote(partial)}, ${formatFixed(magnitudeDb, 1)} dB`;
  if (isStray) return `${description}, left out of the fundamental`;
  return harmonic === null ? description : `${description}, harmonic ${harmonic}`;
}
