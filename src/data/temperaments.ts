import { ratioToCents } from '@/src/theory/pitch/frequency';
import { offsetsFromFifths, type Temperament } from '@/src/theory/pitch/temperament';
import { choiceField } from './fields/choiceField';

const PYTHAGOREAN_COMMA = ratioToCents(531441 / 524288);
const SYNTONIC_COMMA = ratioToCents(81 / 80);

/** Each fifth by its lower note, on root C. The twelfth, from F, takes what is left. */
const FIFTHS = ['C', 'G', 'D', 'A', 'E', 'B', 'F♯', 'C♯', 'G♯', 'E♭', 'B♭'];

/** Takes groups of fifths and how many cents narrow they are. All other fifths are pure. */
function narrowing(groups: Record<string, number>): number[] {
  const centsByFifth = new Map(
    Object.entries(groups).flatMap(([fifths, cents]) =>
      fifths.split(' ').map((fifth) => [fifth, cents] as const),
    ),
  );
  return offsetsFromFifths(FIFTHS.map((fifth) => centsByFifth.get(fifth) ?? 0));
}

export const TEMPERAMENTS: (Temperament & { character: string })[] = [
  {
    id: 'equal',
    name: 'Equal',
    character: 'Every key alike',
    centsOffsets: new Array<number>(12).fill(0),
  },
  {
    id: 'werckmeister-3',
    name: 'Werckmeister III',
    character: 'Four narrow fifths, eight pure',
    centsOffsets: narrowing({ 'C G D B': PYTHAGOREAN_COMMA / 4 }),
  },
  {
    id: 'kirnberger-3',
    name: 'Kirnberger III',
    character: 'A pure third on the root',
    centsOffsets: narrowing({
      'C G D A': SYNTONIC_COMMA / 4,
      'F♯': PYTHAGOREAN_COMMA - SYNTONIC_COMMA,
    }),
  },
  {
    id: 'vallotti',
    name: 'Vallotti',
    character: 'Six narrow fifths, six pure',
    centsOffsets: narrowing({ 'F C G D A E': PYTHAGOREAN_COMMA / 6 }),
  },
  {
    id: 'young-1',
    name: 'Young I',
    character: 'Thirds widen evenly away from the root',
    centsOffsets: narrowing({
      'C G D A': (3 / 16) * SYNTONIC_COMMA,
      'E B B♭ F': PYTHAGOREAN_COMMA / 4 - (3 / 16) * SYNTONIC_COMMA,
    }),
  },
  {
    id: 'meantone-quarter',
    name: 'Quarter-comma meantone',
    character: 'Eight pure thirds and a wide wolf fifth',
    hasWolf: true,
    centsOffsets: narrowing({
      'E♭ B♭ F C G D A E B F♯ C♯': SYNTONIC_COMMA / 4,
      'G♯': PYTHAGOREAN_COMMA - (11 / 4) * SYNTONIC_COMMA,
    }),
  },
  {
    id: 'pythagorean',
    name: 'Pythagorean',
    character: 'Eleven pure fifths and a narrow wolf',
    hasWolf: true,
    centsOffsets: narrowing({ 'G♯': PYTHAGOREAN_COMMA }),
  },
];

export const temperamentField = choiceField({
  label: 'Temperament',
  initial: 'equal',
  options: TEMPERAMENTS.map(({ id, name, character }) => ({
    value: id,
    label: name,
    detail: character,
  })),
});
