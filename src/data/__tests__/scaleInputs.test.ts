import { withChange } from '../inputs';
import { readLink, splitLink, writeLink } from '../link';
import { intervalInputs } from '../modules/interval';
import { tunerInputs } from '../modules/tuner';
import { readPastedScale, scaleTitle } from '../scaleSetup';
import { describeTargets } from '../tunerState';

const REFERENCE = { a4Hz: 440, spelling: 'sharps' };

function follow(inputs, params, current = inputs.initial) {
  return withChange(inputs, current, readLink(inputs, params, REFERENCE, current).value);
}

describe.each([intervalInputs, tunerInputs])('a link to $key', (inputs) => {
  it('brings back a scale in ratios, cents and steps', () => {
    const degrees = '1/1 0 1.2 2c 9/8 7\\13<3/1> 1200';
    const shared = follow(inputs, { scaleName: '100% B♭ & 1+1', degrees, scaleRoot: 'Bb3+2' });
    const { params } = splitLink(writeLink(inputs, shared, REFERENCE).replace('sesqui:/', ''));
    expect(follow(inputs, params)).toEqual(shared);
  });

  it('does not give new degrees the old name', () => {
    const named = follow(inputs, { scaleName: 'Old' });
    expect(follow(inputs, { degrees: '3/2,2/1' }, named).scaleName).toBe('');
  });
});

it.each([
  [{ degrees: '3/2,2/1' }, 'interval', 'scale'],
  [{ interval: '5/4' }, 'scale', 'interval'],
])('opens %j from the %s view in the %s view', (params, view, opened) => {
  expect(follow(intervalInputs, params, { ...intervalInputs.initial, view }).view).toBe(opened);
});

it('selects a degree that a link adds', () => {
  const before = follow(intervalInputs, { degrees: '3/2,2/1' });
  expect(follow(intervalInputs, { add: '7/4' }, before)).toMatchObject({
    degrees: '3/2,7/4,2/1',
    selectedDegree: 2,
  });
});

it.each([
  [{ strings: 'D3,220' }, 'custom'],
  [{ degrees: '3/2,2/1' }, 'scale'],
])('has the Tuner aim at the %j of a link', (params, instrumentId) => {
  const guitar = follow(tunerInputs, { tuningId: 'guitar-drop-d' });
  expect(follow(tunerInputs, params, guitar).instrumentId).toBe(instrumentId);
});

it.each([
  [{ tuningId: 'guitar-drop-d' }, 'Guitar, Drop D'],
  [{ instrumentId: 'cello', transpose: '-1' }, 'Cello, Standard, transposed −1'],
  [{ strings: 'Eb4,344.549' }, 'E♭4, F4 −23.4'],
  [{ instrumentId: 'custom' }, '6 custom strings'],
])('describes the targets %j as “%s”', (params, description) => {
  expect(describeTargets(follow(tunerInputs, params), 'sharps')).toBe(description);
});

it('refuses a thirteenth string', () => {
  const strings = new Array(13).fill('A3').join();
  expect(readLink(tunerInputs, { strings }, REFERENCE, tunerInputs.initial).message).toMatch(
    /1 to 12/,
  );
});

it.each([
  ['9/8,5/4,4/3,3/2,5/3,15/8,2/1', 'Just major'],
  ['9/8,6/5,4/3,3/2,5/3,15/8,2/1', '7-note scale'],
  ['1\\3,800,2/1', '3 equal steps'],
])('calls the unnamed scale %s “%s”', (degrees, title) => {
  expect(scaleTitle(follow(intervalInputs, { degrees }))).toBe(title);
});

it('reads a pasted Scala file by Scala’s rules', () => {
  const { value } = readPastedScale('\n! a.scl\nPasted\n2\n1.200\n2\n', 'Old');
  expect(value).toMatchObject({
    description: 'Pasted',
    degrees: [{ cents: 1.2 }, { text: '2/1' }],
  });
});
