import { integersFrom } from '../../range';
import { midiToHz, nearestPitch } from '../frequency';
import { pitchName } from '../names';

it.each([
  [261.63, 440, 'C4', 'sharps', 60, 0.0293],
  [440, 415, 'A♯4', 'sharps', 70, 1.2706],
  [466.16, 440, 'B♭4', 'flats', 70, -0.014],
  [20, 440, 'D♯0', 'sharps', 15, 48.6821],
])('%d Hz at A4 = %d is nearest to %s', (hz, a4Hz, name, spelling, midi, cents) => {
  expect(nearestPitch(hz, a4Hz)).toEqual({ midi, cents: expect.closeTo(cents, 3) });
  expect(pitchName(midi, spelling)).toBe(name);
});

it.each([
  [60, 0, 440, 261.6256],
  [21, 0, 440, 27.5],
  [64, -13.7, 442, 328.5159],
])('MIDI %d and %d cents at A4 = %d is %d Hz', (midi, cents, a4Hz, hz) => {
  expect(midiToHz(midi, a4Hz, cents)).toBeCloseTo(hz, 3);
});

it('names every quarter tone as the upper note less 50 cents', () => {
  for (const midi of integersFrom(0, 127)) {
    expect(nearestPitch(midiToHz(midi, 442, 50), 442)).toEqual({ midi: midi + 1, cents: -50 });
  }
});

it.each([
  [454.94, 70, -50],
  [454.93, 69, 49.9],
])('never reads +50.0: %d Hz at A4 = 442 is MIDI %d and %d cents', (hz, midi, cents) => {
  expect(nearestPitch(hz, 442)).toEqual({ midi, cents: expect.closeTo(cents, 1) });
});
