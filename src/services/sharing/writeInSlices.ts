import type { SlicedFile } from '@/src/dsp/clickWav';
import type { OutgoingFile } from './sharing';

/** Short enough that Cancel answers at once. */
const TURN_MS = 30;

interface Control {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

/** Writes a long file, pausing for touches and drawing. It stops early once `signal` is aborted. */
export async function writeInSlices(
  content: SlicedFile,
  file: OutgoingFile,
  { signal, onProgress }: Control,
): Promise<void> {
  let byteCount = 0;
  let turnEndMs = 0;
  for (const slice of content.slices) {
    if (Date.now() >= turnEndMs) {
      onProgress(byteCount / content.size);
      await new Promise((resolve) => setTimeout(resolve, 0));
      turnEndMs = Date.now() + TURN_MS;
    }
    if (signal.aborted) return;
    file.append(slice);
    byteCount += slice.length;
  }
}
