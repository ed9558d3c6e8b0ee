import { screen } from 'expo-router/testing-library';
import { portableValues } from '@/src/data/inputs';
import { moduleById, MODULES } from '@/src/data/modules';
import { pressInBar, settle } from '../actions';
import { launch } from '../launch';
import { receiveLink } from '../navigation';

it.each([
  ...MODULES.map(({ id, guide }) => [id, guide.example.params]),
  ['metronome', { bpm: '186 2/3', meter: '7/8 (7)', sound: 'hi-hat' }],
  ['frequency-pitch', { frequency: 'F#4 +3.910002', a4Hz: '415.3' }],
  ['spectral', { tones: '261.6255653005986,Bb3 -31.17,C#5' }],
  ['polyrhythm', { streams: '7-hi-hat-muted:3-clap-solo' }],
  ['interval', { interval: 'ratio:3', root: 'none' }],
  ['ratio', { expression: '5/4 * (3/2)^-2 ÷ (7/4)' }],
])('the link that ends the shared text of %s brings back %j', async (id, params) => {
  const { inputs } = moduleById(id);
  const sender = await launch(`/${id}?${new URLSearchParams(params)}`);
  // The Planner searches, and the Spectrogram makes its example, in the background.
  await settle(500);
  await pressInBar('Share as text');
  screen.unmount();

  const receiver = await launch('/');
  await receiveLink(sender.sharing.sharedText.split(/\s/).at(-1));
  await settle(500);

  expect(receiver.store.get(inputs)).not.toEqual(inputs.initial);
  expect(receiver.store.get(inputs)).toMatchObject(
    portableValues(inputs, sender.store.get(inputs)),
  );
});

it('says so when a link names an analysis that this device lacks', async () => {
  await launch('/');
  await receiveLink('sesqui://spectrogram?analysis=3f0c1d52-7a4e-4b7b-9c55-0d2f6e8a1b34');
  expect(screen.getByText('That analysis isn’t on this device')).toBeOnTheScreen();
});
