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

/** What is left of a bin's magnitude when that of the `neighbors` is taken off. */
function spillAt(bin: number, { powers, binHz }: Spectrum, neighbors: Peak[]): number {
  let spill = Math.sqrt(powers[bin]);
  for (const tone of neighbors) spill -= leakInto(bin, tone, binHz);
  return spill;
}

/** A tone that starts, stops or wavers within the window spills into the bins around its own. */
function isSteady(bin: number, spectrum: Spectrum, neighbors: Peak[]): boolean {
  const maxSpill = MAX_SPILL * Math.sqrt(spectrum.powers[bin]);
  const reach = Math.max(LOBE_BINS + 1, Math.round(SIDEBAND_HZ / spectrum.binHz));
  for (let away = LOBE_BINS + 1; away <= reach; away += 1) {
    if (spillAt(bin - away, spectrum, neighbors) > maxSpill) return false;
    if (spillAt(bin + away, spectrum, neighbors) > maxSpill) return false;
  }
  return true;
}

/** The peaks over `floorDb` that sound evenly all through the window, in no order. */
export function steadyTones(spectrum: Spectrum, floorDb: number): Peak[] {
  const bins = peakBins(spectrum, floorDb);
  const tones = bins.map((bin) => (isSteady(bin, spectrum, []) ? peakNear(bin, spectrum) : null));

  // A quiet tone is tried again without what a loud, steady neighbor leaks around it.
  const besideOthers = bins.filter((bin, index) => {
    if (tones[index] || !(tones[index - 1] || tones[index + 1])) return false;
    const neighbors = [tones[index - 1], tones[index + 1]].flatMap((tone) => tone ?? []);
    return isSteady(bin, spectrum, neighbors);
  });
  return [
    ...tones.filter((tone) => tone !== null),
    ...besideOthers.map((bin) => peakNear(bin, spectrum)),
  ];
}
