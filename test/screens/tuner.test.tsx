import { act, fireEvent, screen } from '@testing-library/react-native';
import { button, choose, edit, goBack, press, pressInBar, setAppState } from '../actions';
import { watchKeepAwake } from '../keepAwake';
import { launch } from '../launch';
import { keepQuiet, playNote } from '../microphone';

const GUITAR = '/tuner?instrumentId=guitar';

async function listening(url = '/tuner') {
  const app = await launch(url);
  await press('Start listening');
  return app;
}

describe('the reading', () => {
  it('gives the note, how far off it is, and which way', async () => {
    const { audio } = await listening();
    playNote(audio, 372);
    expect(screen.getByLabelText('Note: F♯4')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Heard Hz: 372.00, Cents: +9.4, Target Hz: 369.99'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Sharp')).toBeOnTheScreen();
  });

  it('lights the nearest string', async () => {
    const { audio } = await listening(GUITAR);
    playNote(audio, 108);
    expect(button('String 5, A2, 110.00 Hz')).toBeSelected();
  });

  it('puts the string’s light out when the note ends', async () => {
    const { audio } = await listening(GUITAR);
    playNote(audio, 110);
    keepQuiet(audio);
    expect(button('String 5, A2, 110.00 Hz')).not.toBeSelected();
  });

  it('also names the nearest note when no string is near', async () => {
    const { audio } = await listening(GUITAR);
    playNote(audio, 660);
    expect(screen.getByText('Sharp. Nearest note: E5 +2¢')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Cents: \+1202,/)).toBeOnTheScreen();
  });

  it('is never invented from silence', async () => {
    const { audio } = await listening();
    keepQuiet(audio);
    expect(screen.getByLabelText('Note: none')).toBeOnTheScreen();
  });

  it('stops saying “In tune” when the note ends', async () => {
    const { audio } = await listening('/tuner?view=strobe');
    playNote(audio, 440);
    keepQuiet(audio);
    expect(screen.queryByText('In tune')).toBeNull();
  });

  it('moves when A4 changes after the note has ended', async () => {
    const { audio } = await listening();
    playNote(audio, 440);
    keepQuiet(audio);
    await edit('Reference A4', '445');
    expect(screen.getByLabelText(/Cents: −19.6,/)).toBeOnTheScreen();
  });

  it('is shared with the settings', async () => {
    const { audio, sharing } = await listening(
      '/tuner?instrumentId=cello&temperamentId=vallotti&a4Hz=415&holdA4=on',
    );
    playNote(audio, 207.5);
    await pressInBar('Share as text');
    expect(sharing.sharedText).toContain('Tuner: Cello\nVallotti on C, ±3¢');
    expect(sharing.sharedText).toContain('Last reading: A3 at 207.50 Hz, in tune');
  });
});

describe('by the needle', () => {
  it.each([
    ['a4Hz=415', 'A4 = 415 Hz'],
    ['temperamentId=vallotti&holdA4=on', 'Vallotti'],
  ])('%s is shown to differ from Settings', async (query, words) => {
    await launch(`/tuner?${query}`);
    expect(screen.getByText(`Differs from Settings: ${words}`)).toBeOnTheScreen();
  });

  it('nothing is said of the user’s own default A4', async () => {
    await launch('/settings');
    await edit('Default A4', '442');
    await goBack();
    await press(/^Tuner/);
    expect(screen.getByText('A4 lands on 442.00 Hz')).toBeOnTheScreen();
    expect(screen.queryByText(/Differs from Settings/)).toBeNull();
  });
});

describe('a temperament', () => {
  it('says by the needle that A4 has moved', async () => {
    await launch('/tuner');
    await choose('Temperament', /^Werckmeister III/);
    expect(screen.getByText(/A4 lands on 437.03 Hz, not 440/)).toBeOnTheScreen();
  });

  it('keeps A4 at the reference when it is held', async () => {
    await launch('/tuner?temperamentId=werckmeister-3');
    fireEvent(screen.getByRole('switch', { name: 'Hold A4' }), 'valueChange', true);
    expect(screen.getByText('A4 lands on 440.00 Hz')).toBeOnTheScreen();
  });
});

describe('a reference tone', () => {
  it('has harmonics', async () => {
    const { audio } = await launch('/tuner?instrumentId=bass');
    await press(/^String 3, A1/);
    expect([audio.timbre(), audio.tonesHz()]).toEqual(['rich', [55]]);
  });

  it('follows the transposition and A4 while it sounds', async () => {
    const { audio } = await launch(GUITAR);
    await press(/^String 5/);
    await edit('Transpose', '12');
    await edit('Reference A4', '415');
    expect(audio.tonesHz()).toEqual([207.5]);
  });

  it('is not read as the player’s note, nor is its echo', async () => {
    const { audio } = await listening();
    await press('Play A4');
    playNote(audio, 440);
    await press('Stop');
    playNote(audio, 440);
    expect(screen.getByLabelText('Note: none')).toBeOnTheScreen();
  });

  it('still plays when the microphone is refused', async () => {
    const { audio } = await launch('/tuner');
    audio.denyMic();
    await press('Start listening');
    await press('Play A4');
    expect(button('Open system settings')).toBeOnTheScreen();
    expect(audio.tonesHz()).toEqual([440]);
  });
});

describe('the microphone', () => {
  it('is off until it is tapped', async () => {
    const { audio } = await launch('/tuner');
    expect(audio.micStatus()).toBe('off');
  });

  it('stays off if the screen was left while it was starting', async () => {
    const { audio } = await launch('/tuner');
    audio.holdMic();
    await press('Start listening');
    await goBack();
    act(audio.allowMic);
    expect(audio.micStatus()).toBe('off');
  });

  it('goes off in the background, and stays off on return', async () => {
    const { audio } = await listening();
    await setAppState('background');
    await setAppState('active');
    expect(audio.micStatus()).toBe('off');
  });

  it('keeps the screen awake only while it is on', async () => {
    const isKeptAwake = watchKeepAwake();
    await listening();
    expect(isKeptAwake()).toBe(true);
    await press('Stop listening');
    expect(isKeptAwake()).toBe(false);
  });

  it('stays on under a system prompt', async () => {
    const { audio } = await listening();
    await setAppState('inactive');
    expect(audio.micStatus()).toBe('on');
  });
});
