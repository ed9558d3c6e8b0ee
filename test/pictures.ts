import type { Painter, Picture } from '@/src/dsp/spectrum/picture';

type Painting = ReturnType<Painter>;

/** Runs a spectrogram's job until it has something to show. */
export function firstPicture(painting: Painting): Picture {
  return painting.next().value ?? firstPicture(painting);
}

export function lastPicture(painting: Painting): Picture {
  let step = painting.next();
  while (!step.done) step = painting.next();
  return step.value;
}
