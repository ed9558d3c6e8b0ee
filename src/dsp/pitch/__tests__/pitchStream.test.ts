import { tone } from '@/test/signals';
import { createPitchStream } from '../pitchStream';

function feed(samples, sampleRate, bufferLength) {
  const push = createPitchStream();
  const frames = [];
  for (let start = 0; start < samples.length; start += bufferLength) {
    frames.push(...push(samples.subarray(start, start + bufferLength), sampleRate));
  }
  return frames;
}

describe.each([16_000, 44_100, 48_000, 88_200, 96_000])('a microphone at %i Hz', (sampleRate) => {
  it.each([27.5, 440, 4186.009])('reads %f Hz within 0.1 cent', (hz) => {
    const [{ reading }] = feed(tone(hz, { sampleRate, length: 8192 }), sampleRate, 1024);
    expect(Math.abs(1200 * Math.log2(reading.hz / hz))).toBeLessThan(0.1);
  });
});

it('completes a frame at 4,096 samples, and another every 2,048', () => {
  const push = createPitchStream();
  const counts = [4095, 1, 0, 2047, 1, 4096].map(
    (length) => push(new Float32Array(length), 48_000).length,
  );
  expect(counts).toEqual([0, 1, 0, 0, 1, 2]);
});

it.each([48_000, 96_000])('gives 22 frames in the first second at %i Hz', (sampleRate) => {
  expect(feed(new Float32Array(sampleRate), sampleRate, 4800)).toHaveLength(22);
});

it.each([1, 471, 4800])('gives the same frames from buffers of %i as from one', (bufferLength) => {
  const span = { sampleRate: 48_000, length: 12_000 };
  const samples = tone(220, span, { vibrato: { hz: 6, cents: 20 } });
  expect(feed(samples, 48_000, bufferLength)).toEqual(feed(samples, 48_000, span.length));
});

it('mixes no old samples into the first frame at a new rate', () => {
  const push = createPitchStream();
  push(tone(440, { sampleRate: 48_000, length: 5000 }), 48_000);
  const frames = push(tone(440, { sampleRate: 44_100, length: 4096 }), 44_100);
  expect(frames).toHaveLength(1);
  expect(frames[0].reading.hz).toBeCloseTo(440, 2);
});

describe('the input level', () => {
  const sine = tone(750, { sampleRate: 48_000, length: 4096 }, { partials: [1], amplitude: 1 });
  const levelDb = (samples) => createPitchStream()(samples, 48_000)[0].levelDb;

  it('is −3 dB for a full-scale sine', () => {
    expect(levelDb(sine)).toBeCloseTo(-3.01, 2);
  });

  it('leaves out a DC offset', () => {
    expect(levelDb(sine.map((sample) => sample / 10 + 0.5))).toBeCloseTo(-23.01, 2);
  });

  it('stops at −120 dB for silence', () => {
    expect(levelDb(new Float32Array(4096))).toBe(-120);
  });
});
