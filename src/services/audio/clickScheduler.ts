import type { AudioContext, AudioNode } from 'react-native-audio-api';
import {
  clicksBetween,
  placesPerSecondAt,
  type Click,
  type ClickSequence,
} from '@/src/dsp/clickSequence';
import { currentFrame, frameAhead, QUANTUM_FRAMES } from './audioClock';
import type { ClickPosition } from './audioEngine';
import type { Player } from './channel';
import { createClickQueue } from './clickQueue';

/** The JS thread can stall for nearly this long before a click is missed. */
export const QUEUED_SECONDS = 3;
/** Time for the first fill of the queue, at the start and after an edit. */
const LEAD_SECONDS = 0.1;
const TOP_UP_MS = 50;

export interface ClickScheduler extends Player {
  /**
   * Carries on from the same place in another sequence. It takes over at the next top-up, so a
   * turning dial remixes the queue no more often than that.
   */
  schedule(sequence: ClickSequence): void;
  position(): ClickPosition;
}

/** A sequence laid on the audio clock: its frame 0 is at `originFrame`. */
interface Scheduled {
  sequence: ClickSequence;
  originFrame: number;
  heardFromFrame: number;
}

export function startClicks(
  context: AudioContext,
  output: AudioNode,
  firstSequence: ClickSequence,
  onEnded: () => void,
): ClickScheduler {
  const { sampleRate } = context;
  const firstFrame = frameAhead(context, LEAD_SECONDS);
  const queue = createClickQueue(context, output, firstFrame);
  let latest: Scheduled = {
    sequence: firstSequence,
    originFrame: firstFrame,
    heardFromFrame: firstFrame,
  };
  /** The one being heard, then those that edits have queued behind it, down to `latest`. */
  const scheduled = [latest];
  let edited: ClickSequence | null = null;

  function clicksOnClock(fromFrame: number, toFrame: number): Click[] {
    const { sequence, originFrame } = latest;
    return clicksBetween(sequence, sampleRate, fromFrame - originFrame, toFrame - originFrame).map(
      ({ frame, soundSetId, role }) => ({ frame: frame + originFrame, soundSetId, role }),
    );
  }

  function placeAt({ sequence, originFrame }: Scheduled, frame: number): number {
    return sequence.placeAt(Math.min((frame - originFrame) / sampleRate, sequence.durationSeconds));
  }

  function heardAt(nowFrame: number): Scheduled {
    while (scheduled.length > 1 && scheduled[1].heardFromFrame <= nowFrame) scheduled.shift();
    return scheduled[0];
  }

  function topUp(): void {
    // Only the audio thread takes new nodes in. Without it they pile up until the JS thread hangs.
    if (context.state !== 'running') return;
    const hasRunDry = queue.endFrame() < currentFrame(context);
    if (hasRunDry) queue.cutAt(frameAhead(context, LEAD_SECONDS));
    queue.fill(frameAhead(context, QUEUED_SECONDS), clicksOnClock);
  }

  /**
   * Of the next few frames that can be cut at, the one farthest from any click. A click right at
   * the cut could round to different sides in the two sequences, and sound twice or not at all.
   */
  function chooseCutFrame(): number {
    const earliest = Math.max(frameAhead(context, LEAD_SECONDS), latest.heardFromFrame);
    const candidates = [0, 1, 2].map((quanta) => earliest + quanta * QUANTUM_FRAMES);
    const clearances = candidates.map((frame) => {
      const nearby = clicksOnClock(frame - QUANTUM_FRAMES, frame + QUANTUM_FRAMES);
      return Math.min(QUANTUM_FRAMES, ...nearby.map((click) => Math.abs(click.frame - frame)));
    });
    return candidates[clearances.indexOf(Math.max(...clearances))];
  }

  function scheduleNow(sequence: ClickSequence): void {
    const cutFrame = chooseCutFrame();
    const elapsedFrames = Math.round(sequence.secondsAt(placeAt(latest, cutFrame)) * sampleRate);
    latest = { sequence, originFrame: cutFrame - elapsedFrames, heardFromFrame: cutFrame };
    scheduled.push(latest);
    queue.cutAt(cutFrame);
  }

  function tick(): void {
    if (edited) scheduleNow(edited);
    edited = null;

    const nowFrame = currentFrame(context);
    const endFrame = latest.originFrame + latest.sequence.durationSeconds * sampleRate;
    if (heardAt(nowFrame) === latest && nowFrame >= endFrame) {
      clearInterval(timer);
      onEnded();
    } else {
      topUp();
    }
  }

  topUp();
  // Behind a locked screen React Native drives timers from an NSTimer, so this one keeps firing.
  const timer = setInterval(tick, TOP_UP_MS);

  return {
    schedule(sequence) {
      edited = sequence;
    },

    position() {
      const nowFrame = currentFrame(context);
      const heard = heardAt(nowFrame);
      if (nowFrame < firstFrame) return { place: placeAt(heard, firstFrame), placesPerSecond: 0 };
      const place = placeAt(heard, nowFrame);
      return { place, placesPerSecond: placesPerSecondAt(heard.sequence, place) };
    },

    stopAt(frame) {
      clearInterval(timer);
      queue.cutAt(frame);
    },
  };
}
