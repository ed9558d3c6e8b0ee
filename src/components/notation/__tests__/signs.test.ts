import { glyphBBoxes } from '@vexflow-fonts/bravura/metadata.json';
import { parseInterval, transpositionOf } from '@/src/theory/parse/interval';
import { acceptedValue } from '@/src/theory/parse/parsed';
import { noteAt, noteFrom } from '@/src/theory/pitch/spelledNote';
import { signsOf } from '../signs';

const notation = (accidentals) => ({ a4Hz: 440, spelling: 'sharps', accidentals });
const codes = ({ glyphs }) =>
  glyphs.map(({ glyph }) => glyph.charCodeAt(0).toString(16).toUpperCase()).join(' ');

function overC(text) {
  const interval = transpositionOf(acceptedValue(parseInterval({ form: 'ratio', text })));
  return signsOf(noteFrom({ midi: 60, cents: 0 }, interval, notation('just')).written);
}

function onD(centsFromD) {
  const alteration = Math.trunc(centsFromD / 100);
  const pitch = { midi: 62 + alteration, alteration, cents: centsFromD % 100 };
  return signsOf(noteAt(pitch, notation('eighth')).written);
}

function sizeInBravura(name) {
  const {
    bBoxSW: [left, bottom],
    bBoxNE: [right, top],
  } = glyphBBoxes[`accidental${name}`];
  return {
    width: expect.closeTo(right - left, 1),
    below: expect.closeTo(-bottom, 1),
    above: expect.closeTo(top, 1),
  };
}

it.each([
  [-200, 'DoubleFlat', 'E264'],
  [-175, 'ThreeQuarterTonesFlatArrowUp', 'E278'],
  [-150, 'ThreeQuarterTonesFlatZimmermann', 'E281'],
  [-125, 'ThreeQuarterTonesFlatArrowDown', 'E271'],
  [-100, 'Flat', 'E260'],
  [-75, 'QuarterToneFlatArrowUp', 'E270'],
  [-50, 'QuarterToneFlatStein', 'E280'],
  [-25, 'QuarterToneFlatNaturalArrowDown', 'E273'],
  [0, 'Natural', 'E261'],
  [25, 'QuarterToneSharpNaturalArrowUp', 'E272'],
  [50, 'QuarterToneSharpStein', 'E282'],
  [75, 'QuarterToneSharpArrowDown', 'E275'],
  [100, 'Sharp', 'E262'],
  [125, 'ThreeQuarterTonesSharpArrowUp', 'E274'],
  [150, 'ThreeQuarterTonesSharpStein', 'E283'],
  [175, 'ThreeQuarterTonesSharpArrowDown', 'E277'],
  [200, 'DoubleSharp', 'E263'],
])('draws %d cents from a natural with %s', (cents, name, code) => {
  expect(codes(onD(cents))).toBe(code);
  expect(onD(cents)).toMatchObject(sizeInBravura(name));
});

it.each([
  ['5/4', 'E2C2'],
  ['6/5', 'E2C6'],
  ['7/4', 'E2DE E260'],
  ['11/8', 'E2E3'],
  ['13/8', 'E2E4'],
  ['17/16', 'E2E6 E262'],
  ['19/16', 'E2E9 E260'],
  ['23/16', 'E2EA E262'],
  ['29/16', 'EE51 E260'],
  ['31/16', 'E2EC'],
  ['25/16', 'E2CD'],
  ['49/32', 'E2E0 E260'],
  ['35/32', 'E2DE E2C2'],
  ['8/7', 'E2DF'],
  ['45/32', 'E2C3'],
  ['121/64', 'E2E3 E2E3 E260'],
])('draws %s over C with %s', (ratio, glyphs) => {
  expect(codes(overC(ratio))).toBe(glyphs);
});

it.each([
  ['25/16', 'SharpTwoArrowsDown'],
  ['128/125', 'DoubleFlatThreeArrowsUp'],
  ['32/31', 'CombiningRaise31Schisma'],
])('measures the sign of %s as the font does', (ratio, name) => {
  expect(overC(ratio)).toMatchObject(sizeInBravura(name));
});
