import { parseGroups, parseMeter } from '../meter';

describe('parseGroups', () => {
  it.each(['2+2+3', '2 2 3', ' 2 + 2 + 3 ', '2,2,3', '2-2-3', '(2+2+3)', '２＋２＋３', '2+2+3+'])(
    'reads “%s” as 2+2+3',
    (text) => expect(parseGroups(text).value).toEqual([2, 2, 3]),
  );

  it.each([
    ['', /such as 2\+2\+3/],
    ['2.5+3', /whole numbers/],
    ['-3', /whole numbers/],
    ['2+0+3', /at least one pulse/],
    ['16+17', /1 to 32 pulses/],
  ])('refuses “%s” and says why', (text, cause) => {
    expect(parseGroups(text).message).toMatch(cause);
  });
});

describe('parseMeter', () => {
  it.each([
    ['7/8', [2, 2, 3], 8],
    [' 7 / 8 ', [2, 2, 3], 8],
    ['⅞', [2, 2, 3], 8],
    ['3+2+2/8', [3, 2, 2], 8],
    ['3 2 2/8', [3, 2, 2], 8],
    ['(3+2+2)/8', [3, 2, 2], 8],
    ['7/8 (3+2+2)', [3, 2, 2], 8],
    ['7/8(3+2+2)', [3, 2, 2], 8],
    ['7/8, 3 2 2', [3, 2, 2], 8],
    ['7/8 (7)', [7], 8],
    ['3+2', [3, 2], 16],
    ['2 2 3', [2, 2, 3], 16],
    ['C', [4], 4],
    ['Cut time', [2], 2],
    ['32/1', [32], 1],
  ])('reads “%s” as %j over %i', (text, meterGroups, denominator) => {
    expect(parseMeter(text, 16).value).toEqual({ meterGroups, denominator });
  });

  it.each([
    ['waltz', /such as 7\/8/],
    ['7', /such as 7\/8/],
    ['6 8', /such as 7\/8/],
    ['3/4+3/8', /such as 7\/8/],
    ['4/4.5', /such as 7\/8/],
    ['0/4', /1 to 32 pulses/],
    ['33/8', /1 to 32 pulses/],
    ['4/3', /1, 2, 4, 8, 16, 32/],
    ['7/8 (3+3)', /3\+3 makes 6, not 7/],
  ])('refuses “%s” and says why', (text, cause) => {
    expect(parseMeter(text, 4).message).toMatch(cause);
  });

  it('refuses a pasted page of digits', () => {
    expect(parseMeter(`${'9'.repeat(50_000)}/4`, 4).message).toMatch(/1 to 32 pulses/);
  });
});
