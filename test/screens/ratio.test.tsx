import { act, fireEvent, screen } from '@testing-library/react-native';
import { ratioInputs } from '@/src/data/modules/ratio';
import {
  button,
  edit,
  followLink,
  keyIn,
  press,
  pressEach,
  pressInBar,
  textBox,
  type,
} from '../actions';
import { launch } from '../launch';

const result = (text) => screen.getByLabelText(new RegExp(`^Result: ${text}(,|$)`));
const near = (...tonesHz) => tonesHz.map((hz) => expect.closeTo(hz, 6));

describe.each(['ipad', 'iphone'])('on an %s', (device) => {
  it('works out what is typed on the keypad', async () => {
    await launch('/ratio', { device });
    await pressEach('Clear', '3/2', 'Power', '4', 'Divide', '5');

    expect(textBox('Expression')).toHaveDisplayValue('(3/2)^4 ÷ 5');
    expect(result('81/80')).toBeOnTheScreen();
  });

  it('draws twelve fifths as a spiral, with their prime factors', async () => {
    await launch('/ratio', { device });
    await press('Twelve fifths');

    expect(
      screen.getByRole('image', { name: /^Spiral through A, E, .* G♯♯: \+23.46¢ past 7 octaves/ }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Prime factors: 2⁻¹⁹·3¹²')).toBeOnTheScreen();
  });

  it('brings back an expression that was kept with the equals key', async () => {
    await launch('/ratio', { device });
    await press('Equals');
    await type('Expression', '7/4');
    await press('3/2 × 5/4 = 15/8');

    expect(textBox('Expression')).toHaveDisplayValue('3/2 × 5/4');
  });
});

describe('typing', () => {
  it('puts a key at the cursor', async () => {
    await launch('/ratio');
    fireEvent(textBox('Expression'), 'selectionChange', {
      nativeEvent: { selection: { start: 0, end: 0 } },
    });
    await pressEach('2', '4');

    expect(textBox('Expression')).toHaveDisplayValue('243/2 × 5/4');
  });

  it('raises no alarm while the text is unfinished', async () => {
    await launch('/ratio');
    await press('Multiply');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('dims the result so far after an operator, and not an older one', async () => {
    await launch('/ratio');
    await pressEach('Clear', '3/2', 'Multiply');

    expect(
      screen.getByText('Just perfect fifth', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('points out an unclosed bracket at the equals key', async () => {
    await launch('/ratio');
    await type('Expression', '(3/2');
    await press('Equals');

    expect(screen.getAllByText('A bracket is not closed.')).toHaveLength(2);
  });

  it('shows "Invalid ratio" for a zero', async () => {
    await launch('/ratio');
    await type('Expression', '3/0');

    expect(screen.getByRole('alert')).toHaveTextContent('Invalid ratio');
  });

  it.each(['(3/2)^53 ÷ 2^31', '3/0'])('offers no result for %s', async (expression) => {
    await launch('/ratio');
    await keyIn('Expression', expression);

    expect(screen.queryByLabelText(/^Result/)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
    expect(button('Together')).toBeDisabled();
    expect(button('Share as text')).toBeDisabled();
  });

  it('keeps nothing in Recent but what the equals key put there', async () => {
    const { store } = await launch('/ratio?expression=7/4');
    await pressEach('Equals', 'Twelve fifths', 'Clear');

    expect(store.get(ratioInputs).recent).toEqual(['7/4']);
  });

  it.each([
    ['7', '7'],
    ['Multiply', '3/2 × 5/4 × '],
  ])('answers %s after the equals key with “%s”', async (key, text) => {
    await launch('/ratio');
    await pressEach('Equals', key);

    expect(textBox('Expression')).toHaveProp('value', text);
  });

  it('commits a last keystroke that arrives together with Return', async () => {
    const { store } = await launch('/ratio');
    const box = textBox('Expression');
    await act(async () => {
      fireEvent.changeText(box, '7/4');
      fireEvent(box, 'submitEditing', { nativeEvent: { text: '7/4' } });
    });

    expect(store.get(ratioInputs)).toMatchObject({ expression: '7/4', recent: ['7/4'] });
  });

  it('commits what is keyed when it is copied', async () => {
    const { sharing, store } = await launch('/ratio');
    await pressEach('Clear', '7', 'Over', '4');
    expect(store.get(ratioInputs).expression).toBe('3/2 × 5/4');

    await press('Copy');
    expect([sharing.clipboard, store.get(ratioInputs).expression]).toEqual(['7/4', '7/4']);
  });
});

describe('the result', () => {
  it('stands in full register and octave-reduced', async () => {
    await launch('/ratio?expression=21/10');

    expect(button('Full register: 21/10, 2.1, 1284.467 cents')).toBeOnTheScreen();
    expect(button('Octave-reduced: 21/20, 1.05, 84.467 cents')).toBeOnTheScreen();
  });

  it('follows the chosen form, down to its prime factors', async () => {
    await launch('/ratio?expression=9');
    await press(/^Octave-reduced/);

    expect(result('9/8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Prime factors: 2⁻³·3²')).toBeOnTheScreen();
  });

  it('shows every digit of a long one in a sheet', async () => {
    await launch('/ratio');
    await type('Expression', '((81/80)^24)^12');
    await press(/Show 550 \/ 549 digits/);

    expect(screen.getByText(String(81n ** 288n))).toBeOnTheScreen();
  });

  it('is copied with every digit', async () => {
    const { sharing } = await launch('/ratio');
    await type('Expression', '(5/4)^24');
    await press('Copy');

    expect(sharing.clipboard).toBe('59604644775390625/281474976710656');
  });

  it('is shared with its working', async () => {
    const { sharing } = await launch('/ratio');
    await type('Expression', '(3/2)^2');
    await pressInBar('Share as text');

    expect(sharing.sharedText.split('\n')).toEqual([
      'Ratio Calculator',
      '(3/2)^2 = 9/4 (2.25, 1403.91¢, just major ninth)',
      'Prime factors: 2⁻²·3²',
      'Octave-reduced: 9/8 (1.125, 203.91¢, just major second)',
      'From A3: B4 +3.9, 495 Hz',
      '',
      expect.stringContaining('sesqui://ratio?'),
    ]);
  });
});

describe('sound', () => {
  it('plays both notes together from the root', async () => {
    const { audio } = await launch('/ratio');
    await edit('Root', '200');
    await press('Together');

    expect(audio.tonesHz()).toEqual(near(200, 375));
    expect(audio.tones().map((tone) => tone.startSeconds)).toEqual([0, 0]);
  });

  it('plays the root first in sequence', async () => {
    const { audio } = await launch('/ratio');
    await press('In sequence');

    expect(audio.tones()).toMatchObject([{ hz: 220, startSeconds: 0 }, { startSeconds: 1 }]);
  });

  it('says how to hear a result that is beyond hearing', async () => {
    await launch('/ratio?expression=243');

    expect(screen.getByText(/Choose Octave-reduced to play it/)).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('replaces half-typed text with a link’s expression', async () => {
    await launch('/ratio');
    await press('Multiply');
    await followLink('/ratio?expression=7/4');

    expect(textBox('Expression')).toHaveDisplayValue('7/4');
  });

  it('fills a cleared box when the same link comes again', async () => {
    await launch('/ratio?expression=7/4');
    await press('Clear');
    await followLink('/ratio?expression=7/4');

    expect(textBox('Expression')).toHaveDisplayValue('7/4');
  });

  it('lets a linked expression be typed over', async () => {
    await launch('/ratio?expression=7/4');
    await press('Power');

    expect(textBox('Expression')).toHaveDisplayValue('7/4^');
  });

  it('keeps the typed expression that a link replaces for Undo', async () => {
    await launch('/ratio');
    await type('Expression', '9/8 × 10/9');
    await followLink('/ratio?expression=7/4');

    await pressInBar('Undo');
    expect(textBox('Expression')).toHaveDisplayValue('9/8 × 10/9');
  });

  it('shows a linked ratio in full register, whichever form was chosen before', async () => {
    await launch('/ratio');
    await press(/^Octave-reduced/);
    await followLink('/ratio?expression=5/2');

    expect(result('5/2')).toBeOnTheScreen();
  });
});

it('shares the prime factors of the form that is chosen', async () => {
  const { sharing } = await launch('/ratio?expression=9/4&form=reduced');
  await pressInBar('Share as text');

  expect(sharing.sharedText).toContain('Prime factors: 2⁻³·3²');
});
