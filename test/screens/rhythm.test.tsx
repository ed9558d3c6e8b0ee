import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import {
  button,
  choose,
  doubleTap,
  edit,
  followLink,
  press,
  pressEach,
  pressInBar,
  pressReturn,
  settle,
  type,
} from '../actions';
import { launch } from '../launch';
import { nestedTriplets, notes, tuplet, written } from '../rhythms';
import { createFakeStorage } from '../storage.fake';

const FIRST_RHYTHM = '3:2(4 5:4(16 16 16 16 16) 4)';

const linkTo = (rhythm) => `/rhythm?rhythm=${encodeURIComponent(JSON.stringify(rhythm))}`;
const savedRhythm = (store) => written(store.get(rhythmInputs).rhythm);
const framesOf = (clicks) => clicks.map(({ frame }) => frame);

describe('the results', () => {
  it('opens on 5:4 inside 3:2 at ♩ = 60', async () => {
    await launch('/rhythm');

    expect(screen.getByLabelText('Total ms: 2000.0')).toBeOnTheScreen();
    expect(button(/^3\. 16th .* starts at 800.0 ms, lasts 133.3 ms$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('16th of 5:4 inside 3:2 = 16th of 15:8')).toBeOnTheScreen();
  });

  it('counts the tempo in the beat unit', async () => {
    await launch('/rhythm');
    await edit('BPM', '80');
    await choose('Beat unit', 'Dotted quarter');

    expect(screen.getByLabelText('Beats: 4/3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total ms: 1000.0')).toBeOnTheScreen();
  });

  it('loads the example that its help describes', async () => {
    await launch('/rhythm');
    await pressEach('Help', 'Load this example');

    expect(button(/^7\. eighth of 3:2 inside 5:4 inside 3:2.* lasts 148.1 ms$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/= 16th of 45:32$/)).toBeOnTheScreen();
  });

  it('copies the table as columns', async () => {
    const { sharing } = await launch('/rhythm');
    await press('Copy');

    expect(sharing.clipboard).toContain('\n7\tquarter of 3:2\t0.666667\t1333.333\t666.667');
  });

  it('shares the tempo, the tree and each note', async () => {
    const { sharing } = await launch('/rhythm');
    await pressInBar('Share as text');

    expect(sharing.sharedText).toContain('♩ = 60');
    expect(sharing.sharedText).toContain('3:2 quarters, over 2 beats\n  5:4 16ths, in slot 2');
    expect(sharing.sharedText).toContain('7. quarter of 3:2: 2/3 beat, starts at 1333.3 ms');
  });
});

describe('the editor', () => {
  it.each([
    ['left edge', 0, /^1\. quarter/],
    ['middle', 195, /^4\. 16th/],
    ['right edge', 390, /^7\. quarter/],
  ])('selects the note that is tapped at the %s of the drawing', async (_, x, row) => {
    await launch('/rhythm', { device: 'iphone' });
    act(() => fireGestureHandler(getByGestureTestId('rhythm-tap'), [{ x }]));
    await settle();

    expect(button(row)).toBeSelected();
  });

  it('builds three levels, each over several slots, by touch on a phone', async () => {
    const { store } = await launch(linkTo(tuplet(3, 2, 4)), { device: 'iphone' });
    await pressEach(/^2\. quarter/, 'Edit tuplets', 'Longer', 'Longer', 'Nest');
    await choose('Notes', '5:4');
    await pressEach('Next note', 'Make rest', 'Next note', 'Next note', 'Longer', 'Longer', 'Nest');

    expect(savedRhythm(store)).toBe('3:2(4 5:4(8 8r 8 3:2(8 8 8)))');
  });

  it('builds 4:3 with a rest and a note two slots long', async () => {
    const { store } = await launch(linkTo(tuplet(3, 2, 4)));
    await pressEach('Value', 'Eighth', 'Increase Notes', 'Increase In the time of', 'Done');
    await pressEach(/^2\. eighth/, 'Make rest', /^3\. eighth/, 'Longer', 'Longer');

    expect(savedRhythm(store)).toBe('4:3(8 8r 4)');
  });

  it('removes an inner tuplet, but not the outermost', async () => {
    const { store } = await launch('/rhythm');
    await press('Remove 5:4');

    expect(savedRhythm(store)).toBe('3:2(4 4 4)');
    expect(button('Remove 3:2')).toBeDisabled();
  });

  it('changes a tuplet from its row in the outline', async () => {
    const { store } = await launch('/rhythm');
    await pressEach('Change 3:2 quarters, over 2 beats', 'Increase Notes', 'Done');

    expect(savedRhythm(store)).toBe('4:2(4 5:4(16 16 16 16 16) 4 4)');
  });

  it('commits nothing while a tuplet does not fit', async () => {
    const { store } = await launch('/rhythm');
    await pressEach('Value', 'Half');

    expect(screen.getByRole('alert')).toHaveTextContent(/past the end of the 3:2/);
    expect(savedRhythm(store)).toBe(FIRST_RHYTHM);
  });

  it('leaves the rhythm whole when a tuplet is stepped to a refused 7:6', async () => {
    const nested = tuplet(3, 2, 4, [{ division: 4 }, tuplet(3, 2, 8), { division: 4 }]);
    const { store } = await launch(linkTo(nested));
    await pressEach('Notes', ...Array(4).fill('Increase Notes'));
    await pressEach(...Array(4).fill('Increase In the time of'), 'Done');

    expect(savedRhythm(store)).toBe('3:2(4 3:2(8 8 8) 4)');
  });

  it.each(['3', '3:4'])('takes a tuplet’s numbers typed as %s', async (text) => {
    const { store } = await launch('/rhythm');
    await press('Notes');
    await type('Notes', text);
    await pressReturn('Notes');

    expect(savedRhythm(store)).toBe('3:2(4 3:4(16 16 16) 4)');
  });

  it('removes one tuplet at a double tap', async () => {
    const { store } = await launch('/rhythm');
    await press('Nest');
    await doubleTap(/^Remove/);

    expect(savedRhythm(store)).toBe(FIRST_RHYTHM);
  });

  it('leaves silence after a rest that is shortened', async () => {
    const { store } = await launch(linkTo(tuplet(3, 2, 4)));
    await pressEach(/^1\. quarter/, 'Make rest', 'Shorter');

    expect(savedRhythm(store)).toBe('3:2(8.r 16r 4 4)');
  });

  it('gives back a rest that a value on the way had overwritten', async () => {
    const { store } = await launch('/rhythm');
    await pressEach(/^7\. quarter/, 'Make rest', 'Previous note', 'Value', 'Eighth', '16th');

    expect(savedRhythm(store)).toBe('3:2(4 5:4(16 16 16 16 16) 4r)');
  });

  it('says why a seventh level is refused', async () => {
    await launch(linkTo(nestedTriplets(6)));
    await pressEach(/^8\. quarter/, 'Nest');

    expect(screen.getByText('Tuplets nest at most 6 deep.')).toBeOnTheScreen();
  });
});

describe('a corrupt tree', () => {
  const underfilled = tuplet(3, 2, 4, notes(2, 4));

  it('gets a message when it comes in a link, and changes nothing', async () => {
    const { store } = await launch('/');
    await followLink(linkTo(underfilled));

    expect(screen.getByText(/Nothing was changed.*don’t add up/)).toBeOnTheScreen();
    expect(savedRhythm(store)).toBe(FIRST_RHYTHM);
  });

  it('costs only the tree when it was stored', async () => {
    const stored = { version: 1, data: { params: { bpm: 120, rhythm: underfilled } } };
    const storage = createFakeStorage({ 'sesqui.rhythm': JSON.stringify(stored) });
    const { store } = await launch('/rhythm', { storage });

    expect(savedRhythm(store)).toBe(FIRST_RHYTHM);
    expect(button('BPM')).toHaveAccessibilityValue({ text: '120' });
  });
});

describe('the loop', () => {
  it('plays a reference click on each beat', async () => {
    const { audio } = await launch('/rhythm');
    await press('Play loop');

    const reference = audio.clicksIn(3).filter(({ soundSetId }) => soundSetId === 'hi-hat');
    expect(framesOf(reference)).toEqual([0, 48_000, 96_000]);
  });

  it('follows edits while it plays', async () => {
    const { audio } = await launch('/rhythm');
    await pressEach('Play loop', 'Remove 5:4');
    await choose('Ref. click', 'Off');

    expect(framesOf(audio.clicksIn(2))).toEqual([0, 32_000, 64_000]);
  });

  it('says so when the rhythm is too fast to play', async () => {
    const { audio } = await launch(linkTo(tuplet(32, 1, 64)));
    await press('Play loop');

    expect(screen.getByText(/too fast to play/)).toBeOnTheScreen();
    expect(audio.soundingIds()).toEqual([]);
  });
});
