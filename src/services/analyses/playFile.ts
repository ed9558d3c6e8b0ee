import type { Analysis } from '@/src/data/analyses';
import { appSettings } from '@/src/data/settings';
import type { Services } from '../services';
import { playablePath } from './analysisFolder';
import { borrowSession } from './borrowSession';

export const FILE_SOUND = 'spectrogram/file';

interface Listeners {
  /** Called at each poll, once the sound has begun. */
  onPosition(positionMs: number): void;
  onFailed(): void;
}

/** Plays until the file ends or the engine is stopped, for whatever reason. */
export function playFile(
  { audio, store, tapeDeck }: Pick<Services, 'audio' | 'store' | 'tapeDeck'>,
  analysis: Analysis,
  fromMs: number,
  { onPosition, onFailed }: Listeners,
): void {
  borrowSession(audio, FILE_SOUND, 'playback', async (loan) => {
    const file = await tapeDeck.play({
      path: playablePath(analysis),
      fromMs,
      volume: store.get(appSettings).volume,
      onEnded: loan.end,
      onFailed() {
        loan.end();
        onFailed();
      },
    });
    await loan.pollUntilOver(() => {
      const positionMs = file.positionMs();
      if (positionMs > fromMs) onPosition(positionMs);
    });
    file.stop();
  }).catch(onFailed);
}
