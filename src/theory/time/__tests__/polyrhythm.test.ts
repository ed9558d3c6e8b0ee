import { compositePattern, cycleMs, formatPosition, isHeard } from '../polyrhythm';

describe.each([
  { bpm: 60, pulses: [3, 2], lengthMs: 3000, attacks: 4, coincidences: 1, gap: 1 / 6 },
  { bpm: 100, pulses: [4, 6, 3], lengthMs: 2400, attacks: 8, coincidences: 4, gap: 1 / 12 },
  {
    bpm: 120,
    pulses: [27, 28, 29, 30, 31, 32],
    lengthMs: 13_500,
    attacks: 166,
    coincidences: 6,
    gap: 1 / 992,
  },
])('$pulses at $bpm BPM', ({ bpm, pulses, lengthMs, attacks, coincidences, gap }) => {
  const composite = compositePattern(pulses);

  it('lasts as many beats as the first stream has pulses', () => {
    expect(cycleMs(bpm, pulses)).toBe(lengthMs);
  });

  it('counts a shared attack once, as a coincidence', () => {
    expect(composite.attacks).toHaveLength(attacks);
    expect(composite.coincidences).toHaveLength(coincidences);
  });

  it('keeps its two closest attacks apart', () => {
    const phases = [...composite.attacks.map(({ phase }) => phase), 1];
    const gaps = phases.slice(1).map((phase, index) => phase - phases[index]);
    expect(Math.min(...gaps)).toBeCloseTo(gap, 12);
  });
});

it.each([
  [[3, 2], '0 1/3 1/2 2/3'],
  [[4, 6, 3], '0 1/6 1/4 1/3 1/2 2/3 3/4 5/6'],
])('places the attacks of %j at %s', (pulses, positions) => {
  const { attacks } = compositePattern(pulses);
  expect(attacks.map(({ position }) => formatPosition(position)).join(' ')).toBe(positions);
});

describe('isHeard', () => {
  const plain = { muted: false, solo: false };
  const heard = (...streams) => streams.map((stream) => isHeard(stream, streams));

  it('silences every stream that is not soloed', () => {
    const solo = { muted: false, solo: true };
    expect(heard(solo, plain, solo)).toEqual([true, false, true]);
  });

  it('keeps a muted stream silent when it is soloed', () => {
    expect(heard({ muted: true, solo: true }, plain)).toEqual([false, false]);
  });
});
