import type { AudioBufferSourceNode, AudioContext, AudioNode } from 'react-native-audio-api';
import { mixClicks, silenceAt, type MixState } from '@/src/dsp/clickMixer';
import type { Click } from '@/src/dsp/clickSequence';
import { createClickBank } from '@/src/dsp/clickSynthesis';
import { currentFrame, frameSeconds } from './audioClock';

/** Mixed blocks, waiting end to end on the audio clock. Every frame here is the context's. */
interface ClickQueue {
  endFrame(): number;
  /** Adds a block from the end up to `toFrame`, with the clicks that start in it. */
  append(clicks: Click[], toFrame: number): void;
  /** Moves the end to `frame`. What is ringing there rings on in the next block. */
  cutAt(frame: number): void;
}

interface Block {
  source: AudioBufferSourceNode;
  start: MixState;
  clicks: Click[];
  toFrame: number;
}

export function createClickQueue(
  context: AudioContext,
  output: AudioNode,
  firstFrame: number,
): ClickQueue {
  const bank = createClickBank(context.sampleRate);
  let blocks: Block[] = [];
  let end = silenceAt(firstFrame);

  function play(samples: Float32Array<ArrayBuffer>, frame: number): AudioBufferSourceNode {
    const buffer = context.createBuffer(1, samples.length, context.sampleRate);
    // A source copies its buffer when it is given it, so the samples go in first.
    buffer.copyToChannel(samples, 0);
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(output);
    source.start(frameSeconds(context, frame));
    return source;
  }

  function stateAt(frame: number): MixState {
    if (frame === end.frame) return end;
    const block = blocks.find(({ start, toFrame }) => start.frame <= frame && frame < toFrame);
    if (!block) return silenceAt(frame);
    const played = block.clicks.filter((click) => click.frame < frame);
    return mixClicks(block.start, played, frame, bank).next;
  }

  return {
    endFrame: () => end.frame,

    append(clicks, toFrame) {
      const { samples, next } = mixClicks(end, clicks, toFrame, bank);
      const nowFrame = currentFrame(context);
      blocks = blocks.filter((block) => block.toFrame > nowFrame);
      // A block that has missed its start would play late, and a late click is worse than none.
      if (end.frame >= nowFrame) {
        blocks.push({ source: play(samples, end.frame), start: end, clicks, toFrame });
      }
      end = next;
    },

    cutAt(frame) {
      end = stateAt(frame);
      for (const block of blocks.filter(({ toFrame }) => toFrame > frame)) {
        block.source.stop(block.start.frame < frame ? frameSeconds(context, frame) : 0);
        block.toFrame = frame;
      }
      blocks = blocks.filter(({ start }) => start.frame < frame);
    },
  };
}
