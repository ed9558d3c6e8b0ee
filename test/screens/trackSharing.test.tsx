import { screen } from '@testing-library/react-native';
import { button, followLink, press, pressInBar, settle, type } from '../actions';
import { launch } from '../launch';
import { marker, meter, midiOf, readMidi, tempo } from '../midi';
import { launchTrack } from './trackActions';

const PIECE = '[A & 5%] q=60 2+3/8 hold 1.5 q3=q 3/4';

describe('saved work and links', () => {
  async function saveAs(name) {
    await press('Saved');
    await press('Save current');
    await type('Name', name);
    await press('Save');
    await press('Done');
  }

  it('shares the text that is typed, and a link that brings it back', async () => {
    const { sharing, trackText } = await launchTrack(PIECE);
    await pressInBar('Share as text');
    const [text, link] = sharing.sharedText.split('\n\n');
    await followLink('/metronome?track=q=90,4/4');
    await followLink(link.replace('sesqui:/', ''));
    expect(text).toBe(PIECE);
    expect(trackText()).toBe(PIECE);
  });

  it('reads a link that was typed by hand', async () => {
    const { trackText } = await launchTrack(PIECE);
    await followLink('/metronome?track=q=90,2+2+3/8x4,hold2,3/4');
    expect(trackText()).toBe('q=90 2+2+3/8x4 hold 2 3/4');
  });

  it('opens a saved track in the Track view', async () => {
    await launchTrack(PIECE);
    await saveAs('Quartet');
    await followLink('/metronome?track=q=90,4/4&view=steady');
    await press(/^Quartet, 2 bars/);
    expect(button(/^Bar 2, 3\/4/)).toBeOnTheScreen();
  });

  it('names a file after the saved track', async () => {
    const { sharing } = await launchTrack(PIECE);
    await saveAs('Quartet');
    await pressInBar('Share as MIDI');
    expect(sharing.sharedFile.name).toBe('Quartet - Click track.mid');
  });

  it('leaves the track alone when a steady preset is loaded', async () => {
    const { trackText } = await launchTrack('q=90 4/4', '&view=steady');
    await saveAs('Etude');
    await followLink(`/metronome?track=${encodeURIComponent(PIECE)}&view=steady`);
    await press(/^Etude/);
    expect(trackText()).toBe(PIECE);
  });
});

describe('Open in… Click track', () => {
  it.each([
    ['/tempo-modulation?bpm=300', /so quarter = 450/],
    ['/planner?startBpm=64&targetBpm=125', /so quarter = 125/],
  ])('makes the rows of %s', async (url, row) => {
    await launch(url);
    await press('Open in…');
    await press('Click track');
    expect(button(row)).toBeOnTheScreen();
  });
});

describe('MIDI', () => {
  it('is shared at the practice speed, which its name gives', async () => {
    const { sharing } = await launchTrack('q=60 2/4', '&speed=50');
    await pressInBar('Share as MIDI');
    expect(sharing.sharedFile.name).toBe('Click track at 50 percent.mid');
    expect(readMidi(sharing.sharedFile.bytes)('noteOn')).toMatchObject([
      { seconds: 0 },
      { seconds: 2 },
    ]);
  });

  it('is imported as the track', async () => {
    const { sharing, trackText } = await launchTrack(PIECE);
    sharing.fileToPick = midiOf([meter(0, 3, 4), tempo(0, 90), marker(3, 'B')], 9);
    await press('Import a MIDI file');
    expect(trackText()).toBe('q=90 3/4\n[B] 3/4x2');
  });

  it('leaves the track as it was when the file is something else', async () => {
    const { sharing, trackText } = await launchTrack(PIECE);
    sharing.fileToPick = Buffer.from('%PDF-1.7 and so on');
    await press('Import a MIDI file');
    expect(screen.getByText(/isn’t a MIDI file/)).toBeOnTheScreen();
    expect(trackText()).toBe(PIECE);
  });
});

describe('WAV', () => {
  async function startExport(track, prepare?) {
    const { sharing } = await launchTrack(track);
    prepare?.(sharing);
    await pressInBar('Share as WAV');
    await press('Share the file');
    return sharing;
  }

  it('is shared whole, and then cleared away', async () => {
    const sharing = await startExport('q=60 5/4');
    await settle(1000);
    expect(sharing.sharedFile.name).toBe('Click track.wav');
    expect(sharing.sharedFile.bytes.length).toBe(44 + 5 * 96_000);
    expect(sharing.filesOnDisk.size).toBe(0);
  });

  it('leaves no file after Cancel', async () => {
    const sharing = await startExport('q=60 4/4x450');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await press('Cancel');
    await settle(100);
    expect(sharing.sharedFile).toBeNull();
    expect(sharing.filesOnDisk.size).toBe(0);
  });

  it('leaves no file on a full disk, and says what to do', async () => {
    const sharing = await startExport('q=60 5/4', (fake) => (fake.freeBytes = 200_000));
    await settle(1000);
    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    expect(sharing.filesOnDisk.size).toBe(0);
  });

  it('is refused beyond 30 minutes', async () => {
    await launchTrack('q=60 4/4x451');
    await pressInBar('Share as WAV');
    expect(screen.getByText(/up to 30 minutes/)).toBeOnTheScreen();
    expect(button('Share the file')).toBeDisabled();
  });
});
