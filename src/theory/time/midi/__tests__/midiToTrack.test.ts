import * as fc from 'fast-check';
import { marker, meter, midiOf, tempo } from '@/test/midi';
import { runOf, trackOf } from '@/test/tracks';
import { integersFrom } from '../../../range';
import { clickTrackText } from '../../track/text';
import { timeClickTrack } from '../../track/timing';
import { midiToTrack } from '../midiToTrack';
import { runToMidi } from '../runToMidi';

/** The track's text, or the message. */
function imported(bytes) {
  const track = midiToTrack(bytes);
  return track.ok ? clickTrackText(track.value) : track.message;
}

function barlinesOf(text) {
  const { bars, durationSeconds } = timeClickTrack(trackOf(text));
  return [...bars.map((bar) => bar.startSeconds), durationSeconds];
}

function worstError(text, barlines) {
  const found = barlinesOf(text);
  return Math.max(...barlines.map((seconds, index) => Math.abs(seconds - found[index])));
}

describe('a score', () => {
  it.each([
    [
      'tempos, meters and markers',
      [
        meter(0, 3, 4),
        tempo(0, 90),
        marker(0, 'A'),
        meter(6, 7, 8),
        marker(9.5, 'B'),
        tempo(9.5, 132),
      ],
      13,
      '[A] q=90 3/4x2 2+2+3/8\n[B] q=132 2+2+3/8',
    ],
    ['neither tempo nor meter', [], 8, 'q=120 4/4x2'],
    ['a last bar that is not filled', [], 5, 'q=120 4/4x2'],
    ['an end one tick past the barline', [], 8 + 1 / 480, 'q=120 4/4x2'],
    ['a compound meter', [meter(0, 6, 8), tempo(0, 90)], 3, 'q.=60 6/8'],
    ['a pickup with its own meter', [meter(0, 1, 8), meter(0.5, 3, 4)], 3.5, 'q=120 1/8 3/4'],
    ['a pickup that cuts a bar short', [meter(0, 4, 4), meter(1.5, 4, 4)], 5.5, 'q=120 3/8 4/4'],
    ['a triplet pickup', [meter(0, 4, 4), meter(2 / 3, 4, 4)], 4, 'q=120 2/12 4/4'],
    ['a change in mid-bar', [tempo(0, 60), tempo(6, 120)], 12, 'q=60 4/4 q=80 4/4 q=120 4/4'],
    [
      'a fermata on a last beat',
      [tempo(0, 60), tempo(3, 20), tempo(4, 60)],
      8,
      'q=60 4/4 hold 2 4/4',
    ],
    ['a very fast tempo', [tempo(0, 600)], 4, 'h=300 4/4'],
    ['a very slow tempo', [tempo(0, 15)], 4, 'e=30 4/4'],
    ['a marker in mid-bar', [marker(5, 'Door')], 8, 'q=120 4/4\n[Door] 4/4'],
    ['a marker a tick early', [marker(4 - 1 / 480, 'B')], 8, 'q=120 4/4\n[B] 4/4'],
    ['a marker at the very end', [marker(4, 'Fine')], 4, 'q=120 4/4\n[Fine] 4/4'],
  ])('may have %s', (_, events, quarters, text) => {
    expect(imported(midiOf(events, quarters))).toBe(text);
  });

  it('keeps its written tempo after any bar that had to be averaged', () => {
    const lastWords = integersFrom(60, 126).map((bpm) => {
      const events = [tempo(0, 120), tempo(2, bpm), tempo(4, 127)];
      return imported(midiOf(events, 804)).split(' ').at(-2);
    });
    expect(new Set(lastWords)).toEqual(new Set(['q=127']));
  });

  it('may be timed in SMPTE frames', () => {
    // 24 frames of 20 ticks make 480 ticks a second, so these places are in seconds.
    const events = [tempo(0, 90), meter(0, 3, 4), meter(4, 2, 4), tempo(4, 60)];
    const file = midiOf(events, 8, { framesPerSecond: 24, ticksPerFrame: 20 });
    expect(imported(file)).toBe('q=90 3/4x2 q=60 2/4x2');
  });

  it.each([
    ['UTF-8', 'Pi\xC3\xB9 \xE2\x99\xA9', 'Più ♩'],
    ['Latin-1', 'Pi\xF9 mosso', 'Più mosso'],
    ['brackets', '[A] 2', '(A) 2'],
    ['line breaks and a closing zero', 'Cue\r\n4\0', 'Cue 4'],
    ['too many letters', 'x'.repeat(99), 'x'.repeat(40)],
  ])('may have a marker with %s', (_, text, mark) => {
    expect(imported(midiOf([marker(0, text)], 4))).toBe(`[${mark}] q=120 4/4`);
  });
});

describe('barlines land within a millisecond', () => {
  it('over 2,000 bars of a tempo that MIDI has rounded', () => {
    const barlines = Array.from({ length: 2001 }, (_, bar) => 4 * bar * 0.666667);
    expect(worstError(imported(midiOf([tempo(0, 90)], 8000)), barlines)).toBeLessThan(0.001);
  });

  it('when the tempo changes on every beat', () => {
    const bpms = fc.array(fc.constantFrom(30, 72, 72, 72, 72, 97.3, 208), {
      minLength: 400,
      maxLength: 400,
    });
    const isClose = fc.property(bpms, (beats) => {
      let seconds = 0;
      const beatEnds = beats.map((bpm) => (seconds += Math.round(60e6 / bpm) / 1e6));
      const barlines = [0, ...beatEnds.filter((_, beat) => beat % 4 === 3)];
      const file = midiOf(
        beats.map((bpm, beat) => tempo(beat, bpm)),
        400,
      );
      return worstError(imported(file), barlines) < 0.001;
    });
    fc.assert(isClose, { seed: 1, numRuns: 10 });
  });

  it('in a file of our own', () => {
    const text = '[B] q=90..120 4/4x8 q3=q 2+2+3/8x4 hold 2.5 q.=60 6/8x16 2/10';
    expect(worstError(imported(runToMidi('Test', runOf(text))), barlinesOf(text))).toBeLessThan(
      0.001,
    );
  });
});

describe('a file that can’t be a track', () => {
  const whole = midiOf([meter(0, 3, 4), tempo(0, 90), marker(3, 'Allegro')], 9);
  /** Its first event is a text whose length overflows to −8, which points back at the event. */
  const circular = whole.slice();
  circular.set([0, 0xff, 0x01, 0x8f, 0xff, 0xff, 0xff, 0x78], 22);

  it.each([
    ['is empty', new Uint8Array(), /isn’t a MIDI file/],
    ['is text', Buffer.from('<?xml version="1.0"?>'), /isn’t a MIDI file/],
    ['is cut off', whole.slice(0, -9), /damaged or cut off/],
    ['has a run of erased bytes', whole.slice().fill(0xff, 30, 40), /damaged or cut off/],
    ['has a length that points backward', circular, /damaged or cut off/],
    ['has no length', midiOf([], 0), /is empty/],
    ['has 128th notes for pulses', midiOf([meter(0, 3, 128)], 4), /a bar of 3\/128/],
    ['has too many bars', midiOf([], 500_000), /over 5,000 bars/],
    ['lasts three hours', midiOf([tempo(0, 60)], 10_800), /two hours/],
  ])('gets a message when it %s', (_, bytes, message) => {
    expect(midiToTrack(bytes)).toEqual({ ok: false, message: expect.stringMatching(message) });
  });

  it('gets a message or makes a readable track, whichever byte is damaged', () => {
    const survives = fc.property(fc.nat(whole.length - 1), fc.nat(255), (index, byte) => {
      const track = midiToTrack(whole.slice().fill(byte, index, index + 1));
      return !track.ok || trackOf(clickTrackText(track.value)).length === track.value.length;
    });
    fc.assert(survives, { seed: 1, numRuns: 500 });
  });
});
