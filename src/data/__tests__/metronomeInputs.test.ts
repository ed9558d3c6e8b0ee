import { withChange } from '../inputs';
import { readLink } from '../link';
import { metronomeInputs } from '../modules/metronome';

const REFERENCE = { a4Hz: 440, spelling: 'sharps' };

/** The inputs after each edit in turn, written as a link would write it. */
function after(edits, start = metronomeInputs.initial) {
  return edits.reduce((values, edit) => {
    const change = readLink(metronomeInputs, edit, REFERENCE, values).value;
    return withChange(metronomeInputs, values, change);
  }, start);
}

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
