import { setupWith } from '@/src/dsp/__tests__/clickSupport';
import { metronomeSequence } from '@/src/dsp/metronomeSequence';
import { readMidi } from '@/test/midi';
import { metronomeMidi } from '../metronomeMidi';

const RAMP = { startBpm: 560 / 3, endBpm: 71.3, bars: 48, curve: 'exp' };

function eventsOf(changes, type) {
  return readMidi(metronomeMidi(setupWith(changes)))(type);
}

describe('the metronome as a MIDI file', () => {
  it('writes a dotted quarter at 60 as a quarter at 90', () => {
    const tempos = eventsOf({ bpm: 60, beatUnit: 'dotted-quarter' }, 'setTempo');
    expect(tempos).toMatchObject([{ microsecondsPerBeat: 666_667 }]);
  });

  it('plays accents louder and leaves a muted pulse out', () => {
    const notes = eventsOf({ accents: ['strong', 'mute', 'medium', 'off'] }, 'noteOn');
    expect(notes.slice(0, 3)).toMatchObject([
      { seconds: 0, velocity: 127 },
      { seconds: 1, velocity: 96 },
      { seconds: 1.5, velocity: 80 },
    ]);
  });

  it('marks where the count-in ends', () => {
    expect(eventsOf({ countInBars: 2 }, 'marker')).toMatchObject([{ seconds: 4, text: 'Start' }]);
  });

  it('lasts 64 bars, or one more than a longer ramp', () => {
    expect(eventsOf({}, 'noteOn')).toHaveLength(4 * 64);
    expect(eventsOf({ ramp: { ...RAMP, bars: 100 } }, 'noteOn')).toHaveLength(4 * 101);
  });

  it('has each click of a ramp within a millisecond of the one that is heard', () => {
    const changes = {
      meterGroups: [2, 2, 3],
      denominator: 8,
      subdivision: 7,
      countInBars: 1,
      ramp: RAMP,
    };
    const heard = metronomeSequence(setupWith(changes)).clicks(48_000, 0);
    const errors = eventsOf(changes, 'noteOn').map(({ seconds }) =>
      Math.abs(seconds - heard.next().value.frame / 48_000),
    );
    expect(errors).toHaveLength(7 + 64 * 49);
    expect(Math.max(...errors)).toBeLessThan(0.001);
  });
});
