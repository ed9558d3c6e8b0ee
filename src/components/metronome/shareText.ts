import type { MetronomeSetup } from '@/src/data/metronomeSetup';
import { SOUND_SETS } from '@/src/data/soundSets';
import { capitalize, formatCount, formatDecimal } from '@/src/theory/format';
import { formatMeter, pulseCount } from '@/src/theory/time/meter';
import { barBpm, describeTempo, pulseSeconds } from '@/src/theory/time/metronome';

const CURVE_NAMES = { linear: 'linear', exp: 'exponential' };

/** @example '♩ = 120 in 7/8 (2+2+3)' */
function setupHeading(setup: MetronomeSetup): string {
  return `${capitalize(describeTempo(setup))} in ${formatMeter(setup)}`;
}

export function metronomeText(setup: MetronomeSetup): string {
  const { meterGroups, accents, subdivision, soundSetId, countInBars, ramp } = setup;
  const pulses = pulseCount(meterGroups);
  const seconds = pulseSeconds(setup, barBpm(setup, 0));
  const working = `${pulses} × ${formatDecimal(seconds * 1000, 3)} ms = ${formatDecimal(seconds * pulses, 3)} s`;

  return [
    'Metronome',
    setupHeading(setup),
    ramp && `Ramp: ${formatCount(ramp.bars, 'bar')}, ${CURVE_NAMES[ramp.curve]}`,
    `Accents: ${accents.join(', ')}`,
    subdivision > 1 && `Subdivision: ${subdivision} clicks a pulse`,
    countInBars > 0 && `Count-in: ${formatCount(countInBars, 'bar')}`,
    `Sound: ${SOUND_SETS.find(({ id }) => id === soundSetId)?.name ?? 'Silent'}`,
    `${ramp ? 'First bar' : 'Bar'}: ${working}`,
  ]
    .filter(Boolean)
    .join('\n');
}
