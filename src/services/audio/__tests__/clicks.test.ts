import { onsetsIn, peakOf, setupWith } from '@/src/dsp/__tests__/clickSupport';
import { metronomeSequence } from '@/src/dsp/metronomeSequence';
import { trackSequence } from '@/src/dsp/trackSequence';
import { runOf } from '@/test/tracks';
import { createRig, pass } from './engineRig';

const metronome = (changes?) => metronomeSequence(setupWith(changes));
const gapsBetween = (frames) => frames.slice(1).map((frame, index) => frame - frames[index]);
const fromFirst = (frames) => frames.map((frame) => frame - frames[0]);

/** The audio clock runs on, but no timer fires. */
const stall = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);

async function playing(changes, seconds, sampleRate?) {
  const rig = createRig(sampleRate);
  rig.engine.schedule(metronome(changes), 'metronome');
  await pass(seconds);
  return rig;
}

describe('steady clicks', () => {
  it.each([44_100, 48_000])('stay on their frames through a 2 s stall at %d Hz', async (rate) => {
    const { heard } = await playing({ bpm: 137 }, 4, rate);
    stall(2);
    await pass(24);
    const frames = Array.from({ length: 69 }, (_, beat) => Math.round((beat * 60 * rate) / 137));
    expect(fromFirst(onsetsIn(heard()))).toEqual(frames);
  });

  it('survive a stall right after the start', async () => {
    const { heard } = await playing({}, 0);
    stall(2);
    await pass(1);
    expect(gapsBetween(onsetsIn(heard()))).toEqual(Array(5).fill(24_000));
  });

  it('stay on the beat where a top-up has time for only one block', async () => {
    const { engine, heard } = createRig();
    let clockMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (clockMs += 4));
    engine.schedule(metronome(), 'metronome');
    await pass(4);
    expect(gapsBetween(onsetsIn(heard()))).toEqual(Array(7).fill(24_000));
  });

  it('go on under a tone, and after it', async () => {
    const { engine, heard } = await playing({}, 1);
    engine.playTone(440, 'pitch', 'sine');
    await pass(1);
    expect(engine.soundingIds()).toEqual(['metronome', 'pitch']);
    engine.stop('pitch');
    await pass(2.4);
    expect(onsetsIn(heard().slice(-2 * 48_000))).toHaveLength(4);
  });

  it('outlast a tone that starts while the session is changing mode', async () => {
    const { engine, contexts } = await playing({}, 1);
    contexts[0].state = 'suspended';
    engine.playTone(440, 'string', 'rich');
    await pass(1);
    expect(contexts.map(({ state }) => state)).toEqual(['running']);
  });

  it('outlast a microphone that fails to start', async () => {
    const { engine, contexts, microphone } = await playing({}, 1);
    microphone.start.mockImplementation(async () => {
      contexts[0].state = 'suspended';
      throw new Error('No input route');
    });
    engine.startMic(jest.fn());
    await pass(1);
    expect(contexts[0].state).toBe('running');
  });

  it('come back on the beat after a stall longer than the queue', async () => {
    const { heard } = await playing({}, 1);
    stall(7.3);
    await pass(2);
    const beats = fromFirst(onsetsIn(heard())).map((frame) => frame / 24_000);
    expect(beats.slice(-3)).toEqual([18, 19, 20]);
  });

  it('fall silent on stop, though more were queued', async () => {
    const { engine, heard } = await playing({}, 0.8);
    engine.stop('metronome');
    await pass(4);
    expect(onsetsIn(heard())).toHaveLength(2);
  });

  it('play once when started twice', async () => {
    const once = (await playing({}, 1)).heard();
    const { engine, heard } = createRig();
    engine.schedule(metronome(), 'metronome');
    engine.schedule(metronome(), 'metronome');
    await pass(1);
    expect(peakOf(heard())).toBe(peakOf(once));
  });
});

describe('an edit while playing', () => {
  it('changes no sample when it changes nothing, even under a ringing click', async () => {
    const setup = { bpm: 180, subdivision: 5, soundSetId: 'bell' };
    const unedited = (await playing(setup, 2.1)).heard();
    const { engine, heard } = createRig();
    for (let edit = 0; edit < 300; edit += 1) {
      engine.schedule(metronome(setup), 'metronome');
      await pass(0.007);
    }
    expect(peakOf(heard().map((sample, frame) => sample - unedited[frame]))).toBeLessThan(1e-6);
  });

  it('does not repeat a click that falls one frame before the soonest cut', async () => {
    // Beats 47,999 frames apart, and an edit that could take over at frame 48,000.
    const { engine, heard } = await playing({ bpm: (60 * 48_000) / 47_999 }, 0.99);
    engine.schedule(
      metronome({ bpm: 240, accents: ['mute', 'strong', 'off', 'off'] }),
      'metronome',
    );
    await pass(0.5);
    const [, second] = onsetsIn(heard());
    expect(peakOf(heard().slice(second))).toBeLessThan(0.7 * peakOf(heard()));
  });

  it('neither doubles nor drops a click while the dial turns', async () => {
    const { engine, heard } = createRig();
    for (let bpm = 100; bpm <= 300; bpm += 1) {
      engine.schedule(metronome({ bpm }), 'metronome');
      await pass(0.03);
    }
    const gaps = gapsBetween(onsetsIn(heard()));
    // 5.9 s at a mean of 198 BPM.
    expect(gaps).toHaveLength(19);
    expect(gaps).toEqual([...gaps].sort((a, b) => b - a));
  });

  it('leaves only a few sources alive while the dial turns', async () => {
    const { engine, contexts } = createRig();
    for (let bpm = 100; bpm <= 300; bpm += 1) {
      engine.schedule(metronome({ bpm }), 'metronome');
      await pass(0.03);
    }
    expect(contexts[0].sources.filter((source) => source.isAlive()).length).toBeLessThan(6);
  });

  it.each([0, 0.05])('loses no click to a 2 s stall that comes %d s after it', async (seconds) => {
    const { engine, heard } = await playing({}, 1.2);
    engine.schedule(metronome({ soundSetId: 'rim' }), 'metronome');
    await pass(seconds);
    stall(2);
    await pass(1);
    expect(gapsBetween(onsetsIn(heard()))).toEqual(Array(8).fill(24_000));
  });

  it('keeps the place in the bar and does not count in again', async () => {
    const { engine } = await playing({ countInBars: 1 }, 2.99);
    engine.schedule(metronome({ countInBars: 1, bpm: 60 }), 'metronome');
    await pass(1.11);
    // Two beats at 120 since the count-in, then one at 60.
    expect(engine.clickPosition()).toEqual({
      place: expect.closeTo(0.75, 2),
      placesPerSecond: 0.25,
    });
  });

  it('starts from the top under another id', async () => {
    const { engine } = await playing({}, 3);
    engine.schedule(metronome(), 'rhythm');
    await pass(0.6);
    expect(engine.clickPosition().place).toBeCloseTo(0.25, 2);
  });
});

describe('the playhead', () => {
  it('moves in silent mode', async () => {
    const { engine, heard } = await playing({ soundSetId: 'silent' }, 5.1);
    expect(engine.clickPosition().place).toBeCloseTo(2.5, 2);
    expect(peakOf(heard())).toBe(0);
  });

  it('waits at the start until the first click sounds', async () => {
    const { engine } = await playing({}, 0.05);
    expect(engine.clickPosition()).toEqual({ place: 0, placesPerSecond: 0 });
  });
});

it('ends a finite sequence by itself', async () => {
  const { engine, heard } = createRig();
  engine.schedule(trackSequence(runOf('q=60 2/4'), 'rim'), 'modulation');
  await pass(2);
  expect(engine.soundingIds()).toEqual(['modulation']);
  await pass(0.2);
  expect(engine.soundingIds()).toEqual([]);
  expect(gapsBetween(onsetsIn(heard()))).toEqual([48_000]);
});
