import { parseDegrees } from '../../parse/degrees';
import { parseScala } from '../../parse/scala';
import { keyboardMapText, scalaText } from '../scalaFiles';

const LONG_RATIO = `${3n ** 53n}/${2n ** 84n}`;

function valuesIn(text) {
  return text.split('\n').filter((line) => line !== '' && !line.startsWith('!'));
}

it('writes ratios with every digit, and cents and steps with a point', () => {
  const degrees = parseDegrees(`${LONG_RATIO} 400 7\\12 2/1`).value;
  expect(valuesIn(scalaText('a.scl', { description: 'Four', degrees }))).toEqual([
    'Four',
    ' 4',
    ` ${LONG_RATIO}`,
    ' 400.0',
    ' 700.0',
    ' 2/1',
  ]);
});

it.each(['', '!Kung bow', 'Segâh'])('reads back a scale described as %j', (description) => {
  const scale = { description, degrees: parseDegrees(`1.2 ${LONG_RATIO} -5.0 3/1`).value };
  expect(parseScala(scalaText('a.scl', scale)).value).toEqual(scale);
});

it('maps the root to its nearest key, at its own Hz', () => {
  expect(valuesIn(keyboardMapText(3, 297.5, 440)).map(Number)).toEqual([
    3, 0, 127, 62, 62, 297.5, 3, 0, 1, 2,
  ]);
});
