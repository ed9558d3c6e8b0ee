import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { savedAnalyses } from '@/src/data/analyses';
import { wavFile } from '@/src/dsp/files/writeWav';
import { button, goBack, press, settle, type } from '../actions';
import { MP3_HEADER } from '../audioBytes';
import { createFakeAudioFiles } from '../audioFiles.fake';
import { launch } from '../launch';
import { tone } from '../signals';
import { catchUp, importFile, pictureInWords, tapPicture } from './spectrogramActions';

/** Shorter than one window. */
const BLIP_WAV = wavFile(tone(880, { sampleRate: 48_000, length: 960 }), 48_000);
const STILL_DECODING = { durationSeconds: 600, decode: () => new Promise(() => {}) };

function leaveApp() {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
}

describe('importing', () => {
  it('opens a file shorter than one window', async () => {
    await importFile(await launch('/spectrogram'), 'Blip.wav', BLIP_WAV);
    expect(pictureInWords()).toMatch('from 00:00.000 to 00:00.020');
  });

  it('says that a corrupt file can’t be read, and keeps the open one', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Blip.wav', BLIP_WAV);
    await importFile(app, 'Broken.wav', BLIP_WAV.slice(0, 20));
    expect(screen.getByText("Can't read this audio file")).toBeOnTheScreen();
    expect(screen.getByText('Blip')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', () => press('Cancel')],
    ['leaving the screen', goBack],
  ])('is ended by %s, which leaves no file', async (_, end) => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Long.mp3', MP3_HEADER, STILL_DECODING);
    expect(screen.getByText('Decoding…')).toBeOnTheScreen();
    await end();
    expect(app.audioFiles.contents.size).toBe(0);
  });

  it('opens one picker for two quick taps', async () => {
    const { audioFiles } = await launch('/spectrogram');
    const pick = jest.spyOn(audioFiles, 'pick');
    fireEvent.press(button('Import'));
    fireEvent.press(button('Import'));
    await settle();
    expect(pick).toHaveBeenCalledTimes(1);
  });

  it('is cleared away at the next start if the app was killed', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Long.mp3', MP3_HEADER, STILL_DECODING);
    const audioFiles = createFakeAudioFiles();
    app.audioFiles.contents.forEach((bytes, path) => audioFiles.append(path, bytes));
    await act(async () => screen.unmount());

    await launch('/', { audioFiles });
    expect(audioFiles.contents.size).toBe(0);
  });

  it('loads the help sheet’s example, and only once', async () => {
    const { store } = await launch('/spectrogram');
    for (let count = 0; count < 2; count += 1) {
      await press('Help');
      await press('Load this example');
      await catchUp();
    }
    expect(screen.getByLabelText('Implied fundamental: 220 Hz (A3)')).toBeOnTheScreen();
    expect(store.get(savedAnalyses)).toHaveLength(1);
  });
});

describe('recording', () => {
  it('shows how long it has run', async () => {
    await launch('/spectrogram');
    await press('Record');
    await settle(3200);
    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
  });

  it('opens as an analysis when it is stopped', async () => {
    await launch('/spectrogram');
    await press('Record');
    await settle(2000);
    await press('Stop recording');
    await catchUp();
    await tapPicture(0.5);
    expect(screen.getByLabelText('Implied fundamental: 440 Hz (A4)')).toBeOnTheScreen();
  });

  it.each([
    ['on an interruption', ({ audio }) => act(async () => audio.interrupt())],
    ['on leaving the app', () => act(async () => leaveApp())],
    ['on leaving the screen', goBack],
  ])('stops and is kept %s', async (_, end) => {
    const app = await launch('/spectrogram');
    await press('Record');
    await settle(2000);
    await end(app);
    await catchUp();
    expect(app.tapeDeck.isRecording()).toBe(false);
    expect(app.store.get(savedAnalyses)).toMatchObject([
      { name: 'Recording 1', sourceType: 'mic' },
    ]);
  });

  it('stops and is kept at ten minutes', async () => {
    const { store } = await launch('/spectrogram');
    await press('Record');
    jest.setSystemTime(Date.now() + 601_000);
    await settle(1000);
    expect(store.get(savedAnalyses)).toMatchObject([{ durationMs: 600_000 }]);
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
    expect(screen.getByText(/Can't use the microphone/)).toBeOnTheScreen();
    expect(button('Record')).toBeOnTheScreen();
  });
});

describe('saved analyses', () => {
  it('start empty, with a hint', async () => {
    await launch('/spectrogram');
    expect(screen.getByText('No analyses yet. Import or record a sound.')).toBeOnTheScreen();
  });

  it('open from their list', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'First.wav', BLIP_WAV);
    await importFile(app, 'Second.wav', BLIP_WAV);
    await press('Saved analyses');
    await press('First, 00:00.020');
    expect(screen.getByLabelText('First, 00:00.020 · 48 kHz')).toBeOnTheScreen();
  });

  it('keep a new name after a restart', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Blip.wav', BLIP_WAV);
    await press('Rename or delete');
    await type('Name', 'Woodblock');
    await press('Save');
    screen.unmount();

    await launch('/spectrogram', { storage: app.storage, audioFiles: app.audioFiles });
    expect(screen.getByLabelText('Woodblock, 00:00.020 · 48 kHz')).toBeOnTheScreen();
  });

  it('take their audio with them when deleted', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Blip.wav', BLIP_WAV);
    await press('Rename or delete');
    await press('Delete');
    await press('Delete for good');
    expect(screen.getByText(/^No analyses yet/)).toBeOnTheScreen();
    expect(app.audioFiles.contents.size).toBe(0);
  });

  it('say when their audio is gone, and can then be deleted', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Blip.wav', BLIP_WAV);
    screen.unmount();

    await launch('/spectrogram', { storage: app.storage });
    expect(screen.getByText('The audio is gone')).toBeOnTheScreen();
    await press('Delete this analysis');
    expect(screen.getByText(/^No analyses yet/)).toBeOnTheScreen();
  });
});
