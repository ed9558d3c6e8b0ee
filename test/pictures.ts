import { fromChannels } from '@/src/dsp/files/audioReader';
import { ROW_COUNT } from '@/src/dsp/spectrum/column';
import { hopPeaksOf } from '@/src/dsp/spectrum/overview';
import type { Painter, Picture, PictureSource } from '@/src/dsp/spectrum/picture';
import { runToEnd } from '@/src/theory/sliced';

type Painting = ReturnType<Painter>;

/** A full-scale sine gets the brightest level. */
export function pictureSource(channels: Float32Array[], sampleRate: number): PictureSource {
  return {
    samples: fromChannels(channels, sampleRate),
    hopPeaks: Float32Array.from(hopPeaksOf(channels)),
    rangeDb: { min: -66, max: 0 },
  };
}

export function columnAt({ levels, columnCount, timeMs }: Picture, ms: number): Uint8Array {
  const index = Math.floor((columnCount * (ms - timeMs.min)) / (timeMs.max - timeMs.min));
  return levels.subarray(index * ROW_COUNT, (index + 1) * ROW_COUNT);
}

/** Runs a spectrogram's job until it has something to show. */
export function firstPicture(painting: Painting): Picture {
  return painting.next().value ?? firstPicture(painting);
}

export function lastPicture(painting: Painting): Picture {
  return runToEnd(painting);
}
