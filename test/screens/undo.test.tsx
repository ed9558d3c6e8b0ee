import { fireEvent, screen } from 'expo-router/testing-library';
import { durationInputs } from '@/src/data/modules/duration';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import { spectralInputs } from '@/src/data/modules/spectral';
import { tempoModulationInputs } from '@/src/data/modules/tempoModulation';
import {
  button,
  doubleTap,
  edit,
  followLink,
  press,
  pressInBar,
  settle,
  slide,
  textBox,
  type,
} from '../actions';
import { launch } from '../launch';
import { receiveLink, stack } from '../navigation';
import { written } from '../rhythms';

it.each(['ipad', 'iphone'])('undoes and redoes an edit on an %s', async (device) => {
  const { store } = await launch('/duration', { device });
  await edit('BPM', '72');
  await pressInBar('Undo');
  expect(store.get(durationInputs).bpm).toBe(120);
  await pressInBar('Redo');
  expect(store.get(durationInputs).bpm).toBe(72);
});

describe('one step', () => {
  async function tempoAfterUndoing(gesture) {
    const { store } = await launch('/duration?bpm=90');
    await press('BPM');
    await gesture();
    await press('Done');
    await pressInBar('Undo');
    return store.get(durationInputs).bpm;
  }

  it('is a whole drag of a slider', async () => {
    const drag = () => [100, 110, 120].forEach((position) => slide('BPM slider', position));
    expect(await tempoAfterUndoing(drag)).toBe(90);
  });

  it('is Ratio’s = key, which also adds to Recent', async () => {
    await launch('/ratio?expression=7/4');
    await type('Expression', '11/8');
    await press('Equals');
    await pressInBar('Undo');
    expect(textBox('Expression')).toHaveDisplayValue('7/4');
  });

  it('is a whole hold of a stepper', async () => {
    async function hold() {
      fireEvent(button('Increase BPM'), 'longPress');
      await settle(90);
      await settle(90);
    }
    expect(await tempoAfterUndoing(hold)).toBe(90);
  });
});

it('has nothing to undo after a note is picked', async () => {
  await launch('/rhythm');
  await press('Next note');
  expect(button('Undo')).toBeDisabled();
});

it('takes back only the typing, while there is some', async () => {
  await launch('/ratio?expression=7/4');
  await press('Clear');
  await pressInBar('Undo');
  expect(textBox('Expression')).toHaveDisplayValue('7/4');
});

it('brings back the one tone that a double tap removed', async () => {
  const { store } = await launch('/spectral?tones=200,300,400,500');
  await doubleTap(/^Remove tone a/);
  expect(store.get(spectralInputs).tones).toEqual([300, 400, 500]);
  await pressInBar('Undo');
  expect(store.get(spectralInputs).tones).toEqual([200, 300, 400, 500]);
});

describe('the toast’s Undo', () => {
  it('brings back a rhythm that the example replaced', async () => {
    const { store } = await launch('/rhythm');
    await press('Make rest');
    await pressInBar('Help');
    await press('Load this example');
    await press('Undo that');
    expect(written(store.get(rhythmInputs).rhythm)).toBe('3:2(4 5:4(16r 16 16 16 16) 4)');
  });

  it('takes back what is being typed too', async () => {
    await launch('/ratio?expression=7/4');
    await receiveLink('sesqui://ratio?expression=9/8');
    await type('Expression', '11/8');
    await press('Undo that');
    expect(textBox('Expression')).toHaveDisplayValue('7/4');
  });

  it('closes the sheet of a stream that it takes away', async () => {
    await launch('/polyrhythm?streams=4:5:6');
    await press(/^Stream 3/);
    await press('Undo that');
    expect(stack()).toEqual(['index', 'polyrhythm']);
  });

  it('does not follow the user to another module', async () => {
    await launch('/duration?bpm=90');
    await followLink('/rhythm');
    expect(screen.queryByLabelText('Undo that')).toBeNull();
  });

  it('goes with the toast', async () => {
    await launch('/duration?bpm=90');
    await settle(8000);
    expect(screen.queryByLabelText('Undo that', { includeHiddenElements: true })).toBeNull();
  });

  it('brings back what a link replaced', async () => {
    const { store } = await launch('/duration?bpm=90');
    await receiveLink('sesqui://duration?bpm=66');
    await press('Undo that');
    expect(store.get(durationInputs).bpm).toBe(90);
  });
});

describe('a module that is already open', () => {
  it('is returned to by a hand-over', async () => {
    await launch('/tempo-modulation?bpm=66');
    await press('Open in…');
    await press(/^Duration/);
    await press('Open in…');
    await press(/^Tempo Modulation/);
    expect(stack()).toEqual(['index', 'tempo-modulation']);
    expect(button('Undo that')).toBeOnTheScreen();
  });

  it('is returned to by a link, and takes its values', async () => {
    const { store } = await launch('/tempo-modulation');
    await followLink('/duration');
    await receiveLink('sesqui://tempo-modulation?bpm=66');
    expect(stack()).toEqual(['index', 'tempo-modulation']);
    expect(store.get(tempoModulationInputs).bpm).toBe(66);
  });
});
