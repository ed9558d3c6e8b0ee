import { act, screen } from 'expo-router/testing-library';
import { nativeMenus } from '@/src/components/navigation/nativeMenus';
import { button, press, pressInBar, settle, type } from '../actions';
import { launch } from '../launch';
import { stack } from '../navigation';

it.each(['ipad', 'iphone'])('shares a file on an %s', async (device) => {
  const { sharing } = await launch('/metronome', { device });
  await pressInBar('Share as MIDI');
  expect(String.fromCharCode(...sharing.sharedFile.bytes.slice(0, 4))).toBe('MThd');
});

it('has nothing to undo at first', async () => {
  await launch('/duration');
  expect(button('Undo')).toBeDisabled();
});

it('shares what is being typed, in the text and in its link', async () => {
  const { sharing } = await launch('/ratio');
  await type('Expression', '7/4');
  await press('Share as text');

  expect(sharing.sharedText).toContain('968.8');
  expect(sharing.sharedText).toMatch(
    /\n\nsesqui:\/\/ratio\?expression=7\/4&form=full&root=A3&a4Hz=440$/,
  );
});

it('says so when sharing fails', async () => {
  const { sharing } = await launch('/ratio');
  jest.spyOn(sharing, 'shareText').mockRejectedValue(new Error('No share sheet'));
  await press('Share as text');
  expect(screen.getByText('Couldn’t share that. Try again.')).toBeOnTheScreen();
});

describe('the bar that iOS is given', () => {
  /** From right to left. */
  function nativeItems() {
    const header = screen.UNSAFE_root.findAllByType('RNSScreenStackHeaderConfig').at(-1);
    return header.props.headerRightBarButtonItems;
  }

  function outline(items) {
    return items.map((item) => [item.accessibilityLabel ?? item.title, item.sfSymbolName]);
  }

  it('has five symbols in a wide window', async () => {
    await launch('/duration', { menus: nativeMenus });
    expect(outline(nativeItems()).reverse()).toEqual([
      ['Undo', 'arrow.uturn.backward'],
      ['Redo', 'arrow.uturn.forward'],
      ['Saved', 'folder'],
      ['Help', 'questionmark.circle'],
      [expect.stringMatching(/^Share/), 'square.and.arrow.up'],
    ]);
  });

  it('keeps the share formats, Redo and Help in a menu in a narrow window', async () => {
    await launch('/tuner', { menus: nativeMenus, device: 'iphone' });
    const [more] = nativeItems();
    expect(more.menu.items.map(({ items }) => outline(items))).toEqual([
      [['Share as text', 'square.and.arrow.up']],
      [['Redo', 'arrow.uturn.forward']],
      [['Help', 'questionmark.circle']],
    ]);
  });

  it('opens saved work', async () => {
    await launch('/duration', { menus: nativeMenus });
    act(nativeItems().find(({ sfSymbolName }) => sfSymbolName === 'folder').onPress);
    await settle();
    expect(stack()).toEqual(['index', 'duration', 'saved']);
  });

  it('is not rebuilt by an edit', async () => {
    await launch('/metronome', { menus: nativeMenus });
    await press('Increase tempo');
    const before = nativeItems();
    await press('Increase tempo');
    expect(nativeItems()).toBe(before);
  });

  it('is not rebuilt by typing', async () => {
    await launch('/ratio?expression=7/4', { menus: nativeMenus });
    const before = nativeItems();
    await type('Expression', '9/8');
    expect(nativeItems()).toBe(before);
  });
});
