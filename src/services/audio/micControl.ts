import type { Microphone } from './audioDevice';
import type { MicStatus, SampleListener } from './audioEngine';
import type { AudioSession } from './audioSession';

export const MIC_FAILURE = 'Can’t use the microphone. Another app may be using it.';

/** Whether the microphone is on, and who hears it. */
interface MicControl {
  /** If it is already on or starting, only the listener changes. */
  start(onSamples: SampleListener): void;
  stop(): void;
  status(): MicStatus;
  isInUse(): boolean;
}

/** One turn of the microphone, from `start` to `stop`. Late news of an earlier one is ignored. */
interface Listening {
  onSamples: SampleListener;
}

export function createMicControl(
  microphone: Microphone,
  session: AudioSession,
  onChanged: () => void,
  onFailed: (message: string) => void,
): MicControl {
  let status: MicStatus = 'off';
  let current: Listening | null = null;

  function setStatus(next: MicStatus): void {
    status = next;
    onChanged();
  }

  function end(next: 'off' | 'denied'): void {
    if (!current) return;
    current = null;
    session.closeMicrophone();
    setStatus(next);
  }

  async function listen(listening: Listening): Promise<void> {
    const isWanted = (): boolean => current === listening;
    const deliver: SampleListener = (samples, sampleRate) => {
      if (isWanted()) listening.onSamples(samples, sampleRate);
    };
    const fail = (): void => {
      if (!isWanted()) return;
      end('off');
      onFailed(MIC_FAILURE);
    };

    try {
      // Asked outside the session's steps, so that an unanswered prompt holds up no sound.
      if (await microphone.requestPermission()) {
        await session.openMicrophone(isWanted, () => microphone.start(deliver, fail));
        if (isWanted()) setStatus('on');
      } else if (isWanted()) {
        end('denied');
      }
    } catch {
      fail();
    }
  }

  return {
    start(onSamples) {
      if (current) {
        current.onSamples = onSamples;
        return;
      }
      const listening: Listening = { onSamples };
      current = listening;
      setStatus('starting');
      void listen(listening);
    },
    stop: () => end('off'),
    status: () => status,
    isInUse: () => current !== null,
  };
}
