import { followLink, press, pressInBar } from '../actions';
import { launch } from '../launch';
import { readMidi } from '../midi';

const RAMP = '/metronome?rampStartBpm=60&rampEndBpm=120&rampBars=4';

describe('links', () => {
  it('plays a linked tempo though a ramp was on', async () => {
    const { audio } = await launch(RAMP);
    await followLink('/metronome?bpm=135');
    await press('Play');
    expect(audio.clicksIn(60)).toHaveLength(135);
  });
});

describe('taking it elsewhere', () => {
  it('shares the setup as text', async () => {
    const { sharing } = await launch(`${RAMP}&meter=6/8&subdivision=2&countInBars=1`);
    await pressInBar('Share as text');
    expect(sharing.sharedText.split('\n')).toEqual([
      'Metronome',
      'Dotted ♩ = 60 → 120 in 6/8 (3+3)',
      'Ramp: 4 bars, linear',
      'Accents: strong, off, off, medium, off, off',
      'Subdivision: 2 clicks a pulse',
      'Count-in: 1 bar',
      'Sound: Wood',
      'First bar: 6 × 333.333 ms = 2 s',
      '',
      expect.stringContaining('sesqui://metronome?'),
    ]);
  });

  it('shares a ramp as a MIDI tempo map', async () => {
    const { sharing } = await launch(RAMP);
    await pressInBar('Share as MIDI');
    const tempos = readMidi(sharing.sharedFile.bytes)('setTempo');
    expect(sharing.sharedFile.name).toBe('Metronome 4-4 at 60 to 120.mid');
    expect(tempos.map((tempo) => 60e6 / tempo.microsecondsPerBeat)).toEqual([60, 80, 100, 120]);
  });
});
