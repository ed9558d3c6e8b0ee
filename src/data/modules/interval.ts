import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { formatFixed } from '@/src/theory/format';
import { parseInterval } from '@/src/theory/parse/interval';
import { acceptedValue } from '@/src/theory/parse/parsed';
import { formatHz, frequencyToHz, type Pitch } from '@/src/theory/pitch/frequency';
import { studyInterval } from '@/src/theory/pitch/intervalStudy';
import { PRIME_LIMITS } from '@/src/theory/pitch/justRatios';
import { centsOf } from '@/src/theory/pitch/ratio';
import { abridgeRatio } from '@/src/theory/pitch/ratioText';
import { beatsAgainstTempered } from '@/src/theory/pitch/tempered';
import { choiceField } from '../fields/choiceField';
import { customField } from '../fields/customField';
import { intervalFields } from '../fields/intervalFields';
import { optionalField } from '../fields/optionalField';
import { frequencyField } from '../fields/pitchFields';
import { withOwnName } from '../fields/scaleFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';
import { degreesIn, describeDegrees, scaleTitle } from '../scaleSetup';
import { intervalViewField, joinAdded, scaleViewFields } from './intervalScale';

/** A3. Intervals also sound from here while there is no root. */
export const USUAL_ROOT: Pitch = { midi: 57, cents: 0, alteration: 0 };

const singleIntervalFields = {
  interval: intervalFields.cents,
  primeLimit: choiceField({
    label: 'Prime limit',
    help: 'The largest prime that a ratio may use. 3 gives Pythagorean tuning, 5 pure thirds and 7 the harmonic seventh.',
    initial: 7,
    options: PRIME_LIMITS.map((value) => ({ value, label: String(value) })),
  }),
  root: {
    ...optionalField(frequencyField('Root', USUAL_ROOT), USUAL_ROOT),
    help: 'The note that the interval is measured from. With none, it sounds from A3 and beats aren’t counted.',
  },
  chosenRatio: customField('Chosen ratio', z.string().nullable(), null, {
    write: (ratio) => ratio ?? 'none',
    read: (text) => (text === 'none' ? null : /^\d+\/\d+$/.exec(text)?.[0]),
  }),
};

export const intervalInputs = moduleInputs(
  'interval',
  { ...singleIntervalFields, view: intervalViewField, ...scaleViewFields },
  {
    views: { scale: scaleViewFields, interval: singleIntervalFields },
    consequences(change, current) {
      const { interval, primeLimit } = { ...current, ...change };
      const hasSameLists = isEqual(interval, current.interval) && primeLimit === current.primeLimit;
      return hasSameLists ? {} : { chosenRatio: null };
    },
    rewriteParams: (params, current) => joinAdded(withOwnName(params), current),
    portable({ view, scaleName, degrees, scaleRoot, selectedDegree, ...ofInterval }) {
      return view === 'scale' ? { view, scaleName, degrees, scaleRoot } : ofInterval;
    },
    suggestedName: (values) => (values.view === 'scale' ? scaleTitle(values) : 'Interval'),
    summary(values, shown) {
      const { view, degrees, root, chosenRatio } = values;
      if (view === 'scale') {
        return [
          `${scaleTitle(values)} on ${shown('scaleRoot')}`,
          describeDegrees(degreesIn(degrees)),
        ];
      }
      return [
        shown('interval'),
        chosenRatio !== null && `as ${chosenRatio}`,
        `${shown('primeLimit')}-limit`,
        root !== null && `from ${shown('root')}`,
      ];
    },
    result(values, { a4Hz }) {
      const { view, scaleRoot, interval, primeLimit, root, chosenRatio } = values;
      if (view === 'scale') {
        return `${scaleTitle(values)}, from ${formatHz(frequencyToHz(scaleRoot, a4Hz))} Hz`;
      }
      const { selected } = studyInterval(
        acceptedValue(parseInterval(interval)),
        primeLimit,
        chosenRatio,
      );
      const size = `${abridgeRatio(selected)} is ${formatFixed(centsOf(selected), 2)}¢`;
      const beats = root !== null && beatsAgainstTempered(frequencyToHz(root, a4Hz), selected);
      return beats ? `${size} · beats ${formatFixed(beats.beatHz, 2)} Hz` : size;
    },
  },
);

export const intervalGuide: Guide = {
  answers: 'Which just ratios lie near an interval, and how fast does its tempered version beat?',
  formula: 'beats = q × root × |p/q − 12-TET ratio|',
  tips: [
    'A name is tempered unless it says otherwise: “major third” and M3 are 400 cents, and “just major third” is 5/4.',
    'Closest has the smallest errors. Simplest has the smallest numbers within 20 cents, which the ear can tune. Tap a ratio to select it.',
    'With a root, you see the note that the interval leads to: 6/5 over C is E♭. To write it in microtones, choose Accidentals in Settings.',
    'In the ratio p/q, partial p of the root meets partial q of the other note. Tempering pulls them apart, and they beat.',
    'The Scale view holds a root and its degrees, each a ratio, cents or steps such as 18\\31. The last is the period, where the scale repeats. Simpler ratios stand taller.',
    'You can import a scale as a Scala file, or share it with a keyboard map for a synthesizer. “Open in…” adds a ratio to the scale, and takes the scale to the Tuner.',
  ],
  example: {
    text: 'A piano tuner sets the fifth A3–E4 narrow, so that it beats three times in four seconds.',
    params: { interval: 'P5', primeLimit: '5', root: 'A3' },
  },
};
