import { TEMPERAMENTS } from '../temperaments';

it.each([
  ['equal', [0.0, 0.0, 0.0, 0.0, 0.0, 0.0, 0.0, 0.0, 0.0, 0.0, 0.0, 0.0]],
  [
    'werckmeister-3',
    [0.0, -9.775, -7.82, -5.865, -9.775, -1.955, -11.73, -3.91, -7.82, -11.73, -3.91, -7.82],
  ],
  [
    'kirnberger-3',
    [0.0, -9.775, -6.843, -5.865, -13.686, -1.955, -9.776, -3.422, -7.82, -10.265, -3.91, -11.731],
  ],
  [
    'vallotti',
    [0.0, -5.865, -3.91, -1.955, -7.82, 1.955, -7.82, -1.955, -3.91, -5.865, 0.0, -9.775],
  ],
  [
    'young-1',
    [0.0, -6.11, -4.155, -2.2, -8.31, -0.122, -8.065, -2.077, -4.155, -6.232, -0.245, -8.187],
  ],
  [
    'meantone-quarter',
    [
      0.0, -23.951, -6.843, 10.265, -13.686, 3.422, -20.529, -3.422, -27.373, -10.265, 6.843,
      -17.108,
    ],
  ],
  [
    'pythagorean',
    [0.0, 13.685, 3.91, -5.865, 7.82, -1.955, 11.73, 1.955, 15.64, 5.865, -3.91, 9.775],
  ],
])('derives the published offsets of %s from its fifths', (id, offsets) => {
  const { centsOffsets } = TEMPERAMENTS.find((temperament) => temperament.id === id);
  expect(centsOffsets).toEqual(offsets.map((cents) => expect.closeTo(cents, 2)));
});
