import { screen } from '@testing-library/react-native';
import { choose, edit, press, pressReturn, textBox, type } from '../actions';
import { launch } from '../launch';

function fields() {
  return ['Hz', 'Pitch', 'MIDI', 'Cents'].map((label) => textBox(label).props.value);
}

describe('the linked fields', () => {
  it.each([
    ['Hz', '372,0', ['372,0', 'F♯4', '66', '+9.4']],
    ['Pitch', 'bb3', ['233.08', 'bb3', '58', '0.0']],
    ['MIDI', '21', ['27.5', 'A0', '21', '0.0']],
    ['Cents', '-31', ['432.19', 'A4', '69', '-31']],
  ])('follow %s %s, which stays as typed', async (label, text, expected) => {
    await launch('/frequency-pitch');
    await type(label, text);
    expect(fields()).toEqual(expected);
  });

  it('keep the committed pitch while one of them is refused', async () => {
    await launch('/frequency-pitch');
    await type('Hz', '5');
    expect(screen.getByRole('alert')).toHaveTextContent('Out of range. Use 20 to 20,000 Hz.');
    expect(fields()).toEqual(['5', 'A4', '69', '0.0']);
  });

  it('show MIDI 0 as 8.18 Hz, marked as out of range', async () => {
    await launch('/frequency-pitch');
    await type('MIDI', '0');
    expect(textBox('Hz')).toHaveDisplayValue('8.18');
    expect(screen.getByText('Out of range')).toBeOnTheScreen();
  });

  it('do not climb a semitone for each keystroke of 50.0 cents', async () => {
    await launch('/frequency-pitch');
    for (const text of ['50', '50.', '50.0']) await type('Cents', text);
    expect(textBox('Hz')).toHaveDisplayValue('452.89');
  });

  it('move a typed pitch with A4', async () => {
    await launch('/frequency-pitch');
    await edit('Reference A4', '415');
    expect(fields()).toEqual(['415', 'A4', '69', '0.0']);
  });

  it('rename a typed frequency when A4 moves', async () => {
    await launch('/frequency-pitch?frequency=440');
    await edit('Reference A4', '415');
    expect(fields()).toEqual(['440', 'A♯4', '70', '+1.3']);
  });

  it('spell with flats on request', async () => {
    await launch('/frequency-pitch?frequency=466.16');
    await choose('Spelling', 'Flats');
    expect(textBox('Pitch')).toHaveDisplayValue('B♭4');
  });
});

it('measures the frequency from each neighbor', async () => {
  await launch('/frequency-pitch?frequency=372');
  expect(screen.getByLabelText('G4, 392.00 Hz. Yours is −90.6 cents')).toBeOnTheScreen();
});

describe('the sound', () => {
  it('plays a key that is tapped', async () => {
    const { audio } = await launch('/frequency-pitch');
    await press('A3 key');
    expect(audio.tonesHz()).toEqual([220]);
  });

  it('is a sine that follows edits', async () => {
    const { audio } = await launch('/frequency-pitch');
    await press('Play');
    await type('Hz', '372');
    await pressReturn('Hz');
    expect([audio.timbre(), audio.tonesHz()]).toEqual(['sine', [372]]);
  });

  it('goes on under an edit sheet', async () => {
    const { audio } = await launch('/frequency-pitch');
    await press('Play');
    await edit('Reference A4', '442');
    expect(audio.tonesHz()).toEqual([442]);
  });
});
