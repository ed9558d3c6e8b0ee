import { peakOf } from '@/src/dsp/__tests__/clickSupport';
import { chord, melody } from '@/src/theory/pitch/tones';
import { createRig, pass } from './engineRig';

const lastSecond = (samples) => samples.slice(-48_000);

/** Counts upward zero crossings. */
const cyclesIn = (samples) =>
  samples.filter((sample, frame) => sample > 0 && samples[frame - 1] <= 0).length;

const largestStep = (samples) =>
  peakOf(samples.slice(1).map((sample, frame) => sample - samples[frame]));

describe('a held tone', () => {
  it('follows an edit', async () => {
    const { engine, heard } = createRig();
    engine.playTone(440, 'pitch', 'sine');
    await pass(1.2);
    expect(cyclesIn(lastSecond(heard()))).toBe(440);
    engine.playTone(330, 'pitch', 'sine');
    await pass(1.2);
    expect(cyclesIn(lastSecond(heard()))).toBe(330);
  });

  it.each([
    ['stops', (engine) => engine.stop('pitch')],
    ['glides', (engine) => engine.playTone(60, 'pitch', 'sine')],
    ['changes volume', (engine) => engine.setVolume(0.1)],
    ['gives way to another', (engine) => engine.playTone(60, 'string', 'sine')],
    ['moves out of hearing', (engine) => engine.playTone(8, 'pitch', 'sine')],
  ])('does not pop when it starts or %s', async (_, act) => {
    const { engine, heard } = createRig();
    engine.playTone(100, 'pitch', 'sine');
    await pass(0.203);
    act(engine);
    await pass(0.3);
    const steepestOfFullScaleSine = (2 * Math.PI * 100) / 48_000;
    expect(largestStep(heard())).toBeLessThan(steepestOfFullScaleSine);
  });

  it.each([
    ['below hearing', 8.18, 48_000],
    ['above hearing', 21_000, 48_000],
    ['above half the sample rate', 9000, 16_000],
  ])('is silent %s', async (_, hz, sampleRate) => {
    const { engine, heard } = createRig(sampleRate);
    engine.playTone(hz, 'pitch', 'sine');
    await pass(0.3);
    expect(peakOf(heard())).toBe(0);
  });

  it('has at least sixteen harmonics when it is rich', async () => {
    const { engine, contexts } = createRig();
    engine.playTone(41.2, 'string', 'rich');
    await pass(0.1);
    expect(contexts[0].waves[0].filter((level) => level > 0).length).toBeGreaterThanOrEqual(16);
  });

  it('sounds below hearing when it is rich, as a B0 string tuned down an octave', async () => {
    const { engine, heard } = createRig();
    engine.playTone(15.43, 'string', 'rich');
    await pass(0.3);
    expect(peakOf(heard())).toBeGreaterThan(0.5);
  });

  it('starts at a volume that was set beforehand', async () => {
    const { engine, heard } = createRig();
    engine.setVolume(0.1);
    engine.playTone(440, 'pitch', 'sine');
    await pass(0.3);
    expect(peakOf(heard())).toBeGreaterThan(0.05);
    expect(peakOf(heard())).toBeLessThan(0.1);
  });
});

describe('chords and melodies', () => {
  it('do not clip with 64 partials at once', async () => {
    const { engine, heard } = createRig();
    engine.playTones(chord(Array.from({ length: 64 }, (_, n) => 55 * (n + 1))), 'series', 'sine');
    await pass(0.3);
    expect(peakOf(heard())).toBeGreaterThan(0.25);
    expect(peakOf(heard())).toBeLessThan(1);
  });

  it('play each note in turn, then end by themselves', async () => {
    const { engine, heard } = createRig();
    engine.playTones(melody([200, 300]), 'interval', 'sine');
    await pass(2.2);
    const samples = heard();
    expect(cyclesIn(samples.slice(12_000, 36_000))).toBe(100);
    expect(cyclesIn(samples.slice(60_000, 84_000))).toBe(150);
    expect(engine.soundingIds()).toEqual([]);
  });

  it('last their full length when played again', async () => {
    const { engine } = createRig();
    engine.playTones(melody([200]), 'interval', 'sine');
    await pass(0.8);
    engine.playTones(melody([200]), 'interval', 'sine');
    await pass(0.8);
    expect(engine.soundingIds()).toEqual(['interval']);
  });

  it('leave out a tone above half the sample rate', async () => {
    const { engine, heard } = createRig(16_000);
    engine.playTones(chord([9000]), 'series', 'sine');
    await pass(0.3);
    expect(peakOf(heard())).toBe(0);
  });

  it('start nothing when there are no tones', async () => {
    const { engine, contexts } = createRig();
    engine.playTones([], 'series', 'sine');
    expect(engine.soundingIds()).toEqual([]);
    await pass(1);
    expect(contexts).toEqual([]);
  });
});

describe('a drone', () => {
  it('outlasts a melody that is played over it', async () => {
    const { engine, heard } = createRig();
    engine.playDrone(100, 'drone');
    engine.playTones(melody([150]), 'degree', 'rich');
    await pass(2.5);
    expect(cyclesIn(lastSecond(heard()))).toBe(100);
  });

  it('does not clip under its own pitch', async () => {
    const { engine, heard } = createRig();
    engine.playDrone(100, 'drone');
    engine.playTones(chord([101]), 'degree', 'rich');
    await pass(1.5);
    expect(peakOf(heard())).toBeGreaterThan(0.7);
    expect(peakOf(heard())).toBeLessThan(1);
  });
});
