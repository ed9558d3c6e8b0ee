import { readLink, splitLink, writeLink } from '../link';
import { moduleById } from '../modules';

const at = (a4Hz) => ({ a4Hz, spelling: 'sharps' });
const A3 = { midi: 57, cents: 0, alteration: 0 };

function read(link, receiverA4Hz) {
  const { screen, params } = splitLink(link.replace('sesqui:/', ''));
  const { inputs } = moduleById(screen);
  return readLink(inputs, params, at(receiverA4Hz), inputs.initial);
}

function share(id, values, senderA4Hz, receiverA4Hz) {
  const { inputs } = moduleById(id);
  const link = writeLink(inputs, { ...inputs.initial, ...values }, at(senderA4Hz));
  return read(link, receiverA4Hz).value;
}

describe('a link shared at A4 = 415, and opened at 440', () => {
  it.each([
    ['harmonic-series', { fundamental: A3 }, { fundamental: 207.5 }],
    ['interval', { root: A3 }, { root: 207.5 }],
    ['interval', { root: null }, { root: null }],
    ['ratio', { root: A3 }, { root: 207.5 }],
    ['spectral', { tones: [A3, 311.25] }, { tones: [207.5, 311.25] }],
    ['frequency-pitch', { frequency: A3, a4Hz: 430 }, { frequency: A3, a4Hz: 430 }],
  ])('sounds the same in %s with %j', (id, sent, expected) => {
    expect(share(id, sent, 415, 440)).toMatchObject(expected);
  });
});

it('keeps a name as it is between two people with one A4', () => {
  expect(share('ratio', { root: A3 }, 442, 442).root).toEqual(A3);
});

it('keeps a flat, with the cents between the two A4s', () => {
  const bFlat = { midi: 58, cents: 0, alteration: -1 };
  expect(share('ratio', { root: bFlat }, 442, 440).root).toEqual({
    ...bFlat,
    cents: expect.closeTo(1200 * Math.log2(442 / 440), 9),
  });
});

it('reads a name at the receiver’s A4 where the link gives none', () => {
  expect(read('sesqui://ratio?root=A3', 415).value).toEqual({ root: A3 });
});

it.each([
  ['ratio?root=A3&a4Hz=44', 'Reference A4: Out of range. Use 400 to 480 Hz.'],
  ['rhythm?a4Hz=440', 'There is no input named “a4Hz”.'],
])('refuses %s', (link, message) => {
  expect(read(`sesqui://${link}`, 440).message).toBe(message);
});
