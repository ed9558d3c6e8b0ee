import type { Sharing } from '@/src/services/sharing/sharing';
import { accept, refuse } from '@/src/theory/parse/parsed';
import { chooseFile } from './browserAudioFiles';

async function download(name: string, content: BlobPart): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A desktop browser has no share sheet, so what is shared is downloaded. */
export const browserSharing: Sharing = {
  copy: (text) => navigator.clipboard.writeText(text),
  shareText: (text) => download('Sesqui.txt', text),
  shareFile: download,
  createFile(name) {
    let parts: Blob[] = [];
    return {
      append: (bytes) => parts.push(new Blob([bytes.slice()])),
      share: () => download(name, new Blob(parts)),
      remove: () => (parts = []),
    };
  },
  async pickFile(maxMegabytes) {
    const file = await chooseFile();
    if (!file) return null;
    if (file.size > 1e6 * maxMegabytes) return refuse(`That file is over ${maxMegabytes} MB.`);
    return accept({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
  },
};
