import type { MetronomeSetup } from '@/src/data/metronomeSetup';
import { SOUND_SETS } from '@/src/data/soundSets';
import { fileName } from '@/src/services/sharing/fileName';
import type { SharedFile } from '@/src/services/sharing/sharing';
import { capitalize, formatCount, formatDecimal } from '@/src/theory/format';
import { formatMeter, pulseCount } from '@/src/theory/time/meter';
import { barBpm, describeTempo, pulseSeconds } from '@/src/theory/time/metronome';
import { metronomeMidi, metronomeTitle } from '@/src/theory/time/metronomeMidi';

const CURVE_NAMES = { linear: 'linear', exp: 'exponential' };

export function metronomeText(setup: MetronomeSetup): string {
  const { meterGroups, accents, subdivision, soundSetId, countInBars, ramp } = setup;
  const pulses = pulseCount(meterGroups);
  const seconds = pulseSeconds(setup, barBpm(setup, 0));
  const working = `${pulses} × ${formatDecimal(seconds * 1000, 3)} ms = ${formatDecimal(seconds * pulses, 3)} s`;

  return [
    'Metronome',
    `${capitalize(describeTempo(setup))} in ${formatMeter(setup)}`,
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

export function metronomeMidiFile(setup: MetronomeSetup): SharedFile {
  return { name: fileName(metronomeTitle(setup), 'mid'), bytes: metronomeMidi(setup) };
}
