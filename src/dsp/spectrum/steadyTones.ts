import { amplitudeOf, peakBins, peakNear, type Peak, type Spectrum } from './peaks';

/** Under a Hann window, a steady sine fills this many bins to either side. */
export const LOBE_BINS = 2;
/** Just beyond them it leaves at most −31 dB. This allows −25 dB, so a fading string passes too. */
const MAX_SPILL = 0.056;
/** Vibrato, tremolo and repeated notes have steady sidebands, which lie closer than this. */
const MIN_SPACING_HZ = 15;

/** A bound on what a steady sine leaks into a bin outside its lobe. */
function leakInto(bin: number, tone: Peak, binHz: number): number {
  const away = Math.max(LOBE_BINS, Math.abs(bin - tone.hz / binHz));
  return amplitudeOf(tone) / (Math.PI * away * (away ** 2 - 1));
}

/** A bin's magnitude, less what the `neighbors` leak into it. */
function spillAt(bin: number, { powers, binHz }: Spectrum, neighbors: Peak[]): number {
  let spill = Math.sqrt(powers[bin]);
  for (const tone of neighbors) spill -= leakInto(bin, tone, binHz);
  return spill;
}

/** A tone that starts, stops or wavers within the window spills into the bins beside its lobe. */
function steadyToneAt(bin: number, spectrum: Spectrum, neighbors: Peak[]): Peak | null {
  const maxSpill = MAX_SPILL * Math.sqrt(spectrum.powers[bin]);
  const isSteady =
    spillAt(bin - LOBE_BINS - 1, spectrum, neighbors) <= maxSpill &&
    spillAt(bin + LOBE_BINS + 1, spectrum, neighbors) <= maxSpill;
  return isSteady ? peakNear(bin, spectrum) : null;
}

/** The peaks over `floorDb` that sound evenly all through the window, lowest first. */
export function steadyTones(spectrum: Spectrum, floorDb: number): Peak[] {
  const bins = peakBins(spectrum, floorDb);
  const clear = bins.map((bin) => steadyToneAt(bin, spectrum, []));

  // A quiet tone is tried again without what a loud, steady neighbor leaks around it.
  const steady = clear.map((tone, index) => {
    const neighbors = [clear[index - 1], clear[index + 1]].filter((each) => !!each);
    return tone || neighbors.length === 0 ? tone : steadyToneAt(bins[index], spectrum, neighbors);
  });

  /** A sideband has a close neighbor that is steady or louder. Mere noise beside a tone is neither. */
  function isSidebandOf(tone: Peak, neighbor: number): boolean {
    if (neighbor < 0 || neighbor >= bins.length) return false;
    const { hz, magnitudeDb } = peakNear(bins[neighbor], spectrum);
    const isClose = Math.abs(hz - tone.hz) < MIN_SPACING_HZ;
    return isClose && (steady[neighbor] !== null || magnitudeDb > tone.magnitudeDb);
  }

  return steady.filter(
    (tone, index): tone is Peak =>
      tone !== null && !isSidebandOf(tone, index - 1) && !isSidebandOf(tone, index + 1),
  );
}
