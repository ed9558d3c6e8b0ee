import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { button, choose, edit, press, settle, type } from '../actions';
import { watchKeepAwake } from '../keepAwake';
import { launch } from '../launch';
import { litPulses } from '../lights';
import { createFakeStorage } from '../storage.fake';

const RAMP = '/metronome?rampStartBpm=60&rampEndBpm=120&rampBars=4';

const dial = () => screen.getByRole('adjustable', { name: 'Tempo dial' });
const shownTempo = () => dial().props.accessibilityValue.text;
const rolesIn = (audio, seconds) =>
  audio
    .clicksIn(seconds)
    .map(({ role }) => role)
    .join(' ');

describe('the tempo', () => {
  it('opens at 100 in 4/4', async () => {
    await launch('/metronome');
    expect(shownTempo()).toBe('100 BPM');
    expect(screen.getByLabelText('Bar length: 2.400 s')).toBeOnTheScreen();
  });

  it('steps from a decimal to the next whole number', async () => {
    await launch('/metronome?bpm=72.5');
    await press('Decrease tempo');
    expect(shownTempo()).toBe('72 BPM');
  });

  it('follows the knob', async () => {
    await launch('/metronome?bpm=210');
    const farToTheRight = { translationX: 1e6, translationY: 0 };
    act(() => fireGestureHandler(getByGestureTestId('tempo-dial'), [{}, {}, farToTheRight]));
    await settle(50);
    // A quarter turn is a third of the 380 BPM around the ring.
    expect(shownTempo()).toBe('337 BPM');
  });

  it('is adjusted by VoiceOver', async () => {
    await launch('/metronome');
    fireEvent(dial(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(shownTempo()).toBe('101 BPM');
  });

  it('is set by tapping', async () => {
    await launch('/metronome');
    for (const timestamp of [0, 750, 1500]) {
      fireEvent(button('Tap tempo'), 'pressIn', { nativeEvent: { timestamp } });
    }
    expect(shownTempo()).toBe('80 BPM');
  });

  it.each([
    ['a key', 'pressIn'],
    ['VoiceOver', 'accessibilityTap'],
  ])('is set by taps from %s, which carry no time', async (_, event) => {
    await launch('/metronome');
    fireEvent(button('Tap tempo'), event, { nativeEvent: {} });
    await settle(750);
    fireEvent(button('Tap tempo'), event, { nativeEvent: {} });
    expect(shownTempo()).toBe('80 BPM');
  });

  it('becomes steady when typed over a ramp, which keeps its start', async () => {
    await launch(RAMP);
    await edit('Tempo', '90');
    expect(shownTempo()).toBe('90 BPM');
    expect(button('Start')).toHaveAccessibilityValue({ text: '60' });
  });
});

describe('the meter', () => {
  it('keeps its groups and accents when the selected chip is tapped', async () => {
    await launch('/metronome?meter=3-2-2/8');
    await press('Pulse 2');
    await choose('Meter', '7/8');
    expect(button('Groups')).toHaveAccessibilityValue({ text: '3+2+2' });
    expect(button('Pulse 2')).toHaveAccessibilityValue({ text: 'medium' });
  });

  it('keeps its groups when the same signature is typed again', async () => {
    await launch('/metronome?meter=3-2-2/8');
    await edit('Meter', '7/8');
    expect(button('Groups')).toHaveAccessibilityValue({ text: '3+2+2' });
  });

  it('counts dotted quarters once 6/8 is picked', async () => {
    await launch('/metronome', { device: 'iphone' });
    await choose('Meter', '6/8');
    expect(button('Groups')).toHaveAccessibilityValue({ text: '3+3' });
    expect(button('Beat unit')).toHaveAccessibilityValue({ text: 'Dotted quarter' });
  });

  it('keeps a chosen beat unit when new groups are typed a key at a time', async () => {
    await launch('/metronome?meter=7/8&beatUnit=eighth');
    await press('Groups');
    for (const text of ['3', '3 2', '3 2 2']) await type('Groups', text);
    await press('Done');
    expect(button('Beat unit')).toHaveAccessibilityValue({ text: 'Eighth' });
  });

  it('loses no accent to an entry that ends up refused', async () => {
    await launch('/metronome?accents=strong,mute,off,off');
    await press('Meter');
    await type('Meter', '7/1');
    await type('Meter', '7/12');
    expect(screen.getByRole('alert')).toHaveTextContent(/1, 2, 4, 8, 16, 32/);
    await press('Done');
    expect(button('Pulse 2')).toHaveAccessibilityValue({ text: 'mute' });
  });

  it('raises a tapped pulse, and mutes a strong one', async () => {
    const { audio } = await launch('/metronome?bpm=120');
    await press('Pulse 1');
    await press('Pulse 3');
    await press('Play');
    expect(rolesIn(audio, 2)).toBe('off medium off');
  });

  it('gives each pulse an accent when too few were stored', async () => {
    const params = { meter: { meterGroups: [2, 3], denominator: 4 }, accents: ['strong'] };
    const stored = JSON.stringify({ version: 1, data: { params } });
    const storage = createFakeStorage({ 'sesqui.metronome': stored });
    const { audio } = await launch('/metronome', { storage });
    await press('Pulse 5');
    await press('Play');
    expect(rolesIn(audio, 3)).toBe('strong off medium off medium');
  });
});

describe('playing', () => {
  it('counts in before it subdivides', async () => {
    const { audio } = await launch('/metronome?bpm=120&meter=2/4');
    await choose('Count-in', '1 bar');
    await choose('Subdivision', '2 clicks');
    await press('Play');
    expect(rolesIn(audio, 2)).toBe('countInStrong countIn strong subdivision off subdivision');
  });

  it('changes sound without stopping', async () => {
    const { audio } = await launch('/metronome');
    await press('Play');
    await choose('Sound', 'Cowbell');
    expect(audio.clicksIn(1)[0].soundSetId).toBe('cowbell');
  });

  it('lights the pulse that the audio clock has reached, even when silent', async () => {
    await launch('/metronome?bpm=240&sound=silent');
    await press('Play');
    await settle(600);
    expect(litPulses()).toEqual([3]);
  });

  it('keeps its place in the bar through an edit', async () => {
    const { audio } = await launch('/metronome?bpm=60');
    await press('Play');
    await settle(900);
    const { place } = audio.clickPosition();
    fireEvent(dial(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(audio.clickPosition().place).toBeCloseTo(place, 6);
  });

  it('shows each bar’s tempo in a ramp', async () => {
    await launch(`${RAMP}&meter=1/4`);
    await press('Play');
    await settle(1200);
    expect(screen.getByLabelText('Bar: 2')).toBeOnTheScreen();
    expect(shownTempo()).toBe('80 BPM');
  });

  it('begins a ramp in the bar where it is switched on', async () => {
    const { audio } = await launch(`${RAMP}&ramp=off&bpm=400`);
    await press('Play');
    await settle(1300);
    fireEvent(screen.getByRole('switch', { name: 'Tempo ramp' }), 'valueChange', true);
    expect(audio.clickPosition().placesPerSecond * 4 * 60).toBeCloseTo(60);
    expect(shownTempo()).toBe('60 BPM');
  });

  it('stays at the tempo that a ramp has reached when it is switched off', async () => {
    const { audio } = await launch(`${RAMP}&meter=1/4`);
    await press('Play');
    await settle(1200);
    fireEvent(screen.getByRole('switch', { name: 'Tempo ramp' }), 'valueChange', false);
    expect(audio.clickPosition().placesPerSecond * 60).toBeCloseTo(80);
  });

  it('goes dark and offers Play after an interruption', async () => {
    const { audio } = await launch('/metronome');
    await press('Play');
    await settle(300);
    act(() => audio.interrupt());
    await settle(100);
    expect(button('Play')).toBeOnTheScreen();
    expect(litPulses()).toEqual([]);
  });

  it('keeps the screen awake until it stops', async () => {
    const isKeptAwake = watchKeepAwake();
    await launch('/metronome');
    await press('Play');
    expect(isKeptAwake()).toBe(true);
    await press('Stop');
    expect(isKeptAwake()).toBe(false);
  });
});
