import { constantFrom, json, jsonValue, oneof, sample, string } from 'fast-check';
import { REFERENCE } from '@/test/inputs';
import { MODULES } from '../modules';
import { appSettings } from '../settings';

const FIELDS = [appSettings, ...MODULES.map(({ inputs }) => inputs)].flatMap((inputs) =>
  Object.entries(inputs.fields).map(([name, field]) => [inputs.key, name, field, inputs]),
);

const pastedText = oneof(
  string({ unit: 'binary' }),
  string({ unit: constantFrom(...'0123456789'), maxLength: 3 }),
  string({ unit: constantFrom(...'0123458.,:/ -+^()Ab#'), maxLength: 5 }),
  json({ maxDepth: 2 }),
);
const PASTED_TEXTS = sample(pastedText, { seed: 32, numRuns: 150 });
const CORRUPT_VALUES = sample(jsonValue({ maxDepth: 2 }), { seed: 32, numRuns: 20 });

describe.each(FIELDS)('%s: %s', (_, name, field, inputs) => {
  function reopened(values) {
    return inputs.fromStored(JSON.parse(JSON.stringify(inputs.toStored(values))));
  }

  it('answers any pasted text with a message, or with a value that can be stored', () => {
    for (const text of PASTED_TEXTS) {
      const parsed = field.parse(text, REFERENCE);
      if (parsed.ok) expect(reopened({ [name]: parsed.value })[name]).toEqual(parsed.value);
      else expect(parsed.message).not.toMatch(/^$|undefined|NaN/);
    }
  });

  it('refuses a pasted page', () => {
    expect(field.parse('12, (3/2) '.repeat(5000), REFERENCE).ok).toBe(false);
  });

  it('opens with a valid value whatever was stored', () => {
    for (const corrupt of CORRUPT_VALUES) {
      expect(field.schema.safeParse(reopened({ [name]: corrupt })[name]).success).toBe(true);
    }
  });
});

const TYPED_FIELDS = FIELDS.filter(([, , field]) => field.kind === 'typed');

it.each(TYPED_FIELDS)('%s: %s reads back what its cell shows', (_, __, field) => {
  const presets = field.presets.map((text) => field.parse(text, REFERENCE).value);
  for (const value of [field.initial, ...presets]) {
    const shown = field.format(value, REFERENCE);
    expect(field.format(field.parse(shown, REFERENCE).value, REFERENCE)).toBe(shown);
  }
});
