import type { AudioEngine } from './audioEngine';
import type { AudioSession } from './audioSession';

/** Whether another library has the audio session. */
interface SessionLoan {
  lend: AudioEngine['lendSession'];
  stop(): void;
  soundingId(): string | null;
}

interface Borrower {
  soundId: string;
  reclaim(): Promise<void>;
}

export function createSessionLoan(session: AudioSession, onChanged: () => void): SessionLoan {
  let current: Borrower | null = null;

  function stop(): void {
    if (!current) return;
    const { reclaim } = current;
    // Cleared first, since `reclaim` may well call `stop` in its turn.
    current = null;
    session.waitFor(reclaim());
    onChanged();
  }

  return {
    async lend(soundId, mode, reclaim) {
      stop();
      const borrower = { soundId, reclaim };
      current = borrower;
      onChanged();
      await session.lend(() => current === borrower, mode);
      return current === borrower;
    },
    stop,
    soundingId: () => current?.soundId ?? null,
  };
}
