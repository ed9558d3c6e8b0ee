import { assert, constantFrom, oneof, property, string } from 'fast-check';
import { parseFrequency } from '../frequency';
import { parseNumber } from '../number';
import { parsePitch } from '../pitch';
import { parseTime } from '../time';

const anyText = oneof(
  string({ unit: 'binary' }),
  string({ unit: constantFrom(...'0123456789.,:/ -+eb#ms¢½'), maxLength: 8 }),
);

it.each([
  ['number', (text) => parseNumber(text, { unit: 'bpm', min: 20, max: 400 })],
  ['pitch', parsePitch],
  ['frequency', (text) => parseFrequency(text, 440)],
  ['time', (text) => parseTime(text, { bareUnit: 's', min: 0, max: 1e8 })],
])('the %s parser answers any text with a value or a message', (_, parse) => {
  assert(
    property(anyText, (text) => {
      const parsed = parse(text);
      expect(JSON.stringify(parsed.ok ? parsed.value : parsed.message)).not.toMatch(
        /null|NaN|undefined/,
      );
    }),
    { seed: 32, numRuns: 500 },
  );
});
