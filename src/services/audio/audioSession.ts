import type { AudioContext } from 'react-native-audio-api';
import type { AudioDevice, OpenMicrophone, SessionMode } from './audioDevice';

/**
 * Opens and closes the device. Each step waits for the one before, so a stop can never overtake the
 * start that it is meant to undo. `isWanted` lets a start that has been waiting drop out.
 */
export interface AudioSession {
  /** Calls `play` with a running context. */
  withContext(isWanted: () => boolean, play: (context: AudioContext) => void): Promise<void>;
  openMicrophone(isWanted: () => boolean, open: () => Promise<OpenMicrophone>): Promise<void>;
  closeMicrophone(): void;
  /** Closes everything, and leaves the session active in `mode` for another library to use. */
  lend(isWanted: () => boolean, mode: SessionMode): Promise<void>;
  /** Closes everything and gives the session up. It never rejects. */
  release(): Promise<void>;
  /** Holds later steps back until `work` has finished or failed. */
  waitFor(work: Promise<void>): void;
}

/** For steps that shut something down: the rest must still run, and a user can do nothing more. */
function ignoreFailure(): void {}

export function createAudioSession(device: AudioDevice): AudioSession {
  let lastStep: Promise<void> = Promise.resolve();
  let mode: SessionMode | null = null;
  let context: AudioContext | null = null;
  let microphone: OpenMicrophone | null = null;

  function inTurn(step: () => Promise<void>): Promise<void> {
    const result = lastStep.then(step);
    lastStep = result.catch(ignoreFailure);
    return result;
  }

  async function activate(nextMode: SessionMode): Promise<void> {
    await device.activate(nextMode);
    mode = nextMode;
  }

  async function closeContext(): Promise<void> {
    await context?.close().catch(ignoreFailure);
    context = null;
  }

  async function stopMicrophone(): Promise<void> {
    await microphone?.stop().catch(ignoreFailure);
    microphone = null;
  }

  async function runningContext(): Promise<AudioContext> {
    if (context?.state === 'running') return context;
    // First, because a context takes its sample rate from the active session's route.
    await activate(microphone ? 'playAndRecord' : 'playback');
    // A context reads as suspended while the session changes mode. It still holds its queued clicks.
    context ??= device.createContext();
    await context.resume();
    return context;
  }

  return {
    withContext: (isWanted, play) =>
      inTurn(async () => {
        if (!isWanted()) return;
        const running = await runningContext();
        if (isWanted()) play(running);
      }),

    openMicrophone: (isWanted, open) =>
      inTurn(async () => {
        if (!isWanted()) return;
        await activate('playAndRecord');
        if (isWanted()) microphone = await open();
      }),

    closeMicrophone() {
      void inTurn(async () => {
        await stopMicrophone();
        if (mode === 'playAndRecord') await activate('playback');
        // A microphone that fails to start leaves the library's engine stopped, and the clicks with it.
        await context?.resume();
      });
    },

    lend: (isWanted, lentMode) =>
      inTurn(async () => {
        await closeContext();
        await stopMicrophone();
        if (isWanted()) await activate(lentMode);
      }),

    release: () =>
      inTurn(async () => {
        await closeContext();
        await stopMicrophone();
        if (mode) await device.deactivate().catch(ignoreFailure);
        mode = null;
      }),

    waitFor(work) {
      const settled = work.catch(ignoreFailure);
      void inTurn(() => settled);
    },
  };
}
