import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';
import type { AudioFiles } from './audioFiles';

const AUDIO_FOLDER = 'audio';

/** A picture takes a thousand reads of one file, so the file last read is left open. */
let reading: { path: string; handle: FileHandle } | null = null;

export function fileAt(path: string): File {
  return new File(Paths.document, AUDIO_FOLDER, path);
}

function folderAt(path: string): Directory {
  return new Directory(Paths.document, AUDIO_FOLDER, path);
}

/** Where a take is written while it runs. expo-audio chooses the name. */
export function recorderFolder(): Directory {
  return new Directory(Paths.document, 'ExpoAudio');
}

export function entriesIn(folder: Directory): (File | Directory)[] {
  return folder.exists ? folder.list() : [];
}

function closeHandle(): void {
  reading?.handle.close();
  reading = null;
}

function handleOf(path: string): FileHandle {
  if (reading?.path !== path) {
    closeHandle();
    reading = { path, handle: fileAt(path).open(FileMode.ReadOnly) };
  }
  return reading.handle;
}

export function moveEntry<Entry extends File | Directory>(from: Entry, to: Entry): void {
  closeHandle();
  to.parentDirectory.create({ intermediates: true, idempotent: true });
  from.moveSync(to);
}

function deleteEntries(...entries: (File | Directory)[]): void {
  closeHandle();
  entries.filter((entry) => entry.exists).forEach((entry) => entry.delete());
}

export const nativeAudioFiles: AudioFiles = {
  async pick(path) {
    // iOS has already made the app a copy. Asking for one in the caches would leave that behind.
    const { assets } = await getDocumentAsync({ type: 'audio/*', copyToCacheDirectory: false });
    if (!assets) return null;
    moveEntry(new File(assets[0].uri), fileAt(path));
    return assets[0].name;
  },

  durationSeconds: (path) => getAudioDuration(fileAt(path).uri),

  async decode(path, sampleRate) {
    // Our patch to the library is what keeps a lower rate from aliasing.
    const buffer = await decodeAudioData(fileAt(path).uri, sampleRate);
    const channels = Array.from({ length: buffer.numberOfChannels }, (_, channel) =>
      buffer.getChannelData(channel),
    );
    return { sampleRate: buffer.sampleRate, channels };
  },

  open(path) {
    const file = fileAt(path);
    if (!file.exists) return null;
    return {
      size: file.size,
      read(offset, length) {
        const handle = handleOf(path);
        handle.offset = offset;
        return handle.readBytes(length);
      },
    };
  },

  list: (folder) => entriesIn(folderAt(folder)).map(({ name }) => name),

  append(path, bytes) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  move(fromPath, toPath) {
    if (folderAt(fromPath).exists) moveEntry(folderAt(fromPath), folderAt(toPath));
    else moveEntry(fileAt(fromPath), fileAt(toPath));
  },

  remove: (path) => deleteEntries(folderAt(path), fileAt(path)),
  freeBytes: () => Paths.availableDiskSpace,

  async deleteAll() {
    deleteEntries(new Directory(Paths.document, AUDIO_FOLDER), recorderFolder());
  },
};
