import * as fc from 'fast-check';
import { Fraction } from 'fraction.js';
import { acceptedValue } from '../parsed';
import { evaluateExpression, evaluateRatio } from '../ratio';

function answer(text) {
  const parsed = evaluateRatio(text);
  return parsed.ok ? `${parsed.value.n}/${parsed.value.d}` : parsed.message;
}

describe('the order of operations', () => {
  it.each([
    ['(3/2)^12 ÷ 2^7', '531441/524288'],
    ['3/2^2', '3/4'],
    ['(3/2)^2', '9/4'],
    ['3:2 ÷ 5/4 x 7/4', '21/10'],
    ['(3/2)^-2', '4/9'],
    ['(3/2)^0', '1/1'],
    ['(3/2)/(5/4)', '6/5'],
    ['(5/4)^24', '59604644775390625/281474976710656'],
  ])('makes %s equal %s', (text, ratio) => {
    expect(answer(text)).toBe(ratio);
  });
});

describe('typed and pasted spellings', () => {
  it.each([
    '3²/2³',
    '9∶8',
    '3/2·3/4',
    '3**2/8',
    '2⁻³·3²',
    '3^2 * 2^(-3)',
    '\t9 ⁄ 8\r\n',
    '3/2 ×\n3/4',
    '(3/2)(3/4)',
    '[3/2]^2 ÷ 2 =',
    '９／８',
    '¾ X 3/2',
    '1.125',
    '2,25/2',
  ])('reads %j as 9/8', (text) => {
    expect(answer(text)).toBe('9/8');
  });
});

describe('refusals', () => {
  it.each(['3/0', '0/3', '3/2 ÷ 0', '0^0', '0.0'])('calls %s an invalid ratio', (text) => {
    expect(answer(text)).toBe('Invalid ratio');
  });

  it.each(['(3/2)^25', '2^-25', '2^1.5', '2^(7/12)', '2²⁵'])(
    'names the range of powers for %s',
    (text) => {
      expect(answer(text)).toBe('A power is a whole number from −24 to 24.');
    },
  );

  it.each([
    ['(3/2', 'A bracket is not closed.'],
    ['3/2)', 'A bracket is closed but never opened.'],
    ['3/2 + 5/4', 'To add intervals, multiply them with ×.'],
    ['-3/2', 'A minus is for powers. To go down, use ÷.'],
    ['3/2\n5/4', 'Put × or ÷ between ratios.'],
    ['4:5:6', 'A ratio has two terms. To divide, use ÷.'],
    ['2^3^2', 'Bracket a power of a power: (2^3)^2.'],
    ['1,000/999', 'Type numbers without commas.'],
    ['1.2.3', 'A decimal point is misplaced.'],
    ['× 3', 'A number must come before ×'],
    ['fifth', 'Can’t read “f”. Use numbers, ×, ÷ and ^.'],
  ])('answers %j with "%s"', (text, message) => {
    expect(answer(text)).toBe(message);
  });

  it.each(['', '3/', '3/2 × ', '(3/2', '2^-', '2^(3'])('takes %j as unfinished', (text) => {
    expect(evaluateExpression(text)).toMatchObject({ ok: false, unfinished: true });
  });
});

describe('size', () => {
  const TEN_TO_THE_4000 = '((10^20)^20)^10';

  it('allows a result of exactly 4,000 digits', () => {
    expect(answer(`${TEN_TO_THE_4000} ÷ 2`)).toBe(`5${'0'.repeat(3999)}/1`);
  });

  it.each([
    ['4,001 digits', TEN_TO_THE_4000],
    ['three nested powers', '(((3/2)^24)^24)^24'],
    ['a tower that no computer could work out', `${'('.repeat(50)}3${')^24'.repeat(50)}`],
  ])('refuses %s', (_, text) => {
    expect(answer(text)).toBe('Too large: over 4,000 digits.');
  });

  it.each([3000, 1_000_000])('refuses a paste of %i brackets', (count) => {
    expect(answer('('.repeat(count))).toBe('That expression is too long.');
  });

  it('cancels a factor that two long numbers share', () => {
    const prime = 2n ** 521n - 1n;
    expect(answer(`${3n * prime}/${2n * prime}`)).toBe('3/2');
  });

  it('cancels a large prime that two bases share, whatever their powers', () => {
    expect(answer(`${1031 * 1033}^3/${1031 * 1039}^2`)).toBe(`${1031 * 1033 ** 3}/${1039 ** 2}`);
  });
});

describe('prime factors', () => {
  const factorsOf = (text) => acceptedValue(evaluateExpression(text)).primeFactors;

  it('lists those that are left after canceling, in order', () => {
    expect(factorsOf('63/40 × 9/14')).toEqual([
      { prime: 2, power: -4 },
      { prime: 3, power: 4 },
      { prime: 5, power: -1 },
    ]);
  });

  it('knows a prime of six digits', () => {
    expect(factorsOf('999983')).toEqual([{ prime: 999983, power: 1 }]);
  });

  it('factors what is left when two long numbers cancel', () => {
    expect(factorsOf(`${'9'.repeat(90)}/${'1'.repeat(90)}`)).toEqual([{ prime: 3, power: 2 }]);
  });

  it('gives up on a huge prime', () => {
    expect(factorsOf(String(2n ** 127n - 1n))).toBeNull();
  });

  it('does not pass off a product of two large primes as a prime', () => {
    expect(factorsOf(String(1031 * 1033))).toBeNull();
  });
});

describe('properties', () => {
  const term = fc.oneof(fc.bigInt(1n, 500n), fc.bigInt(1n, 10n ** 70n));
  const ratio = fc.tuple(term, term).map((terms) => terms.join('/'));
  const written = (fraction) => `${fraction.n}/${fraction.d}`;

  it('gets a back from a × b ÷ b', () => {
    const cancels = fc.property(ratio, ratio, (a, b) => {
      expect(answer(`${a} × ${b} ÷ ${b}`)).toBe(written(new Fraction(a)));
    });
    fc.assert(cancels, { seed: 1 });
  });

  it('agrees with plain fraction arithmetic', () => {
    const agrees = fc.property(ratio, ratio, fc.integer({ min: -12, max: 12 }), (a, b, power) => {
      expect(answer(`(${a})^${power} ÷ ${b}`)).toBe(written(new Fraction(a).pow(power).div(b)));
    });
    fc.assert(agrees, { seed: 2 });
  });

  it('never throws, whatever the text', () => {
    const signs = fc.string({ unit: fc.constantFrom(...'0129()()/:×÷^-+.,²⁻ =') });
    const survives = fc.property(fc.oneof(signs, fc.string({ unit: 'binary' })), (text) => {
      expect(answer(text)).not.toBe('');
    });
    fc.assert(survives, { seed: 3, numRuns: 3000 });
  });
});
