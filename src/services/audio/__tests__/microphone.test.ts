import { peakOf } from '@/src/dsp/__tests__/clickSupport';
import { createRig, pass, slowly } from './engineRig';

const SAMPLES = new Float32Array([0.5]);

async function listening() {
  const rig = createRig();
  const onSamples = jest.fn();
  rig.engine.startMic(onSamples);
  await pass(2);
  return { ...rig, onSamples };
}

describe('the microphone', () => {
  it('goes through starting to on', async () => {
    const { engine } = createRig();
    const seen = [];
    engine.subscribe(() => seen.push(engine.micStatus()));
    engine.startMic(jest.fn());
    await pass(2);
    expect(seen).toEqual(['starting', 'on']);
  });

  it('passes samples on with their rate, until it is stopped', async () => {
    const { engine, microphone, onSamples } = await listening();
    microphone.hear(SAMPLES, 44_100);
    engine.stopMic();
    microphone.hear(SAMPLES, 44_100);
    expect(onSamples.mock.calls).toEqual([[SAMPLES, 44_100]]);
  });

  it('stays on while a reference tone comes and goes', async () => {
    const { engine, device, microphone } = await listening();
    engine.playTone(110, 'string', 'rich');
    await pass(1);
    engine.stop('string');
    await pass(60);
    expect(device.mode).toBe('playAndRecord');
    expect(microphone.openCount).toBe(1);
  });

  it('returns the session to playback when it stops under a tone', async () => {
    const { engine, device } = await listening();
    engine.playTone(110, 'string', 'rich');
    engine.stopMic();
    await pass(1);
    expect(device.mode).toBe('playback');
  });

  it('is never opened when permission is refused', async () => {
    const { engine, microphone } = createRig();
    microphone.requestPermission.mockResolvedValue(false);
    engine.startMic(jest.fn());
    await pass(2);
    expect(engine.micStatus()).toBe('denied');
    expect(microphone.start).not.toHaveBeenCalled();
  });

  it('holds up no tone while the permission prompt is open', async () => {
    const { engine, microphone, heard } = createRig();
    microphone.requestPermission.mockImplementation(slowly(true));
    engine.startMic(jest.fn());
    engine.playTone(110, 'string', 'rich');
    await pass(0.2);
    expect(peakOf(heard())).toBeGreaterThan(0);
  });

  it.each([
    ['stopped at the permission prompt', 0.5, ({ engine }) => engine.stopMic()],
    ['stopped while opening', 1.5, ({ engine }) => engine.stopMic()],
    ['interrupted at the permission prompt', 0.5, ({ device }) => device.interrupt()],
    ['interrupted while opening', 1.5, ({ device }) => device.interrupt()],
  ])('ends up off when %s', async (_, seconds, act) => {
    const rig = createRig();
    rig.microphone.requestPermission.mockImplementation(slowly(true));
    rig.engine.startMic(jest.fn());
    await pass(seconds);
    act(rig);
    await pass(3);
    expect(rig.engine.micStatus()).toBe('off');
    expect(rig.microphone.openCount).toBe(0);
  });

  it('is open just once after a flurry of taps', async () => {
    const { engine, microphone } = createRig();
    engine.startMic(jest.fn());
    await pass(0.5);
    engine.stopMic();
    engine.startMic(jest.fn());
    engine.startMic(jest.fn());
    await pass(5);
    expect(engine.micStatus()).toBe('on');
    expect(microphone.openCount).toBe(1);
  });

  it('turns off with a message when it will not start', async () => {
    const { engine, microphone, failures } = createRig();
    microphone.start.mockRejectedValue(new Error('No input route'));
    engine.startMic(jest.fn());
    await pass(2);
    expect(engine.micStatus()).toBe('off');
    expect(failures).toEqual([expect.stringContaining('Can’t use the microphone')]);
  });

  it('turns off with a message when it is lost', async () => {
    const { microphone, failures } = await listening();
    microphone.lose();
    await pass(1);
    expect(microphone.openCount).toBe(0);
    expect(failures).toHaveLength(1);
  });
});
