import { act, screen } from '@testing-library/react-native';
import { EXAMPLE, savedAnalyses } from '@/src/data/analyses';
import { spectrogramInputs } from '@/src/data/modules/spectrogram';
import { wavFile } from '@/src/dsp/files/writeWav';
import { changeInputs } from '@/src/services/storage/changeInputs';
import { button, goBack, press, pressInBar, settle, tapAtOnce, type } from '../actions';
import { MP3_HEADER } from '../audioBytes';
import { launch } from '../launch';
import { tone } from '../signals';
import { catchUp, importFile, killAndRelaunch, pictureInWords } from './spectrogramActions';

/** Shorter than one window. */
const BLIP_WAV = wavFile(tone(880, { sampleRate: 48_000, length: 960 }), 48_000);
const STILL_DECODING = { durationSeconds: 600, decode: () => new Promise(() => {}) };

describe('importing', () => {
  it('opens a file shorter than one window', async () => {
    await importFile(await launch('/spectrogram'), 'Blip.wav', BLIP_WAV);
    expect(pictureInWords()).toMatch('from 00:00.000 to 00:00.020');
  });

  it('says that a corrupt file can’t be read, and keeps the open one', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Blip.wav', BLIP_WAV);
    await importFile(app, 'Broken.wav', BLIP_WAV.slice(0, 20));
    expect(screen.getByText(/^Can't read this audio file/)).toBeOnTheScreen();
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
    tapAtOnce(button('Import'));
    tapAtOnce(button('Import'));
    await settle();
    expect(pick).toHaveBeenCalledTimes(1);
  });

  it('is cleared away at the next start if the app was killed', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Long.mp3', MP3_HEADER, STILL_DECODING);
    const { audioFiles } = await killAndRelaunch(app);
    expect(audioFiles.contents.size).toBe(0);
  });
});

describe('the example', () => {
  it('is offered while nothing is open', async () => {
    await launch('/spectrogram');
    await press('Open the example');
    await catchUp();
    expect(screen.getByLabelText('Implied fundamental: 220 Hz (A3)')).toBeOnTheScreen();
  });

  it('is whole when it is asked for twice at once', async () => {
    const { store } = await launch('/spectrogram');
    act(() => {
      changeInputs(store, spectrogramInputs, { analysis: EXAMPLE.id, cursorMs: 500 });
      changeInputs(store, spectrogramInputs, { analysis: EXAMPLE.id, cursorMs: 1000 });
    });
    await catchUp();
    expect(pictureInWords()).toMatch('from 00:00.000 to 00:02.000');
  });

  it('is made again at the next start if its audio is broken', async () => {
    const { audioFiles, storage } = await launch('/spectrogram?analysis=example');
    await catchUp();
    screen.unmount();
    audioFiles.remove(`${EXAMPLE.id}/original.wav`);

    await launch('/spectrogram', { audioFiles, storage });
    await catchUp();
    expect(pictureInWords()).toMatch('from 00:00.000 to 00:02.000');
  });

  it('is loaded by the help sheet, and only once', async () => {
    const { store } = await launch('/spectrogram');
    for (let count = 0; count < 2; count += 1) {
      await pressInBar('Help');
      await press('Load this example');
      await catchUp();
    }
    expect(screen.getByLabelText('Implied fundamental: 220 Hz (A3)')).toBeOnTheScreen();
    expect(store.get(savedAnalyses)).toHaveLength(1);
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
    await press('Saved');
    await press('First, File · 00:00.020, Today');
    expect(screen.getByLabelText('First, 00:00.020 · 48 kHz')).toBeOnTheScreen();
  });

  it('keep a new name after a restart', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Blip.wav', BLIP_WAV);
    await press('More for Blip');
    await press('Rename');
    await type('Name', 'Woodblock');
    await press('Save');
    screen.unmount();

    await launch('/spectrogram', { storage: app.storage, audioFiles: app.audioFiles });
    expect(screen.getByLabelText('Woodblock, 00:00.020 · 48 kHz')).toBeOnTheScreen();
  });

  it('take their audio with them when deleted', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Blip.wav', BLIP_WAV);
    await press('More for Blip');
    await press('Delete');
    await press('Delete for good');
    expect(screen.getByText(/^No analyses yet/)).toBeOnTheScreen();
    expect(app.audioFiles.contents.size).toBe(0);
  });

  it('are listed again at the next start if their record is lost', async () => {
    const app = await launch('/spectrogram');
    await importFile(app, 'Blip.wav', BLIP_WAV);
    screen.unmount();

    const { store } = await launch('/', { audioFiles: app.audioFiles });
    const [{ id, audioUri }] = app.store.get(savedAnalyses);
    expect(store.get(savedAnalyses)).toMatchObject([
      { id, audioUri, name: 'Sound 1', sampleRate: 48_000, durationMs: 20 },
    ]);
    expect(screen.getByText('“Sound 1” recovered in Spectrogram')).toBeOnTheScreen();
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
