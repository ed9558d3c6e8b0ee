import { AppState } from 'react-native';
import type { AudioEngine } from '../audio/audioEngine';
import { createEmitter } from '../emitter';

export const POLL_MS = 100;

interface Loan {
  /** Calls `poll` ten times a second, and resolves when the session must go back. */
  pollUntilOver(poll: () => void): Promise<void>;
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
  work: (loan: Loan) => Promise<void>,
): Promise<boolean> {
  const reclaims = createEmitter();
  const over = new Promise<void>((resolve) => reclaims.subscribe(resolve));
  let isOver = false;

  const loan: Loan = {
    pollUntilOver(poll) {
      const timer = setInterval(poll, POLL_MS);
      return over.then(() => clearInterval(timer));
    },
    end() {
      if (!isOver) audio.stop();
    },
  };

  async function reclaim(): Promise<void> {
    isOver = true;
    reclaims.emit();
    await Promise.allSettled([done]);
  }

  async function borrow(): Promise<boolean> {
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') loan.end();
    });
    try {
      const isLent = await audio.lendSession(soundId, reclaim);
      if (isLent) await work(loan);
      return isLent;
    } finally {
      leaving.remove();
      loan.end();
    }
  }

  const done = borrow();
  return done;
}
