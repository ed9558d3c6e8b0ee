import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { button, press, settle, textBox, type } from '../actions';
import { launch } from '../launch';
import { createFakeStorage } from '../storage.fake';

const KEY = 'sesqui.metronome-presets';
const DANCE = {
  id: '3f0c1d52-7a4e-4b7b-9c55-0d2f6e8a1b34',
  name: 'Dance',
  bpm: 184,
  beatUnit: 'eighth',
  meterGroups: [3, 2],
  denominator: 8,
  accents: ['strong', 'mute', 'off', 'medium', 'off'],
  subdivision: 1,
  soundSetId: 'clave',
  countInBars: 0,
  ramp: null,
  createdAt: '2026-03-01T10:00:00.000Z',
  updatedAt: '2026-03-01T10:00:00.000Z',
};

function launchWith(presets, url = '/metronome') {
  const storage = createFakeStorage({ [KEY]: JSON.stringify({ version: 1, data: presets }) });
  return launch(url, { storage });
}

async function nameIt(name) {
  await type('Name', name);
  await press('Save');
}

describe('presets', () => {
  it('tells apart two that differ in beat unit, groups or accents', async () => {
    const seven = { ...DANCE, bpm: 120, soundSetId: 'wood', accents: [] };
    await launchWith([
      { ...seven, id: randomUUID(), beatUnit: 'quarter', meterGroups: [2, 2, 3] },
      { ...seven, id: randomUUID(), beatUnit: 'eighth', meterGroups: [3, 2, 2] },
      DANCE,
    ]);
    expect(screen.getByText('♩ = 120 · 7/8 (2+2+3) · Wood')).toBeOnTheScreen();
    expect(screen.getByText('♪ = 120 · 7/8 (3+2+2) · Wood')).toBeOnTheScreen();
    expect(screen.getByText('♪ = 184 · 5/8 (3+2) · accents ●–○◐○ · Clave')).toBeOnTheScreen();
  });

  it('suggests a name from the tempo and the meter', async () => {
    await launch('/metronome?bpm=132&meter=7/8');
    await press('Save');
    expect(textBox('Name')).toHaveDisplayValue('Allegro in 7/8');
  });

  it('shows the first eight of a thousand, and leads to the rest', async () => {
    await launchWith(Array.from({ length: 1000 }, () => ({ ...DANCE, id: randomUUID() })));
    expect(screen.getAllByText('Dance')).toHaveLength(8);
    await press('Show all 1,000');
    expect(screen.getByText('1,000 saved')).toBeOnTheScreen();
  });

  it('loads its own beat unit and accents, and no ramp', async () => {
    await launchWith([DANCE], '/metronome?ramp=on');
    await press(/^Dance/);
    expect(button('Tempo')).toHaveAccessibilityValue({ text: '184 eighth notes per minute' });
    expect(button('Pulse 2')).toHaveAccessibilityValue({ text: 'mute' });
  });

  it('plays its ramp from the start when it is loaded while the same ramp holds', async () => {
    await launchWith([{ ...DANCE, ramp: { startBpm: 300, endBpm: 400, bars: 2, curve: 'exp' } }]);
    await press('Dance');
    await press('Play');
    await settle(1200);
    expect(button('Tempo')).toHaveAccessibilityValue({ text: /^400 / });
    await press('Dance');
    await settle(200);
    expect(button('Tempo')).toHaveAccessibilityValue({ text: /^300 / });
  });

  it('loads a ramp', async () => {
    await launchWith([{ ...DANCE, ramp: { startBpm: 60, endBpm: 132, bars: 8, curve: 'exp' } }]);
    await press(/^Dance, ♪ = 60 → 132 · 8 bars, exponential/);
    expect(screen.getByRole('switch', { name: 'Tempo ramp' })).toBeChecked();
    expect(button('Start')).toHaveAccessibilityValue({ text: '60' });
  });

  it('marks a preset until the setup differs from it', async () => {
    await launchWith([DANCE]);
    await press(/^Dance/);
    expect(button(/^Dance/)).toBeSelected();
    await press('Increase tempo');
    expect(button(/^Dance/)).not.toBeSelected();
  });

  it('keeps the other presets when one is corrupt', async () => {
    await launchWith([{ ...DANCE, name: 'Broken', id: 7 }, DANCE]);
    expect(screen.queryByText('Broken')).toBeNull();
    expect(screen.getByText('Dance')).toBeOnTheScreen();
  });

  it('shows only the bar’s own pulses when a preset has too many accents', async () => {
    await launchWith([{ ...DANCE, meterGroups: [2] }]);
    await press(/^Dance/);
    expect(screen.getAllByRole('button', { name: /^Pulse \d/ })).toHaveLength(2);
  });

  it('says so and keeps the preset when it can’t be written', async () => {
    const { storage } = await launch('/metronome');
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));
    await press('Save');
    await nameIt('Etude');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByText('Etude')).toBeOnTheScreen();
  });
});
