import type { AudioBufferSourceNode, AudioContext, AudioNode } from 'react-native-audio-api';
import { mixClicks, silenceAt, type MixState } from '@/src/dsp/clickMixer';
import type { Click } from '@/src/dsp/clickSequence';
import { createClickBank } from '@/src/dsp/clickSynthesis';
import { currentFrame, frameAhead, frameSeconds, REACTION_SECONDS } from './audioClock';

const BLOCK_FRAMES = 8192;
/** A fill starts no new block after this long, so that it ends within one frame of the screen. */
const MIXING_MS = 6;

/** Mixed clicks, waiting end to end on the audio clock. Every frame here is the context's. */
interface ClickQueue {
  endFrame(): number;
  /** Adds to the end until it passes `fullFrame`. Dense clicks take several calls to get there. */
  fill(fullFrame: number, clicksIn: (fromFrame: number, toFrame: number) => Click[]): void;
  /** Moves the end to `frame`. What is ringing there rings on in the next block. */
  cutAt(frame: number): void;
}

/** What is mixed at a time. A cut mixes one again, to find what is ringing. */
interface Block {
  start: MixState;
  clicks: Click[];
  toFrame: number;
}

/**
 * The blocks of one fill, played by one source. The library keeps a stopped source alive until it
 * was due to start, so a source for each block would pile up by hundreds under a turning dial.
 */
interface Batch {
  source: AudioBufferSourceNode;
  fromFrame: number;
  toFrame: number;
}

interface Mixed {
  frame: number;
  samples: Float32Array;
}

export function createClickQueue(
  context: AudioContext,
  output: AudioNode,
  firstFrame: number,
): ClickQueue {
  const bank = createClickBank(context.sampleRate);
  let blocks: Block[] = [];
  let batches: Batch[] = [];
  let end = silenceAt(firstFrame);

  function play(mixed: Mixed[], toFrame: number): Batch {
    const fromFrame = mixed[0].frame;
    const joined = new Float32Array(toFrame - fromFrame);
    mixed.forEach(({ frame, samples }) => joined.set(samples, frame - fromFrame));
    const buffer = context.createBuffer(1, joined.length, context.sampleRate);
    // A source copies its buffer when it is given it, so the samples go in first.
    buffer.copyToChannel(joined, 0);
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(output);
    source.start(frameSeconds(context, fromFrame));
    return { source, fromFrame, toFrame };
  }

  function forgetPlayed(): void {
    const nowFrame = currentFrame(context);
    blocks = blocks.filter(({ toFrame }) => toFrame > nowFrame);
    batches = batches.filter(({ toFrame }) => toFrame > nowFrame);
  }

  function stateAt(frame: number): MixState {
    if (frame === end.frame) return end;
    const block = blocks.filter(({ start }) => start.frame <= frame).pop();
    if (!block || frame > end.frame) return silenceAt(frame);
    const played = block.clicks.filter((click) => click.frame < frame);
    return mixClicks(block.start, played, frame, bank).next;
  }

  return {
    endFrame: () => end.frame,

    fill(fullFrame, clicksIn) {
      forgetPlayed();
      const deadlineMs = performance.now() + MIXING_MS;
      const mixed: Mixed[] = [];
      while (end.frame < fullFrame && performance.now() < deadlineMs) {
        const toFrame = end.frame + BLOCK_FRAMES;
        const clicks = clicksIn(end.frame, toFrame);
        const { samples, next } = mixClicks(end, clicks, toFrame, bank);
        blocks.push({ start: end, clicks, toFrame });
        mixed.push({ frame: end.frame, samples });
        end = next;
      }
      // A block that has missed its start would play late, and a late click is worse than none.
      const soonestFrame = frameAhead(context, REACTION_SECONDS);
      const inTime = mixed.filter(({ frame }) => frame >= soonestFrame);
      if (inTime.length > 0) batches.push(play(inTime, end.frame));
    },

    cutAt(frame) {
      end = stateAt(frame);
      for (const batch of batches.filter(({ toFrame }) => toFrame > frame)) {
        batch.source.stop(batch.fromFrame < frame ? frameSeconds(context, frame) : 0);
        batch.toFrame = frame;
      }
      batches = batches.filter(({ fromFrame }) => fromFrame < frame);
      blocks = blocks.filter(({ start }) => start.frame < frame);
    },
  };
}
