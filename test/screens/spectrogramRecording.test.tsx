import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { savedAnalyses } from '@/src/data/analyses';
import { durationMs } from '@/src/dsp/files/audioReader';
import { fromPcmFile } from '@/src/dsp/files/pcmFile';
import { button, doubleTap, goBack, leaveApp, press, settle, tapAtOnce } from '../actions';
import { createFakeAudioFiles } from '../audioFiles.fake';
import { launch } from '../launch';
import { catchUp, killAndRelaunch, tapPicture } from './spectrogramActions';

const ABOUT_TWO_SECONDS_MS = expect.closeTo(2000, -2.5);

async function recordTwoSeconds() {
  const app = await launch('/spectrogram');
  await press('Record');
  await settle(2000);
  return app;
}

describe('recording', () => {
  it('shows how long it has run', async () => {
    await launch('/spectrogram');
    await press('Record');
    await settle(3200);
    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
  });

  it('opens as an analysis when it is stopped', async () => {
    await recordTwoSeconds();
    await press('Stop recording');
    await catchUp();
    await tapPicture(0.5);
    expect(screen.getByLabelText('Implied fundamental: 440 Hz (A4)')).toBeOnTheScreen();
  });

  it.each([
    ['on an interruption', ({ audio }) => act(async () => audio.interrupt())],
    ['on leaving the app', leaveApp],
    ['on leaving the screen', goBack],
  ])('stops and is kept %s', async (_, end) => {
    const app = await recordTwoSeconds();
    await end(app);
    await catchUp();
    expect(app.tapeDeck.isRecording()).toBe(false);
    expect(app.store.get(savedAnalyses)).toMatchObject([
      { name: 'Recording 1', sourceType: 'mic' },
    ]);
  });

  it('goes on after a double tap on Record', async () => {
    const { tapeDeck } = await launch('/spectrogram');
    await doubleTap('Record', 'Stop recording');
    expect(tapeDeck.isRecording()).toBe(true);
  });

  it('does not begin again after a double tap on Stop', async () => {
    const { tapeDeck } = await recordTwoSeconds();
    await doubleTap('Stop recording', 'Record');
    expect(tapeDeck.isRecording()).toBe(false);
  });

  it('does not come back if all data is deleted during its import', async () => {
    const { audioFiles, intake, store } = await recordTwoSeconds();
    // No time passes in these three steps, so the import is still under way.
    await act(async () => intake.stopRecording());
    await act(async () => router.navigate('/delete-data'));
    await act(async () => tapAtOnce(button('Delete for good')));
    await catchUp();
    expect(store.get(savedAnalyses)).toEqual([]);
    expect(audioFiles.contents.size).toBe(0);
  });

  it('stops and is kept at ten minutes', async () => {
    const { store } = await launch('/spectrogram');
    await press('Record');
    jest.setSystemTime(Date.now() + 601_000);
    await settle(1000);
    expect(store.get(savedAnalyses)).toMatchObject([{ durationMs: 600_000 }]);
  });

  it('says that it is kept when its analysis cannot be saved', async () => {
    const { storage } = await recordTwoSeconds();
    storage.setItem = () => Promise.reject(new Error('Failed'));
    await press('Stop recording');
    await catchUp();
    expect(screen.getByText(/The recording is kept/)).toBeOnTheScreen();
  });

  it('does not begin when the disk has no room for it', async () => {
    const { tapeDeck } = await launch('/spectrogram', { audioFiles: createFakeAudioFiles(5e6) });
    await press('Record');
    expect(screen.getByText(/isn’t enough storage/)).toBeOnTheScreen();
    expect(tapeDeck.isRecording()).toBe(false);
  });

  it('does not begin if the screen is left before permission comes', async () => {
    const { tapeDeck } = await launch('/spectrogram');
    tapeDeck.requestPermission = () => new Promise((grant) => setTimeout(grant, 5000, true));
    await press('Record');
    await goBack();
    await settle(6000);
    expect(tapeDeck.isRecording()).toBe(false);
  });

  it('says so when the microphone fails to start', async () => {
    const { tapeDeck } = await launch('/spectrogram');
    tapeDeck.record = () => Promise.reject(new Error('Failed to configure audio session'));
    await press('Record');
    expect(screen.getByText(/Can’t use the microphone/)).toBeOnTheScreen();
    expect(button('Record')).toBeOnTheScreen();
  });
});

describe('at the next start', () => {
  it('a take that was running when the app was killed is saved, and announced', async () => {
    const { store } = await killAndRelaunch(await recordTwoSeconds());
    expect(store.get(savedAnalyses)).toMatchObject([{ durationMs: ABOUT_TWO_SECONDS_MS }]);
    expect(screen.getByText('“Recording 1” recovered in Spectrogram')).toBeOnTheScreen();
  });

  it('a killed take gets a header that gives a player its length', async () => {
    const { store, audioFiles } = await killAndRelaunch(await recordTwoSeconds());
    const file = audioFiles.open(store.get(savedAnalyses)[0].audioUri);
    expect(durationMs(fromPcmFile(file))).toEqual(ABOUT_TWO_SECONDS_MS);
  });

  it.each([
    ['had not finished', () => new Promise(() => {})],
    ['had failed', () => Promise.reject(new Error('Failed'))],
  ])('a take is saved whose import %s', async (_, setItem) => {
    const app = await recordTwoSeconds();
    app.storage.setItem = setItem;
    act(app.intake.stopRecording);
    await catchUp();
    const { store } = await killAndRelaunch(app);
    expect(store.get(savedAnalyses)).toMatchObject([{ durationMs: ABOUT_TWO_SECONDS_MS }]);
  });

  it('a take that was saved is not saved again', async () => {
    const app = await recordTwoSeconds();
    await press('Stop recording');
    await catchUp();
    await killAndRelaunch(app, app.storage);
    expect(screen.queryByText(/recovered/)).toBeNull();
  });

  it('a take that was killed before its first sample is deleted', async () => {
    const app = await launch('/');
    await app.tapeDeck.record(1000);
    const { audioFiles } = await killAndRelaunch(app);
    expect(audioFiles.contents.size).toBe(0);
  });
});
