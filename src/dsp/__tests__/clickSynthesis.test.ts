import FFT from 'fft.js';
import { SOUND_SETS } from '@/src/data/soundSets';
import { synthesizeClick } from '../clickSynthesis';
import { peakOf } from './clickSupport';

const RATE = 48_000;
const IDS = SOUND_SETS.map(({ id }) => id);
const ROLES = [
  'strong',
  'medium',
  'off',
  'subdivision',
  'countInStrong',
  'countInMedium',
  'countIn',
];
const FFT_SIZE = 8192;
const fft = new FFT(FFT_SIZE);

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** The mean of `measure(hz)` over the sound's power. */
function spectralMean(samples, measure) {
  const bins = fft.createComplexArray();
  const padded = Array.from({ length: FFT_SIZE }, (_, frame) => samples[frame] ?? 0);
  fft.realTransform(bins, padded);
  const power = Array.from(
    { length: FFT_SIZE / 2 },
    (_, k) => bins[2 * k] ** 2 + bins[2 * k + 1] ** 2,
  );
  return sum(power.map((value, k) => value * measure((k * RATE) / FFT_SIZE))) / sum(power);
}

describe.each(IDS)('%s', (id) => {
  const clicks = [16_000, 44_100, RATE].flatMap((rate) =>
    ROLES.map((role) => synthesizeClick(id, role, rate)),
  );

  it('sounds from its first sample', () => {
    expect(Math.min(...clicks.map((click) => Math.abs(click[0])))).toBeGreaterThan(0.01);
  });

  it('fades to nothing', () => {
    expect(Math.max(...clicks.map((click) => peakOf(click.slice(-3))))).toBeLessThan(0.01);
  });

  it('gets quieter from the strong accent down to the subdivision', () => {
    const [strong, medium, off, subdivision] = clicks.map(peakOf);
    expect(strong).toBeGreaterThan(medium);
    expect(medium).toBeGreaterThan(off);
    expect(off).toBeGreaterThan(subdivision);
  });

  it('has over a quarter of its power above 500 Hz, where a phone can play it', () => {
    const share = spectralMean(synthesizeClick(id, 'off', RATE), (hz) => (hz > 500 ? 1 : 0));
    expect(share).toBeGreaterThan(0.25);
  });
});

it('sets any two sounds apart by a fourth in brightness or by half again in length', () => {
  const sounds = [...IDS.map((id) => [id, 'off']), ['wood', 'countIn']].map(([id, role]) => {
    const samples = synthesizeClick(id, role, RATE);
    const energy = samples.map((sample) => sample ** 2);
    return {
      name: `${id} ${role}`,
      brightness: spectralMean(samples, (hz) => hz),
      length: sum(energy.map((value, frame) => value * frame)) / sum(energy),
    };
  });
  const ratio = (a, b) => Math.max(a / b, b / a);
  const alike = sounds.flatMap((a, index) =>
    sounds
      .slice(index + 1)
      .filter((b) => ratio(a.brightness, b.brightness) < 4 / 3 && ratio(a.length, b.length) < 1.5)
      .map((b) => [a, b]),
  );
  expect(alike).toEqual([]);
});
