import { decodeText } from '../decodeText';

const bytesOf = (text) => Buffer.from(text, 'latin1');

it.each([
  ['UTF-8', 'Seg\xC3\xA2h on E\xE2\x99\xAD', 'Segâh on E♭'],
  ['UTF-8 after a byte-order mark', '\xEF\xBB\xBFSeg\xC3\xA2h', 'Segâh'],
  ['Latin-1', 'Seg\xE2h', 'Segâh'],
  ['Windows punctuation', '\x93d\x92Alembert\x94 \x96 \x8Aur', '“d’Alembert” – Šur'],
])('reads %s', (_, saved, text) => {
  expect(decodeText(bytesOf(saved))).toBe(text);
});

it('keeps to UTF-8 after a byte-order mark, though a byte is bad', () => {
  expect(decodeText(bytesOf('\xEF\xBB\xBF! Seg\xE2h'))).toBe('! Seg�h');
});
