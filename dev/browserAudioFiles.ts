import { INCOMING_FOLDER, TAKES_FOLDER, type AudioFiles } from '@/src/services/analyses/audioFiles';
import { memoryFolder, type Contents } from './memoryFolder';

const CACHE_NAME = 'sesqui-audio';

const contents: Contents = new Map();
const folder = memoryFolder(contents);

async function cachedPaths(cache: Cache): Promise<string[]> {
  return (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
}

/** A browser cannot read a file without waiting, so all of them are loaded before the app starts. */
export async function loadBrowserAudio(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const path of await cachedPaths(cache)) {
    const response = await cache.match(`/${path}`);
    if (response) contents.set(path, new Uint8Array(await response.arrayBuffer()));
  }
}

async function keepForNextVisit(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const cached = await cachedPaths(cache);
  for (const path of cached) {
    if (!contents.has(path)) await cache.delete(`/${path}`);
  }
  for (const [path, content] of contents) {
    const isSaved = !path.startsWith(INCOMING_FOLDER) && !path.startsWith(TAKES_FOLDER);
    if (isSaved && !cached.includes(path)) await cache.put(`/${path}`, new Response(content));
  }
}

export function chooseFile(accept = ''): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

function blobAt(path: string): Blob {
  return new Blob([contents.get(path) ?? '']);
}

/** Revoke its `src` when done with it. */
export function audioElementFor(path: string): HTMLAudioElement {
  return new Audio(URL.createObjectURL(blobAt(path)));
}

/** Stands in for the file system, which a browser lacks. */
export const browserAudioFiles: AudioFiles = {
  ...folder,

  async pick(path) {
    const file = await chooseFile('audio/*');
    if (file) contents.set(path, new Uint8Array(await file.arrayBuffer()));
    return file?.name ?? null;
  },

  durationSeconds(path) {
    const audio = audioElementFor(path);
    return new Promise<number>((resolve, reject) => {
      audio.onloadedmetadata = () => resolve(audio.duration);
      audio.onerror = reject;
    }).finally(() => URL.revokeObjectURL(audio.src));
  },

  async decode(path, sampleRate) {
    const context = new OfflineAudioContext({ length: 1, sampleRate });
    const buffer = await context.decodeAudioData(await blobAt(path).arrayBuffer());
    const channels = [...Array(buffer.numberOfChannels).keys()];
    return { sampleRate, channels: channels.map((channel) => buffer.getChannelData(channel)) };
  },

  move(fromPath, toPath) {
    folder.move(fromPath, toPath);
    keepForNextVisit().catch(console.warn);
  },

  remove(path) {
    folder.remove(path);
    keepForNextVisit().catch(console.warn);
  },

  deleteAll: () => folder.deleteAll().then(keepForNextVisit),
};
