import { runOf } from '@/test/tracks';
import { mixClicks, silenceAt } from '../clickMixer';
import { createClickBank } from '../clickSynthesis';
import { clickWav } from '../clickWav';
import { trackSequence } from '../trackSequence';
import { onsetsIn, peakOf } from './clickSupport';

function fileOf(sequence) {
  return new Uint8Array(Buffer.concat([...clickWav(sequence).slices]));
}

const samplesOf = (sequence) => new Int16Array(fileOf(sequence).buffer, 44);

it('starts each click on its frame', () => {
  const sequence = trackSequence(runOf('q=90 2/4 q3=q 2/4 hold 2.5 q=60 2/10'), 'wood');
  const seconds = [0, 2 / 3, 4 / 3, 16 / 9, 20 / 9 + 2.5, 20 / 9 + 2.9];
  expect(onsetsIn(samplesOf(sequence))).toEqual(seconds.map((each) => Math.round(48_000 * each)));
});

it('lasts as long as the track, and says so beforehand', () => {
  const sequence = trackSequence(runOf('q=60 5/4'), 'wood');
  expect(fileOf(sequence)).toHaveLength(44 + 5 * 96_000);
  expect(clickWav(sequence).size).toBe(44 + 5 * 96_000);
});

it.each(['wood', 'bell'])(
  'holds the live mix to one 16-bit step, where clicks overlap on %s',
  (sound) => {
    const sequence = trackSequence(runOf('q=131 7/8x4 q=200..400 5/16x6 7/32x9 4/4'), sound);
    const samples = samplesOf(sequence);
    const clicks = [...sequence.clicks(48_000, 0)];
    const live = mixClicks(silenceAt(0), clicks, samples.length, createClickBank(48_000)).samples;
    expect(peakOf(live.map((sample, frame) => sample * 0x8000 - samples[frame]))).toBeLessThan(
      1.01,
    );
  },
);
