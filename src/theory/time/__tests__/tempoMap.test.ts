import { readMidi } from '@/test/midi';
import { tempoMapFile } from '../tempoMap';

function bar(changes) {
  const clicks = [{ position: 0, role: 'strong' }];
  return { quarterBpm: 120, numerator: 4, denominator: 4, clicks, ...changes };
}

const eventsOf = (bars, type) => readMidi(tempoMapFile('Test', bars))(type);

describe('tempoMapFile', () => {
  it('writes a tempo only where it changes', () => {
    const tempos = eventsOf([bar(), bar(), bar({ quarterBpm: 90 })], 'setTempo');
    expect(tempos).toMatchObject([
      { seconds: 0, microsecondsPerBeat: 500_000 },
      { seconds: 4, microsecondsPerBeat: 666_667 },
    ]);
  });

  it('writes a meter only where it changes', () => {
    const seven = bar({ numerator: 7, denominator: 8 });
    expect(eventsOf([seven, seven, bar()], 'timeSignature')).toMatchObject([
      { seconds: 0, numerator: 7, denominator: 8 },
      { seconds: 3.5, numerator: 4, denominator: 4 },
    ]);
  });

  it('puts a marker on its barline', () => {
    const markers = eventsOf([bar(), bar({ marker: 'Pivot' })], 'marker');
    expect(markers).toMatchObject([{ seconds: 2, text: 'Pivot' }]);
  });

  it('holds each click until the next, in whatever order they are given', () => {
    const clicks = [
      { position: 0.25, role: 'off' },
      { position: 0, role: 'strong' },
      { position: 0, role: 'subdivision' },
    ];
    const ends = eventsOf([bar({ clicks })], 'noteOff');
    expect(ends.map(({ seconds }) => seconds)).toEqual([0.5, 0.5, 2]);
  });

  it('spreads the same clicks over a bar of another length', () => {
    const clicks = [{ position: 0.5, role: 'off' }];
    const starts = eventsOf([bar({ clicks }), bar({ clicks, numerator: 2 })], 'noteOn');
    expect(starts.map(({ seconds }) => seconds)).toEqual([1, 2.5]);
  });

  it('keeps the length of bars that have no clicks', () => {
    const ends = eventsOf([bar({ clicks: [] })], 'endOfTrack');
    expect(ends.map(({ seconds }) => seconds)).toEqual([2, 2]);
  });

  it('stays within a millisecond over 200 of the longest bars', () => {
    const bars = Array(200).fill(bar({ quarterBpm: 133, numerator: 32, denominator: 1 }));
    const errors = eventsOf(bars, 'noteOn').map(({ seconds }, index) =>
      Math.abs(seconds - (index * 128 * 60) / 133),
    );
    expect(errors).toHaveLength(200);
    expect(Math.max(...errors)).toBeLessThan(0.001);
  });
});
