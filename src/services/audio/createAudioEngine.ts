import { isAudible } from '@/src/theory/pitch/frequency';
import { createEmitter } from '../emitter';
import type { AudioDevice, Microphone } from './audioDevice';
import type { AudioEngine } from './audioEngine';
import { createAudioSession } from './audioSession';
import { createMicControl } from './micControl';
import { createSoundControl } from './soundControl';

/** An open device answers the next tap at once, but costs battery and keeps the app from sleeping. */
const IDLE_MS = 20_000;

interface Hardware {
  device: AudioDevice;
  microphone: Microphone;
}

/** The device stays closed until the first sound or the microphone needs it. */
export function createAudioEngine({ device, microphone }: Hardware): AudioEngine {
  const changes = createEmitter();
  const interruptions = createEmitter();
  const failures = createEmitter<string>();
  const session = createAudioSession(device);
  const sound = createSoundControl(session, handleChange, failures.emit);
  const mic = createMicControl(microphone, session, handleChange, failures.emit);
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function handleChange(): void {
    clearTimeout(idleTimer);
    const isIdle = sound.soundingId() === null && !mic.isInUse();
    if (isIdle) idleTimer = setTimeout(session.release, IDLE_MS);
    changes.emit();
  }

  device.onInterrupted(() => {
    // First, or stopping the microphone would take the session back for playback.
    void session.release();
    sound.stop();
    mic.stop();
    interruptions.emit();
  });

  return {
    schedule: (clicks, soundId) => sound.play({ kind: 'clicks', clicks }, soundId),
    playTone: (hz, soundId, timbre) => sound.play({ kind: 'heldTone', hz, timbre }, soundId),
    playTones(allTones, soundId, timbre) {
      const tones = allTones.filter(({ hz }) => isAudible(hz));
      if (tones.length > 0) sound.play({ kind: 'tones', tones, timbre }, soundId);
      else sound.stop();
    },
    lendSession(soundId, mode, reclaim) {
      mic.stop();
      return sound.lendSession(soundId, mode, reclaim);
    },
    stop: sound.stop,
    setVolume: sound.setVolume,

    startMic(onSamples) {
      if (sound.isLent()) sound.stop();
      mic.start(onSamples);
    },
    stopMic: mic.stop,

    soundingId: sound.soundingId,
    micStatus: mic.status,
    playhead: sound.playhead,
    subscribe: changes.subscribe,
    onInterrupted: interruptions.subscribe,
    onFailed: failures.subscribe,
  };
}
