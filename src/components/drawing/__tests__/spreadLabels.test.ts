import { spreadLabels } from '../spreadLabels';

it.each([
  ['leaves labels that have room', [20, 70], [20, 70]],
  ['parts crowded labels evenly', [48, 52], [40, 60]],
  ['keeps labels inside the top edge', [0, 4], [10, 30]],
])('%s', (_, centers, spread) => {
  expect(spreadLabels(centers, 20, 100)).toEqual(spread);
});
