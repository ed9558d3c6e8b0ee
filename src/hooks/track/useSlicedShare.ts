import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useServices } from '@/src/context/services';
import type { SlicedFile } from '@/src/dsp/clickWav';
import { writeInSlices } from '@/src/services/sharing/writeInSlices';

interface SlicedShare {
  /** How much is written. Null unless a file is being written. */
  percent: number | null;
  problem: string | null;
  start(name: string, content: SlicedFile, anchor: View | null): void;
  cancel(): void;
}

/** Writes a long file and shares it. However that ends, no file is left behind. */
export function useSlicedShare(): SlicedShare {
  const { sharing } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const writing = useRef<AbortController>(null);
  useEffect(() => () => writing.current?.abort(), []);

  async function start(name: string, content: SlicedFile, anchor: View | null): Promise<void> {
    writing.current = new AbortController();
    const { signal } = writing.current;
    const onProgress = (share: number): void => setPercent(Math.floor(100 * share));
    const file = sharing.createFile(name);
    setProblem(null);

    const isWritten = await writeInSlices(content, file, { signal, onProgress }).then(
      () => true,
      () => false,
    );
    setPercent(null);
    if (!isWritten)
      setProblem('Couldn’t write the file. Free some space on this device, and try again.');
    else if (!signal.aborted)
      await file.share(anchor).catch(() => setProblem('Couldn’t share that. Try again.'));
    file.remove();
  }

  return { percent, problem, start, cancel: () => writing.current?.abort() };
}
