import { z } from 'zod';
import { accept, refuse } from '@/src/theory/parse/parsed';
import { MINUTE_MS } from '@/src/theory/time/units';
import { EXAMPLE, MAX_IMPORT_MINUTES } from '../analyses';
import { customField } from '../fields/customField';
import type { CustomField } from '../fields/field';
import { numberField } from '../fields/numberField';
import { optionalField } from '../fields/optionalField';
import { playbackField } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

/** The id of the one that is open. A link may also say `example`. */
const analysisField: CustomField<string | null> = {
  ...customField('Analysis', z.uuid().nullable(), null),
  parse(text) {
    const id = z.uuid().safeParse(text === 'example' ? EXAMPLE.id : text).data;
    return id ? accept(id) : refuse('Use “example”, or the id in a shared link.');
  },
  toLink: (id) => (id === EXAMPLE.id ? 'example' : String(id)),
};

const cursorField = numberField({
  label: 'Cursor',
  unit: 'ms',
  initial: 0,
  min: 0,
  // A file may run a little over the limit.
  max: MAX_IMPORT_MINUTES * MINUTE_MS + 1000,
});

export const spectrogramInputs = moduleInputs(
  'spectrogram',
  {
    analysis: analysisField,
    cursorMs: { ...optionalField(cursorField, null), cursor: true },
    playback: playbackField,
  },
  {
    consequences: ({ analysis }, current) =>
      analysis === undefined || analysis === current.analysis ? {} : { cursorMs: null },
    portable: (values) => (values.analysis === null ? {} : values),
  },
);

export const spectrogramGuide: Guide = {
  answers: 'Which partials sound at this moment of a recording, and what is their fundamental?',
  formula: 'FFT of 4,096 samples, every 512',
  tips: [
    'Pinch sideways to zoom in time, and up and down to zoom in pitch. Tap a moment to list its partials.',
    'Tap a note on the staff to hear it, and select rows to hear them together or open them in Spectral.',
    'Under one note, the fundamental is the note that you hear. A string’s partials run sharp, and are numbered as a stretched series. Under a chord, it is the highest pitch whose harmonics lie within 10 cents of most peaks, and often there is none.',
    'Steady partials are told apart down to 16 Hz, so tap a little after the attack. Attacks, fast notes and vibrato are read over a tenth of a second, where partials under 45 Hz apart blur.',
    'A compressed stereo file over 12½ minutes long loses the top of the audible range, down to 8 kHz at half an hour. For high partials, import a WAV or a shorter excerpt.',
    '“Share as MusicXML” takes the partials at the cursor to a notation program, with the selected ones as a chord.',
  ],
  example: {
    text: 'A 220 Hz sawtooth has every harmonic: 220, 440, 660 Hz and on up. Together they imply A3.',
    params: { analysis: 'example', cursorMs: '1000' },
  },
};
