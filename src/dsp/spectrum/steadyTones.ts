import { sum } from '@/src/theory/sum';
import { amplitudeOf, peakBins, peakNear, type Peak, type Spectrum } from './peaks';

/** Under a Hann window, a steady sine fills this many bins to either side. */
export const LOBE_BINS = 2;
/** Just beyond them it leaves at most −31 dB. This is −25, so that a fading string passes too. */
const MAX_SPILL = 0.056;
/** Vibrato and repeated notes put sidebands up to this far from a partial. */
const SIDEBAND_HZ = 8.5;

/** A bound on what a steady sine leaks into a bin outside its lobe. */
function leakInto(bin: number, tone: Peak, binHz: number): number {
  const away = Math.max(LOBE_BINS, Math.abs(bin - tone.hz / binHz));
  return amplitudeOf(tone) / (Math.PI * away * (away ** 2 - 1));
}

/** A tone that starts, stops or wavers within the window spills into the bins around its own. */
function isSteady(bin: number, { powers, binHz }: Spectrum, neighbors: Peak[]): boolean {
  const maxOwnSpill = MAX_SPILL * Math.sqrt(powers[bin]);
  const isClear = (other: number): boolean =>
    Math.sqrt(powers[other]) <=
    maxOwnSpill + sum(neighbors.map((tone) => leakInto(other, tone, binHz)));

  const reach = Math.max(LOBE_BINS + 1, Math.round(SIDEBAND_HZ / binHz));
  for (let away = LOBE_BINS + 1; away <= reach; away += 1) {
    if (!isClear(bin - away) || !isClear(bin + away)) return false;
  }
  return true;
}

/** The peaks over `floorDb` that sound evenly all through the window. */
export function steadyTones(spectrum: Spectrum, floorDb: number): Peak[] {
  const bins = peakBins(spectrum, floorDb);
  const tones = bins.map((bin) => (isSteady(bin, spectrum, []) ? peakNear(bin, spectrum) : null));

  // A quiet tone is not to blame for what a loud, steady neighbor leaks around it.
  return bins.flatMap((bin, index) => {
    if (tones[index]) return [tones[index]];
    if (!tones[index - 1] && !tones[index + 1]) return [];
    const neighbors = [tones[index - 1], tones[index + 1]].flatMap((tone) => tone ?? []);
    return isSteady(bin, spectrum, neighbors) ? [peakNear(bin, spectrum)] : [];
  });
}
