import { screen } from '@testing-library/react-native';
import { button, choose, edit, followLink, press, settle, tapAtOnce } from '../actions';
import { launch } from '../launch';
import { litPulses } from '../lights';
import { clickSeconds, launchTrack } from './trackActions';

const PIECE = '[A] q=60 2/4x2 [B] e=q 3/4 hold 1 1/4';

describe('the view', () => {
  it('opens on a worked example', async () => {
    await launch('/metronome');
    await press('Track', 'radio');
    expect(screen.getByText('45 bars · 1:25.6')).toBeOnTheScreen();
  });

  it('gives each row its bars, its tempo and its start', async () => {
    await launchTrack(PIECE);
    expect(
      button('Bar 3, mark B, 3/4, old eighth = new quarter, so quarter = 120, starts at 0:04.0'),
    ).toBeOnTheScreen();
  });

  it('draws only some rows of a long track', async () => {
    await launchTrack(`q=400 ${'1/4 2/8 '.repeat(200)}`);
    expect(screen.getByText('400 bars · 1:00.0')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Bar 100,/ })).toBeNull();
  });

  it('gives way to the steady view for a link to a tempo', async () => {
    await launchTrack(PIECE);
    await followLink('/metronome?bpm=135');
    expect(screen.getByRole('radio', { name: 'Steady' })).toBeChecked();
  });

  it('stops the other view’s clicks', async () => {
    const { audio } = await launch('/metronome');
    await press('Play');
    await press('Track', 'radio');
    expect(audio.soundingIds()).toEqual([]);
  });
});

describe('playing', () => {
  it('clicks the track', async () => {
    const { audio } = await launchTrack(PIECE);
    await press('Play');
    expect(clickSeconds(audio, 60)).toEqual([0, 1, 2, 3, 4, 4.5, 5, 6.5]);
  });

  it('stops at the end', async () => {
    await launchTrack('q=120 2/4');
    await press('Play');
    await settle(1100);
    expect(button('Play')).toBeOnTheScreen();
  });

  it('shows the bar, its tempo and the next bar', async () => {
    await launchTrack(PIECE, '&startBar=2&speed=200');
    await press('Play');
    await settle(1100);
    expect(screen.getByLabelText('Bar 3, mark B, 3/4')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('240 quarter notes per minute, 200% of the written 120'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Next, bar 4, 1/4')).toBeOnTheScreen();
  });

  it('shows the beat when silent', async () => {
    await launchTrack(PIECE, '&sound=silent');
    await press('Play');
    await settle(600);
    await settle(600);
    expect(litPulses()).toEqual([2]);
  });

  it('starts from a mark, after the count-in', async () => {
    const { audio } = await launchTrack(PIECE, '&countInBars=1');
    await edit('Start', 'b');
    await press('Play');
    expect(clickSeconds(audio, 60)).toEqual([0, 0.5, 1, 1.5, 2, 2.5, 4]);
  });

  it('jumps to a row that is tapped', async () => {
    const { audio } = await launchTrack(PIECE);
    await press('Play');
    await press(/^Bar 3,/);
    expect(clickSeconds(audio, 60)).toEqual([0, 0.5, 1, 2.5]);
  });

  it('shows the tapped row’s bar at once, however far it had played', async () => {
    await launchTrack('q=120 1/4x8 [B] 4/4x8');
    await press('Play');
    await settle(1600);
    tapAtOnce(button(/^Bars 9–16,/));
    expect(screen.getByLabelText('Bar 9, mark B, 4/4')).toBeOnTheScreen();
  });

  it('loops a range at half speed', async () => {
    const { audio } = await launchTrack(PIECE, '&clicks=downbeats');
    await edit('Loop', '2-3');
    await edit('Speed', '50');
    await press('Play');
    expect(clickSeconds(audio, 15)).toEqual([0, 4, 7, 11, 14]);
  });

  it('ends the loop when the start moves past it', async () => {
    await launchTrack(PIECE, '&loop=1-2');
    await press(/^Bar 3,/);
    expect(button('Loop')).toHaveAccessibilityValue({ text: 'None' });
  });

  it('has the sound in the Click sheet on a phone', async () => {
    const { audio } = await launchTrack(PIECE, '', { device: 'iphone' });
    await choose('Click', 'Bell');
    await press('Play');
    expect(audio.clicksIn(1)).toMatchObject([{ soundSetId: 'bell' }]);
  });

  it('goes on in another module', async () => {
    await launchTrack('q=60 4/4 q.=52 12/8', '&startBar=2');
    await press('Play');
    await followLink('/frequency-pitch');
    await settle(200);
    expect(button('Click is playing')).toHaveAccessibilityValue({
      text: '52 dotted quarter notes per minute, bar 2',
    });
  });
});
