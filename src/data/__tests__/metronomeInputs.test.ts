import { afterEdits, afterLink } from '@/test/inputs';
import { withChange } from '../inputs';
import { metronomeInputs } from '../modules/metronome';

const after = (edits, start?) => afterEdits(metronomeInputs, edits, start);

describe('the beat unit', () => {
  it('follows the meter until one is picked', () => {
    expect(after([{ meter: '6/8' }, { meter: '3/2' }]).beatUnit).toBe('half');
  });

  it('outlasts a change of meter once picked', () => {
    const edits = [{ meter: '3/16' }, { beatUnit: 'eighth' }, { meter: '5/16' }];
    expect(after(edits).beatUnit).toBe('eighth');
  });

  it('outlasts a meter in which it is the usual one', () => {
    const edits = [{ beatUnit: 'dotted-quarter' }, { meter: '6/8' }, { meter: '7/8' }];
    expect(after(edits).beatUnit).toBe('dotted-quarter');
  });

  it('outlasts a regrouping of the bar', () => {
    const edits = [{ meter: '7/8', beatUnit: 'eighth' }, { groups: '3+2+2' }];
    expect(after(edits).beatUnit).toBe('eighth');
  });

  it('still follows the meter after a tempo is handed over', () => {
    const edits = [{ bpm: '135', beatUnit: 'quarter' }, { meter: '6/8' }];
    expect(after(edits).beatUnit).toBe('dotted-quarter');
  });

  it('counts as picked where version 1 stored an unusual one', () => {
    const params = { meter: { meterGroups: [3], denominator: 8 }, beatUnit: 'dotted-quarter' };
    const stored = metronomeInputs.fromStored({ params }, jest.fn());
    expect(after([{ meter: '6/8' }, { meter: '5/8' }], stored).beatUnit).toBe('dotted-quarter');
  });
});

it.each(['meter=3+2+2/8', 'meter=7/8&groups=3%2B2%2B2', 'meter=7/8&groups=3+2+2'])(
  'reads the groups of %s',
  (query) => {
    expect(afterLink(`sesqui://metronome?${query}`).meter).toEqual({
      meterGroups: [3, 2, 2],
      denominator: 8,
    });
  },
);

it.each([
  ['meter=7/8&groups=3,3', '3+3 makes 6, not 7'],
  ['meter=3/4&accents=strong,off', 'The bar has 3, not 2'],
])('refuses a link with %s', (query, cause) => {
  expect(() => afterLink(`sesqui://metronome?${query}`)).toThrow(cause);
});

it('keeps the pulse value when a link gives only groups', () => {
  expect(after([{ meter: '7/4' }, { groups: '3 2 2' }]).meter).toEqual({
    meterGroups: [3, 2, 2],
    denominator: 4,
  });
});

it('stays at a ramp’s start tempo when the ramp is switched off', () => {
  expect(after([{ rampStartBpm: '80' }, { ramp: 'off' }])).toMatchObject({ ramp: false, bpm: 80 });
});

it('does not bring back a loop whose bars were removed', () => {
  const practicing = after([{ track: 'q=90 4/4x40', loop: '21-36', startBar: '24' }]);
  const shortened = withChange(metronomeInputs, practicing, { track: 'q=90 4/4x20' });
  expect(withChange(metronomeInputs, shortened, { track: 'q=90 4/4x20 3/4x8' })).toMatchObject({
    startBar: 1,
    loop: null,
  });
});
