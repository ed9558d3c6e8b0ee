import { pulsesOf } from '../../streams';
import { streamsField } from '../streamFields';

const parse = (text, base = []) => streamsField(base).parse(text);

describe('streamsField', () => {
  it.each(['4:5:6', ' 4 : 5 : 6 ', '4, 5, 6', '4 5 6', '4/5/6', '4 against 5 vs. 6', '４：５：６'])(
    'reads “%s” as 4, 5 and 6',
    (text) => expect(pulsesOf(parse(text).value)).toEqual([4, 5, 6]),
  );

  it.each([
    ['4', /2 to 6 counts/],
    ['1:2:3:4:5:6:7', /2 to 6 counts/],
    ['4:33', /1 to 32/],
    ['4:2.5', /whole number/],
  ])('refuses “%s” and says why', (text, message) => {
    expect(parse(text).message).toMatch(message);
  });

  it('keeps the timbres that there were, and gives new streams others', () => {
    const base = [{ pulses: 3, muted: false, solo: false, timbreId: 'bell' }];
    const timbres = parse('4:5:6', base).value.map(({ timbreId }) => timbreId);
    expect(timbres).toEqual(['bell', 'wood', 'rim']);
  });
});
