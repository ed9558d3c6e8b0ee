import { useEffectEvent, useLayoutEffect, useState } from 'react';

/** Half a frame, which leaves the other half for touches and drawing. */
const SLICE_MS = 8;

/** It yields a result whenever it has a better one, and undefined merely to pause. */
type Job<R> = Iterator<R | undefined, R>;

interface Progress<R> {
  /** The latest result, which is the previous job's until this one has its first. */
  result: R | undefined;
  /** The result is a previous job's: it does not answer `key`. */
  stale: boolean;
}

/**
 * Runs a long job a slice at a time, and drops it when `key` changes. The first slice runs before
 * the screen is drawn, so a short job never shows as pending.
 */
export function useSlicedJob<R>(key: string, startJob: () => Job<R>): Progress<R> {
  const [latest, setLatest] = useState<{ key: string; result: R }>();
  const [failure, setFailure] = useState<{ error: unknown }>();
  const start = useEffectEvent(startJob);

  useLayoutEffect(() => {
    const job = start();
    let timer: ReturnType<typeof setTimeout>;

    function runSlice(): void {
      const deadlineMs = Date.now() + SLICE_MS;
      let step: IteratorResult<R | undefined, R>;
      do {
        step = job.next();
        if (step.value !== undefined) setLatest({ key, result: step.value });
      } while (!step.done && Date.now() < deadlineMs);
      if (!step.done) timer = setTimeout(runLaterSlice, 0);
    }

    /** An error in a timer would end the app. Thrown in render, it reaches the screen's boundary. */
    function runLaterSlice(): void {
      try {
        runSlice();
      } catch (error) {
        setFailure({ error });
      }
    }

    runSlice();
    return () => clearTimeout(timer);
  }, [key]);

  if (failure) throw failure.error;
  return { result: latest?.result, stale: latest !== undefined && latest.key !== key };
}
