import { savedAnalyses } from '@/src/data/analyses';
import { wavFile } from '@/src/dsp/files/writeWav';
import { M4A_HEADER } from '../audioBytes';
import { COMPRESSED } from '../ios/audioApi.mock';
import { pass, startNativeServices } from '../ios/nativeServices';
import { FOLDERS, ios } from '../ios/system';

const CELLO = { name: 'Cello.wav', bytes: wavFile(new Float32Array(4000).fill(0.5), 8000) };

function filesOnDisk() {
  return [...ios.disk].filter(([, entry]) => entry !== 'folder').map(([uri]) => uri);
}

async function importing(pickedFile) {
  const services = await startNativeServices();
  ios.pickedFile = pickedFile;
  services.intake.importFile();
  await pass(1);
  return services;
}

describe('a picked file', () => {
  it('is kept byte for byte, under its name', async () => {
    const { audioFiles, store } = await importing(CELLO);
    const [{ name, audioUri }] = store.get(savedAnalyses);
    const copy = audioFiles.open(audioUri);
    expect(name).toBe('Cello');
    expect(copy.read(0, copy.size)).toEqual(CELLO.bytes);
  });

  it('leaves no copy outside the documents', async () => {
    await importing(CELLO);
    expect(filesOnDisk().filter((uri) => !uri.startsWith(FOLDERS.document))).toEqual([]);
  });

  it('goes through the decoder if it is compressed', async () => {
    const { store } = await importing({ name: 'Memo', bytes: M4A_HEADER });
    expect(store.get(savedAnalyses)).toMatchObject([{ durationMs: 1000 * COMPRESSED.seconds }]);
  });

  it('leaves nothing behind if it cannot be read', async () => {
    await importing({ name: 'Notes.wav', bytes: Uint8Array.of(1, 2, 3) });
    expect(filesOnDisk()).toEqual([]);
  });

  it('is listed again if its record is lost', async () => {
    const { intake, store } = await importing(CELLO);
    await store.set(savedAnalyses, []);
    expect(await intake.recover()).toMatchObject([{ durationMs: 500 }]);
  });
});

it('says nothing when the picker is canceled', async () => {
  expect((await importing(undefined)).failures).toEqual([]);
});

it('decodes each channel', async () => {
  const { audioFiles } = await startNativeServices();
  audioFiles.append('memo.m4a', M4A_HEADER);
  const { channels } = await audioFiles.decode('memo.m4a', 8000);
  expect(channels.map(([first]) => first)).toEqual(COMPRESSED.levels);
});

it('reads a stretch across two appends', async () => {
  const { audioFiles } = await startNativeServices();
  audioFiles.append('a/file', Uint8Array.of(1, 2));
  audioFiles.append('a/file', Uint8Array.of(3, 4));
  expect(audioFiles.open('a/file').read(1, 2)).toEqual(Uint8Array.of(2, 3));
});

it('reads the new file once one that it was reading is replaced', async () => {
  const { audioFiles } = await startNativeServices();
  audioFiles.append('a/file', Uint8Array.of(1));
  audioFiles.open('a/file').read(0, 1);
  audioFiles.remove('a');
  audioFiles.append('a/file', Uint8Array.of(2));
  expect(audioFiles.open('a/file').read(0, 1)).toEqual(Uint8Array.of(2));
});

it('deletes an unfinished take along with the rest', async () => {
  const { audioFiles, tapeDeck } = await importing(CELLO);
  ios.session.category = 'playAndRecord';
  await tapeDeck.record(1000);
  await pass(2);
  await audioFiles.deleteAll();
  expect(filesOnDisk()).toEqual([]);
});
