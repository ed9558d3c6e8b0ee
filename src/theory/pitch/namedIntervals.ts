import { formatCount } from '../format';

/** The just intervals and commas that have a name. The first name is the one shown. */
export const JUST_INTERVALS: Record<string, string[] | undefined> = {
  '1/1': ['unison', 'just unison'],
  '4375/4374': ['ragisma'],
  '2401/2400': ['breedsma'],
  '32805/32768': ['schisma'],
  '225/224': ['septimal kleisma'],
  '15625/15552': ['kleisma'],
  '2048/2025': ['diaschisma'],
  '81/80': ['syntonic comma', 'comma of Didymus'],
  '531441/524288': ['Pythagorean comma', 'ditonic comma'],
  '64/63': ['septimal comma', 'comma of Archytas'],
  '49/48': ['septimal diesis'],
  '128/125': ['lesser diesis', 'diesis'],
  '36/35': ['septimal quarter tone'],
  '33/32': ['undecimal quarter tone', 'undecimal comma'],
  '648/625': ['greater diesis'],
  '28/27': ['septimal third tone'],
  '25/24': ['just chromatic semitone'],
  '21/20': ['septimal chromatic semitone'],
  '256/243': ['Pythagorean limma', 'limma', 'Pythagorean minor second'],
  '135/128': ['major chroma'],
  '17/16': ['17th harmonic'],
  '16/15': ['just minor second', 'just diatonic semitone', 'just semitone'],
  '2187/2048': ['Pythagorean apotome', 'apotome'],
  '15/14': ['septimal diatonic semitone'],
  '12/11': ['undecimal neutral second'],
  '10/9': ['minor whole tone', 'lesser tone'],
  '9/8': [
    'just major second',
    'just whole tone',
    'major whole tone',
    'greater tone',
    'Pythagorean major second',
  ],
  '8/7': ['septimal major second', 'supermajor second'],
  '7/6': ['septimal minor third', 'subminor third'],
  '75/64': ['just augmented second'],
  '32/27': ['Pythagorean minor third'],
  '19/16': ['19th harmonic'],
  '6/5': ['just minor third'],
  '11/9': ['undecimal neutral third'],
  '16/13': ['tridecimal neutral third'],
  '5/4': ['just major third'],
  '81/64': ['Pythagorean major third', 'ditone'],
  '32/25': ['just diminished fourth'],
  '9/7': ['septimal major third', 'supermajor third'],
  '21/16': ['septimal subfourth'],
  '4/3': ['just perfect fourth', 'Pythagorean perfect fourth'],
  '11/8': ['undecimal tritone', '11th harmonic'],
  '7/5': ['septimal tritone', 'lesser septimal tritone'],
  '1024/729': ['Pythagorean diminished fifth'],
  '45/32': ['just augmented fourth', 'just tritone'],
  '64/45': ['just diminished fifth'],
  '729/512': ['Pythagorean augmented fourth', 'Pythagorean tritone'],
  '10/7': ['greater septimal tritone'],
  '262144/177147': ['Pythagorean wolf fifth'],
  '40/27': ['just wolf fifth', 'grave fifth'],
  '3/2': ['just perfect fifth', 'Pythagorean perfect fifth'],
  '14/9': ['septimal minor sixth', 'subminor sixth'],
  '25/16': ['just augmented fifth'],
  '128/81': ['Pythagorean minor sixth'],
  '8/5': ['just minor sixth'],
  '13/8': ['tridecimal neutral sixth', '13th harmonic'],
  '18/11': ['undecimal neutral sixth'],
  '5/3': ['just major sixth'],
  '27/16': ['Pythagorean major sixth'],
  '12/7': ['septimal major sixth', 'supermajor sixth'],
  '7/4': ['harmonic seventh', 'septimal minor seventh', 'subminor seventh', '7th harmonic'],
  '16/9': ['Pythagorean minor seventh'],
  '9/5': ['just minor seventh'],
  '11/6': ['undecimal neutral seventh'],
  '15/8': ['just major seventh'],
  '243/128': ['Pythagorean major seventh'],
  '2/1': ['octave', 'just octave'],
  '9/4': ['just major ninth'],
  '12/5': ['just minor tenth'],
  '5/2': ['just major tenth'],
  '8/3': ['just perfect eleventh'],
  '3/1': ['just perfect twelfth', 'tritave'],
  '4/1': ['double octave'],
};

/** The major scale in semitones, which are also the white keys from C. */
export const NATURALS = [0, 2, 4, 5, 7, 9, 11];

/** The 12-TET intervals, by their number of semitones. */
const TEMPERED_INTERVALS: [short: string, name: string][] = [
  ['P1', 'unison'],
  ['m2', 'minor second'],
  ['M2', 'major second'],
  ['m3', 'minor third'],
  ['M3', 'major third'],
  ['P4', 'perfect fourth'],
  ['TT', 'tritone'],
  ['P5', 'perfect fifth'],
  ['m6', 'minor sixth'],
  ['M6', 'major sixth'],
  ['m7', 'minor seventh'],
  ['M7', 'major seventh'],
  ['P8', 'octave'],
  ['m9', 'minor ninth'],
  ['M9', 'major ninth'],
  ['m10', 'minor tenth'],
  ['M10', 'major tenth'],
  ['P11', 'perfect eleventh'],
  ['A11', 'augmented eleventh'],
  ['P12', 'perfect twelfth'],
  ['m13', 'minor thirteenth'],
  ['M13', 'major thirteenth'],
  ['m14', 'minor fourteenth'],
  ['M14', 'major fourteenth'],
  ['P15', 'double octave'],
];

/** Takes the ratio in lowest terms. @example justIntervalName('81/80') // 'syntonic comma' */
export function justIntervalName(ratio: string): string | null {
  return JUST_INTERVALS[ratio]?.[0] ?? null;
}

/** @example temperedInterval(28) // { short: 'M3+2oct', name: '2 octaves + major third' } */
export function temperedInterval(semitones: number): { short: string; name: string } {
  if (semitones < 0) {
    const upward = temperedInterval(-semitones);
    return { short: `−${upward.short}`, name: `${upward.name} down` };
  }
  if (semitones < TEMPERED_INTERVALS.length) {
    const [short, name] = TEMPERED_INTERVALS[semitones];
    return { short, name };
  }
  const octaves = Math.floor(semitones / 12);
  const whole = { short: `${octaves}oct`, name: formatCount(octaves, 'octave') };
  if (semitones % 12 === 0) return whole;
  const rest = temperedInterval(semitones % 12);
  return { short: `${rest.short}+${whole.short}`, name: `${whole.name} + ${rest.name}` };
}
