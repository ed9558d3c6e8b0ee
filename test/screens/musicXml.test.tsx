import { screen } from '@testing-library/react-native';
import { press, pressInBar } from '../actions';
import { launch } from '../launch';
import { readMusicXml } from '../musicXml';
import { importFile, SAWTOOTH_WAV, tapPicture } from './spectrogramActions';

async function share({ sharing }) {
  await pressInBar('Share as MusicXML');
  return { name: sharing.sharedFile.name, ...readMusicXml(sharing.sharedFile.bytes) };
}

const shareFrom = async (link) => share(await launch(link));
const lettersOf = ({ sounding }) => sounding.map(({ step, octave }) => step + octave);

it('shares a series with its selected chord', async () => {
  const { name, measures } = await shareFrom('/harmonic-series?fundamental=Bb1&selected=5,6');

  expect(name).toBe('Harmonic series of B♭1.musicxml');
  expect(lettersOf(measures[0])).toEqual(['D4', 'F4']);
});

it('shares Spectral’s chord', async () => {
  const { measures } = await shareFrom('/spectral?tones=C4,G4&chord=inputs');

  expect(lettersOf(measures[0])).toEqual(['C4', 'G4']);
});

it('shares a sound’s selected partials, under a file name that any system takes', async () => {
  const app = await launch('/spectrogram');
  await importFile(app, 'Q&A <1>.wav', SAWTOOTH_WAV);
  await tapPicture(0.5);
  await press(/^660 Hz, .* dB/);
  const { name, title, measures } = await share(app);

  expect(title).toBe('Partials of Q&A <1> at 00:00.500');
  expect(name).toBe('Partials of Q&A -1- at 00-00.500.musicxml');
  expect(lettersOf(measures[0])).toEqual(['E5']);
});

it('shares a rhythm', async () => {
  const { measures } = await shareFrom('/rhythm?rhythm=5:4/16,8,8.');

  expect(measures[0].notes.map(({ start }) => start)).toEqual([0, 2 / 5]);
});

it('says why a rhythm cannot be shared', async () => {
  const tuplets = [7, 11, 13, 17, 19, 23, 29].map((n) => `${n}:4/16,16x${n}`);
  const { sharing } = await launch(`/rhythm?rhythm=31:16/4,${tuplets},1x6`);
  await pressInBar('Share as MusicXML');

  expect(screen.getByText(/too finely for MusicXML/)).toBeOnTheScreen();
  expect(sharing.sharedFile).toBeNull();
});

it('shares a polyrhythm', async () => {
  const { parts } = await shareFrom('/polyrhythm?streams=4:5:6');

  expect(parts.map(({ measures }) => measures[0].sounding.length)).toEqual([4, 5, 6]);
});

it('shares a click track as it is written, however it is being practiced', async () => {
  const { measures } = await shareFrom('/metronome?track=q=60,3/4,2/4&speed=50&countInBars=1');

  expect(measures.map(({ seconds }) => seconds)).toEqual([3, 2]);
});

it('shares a plan with its tempo equation', async () => {
  const { measures } = await shareFrom('/planner?startBpm=72&targetBpm=96&maxSteps=1');

  expect(measures.flatMap(({ metronomes }) => metronomes)).toEqual([
    'quarter = 72',
    'eighth. = quarter',
    'quarter = 96',
  ]);
});
