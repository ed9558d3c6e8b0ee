import { screen } from '@testing-library/react-native';
import { button, leaveApp, press, pressInBar, textBox, type } from '../actions';
import { launchTrack } from './trackActions';

const PIECE = 'q=90 4/4x2 3/4 2/4';

describe('a row', () => {
  it('is added with a mark, a modulation and a hold', async () => {
    const { trackText } = await launchTrack('q=90 4/4');
    await press('Add row');
    await type('Mark', 'B');
    await type('Meter', '3+2/10');
    await type('Bars', '4');
    await press('Modulate', 'radio');
    await press('After the barline');
    await press('Dotted quarter');
    await type('Hold', '2,5');
    await press('Add');
    expect(trackText()).toBe('q=90 4/4\nhold 2.5 [B] q3=q. 3+2/10x4');
  });

  it('is not added on Cancel', async () => {
    const { trackText } = await launchTrack(PIECE);
    await press('Add row');
    await type('Bars', '4');
    await press('Cancel');
    expect(trackText()).toBe(PIECE);
  });

  it('shows what it comes to as it is typed', async () => {
    await launchTrack(PIECE);
    await press('Edit bar 3');
    await press('Set', 'radio');
    await type('BPM', '60');
    expect(screen.getByText('Starts at 0:05.3 and lasts 3 s')).toBeOnTheScreen();
  });

  it('cannot be swiped away while it is refused', async () => {
    await launchTrack(PIECE);
    await press('Edit bar 3');
    await type('Meter', '3/65');
    const [sheet] = screen.UNSAFE_getAllByProps({ stackPresentation: 'formSheet' });
    expect(sheet.props.gestureEnabled).toBe(false);
  });

  it('stays open, with the cause, while it is refused', async () => {
    const { trackText } = await launchTrack(PIECE);
    await press('Edit bar 3');
    await type('Meter', '3/65');
    await press('Done');
    expect(screen.getByText('Meter: The lower number is from 1 to 64.')).toBeOnTheScreen();
    expect(trackText()).toBe(PIECE);
  });

  it.each([
    ['Move down', 'q=90 4/4x2 2/4 3/4'],
    ['Move up', 'q=90 3/4 q=90 4/4x2 2/4'],
    ['Duplicate', 'q=90 4/4x2 3/4 3/4 2/4'],
    ['Remove', 'q=90 4/4x2 2/4'],
  ])('answers to %s', async (action, text) => {
    const { trackText } = await launchTrack(PIECE);
    await press('Edit bar 3');
    await press(action);
    expect(trackText()).toBe(text);
  });

  it('is one step of Undo, however many boxes were typed in', async () => {
    const { trackText } = await launchTrack(PIECE);
    await press('Edit bar 3');
    await type('Meter', '5/8');
    await type('Bars', '4');
    await press('Done');
    await pressInBar('Undo');
    expect(trackText()).toBe(PIECE);
  });

  it('takes with it the part of the loop that it held', async () => {
    await launchTrack(PIECE, '&loop=2-4');
    await press('Edit bar 4');
    await press('Remove');
    expect(button('Loop')).toHaveAccessibilityValue({ text: '2–3' });
  });
});

describe('the text', () => {
  it('replaces the track', async () => {
    const { trackText } = await launchTrack(PIECE);
    await press('Text');
    await type('Track', '[142] E = 126 | 3/16, 2/16');
    await press('Done');
    expect(trackText()).toBe('[142] e=126 3/16 2/16');
  });

  it('quotes a bad word, and leaves the track as it was', async () => {
    const { trackText } = await launchTrack(PIECE);
    await press('Text');
    await type('Track', 'q=90 allegro 4/4');
    await press('Done');
    expect(screen.getByText(/^“allegro”/)).toBeOnTheScreen();
    expect(trackText()).toBe(PIECE);
  });

  it('is still there, half typed, after a look at another app', async () => {
    await launchTrack(PIECE);
    await press('Text');
    await type('Track', 'q=90 4/4 7/');
    await leaveApp();
    expect(textBox('Track')).toHaveDisplayValue('q=90 4/4 7/');
  });
});
