import { FIVE_INSIDE_THREE, note, rest, tuplet } from '@/test/rhythms';
import { clicksBetween } from '../clickSequence';
import { rhythmSequence } from '../rhythmSequence';

const setup = (rhythm, bpm = 60, beatUnit = 'quarter') => ({ bpm, beatUnit, rhythm });

/** At 1,000 frames a second, so each frame is a millisecond. */
function timesMs({ value }, soundSetId, toMs) {
  return clicksBetween(value, 1000, 0, toMs)
    .filter((click) => click.soundSetId === soundSetId)
    .map(({ frame }) => frame);
}

describe('rhythmSequence', () => {
  it('loops the notes and leaves out the rests', () => {
    const rhythm = tuplet(3, 2, 8, [note(8), rest(8), note(8)]);
    expect(timesMs(rhythmSequence(setup(rhythm), true), 'wood', 2000)).toEqual([
      0, 667, 1000, 1667,
    ]);
  });

  it('clicks once for each beat unit', () => {
    const sequence = rhythmSequence(setup(tuplet(4, 3, 4), 120, 'dotted-quarter'), true);
    expect(timesMs(sequence, 'hi-hat', 1000)).toEqual([0, 500]);
    expect(timesMs(sequence, 'wood', 1000)).toEqual([0, 250, 500, 750]);
  });

  it('keeps the reference click steady under a loop of a beat and a half', () => {
    const sequence = rhythmSequence(setup(tuplet(2, 3, 8)), true);
    expect(timesMs(sequence, 'hi-hat', 4000)).toEqual([0, 1000, 2000, 3000]);
    expect(timesMs(sequence, 'wood', 3000)).toEqual([0, 750, 1500, 2250]);
  });

  it('plays the reference click under nothing but rests', () => {
    const sequence = rhythmSequence(setup(tuplet(2, 2, 4, [rest(2)])), true);
    expect(timesMs(sequence, 'hi-hat', 2000)).toEqual([0, 1000]);
  });

  it('starts the thousandth loop, and its reference click, on their exact frame', () => {
    // 999 × 2 × 60/137 s × 44,100 = 38,589,109.49
    const { value } = rhythmSequence(setup(FIVE_INSIDE_THREE, 137), true);
    expect(clicksBetween(value, 44_100, 38_589_000, 38_590_000)).toMatchObject([
      { frame: 38_589_109, role: 'strong' },
      { frame: 38_589_109, soundSetId: 'hi-hat' },
    ]);
  });

  it('refuses a loop too fast to play', () => {
    expect(rhythmSequence(setup(tuplet(32, 1, 256)), true).message).toMatch(/too fast to play/);
  });
});
