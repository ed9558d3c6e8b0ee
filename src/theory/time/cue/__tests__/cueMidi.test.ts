import { bestFit } from '@/test/cues';
import { readMidi } from '@/test/midi';
import { cueMidi } from '../cueMidi';

const exported = (...cue) => readMidi(cueMidi('Cue', bestFit(...cue)));

it('has the tempo and the meter', () => {
  const events = exported(
    { '01:00:05:00': '' },
    { meter: { meterGroups: [3, 3], denominator: 8 } },
  );
  expect(events('setTempo')).toMatchObject([{ tick: 0, microsecondsPerBeat: 500_000 }]);
  expect(events('timeSignature')).toMatchObject([{ tick: 0, numerator: 6, denominator: 8 }]);
});

it('puts a marker within a millisecond of each hit’s true time, even an hour in', () => {
  const values = { frameRate: '23.976', bpmRange: { min: 131.89, max: 131.89 } };
  const markers = exported({ '01:00:04:12': 'Door', '02:00:00:00': 'End' }, values)('marker');
  expect(markers.map(({ text }) => text)).toEqual(['Door', 'End']);
  expect(markers[0].seconds).toBeCloseTo(4.5045, 4);
  expect(Math.abs(markers[1].seconds - 3603.6)).toBeLessThan(0.001);
});

it.each([
  ['23.976', 24, 13, 0],
  ['24', 24, 13, 0],
  ['25', 25, 13, 0],
  ['29.97', 30, 13, 0],
  ['29.97-drop', 29, 13, 0],
  ['30', 30, 13, 0],
  ['48', 24, 6, 50],
  ['50', 25, 6, 50],
  ['59.94', 30, 6, 50],
  ['59.94-drop', 29, 6, 50],
  ['60', 30, 6, 50],
])('writes a start at %s with MIDI’s rate %d', (rateId, frameRate, frame, subFrame) => {
  const events = exported({ '01:02:14:12': '' }, { frameRate: rateId, start: '01:02:10:13' });
  expect(events('smpteOffset')).toMatchObject([
    { tick: 0, frameRate, hour: 1, min: 2, sec: 10, frame, subFrame },
  ]);
});

it('names the true rate, and the start as it was moved', () => {
  const events = exported({ '01:00:01:22': '' }, { frameRate: '23.976', moveStart: 3 });
  expect(events('text')[0].text).toBe('Bar 1 at 00:59:59:22, frame rate 23.976');
});

it('says where a hit was that the start has moved past', () => {
  const events = exported({ '01:00:00:00': 'In', '01:00:02:02': 'Out' }, { moveStart: 1 });
  expect(events('marker')[0]).toMatchObject({ tick: 0, text: 'In (1 frame earlier)' });
});
