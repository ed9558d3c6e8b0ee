import { formatDay } from '../formatDay';

it.each([
  ['2027-01-08T00:01', '2027-01-08T23:59', 'Today'],
  ['2027-01-07T23:59', '2027-01-08T00:01', 'Yesterday'],
  ['2026-12-31T12:00', '2027-01-01T12:00', 'Yesterday'],
  ['2027-01-04T12:00', '2027-01-08T12:00', 'Jan 4'],
  ['2026-12-18T12:00', '2027-01-08T12:00', 'Dec 18, 2026'],
])('calls %s, seen on %s, “%s”', (date, now, expected) => {
  expect(formatDay(new Date(date), new Date(now))).toBe(expected);
});
