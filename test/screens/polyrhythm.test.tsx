import { screen } from '@testing-library/react-native';
import { button, choose, doubleTap, edit, press, pressInBar, settle, type } from '../actions';
import { launch } from '../launch';

const THREE_STREAMS = '/polyrhythm?baseBpm=90&streams=4:5:6';

const timbresIn = (clicks) => [...new Set(clicks.map(({ soundSetId }) => soundSetId))];

describe('the pattern', () => {
  it('opens on 4 against 3 on one circle', async () => {
    await launch('/polyrhythm');

    expect(screen.getByRole('image', { name: /^4 against 3 as .* one circle/ })).toBeOnTheScreen();
    expect(screen.getByText('Cycle: 4 beats, 4000 ms')).toBeOnTheScreen();
    expect(screen.getByRole('image', { name: /Attack 3: the 3 at 1\/3\./ })).toBeOnTheScreen();
  });

  it('marks the coincidences of the example in its help', async () => {
    await launch('/polyrhythm');
    await pressInBar('Help');
    await press('Load this example');

    expect(screen.getByText('12 attacks · 2 coincidences')).toBeOnTheScreen();
    expect(screen.getByLabelText('Attack 7: 4 + 6 together at 1/2, 1333.3 ms')).toBeOnTheScreen();
  });

  it('numbers all 166 attacks of 27:28:29:30:31:32', async () => {
    await launch('/polyrhythm?streams=27:28:29:30:31:32', { device: 'iphone' });

    expect(screen.getByRole('image', { name: /Attack 166: the 32 at 31\/32$/ })).toBeOnTheScreen();
  });

  it('switches the view from the panel', async () => {
    await launch('/polyrhythm');
    await press('Nested', 'radio');

    expect(screen.getByRole('image', { name: /as nested polygons/ })).toBeOnTheScreen();
  });

  it('switches the view from a sheet on a phone', async () => {
    await launch('/polyrhythm', { device: 'iphone' });
    await choose('View', /^Rings/);

    expect(screen.getByRole('image', { name: /as rings/ })).toBeOnTheScreen();
  });

  it('shares the setup and every attack', async () => {
    const { sharing } = await launch(THREE_STREAMS);
    await pressInBar('Share as text');

    expect(sharing.sharedText).toContain('Polyrhythm 4:5:6 at 90 BPM');
    expect(sharing.sharedText).toContain('Stream 2: 5 pulses on Bell, 533.3 ms apart');
    expect(sharing.sharedText).toContain('Attack 12: the 6 at 5/6, 2222.2 ms');
  });
});

describe('the streams', () => {
  it('adds streams up to six, each with a count and a timbre of its own', async () => {
    await launch('/polyrhythm?streams=3:4:5:6:7');
    await press('Add stream');

    expect(button(/^Stream 6: 2 pulses on Hi-hat/)).toBeOnTheScreen();
    expect(button('Add stream')).toBeDisabled();
  });

  it('adds one stream at a double tap', async () => {
    await launch('/polyrhythm');
    await doubleTap('Add stream');

    expect(screen.getByText('3 of 6')).toBeOnTheScreen();
  });

  it('changes a stream in its sheet', async () => {
    await launch('/polyrhythm', { device: 'iphone' });
    await press(/^Stream 2/);
    await type('Pulses', '5');
    await press('Clave');
    await press('Done');

    expect(button('Stream 2: 5 pulses on Clave, 800 ms apart')).toBeOnTheScreen();
  });

  it('keep their timbres when the counts are reset', async () => {
    await launch('/polyrhythm?streams=7-clap:5-rim');
    await press('Pulses');
    await press('Reset');
    await press('Done');

    expect(button(/^Stream 2: 3 pulses on Rim/)).toBeOnTheScreen();
  });

  it('removes a stream', async () => {
    await launch(THREE_STREAMS);
    await press(/^Stream 2/);
    await press('Remove');

    expect(button('Pulses')).toHaveAccessibilityValue({ text: '4:6' });
  });

  it('keeps at least two streams', async () => {
    await launch('/polyrhythm');
    await press(/^Stream 2/);

    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });

  it('keeps a stream muted while the counts are retyped', async () => {
    await launch(THREE_STREAMS);
    await press('Mute stream 3', 'switch');
    await press('Pulses');
    await type('Pulses', '3:5');
    await type('Pulses', '3:5:7');
    await press('Done');

    expect(button(/^Stream 3: 7 pulses on Rim \(silent\)/)).toBeOnTheScreen();
  });

  it('stores the setup with its id', async () => {
    const { storage } = await launch('/polyrhythm');
    await edit('Base BPM', '72');
    await press('Solo stream 2', 'switch');

    expect(JSON.parse(storage.items.get('sesqui.polyrhythm')).data.params).toEqual({
      id: expect.stringMatching(/^[\da-f-]{36}$/),
      baseBpm: 72,
      streams: [
        { pulses: 4, muted: false, solo: false, timbreId: 'wood' },
        { pulses: 3, muted: false, solo: true, timbreId: 'bell' },
      ],
      view: 'circle',
    });
  });
});

describe('playing', () => {
  it('plays each stream in its own timbre', async () => {
    const { audio } = await launch('/polyrhythm');
    await press('Play');

    const bell = audio.clicksIn(4).filter(({ soundSetId }) => soundSetId === 'bell');
    expect(bell.map(({ frame }) => frame)).toEqual([0, 64_000, 128_000]);
  });

  it('mutes a stream without restarting the cycle', async () => {
    const { audio } = await launch('/polyrhythm');
    await press('Play');
    await settle(1000);
    await press('Mute stream 1', 'switch');

    expect(timbresIn(audio.clicksIn(4))).toEqual(['bell']);
    expect(audio.clickPosition().place).toBeGreaterThanOrEqual(0.25);
  });

  it('plays only the soloed stream', async () => {
    const { audio } = await launch(THREE_STREAMS);
    await press('Play');
    await press('Solo stream 3', 'switch');

    expect(timbresIn(audio.clicksIn(4))).toEqual(['rim']);
  });
});
