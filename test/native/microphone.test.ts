import { pass, startNativeServices } from '../ios/nativeServices';
import { ios } from '../ios/system';

async function listening(system = {}) {
  const services = await startNativeServices();
  Object.assign(ios, system);
  const onSamples = jest.fn();
  services.audio.startMic(onSamples);
  await pass(1);
  return { ...services, onSamples };
}

it('listens unfiltered, and not through a headset’s call microphone', async () => {
  await listening();
  expect(ios.session.mode).toBe('measurement');
  expect(ios.session.options).not.toContain('allowBluetoothHFP');
});

it('hands on the filled part of a buffer, at the route’s own rate', async () => {
  const { onSamples } = await listening({ routeSampleRate: 44_100 });
  ios.notifications.emit({ name: 'samples', samples: Float32Array.of(0.5, -0.5, 0, 0), count: 2 });
  expect(onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -0.5), 44_100);
});

it('leaves other apps’ sound alone when permission is refused', async () => {
  const { audio } = await listening({ isMicAllowed: false });
  expect(audio.micStatus()).toBe('denied');
  expect(ios.session.isActive).toBe(false);
});

it('says so when another app has the microphone', async () => {
  const { audio, failures } = await listening({ isMicTaken: true });
  expect(audio.micStatus()).toBe('off');
  expect(failures).toEqual([expect.stringMatching(/Can’t use the microphone/)]);
});

it('turns off when the microphone fails later', async () => {
  const { audio } = await listening();
  ios.notifications.emit({ name: 'microphoneLost' });
  expect(audio.micStatus()).toBe('off');
});

it('lets go of the microphone and its category when it is stopped', async () => {
  (await listening()).audio.stopMic();
  await pass(1);
  expect(ios.micUsers.size).toBe(0);
  expect(ios.session.category).toBe('playback');
});
