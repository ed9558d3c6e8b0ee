import { z } from 'zod';
import { describeCycle } from '@/src/theory/time/polyrhythm';
import { choiceField } from '../fields/choiceField';
import { customField } from '../fields/customField';
import { streamsField } from '../fields/streamFields';
import { tempoField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs, type ValuesOf } from '../inputs';
import { describeTimbre, pulsesOf } from '../streams';

const EXAMPLE_SETUP_ID = '27fc5cae-46fb-432e-b9af-e2ecef55645f';

export const polyrhythmViewField = choiceField({
  label: 'View',
  initial: 'circle',
  options: [
    { value: 'nested', label: 'Nested', detail: 'Each polygon inside the one before' },
    { value: 'circle', label: 'One circle', detail: 'Every polygon on the same circle' },
    { value: 'rings', label: 'Rings', detail: 'A ring of pulses for each stream' },
  ],
});

export const polyrhythmInputs = moduleInputs(
  'polyrhythm',
  {
    id: customField('Setup id', z.uuid(), EXAMPLE_SETUP_ID),
    baseBpm: {
      ...tempoField('Base BPM', 60),
      help: 'The tempo of the first stream. The others fit their pulses into its cycle.',
    },
    streams: streamsField([]),
    view: polyrhythmViewField,
  },
  {
    portable: ({ id, ...setup }) => setup,
    summary: ({ streams }, shown) => [
      shown('streams'),
      `${shown('baseBpm')} BPM`,
      streams.map((stream) => describeTimbre(stream, streams)).join(', '),
    ],
    result: ({ baseBpm, streams }) => describeCycle(baseBpm, pulsesOf(streams)),
  },
);

export type PolyrhythmSetup = ValuesOf<typeof polyrhythmInputs>;

export const polyrhythmGuide: Guide = {
  answers: 'Where do the pulses of several streams fall, and where do they meet?',
  formula: 'a stream of n pulses strikes at 0, 1/n, 2/n… of the cycle',
  tips: [
    'The first stream is the beat: a cycle lasts as many beats of the base tempo as it has pulses.',
    'M mutes a stream and S silences all but the soloed ones, without stopping the cycle. Silent streams stay in the picture, dimmed.',
    'Tap a stream to change its pulses or its timbre, or to remove it.',
    '“Share as MusicXML” takes one cycle to a notation program, with a staff for each stream.',
  ],
  example: {
    text: '4:5:6 at 90 BPM has 12 attacks. All three meet on the first, and 4 meets 6 halfway.',
    params: { baseBpm: '90', streams: '4-wood:5-bell:6-rim', view: 'circle' },
  },
};
