import { sum } from '@/src/theory/sum';

export interface Peak {
  hz: number;
  /** A full-scale sine has 0. */
  magnitudeDb: number;
}

export interface Spectrum {
  powers: Float64Array;
  binHz: number;
}

export function amplitudeOf({ magnitudeDb }: Peak): number {
  return 10 ** (magnitudeDb / 20);
}

export function totalPower(peaks: Peak[]): number {
  return sum(peaks.map((peak) => amplitudeOf(peak) ** 2));
}

export function strongestDb(peaks: Peak[]): number {
  return Math.max(...peaks.map((peak) => peak.magnitudeDb));
}

/** The `count` loudest, in the order that they were given. */
export function strongest<P extends Peak>(peaks: P[], count: number): P[] {
  if (peaks.length <= count) return peaks;
  const chosen = new Set([...peaks].sort((a, b) => b.magnitudeDb - a.magnitudeDb).slice(0, count));
  return peaks.filter((peak) => chosen.has(peak));
}

/** The bins over `floorDb` that are louder than their neighbors. */
export function peakBins({ powers }: Spectrum, floorDb: number): number[] {
  const floor = 10 ** (floorDb / 10);
  const lastBin = powers.length - 1;
  const bins: number[] = [];
  for (let bin = 1; bin < lastBin; bin += 1) {
    const power = powers[bin];
    // Of two equal bins only the lower counts, so a tone midway between them is one peak.
    if (power > floor && power > powers[bin - 1] && power >= powers[bin + 1]) bins.push(bin);
  }
  return bins;
}

/**
 * Under a Hann window, three magnitudes give a steady sine's place between the bins exactly. Its
 * level is then made up for how far the window's response has fallen there.
 */
export function peakNear(bin: number, { powers, binHz }: Spectrum): Peak {
  const below = Math.sqrt(powers[bin - 1]);
  const at = Math.sqrt(powers[bin]);
  const above = Math.sqrt(powers[bin + 1]);
  const offset = (2 * (above - below)) / (below + 2 * at + above);
  const sinc = offset === 0 ? 1 : Math.sin(Math.PI * offset) / (Math.PI * offset);
  const response = sinc / (1 - offset ** 2);
  return {
    hz: (bin + offset) * binHz,
    magnitudeDb: 20 * Math.log10(at / response),
  };
}
