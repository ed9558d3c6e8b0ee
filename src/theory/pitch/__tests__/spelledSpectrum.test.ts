import { nameAndCents, spelledName } from '../names';
import { spellSpectrum } from '../spelledSpectrum';

const notation = (accidentals) => ({ a4Hz: 440, spelling: 'sharps', accidentals });

it('names the fundamental of a typed B♭ and F with a flat', () => {
  const fifth = [
    { midi: 58, cents: 0, alteration: -1 },
    { midi: 65, cents: 0, alteration: 0 },
  ];
  const [{ nearest }] = spellSpectrum(fifth, notation('semitone')).fundamentals;
  expect(spelledName(nearest)).toBe('B♭2');
});

it('writes a just chord in Helmholtz–Ellis from its fundamental', () => {
  const { inputs } = spellSpectrum([440, 550, 770], notation('just'));
  expect(inputs.map(({ written }) => spelledName(written))).toEqual([
    'A4',
    'C♯5 down 1 syntonic comma',
    'G5 down 1 septimal comma',
  ]);
});

it('gives a measured chord semitones and cents in Helmholtz–Ellis', () => {
  const { inputs } = spellSpectrum([440, 551], notation('just'));
  expect(nameAndCents(inputs[1].written)).toBe('C♯5 −11');
});

it('keeps the true cents of a tone that lies just off its partial', () => {
  const [difference] = spellSpectrum([440, 550.03], notation('just')).tones;
  expect(difference.written.cents).toBeCloseTo(1200 * Math.log2(110.03 / 110), 6);
});
