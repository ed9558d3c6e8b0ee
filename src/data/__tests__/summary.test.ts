import { afterLink, REFERENCE } from '@/test/inputs';
import { moduleById } from '../modules';
import { summarizeInputs } from '../summary';

function summaryOf(id, query) {
  return summarizeInputs(moduleById(id).inputs, afterLink(`sesqui://${id}?${query}`), REFERENCE);
}

it('gives a rhythm’s nesting, tempo, length and notes', () => {
  expect(summaryOf('rhythm', 'rhythm=3:2/4,4,5:4/16,16x3,r16x2,r8.,16')).toBe(
    '5:4 inside 3:2 · ♩ = 60 · 2000 ms · quarter, 5:4 (3 × 16th, 2 × 16th rest), dotted eighth rest, 16th',
  );
});

it.each([
  ['rhythm', 'rhythm=3:2/4,2,4', 'rhythm=3:2/4,4,2'],
  ['rhythm', 'rhythm=3:2/4,2,4', 'rhythm=3:2/4,4.,4.'],
  ['rhythm', 'rhythm=3:2/4,r4,4,4', 'rhythm=3:2/4,4,r4,4'],
  ['rhythm', 'rhythm=3:2/4,3:2/8,8x3,2', 'rhythm=3:2/4,2,3:2/8,8x3'],
  ['metronome', 'meter=2+2+3/8', 'meter=3+2+2/8'],
  ['metronome', 'beatUnit=quarter', 'beatUnit=eighth'],
  ['metronome', 'accents=strong,off,mute,off', 'accents=strong,mute,off,off'],
  ['polyrhythm', 'streams=4-wood:3-bell', 'streams=4-wood:3-bell-muted'],
])('tells a saved %s with %s from one with %s', (id, one, other) => {
  expect(summaryOf(id, one)).not.toBe(summaryOf(id, other));
});

it('leaves out the selected partials that a lower count hides', () => {
  expect(summaryOf('harmonic-series', 'partials=8&selected=5,7,9,11')).toBe(
    '8 harmonics of E1 · selected 5, 7',
  );
});

it('names no pivot whose tuplet the matrix lacks', () => {
  expect(summaryOf('tempo-modulation', 'pivot=quintuplet-quarter,eighth&maxTuplet=3')).toContain(
    '♪ becomes ♩ (×0.5)',
  );
});

it.each([
  ['q=60,4/4x2,3/4', '3 bars · 0:11.0 · from ♩ = 60 · 4/4 and 3/4'],
  ['q=60,1/4,2/4,1/4,3/4,4/4,5/4', '6 bars · 0:16.0 · from ♩ = 60 · 1/4, 2/4, 3/4 and 2 more'],
])('words the track %s as a score would', (track, summary) => {
  expect(summaryOf('metronome', `track=${track}`)).toBe(summary);
});
