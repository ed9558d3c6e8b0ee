import { pass, startNativeServices } from '../ios/nativeServices';
import { beginCall, ios } from '../ios/system';

async function playingTone() {
  const { audio } = await startNativeServices();
  audio.playTone(440, 'tone', 'sine');
  await pass(1);
  return audio;
}

it('plays in the category that the silent switch leaves alone', async () => {
  await playingTone();
  expect(ios.session).toMatchObject({ category: 'playback', isActive: true });
});

it('gives the session up once it has lain idle', async () => {
  (await playingTone()).stop('tone');
  await pass(21);
  expect(ios.session.isActive).toBe(false);
});

it('stops for a call', async () => {
  const audio = await playingTone();
  beginCall();
  expect(audio.soundingIds()).toEqual([]);
});

it('takes the session again after a call whose end was never reported', async () => {
  const audio = await playingTone();
  beginCall();
  audio.playTone(440, 'tone', 'sine');
  await pass(1);
  expect(ios.session.isActive).toBe(true);
});

it.each([
  ['stops when headphones are pulled out', 'OldDeviceUnavailable', []],
  ['plays on when they are plugged in', 'NewDeviceAvailable', ['tone']],
])('%s', async (_, reason, sounding) => {
  const audio = await playingTone();
  ios.notifications.emit({ name: 'routeChange', reason });
  expect(audio.soundingIds()).toEqual(sounding);
});
