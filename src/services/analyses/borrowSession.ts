import { AppState } from 'react-native';
import type { SessionMode } from '../audio/audioDevice';
import type { AudioEngine } from '../audio/audioEngine';
import { whenAborted } from '../whenAborted';

export const POLL_MS = 100;

interface Loan {
  /** Calls `poll` ten times a second, and resolves when the session must go back. */
  pollUntilOver(poll: () => void): Promise<void>;
  /** Gives the session back early, which ends the polling. */
  end(): void;
}

/**
 * Does `work` with the engine's audio session, as the sound `soundId`. The loan is over when
 * anything else sounds, on an interruption, and on leaving the screen or the app. The engine then
 * waits for `work` to finish. Resolves to false if it was over before `work` could begin.
 */
export function borrowSession(
  audio: AudioEngine,
  soundId: string,
  mode: SessionMode,
  work: (loan: Loan) => Promise<void>,
): Promise<boolean> {
  const over = new AbortController();

  async function pollUntilOver(poll: () => void): Promise<void> {
    const timer = setInterval(poll, POLL_MS);
    await whenAborted(over.signal);
    clearInterval(timer);
  }

  function end(): void {
    if (!over.signal.aborted) audio.stop(soundId);
  }

  async function reclaim(): Promise<void> {
    over.abort();
    await Promise.allSettled([done]);
  }

  async function borrow(): Promise<boolean> {
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') end();
    });
    try {
      const isLent = await audio.lendSession(soundId, mode, reclaim);
      if (isLent) await work({ pollUntilOver, end });
      return isLent;
    } finally {
      leaving.remove();
      end();
    }
  }

  const done = borrow();
  return done;
}
