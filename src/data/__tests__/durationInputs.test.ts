import { afterEdits } from '@/test/inputs';
import { currentField } from '../inputs';
import { readLink } from '../link';
import { durationInputs, EXAMPLE_CUE } from '../modules/duration';

const read = (params, current = durationInputs.initial) =>
  readLink(durationInputs, params, {}, current);

const after = (...edits) => afterEdits(durationInputs, edits);

const shownOffset = (values) =>
  currentField(durationInputs, 'offset', values).format(values.offset);

it.each([
  ['a time, with no rate', [{ offset: '1:02:03.25' }], '62:03.250'],
  ['a time as its nearest frame', [{ frameRate: '24' }, { offset: '1:12.5' }], '00:01:12:12'],
  [
    'the same label at a new rate',
    [{ frameRate: '24', offset: '01021012' }, { frameRate: '29.97 drop' }],
    '01:02:10;12',
  ],
  [
    'a label’s real time once the rate is gone',
    [{ frameRate: '23.976', offset: '01:00:00:00' }, { frameRate: 'none' }],
    '60:03.600',
  ],
  [
    'a time unrounded after a look at a rate',
    [{ offset: '1.01' }, { frameRate: '24' }, { frameRate: 'none' }],
    '00:01.010',
  ],
])('shows as the offset %s', (_, links, shown) => {
  expect(shownOffset(after(...links))).toBe(shown);
});

it.each(['01:02:10:00', '1:02:10;00', '01.02.10.00', '00001000'])(
  'leads from %s to the frame rate',
  (text) => {
    expect(durationInputs.fields.offset.parse(text).message).toMatch(/Choose one in Frame rate/);
  },
);

it.each(['300 fr', '00:00:12:00', '12 s'])('gives the solver %s at 25 as 12 seconds', (text) => {
  expect(
    currentField(durationInputs, 'duration', after({ frameRate: '25' })).parse(text).value,
  ).toBe(12_000);
});

it.each([
  [{ offset: '01:02:10:00' }, /Offset: Timecode needs a frame rate/],
  [{ frameRate: '24', offset: '01:02:10:24' }, /Offset: There is no frame 24/],
  [{ frameRate: '29.97-drop', start: '01:01:00:00' }, /Start, bar 1: Drop-frame skips/],
  [{ frameRate: '24', hits: '00:59:00:00,Early' }, /Hit 1: This hit is before/],
])('refuses a link with %j', (params, message) => {
  expect(read(params).message).toMatch(message);
});

it.each([
  [[{ frameRate: '25', duration: '300 fr' }]],
  [[{ duration: '300 fr', frameRate: '25' }]],
  [[{ frameRate: '25' }, { duration: '00:00:12:00' }]],
])('reads the links %j as 12 seconds', (links) => {
  expect(after(...links).duration).toBe(12_000);
});

it('stays in the solver when one of its inputs changes', () => {
  expect(after({ view: 'solver' }, { count: '4' }).view).toBe('solver');
});

it('shows Hits for a link to a cue', () => {
  expect(after(EXAMPLE_CUE).view).toBe('hits');
});

it('leaves Hits for the table when a tempo is handed over, and keeps the cue', () => {
  const { view, hits } = after(EXAMPLE_CUE, { bpm: '96' });
  expect(view).toBe('table');
  expect(hits).toHaveLength(5);
});
