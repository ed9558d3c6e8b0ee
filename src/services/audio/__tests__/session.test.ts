import { peakOf, setupWith } from '@/src/dsp/__tests__/clickSupport';
import { metronomeSequence } from '@/src/dsp/metronomeSequence';
import { createRig, pass, slowly } from './engineRig';

const statesOf = (contexts) => contexts.map(({ state }) => state);

describe('the device', () => {
  it('stays closed when only the volume is set', async () => {
    const { engine, device } = createRig();
    engine.setVolume(0.5);
    await pass(1);
    expect(device.activate).not.toHaveBeenCalled();
  });

  it('need not have opened for subscribers to hear of a sound', () => {
    const { engine } = createRig();
    const seen = [];
    engine.subscribe(() => seen.push(engine.soundingIds()));
    engine.playTone(440, 'pitch', 'sine');
    engine.stop('pitch');
    expect(seen).toEqual([['pitch'], []]);
  });

  it('plays nothing that was stopped while it was opening', async () => {
    const { engine, device, heard } = createRig();
    device.activate.mockImplementationOnce(slowly());
    engine.playTone(440, 'pitch', 'sine');
    await pass(0.5);
    engine.stop('pitch');
    await pass(2);
    expect(peakOf(heard())).toBe(0);
  });

  it('is given up within a minute of the last sound', async () => {
    const { engine, device, contexts } = createRig();
    engine.schedule(metronomeSequence(setupWith()), 'metronome');
    await pass(1);
    engine.stop('metronome');
    await pass(60);
    expect(statesOf(contexts)).toEqual(['closed']);
    expect(device.mode).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('is kept for a sound that starts during that wait', async () => {
    const { engine, contexts } = createRig();
    engine.playTone(440, 'pitch', 'sine');
    await pass(1);
    engine.stop('pitch');
    engine.playTone(440, 'pitch', 'sine');
    await pass(60);
    expect(statesOf(contexts)).toEqual(['running']);
  });

  it('can be tried again after refusing a sound', async () => {
    const { engine, device, failures, heard } = createRig();
    device.activate.mockRejectedValueOnce(new Error('A call is in progress'));
    engine.playTone(440, 'pitch', 'sine');
    await pass(0.2);
    expect(engine.soundingIds()).toEqual([]);
    expect(failures).toEqual([expect.stringContaining('Can’t play sound')]);
    engine.playTone(440, 'pitch', 'sine');
    await pass(0.2);
    expect(peakOf(heard())).toBeGreaterThan(0);
  });
});

describe('an interruption', () => {
  async function interrupted() {
    const rig = createRig();
    const seen = [];
    rig.engine.onInterrupted(() => seen.push([rig.engine.soundingIds(), rig.engine.micStatus()]));
    rig.engine.schedule(metronomeSequence(setupWith()), 'metronome');
    rig.engine.startMic(jest.fn());
    await pass(2);
    rig.device.activate.mockClear();
    rig.device.interrupt();
    await pass(0);
    return { ...rig, seen };
  }

  it('stops everything before listeners are told', async () => {
    const { seen, contexts, microphone } = await interrupted();
    expect(seen).toEqual([[[], 'off']]);
    expect(statesOf(contexts)).toEqual(['closed']);
    expect(microphone.openCount).toBe(0);
  });

  it('is never resumed from', async () => {
    const { device } = await interrupted();
    await pass(600);
    expect(device.activate).not.toHaveBeenCalled();
  });

  it('leaves the next sound a new context', async () => {
    const { engine, contexts } = await interrupted();
    engine.playTone(440, 'pitch', 'sine');
    await pass(1);
    expect(statesOf(contexts)).toEqual(['closed', 'running']);
  });

  it('closes a device that was still opening', async () => {
    const { engine, device, contexts } = createRig();
    device.activate.mockImplementationOnce(slowly());
    engine.playTone(440, 'pitch', 'sine');
    await pass(0.5);
    device.interrupt();
    await pass(1);
    expect(statesOf(contexts)).toEqual(['closed']);
  });
});

describe('a lent session', () => {
  it('is free of sound and microphone by the time it is handed over', async () => {
    const { engine, device, microphone } = createRig();
    engine.playTone(440, 'pitch', 'sine');
    engine.startMic(jest.fn());
    await pass(2);
    const handedOver = engine
      .lendSession('take', 'playAndRecord', async () => {})
      .then((isLent) => ({ isLent, mode: device.mode, microphones: microphone.openCount }));
    await pass(1);
    expect(await handedOver).toEqual({ isLent: true, mode: 'playAndRecord', microphones: 0 });
  });

  it('waits for a tone that has just been stopped to fade', async () => {
    const { engine, heard } = createRig();
    engine.playTone(440, 'pitch', 'sine');
    await pass(0.2);
    engine.stop('pitch');
    void engine.lendSession('take', 'playAndRecord', async () => {});
    await pass(1);
    expect(peakOf(heard().slice(-128))).toBeLessThan(0.001);
  });

  it.each([
    ['a stop', ({ engine }) => engine.stop('take')],
    ['an interruption', ({ device }) => device.interrupt()],
    ['the next sound', ({ engine }) => engine.playTone(440, 'pitch', 'sine')],
    ['the microphone', ({ engine }) => engine.startMic(jest.fn())],
  ])('is reclaimed once by %s', async (_, act) => {
    const rig = createRig();
    const reclaim = jest.fn(async () => rig.engine.stop('take'));
    await rig.engine.lendSession('take', 'playAndRecord', reclaim);
    act(rig);
    expect(reclaim).toHaveBeenCalledTimes(1);
  });

  it('is not taken back until the borrower has let go', async () => {
    const { engine, device } = createRig();
    await engine.lendSession('take', 'playAndRecord', slowly());
    engine.playTone(440, 'pitch', 'sine');
    await pass(0.9);
    expect(device.mode).toBe('playAndRecord');
    await pass(0.2);
    expect(device.mode).toBe('playback');
  });

  it('is given up for other apps once it has lain idle', async () => {
    const { engine, device } = createRig();
    await engine.lendSession('take', 'playAndRecord', async () => {});
    engine.stop('take');
    await pass(21);
    expect(device.mode).toBeNull();
  });

  it('is refused when a stop comes first', async () => {
    const { engine } = createRig();
    const lent = engine.lendSession('take', 'playAndRecord', async () => {});
    engine.stop('take');
    expect(await lent).toBe(false);
  });
});
