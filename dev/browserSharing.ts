import type { Sharing } from '@/src/services/sharing/sharing';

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
};
