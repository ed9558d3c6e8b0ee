import { savedAnalyses } from '@/src/data/analyses';
import { pass, startNativeServices } from '../ios/nativeServices';
import { beginCall, endCall, ios } from '../ios/system';

describe('a take', () => {
  async function recordingFor(seconds, system = {}) {
    const services = await startNativeServices();
    Object.assign(ios, system);
    services.intake.record();
    await pass(seconds);
    return services;
  }

  it('is unfiltered, and not from a headset’s call microphone', async () => {
    await recordingFor(1);
    expect(ios.micUsers.size).toBe(1);
    expect(ios.session.mode).toBe('measurement');
    expect(ios.session.options).not.toContain('allowBluetoothHFP');
  });

  it('is saved whole, at 48 kHz', async () => {
    const { intake, store } = await recordingFor(2);
    intake.stopRecording();
    await pass(1);
    expect(store.get(savedAnalyses)).toMatchObject([{ durationMs: 2000, sampleRate: 48_000 }]);
  });

  it('gives its level', async () => {
    const { intake } = await recordingFor(1);
    const onLevel = jest.fn();
    intake.onLevel(onLevel);
    await pass(1);
    expect(onLevel).toHaveBeenCalledWith(-20);
  });

  it('gives the session back to other apps afterward', async () => {
    (await recordingFor(1)).intake.stopRecording();
    await pass(21);
    expect(ios.session.isActive).toBe(false);
  });

  it('is kept after a call, and does not resume', async () => {
    const { store } = await recordingFor(2);
    beginCall();
    await pass(5);
    endCall();
    expect(ios.micUsers.size).toBe(0);
    expect(store.get(savedAnalyses)).toHaveLength(1);
  });

  it('fails at once when iOS refuses to record', async () => {
    const { failures } = await recordingFor(0, { isMicTaken: true });
    expect(failures).toEqual([expect.stringMatching(/Can’t use the microphone/)]);
  });

  it('is found at the next start if it was never moved from the recorder’s folder', async () => {
    const { intake, tapeDeck } = await startNativeServices();
    ios.session.category = 'playAndRecord';
    await tapeDeck.record(1000);
    await pass(2);
    const recovered = intake.recover();
    await pass(1);
    expect(await recovered).toMatchObject([{ name: 'Recording 1', durationMs: 1000 }]);
  });
});

describe('a file', () => {
  async function startPlaying(path = 'cello/original.wav') {
    const { audioFiles, tapeDeck } = await startNativeServices();
    audioFiles.append('cello/original.wav', Uint8Array.of(1));
    const onFailed = jest.fn();
    const playback = await tapeDeck.play({ path, fromMs: 1250, volume: 0.5, onFailed });
    return { playback, onFailed };
  }

  it('plays from exactly where it is told to, at the volume given', async () => {
    await startPlaying();
    await pass(0.1);
    expect([...ios.players]).toMatchObject([{ currentTime: 1.25, volume: 0.5 }]);
  });

  it('never sounds if it is stopped while it loads', async () => {
    (await startPlaying()).playback.stop();
    await pass(1);
    expect(ios.players.size).toBe(0);
  });

  it('leaves the session on for the tone that follows it', async () => {
    const { playback } = await startPlaying();
    await pass(1);
    playback.stop();
    await pass(1);
    expect(ios.session.isActive).toBe(true);
  });

  it('fails if it is gone', async () => {
    const { onFailed } = await startPlaying('viola/original.wav');
    await pass(1);
    expect(onFailed).toHaveBeenCalledTimes(1);
  });
});
