import { formatCount, formatDecimal } from '@/src/theory/format';
import {
  formatMeter,
  formatSignature,
  pulseCount,
  sameMeter,
  usualBeatUnit,
} from '@/src/theory/time/meter';
import { defaultAccents, describeTempo, pulseSeconds } from '@/src/theory/time/metronome';
import { tempoName } from '@/src/theory/time/tempoName';
import { choiceField, switchField } from '../fields/choiceField';
import {
  accentsField,
  countInField,
  meterField,
  soundField,
  subdivisionField,
} from '../fields/metronomeFields';
import { numberField } from '../fields/numberField';
import { beatTempoField, beatUnitField } from '../fields/timeFields';
import { metronomeViewField } from '../fields/trackFields';
import type { Guide } from '../guide';
import { moduleInputs, type Values } from '../inputs';
import { valuesToSetup, type MetronomeValues } from '../metronomeSetup';
import {
  loopConsequences,
  portableTrack,
  trackConsequences,
  trackFields,
  trackResult,
  trackSummary,
  withFreshPractice,
} from './metronomeTrack';

type Change = Partial<MetronomeValues>;

const ACCENT_LEVELS = { strong: '●', medium: '◐', off: '○', mute: '–' };

const barFields = {
  bpm: beatTempoField('Tempo', 100),
  beatUnit: beatUnitField,
  beatUnitPicked: { ...switchField('Beat unit picked by hand', false), cursor: true },
  meter: meterField,
  accents: accentsField,
  subdivision: subdivisionField,
};

const rampFields = {
  ramp: switchField('Tempo ramp', false),
  rampStartBpm: {
    ...beatTempoField('Ramp start', 100),
    help: 'The tempo of the ramp’s first bar.',
  },
  rampEndBpm: {
    ...beatTempoField('Ramp end', 144),
    help: 'The tempo of the ramp’s last bar, which then holds. It may be slower than the start.',
  },
  rampBars: numberField({
    label: 'Ramp length',
    help: 'The tempo changes at each barline.',
    initial: 16,
    min: 1,
    max: 200,
    unit: 'bars',
    integer: true,
    presets: [4, 8, 16, 32, 64],
    format: String,
  }),
  rampCurve: choiceField({
    label: 'Ramp curve',
    initial: 'linear',
    options: [
      { value: 'linear', label: 'Linear', detail: 'The same number of BPM each bar' },
      { value: 'exp', label: 'Exp.', detail: 'Exponential: the same percentage each bar' },
    ],
  }),
};

/**
 * A ramp takes the place of the tempo, so whichever was set last is the one that plays. While the
 * ramp is on, the tempo is its start: that is what the dial shows, and what switching it off leaves.
 */
function rampConsequences(change: Change, current: MetronomeValues): Change {
  const setsRamp = change.ramp ?? Object.keys(change).some((name) => name in rampFields);
  if (!setsRamp) return 'bpm' in change ? { ramp: false } : {};
  const startBpm = change.rampStartBpm ?? change.bpm ?? current.rampStartBpm;
  return { ramp: true, rampStartBpm: startBpm, bpm: startBpm };
}

/** A unit that comes with a tempo or a meter, as in a link or a preset, was not picked by hand. */
function beatUnitConsequences(change: Change): Change {
  return change.beatUnit ? { beatUnitPicked: !change.bpm && !change.meter } : {};
}

/** A new meter brings its usual accents, and its usual beat unit unless the user has another. */
function meterConsequences({ meter }: Change, current: MetronomeValues): Change {
  if (!meter || sameMeter(meter, current.meter)) return {};
  const accents = defaultAccents(meter.meterGroups);
  const beatUnitPicked =
    current.beatUnitPicked || current.beatUnit !== usualBeatUnit(current.meter);
  return beatUnitPicked ? { accents, beatUnitPicked } : { accents, beatUnit: usualBeatUnit(meter) };
}

/** Besides `meter=2+2+3/8`, a link may say `meter=7/8&groups=2+2+3`, or give groups alone. */
function joinGroups({ groups, ...params }: Values, { meter }: MetronomeValues): Values {
  if (groups === undefined) return params;
  const text = params.meter ? `${params.meter} (${groups})` : `${groups}/${meter.denominator}`;
  return { ...params, meter: text };
}

export const metronomeInputs = moduleInputs<MetronomeValues>(
  'metronome',
  {
    ...barFields,
    sound: soundField,
    countInBars: countInField,
    ...rampFields,
    view: metronomeViewField,
    ...trackFields,
  },
  {
    views: { track: trackFields, steady: { ...barFields, ...rampFields } },
    consequences: (change, current) => ({
      ...rampConsequences(change, current),
      ...meterConsequences(change, current),
      ...beatUnitConsequences(change),
      ...trackConsequences(change, current),
      ...loopConsequences(change, current),
    }),
    rewriteParams: (params, current) => withFreshPractice(joinGroups(params, current)),
    linkConflict({ accents, meter }, current) {
      const pulses = pulseCount((meter ?? current.meter).meterGroups);
      if (!accents || accents.length === pulses) return null;
      return `Accents: Give one for each pulse. The bar has ${pulses}, not ${accents.length}.`;
    },
    portable(values) {
      if (values.view === 'track') return portableTrack(values);
      const { beatUnitPicked, view, track, startBar, loop, speed, clicks, ...heard } = values;
      const { rampStartBpm, rampEndBpm, rampBars, rampCurve, ...steady } = heard;
      return { ...(values.ramp ? heard : steady), accents: valuesToSetup(values).accents };
    },
    incidental: ['startBar', 'loop', 'speed', 'clicks', 'sound', 'countInBars'],
    summary(values, shown) {
      if (values.view === 'track') return trackSummary(values);
      const setup = valuesToSetup(values);
      const { meterGroups, accents, subdivision, countInBars, ramp } = setup;
      const hasOwnAccents = accents.join() !== defaultAccents(meterGroups).join();
      return [
        describeTempo(setup),
        ramp !== null &&
          `${formatCount(ramp.bars, 'bar')}${ramp.curve === 'exp' ? ', exponential' : ''}`,
        formatMeter(setup),
        hasOwnAccents && `accents ${accents.map((accent) => ACCENT_LEVELS[accent]).join('')}`,
        subdivision > 1 && `${shown('subdivision')} a pulse`,
        countInBars > 0 && `count-in ${countInBars}`,
        shown('sound'),
      ];
    },
    suggestedName({ view, ramp, bpm, meter }) {
      if (view === 'track') return 'Click track';
      return `${ramp ? 'Ramp' : tempoName(bpm)} in ${formatSignature(meter)}`;
    },
    result(values) {
      if (values.view === 'track') return trackResult(values);
      const setup = valuesToSetup(values);
      if (setup.ramp) return `${describeTempo(setup)} in ${formatCount(setup.ramp.bars, 'bar')}`;
      const pulseMs = pulseSeconds(setup, setup.bpm) * 1000;
      return `${describeTempo(setup)} · ${formatDecimal(pulseMs, 1)} ms a pulse`;
    },
  },
);

export const metronomeGuide: Guide = {
  answers: 'How does this meter go at this tempo? Every click falls on its exact sample.',
  formula: 'pulse = 60 s ÷ BPM × pulse value ÷ beat unit',
  tips: [
    'Drag the knob, tap the beat, or tap the number to type. Setting a tempo switches the ramp off.',
    'Tap a pulse to raise its accent: off, medium, strong, then mute. “Off” still clicks.',
    'The click goes on when you leave, so you can tune or look something up over it.',
    'The Track view clicks through a whole piece. Add its rows, type them under “Text”, or import the score’s MIDI file. Tap a row to start from it.',
    '“Share as MIDI” takes the meters, tempos and clicks to a DAW. You can also share a track as WAV, or as MusicXML for an empty score to write in.',
  ],
  example: {
    text: 'Practice 7/8 as 2+2+3: one bar of count-in, then from ♩ = 96 up to 132 in 16 bars.',
    params: {
      meter: '7/8',
      beatUnit: 'quarter',
      accents: 'strong,off,medium,off,medium,off,off',
      subdivision: '1',
      countInBars: '1',
      rampStartBpm: '96',
      rampEndBpm: '132',
      rampBars: '16',
      rampCurve: 'linear',
    },
  },
};
