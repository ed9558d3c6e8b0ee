import { metronomeInputs } from '@/src/data/modules/metronome';
import { SOUND_SETS } from '@/src/data/soundSets';
import { onsetsIn, peakOf } from '@/src/dsp/__tests__/clickSupport';
import { steadyPlaythrough } from '@/src/dsp/steadyPlaythrough';
import { CHROMATIC } from '@/test/listening';
import { createFakeStorage } from '@/test/storage.fake';
import { changeInputs, retraceInputs } from '../../storage/changeInputs';
import { createStore } from '../../storage/store';
import { createMetronomePlayer } from '../metronomePlayer';
import { createPitchListener } from '../pitchListener';
import { createRig, pass } from './engineRig';

const RATE = 48_000;

/** The player on the real engine, with no screen, a second after Play. */
async function playing(values) {
  const rig = createRig(RATE);
  const store = createStore(createFakeStorage());
  const edit = (change) => changeInputs(store, metronomeInputs, change);
  const metronome = createMetronomePlayer(rig.engine, store);
  edit({ bpm: 120, ...values });
  metronome.play(steadyPlaythrough);
  await pass(1);
  return { ...rig, store, edit, metronome, lastTwoSeconds: () => rig.heard().slice(-2 * RATE) };
}

it('follows an edit', async () => {
  const { edit, lastTwoSeconds } = await playing();
  edit({ bpm: 60 });
  await pass(2.5);
  expect(onsetsIn(lastTwoSeconds())).toHaveLength(2);
});

it('follows Undo', async () => {
  const { store, edit, lastTwoSeconds } = await playing();
  edit({ bpm: 60 });
  await pass(1);
  retraceInputs(store, metronomeInputs, 'undo');
  await pass(2.4);
  expect(onsetsIn(lastTwoSeconds())).toHaveLength(4);
});

it('plays a ramp from its start again on a restart', async () => {
  const { engine, metronome } = await playing({ rampStartBpm: 60, rampEndBpm: 240, rampBars: 2 });
  await pass(5);
  metronome.restart();
  await pass(1);
  expect(engine.clickPosition().placesPerSecond * 4 * 60).toBeCloseTo(60);
});

it('stays stopped through an edit or a restart once other clicks have taken over', async () => {
  const { engine, edit, metronome } = await playing();
  engine.schedule(metronome.playing().sequence, 'rhythm');
  edit({ bpm: 60 });
  metronome.restart();
  expect(engine.soundingIds()).toEqual(['rhythm']);
});

describe('while the Tuner listens', () => {
  /** The pitches read from two seconds of the speaker, with `played` added to each frame. */
  async function pitchesRead(sound, played = () => 0) {
    const { engine, microphone, lastTwoSeconds } = await playing({ sound });
    const listener = createPitchListener(engine, CHROMATIC);
    const pitches = [];
    listener.subscribe(({ live, reading }) => live && pitches.push(reading.hz));
    engine.startMic(listener.hear);
    await pass(4);
    microphone.hear(
      lastTwoSeconds().map((sample, frame) => 0.3 * sample + played(frame)),
      RATE,
    );
    return pitches;
  }

  it.each(SOUND_SETS)('$name is not read as a note', async ({ id }) => {
    expect(await pitchesRead(id)).toEqual([]);
  });

  it('a note is read through the click', async () => {
    const a4 = (frame) => 0.1 * Math.sin((2 * Math.PI * 440 * frame) / RATE);
    const pitches = await pitchesRead('bell', a4);
    expect(new Set(pitches.map(Math.round))).toEqual(new Set([440]));
  });

  it('Silent stays silent', async () => {
    const { engine, heard } = await playing({ sound: 'silent' });
    engine.startMic(jest.fn());
    await pass(3);
    expect(peakOf(heard())).toBe(0);
  });
});

it('takes its own sound back when the microphone stops', async () => {
  const { engine, metronome } = await playing({ sound: 'bell' });
  engine.startMic(jest.fn());
  await pass(2);
  engine.stopMic();
  const [click] = metronome.playing().sequence.clicks(RATE, 0);
  expect(click.soundSetId).toBe('bell');
});
