import { FULL_SCALE_RADIANS, NEEDLE, needleLayout } from '../needleLayout';

it.each([
  [288, 146],
  [408, 146],
  [760, 190],
  [976, 320],
])('keeps the whole needle in a drawing of %i × %i at the end of the scale', (width, height) => {
  const { radius, pivotY } = needleLayout({ width, height });
  expect(pivotY - NEEDLE.base * radius * Math.cos(FULL_SCALE_RADIANS)).toBeLessThan(height);
  expect(NEEDLE.tip * radius * Math.sin(FULL_SCALE_RADIANS)).toBeLessThan(width / 2);
});
