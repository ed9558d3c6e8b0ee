/** Sound that is read a stretch at a time, so that a long file takes no memory. */
export interface AudioReader {
  sampleRate: number;
  channelCount: number;
  frameCount: number;
  /** About the smallest step of its samples. Anything quieter is silence. */
  silenceDb: number;
  /** The samples of each channel. Before the start and after the end there is silence. */
  read(startFrame: number, length: number): Float32Array[];
}

export type AudioShape = Omit<AudioReader, 'read'>;

/** Floats go lower still than 24 bits do, but no recorder does. */
export const SILENCE_DB = { sixteenBit: -90, deeper: -138 };

export function durationMs({ frameCount, sampleRate }: AudioShape): number {
  return (1000 * frameCount) / sampleRate;
}

/** `fill` is only ever asked for frames that exist. */
export function audioReader(
  shape: AudioShape,
  fill: (channels: Float32Array[], startFrame: number) => void,
): AudioReader {
  return {
    ...shape,
    read(startFrame, length) {
      const channels = Array.from({ length: shape.channelCount }, () => new Float32Array(length));
      const first = Math.max(0, startFrame);
      const end = Math.min(shape.frameCount, startFrame + length);
      if (first < end) {
        const existing = channels.map((all) => all.subarray(first - startFrame, end - startFrame));
        fill(existing, first);
      }
      return channels;
    },
  };
}

export function fromChannels(sources: Float32Array[], sampleRate: number): AudioReader {
  const shape = {
    sampleRate,
    channelCount: sources.length,
    frameCount: sources[0].length,
    silenceDb: SILENCE_DB.deeper,
  };
  return audioReader(shape, (channels, startFrame) => {
    channels.forEach((samples, channel) => {
      samples.set(sources[channel].subarray(startFrame, startFrame + samples.length));
    });
  });
}
