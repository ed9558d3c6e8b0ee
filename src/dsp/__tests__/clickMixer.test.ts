import { SOUND_SETS } from '@/src/data/soundSets';
import { mixClicks, silenceAt } from '../clickMixer';
import { clicksBetween } from '../clickSequence';
import { createClickBank } from '../clickSynthesis';
import { metronomeSequence } from '../metronomeSequence';
import { onsetsIn, peakOf, setupWith } from './clickSupport';

const DENSEST = { bpm: 400, denominator: 32, subdivision: 9, meterGroups: [2, 2] };

function render(changes, seconds, sampleRate = 48_000, blockFrames = 8192) {
  const sequence = metronomeSequence(setupWith(changes));
  const bank = createClickBank(sampleRate);
  const output = new Float32Array(seconds * sampleRate);
  for (let state = silenceAt(0); state.frame < output.length;) {
    const toFrame = Math.min(state.frame + blockFrames, output.length);
    const clicks = clicksBetween(sequence, sampleRate, state.frame, toFrame);
    const { samples, next } = mixClicks(state, clicks, toFrame, bank);
    output.set(samples, state.frame);
    state = next;
  }
  return output;
}

describe('mixClicks', () => {
  it.each([44_100, 48_000])('puts every onset of ten minutes on its frame at %d Hz', (rate) => {
    const frames = Array.from({ length: 1370 }, (_, beat) => Math.round((beat * 60 * rate) / 137));
    expect(onsetsIn(render({ bpm: 137 }, 600, rate))).toEqual(frames);
  });

  it('leaves a lone click as it was synthesized', () => {
    const click = createClickBank(48_000)('bell', 'strong');
    const mixed = render({ soundSetId: 'bell' }, 1);
    expect(peakOf(click.map((sample, frame) => sample - mixed[frame]))).toBe(0);
  });

  it('sounds the same wherever the blocks are divided', () => {
    const setup = { ...DENSEST, soundSetId: 'bell' };
    const whole = render(setup, 1, 48_000, 48_000);
    const pieces = render(setup, 1, 48_000, 777);
    expect(peakOf(whole.map((sample, frame) => sample - pieces[frame]))).toBeLessThan(1e-6);
  });

  it.each(SOUND_SETS)('does not clip at 480 clicks a second on $name', ({ id }) => {
    expect(peakOf(render({ ...DENSEST, soundSetId: id }, 1))).toBeLessThan(1);
  });

  it('does not clip when six streams coincide', () => {
    const clicks = SOUND_SETS.slice(0, 6).map(({ id }) => ({
      frame: 0,
      soundSetId: id,
      role: 'strong',
    }));
    const { samples } = mixClicks(silenceAt(0), clicks, 8192, createClickBank(48_000));
    expect(peakOf(samples)).toBeLessThan(1);
  });
});
