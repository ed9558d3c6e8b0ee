import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { spectralInputs } from '@/src/data/modules/spectral';
import { wavFile } from '@/src/dsp/files/writeWav';
import { button, followLink, press, pressInBar, settle } from '../actions';
import { launch, turnDevice } from '../launch';
import { join, tone } from '../signals';
import {
  catchUp,
  gesture,
  importFile,
  partialRows,
  pictureInWords,
  PLOT,
  tapPicture,
} from './spectrogramActions';

const SECOND = { sampleRate: 22_050, length: 22_050 };
const THREE_PARTIALS = { partials: [1, 0.5, 0.25] };
/** A second each of A3, E4 and silence. */
const PHRASE_WAV = wavFile(
  [
    tone(220, SECOND, THREE_PARTIALS),
    tone(330, SECOND, THREE_PARTIALS),
    new Float32Array(22_050),
  ].reduce(join),
  22_050,
);

async function openPhrase(options?) {
  const app = await launch('/spectrogram', options);
  await importFile(app, 'Phrase.wav', PHRASE_WAV);
  return app;
}

/** With the cursor in the middle of the E4. */
async function readPhrase(options?) {
  const app = await openPhrase(options);
  await tapPicture(0.5);
  return app;
}

function near(...values) {
  return values.map((value) => expect.closeTo(value, 2));
}

describe('the cursor', () => {
  it.each(['ipad', 'iphone'])(
    'lists each partial’s pitch, cents and level on an %s',
    async (device) => {
      await readPhrase({ device });
      expect(partialRows()).toEqual([
        '330 Hz, E4 +2.0¢, −12.0 dB, harmonic 1',
        '660 Hz, E5 +2.0¢, −18.1 dB, harmonic 2',
        '990 Hz, B5 +3.9¢, −24.1 dB, harmonic 3',
      ]);
    },
  );

  it('lists no partials in silence', async () => {
    await openPhrase();
    await tapPicture(0.9);
    expect(partialRows()).toEqual([]);
    expect(screen.getByText(/This moment is silent/)).toBeOnTheScreen();
  });

  it.each(['ipad', 'iphone'])(
    'says on an %s that a stiff string’s series is stretched',
    async (device) => {
      const piano = wavFile(tone(440, SECOND, { inharmonicity: 0.001 }), 22_050);
      await importFile(await launch('/spectrogram', { device }), 'Piano.wav', piano);
      await tapPicture(0.5);
      expect(button(/^Implied fundamental: 440 Hz \(A4/)).toBeOnTheScreen();
      expect(screen.getByText(/stretched series/)).toBeOnTheScreen();
    },
  );

  it('can be moved by VoiceOver', async () => {
    await readPhrase();
    const cursor = screen.getByRole('adjustable', { name: 'Cursor' });
    fireEvent(cursor, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await catchUp();
    expect(cursor).toHaveAccessibilityValue({ text: '00:01.575' });
  });

  it.each(['tap', 'scrub'])('goes where a %s on the overview ends', async (kind) => {
    await openPhrase();
    await gesture(`overview-${kind}`, [{ x: 150 }]);
    expect(screen.getByText('at 00:00.750')).toBeOnTheScreen();
  });

  it('stays put when the system takes a touch on the overview away', async () => {
    await readPhrase();
    await gesture('overview-scrub', [{ x: 150 }, { x: 0, state: State.CANCELLED }]);
    expect(screen.getByText('at 00:01.500')).toBeOnTheScreen();
  });

  it('says so when a link puts it past the end', async () => {
    await openPhrase();
    await followLink('/spectrogram?cursorMs=90000');
    expect(screen.getByText(/past the end of this file/)).toBeOnTheScreen();
  });
});

describe('the view', () => {
  it('zooms in on the cursor', async () => {
    await readPhrase();
    await press('Zoom in');
    await catchUp();
    expect(pictureInWords()).toMatch('from 00:01.000 to 00:02.000');
  });

  it('keeps its zoom when the iPad turns', async () => {
    await readPhrase();
    await press('Zoom in');
    await turnDevice();
    await catchUp();
    expect(pictureInWords()).toMatch('from 00:01.000 to 00:02.000');
  });

  it('zooms in on a pinch', async () => {
    await openPhrase();
    const fingers = { focalX: PLOT.left, focalY: 100 };
    await gesture(
      'spectrogram-pinch',
      [1, 1, 2].map((scale) => ({ ...fingers, scale })),
    );
    expect(pictureInWords()).toMatch('from 00:00.000 to 00:01.500');
  });

  it('follows a drag', async () => {
    await openPhrase();
    await press('Zoom in');
    await gesture(
      'spectrogram-pan',
      [0, 0, PLOT.width / 2].map((translationX) => ({ translationX })),
    );
    expect(pictureInWords()).toMatch('from 00:00.500 to 00:01.500');
  });
});

describe('the partials', () => {
  it('play singly from the staff', async () => {
    const { audio } = await readPhrase();
    await press('Play 660 Hz, E5 +2.0¢');
    expect(audio.tonesHz()).toEqual(near(660));
  });

  it('play together', async () => {
    const { audio } = await readPhrase();
    await press('Play together');
    expect(audio.tonesHz()).toEqual(near(330, 660, 990));
  });

  it('that are selected open in Spectral', async () => {
    const { store } = await readPhrase();
    await press(/harmonic 3$/);
    await press(/harmonic 2$/);
    await press('Open in…');
    await press(/^Spectral/);
    expect(store.get(spectralInputs).tones).toEqual(near(660, 990));
  });

  it('hand their fundamental to Frequency & Pitch', async () => {
    const { store } = await readPhrase();
    await press(/^Implied fundamental/);
    await press(/^Frequency & Pitch/);
    expect(store.get(frequencyPitchInputs).frequency).toBeCloseTo(330, 2);
  });

  it('are shared as text', async () => {
    const { sharing } = await readPhrase();
    const shareText = jest.spyOn(sharing, 'shareText');
    await pressInBar('Share as text');
    expect(shareText.mock.calls[0][0].split('\n')).toEqual([
      'Spectrogram of “Phrase” at 00:01.500',
      'Implied fundamental: 330 Hz, E4 +2.0¢',
      '',
      'Peaks within 35 dB of the strongest:',
      ...partialRows(),
      '',
      '00:03.000 · 22.05 kHz · up to 11 kHz · FFT 4,096, Hann window',
      'A4 = 440 Hz. A full-scale sine is 0 dB.',
      '',
      expect.stringMatching(/^sesqui:\/\/spectrogram\?.*cursorMs=1500/),
    ]);
  });

  it('are shared with the selected ones first', async () => {
    const { sharing } = await readPhrase();
    await press(/harmonic 2$/);
    await pressInBar('Share as text');

    expect(sharing.sharedText?.split('\n\n')[1]).toMatch(/^Selected:\n660 Hz, E5 .* harmonic 2$/);
  });
});

describe('the file', () => {
  it('plays from the cursor', async () => {
    const { tapeDeck, audioFiles } = await readPhrase();
    await press('Play');
    expect(tapeDeck.playing().fromMs).toBe(1500);
    expect(audioFiles.contents.get(tapeDeck.playing().path)).toHaveLength(PHRASE_WAV.length);
  });

  it('jumps to a moment that is tapped while it plays', async () => {
    const { tapeDeck } = await readPhrase();
    await press('Play');
    await tapPicture(0.25);
    expect(tapeDeck.playing().fromMs).toBe(750);
  });

  it('takes the view along as it plays', async () => {
    await readPhrase();
    await press('Zoom in');
    await press('Play');
    await settle(600);
    await catchUp();
    expect(pictureInWords()).toMatch('from 00:02.000 to 00:03.000');
  });

  it.each([
    ['at its end', ({ tapeDeck }) => tapeDeck.playing().onEnded()],
    ['on an interruption', ({ audio }) => audio.interrupt()],
  ])('stops for good %s', async (_, stop) => {
    const app = await readPhrase();
    await press('Play');
    await act(async () => stop(app));
    expect(app.tapeDeck.playing()).toBeNull();
    expect(button('Play')).toBeOnTheScreen();
  });
});

describe('selected partials', () => {
  it('are drawn as one chord', async () => {
    await readPhrase();
    await press(/^330 Hz, .* dB/);
    await press(/^990 Hz, .* dB/);

    expect(screen.getByRole('image', { name: 'Chord: E4 +2, B5 +4' })).toBeOnTheScreen();
  });

  it('can be played as written', async () => {
    const { audio } = await readPhrase();
    await press(/^330 Hz, .* dB/);
    await press('As written', 'radio');
    await press('Play selected');

    expect(audio.tonesHz()).toEqual(near(329.628));
  });
});
