import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { startNativeServices } from '../ios/nativeServices';
import { ios } from '../ios/system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

/** A view's native tag. */
const ANCHOR = 42;

let sheet;

beforeEach(() => {
  // Share.js passes on only an anchor that is a number, and resolves when the sheet is dismissed.
  jest.spyOn(Share, 'share').mockImplementation(async ({ message, url }, { anchor }) => {
    const pointsAt = typeof anchor === 'number' ? anchor : undefined;
    sheet = { message, url, bytes: ios.disk.get(url), pointsAt };
    return { action: Share.dismissedAction };
  });
});

it('copies text', async () => {
  await (await startNativeServices()).sharing.copy('7/4');
  expect(setStringAsync).toHaveBeenCalledWith('7/4');
});

it('shares text from a sheet that points at its anchor', async () => {
  await (await startNativeServices()).sharing.shareText('♩ = 135', ANCHOR);
  expect(sheet).toEqual({ message: '♩ = 135', pointsAt: ANCHOR });
});

it('shares a file under its name, whole by the time the sheet opens', async () => {
  await (await startNativeServices()).sharing.shareFile('Click.mid', Uint8Array.of(1, 2), ANCHOR);
  expect(sheet.url).toMatch(/\/Click\.mid$/);
  expect(sheet.bytes).toEqual(Uint8Array.of(1, 2));
});

it('replaces a file that was shared under the same name', async () => {
  const { sharing } = await startNativeServices();
  await sharing.shareFile('Click.mid', Uint8Array.of(1, 2), ANCHOR);
  await sharing.shareFile('Click.mid', Uint8Array.of(3), ANCHOR);
  expect(sheet.bytes).toEqual(Uint8Array.of(3));
});

it('shares a file that was written in slices, and then removes it', async () => {
  const file = (await startNativeServices()).sharing.createFile('Click.wav');
  file.append(Uint8Array.of(1));
  file.append(Uint8Array.of(2));
  await file.share(ANCHOR);
  file.remove();
  expect(sheet.bytes).toEqual(Uint8Array.of(1, 2));
  expect(ios.disk.has(sheet.url)).toBe(false);
});

describe('a picked file', () => {
  async function pick(bytes) {
    const { sharing } = await startNativeServices();
    ios.pickedFile = { name: 'Score.mid', bytes };
    return sharing.pickFile(1);
  }

  it('is read, and leaves no copy behind', async () => {
    expect((await pick(Uint8Array.of(1, 2))).value.bytes).toEqual(Uint8Array.of(1, 2));
    expect([...ios.disk.keys()].filter((uri) => uri.endsWith('.mid'))).toEqual([]);
  });

  it('is refused if it is too large', async () => {
    expect((await pick(new Uint8Array(1_000_001))).message).toBe('That file is over 1 MB.');
  });
});
