import { isAudible } from '@/src/theory/pitch/frequency';
import { createEmitter } from '../emitter';
import type { AudioDevice, Microphone } from './audioDevice';
import type { AudioEngine } from './audioEngine';
import { createAudioSession } from './audioSession';
import { createChannel } from './channel';
import { startClicks, type ClickScheduler } from './clickScheduler';
import { createMicControl } from './micControl';
import { createSessionLoan } from './sessionLoan';
import { FULL_PEAK, HALF_PEAK, holdTone, startTones, type HeldTone } from './tonePlayer';

/** An open device answers the next tap at once, but costs battery and keeps the app from sleeping. */
const IDLE_MS = 20_000;

interface Hardware {
  device: AudioDevice;
  microphone: Microphone;
}

function stopEach(...parts: { stop(): void }[]): void {
  parts.forEach((part) => part.stop());
}

/** The device stays closed until the first sound or the microphone needs it. */
export function createAudioEngine({ device, microphone }: Hardware): AudioEngine {
  const changes = createEmitter();
  const interruptions = createEmitter();
  const failures = createEmitter<string>();
  const session = createAudioSession(device);
  const clicks = createChannel<ClickScheduler>(session, handleChange, failures.emit);
  const heldTone = createChannel<HeldTone>(session, handleChange, failures.emit);
  const drone = createChannel<HeldTone>(session, handleChange, failures.emit);
  const phrase = createChannel(session, handleChange, failures.emit);
  const loan = createSessionLoan(session, handleChange);
  const mic = createMicControl(microphone, session, handleChange, failures.emit);
  const channels = [clicks, heldTone, drone, phrase];
  const sounds = [...channels, loan];
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function soundingIds(): string[] {
    return sounds.flatMap((sound) => sound.soundingId() ?? []);
  }

  function handleChange(): void {
    clearTimeout(idleTimer);
    const isIdle = soundingIds().length === 0 && !mic.isInUse();
    if (isIdle) idleTimer = setTimeout(session.release, IDLE_MS);
    changes.emit();
  }

  device.onInterrupted(() => {
    // First, or stopping the microphone would take the session back for playback.
    void session.release();
    stopEach(...sounds, mic);
    interruptions.emit();
  });

  return {
    schedule(sequence, soundId) {
      loan.stop();
      clicks.play(soundId, {
        start: (context, output, onEnded) => startClicks(context, output, sequence, onEnded),
        update: (scheduler) => scheduler.schedule(sequence),
      });
    },
    playTone(hz, soundId, timbre) {
      stopEach(loan, drone, phrase);
      heldTone.play(soundId, {
        start: (context, output) => holdTone(context, output, hz, timbre, FULL_PEAK),
        update: (tone) => tone.moveTo(hz),
      });
    },
    playTones(allTones, soundId, timbre) {
      stopEach(loan, heldTone);
      const tones = allTones.filter(({ hz }) => isAudible(hz));
      if (tones.length === 0) return phrase.stop();
      const peak = drone.soundingId() === null ? FULL_PEAK : HALF_PEAK;
      phrase.play(soundId, {
        start: (context, output, onEnded) =>
          startTones(context, output, tones, timbre, onEnded, peak),
      });
    },
    playDrone(hz, soundId) {
      stopEach(loan, heldTone);
      // Tones that began without a drone leave it no room.
      if (drone.soundingId() === null) phrase.stop();
      drone.play(soundId, {
        start: (context, output) => holdTone(context, output, hz, 'rich', HALF_PEAK),
        update: (tone) => tone.moveTo(hz),
      });
    },
    lendSession(soundId, mode, reclaim) {
      stopEach(...channels, mic);
      // Closing the context under a sound that is still fading would pop.
      channels.forEach((channel) => session.waitFor(channel.faded()));
      return loan.lend(soundId, mode, reclaim);
    },
    stop: (soundId) => stopEach(...sounds.filter((sound) => sound.soundingId() === soundId)),
    setVolume: (volume) => channels.forEach((channel) => channel.setVolume(volume)),

    startMic(onSamples) {
      loan.stop();
      mic.start(onSamples);
    },
    stopMic: mic.stop,

    soundingIds,
    isToneSounding: () => heldTone.soundingId() !== null || phrase.soundingId() !== null,
    micStatus: mic.status,
    clickPosition: () => clicks.player()?.position() ?? null,
    subscribe: changes.subscribe,
    onInterrupted: interruptions.subscribe,
    onFailed: failures.subscribe,
  };
}
