import { describeSound, ratioResult } from '../ratioResult';

const NOTATION = { a4Hz: 440, spelling: 'sharps', accidentals: 'semitone' };

describe('describeSound', () => {
  it.each([
    ['3/2', 220, 'Sounds 220 Hz and 330 Hz, E4 +2.0.'],
    ['243', 220, 'Choose Octave-reduced'],
    ['1/16', 220, 'Choose Octave-reduced'],
    ['3/2', 15_000, 'Choose a lower root'],
    ['3/2', 19.4, 'Choose a higher root'],
  ])('says of %s from %d Hz: %s', (expression, rootHz, words) => {
    expect(describeSound(ratioResult(expression, 'full', rootHz, NOTATION))).toContain(words);
  });
});
