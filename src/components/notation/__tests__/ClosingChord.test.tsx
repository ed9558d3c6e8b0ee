import { harmonicSeries } from '@/src/theory/pitch/harmonicSeries';
import { layOutChord } from '../chordLayout';
import { spaceThatFits } from '../ClosingChord';
import { CLEF_SPACES } from '../StaffLines';

const EIGHTH_TONES = { a4Hz: 440, spelling: 'sharps', accidentals: 'eighth' };

it.each([12, 32, 64])(
  'fits a chord of %d eighth tones and one more note in 320 points',
  (count) => {
    const chord = layOutChord(harmonicSeries(55, 'harmonic', count, EIGHTH_TONES));
    expect((CLEF_SPACES + chord.width) * spaceThatFits(chord, 320)).toBeLessThan(320 - 44);
  },
);
